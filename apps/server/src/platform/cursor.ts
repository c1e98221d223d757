import { PAGE_SIZE, type Page } from '@swapshelf/contracts/fields';
import type * as z from 'zod';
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

/** One row more than a page shows whether another page follows. */
export const PAGE_LOOKAHEAD = PAGE_SIZE + 1;

export function toPage<Row>(rows: Row[], positionOf: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: last === undefined ? null : encodeCursor(positionOf(last)) };
}
