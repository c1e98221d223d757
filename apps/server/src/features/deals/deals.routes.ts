import { cancelDeal, completeDeal, getAdDeal, getDeal } from '@swapshelf/contracts/deals';
import type { Api } from '../../platform/http/api.ts';
import type { DealsService } from './deals.service.ts';

export function registerDealRoutes(api: Api, deals: DealsService) {
  api.route(getDeal, ({ viewer, params }) => deals.get(viewer.id, params.id));
  api.route(completeDeal, ({ viewer, params }) => deals.confirm(viewer.id, params.id));
  api.route(cancelDeal, ({ viewer, params }) => deals.cancel(viewer.id, params.id));
  api.route(getAdDeal, async ({ viewer, params }) => ({
    deal: await deals.openDealOfAd(viewer.id, params.id),
  }));
}
