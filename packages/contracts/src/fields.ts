import * as z from 'zod';
import { locales } from './locales.ts';

export const PAGE_SIZE = 20;

export { locales };
export type Locale = (typeof locales)[number];

// PostgreSQL cannot store NUL or half of a surrogate pair; other control characters only deceive.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

/** Text that a person wrote, trimmed. Line breaks are kept. */
export const text = (max: number, min = 0) =>
  z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), 'common.invalid.characters');

/** Text that belongs on one line: a pasted line break or tab becomes a space. */
export const line = (max: number, min = 0) =>
  text(max, min).overwrite((value) => value.replace(/\s+/g, ' '));

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });

export const email = z.string().trim().toLowerCase().max(254).check(z.email());

export const timestamp = z.iso.datetime();

export const cursor = z
  .string()
  .max(600)
  .regex(/^[\w-]+$/, 'common.invalid.cursor');

export const pageQuery = z.object({ cursor: cursor.optional() });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A query parameter that may be given once or several times. */
export const repeatable = <Item extends z.ZodType>(item: Item, max: number) =>
  z.preprocess(
    (value: z.input<Item> | z.input<Item>[]) => (Array.isArray(value) ? value : [value]),
    z.array(item).max(max),
  );
