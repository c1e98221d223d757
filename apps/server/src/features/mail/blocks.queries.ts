import type { Db } from '../../platform/db/database.ts';

export const findAddressBlock = (db: Db, address: string) =>
  db.selectFrom('mail_blocks').selectAll().where('address', '=', address).executeTakeFirst();
