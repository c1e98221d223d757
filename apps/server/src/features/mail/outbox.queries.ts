import type { Insertable, Selectable } from 'kysely';
import { anyOf, type Db, type Tables } from '../../platform/db/database.ts';

export type QueuedMail = Selectable<Tables['mail_outbox']> & { time_zone: string | null };

export type NewMail = Omit<Insertable<Tables['mail_outbox']>, 'due_at'> & { due_at?: Date };

export async function insertMails(db: Db, mails: NewMail[], now: Date) {
  await db
    .insertInto('mail_outbox')
    .values(mails.map((mail) => ({ due_at: now, ...mail })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const lockDueMails = (trx: Db, now: Date, limit: number): Promise<QueuedMail[]> =>
  trx
    .selectFrom('mail_outbox')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('members')
        .select('time_zone')
        .whereRef('members.id', '=', 'mail_outbox.member_id')
        .as('time_zone'),
    )
    .where('due_at', '<=', now)
    .orderBy('rank')
    .orderBy('due_at')
    .orderBy('id')
    .limit(limit)
    .forUpdate()
    .skipLocked()
    .execute();

/** Written before the mailer is called, so that a crash reads as an unknown outcome. */
export async function markAttempted(trx: Db, ids: string[], now: Date, retryAt: Date) {
  await trx
    .updateTable('mail_outbox')
    .set((eb) => ({
      attempts: eb('attempts', '+', 1),
      first_attempt_at: eb.fn.coalesce('first_attempt_at', eb.val(now)),
      maybe_sent: true,
      due_at: retryAt,
    }))
    .where('id', '=', anyOf(ids))
    .execute();
}

/** Whether the mail was still waiting: a webhook may have settled it meanwhile. */
export async function markRefused(trx: Db, mail: QueuedMail, retryAt: Date) {
  const { numUpdatedRows } = await trx
    .updateTable('mail_outbox')
    .set({ maybe_sent: mail.maybe_sent, due_at: retryAt })
    .where('id', '=', mail.id)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function postponeDueMails(db: Db, now: Date, until: Date) {
  const due = db.selectFrom('mail_outbox').select('id').where('due_at', '<=', now);
  await db
    .updateTable('mail_outbox')
    .set({ due_at: until })
    .where('id', 'in', due.forUpdate().skipLocked())
    .execute();
}

/** Returns the ids that were still there. */
export async function deleteMails(trx: Db, ids: string[]) {
  const rows = await trx
    .deleteFrom('mail_outbox')
    .where('id', '=', anyOf(ids))
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}
