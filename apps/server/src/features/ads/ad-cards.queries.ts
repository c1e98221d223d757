import { sql } from 'kysely';
import type { AdStatus } from '@swapshelf/contracts/ad-lifecycle';
import type { AdCard, AdStanding } from '@swapshelf/contracts/ads';
import type { Keyset } from '../../platform/cursor.ts';
import { anyOf, type Db } from '../../platform/db/database.ts';
import { photoUrls } from '../photos/photo-urls.ts';
import type { AdRecord } from './ads.tables.ts';

const selectCards = (db: Db) =>
  db
    .selectFrom('ads')
    .innerJoin('games', 'games.id', 'ads.game_id')
    .leftJoin('ad_photos', (join) =>
      join.onRef('ad_photos.ad_id', '=', 'ads.id').on('ad_photos.position', '=', sql.lit(0)),
    )
    .select([
      'ads.id',
      'seller_id',
      'status',
      'reserved',
      'game_id',
      'title',
      'platform_id',
      'edition',
      'condition',
      'region',
      'cover_url',
      'photo_id',
      'price_mode',
      'price_cents',
      'min_offer_cents',
      'exchange_mode',
      'exchange_game_id',
      'exchange_platform_id',
      'in_person',
      'cod_enabled',
      'delivery_cost_cents',
      'country',
      'town',
      'ads.created_at',
      'lat',
      'lng',
      'version',
    ]);

type CardRow = Awaited<ReturnType<ReturnType<typeof selectCards>['execute']>>[number];

const toCard = (row: CardRow): AdCard => ({
  id: row.id,
  sellerId: row.seller_id,
  status: row.status,
  reserved: row.reserved,
  gameId: row.game_id,
  title: row.title,
  platformId: row.platform_id,
  edition: row.edition,
  condition: row.condition,
  region: row.region,
  coverUrl: row.cover_url,
  thumbnailUrl: row.photo_id && photoUrls(row.photo_id).thumbnailUrl,
  priceMode: row.price_mode,
  priceCents: row.price_cents,
  minOfferCents: row.min_offer_cents,
  exchangeMode: row.exchange_mode,
  exchangeGameId: row.exchange_game_id,
  exchangePlatformId: row.exchange_platform_id,
  inPerson: row.in_person,
  codEnabled: row.cod_enabled,
  deliveryCostCents: row.delivery_cost_cents,
  country: row.country,
  town: row.town,
  distanceKm: null,
  createdAt: row.created_at.toISOString(),
});

export const toStanding = (ad: Pick<AdRecord, keyof AdStanding>): AdStanding => ({
  expiresAt: ad.expiresAt.toISOString(),
  expired: ad.expired,
  moderationReason: ad.moderationReason,
});

/** In no particular order, each with what a search needs to measure its distance and cache it. */
export async function cardsWithPosition(db: Db, ids: readonly string[]) {
  if (ids.length === 0) return [];
  const rows = await selectCards(db).where('ads.id', '=', anyOf(ids)).execute();
  return rows.map((row) => ({
    card: toCard(row),
    position: { lat: row.lat, lng: row.lng },
    version: row.version,
  }));
}

/** In the order of the ids, whatever each ad's status. */
export async function cardsByIds(db: Db, ids: readonly string[]): Promise<AdCard[]> {
  const cards = new Map((await cardsWithPosition(db, ids)).map(({ card }) => [card.id, card]));
  return ids.flatMap((id) => cards.get(id) ?? []);
}

export async function cardsOfSeller(
  db: Db,
  sellerId: string,
  statuses: readonly AdStatus[],
  page: { after?: Keyset; limit: number },
): Promise<{ card: AdCard; standing: AdStanding }[]> {
  const { after, limit } = page;
  let query = selectCards(db)
    .select(['expires_at as expiresAt', 'expired', 'moderation_reason as moderationReason'])
    .where('seller_id', '=', sellerId)
    .where('status', 'in', statuses);
  if (after) {
    query = query.where(
      sql<boolean>`(ads.created_at, ads.id) < (${after.at}::timestamptz, ${after.id}::uuid)`,
    );
  }
  const rows = await query
    .orderBy('ads.created_at', 'desc')
    .orderBy('ads.id', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ card: toCard(row), standing: toStanding(row) }));
}
