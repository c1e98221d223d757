import dayjs from 'dayjs';
import { defineJob } from '../../platform/jobs/job.ts';
import type { Platform } from '../../platform/platform.ts';
import { inSlices } from '../../platform/slices.ts';
import type { createAlertMail } from '../alerts/alert-mail.ts';
import * as announcements from './announcements.queries.ts';
import { searchContext } from './market.queries.ts';
import type { Market } from './market.ts';
import { possibleLegs } from './match-view.ts';
import { settleProposalJob, type ProposalEndings } from './proposal-endings.ts';
import { adIdsOfKey } from './ring-rules.ts';
import { matchesSection } from './swap-letters.ts';
import type { SwapsService } from './swaps.service.ts';

const lookForMatchesJob = defineJob<{ memberIds: string[] }>('swaps.look');

const MEMBERS_PER_JOB = 50;
const MATCHES_IN_A_DIGEST = 5;
const TOLD_AGAIN_AFTER_DAYS = 180;

type AlertMail = ReturnType<typeof createAlertMail>;

interface Needs extends Pick<Platform, 'db' | 'clock' | 'jobs'> {
  alerts: Pick<AlertMail, 'requestDigest'> & { hooks: Pick<AlertMail, 'digesting'> };
  market: Market;
  swaps: SwapsService;
  endings: ProposalEndings;
}

export function swapJobs({ db, clock, jobs, alerts, market, swaps, endings }: Needs) {
  jobs.work(settleProposalJob, ({ id }) => endings.settleAlone(id));
  jobs.schedule('swaps.expire', '*/10 * * * *', endings.expireOverdue);

  // In the evening of the euro area, for the digests of the next morning.
  jobs.schedule('swaps.daily', '0 19 * * *', async () => {
    await market.forgetOldChanges();
    const longAgo = dayjs(clock.now()).subtract(TOLD_AGAIN_AFTER_DAYS, 'day');
    await announcements.forgetBefore(db, longAgo.toDate());
    for await (const memberIds of inSlices(await announcements.readerIds(db), MEMBERS_PER_JOB)) {
      await jobs.enqueue(db, lookForMatchesJob, { memberIds });
    }
  });

  jobs.work(lookForMatchesJob, async ({ memberIds }) => {
    for (const memberId of memberIds) {
      const keys = (await swaps.list(memberId)).items.map((match) => match.key);
      if (keys.length === 0) continue;
      await db.transaction().execute(async (trx) => {
        const hasNews = await announcements.remember(trx, memberId, keys, clock.now());
        if (hasNews) await alerts.requestDigest(trx, memberId);
      });
    }
  });

  alerts.hooks.digesting.add(async (trx, { memberId, digestId, reader }) => {
    const keys = await announcements.claim(trx, memberId, digestId);
    if (keys.length === 0) return undefined;
    const { settled } = await searchContext(trx, memberId);
    const matches = [];
    for (const key of keys.filter((each) => !settled.has(each))) {
      const legs = await possibleLegs(trx, memberId, adIdsOfKey(key));
      if (legs) matches.push(legs);
      if (matches.length === MATCHES_IN_A_DIGEST) break;
    }
    return matches.length > 0 ? { section: matchesSection(matches, reader), about: [] } : undefined;
  });
}
