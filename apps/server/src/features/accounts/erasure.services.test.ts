import { randomBytes } from 'node:crypto';
import { test } from 'vitest';
import { createBucket } from '../../../../../scripts/services/s3.ts';
import { expectErasure } from '../../../test/erasure.ts';
import { useSite } from '../../../test/site.ts';

const cluster = process.env.TEST_OPENSEARCH_URL;
const prefix = `erasure${randomBytes(4).toString('hex')}`;

const site = useSite(async () => ({
  env: {
    OPENSEARCH_URL: cluster,
    OPENSEARCH_INDEX_PREFIX: prefix,
    ...(await createBucket(process.env.TEST_S3_URL)),
  },
}));

async function readIndex() {
  await fetch(`${cluster}/${prefix}*/_refresh`, { method: 'POST' });
  return (await fetch(`${cluster}/${prefix}*/_search?size=10000`)).text();
}

test('a purge leaves nothing in PostgreSQL, OpenSearch or S3', () =>
  expectErasure(site, readIndex));
