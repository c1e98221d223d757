import { setImmediate } from 'node:timers/promises';
import { Unzip, UnzipInflate } from 'fflate';
import { Problem } from './problem.ts';

// Deflate expands at most a thousandfold, so one step cannot overshoot the limit by much.
const STEP_BYTES = 8 * 1024;

export const isZip = (bytes: Uint8Array) => Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));

/** The wanted files of a zip. Their size is counted as they unpack, since its own figures may lie. */
export async function unzip(
  bytes: Uint8Array,
  { maxBytes, wanted }: { maxBytes: number; wanted: (name: string) => boolean },
): Promise<Map<string, Buffer>> {
  const files = new Map<string, Buffer>();
  let size = 0;
  let unfinished = 0;
  const reader = new Unzip((file) => {
    if (!wanted(file.name)) return;
    const parts: Uint8Array[] = [];
    unfinished++;
    file.ondata = (error, part, isLast) => {
      if (error) throw error;
      size += part.length;
      parts.push(part);
      if (!isLast) return;
      files.set(file.name, Buffer.concat(parts.splice(0)));
      unfinished--;
    };
    file.start();
  });
  reader.register(UnzipInflate);

  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    try {
      reader.push(bytes.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= bytes.length);
    } catch {
      throw new Problem(422, 'catalogue.files.damaged');
    }
    if (size > maxBytes) {
      const values = { limit: maxBytes / 2 ** 20 };
      throw new Problem(413, 'catalogue.files.unzipsTooLarge', { values });
    }
    await setImmediate();
  }
  if (unfinished > 0) throw new Problem(422, 'catalogue.files.damaged');
  return files;
}
