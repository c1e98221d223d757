import { randomBytes } from 'node:crypto';
import type { Db } from './db/database.ts';

const randomKey = () => randomBytes(32).toString('base64url');

/** The stored secret of that name. The first process to ask generates it. */
export async function loadSecret(
  db: Db,
  name: string,
  generate: () => string | Promise<string> = randomKey,
) {
  const stored = db.selectFrom('secrets').select('value').where('name', '=', name);
  if (!(await stored.executeTakeFirst())) {
    await db
      .insertInto('secrets')
      .values({ name, value: await generate() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return (await stored.executeTakeFirstOrThrow()).value;
}
