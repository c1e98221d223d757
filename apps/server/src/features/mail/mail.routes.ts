import { getMailStatus, unblockMail } from '@swapshelf/contracts/notifications';
import { readMailgunWebhook } from '../../adapters/mail/mailgun-webhook.ts';
import type { Platform } from '../../platform/platform.ts';
import type { MailBlocks } from './blocks.service.ts';

export function mailRoutes({ api, db }: Platform, blocks: MailBlocks) {
  api.route(getMailStatus, ({ viewer }) => blocks.statusOf(db, viewer.id));
  api.route(unblockMail, ({ viewer }) => blocks.lift(viewer.id));
}

export function mailgunWebhookRoute({ server }: Platform, blocks: MailBlocks, signingKey: string) {
  // Mailgun reports thousands of deliveries from a few addresses, and never repeats those events.
  server.post('/webhooks/mailgun', { config: { rateLimit: false } }, async (request, reply) => {
    const signed = readMailgunWebhook(request.body, signingKey);
    // Mailgun retries after a 401, which saves the event if our key was mistyped. 406 is final.
    if (!signed) return reply.code(401).send();
    return reply.code((await blocks.receive(signed)) ? 200 : 406).send();
  });
}
