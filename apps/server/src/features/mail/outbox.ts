import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY, MINUTE } from '../../adapters/clock.ts';
import type { Handover, Mailer, OutgoingMail } from '../../adapters/mail/mailer.ts';
import type { Db, Trx } from '../../platform/db/database.ts';
import { createHook } from '../../platform/hooks.ts';
import { defineJob } from '../../platform/jobs/job.ts';
import type { Platform } from '../../platform/platform.ts';
import { bouncedAmong } from './blocks.queries.ts';
import { renderLetter } from './layout.ts';
import type { Letter } from './letter.ts';
import * as queries from './outbox.queries.ts';
import type { NewMail, QueuedMail } from './outbox.queries.ts';
import { readerOf } from './reader.ts';

/** Also the most mails whose outcome one crash can leave unknown. */
const BATCH = 10;
const BATCHES_A_JOB = 50;
const RETRY_FOR = DAY;
const LONGEST_BACKOFF = 30 * MINUTE;
const WAIT_FOR_EVENT = 15 * MINUTE;

/** Only a call to look at the outbox. Jobs hold no mail, so a purge need not search them. */
export const deliverMail = defineJob('mail.deliver');

export interface Composed {
  letter: Letter;
  about: string[];
}

/** Writes letters at the moment of sending, by mail id. A mail that it leaves out is dropped. */
export type Composer = (trx: Trx, mails: QueuedMail[]) => Promise<Map<string, Composed>>;

/** `failed` may be followed by another outcome while retries last. */
export interface Settlement {
  mailIds: string[];
  status: 'sent' | 'failed' | 'skipped';
}

interface Attempt {
  mail: QueuedMail;
  outgoing: OutgoingMail;
}

const idsOf = (mails: QueuedMail[]) => mails.map(({ id }) => id);
const after = (start: Date, ms: number) => new Date(start.getTime() + ms);
const backoff = ({ attempts }: QueuedMail) => Math.min(MINUTE * 2 ** attempts, LONGEST_BACKOFF);

export type Outbox = ReturnType<typeof createOutbox>;

/** Hands each queued mail to the mailer once, however many processes work on the queue. */
export function createOutbox({ db, clock, jobs, log, config }: Platform, mailer: Mailer) {
  const composers: Composer[] = [];
  const settled = createHook<[Trx, Settlement]>();
  const wake = (within: Db) => jobs.enqueue(within, deliverMail, {});

  async function finish(trx: Trx, ids: string[], status: Settlement['status']) {
    const mailIds = ids.length > 0 ? await queries.deleteMails(trx, ids) : [];
    if (mailIds.length > 0) await settled.run(trx, { mailIds, status });
  }

  async function compose(trx: Trx, mails: QueuedMail[]): Promise<Attempt[]> {
    const letters = new Map<string, Composed>();
    for (const composer of composers) {
      for (const [id, composed] of await composer(trx, mails)) letters.set(id, composed);
    }
    return mails.flatMap((mail) => {
      const { letter, about } = letters.get(mail.id) ?? mail;
      if (!letter) return [];
      const outgoing = {
        ...renderLetter(letter, readerOf(mail), config.publicUrl),
        id: mail.id,
        kind: mail.kind,
        to: mail.address,
        about: mail.member_id ? [mail.member_id, ...about] : about,
      };
      return { mail, outgoing };
    });
  }

  /** Returns nothing when no mail is due. */
  async function claim(trx: Trx) {
    const now = clock.now();
    const due = await queries.lockDueMails(trx, now, BATCH);
    if (due.length === 0) return undefined;

    const bounced = await bouncedAmong(
      trx,
      due.map(({ address }) => address),
    );
    const isStale = ({ first_attempt_at: first }: QueuedMail) =>
      first !== null && after(first, RETRY_FOR) <= now;
    const wanted = due.filter((mail) => !isStale(mail) && !bounced.has(mail.address));
    const attempts = await compose(trx, wanted);
    const sending = attempts.map(({ mail }) => mail);

    await finish(trx, idsOf(due.filter(isStale)), 'failed');
    await finish(trx, idsOf(due.filter((m) => !isStale(m) && !sending.includes(m))), 'skipped');
    await queries.markAttempted(trx, idsOf(sending), now, after(now, WAIT_FOR_EVENT));
    return attempts;
  }

  async function record(trx: Trx, results: { mail: QueuedMail; handover: Handover }[]) {
    const now = clock.now();
    const sent: string[] = [];
    const failed: string[] = [];
    for (const { mail, handover } of results) {
      if (handover.outcome === 'accepted') {
        sent.push(mail.id);
        continue;
      }
      log.warn({ mailId: mail.id, kind: mail.kind, ...handover }, 'A mail was not handed over');
      // An unknown outcome keeps the wait that its claim set.
      if (handover.outcome === 'unknown') continue;
      const throttled = handover.outcome === 'throttled';
      const askedWait = throttled ? handover.waitMs : undefined;
      const retryAt = after(now, Math.min(askedWait ?? backoff(mail), RETRY_FOR / 4));
      if (await queries.markRefused(trx, mail, retryAt)) failed.push(mail.id);
      if (throttled) await queries.postponeDueMails(trx, now, retryAt);
    }
    await finish(trx, sent, 'sent');
    if (failed.length > 0) await settled.run(trx, { mailIds: failed, status: 'failed' });
  }

  return {
    hooks: { settled },
    wake,
    finish,
    composeWith: (composer: Composer) => void composers.push(composer),

    /** A mail whose id is already waiting is ignored. */
    async add(trx: Db, mails: NewMail[]) {
      if (mails.length === 0) return;
      const now = clock.now();
      await queries.insertMails(trx, mails, now);
      if (mails.some(({ due_at }) => !due_at)) await wake(trx);
    },

    async deliver() {
      for (let batch = 0; batch < BATCHES_A_JOB; batch++) {
        const attempts = await db.transaction().execute(claim);
        if (!attempts) return;
        // There is a backlog: another worker may join in, or this one goes on in a new job.
        if (batch === 1) await wake(db);
        const results = await Promise.all(
          attempts.map(async ({ mail, outgoing }) => ({
            mail,
            handover: await mailer.send(outgoing),
          })),
        );
        await db.transaction().execute((trx) => record(trx, results));
        // The embedded store never waits for I/O, so requests would otherwise get no turn.
        await nextTurn();
      }
    },
  };
}
