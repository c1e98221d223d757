import { sql, type RawBuilder } from 'kysely';
import { priceRanks, reachKm, type AdSearch } from '../../adapters/search/ad-search.ts';
import { chordKm, pointOf, traitMask } from './search-columns.ts';

export type Sql = RawBuilder<unknown>;

export const allOf = (conditions: (Sql | false | undefined)[]) =>
  sql.join(
    conditions.filter((condition) => !!condition),
    sql` and `,
  );

export const earliest = ({ postedSince }: AdSearch) => postedSince?.toISOString() ?? '-infinity';

export const origin = ({ position = { lat: 0, lng: 0 } }: AdSearch) => pointOf(position);

/** How far from `origin` a point may lie. Nothing where the whole earth is in reach. */
export function reach({ maxKm }: AdSearch) {
  return maxKm === undefined ? undefined : chordKm(reachKm(maxKm));
}

/**
 * Every filter of a search, over the columns that the Browse indexes carry. The cheap ones are
 * always there, with bounds that pass everything, which keeps the prepared statements few.
 */
export function filters(search: AdSearch) {
  const { platforms, gameIds, viewerId } = search;
  const { lowest, highest } = priceRanks(search);
  const limit = reach(search);
  return allOf([
    sql`price_rank between ${lowest}::int and ${highest}::int
      and traits & ${traitMask(search.methods)}::int > 0
      and traits & ${traitMask(search.regions)}::int > 0
      and created_at >= ${earliest(search)}::timestamptz`,
    platforms && sql`platform_id = any(${platforms}::text[])`,
    limit !== undefined && sql`point <-> ${origin(search)}::cube < ${limit}::float8`,
    gameIds && sql`game_id in (select unnest(${gameIds}::text[]))`,
    viewerId !== undefined &&
      sql`seller_id not in (
        select blocked_id from blocks where blocker_id = ${viewerId}::uuid
        union all select blocker_id from blocks where blocked_id = ${viewerId}::uuid)`,
  ]);
}
