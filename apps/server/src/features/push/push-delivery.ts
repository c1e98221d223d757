import { DAY, HOUR, MINUTE } from '../../adapters/clock.ts';
import { PUSH_BATCH, type Pusher, type PushTicket } from '../../adapters/push/pusher.ts';
import type { Platform } from '../../platform/platform.ts';
import * as queries from './push.queries.ts';

const RETRY_AFTER = 5 * MINUTE;
/** After this the news is old, and its mail has said it. */
const WORTH_SENDING = HOUR;
const RECEIPTS_READY = 15 * MINUTE;
const RECEIPTS_KEPT = DAY;
const RECEIPT_BATCH = 300;

export function createPushDelivery({ db, clock, log }: Platform, pusher: Pusher) {
  const fromNow = (ms: number) => new Date(clock.now().getTime() + ms);

  async function dropDeadDevices(answers: { token: string; answer: PushTicket | undefined }[]) {
    const dead: string[] = [];
    for (const { token, answer } of answers) {
      if (answer?.outcome === 'dead') dead.push(token);
      if (answer?.outcome === 'refused') log.warn({ cause: answer.cause }, 'A push was refused');
    }
    await queries.deleteDevices(db, dead);
  }

  async function deliver() {
    for (;;) {
      const due = await queries.claimPushes(db, clock.now(), fromNow(RETRY_AFTER), PUSH_BATCH);
      if (due.length === 0) return;
      const fresh = due.filter(({ queued_at }) => queued_at > fromNow(-WORTH_SENDING));
      const tickets = fresh.length > 0 ? await pusher.send(fresh) : [];
      await queries.deletePushes(
        db,
        due.map(({ id }) => id),
      );
      const answers = fresh.map(({ token }, index) => ({ token, answer: tickets[index] }));
      await dropDeadDevices(answers);
      const accepted = answers.flatMap(({ token, answer }) =>
        answer?.outcome === 'accepted' ? { id: answer.id, token } : [],
      );
      await queries.saveTickets(db, accepted, clock.now());
    }
  }

  async function readReceipts() {
    for (let last = ''; ;) {
      const tickets = await queries.ticketsAfter(db, last, fromNow(-RECEIPTS_READY), RECEIPT_BATCH);
      if (tickets.length === 0) return;
      const receipts = await pusher.receipts(tickets.map(({ id }) => id));
      await dropDeadDevices(tickets.map(({ id, token }) => ({ token, answer: receipts.get(id) })));
      const done = tickets.filter(
        ({ id, sent_at }) => receipts.has(id) || sent_at < fromNow(-RECEIPTS_KEPT),
      );
      await queries.deleteTickets(
        db,
        done.map(({ id }) => id),
      );
      last = tickets.at(-1)?.id ?? last;
    }
  }

  return { deliver, readReceipts };
}
