import { uploadPhoto } from '@swapshelf/contracts/photos';
import { bytesOf } from './base64';
import { call } from './client';

export const uploadJpeg = (base64: string) => call(uploadPhoto, { body: bytesOf(base64) });
