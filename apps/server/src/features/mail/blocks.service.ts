import type { MailStatus } from '@swapshelf/contracts/notifications';
import { DAY } from '../../adapters/clock.ts';
import type { BlockCause, Mailer } from '../../adapters/mail/mailer.ts';
import type { SignedEvent } from '../../adapters/mail/mailgun-webhook.ts';
import type { Db, Trx } from '../../platform/db/database.ts';
import { createHook } from '../../platform/hooks.ts';
import type { Platform } from '../../platform/platform.ts';
import { Problem } from '../../platform/problem.ts';
import * as queries from './blocks.queries.ts';
import type { Outbox } from './outbox.ts';

/** Far beyond Mailgun's last retry. Older webhooks are refused, so their tokens can be forgotten. */
const WEBHOOK_LIFETIME = 7 * DAY;

const unblockLimit = {
  name: 'mail.unblock',
  max: 3,
  windowMs: DAY,
  code: 'notifications.errors.unblockLimit',
};

export class AddressBlocked extends Problem {
  constructor() {
    super(422, 'accounts.errors.addressBlocked', { field: 'email' });
  }
}

export type MailBlocks = ReturnType<typeof createMailBlocks>;

/** What the provider reports back: deliveries, and addresses that bounce or complain. */
export function createMailBlocks(
  { db, clock, limits, log }: Platform,
  { mailer, outbox }: { mailer: Mailer; outbox: Outbox },
) {
  const blocked = createHook<[Trx, { memberId: string }]>();
  const oldestWebhook = () => new Date(clock.now().getTime() - WEBHOOK_LIFETIME);

  async function apply(trx: Trx, { event }: SignedEvent) {
    if (event?.block) {
      const member = await queries.findMemberByAddress(trx, event.address);
      if (member) await blocked.run(trx, { memberId: member.id });
      await queries.saveBlock(trx, event.address, event.block, clock.now());
    }
    if (!event?.mailId) return;
    const mailIds = [event.mailId];
    await outbox.finish(trx, mailIds, 'sent');
    if (event.fate === 'lost') await outbox.hooks.settled.run(trx, { mailIds, status: 'failed' });
  }

  async function unblock({ address, cause }: { address: string; cause: BlockCause }) {
    await mailer.unblock?.(address, cause).catch((err: unknown) => {
      log.warn({ err }, 'An address could not be unblocked');
      throw new Problem(503, 'notifications.errors.unblockFailed');
    });
    await queries.deleteBlock(db, address);
  }

  return {
    hooks: { blocked },

    /** Returns false for a replay. */
    receive: (signed: SignedEvent) =>
      db.transaction().execute(async (trx) => {
        const isNew =
          signed.signedAt >= oldestWebhook() &&
          (await queries.spendWebhookToken(trx, signed.token, signed.signedAt));
        if (isNew) await apply(trx, signed);
        return isNew;
      }),

    forgetOldWebhooks: () => queries.deleteWebhookTokens(db, oldestWebhook()),

    async statusOf(within: Db, memberId: string): Promise<MailStatus> {
      const block = await queries.findBlock(within, memberId);
      return {
        block: block ? { cause: block.cause, since: block.created_at.toISOString() } : null,
      };
    },

    async lift(memberId: string) {
      const block = await queries.findBlock(db, memberId);
      if (!block) return;
      // Each further bounce costs the site some of its standing with mail providers.
      await limits.consume(unblockLimit, memberId);
      await unblock(block);
    },

    /** For the operator. Returns whether the address was blocked. */
    async liftAddress(address: string) {
      const block = await queries.findAddressBlock(db, address);
      if (block) await unblock(block);
      return block !== undefined;
    },

    /** The provider accepts mail to a blocked address and drops it, so whoever waits is told. */
    async requireDeliverable(address: string) {
      if (await queries.findAddressBlock(db, address)) throw new AddressBlocked();
    },
  };
}
