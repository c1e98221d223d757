import type { Readable } from 'node:stream';
import { Problem } from '../../platform/problem.ts';

/** Both ends are included, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Files by key, such as `photos/….jpg`. A key's extension says what the file is. */
export interface Storage {
  /** Resolves once the file would survive a crash. A reader never sees half of one. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  /** `size` is the whole file's, also for a range. Null when there is no such file. */
  get(key: string, range?: ByteRange): Promise<{ body: Readable; size: number } | null>;
  sizeOf(key: string): Promise<number | null>;
  /** Deleting what is not there succeeds. */
  delete(key: string): Promise<void>;
  list(prefix?: string): AsyncIterable<string>;
}

/** The store did not answer, or refused. The message, which says why, is for the operator. */
export class StorageUnavailable extends Problem {
  constructor(cause: Error) {
    super(503, 'photos.errors.storeUnavailable', { retryAfterSeconds: 5 });
    this.message = `The photo store failed: ${cause.name} ${cause.message}`;
  }
}

const KEY = /^(?=.{1,200}$)\w[\w.-]*(\/\w[\w.-]*)*$/;

/** No part of a key starts with a dot, so that none can leave its folder. */
export const isStorageKey = (key: string) => KEY.test(key);

export function checkedKey(key: string) {
  if (!isStorageKey(key)) throw new Error(`${JSON.stringify(key)} is not a storage key`);
  return key;
}

const MEDIA_TYPES = new Map([
  ['jpg', 'image/jpeg'],
  ['png', 'image/png'],
  ['webp', 'image/webp'],
  ['mp4', 'video/mp4'],
  ['webm', 'video/webm'],
]);

const knownTypeOf = (key: string) => MEDIA_TYPES.get(key.split('.').at(-1) ?? '');

export const mediaTypeOf = (key: string) => knownTypeOf(key) ?? 'application/octet-stream';

/** Pictures and videos. The store also keeps files that are not for the public. */
export const isMediaKey = (key: string) => isStorageKey(key) && knownTypeOf(key) !== undefined;
