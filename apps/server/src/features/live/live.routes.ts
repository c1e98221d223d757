import { awaitChanges } from '@swapshelf/contracts/messages';
import type { Api } from '../../platform/http/api.ts';
import type { LiveService } from './live.service.ts';

export function registerLiveRoutes(api: Api, live: LiveService) {
  api.route(
    awaitChanges,
    async ({ viewer, query, reply }) => ({
      version: await live.nextVersion(viewer.id, query.since, reply.raw),
    }),
    { longLived: true },
  );
}
