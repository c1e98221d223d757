import type { Db } from '../../platform/db/database.ts';

export const findMembers = (db: Db, ids: string[]) =>
  db
    .selectFrom('members')
    .select(['id', 'display_name', 'town', 'status', 'email', 'contact_email'])
    .where((eb) => eb('id', '=', eb.fn.any(eb.val([...new Set(ids)]))))
    .execute();

export const findGames = (db: Db, ids: string[]) =>
  db
    .selectFrom('games')
    .select(['id', 'title', 'cover_url'])
    .where((eb) => eb('id', '=', eb.fn.any(eb.val([...new Set(ids)]))))
    .execute();

/** A row for each photo of the ads that can still be opened, and one for an ad without any. */
export const findAdPhotos = (db: Db, adIds: string[]) =>
  db
    .selectFrom('ads')
    .leftJoin('ad_photos', 'ad_photos.ad_id', 'ads.id')
    .select(['ads.id', 'ad_photos.photo_id'])
    .where((eb) => eb('ads.id', '=', eb.fn.any(eb.val(adIds))))
    .where('ads.status', 'in', ['active', 'paused', 'sold'])
    .orderBy('ad_photos.position')
    .execute();
