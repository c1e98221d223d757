import type { Trx } from '../../platform/db/database.ts';
import { Problem } from '../../platform/problem.ts';
import type { AdChange } from '../ads/ad-ledger.ts';
import { endingFor } from './ad-fate.ts';
import { findLegOfAd, openDealIds } from './deals.queries.ts';
import type { DealsService } from './deals.service.ts';

/** What happens to deals when their ads or their parties change. */
export function createDealReactions(deals: DealsService) {
  return {
    async adChanged(trx: Trx, change: AdChange) {
      const ending = endingFor(change);
      if (!ending) return;
      const leg = await findLegOfAd(trx, change.after.id);
      const { offerId, dealId } = change.soldTo ?? {};

      if (offerId || dealId) {
        const isThisDeal =
          leg && (!offerId || offerId === leg.offer_id) && (!dealId || dealId === leg.deal_id);
        if (!isThisDeal) {
          throw new Problem(409, 'offers.errors.notThisDeal', {
            field: offerId ? 'offerId' : 'dealId',
          });
        }
        if (leg.deal_status === 'open') await deals.handedOver(trx, leg.deal_id, leg.giver_id);
        return;
      }
      // A member who has handed their game over may tidy its ad away while the ring goes on.
      if (leg?.deal_status === 'open' && change.before?.status !== 'sold') {
        await deals.callOff(trx, leg.deal_id, ending);
      }
    },

    /** `memberIds` is one closed account, or the two sides of a block. */
    async membersParted(trx: Trx, memberIds: string[], by: string) {
      for (const dealId of await openDealIds(trx, memberIds)) {
        await deals.callOff(trx, dealId, { by, reason: 'member_unavailable' });
      }
    },
  };
}
