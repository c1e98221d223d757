import type { Config } from '../../config.ts';
import type { Log } from '../log.ts';
import type { Store } from './database.ts';

/** Loads only the driver in use, which keeps the other out of memory. */
export async function openStore(config: Config, log: Log): Promise<Store> {
  if (config.databaseUrl) {
    const { openPostgresStore } = await import('./postgres-store.ts');
    return openPostgresStore(config.databaseUrl, config.databasePoolSize, log);
  }
  const { openEmbeddedStore } = await import('./embedded-store.ts');
  return openEmbeddedStore(config.dataDir);
}
