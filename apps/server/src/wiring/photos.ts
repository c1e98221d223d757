import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { openStorage } from '../adapters/storage/open-storage.ts';
import { createMedia } from '../features/photos/media.ts';
import { mediaRoutes, photoRoutes } from '../features/photos/photos.routes.ts';
import { createPhotosService } from '../features/photos/photos.service.ts';
import { readSettings } from '../platform/settings.ts';
import type { WithMail } from './mail.ts';

const settingsSchema = z.object({
  MAX_UPLOADS_PER_DAY: z.coerce.number().int().positive().default(1000),
});

export type WithPhotos = Awaited<ReturnType<typeof wirePhotos>>;

export async function wirePhotos(site: WithMail) {
  const settings = readSettings(settingsSchema, site.env);
  const storage = await openStorage(site.env, site.config.dataDir, site.log);
  const media = createMedia(storage);
  const photos = createPhotosService({
    ...site,
    media,
    uploadsPerDay: settings.MAX_UPLOADS_PER_DAY,
  });

  photoRoutes(site.api, photos);
  mediaRoutes(site.server, storage);
  site.jobs.schedule('photos.sweep', '17 * * * *', photos.sweep);

  site.checks.add('Photo store', async () => {
    const key = `doctor/${randomUUID()}`;
    await storage.put(key, Buffer.from(key));
    const size = await storage.sizeOf(key);
    await storage.delete(key);
    if (size !== key.length) throw new Error('A file that was just written cannot be found');
    return 'wrote, found and deleted a file';
  });

  return { ...site, storage, media, photos };
}
