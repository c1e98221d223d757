import * as z from 'zod';
import { endpoint } from './endpoint.ts';
import { id } from './fields.ts';

export const MAX_PHOTOS_PER_AD = 8;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const PHOTO_LONG_EDGE = 1600;

/** Addresses are paths on this site, such as `/media/photos/….jpg`. */
export const photoSchema = z.object({
  id,
  url: z.string(),
  thumbnailUrl: z.string(),
  width: z.int(),
  height: z.int(),
});
export type Photo = z.infer<typeof photoSchema>;

export const uploadPhoto = endpoint({
  method: 'POST',
  path: '/photos',
  access: 'member',
  summary: 'Store a JPEG or PNG photo for an ad. One that no ad uses is removed after a week',
  upload: { maxBytes: MAX_PHOTO_BYTES },
  response: photoSchema,
  status: 201,
});
