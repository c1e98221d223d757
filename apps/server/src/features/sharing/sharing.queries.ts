import { sql } from 'kysely';
import type { Db } from '../../platform/db/database.ts';

/** A sitemap may hold 50,000 addresses. The rest is room for ads published since it was listed. */
const ADS_A_SITEMAP = 20_000;
const SITEMAP_LIMIT = 50_000;

const activeAds = (db: Db) => db.selectFrom('ads').where('status', '=', 'active');

export async function firstAdOfEachSitemap(db: Db) {
  const numbered = activeAds(db).select([
    'id',
    sql<number>`row_number() over (order by id)`.as('n'),
  ]);
  const rows = await db
    .selectFrom(numbered.as('numbered'))
    .select('id')
    .where(sql<boolean>`n % ${sql.lit(ADS_A_SITEMAP)} = 1`)
    .orderBy('id')
    .execute();
  return rows.map(({ id }) => id);
}

export const adsBetween = (db: Db, from: string, before: string | undefined) =>
  activeAds(db)
    .select(['id', 'updated_at'])
    .where('id', '>=', from)
    .$if(before !== undefined, (query) => query.where('id', '<', before as string))
    .orderBy('id')
    .limit(SITEMAP_LIMIT)
    .execute();

export const gamesWithAds = (db: Db) =>
  db
    .selectFrom('games')
    .select('id')
    .where(({ exists }) =>
      exists(activeAds(db).select('ads.id').where('game_id', '=', sql.ref<string>('games.id'))),
    )
    .orderBy('fame', 'desc')
    .limit(SITEMAP_LIMIT)
    .execute();
