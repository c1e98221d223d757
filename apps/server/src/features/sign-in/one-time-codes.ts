import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

export const CODE_MINUTES = 15;
export const CODE_ATTEMPTS = 5;

export const randomCode = (digits: number) => String(randomInt(10 ** digits)).padStart(digits, '0');

/** Keyed hashes. A plain hash of a short code would be undone by trying every code. */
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
