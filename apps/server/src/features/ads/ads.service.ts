import type { AdChanges, AdInput } from '@swapshelf/contracts/ad-input';
import { adAllows } from '@swapshelf/contracts/ad-lifecycle';
import type { BulkAction } from '@swapshelf/contracts/ads';
import type { Trx } from '../../platform/db/database.ts';
import { cardsByIds, cardsWithPosition } from './ad-cards.queries.ts';
import type { AdLedger, SoldTo } from './ad-ledger.ts';
import { createAdReading, type AdReadingNeeds } from './ad-reading.ts';
import { createAdWriting, type AdWritingNeeds } from './ad-writing.ts';
import { findAd } from './ads.queries.ts';

type OwnerAction = 'pause' | 'resume' | 'renew' | 'sold' | 'delete';

export function createAdsService(ledger: AdLedger, needs: AdReadingNeeds & AdWritingNeeds) {
  const { db, accounts } = needs;
  const reading = createAdReading(ledger, needs);
  const writing = createAdWriting(ledger, needs);
  const inTransaction = <T>(work: (trx: Trx) => Promise<T>) => db.transaction().execute(work);

  return {
    ...reading,

    async publish(sellerId: string, input: AdInput, key?: string) {
      const adId = await inTransaction((trx) => writing.publish(trx, sellerId, input, key));
      return reading.view(adId, { id: sellerId, role: 'member' });
    },

    publishAll: (sellerId: string, inputs: (AdInput & { idempotencyKey?: string })[]) =>
      inTransaction(async (trx) => {
        const adIds = [];
        for (const input of inputs) {
          adIds.push(await writing.publish(trx, sellerId, input, input.idempotencyKey));
        }
        return cardsByIds(trx, adIds);
      }),

    async edit(sellerId: string, adId: string, changes: AdChanges) {
      await inTransaction((trx) => writing.edit(trx, sellerId, adId, changes));
      return reading.view(adId, { id: sellerId, role: 'member' });
    },

    actAsOwner: (sellerId: string, adId: string, action: OwnerAction, soldTo?: SoldTo) =>
      inTransaction(async (trx) => {
        await accounts.hold(trx, sellerId);
        await ledger.move(trx, await ledger.lockOwn(trx, sellerId, adId), action, { soldTo });
      }),

    actOnSeveral: (sellerId: string, adIds: string[], action: BulkAction) =>
      inTransaction(async (trx) => {
        await accounts.hold(trx, sellerId);
        const locked = await ledger.lock(trx, adIds);
        const able = locked.filter((ad) => ad.sellerId === sellerId && adAllows(action, ad.status));
        for (const ad of able) await ledger.move(trx, ad, action);
        const changed = able.map((ad) => ad.id);
        return { changed, skipped: adIds.filter((adId) => !changed.includes(adId)) };
      }),

    // For other features, inside their own transactions. They have checked who is acting.

    hooks: ledger.hooks,
    lock: ledger.lock,
    find: findAd,
    cards: cardsByIds,
    cardsWithPosition,

    async setReserved(trx: Trx, adId: string, reserved: boolean) {
      const ad = await ledger.lockOne(trx, adId);
      if (ad.reserved === reserved) return ad;
      return ledger.write(trx, ad, { reserved }, { reason: reserved ? 'reserve' : 'release' });
    },

    /** For a completed deal, which an edit that awaits review must not hold up. */
    async markSold(trx: Trx, adId: string, soldTo: SoldTo) {
      const ad = await ledger.lockOne(trx, adId);
      return ledger.move(trx, ad, 'handOver', { soldTo });
    },

    hide: async (trx: Trx, adId: string, moderationReason: string) =>
      ledger.move(trx, await ledger.lockOne(trx, adId), 'hide', { moderationReason }),

    /** Undoes hiding, or approves a held ad. */
    restore: async (trx: Trx, adId: string) =>
      ledger.move(trx, await ledger.lockOne(trx, adId), 'restore'),
  };
}
export type AdsService = ReturnType<typeof createAdsService>;
