import type { Platform } from '../../platform/platform.ts';
import type { OfferTransitions } from './offer-transitions.ts';
import { lapsedOffers } from './offers.queries.ts';

const BATCH_SIZE = 200;

/** Reading an offer already shows it as expired. This puts the expiry into its thread. */
export function registerOfferJobs({ db, clock, jobs }: Platform, transitions: OfferTransitions) {
  jobs.schedule('offers.expire', '*/10 * * * *', async () => {
    for (;;) {
      const lapsed = await lapsedOffers(db, clock.now(), BATCH_SIZE);
      for (const offer of lapsed) {
        await db.transaction().execute((trx) => transitions.expire(trx, offer));
      }
      if (lapsed.length < BATCH_SIZE) return;
    }
  });
}
