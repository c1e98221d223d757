import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdirSync, mkdtempSync, openSync, readFileSync } from 'node:fs';
import { closeSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pWaitFor from 'p-wait-for';
import which from 'which';
import { run } from '../run.ts';

/** PostgreSQL and OpenSearch refuse to run as root. */
export const unprivileged = (() => {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
})();

/** A folder that a daemon may write to. */
export function daemonFolder(name: string, path?: string) {
  const folder = path ?? mkdtempSync(join(tmpdir(), `swapshelf-${name}-`));
  mkdirSync(folder, { recursive: true });
  if (unprivileged) chownSync(folder, unprivileged.uid, unprivileged.gid);
  return folder;
}

/** Installs a conda-forge package once, outside the checkout, and returns its prefix. */
export function condaPackage(name: string, spec = name) {
  const prefix = join(tmpdir(), 'swapshelf-services', name);
  if (existsSync(join(prefix, 'bin'))) return prefix;
  if (!which.sync('micromamba', { nothrow: true })) {
    throw new Error(`Installing ${name} for the tests needs micromamba on the PATH.`);
  }
  run('micromamba', ['create', '-y', '-q', '-p', prefix, '-c', 'conda-forge', spec]);
  return prefix;
}

interface DaemonOptions {
  program: string;
  args: string[];
  folder: string;
  env?: Record<string, string>;
  isReady: () => Promise<unknown>;
}

/** Runs a program until it answers. It can be ended and started again with the same data. */
export async function startDaemon({ program, args, folder, env, isReady }: DaemonOptions) {
  const logFile = join(folder, 'output.log');
  let end: (signal: NodeJS.Signals) => Promise<void> = async () => undefined;

  async function start() {
    const log = openSync(logFile, 'w');
    const child = spawn(program, args, {
      ...unprivileged,
      cwd: folder,
      env: { PATH: process.env.PATH, HOME: folder, ...env },
      stdio: ['ignore', log, log],
    });
    closeSync(log);
    const exited = once(child, 'exit');
    const endWithUs = () => child.kill('SIGQUIT') && child.kill('SIGTERM');
    process.once('exit', endWithUs);
    end = async (signal) => {
      process.off('exit', endWithUs);
      child.kill(signal);
      await exited;
    };
    const answers = async () => {
      if (child.exitCode !== null) throw new Error(readFileSync(logFile, 'utf8').slice(-4000));
      return Boolean(await isReady().catch(() => false));
    };
    await pWaitFor(answers, { interval: 200, timeout: 180_000 });
  }

  await start();
  return { start, end: (signal: NodeJS.Signals) => end(signal) };
}
