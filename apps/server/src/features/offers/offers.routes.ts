import {
  counterOffer,
  createOffer,
  getOffer,
  getPendingCounts,
  listOffers,
  type OfferAnswer,
  offerAnswers,
} from '@swapshelf/contracts/offers';
import type { Api } from '../../platform/http/api.ts';
import type { OffersService } from './offers.service.ts';

export function registerOfferRoutes(api: Api, offers: OffersService) {
  api.route(createOffer, ({ viewer, locale, params, body }) =>
    offers.create({ id: viewer.id, locale }, params.id, body),
  );
  api.route(counterOffer, ({ viewer, locale, params, body }) =>
    offers.counter({ id: viewer.id, locale }, params.id, body),
  );
  for (const action of Object.keys(offerAnswers) as OfferAnswer[]) {
    api.route(offerAnswers[action], ({ viewer, params }) =>
      offers.answer(viewer.id, params.id, action),
    );
  }
  api.route(listOffers, ({ viewer, query }) => offers.list(viewer.id, query));
  api.route(getOffer, ({ viewer, params }) => offers.get(viewer.id, params.id));
  api.route(getPendingCounts, async ({ viewer }) => ({
    counts: await offers.pendingCounts(viewer.id),
  }));
}
