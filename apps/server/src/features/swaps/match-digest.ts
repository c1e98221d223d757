import dayjs from 'dayjs';
import type { Db } from '../../platform/db/database.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Reader } from '../mail/letter.ts';
import * as announcements from './announcements.queries.ts';
import { searchContext } from './market.queries.ts';
import { possibleLegs } from './match-view.ts';
import { adIdsOfKey } from './ring-rules.ts';
import { matchesSection } from './swap-letters.ts';
import type { SwapsService } from './swaps.service.ts';

const MATCHES_IN_A_DIGEST = 5;
const TOLD_AGAIN_AFTER_DAYS = 180;

interface Needs extends Pick<Platform, 'db' | 'clock'> {
  alerts: { requestDigest: (trx: Db, memberId: string) => Promise<unknown> };
  swaps: SwapsService;
}

export type MatchDigest = ReturnType<typeof createMatchDigest>;

/** Finds new matches ahead of a digest, and checks them again when it is written. */
export function createMatchDigest({ db, clock, alerts, swaps }: Needs) {
  return {
    readerIds: () => announcements.readerIds(db),

    async forgetOld() {
      const longAgo = dayjs(clock.now()).subtract(TOLD_AGAIN_AFTER_DAYS, 'day');
      await announcements.forgetBefore(db, longAgo.toDate());
    },

    async lookFor(memberId: string) {
      const keys = (await swaps.list(memberId)).items.map((match) => match.key);
      if (keys.length === 0) return;
      await db.transaction().execute(async (trx) => {
        const hasNews = await announcements.remember(trx, memberId, keys, clock.now());
        if (hasNews) await alerts.requestDigest(trx, memberId);
      });
    },

    async section(trx: Db, digest: { memberId: string; digestId: string; reader: Reader }) {
      const { memberId, digestId, reader } = digest;
      const keys = await announcements.claim(trx, memberId, digestId);
      if (keys.length === 0) return undefined;
      const { settled } = await searchContext(trx, memberId);
      const matches = [];
      for (const key of keys.filter((each) => !settled.has(each))) {
        const legs = await possibleLegs(trx, memberId, adIdsOfKey(key));
        if (legs) matches.push(legs);
        if (matches.length === MATCHES_IN_A_DIGEST) break;
      }
      if (matches.length === 0) return undefined;
      return { section: matchesSection(matches, reader), about: [] };
    },
  };
}
