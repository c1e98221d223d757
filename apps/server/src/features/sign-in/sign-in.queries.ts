import { randomUUID } from 'node:crypto';
import { DAY } from '../../adapters/clock.ts';
import type { Db } from '../../platform/db/database.ts';
import type { DeviceSession, Step } from './sign-in.tables.ts';

export const findUser = (db: Db, by: 'email' | 'subject', value: string) =>
  db.selectFrom('sign_in_users').selectAll().where(by, '=', value).executeTakeFirst();

/** Gives nothing when the address is taken. */
export const insertUser = (db: Db, email: string, now: Date) =>
  db
    .insertInto('sign_in_users')
    .values({ subject: randomUUID(), email, created_at: now })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();

export const confirmUser = (db: Db, subject: string) =>
  db.updateTable('sign_in_users').set({ confirmed: true }).where('subject', '=', subject).execute();

export const deleteUser = (db: Db, email: string) =>
  db.deleteFrom('sign_in_users').where('email', '=', email).execute();

export const insertChallenge = (
  db: Db,
  challenge: {
    session_hash: string;
    subject: string;
    step: Step;
    code_hash: string | null;
    expires_at: Date;
  },
) => db.insertInto('sign_in_challenges').values(challenge).execute();

export const deleteChallenges = (db: Db, subject: string, step: Step) =>
  db
    .deleteFrom('sign_in_challenges')
    .where('subject', '=', subject)
    .where('step', '=', step)
    .execute();

/** Counts the attempt before the code is looked at, so that racing guesses all count. */
export const attemptChallenge = (db: Db, subject: string, step: Step, sessionHash?: string) =>
  db
    .updateTable('sign_in_challenges')
    .set((row) => ({ attempts: row('attempts', '+', 1) }))
    .where('subject', '=', subject)
    .where('step', '=', step)
    .$if(sessionHash !== undefined, (query) => query.where('session_hash', '=', sessionHash ?? ''))
    .returningAll()
    .executeTakeFirst();

/** Gives the challenge to exactly one of several racing callers. */
export const spendChallenge = (db: Db, subject: string, step: Step, sessionHash: string) =>
  db
    .deleteFrom('sign_in_challenges')
    .where('session_hash', '=', sessionHash)
    .where('subject', '=', subject)
    .where('step', '=', step)
    .returning('expires_at')
    .executeTakeFirst();

export const insertSession = (db: Db, subject: string, now: Date) =>
  db
    .insertInto('sign_in_sessions')
    .values({ id: randomUUID(), subject, signed_in_at: now, refreshed_at: now })
    .returningAll()
    .executeTakeFirstOrThrow();

export const findSession = (db: Db, id: string) =>
  db.selectFrom('sign_in_sessions').selectAll().where('id', '=', id).executeTakeFirst();

export const advanceSession = (
  db: Db,
  { id, generation }: Pick<DeviceSession, 'id' | 'generation'>,
  now: Date,
) =>
  db
    .updateTable('sign_in_sessions')
    .set({ generation: generation + 1, refreshed_at: now })
    .where('id', '=', id)
    .where('generation', '=', generation)
    .returningAll()
    .executeTakeFirst();

export const deleteSession = (db: Db, id: string) =>
  db.deleteFrom('sign_in_sessions').where('id', '=', id).execute();

export async function sweep(db: Db, now: Date, signedInBefore: Date) {
  await db.deleteFrom('sign_in_challenges').where('expires_at', '<', now).execute();
  await db.deleteFrom('sign_in_sessions').where('signed_in_at', '<', signedInBefore).execute();
  // Anybody can type anybody's address, so one that was never confirmed is not kept.
  await db
    .deleteFrom('sign_in_users')
    .where('confirmed', '=', false)
    .where('created_at', '<', new Date(now.getTime() - DAY))
    .where('subject', 'not in', db.selectFrom('sign_in_challenges').select('subject'))
    .execute();
}
