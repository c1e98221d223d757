import * as z from 'zod';
import { indexKinds, type SearchIndex } from '../adapters/search/search-index.ts';
import { createAdFinder, type FindInIndex } from '../features/search/ad-finder.ts';
import { createCardCache } from '../features/search/card-cache.ts';
import { createIndexWriter } from '../features/search/index-writer.ts';
import { createOutageGuard } from '../features/search/outage-guard.ts';
import { searchJobs } from '../features/search/search.jobs.ts';
import { searchRoutes } from '../features/search/search.routes.ts';
import { createSearchService } from '../features/search/search.service.ts';
import { createSqlEngine } from '../features/search/sql-engine.ts';
import { preparedReads } from '../platform/db/prepared-reads.ts';
import { readSettings, type Env } from '../platform/settings.ts';
import { defineSignal } from '../platform/signals.ts';
import type { WithAds } from './ads.ts';

const settings = z.object({
  OPENSEARCH_URL: z.url({ protocol: /^https?$/ }).optional(),
  OPENSEARCH_INDEX_PREFIX: z
    .string()
    .regex(/^[a-z][a-z0-9_]{0,59}$/, 'must be lower-case letters, digits and underscores')
    .default('swapshelf'),
  OPENSEARCH_TIMEOUT_MS: z.coerce.number().int().min(50).max(60_000).default(1000),
});

const gamesChanged = defineSignal<null>('search.games-changed');

async function openIndex(env: Env) {
  const set = readSettings(settings, env);
  if (!set.OPENSEARCH_URL) return undefined;
  const { createOpenSearch } = await import('../adapters/search/opensearch.ts');
  return createOpenSearch({
    url: set.OPENSEARCH_URL,
    prefix: set.OPENSEARCH_INDEX_PREFIX,
    searchTimeoutMs: set.OPENSEARCH_TIMEOUT_MS,
  });
}

function wireIndex(site: WithAds, index: SearchIndex) {
  const { ads, catalogue, db, log } = site;
  const writer = createIndexWriter(index, site);
  const { noteChange, wake } = searchJobs(site.jobs, writer);
  ads.hooks.changed.add((trx, { after }) => noteChange(trx, 'ads', [after.id]));
  catalogue.hooks.changed.add((trx, { gameIds }) => noteChange(trx, 'games', gameIds));
  if (site.role !== 'command') site.starting.add(() => wake(db));
  site.onClose(() => index.close());
  site.checks.add('OpenSearch', async () => {
    const version = await index.describe();
    const indexes = await Promise.all(indexKinds.map((kind) => index.indexesOf(kind)));
    return indexes.every(({ live }) => live) ? version : `${version}, indexes not built yet`;
  });

  // One guard for each index, since one can be missing while the other answers.
  const [guardAds, guardGames] = [createOutageGuard(log), createOutageGuard(log)];
  catalogue.useTitleCandidates((query) => guardGames(() => index.findGames(query)));
  const find: FindInIndex = (search) => guardAds(() => index.findAds(search));
  return { writer, find };
}

export type WithSearch = Awaited<ReturnType<typeof wireSearch>>;

export async function wireSearch(site: WithAds) {
  const { ads, catalogue, clock, db, signals } = site;
  const index = await openIndex(site.env);
  const indexing = index && wireIndex(site, index);

  const prepared = preparedReads(site.driver);
  const cards = createCardCache((ids) => ads.cardsWithPosition(prepared, ids));
  catalogue.hooks.changed.add((trx) => signals.publish(trx, gamesChanged, null));
  signals.subscribe(gamesChanged, cards.clear, cards.clear);

  const engine = createSqlEngine(db, prepared);
  const findAds = createAdFinder(engine, indexing?.find);
  const matchingGameIds = (q: string) => catalogue.matchingIds(q);
  const search = createSearchService({ clock, engine, findAds, cards, matchingGameIds });
  searchRoutes(site.api, search);

  return { ...site, search, indexWriter: indexing?.writer };
}
