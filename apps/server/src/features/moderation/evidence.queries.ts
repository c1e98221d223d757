import type { Db } from '../../platform/db/database.ts';

const CONTEXT_MESSAGES = 6;

export const findGameTitle = (db: Db, gameId: string) =>
  db.selectFrom('games').select('title').where('id', '=', gameId).executeTakeFirstOrThrow();

export const findPhotoIds = (db: Db, adId: string) =>
  db
    .selectFrom('ad_photos')
    .select('photo_id')
    .where('ad_id', '=', adId)
    .orderBy('position')
    .execute();

/** Only for somebody who takes part in its thread. */
export const findMessage = (db: Db, id: string, readerId: string) =>
  db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.thread_id')
    .select(['thread_id', 'position', 'sender_id', 'body', 'hidden', 'ad_id'])
    .where('messages.id', '=', id)
    .where((row) => row('buyer_id', '=', readerId).or('seller_id', '=', readerId))
    .executeTakeFirst();

/** Newest first. */
export const findMessagesBefore = (db: Db, threadId: string, position: number) =>
  db
    .selectFrom('messages')
    .select(['sender_id', 'body'])
    .where('thread_id', '=', threadId)
    .where('position', '<', position)
    .where('body', '<>', '')
    .orderBy('position', 'desc')
    .limit(CONTEXT_MESSAGES)
    .execute();
