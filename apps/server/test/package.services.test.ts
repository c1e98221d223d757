import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { root } from '../../../scripts/run.ts';
import { publishAd } from './ads.ts';
import { browse } from './browse.ts';
import { createClient } from './client.ts';
import { signUp } from './members.ts';
import { uploadPhoto } from './photos.ts';

/** As in a user's shell: the system's Node, and nothing that an npm script has added. */
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(npm_|NODE$|NODE_ENV|VITEST)/i.test(name) ||
        /^npm_config_(registry|cache|userconfig)$/i.test(name),
    ),
  ),
  PATH: process.env.PATH.split(delimiter)
    .filter((entry) => !entry.includes('node_modules'))
    .join(delimiter),
};
const npm = (cwd, ...args) =>
  promisify(execFile)('npm', [...args, '--loglevel=error'], { cwd, env });

async function serve(folder, port) {
  const command = join(folder, 'node_modules/.bin/swapshelf');
  const child = spawn(command, ['serve', '--dev-inbox', '--port', String(port)], {
    cwd: folder,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // The pipe closes once the launcher and the server behind it have both ended.
  child.stdout.resume();
  const exited = once(child, 'close');
  const stop = (signal) => child.kill(signal) && exited;
  onTestFinished(() => stop());
  const url = `http://localhost:${port}`;
  const visitor = createClient(url);
  await expect
    .poll(async () => (await visitor.get('/health')).status, { timeout: 120_000 })
    .toBe(200);
  return { url, visitor, stop };
}

const sources = {
  async 'a tarball'(folder) {
    const { stdout } = await npm(root, 'pack', '--ignore-scripts', '--pack-destination', folder);
    return join(folder, stdout.trim().split('\n').at(-1));
  },
  'a git URL': () => `git+file://${root}`,
};

test.each(Object.keys(sources))(
  'installed from %s, it lists and finds a game',
  { timeout: 900_000 },
  async (source) => {
    const folder = await mkdtemp(join(tmpdir(), 'swapshelf-install-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    await writeFile(join(folder, 'package.json'), '{"private": true}');
    await npm(folder, 'install', await sources[source](folder));

    const port = await getPort();
    const first = await serve(folder, port);
    const seller = await signUp(first);
    const ad = await publishAd(seller, { photos: [(await uploadPhoto(seller)).id] });
    await first.stop('SIGKILL');

    const site = await serve(folder, port);
    expect((await browse(site.visitor, { q: 'mario kart' })).items).toMatchObject([{ id: ad.id }]);
    const page = await (await fetch(site.url)).text();
    const script = await fetch(new URL(/<script[^>]+src="([^"]+)"/.exec(page)[1], site.url));
    expect(script.headers.get('content-type')).toContain('javascript');
  },
);
