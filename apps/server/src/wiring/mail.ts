import type { Platform } from '../platform/platform.ts';

export type WithMail = Awaited<ReturnType<typeof wireMail>>;

export async function wireMail(site: Platform) {
  return { ...site };
}
