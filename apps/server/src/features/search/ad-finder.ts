import type { AdSearch, Bookmark, Hit } from '../../adapters/search/ad-search.ts';
import type { Source } from './browse-cursor.ts';
import type { SqlEngine } from './sql-engine.ts';

/** The hits of OpenSearch, or null while it is down. */
export type FindInIndex = (search: AdSearch) => Promise<Bookmark[] | null>;

export interface Found {
  source: Source;
  hits: Hit[];
}

/** How often a page is topped up from the index before the database finishes it. */
const MAX_ROUNDS = 4;

/** What the specification offers while search is down: by date, and without distance. */
const degrade = (search: AdSearch): AdSearch => ({ ...search, sort: 'newest', maxKm: undefined });

/** Chooses the engine for a search. `source` is the one that made the list's earlier pages. */
export function createAdFinder(sql: SqlEngine, findInIndex?: FindInIndex) {
  /** The index may be stale and knows nothing of blocks, so the database confirms each hit. */
  async function throughIndex(search: AdSearch, find: FindInIndex) {
    const hits: Hit[] = [];
    let { after } = search;
    for (let round = 0; round < MAX_ROUNDS; round++) {
      const limit = search.limit * 2 ** round;
      const candidates = await find({ ...search, after, limit });
      if (!candidates) return 'down';
      hits.push(...(await sql.confirm(search, candidates)));
      if (hits.length >= search.limit || candidates.length < limit) {
        return hits.slice(0, search.limit);
      }
      after = candidates.at(-1);
    }
    return 'stale';
  }

  const fallBack = async (search: AdSearch): Promise<Found> => ({
    source: 'fallback',
    hits: await sql.find(degrade(search)),
  });

  return async function findAds(search: AdSearch, source?: Source): Promise<Found> {
    if (source === 'fallback') return fallBack(search);
    if (findInIndex && source !== 'sql') {
      const hits = await throughIndex(search, findInIndex);
      if (Array.isArray(hits)) return { source: 'index', hits };
      // A list under way keeps its order through an outage, or it would repeat and skip ads.
      if (hits === 'down' && !search.after) return fallBack(search);
    }
    const resumed = source === 'index' ? await sql.adopt(search) : search;
    return { source: 'sql', hits: await sql.find(resumed) };
  };
}
export type AdFinder = ReturnType<typeof createAdFinder>;
