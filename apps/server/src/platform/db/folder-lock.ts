import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../operator-error.ts';

export class FolderInUseError extends OperatorError {}

/** An operating-system lock, so it ends with its process however that ends. Returns its release. */
export function lockFolder(folder: string) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(join(folder, 'lock'), 'a+');
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw new FolderInUseError(`Another Swapshelf process is using ${folder}.`);
}
