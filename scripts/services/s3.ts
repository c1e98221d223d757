import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import getPort from 'get-port';
import { condaPackage, daemonFolder, startDaemon } from './daemon.ts';

const credentials = { accessKeyId: 'swapshelf-test', secretAccessKey: 'swapshelf-test-secret' };
const region = 'eu-central-1';

const clientOf = (endpoint: string) =>
  new S3Client({ endpoint, region, credentials, forcePathStyle: true, maxAttempts: 1 });

/** Makes an empty bucket and returns the settings that point a site at it. */
export async function createBucket(endpoint: string) {
  const bucket = `test-${randomUUID()}`;
  await clientOf(endpoint).send(new CreateBucketCommand({ Bucket: bucket }));
  return {
    S3_BUCKET: bucket,
    S3_ENDPOINT: endpoint,
    S3_REGION: region,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    S3_FORCE_PATH_STYLE: 'true',
  };
}

/** SeaweedFS, on loopback only. */
export async function startS3() {
  const folder = daemonFolder('s3');
  const identity = {
    name: 'test',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));
  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of [`${part}.port`, `${part}.port.grpc`]) {
      ports[flag] = await getPort({ host: '127.0.0.1' });
    }
  }
  const url = `http://127.0.0.1:${ports['s3.port']}`;
  const flags = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 1000,
    's3.port.iceberg': 0,
    's3.config': join(folder, 's3.json'),
  };
  const daemon = await startDaemon({
    program: join(condaPackage('seaweedfs'), 'bin/weed'),
    args: ['server', '-s3', ...Object.entries(flags).map((flag) => `-${flag.join('=')}`)],
    folder,
    async isReady() {
      const { S3_BUCKET } = await createBucket(url);
      return clientOf(url).send(new PutObjectCommand({ Bucket: S3_BUCKET, Key: 'a', Body: 'a' }));
    },
  });

  return {
    url,
    async stop() {
      await daemon.end('SIGKILL');
      rmSync(folder, { recursive: true });
    },
  };
}
