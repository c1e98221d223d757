import { createAlertLog } from '../features/alerts/alert-log.service.ts';
import { createAlertMail } from '../features/alerts/alert-mail.ts';
import { alertsJobs } from '../features/alerts/alerts.jobs.ts';
import { alertsRoutes } from '../features/alerts/alerts.routes.ts';
import { unsubscribeRoutes } from '../features/alerts/unsubscribe.routes.ts';
import { createUnsubscribing } from '../features/alerts/unsubscribing.ts';
import { wishlistRoutes } from '../features/wishlist/wishlist.routes.ts';
import { createWishlistService } from '../features/wishlist/wishlist.service.ts';
import { loadSecret } from '../platform/secrets.ts';
import type { WithDeals } from './deals.ts';

export type WithAlerts = Awaited<ReturnType<typeof wireAlerts>>;

export async function wireAlerts(site: WithDeals) {
  const { db, accounts, catalogue, mail, mailBlocks, outbox, push } = site;
  const wishlist = createWishlistService(site);
  const alertLog = createAlertLog(site);
  const unsubscribing = createUnsubscribing(db, accounts, await loadSecret(db, 'unsubscribe'));
  const alertMail = createAlertMail(site, unsubscribing);

  wishlistRoutes(site, wishlist);
  alertsRoutes(site, alertLog);
  unsubscribeRoutes(site, unsubscribing);
  alertsJobs(site, alertLog);

  outbox.composeWith(alertMail.compose);
  outbox.hooks.settled.add(alertMail.settle);
  mailBlocks.hooks.blocked.add((trx, { memberId }) =>
    accounts.setEmailAlerts(trx, memberId, false),
  );
  catalogue.hooks.merging.add((trx, { fromId, intoId }) =>
    wishlist.moveToGame(trx, fromId, intoId),
  );

  // Mail is wired before accounts, so its part in a member's leaving is arranged here.
  accounts.hooks.closed.add(async (trx, { memberId, cause }) => {
    if (cause === 'deleted') await mail.stopFor(trx, memberId);
  });
  accounts.hooks.purging.add(async (trx, { memberId, addresses }) => {
    await mail.forget(trx, memberId, addresses);
    await alertLog.purge(trx, memberId);
    await wishlist.purge(trx, memberId);
  });
  accounts.hooks.exporting.add(async ({ memberId }) => ({
    wishlist: await wishlist.all(memberId),
    alertLog: await alertLog.all(memberId),
    mailDelivery: await mailBlocks.statusOf(db, memberId),
    pushDevices: await push.listDevices(memberId),
  }));

  const hooks = { digesting: alertMail.digesting, wishlistChanged: wishlist.hooks.changed };
  return { ...site, alerts: { hooks, requestDigest: alertMail.requestDigest } };
}
