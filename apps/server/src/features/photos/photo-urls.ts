import type { Photo } from '@swapshelf/contracts/photos';
import { pictureUrls } from './media.ts';

export const photoName = (id: string) => `photos/${id}`;

export const photoUrls = (id: string) => pictureUrls(photoName(id));

export const toPhoto = ({ id, width, height }: Pick<Photo, 'id' | 'width' | 'height'>): Photo => ({
  id,
  width,
  height,
  ...photoUrls(id),
});
