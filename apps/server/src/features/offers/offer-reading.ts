import { offerStatusAt } from '@swapshelf/contracts/offer-lifecycle';
import type { Clock } from '../../adapters/clock.ts';
import { decodeKeyset, PAGE_LOOKAHEAD, toPage } from '../../platform/cursor.ts';
import type { Db } from '../../platform/db/database.ts';
import { notFound } from '../../platform/problem.ts';
import { sidesOf } from '../threads/sides.ts';
import { loadOfferViews, viewOffer } from './offer-view.ts';
import * as queries from './offers.queries.ts';
import type { OfferRow } from './offers.tables.ts';

/** A stranger is told that there is no such offer. */
export async function requireOwn(db: Db, memberId: string, offerId: string) {
  const offer = await queries.findOffer(db, offerId);
  if (!offer || !sidesOf(offer).includes(memberId)) throw notFound();
  return offer;
}

export function createOfferReading(db: Db, clock: Clock) {
  const viewAll = async (memberId: string, rows: OfferRow[]) =>
    rows.length === 0 ? [] : rows.map(await loadOfferViews(db, rows, memberId, clock.now()));

  return {
    get: async (memberId: string, offerId: string) =>
      viewOffer(db, await requireOwn(db, memberId, offerId), memberId, clock.now()),

    async list(memberId: string, { cursor, ...filter }: queries.OfferFilter & { cursor?: string }) {
      const paging = { after: decodeKeyset(cursor), limit: PAGE_LOOKAHEAD, now: clock.now() };
      const rows = await queries.pageOfOffers(db, memberId, filter, paging);
      const { items, nextCursor } = toPage(rows, ({ id, created_at }) => ({ at: created_at, id }));
      return { items: await viewAll(memberId, items), nextCursor };
    },

    async pendingCounts(sellerId: string) {
      const counts = await queries.pendingCountsByAd(db, sellerId, clock.now());
      return Object.fromEntries(counts.map(({ ad_id, count }) => [ad_id ?? '', count]));
    },

    async exportFor(memberId: string) {
      const rows = await queries.offersForExport(db, memberId);
      return rows.map((offer) => ({ ...offer, status: offerStatusAt(offer, clock.now()) }));
    },

    // For a thread, whose service has checked that the member is one of its sides.

    viewByIds: async (memberId: string, ids: string[]) =>
      ids.length === 0 ? [] : viewAll(memberId, await queries.findOffers(db, ids)),

    async latestInThread(memberId: string, threadId: string) {
      const offer = await queries.findLatestOffer(db, threadId);
      return offer ? viewOffer(db, offer, memberId, clock.now()) : null;
    },
  };
}
