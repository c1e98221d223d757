import { randomInt } from 'node:crypto';
import { exportMe } from '@swapshelf/contracts/accounts';
import type { Endpoint } from '@swapshelf/contracts/endpoint';
import { KeysUnavailable, type IdentityProvider } from '../../adapters/identity/identity.ts';
import { createTokenVerifier, type Identity } from '../../adapters/identity/verify-token.ts';
import { preparedReads } from '../../platform/db/prepared-reads.ts';
import type { Viewer } from '../../platform/http/api.ts';
import { newId } from '../../platform/ids.ts';
import type { Platform } from '../../platform/platform.ts';
import { Problem } from '../../platform/problem.ts';
import * as queries from './accounts.queries.ts';
import { requireActive, requireExisting } from './accounts.service.ts';

/**
 * Turns a bearer token into a member. The signature's verdict is remembered, but the member's
 * standing is read every time, so that a closed account is refused at once by every process.
 */
export function createAuthenticator(
  { db, driver, clock, log }: Platform,
  provider: IdentityProvider,
) {
  const verify = createTokenVerifier(provider, clock);
  const prepared = preparedReads(driver);

  function refuseWhileKeysAreAway(error: unknown): never {
    if (!(error instanceof KeysUnavailable)) throw error;
    if (error.cause) log.warn({ err: error }, 'Tokens cannot be checked');
    throw new Problem(503, 'accounts.errors.signInUnavailable', { retryAfterSeconds: 15 });
  }

  /** A first sign-in makes a member, or joins the one who has this address from another issuer. */
  async function join({ subject, email }: Identity) {
    if (!email) throw new Problem(403, 'accounts.errors.addressUnverified');
    return db.transaction().execute(async (trx) => {
      const member_id = await queries.ensureMember(trx, {
        id: newId(),
        email,
        // Not taken from the address, which nobody may learn before a deal.
        display_name: `Player ${randomInt(1000, 10_000)}`,
        needs_name: true,
        created_at: clock.now(),
      });
      await queries.linkIdentity(trx, { issuer: provider.id, subject, member_id });
      return queries.findStanding(trx, provider.id, subject);
    });
  }

  return async (token: string, endpoint: Endpoint): Promise<Viewer> => {
    const identity = await verify(token).catch(refuseWhileKeysAreAway);
    if (!identity) throw new Problem(401, 'common.errors.signInRequired');
    const known = await queries.findStanding(prepared, provider.id, identity.subject);
    // Whoever enters a new code after deleting their account starts a new one.
    const isNew = !known || (known.deleted_at !== null && identity.signedInAt > known.deleted_at);
    // A suspension does not take away the right to a copy of one's data.
    const admit = endpoint === exportMe ? requireExisting : requireActive;
    const { id, moderator } = admit(isNew ? await join(identity) : known);
    return { id, role: moderator || identity.inModeratorGroup ? 'moderator' : 'member' };
  };
}
