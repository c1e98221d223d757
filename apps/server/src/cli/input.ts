import { readFile, stat } from 'node:fs/promises';
import { OperatorError } from '../platform/operator-error.ts';
import { Problem } from '../platform/problem.ts';
import { translator } from '../platform/translate.ts';

const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'There is no such file',
  EISDIR: 'This is a folder, not a file',
  EACCES: 'The file may not be read',
};

/** Turns a refusal of some input into a plain message that names that input. */
export async function explained<Result>(subject: string, work: Promise<Result>): Promise<Result> {
  try {
    return await work;
  } catch (error) {
    const cause =
      error instanceof Problem
        ? translator('en')(error.code, error.details.values)
        : error instanceof OperatorError
          ? error.message
          : FILE_FAULTS[(error as NodeJS.ErrnoException).code ?? ''];
    throw cause ? new OperatorError(`${subject}: ${cause}`) : error;
  }
}

export async function readInput(path: string, maxBytes: number) {
  if ((await stat(path)).size > maxBytes) {
    throw new OperatorError(`The file is larger than ${maxBytes / 2 ** 20} MB. Split it`);
  }
  return readFile(path);
}
