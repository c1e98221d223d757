import { beforeAll, expect, it } from 'vitest';
import { createBucket } from '../../../../../scripts/services/s3.ts';
import { createLog } from '../../platform/log.ts';
import { openStorage } from './open-storage.ts';
import { behavesAsStorage } from './storage.suite.ts';

let env, storage;
const open = (changed) => openStorage({ ...env, ...changed }, '', createLog('silent'));

beforeAll(async () => {
  env = await createBucket(process.env.TEST_S3_URL);
  storage = await open({});
});

behavesAsStorage(() => storage);

it('turns a refusal by the store into a 503 that tells the operator why', async () => {
  const refused = await open({ S3_SECRET_ACCESS_KEY: 'not the secret' });
  await expect(refused.put('suite/refused.jpg', Buffer.from('x'))).rejects.toMatchObject({
    status: 503,
    message: expect.stringContaining('SignatureDoesNotMatch'),
  });
});
