import { browseSorts, type BrowseSort } from '@swapshelf/contracts/browse';
import { id } from '@swapshelf/contracts/fields';
import * as z from 'zod';
import type { Bookmark } from '../../adapters/search/ad-search.ts';

/** Who made a page. A list stays with its first source, so that no ad is repeated or skipped. */
const sources = ['sql', 'index', 'fallback'] as const;
export type Source = (typeof sources)[number];

export interface BrowseCursor extends Bookmark {
  source: Source;
  sort: BrowseSort;
}

const KEYS: Record<BrowseSort, z.ZodNumber> = {
  newest: z.int().min(0).max(Date.UTC(9999, 0)),
  cheapest: z.int32(),
  nearest: z.number().min(0).max(30_000_000),
};

const parts = z.tuple([z.enum(sources), z.enum(browseSorts), z.coerce.number(), id]);

export const writeCursor = (cursor: BrowseCursor) =>
  Buffer.from([cursor.source, cursor.sort, cursor.key, cursor.id].join(' ')).toString('base64url');

/** Null for anything that `writeCursor` could not have written. */
export function readCursor(text: string): BrowseCursor | null {
  const parsed = parts.safeParse(Buffer.from(text, 'base64url').toString().split(' '));
  if (!parsed.success) return null;
  const [source, sort, key, adId] = parsed.data;
  const cursor = { source, sort, key, id: adId };
  return KEYS[sort].safeParse(key).success && writeCursor(cursor) === text ? cursor : null;
}
