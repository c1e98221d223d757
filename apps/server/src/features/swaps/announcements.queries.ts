import type { Db } from '../../platform/db/database.ts';

/** The members who have something to swap and have agreed to alerts. */
export async function readerIds(db: Db) {
  const rows = await db
    .selectFrom('members')
    .innerJoin('ads', 'ads.seller_id', 'members.id')
    .select('members.id')
    .distinct()
    .where('email_alerts', '=', true)
    .where('ads.status', '=', 'active')
    .where('exchange_mode', '<>', 'off')
    .execute();
  return rows.map((row) => row.id);
}

/** Whether any of these matches, best first, is new to the member. */
export async function remember(db: Db, memberId: string, keys: string[], now: Date) {
  const added = await db
    .insertInto('swap_announcements')
    .values(
      keys.map((ring_key, rank) => ({ member_id: memberId, ring_key, rank, created_at: now })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('ring_key')
    .execute();
  return added.length > 0;
}

/** The matches not told yet, best first. A digest that is tried again gets the same ones. */
export async function claim(db: Db, memberId: string, digestId: string) {
  const rows = await db
    .updateTable('swap_announcements')
    .set({ digest_id: digestId })
    .where('member_id', '=', memberId)
    .where((eb) => eb.or([eb('digest_id', 'is', null), eb('digest_id', '=', digestId)]))
    .returning(['ring_key', 'rank'])
    .execute();
  return rows.sort((a, b) => a.rank - b.rank).map((row) => row.ring_key);
}

export const forgetBefore = (db: Db, date: Date) =>
  db.deleteFrom('swap_announcements').where('created_at', '<', date).execute();

export const forgetMember = (db: Db, memberId: string) =>
  db.deleteFrom('swap_announcements').where('member_id', '=', memberId).execute();
