import { uploadPhoto } from '@swapshelf/contracts/photos';
import { call } from './client';

export const uploadJpeg = (base64: string) =>
  call(uploadPhoto, { body: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)) });
