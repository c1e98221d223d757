import { getMemberPage, listRatings, rateParty } from '@swapshelf/contracts/ratings';
import type { Api } from '../../platform/http/api.ts';
import type { RatingsService } from './ratings.service.ts';

export function registerRatingRoutes(api: Api, ratings: RatingsService) {
  api.route(rateParty, ({ viewer, params, body }) => ratings.rate(viewer.id, params.id, body));
  api.route(getMemberPage, ({ params }) => ratings.memberPage(params.id));
  api.route(listRatings, ({ params, query }) => ratings.list(params.id, query.cursor));
}
