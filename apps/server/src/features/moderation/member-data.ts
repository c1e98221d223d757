import type { Db, Trx } from '../../platform/db/database.ts';
import { decisionsAbout, eraseReasonsAbout } from './audit-log.queries.ts';
import type { CaseLetters } from './case-letters.ts';
import { openCasesAbout, purgeMember, reportsBy } from './cases.queries.ts';

/** Moderation's part in a member's export and purge. */
export const createMemberData = (db: Db, letters: CaseLetters) => ({
  export: async ({ memberId }: { memberId: string }) => ({
    reports: await reportsBy(db, memberId),
    moderationDecisions: await decisionsAbout(db, memberId),
  }),

  async purge(trx: Trx, { memberId, addresses }: { memberId: string; addresses: string[] }) {
    for (const open of await openCasesAbout(trx, memberId))
      await letters.tellReporters(trx, open, 'gone');
    await purgeMember(trx, memberId, addresses);
    await eraseReasonsAbout(trx, memberId);
  },
});
