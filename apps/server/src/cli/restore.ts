import { sql } from 'kysely';
import { openStorage } from '../adapters/storage/open-storage.ts';
import { readConfig, type Flags } from '../config.ts';
import { inspectBackup, restore } from '../features/backup/restore.service.ts';
import { openStore } from '../platform/db/open-store.ts';
import { createLog } from '../platform/log.ts';
import { createTerminalOutput } from './terminal-output.ts';

/** Works on the bare store: a wired site would seed it and cache what is about to be replaced. */
export async function restoreBackup(file: string, flags: Flags) {
  const config = readConfig(flags, process.env);
  const log = createLog('warn', process.stderr);
  using output = createTerminalOutput();
  const backup = await inspectBackup(file);
  const storage = await openStorage(process.env, config.dataDir, log);
  const { db, close } = await openStore(config, log);
  try {
    await restore({ db, storage }, backup, output.progress);
    await sql`vacuum (analyze)`.execute(db);
  } finally {
    await close();
  }
  const { totals, manifest } = backup;
  output.line(`Restored ${totals.rows} rows and ${totals.files} files of ${manifest.createdAt}.`);
  if (process.env.OPENSEARCH_URL) output.line('Now run "swapshelf reindex".');
}
