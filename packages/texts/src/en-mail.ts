import { layout } from './en-mail/layout.ts';
import { accounts } from './en-mail/accounts.ts';
import { moderation } from './en-mail/moderation.ts';
import { curation } from './en-mail/curation.ts';
import { ads } from './en-mail/ads.ts';
import { deals } from './en-mail/deals.ts';
import { alerts } from './en-mail/alerts.ts';
import { swaps } from './en-mail/swaps.ts';
import { sharing } from './en-mail/sharing.ts';

/** Mail, push notifications and the pages that the server writes itself. */
export const enMail = {
  layout,
  accounts,
  moderation,
  curation,
  ads,
  deals,
  alerts,
  swaps,
  sharing,
};
