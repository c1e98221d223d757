import { defineJob } from '../../platform/jobs/job.ts';
import type { Platform } from '../../platform/platform.ts';
import { inSlices } from '../../platform/slices.ts';
import type { Market } from './market.ts';
import type { MatchDigest } from './match-digest.ts';
import { settleProposalJob, type ProposalEndings } from './proposal-endings.ts';

const lookForMatchesJob = defineJob<{ memberIds: string[] }>('swaps.look');

const MEMBERS_PER_JOB = 50;

interface Needs extends Pick<Platform, 'db' | 'jobs'> {
  market: Market;
  digest: MatchDigest;
  endings: ProposalEndings;
}

export function swapJobs({ db, jobs, market, digest, endings }: Needs) {
  jobs.work(settleProposalJob, ({ id }) => endings.settleAlone(id));
  jobs.schedule('swaps.expire', '*/10 * * * *', endings.expireOverdue);

  // In the evening of the euro area, for the digests of the next morning.
  jobs.schedule('swaps.daily', '0 19 * * *', async () => {
    await market.forgetOldChanges();
    await digest.forgetOld();
    for await (const memberIds of inSlices(await digest.readerIds(), MEMBERS_PER_JOB)) {
      await jobs.enqueue(db, lookForMatchesJob, { memberIds });
    }
  });
  jobs.work(lookForMatchesJob, async ({ memberIds }) => {
    for (const memberId of memberIds) await digest.lookFor(memberId);
  });
}
