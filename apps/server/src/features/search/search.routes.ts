import { browseAds } from '@swapshelf/contracts/browse';
import { ReadyJson, type Api } from '../../platform/http/api.ts';
import type { SearchService } from './search.service.ts';

export function searchRoutes(api: Api, search: SearchService) {
  api.route(
    browseAds,
    async ({ query, viewer }) => new ReadyJson(await search.browse(query, viewer?.id)),
  );
}
