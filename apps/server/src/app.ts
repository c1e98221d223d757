import { statusRoutes } from './features/status/status.routes.ts';
import { openPlatform, type PlatformOptions } from './platform/platform.ts';
import { wireMail } from './wiring/mail.ts';
import { wirePhotos } from './wiring/photos.ts';
import { wireCatalogue } from './wiring/catalogue.ts';
import { wireAccounts } from './wiring/accounts.ts';
import { wireAds } from './wiring/ads.ts';
import { wireSearch } from './wiring/search.ts';
import { wireDeals } from './wiring/deals.ts';
import { wireAlerts } from './wiring/alerts.ts';
import { wireModeration } from './wiring/moderation.ts';
import { wireCuration } from './wiring/curation.ts';
import { wireSharing } from './wiring/sharing.ts';
import { wireSwaps } from './wiring/swaps.ts';

export type Site = Awaited<ReturnType<typeof openSite>>;

/** Builds the whole site without listening. Each step adds its services to those before it. */
export async function openSite(options: PlatformOptions) {
  const cleanUp = new AsyncDisposableStack();
  try {
    const site = await openPlatform(options, cleanUp)
      .then(wireMail)
      .then(wirePhotos)
      .then(wireCatalogue)
      .then(wireAccounts)
      .then(wireAds)
      .then(wireSearch)
      .then(wireDeals)
      .then(wireAlerts)
      .then(wireModeration)
      .then(wireCuration)
      .then(wireSwaps);
    wireSharing(site);
    statusRoutes(site);

    await site.jobs.createQueues();
    await site.db.transaction().execute((trx) => site.jobs.enqueueRestored(trx));
    await site.starting.run();
    if (options.socket) await site.server.ready();

    return { ...site, close: () => cleanUp.disposeAsync() };
  } catch (error) {
    await cleanUp.disposeAsync();
    throw error;
  }
}
