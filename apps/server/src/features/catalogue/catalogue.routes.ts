import { getGame, searchGames } from '@swapshelf/contracts/games';
import type { Db } from '../../platform/db/database.ts';
import { ReadyJson, type Api } from '../../platform/http/api.ts';
import { notFound } from '../../platform/problem.ts';
import type { CatalogueService } from './catalogue.service.ts';

export function catalogueRoutes(api: Api, db: Db, catalogue: CatalogueService) {
  api.route(searchGames, async ({ query }) => {
    const items = await catalogue.typeAhead(query);
    return new ReadyJson(JSON.stringify({ items, nextCursor: null }));
  });

  api.route(getGame, async ({ params }) => {
    const game = await catalogue.get(db, params.id);
    if (!game) throw notFound();
    return game;
  });
}
