import * as z from 'zod';
import { createInbox } from '../adapters/mail/inbox-mailer.ts';
import type { Mailer } from '../adapters/mail/mailer.ts';
import { createMailgunMailer } from '../adapters/mail/mailgun-mailer.ts';
import { readMailgunSettings, type MailgunSettings } from '../adapters/mail/mailgun-settings.ts';
import { createTerminalMailer } from '../adapters/mail/terminal-mailer.ts';
import { createExpoPusher } from '../adapters/push/expo-pusher.ts';
import { createMailBlocks } from '../features/mail/blocks.service.ts';
import { inboxRoutes } from '../features/mail/inbox.routes.ts';
import { mailgunWebhookRoute, mailRoutes } from '../features/mail/mail.routes.ts';
import { createMailService } from '../features/mail/mail.service.ts';
import { createOutbox, deliverMail } from '../features/mail/outbox.ts';
import { pushJobs } from '../features/push/push.jobs.ts';
import { pushRoutes } from '../features/push/push.routes.ts';
import { createPushService } from '../features/push/push.service.ts';
import { OperatorError } from '../platform/operator-error.ts';
import type { Platform } from '../platform/platform.ts';
import { readSettings } from '../platform/settings.ts';

const pushSettings = z.object({
  PUSH_NOTIFICATIONS: z.stringbool().default(false),
  EXPO_ACCESS_TOKEN: z.string().optional(),
});

function refuseUnsafeMail({ config }: Platform, hasMailgun: boolean) {
  if (config.isPublic && config.devInbox) {
    throw new OperatorError(
      'The web inbox shows everyone’s sign-in codes. Unset PUBLIC_URL or drop --dev-inbox.',
    );
  }
  if (config.isPublic && !hasMailgun) {
    throw new OperatorError(
      'A site with PUBLIC_URL needs a real mailer, or nobody gets a sign-in code. Set MAILGUN_API_KEY, MAILGUN_DOMAIN and MAILGUN_WEBHOOK_SIGNING_KEY.',
    );
  }
  if (config.demo && hasMailgun) {
    throw new OperatorError(
      'The demo’s invented members must not get real mail. Unset MAILGUN_API_KEY and MAILGUN_DOMAIN.',
    );
  }
}

function chooseMailer(site: Platform, settings: MailgunSettings | undefined): Mailer {
  const mailgun = settings && createMailgunMailer(settings);
  if (mailgun) site.checks.add('Mailgun', mailgun.check);
  if (!site.config.devInbox) return mailgun ?? createTerminalMailer(console.log);

  const inbox = createInbox(site.db, site.clock);
  inboxRoutes(site, inbox);
  site.jobs.schedule('mail.trim-inbox', '7 * * * *', inbox.trim);
  return inbox.mailer(mailgun);
}

async function wirePush(site: Platform) {
  const settings = readSettings(pushSettings, site.env);
  const push = createPushService(site, settings.PUSH_NOTIFICATIONS);
  pushRoutes(site, push);
  if (push.enabled) {
    const pusher = await createExpoPusher(settings.EXPO_ACCESS_TOKEN);
    pushJobs(site, pusher);
    site.checks.add('Expo push', async () => {
      await pusher.receipts([crypto.randomUUID()]);
      return 'answers';
    });
  }
  return push;
}

export type WithMail = Awaited<ReturnType<typeof wireMail>>;

export async function wireMail(site: Platform) {
  const mailgun = readMailgunSettings(site.env);
  refuseUnsafeMail(site, mailgun !== undefined);
  const mailer = chooseMailer(site, mailgun);
  const push = await wirePush(site);
  const outbox = createOutbox(site, mailer);
  const mailBlocks = createMailBlocks(site, { mailer, outbox });
  const mail = createMailService(site, { mailer, outbox, push });

  mailRoutes(site, mailBlocks);
  if (mailgun) mailgunWebhookRoute(site, mailBlocks, mailgun.signingKey);

  site.jobs.workInBatches(deliverMail, 1000, outbox.deliver);
  // Picks up retries, digests, and whatever a killed worker had claimed.
  site.jobs.schedule('mail.due', '* * * * *', () => outbox.wake(site.db));
  site.jobs.schedule('mail.forget-webhooks', '17 3 * * *', mailBlocks.forgetOldWebhooks);

  return { ...site, mail, outbox, mailBlocks, push };
}
