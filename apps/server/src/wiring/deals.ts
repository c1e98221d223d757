import { createDealReactions } from '../features/deals/deal-reactions.ts';
import {
  adsSharingOpenDeals,
  isPartyToAd,
  legsForExport,
  moveLegsToGame,
} from '../features/deals/deals.queries.ts';
import { registerDealRoutes } from '../features/deals/deals.routes.ts';
import { createDealsService } from '../features/deals/deals.service.ts';
import { ringDeadlineJobs } from '../features/deals/ring-deadline.ts';
import { registerLiveRoutes } from '../features/live/live.routes.ts';
import { createLiveService } from '../features/live/live.service.ts';
import { createMessageNotices } from '../features/messages/message-notices.ts';
import { messagesForExport } from '../features/messages/messages.queries.ts';
import { registerMessageRoutes } from '../features/messages/messages.routes.ts';
import { createMessagesService } from '../features/messages/messages.service.ts';
import { createOfferMail } from '../features/offers/offer-mail.ts';
import { createOfferTransitions } from '../features/offers/offer-transitions.ts';
import { deleteOffersBy, moveOffersToGame } from '../features/offers/offers.queries.ts';
import { registerOfferRoutes } from '../features/offers/offers.routes.ts';
import { createOffersService } from '../features/offers/offers.service.ts';
import { purgeRatings, ratingsForExport } from '../features/ratings/ratings.queries.ts';
import { registerRatingRoutes } from '../features/ratings/ratings.routes.ts';
import { createRatingsService } from '../features/ratings/ratings.service.ts';
import { moveThreadsToGame, purgeThreads } from '../features/threads/threads.queries.ts';
import { createThreadsService } from '../features/threads/threads.service.ts';
import type { Trx } from '../platform/db/database.ts';
import type { WithSearch } from './search.ts';

export type WithDeals = ReturnType<typeof wireDeals>;

export function wireDeals(site: WithSearch) {
  const { db, api, accounts, ads, catalogue } = site;
  const live = createLiveService(site.signals);
  const deals = createDealsService({ ...site, live });
  const threads = createThreadsService({ ...site, live });
  const offerMail = createOfferMail(site);
  const transitions = createOfferTransitions({ ...site, threads, offerMail });
  const offers = createOffersService({ ...site, deals, threads, transitions, offerMail });
  const notices = createMessageNotices({ ...site, threads });
  const messages = createMessagesService({ ...site, threads, offers, notices });
  const ratings = createRatingsService(site, deals);

  registerLiveRoutes(api, live);
  registerDealRoutes(api, deals);
  registerOfferRoutes(api, offers);
  registerMessageRoutes(api, messages);
  registerRatingRoutes(api, ratings);
  site.jobs.schedule('offers.expire', '*/10 * * * *', transitions.expireLapsed);
  ringDeadlineJobs(site, deals);
  site.stopping.add(live.stop);

  ads.hooks.locking.add((trx, { adIds }) => adsSharingOpenDeals(trx, adIds));
  ads.hooks.admitting.add((within, { adId, memberId }) => isPartyToAd(within, adId, memberId));
  deals.hooks.ended.add(transitions.dealEnded);
  // Deals first, since they lock ads, and ads are locked before offers.
  const reactions = createDealReactions(deals);
  ads.hooks.changed.add(reactions.adChanged);
  ads.hooks.changed.add(transitions.adChanged);

  async function part(trx: Trx, memberIds: string[], by: string) {
    await reactions.membersParted(trx, memberIds, by);
    await transitions.membersParted(trx, memberIds, by);
    // Locking the offers waited for any acceptance under way, whose deal shows only now.
    await reactions.membersParted(trx, memberIds, by);
  }
  accounts.hooks.closed.add((trx, { memberId }) => part(trx, [memberId], memberId));
  accounts.hooks.blocked.add((trx, { blockerId, blockedId }) =>
    part(trx, [blockerId, blockedId], blockerId),
  );

  catalogue.hooks.merging.add(async (trx, { fromId, intoId }) => {
    await moveLegsToGame(trx, fromId, intoId);
    await moveOffersToGame(trx, fromId, intoId);
    await moveThreadsToGame(trx, fromId, intoId);
  });
  accounts.hooks.purging.add(async (trx, { memberId }) => {
    await deleteOffersBy(trx, memberId);
    await purgeThreads(trx, memberId);
    await purgeRatings(trx, memberId);
  });
  accounts.hooks.exporting.add(async ({ memberId }) => ({
    offers: await offers.exportFor(memberId),
    messages: await messagesForExport(db, memberId),
    deals: await legsForExport(db, memberId),
    ratings: await ratingsForExport(db, memberId),
  }));

  return { ...site, live, deals, offers, messages, ratings };
}
