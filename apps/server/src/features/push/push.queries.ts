import { sql, type Insertable } from 'kysely';
import { anyOf, type Db, type Tables } from '../../platform/db/database.ts';

/** A device belongs to whoever signed in on it last. Only a member's newest `keep` stay. */
export async function saveDevice(
  trx: Db,
  device: Insertable<Tables['push_devices']>,
  keep: number,
) {
  const { token, member_id, seen_at } = device;
  await trx
    .deleteFrom('push_devices')
    .where('token', '=', token)
    .where('member_id', '<>', member_id)
    .execute();
  await trx
    .insertInto('push_devices')
    .values(device)
    .onConflict((conflict) => conflict.column('token').doUpdateSet({ member_id, seen_at }))
    .execute();
  const older = trx
    .selectFrom('push_devices')
    .select('token')
    .where('member_id', '=', member_id)
    .where('token', '<>', token)
    .orderBy('seen_at', 'desc')
    .offset(keep - 1);
  await trx.deleteFrom('push_devices').where('token', 'in', older).execute();
}

/** Locked, so that a device removed at the same moment cannot fail the caller's transaction. */
export const devicesOf = (db: Db, memberIds: string[]) =>
  db
    .selectFrom('push_devices')
    .selectAll()
    .where('member_id', '=', anyOf(memberIds))
    .forKeyShare()
    .skipLocked()
    .execute();

export const listDevices = (db: Db, memberId: string) =>
  db
    .selectFrom('push_devices')
    .select(['token', 'seen_at as lastSeenAt'])
    .where('member_id', '=', memberId)
    .execute();

export async function deleteDevices(db: Db, tokens: string[]) {
  await db.deleteFrom('push_devices').where('token', '=', anyOf(tokens)).execute();
}

export async function deleteDevicesOf(db: Db, memberId: string) {
  await db.deleteFrom('push_devices').where('member_id', '=', memberId).execute();
}

export async function deletePushesAbout(db: Db, memberId: string) {
  await db
    .deleteFrom('push_outbox')
    .where(sql<boolean>`${memberId} = any(about)`)
    .execute();
}

export async function insertPushes(db: Db, pushes: Insertable<Tables['push_outbox']>[]) {
  await db.insertInto('push_outbox').values(pushes).execute();
}

export function claimPushes(db: Db, now: Date, retryAt: Date, limit: number) {
  const due = db
    .selectFrom('push_outbox')
    .select('id')
    .where('due_at', '<=', now)
    .orderBy('due_at')
    .limit(limit)
    .forUpdate()
    .skipLocked();
  return db
    .updateTable('push_outbox')
    .set({ due_at: retryAt })
    .where('id', '=', sql<string>`any(array(${due}))`)
    .returningAll()
    .execute();
}

export async function deletePushes(db: Db, ids: string[]) {
  await db.deleteFrom('push_outbox').where('id', '=', anyOf(ids)).execute();
}

export async function saveTickets(db: Db, tickets: { id: string; token: string }[], now: Date) {
  await sql`
    insert into push_tickets (id, token, sent_at)
    select id, token, ${now}
    from jsonb_to_recordset(${JSON.stringify(tickets)}::text::jsonb) ticket(id text, token text)
    join push_devices using (token)
    for key share of push_devices
    on conflict do nothing
  `.execute(db);
}

export const ticketsAfter = (db: Db, id: string, sentBefore: Date, limit: number) =>
  db
    .selectFrom('push_tickets')
    .selectAll()
    .where('id', '>', id)
    .where('sent_at', '<=', sentBefore)
    .orderBy('id')
    .limit(limit)
    .execute();

export async function deleteTickets(db: Db, ids: string[]) {
  await db.deleteFrom('push_tickets').where('id', '=', anyOf(ids)).execute();
}
