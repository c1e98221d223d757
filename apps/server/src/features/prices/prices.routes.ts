import { getGamePrices } from '@swapshelf/contracts/prices';
import type { Api } from '../../platform/http/api.ts';
import type { PricesService } from './prices.service.ts';

export function priceRoutes(api: Api, prices: PricesService) {
  api.route(getGamePrices, ({ params, query, viewer }) =>
    prices.of(params.id, query.platform, viewer?.id),
  );
}
