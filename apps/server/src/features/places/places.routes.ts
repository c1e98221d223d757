import { listCountries, searchPlaces } from '@swapshelf/contracts/places';
import type { Db } from '../../platform/db/database.ts';
import type { Api } from '../../platform/http/api.ts';
import { places } from './places.service.ts';

export function placesRoutes(api: Api, db: Db) {
  api.route(searchPlaces, ({ query }) => places.search(db, query.country, query.q));
  api.route(listCountries, async () => ({ items: await places.countries(db), nextCursor: null }));
}
