import { createHmac, timingSafeEqual } from 'node:crypto';

/** Keyed hashes: nobody can make one without the secret, or undo it by trying every short code. */
export function createDigests(secret: string) {
  const of = (value: string) => createHmac('sha256', secret).update(value).digest('base64url');
  return {
    of,
    matches(value: string, digest: string) {
      const [expected, given] = [Buffer.from(of(value)), Buffer.from(digest)];
      return expected.length === given.length && timingSafeEqual(expected, given);
    },
  };
}
export type Digests = ReturnType<typeof createDigests>;
