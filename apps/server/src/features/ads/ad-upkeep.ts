import type { Trx } from '../../platform/db/database.ts';
import type { AdLedger } from './ad-ledger.ts';
import { adsOfSeller, findAd, idsNamingGame } from './ads.queries.ts';
import type { AdRecord } from './ads.tables.ts';

const NOTHING_PERSONAL = {
  description: '',
  edition: null,
  moderationReason: null,
  town: '',
  lat: 0,
  lng: 0,
};

/** What happens to ads when their seller or their game changes. */
export function createAdUpkeep(ledger: AdLedger) {
  /** Each ad is read when its turn comes, since a listener may change the next along with one. */
  async function* eachLocked(trx: Trx, adIds: string[]) {
    await ledger.lock(trx, adIds);
    for (const adId of adIds) yield (await findAd(trx, adId)) as AdRecord;
  }

  const idsOfSeller = async (trx: Trx, sellerId: string) =>
    (await adsOfSeller(trx, sellerId)).map((ad) => ad.id);

  return {
    /** A suspension can be lifted, so it only pauses. */
    async close(trx: Trx, sellerId: string, cause: 'deleted' | 'suspended') {
      for await (const ad of eachLocked(trx, await idsOfSeller(trx, sellerId))) {
        if (ad.status === 'deleted') continue;
        if (cause === 'deleted') await ledger.move(trx, ad, 'delete');
        else if (ad.status === 'active') await ledger.move(trx, ad, 'pause');
        else if (ad.restoresTo === 'active') {
          await ledger.write(trx, ad, { restoresTo: 'paused' }, { reason: 'pause' });
        }
      }
    },

    /** The rows stay, emptied, because other members' offers refer to them. */
    async purge(trx: Trx, sellerId: string) {
      for await (const ad of eachLocked(trx, await idsOfSeller(trx, sellerId))) {
        await ledger.write(trx, ad, NOTHING_PERSONAL, { reason: 'purge' });
      }
    },

    async moveToGame(trx: Trx, fromId: string, intoId: string) {
      for await (const ad of eachLocked(trx, await idsNamingGame(trx, fromId))) {
        const moved = {
          gameId: ad.gameId === fromId ? intoId : ad.gameId,
          exchangeGameId: ad.exchangeGameId === fromId ? intoId : ad.exchangeGameId,
        };
        await ledger.write(trx, ad, moved, { reason: 'merge' });
      }
    },
  };
}
