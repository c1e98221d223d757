import type { Db } from '../../platform/db/database.ts';
import { createDigests } from '../../platform/digests.ts';
import type { AccountsService } from '../accounts/accounts.service.ts';

export const UNSUBSCRIBE_PATH = '/mail/unsubscribe';

export type Unsubscribing = ReturnType<typeof createUnsubscribing>;

/** The link never expires and can do nothing but turn alerts off, so it needs no sign-in. */
export function createUnsubscribing(db: Db, accounts: AccountsService, secret: string) {
  const digests = createDigests(secret);

  return {
    pathFor: (memberId: string) => `${UNSUBSCRIBE_PATH}/${memberId}/${digests.of(memberId)}`,

    /** The member whom a token belongs to, if it is genuine. */
    memberOf(token: string) {
      const [memberId = '', proof = ''] = token.split('/');
      return digests.matches(memberId, proof) ? memberId : undefined;
    },

    unsubscribe: (memberId: string) => accounts.setEmailAlerts(db, memberId, false),
  };
}
