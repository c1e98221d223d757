import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';
import { OperatorError } from '../../platform/operator-error.ts';

export type AddEntry = (name: string, content: string | Buffer) => Promise<void>;

/** Writes a gzipped tar file, which gets its name only once it is whole and on disk. */
export async function writeArchive(file: string, fill: (add: AddEntry) => Promise<void>) {
  const unfinished = `${file}.unfinished`;
  const tar = pack();
  const target = createWriteStream(unfinished, { mode: 0o600, flush: true });
  const writing = pipeline(tar, createGzip({ level: 1 }), target).catch((error: Error) => {
    throw new OperatorError(`Cannot write ${file}: ${error.message}`);
  });
  const add: AddEntry = (name, content) =>
    promisify<void>((done) => void tar.entry({ name }, content, done).on('error', done))();
  // When the file fails, so does adding to it, and the file's error is the one that says why.
  const filling = fill(add).then(
    () => tar.finalize(),
    (error: Error) => (target.errored ? writing : Promise.reject(error)),
  );
  try {
    await Promise.all([writing, filling]);
    await rename(unfinished, file);
  } catch (error) {
    tar.destroy();
    await Promise.allSettled([writing, filling]);
    await rm(unfinished, { force: true });
    throw error;
  }
}

/** gzip's checksum and length make a damaged or cut-off file fail here, at the latest at its end. */
export async function* readArchive(file: string) {
  const tar = extract();
  const reading = pipeline(createReadStream(file), createGunzip(), tar);
  reading.catch(() => undefined);
  try {
    for await (const entry of tar) yield { name: entry.header.name, content: await buffer(entry) };
    await reading;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT') throw new OperatorError(`There is no file ${file}.`);
    throw new OperatorError(`${file} is cut off, damaged or not a backup (${message}).`);
  }
}
