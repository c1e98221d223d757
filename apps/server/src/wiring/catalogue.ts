import type { WithPhotos } from './photos.ts';

export type WithCatalogue = Awaited<ReturnType<typeof wireCatalogue>>;

export async function wireCatalogue(site: WithPhotos) {
  return { ...site };
}
