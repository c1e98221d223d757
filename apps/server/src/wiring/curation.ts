import type { WithModeration } from './moderation.ts';

export type WithCuration = Awaited<ReturnType<typeof wireCuration>>;

export async function wireCuration(site: WithModeration) {
  return { ...site };
}
