import type { WithAccounts } from './accounts.ts';

export type WithAds = Awaited<ReturnType<typeof wireAds>>;

export async function wireAds(site: WithAccounts) {
  return { ...site };
}
