import { hash } from 'node:crypto';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createBucket } from '../../../../../scripts/services/s3.ts';
import { publishAd } from '../../../test/ads.ts';
import { ok } from '../../../test/client.ts';
import { startCognito } from '../../../test/cognito-server.ts';
import { inbox } from '../../../test/mail.ts';
import { signIn, signUp } from '../../../test/members.ts';
import { uploadPhoto } from '../../../test/photos.ts';
import { runCli, startProcess } from '../../../test/site-process.ts';
import { createStore, removeStore } from '../../../test/stores.ts';
import { openStorage } from '../../adapters/storage/open-storage.ts';
import { readConfig } from '../../config.ts';
import { openStore } from '../../platform/db/open-store.ts';
import { createLog } from '../../platform/log.ts';

/** Every row and file of a store that nothing is serving. */
async function contentsOf(store) {
  const log = createLog('silent');
  const { db, close } = await openStore(readConfig(store, store.env), log);
  const tables = await sql`
    select tablename from pg_tables
    where schemaname = 'public' and tablename not in ('rate_counters', 'restored_jobs')
  `.execute(db);
  const contents = {};
  for (const { tablename } of tables.rows) {
    const rows = await db.transaction().execute(async (trx) => {
      await sql`set local time zone 'UTC'`.execute(trx);
      return (await sql`select t::text as text from ${sql.table(tablename)} t`.execute(trx)).rows;
    });
    contents[tablename] = rows.map(({ text }) => text).sort();
  }
  await close();
  const storage = await openStorage(store.env, store.dataDir, log);
  for await (const key of storage.list()) {
    contents[key] = hash('sha256', await buffer((await storage.get(key)).body));
  }
  return contents;
}

test('an embedded site moves to PostgreSQL, S3 and Cognito', { timeout: 600_000 }, async () => {
  const source = await createStore(undefined, { postgres: false });
  const target = await createStore();
  onTestFinished(() => Promise.all([source, target].map(removeStore)));
  Object.assign(target.env, await createBucket(process.env.TEST_S3_URL));

  // Without jobs nothing changes after the backup, and the offer's mail is still to be sent.
  const flags = { demo: true, demoAds: 5000, jobs: false };
  const embedded = await startProcess(source, { flags });
  const [seller, buyer] = [await signUp(embedded), await signUp(embedded)];
  const ad = await publishAd(seller, { photos: [(await uploadPhoto(seller)).id] });
  await ok(buyer.post('/wishlist', { gameId: ad.gameId }));
  await ok(buyer.post(`/ads/${ad.id}/offers`, { type: 'buy', handover: 'in_person' }));
  const file = join(source.dataDir, 'backup.tar.gz');
  expect(await runCli(source, ['backup', file])).toMatchObject({ code: 0 });
  await embedded.stop();

  expect(await runCli(target, ['restore', file])).toMatchObject({ code: 0 });
  const original = await contentsOf(source);
  expect(original.ads.length).toBeGreaterThan(5000);
  expect(await contentsOf(target)).toEqual(original);

  const cognito = await startCognito(() => new Date());
  onTestFinished(cognito.stop);
  const moved = await startProcess(target, { env: cognito.env });
  onTestFinished(() => moved.stop());
  const sameSeller = await signIn({ ...moved, lastCode: cognito.lastCode }, seller.email);
  expect((await ok(sameSeller.get('/me'))).id).toBe(seller.id);
  expect((await ok(sameSeller.get('/offers'))).items).toHaveLength(1);
  const mail = async () => (await inbox(moved, seller.email)).map(({ subject }) => subject).join();
  await expect.poll(mail, { timeout: 90_000 }).toContain(ad.title);
});
