// Runs the suites again on real PostgreSQL, OpenSearch and S3, all on loopback.
import { run } from './run.ts';
import { startOpenSearch } from './services/opensearch.ts';
import { startPostgres } from './services/postgres.ts';
import { startS3 } from './services/s3.ts';

// The crash tests start a PostgreSQL of their own, which does sync.
const postgres = await startPostgres({ settings: { fsync: 'off' } });
const openSearch = await startOpenSearch();
const s3 = await startS3();

const env = {
  ...process.env,
  TEST_DATABASE_URL: postgres.url,
  TEST_OPENSEARCH_URL: openSearch.url,
  TEST_S3_URL: s3.url,
};

try {
  run('vitest', ['run', 'apps/server'], { env });
  run('vitest', ['run', '--mode', 'services', '--no-file-parallelism'], { env });
  run('playwright', ['test'], { env: { ...env, TEST_STACK: 'production' } });
} finally {
  await Promise.all([postgres.stop(), openSearch.stop(), s3.stop()]);
}
