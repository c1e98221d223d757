import * as z from 'zod';
import { sourceNames } from '../adapters/sources/game-source.ts';
import { openSource } from '../adapters/sources/open-source.ts';
import { curationRoutes } from '../features/curation/curation.routes.ts';
import { createGamesService } from '../features/curation/games.service.ts';
import { createRequestsService } from '../features/curation/requests.service.ts';
import { createSyncService } from '../features/curation/sync.service.ts';
import { createUploadsService, uploadJob } from '../features/curation/uploads.service.ts';
import { readSettings } from '../platform/settings.ts';
import type { WithModeration } from './moderation.ts';

const settings = z.object({
  CATALOGUE_SYNC: z
    .string()
    .transform((names) => names.split(',').map((name) => name.trim()))
    .pipe(z.array(z.enum(sourceNames)))
    .default([]),
  CATALOGUE_SYNC_CRON: z
    .string()
    .regex(/^[\w*,/-]+( [\w*,/-]+){4}$/, 'must be a cron expression of five fields')
    .default('30 3 * * 1'),
});

export type WithCuration = Awaited<ReturnType<typeof wireCuration>>;

function wireSyncs(site: WithModeration) {
  const { CATALOGUE_SYNC, CATALOGUE_SYNC_CRON } = readSettings(settings, site.env);
  const stopping = new AbortController();
  site.stopping.add(() => stopping.abort());
  const sync = createSyncService(site, stopping.signal);
  for (const name of CATALOGUE_SYNC) {
    const source = openSource(name, site.env, site.clock);
    site.checks.add(`Catalogue source ${name}`, () => source.check());
    site.jobs.schedule(`catalogue.sync-${name}`, CATALOGUE_SYNC_CRON, async () => {
      site.log.info({ source: name, ...(await sync(source)) }, 'The catalogue was synced');
    });
  }
  return sync;
}

export async function wireCuration(site: WithModeration) {
  const { accounts, catalogue, jobs } = site;
  const requests = createRequestsService(site);
  const games = createGamesService(site, requests);
  const uploads = createUploadsService(site);
  curationRoutes(site.api, { requests, games, uploads });

  jobs.work(uploadJob, ({ id }, { retryCount }) => uploads.process(id, retryCount));
  jobs.schedule('curation.sweep', '41 4 * * *', async () => {
    await games.sweepArt();
    await uploads.sweep();
    await requests.sweep();
  });

  catalogue.hooks.changed.add((trx, { gameIds }) => requests.gamesChanged(trx, gameIds));
  catalogue.hooks.merging.add((trx, { fromId, intoId }) =>
    requests.moveToGame(trx, fromId, intoId),
  );
  catalogue.hooks.removingPlatforms.add((trx, { gameId, platformIds }) =>
    games.refuseIfAdvertised(trx, gameId, platformIds),
  );
  accounts.hooks.closed.add((trx, { memberId }) => requests.forgetMember(trx, memberId));
  accounts.hooks.purging.add((trx, { memberId }) => requests.forgetMember(trx, memberId));
  accounts.hooks.exporting.add(async ({ memberId }) => ({
    gameRequests: await requests.exported(memberId),
  }));

  return { ...site, syncCatalogue: wireSyncs(site) };
}
