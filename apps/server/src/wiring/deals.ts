import type { WithSearch } from './search.ts';

export type WithDeals = Awaited<ReturnType<typeof wireDeals>>;

export async function wireDeals(site: WithSearch) {
  return { ...site };
}
