import type { WithAlerts } from './alerts.ts';

export type WithModeration = Awaited<ReturnType<typeof wireModeration>>;

export async function wireModeration(site: WithAlerts) {
  return { ...site };
}
