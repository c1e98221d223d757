import type * as z from 'zod';
import { OperatorError } from './operator-error.ts';

export type Env = Record<string, string | undefined>;

/** Reads environment variables. An empty one counts as unset. Values never appear in the error. */
export function readSettings<Schema extends z.ZodType>(schema: Schema, env: Env): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given, {
    error: (issue) => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new OperatorError(`Some settings are not valid:\n  ${lines.join('\n  ')}`);
}
