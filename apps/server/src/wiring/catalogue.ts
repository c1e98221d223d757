import { catalogueRoutes } from '../features/catalogue/catalogue.routes.ts';
import { createCatalogueService } from '../features/catalogue/catalogue.service.ts';
import { placesRoutes } from '../features/places/places.routes.ts';
import { places } from '../features/places/places.service.ts';
import { seedPlaces } from '../features/places/starter-places.ts';
import type { WithPhotos } from './photos.ts';

export type WithCatalogue = Awaited<ReturnType<typeof wireCatalogue>>;

export async function wireCatalogue(site: WithPhotos) {
  const catalogue = createCatalogueService(site);
  catalogueRoutes(site.api, site.db, catalogue);
  placesRoutes(site.api, site.db);

  await seedPlaces(site.db);
  site.starting.add(async () => {
    await catalogue.seed();
    if (site.role === 'all' || site.role === 'server') await catalogue.loadTitles();
  });
  site.onClose(catalogue.close);

  return { ...site, catalogue, places };
}
