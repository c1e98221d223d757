import type { WithAds } from './ads.ts';

export type WithSearch = Awaited<ReturnType<typeof wireSearch>>;

export async function wireSearch(site: WithAds) {
  return { ...site };
}
