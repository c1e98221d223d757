import { id, PAGE_SIZE, timestamp, type Page } from '@swapshelf/contracts/fields';
import * as z from 'zod';
import { Problem } from './problem.ts';

export const encodeCursor = (position: unknown) =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

/** A cursor comes from the caller, so `schema` must bound everything that reaches a query. */
export function decodeCursor<Schema extends z.ZodType>(schema: Schema, cursor: string | undefined) {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Problem(400, 'common.invalid.cursor', { field: 'cursor' });
  }
}

// PostgreSQL has no year 0, which the ISO form allows.
const keyset = z.object({ at: timestamp.startsWith('2'), id });

/** Where a list that is ordered by date, then id, left off. */
export type Keyset = z.infer<typeof keyset>;

export const decodeKeyset = (cursor: string | undefined) => decodeCursor(keyset, cursor);

/** One row more than a page shows whether another page follows. */
export const PAGE_LOOKAHEAD = PAGE_SIZE + 1;

export function toPage<Row>(rows: Row[], positionOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: last === undefined ? null : encodeCursor(positionOf(last)) };
}
