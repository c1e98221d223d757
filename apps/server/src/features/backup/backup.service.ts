import { buffer } from 'node:stream/consumers';
import type { Clock } from '../../adapters/clock.ts';
import type { Storage } from '../../adapters/storage/storage.ts';
import type { Db, Trx } from '../../platform/db/database.ts';
import { appliedMigrations } from '../../platform/db/migrate.ts';
import { writeArchive, type AddEntry } from './archive.ts';
import {
  sequenceValues,
  storedTables,
  tableChunks,
  unfinishedJobChunks,
} from './backup.queries.ts';
import { FORMAT, MANIFEST, TOTALS, type Manifest, type Progress, type Totals } from './manifest.ts';

interface Source {
  db: Db;
  storage: Storage;
  clock: Clock;
}

export async function backUp({ db, storage, clock }: Source, file: string, progress: Progress) {
  const totals: Totals = { rows: 0, jobs: 0, files: 0 };

  async function addDatabase(trx: Trx, add: AddEntry) {
    const manifest: Manifest = {
      format: FORMAT,
      createdAt: clock.now().toISOString(),
      migrations: await appliedMigrations(trx),
      sequences: await sequenceValues(trx),
    };
    await add(MANIFEST, JSON.stringify(manifest));
    const tables = await storedTables(trx);
    for (const [index, table] of tables.entries()) {
      for await (const { count, json } of tableChunks(trx, table)) {
        await add(`tables/${table}/${(totals.rows += count)}.json`, json);
      }
      progress('Tables', index + 1, tables.length);
    }
    for await (const { count, json } of unfinishedJobChunks(trx)) {
      await add(`jobs/${(totals.jobs += count)}.json`, json);
    }
  }

  async function addFiles(add: AddEntry) {
    const keys = await Array.fromAsync(storage.list());
    for (const [index, key] of keys.entries()) {
      const stored = await storage.get(key);
      if (stored) {
        await add(`media/${key}`, await buffer(stored.body));
        totals.files++;
      }
      progress('Files', index + 1, keys.length);
    }
  }

  await writeArchive(file, async (add) => {
    await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((trx) => addDatabase(trx, add));
    // A file is stored before its row, so listing files second misses none that a row names.
    await addFiles(add);
    await add(TOTALS, JSON.stringify(totals));
  });
  return totals;
}
