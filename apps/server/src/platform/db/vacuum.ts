import { sql } from 'kysely';
import type { Db } from './database.ts';

/** Does for the embedded store what autovacuum does for PostgreSQL, with its thresholds. */
export async function vacuumChangedTables(db: Db) {
  await sql`select pg_stat_force_next_flush()`.execute(db);
  const { rows } = await sql<{ schemaname: string; relname: string }>`
    select schemaname, relname from pg_stat_user_tables
    where n_dead_tup > 50 + 0.2 * n_live_tup or n_mod_since_analyze > 50 + 0.1 * n_live_tup
  `.execute(db);
  for (const { schemaname, relname } of rows) {
    await sql`vacuum (analyze) ${sql.id(schemaname, relname)}`.execute(db);
  }
}
