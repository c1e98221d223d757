import type { WithCuration } from './curation.ts';

export async function wireSwaps(site: WithCuration) {
  return { ...site };
}
