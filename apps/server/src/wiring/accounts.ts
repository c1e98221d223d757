import type { WithCatalogue } from './catalogue.ts';

export type WithAccounts = Awaited<ReturnType<typeof wireAccounts>>;

export async function wireAccounts(site: WithCatalogue) {
  return { ...site };
}
