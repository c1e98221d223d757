import type { Pusher } from '../../adapters/push/pusher.ts';
import { defineJob } from '../../platform/jobs/job.ts';
import type { Platform } from '../../platform/platform.ts';
import { createPushDelivery } from './push-delivery.ts';

export const deliverPushes = defineJob('push.deliver');

export function pushJobs(site: Platform, pusher: Pusher) {
  const { deliver, readReceipts } = createPushDelivery(site, pusher);
  site.jobs.workInBatches(deliverPushes, 1000, deliver);
  site.jobs.schedule('push.retry', '*/5 * * * *', deliver);
  site.jobs.schedule('push.receipts', '*/15 * * * *', readReceipts);
}
