import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Db } from '../../platform/db/database.ts';
import type { AccountsService } from '../accounts/accounts.service.ts';

export const UNSUBSCRIBE_PATH = '/mail/unsubscribe';

export type Unsubscribing = ReturnType<typeof createUnsubscribing>;

/** The link never expires and can do nothing but turn alerts off, so it needs no sign-in. */
export function createUnsubscribing(db: Db, accounts: AccountsService, secret: string) {
  const tokenFor = (memberId: string) =>
    `${memberId}_${createHmac('sha256', secret).update(memberId).digest('hex').slice(0, 32)}`;

  return {
    pathFor: (memberId: string) => `${UNSUBSCRIBE_PATH}/${tokenFor(memberId)}`,

    /** The member whom a token belongs to, if it is genuine. */
    memberOf(token: string) {
      const [memberId = ''] = token.split('_');
      const [given, expected] = [Buffer.from(token), Buffer.from(tokenFor(memberId))];
      return given.length === expected.length && timingSafeEqual(given, expected)
        ? memberId
        : undefined;
    },

    unsubscribe: (memberId: string) => accounts.setEmailAlerts(db, memberId, false),
  };
}
