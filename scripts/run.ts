import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { join } from 'node:path';

export const root = join(import.meta.dirname, '..');
export const mobileDir = join(root, 'apps/mobile');

/** Expo's commands otherwise ask its servers for versions and report their use. */
export const expoEnv = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a program with its output shown, and throws if it fails. */
export function run(program: string, args: string[], options: SpawnSyncOptions = {}) {
  const { status, error } = spawnSync(program, args, { cwd: root, stdio: 'inherit', ...options });
  if (status !== 0) throw error ?? new Error(`${program} ${args.join(' ')} failed`);
}

export const expoCli = join(root, 'node_modules/expo/bin/cli');

export const expo = (...args: string[]) =>
  run(process.execPath, [expoCli, ...args], { cwd: mobileDir, env: expoEnv });
