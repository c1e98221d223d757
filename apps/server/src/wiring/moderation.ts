import { createAuditLog } from '../features/moderation/audit-log.ts';
import { createCaseLetters } from '../features/moderation/case-letters.ts';
import { createDecisionsService } from '../features/moderation/decisions.service.ts';
import { createMemberData } from '../features/moderation/member-data.ts';
import { moderationRoutes } from '../features/moderation/moderation.routes.ts';
import { createQueueService } from '../features/moderation/queue.service.ts';
import { createReportsService } from '../features/moderation/reports.service.ts';
import { createWordListService } from '../features/moderation/word-list.service.ts';
import type { WithAlerts } from './alerts.ts';

export type WithModeration = Awaited<ReturnType<typeof wireModeration>>;

export function wireModeration(site: WithAlerts) {
  const { accounts, ads, messages } = site;
  const letters = createCaseLetters(site.mail);
  const audit = createAuditLog(site, accounts);
  const reports = createReportsService(site, { accounts, ads });
  const queue = createQueueService(site, { accounts, ads });
  const words = createWordListService(site, { reports, audit });
  const decisions = createDecisionsService(site, {
    accounts,
    ads,
    messages,
    queue,
    audit,
    letters,
  });
  const memberData = createMemberData(site.db, letters);

  moderationRoutes(site.api, { reports, queue, decisions, words, audit });
  ads.hooks.screening.add(words.screen);
  ads.hooks.changed.add(words.followHeldAd);
  accounts.hooks.exporting.add(memberData.export);
  accounts.hooks.purging.add(memberData.purge);

  return site;
}
