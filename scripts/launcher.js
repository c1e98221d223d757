#!/usr/bin/env node
// The installed command starts on the system's Node. When that is too old, it moves to the
// Node that the package brings. Plain JavaScript, so that an old Node can read it.
import { fork } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const REQUIRED_MAJOR = 24;

if (Number.parseInt(process.versions.node) >= REQUIRED_MAJOR) {
  if (process.env.SWAPSHELF_LAUNCHED) {
    // A killed launcher cannot pass its signal on, and the data folder must not stay locked.
    process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
    process.channel?.unref();
  }
  await import('./main.js');
} else {
  const require = createRequire(import.meta.url);
  const manifest = require.resolve('node/package.json');
  const child = fork(fileURLToPath(import.meta.url), process.argv.slice(2), {
    execPath: join(dirname(manifest), require(manifest).bin.node),
    env: { ...process.env, SWAPSHELF_LAUNCHED: '1' },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code) => process.exit(code ?? 1));
}
