import type { WithDeals } from './deals.ts';

export type WithAlerts = Awaited<ReturnType<typeof wireAlerts>>;

export async function wireAlerts(site: WithDeals) {
  return { ...site };
}
