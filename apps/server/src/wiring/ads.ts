import * as z from 'zod';
import { createAdExpiry } from '../features/ads/ad-expiry.ts';
import { createAdExport } from '../features/ads/ad-export.ts';
import { createAdLedger } from '../features/ads/ad-ledger.ts';
import { createAdUpkeep } from '../features/ads/ad-upkeep.ts';
import { adRoutes } from '../features/ads/ads.routes.ts';
import { createAdsService } from '../features/ads/ads.service.ts';
import { readSettings } from '../platform/settings.ts';
import type { WithAccounts } from './accounts.ts';

const settingsSchema = z.object({
  MAX_ADS_PER_MEMBER: z.coerce.number().int().positive().default(2000),
});

export type WithAds = Awaited<ReturnType<typeof wireAds>>;

export async function wireAds(site: WithAccounts) {
  const { accounts, catalogue, photos } = site;
  const settings = readSettings(settingsSchema, site.env);
  const ledger = createAdLedger(site);
  const ads = createAdsService(ledger, { ...site, maxOpenAds: settings.MAX_ADS_PER_MEMBER });
  const adExport = createAdExport(site);
  const upkeep = createAdUpkeep(ledger);

  adRoutes(site.api, ads, adExport);
  site.jobs.schedule('ads.expire', '*/10 * * * *', createAdExpiry(ledger, site));

  accounts.hooks.closed.add((trx, { memberId, cause }) => upkeep.close(trx, memberId, cause));
  accounts.hooks.purging.add(async (trx, { memberId }) => {
    await photos.purge(trx, memberId);
    await upkeep.purge(trx, memberId);
  });
  accounts.hooks.exporting.add(async ({ memberId }) => ({
    ads: await adExport.everythingOf(memberId),
    photos: await photos.ownedBy(memberId),
  }));
  catalogue.hooks.merging.add((trx, { fromId, intoId }) => upkeep.moveToGame(trx, fromId, intoId));

  return { ...site, ads };
}
