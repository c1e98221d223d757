import type { WithMail } from './mail.ts';

export type WithPhotos = Awaited<ReturnType<typeof wirePhotos>>;

export async function wirePhotos(site: WithMail) {
  return { ...site };
}
