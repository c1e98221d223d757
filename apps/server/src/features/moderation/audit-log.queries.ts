import { sql, type Insertable } from 'kysely';
import { PAGE_LOOKAHEAD, type Keyset } from '../../platform/cursor.ts';
import type { Db, Tables } from '../../platform/db/database.ts';

export const insertEntry = (db: Db, entry: Insertable<Tables['moderation_log']>) =>
  db.insertInto('moderation_log').values(entry).execute();

export const pageOfEntries = (db: Db, after?: Keyset) =>
  db
    .selectFrom('moderation_log')
    .selectAll()
    .$if(after !== undefined, (query) =>
      query.where(sql`(created_at, id)`, '<', sql`(${after?.at}, ${after?.id})`),
    )
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_LOOKAHEAD)
    .execute();

/** A dismissal is left out: its reason was written for the reporters, and may point to them. */
export const decisionsAbout = (db: Db, memberId: string) =>
  db
    .selectFrom('moderation_log')
    .select([
      'action',
      'target_type as targetType',
      'target_id as targetId',
      'reason',
      'created_at as createdAt',
    ])
    .where('subject_id', '=', memberId)
    .where('action', '<>', 'dismiss')
    .execute();

/** That something was decided stays on record. The reason may quote the member, so it goes. */
export const eraseReasonsAbout = (db: Db, memberId: string) =>
  db.updateTable('moderation_log').set({ reason: '' }).where('subject_id', '=', memberId).execute();
