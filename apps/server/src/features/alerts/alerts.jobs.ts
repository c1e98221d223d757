import { defineJob } from '../../platform/jobs/job.ts';
import type { Platform } from '../../platform/platform.ts';
import type { AdChange } from '../ads/ad-ledger.ts';
import type { AlertLogService } from './alert-log.service.ts';
import { createMatching, type MatchingNeeds } from './matching.ts';

const matchAd = defineJob<{ adId: string; after?: string }>('alerts.match');

/** Listed for the first time or again, or edited while listed. */
const mayMatch = ({ before, after, reason }: AdChange) =>
  after.status === 'active' && (before?.status !== 'active' || reason === 'edit');

export function alertsJobs(site: Platform & MatchingNeeds, alertLog: AlertLogService) {
  const { db, jobs, ads } = site;
  const matchSome = createMatching(site);
  ads.hooks.changed.add(async (trx, change) => {
    if (mayMatch(change)) await jobs.enqueue(trx, matchAd, { adId: change.after.id });
  });
  jobs.work(matchAd, async ({ adId, after }) => {
    const reached = await matchSome(adId, after);
    if (reached) await jobs.enqueue(db, matchAd, { adId, after: reached });
  });
  jobs.schedule('alerts.sweep', '37 3 * * *', alertLog.sweep);
}
