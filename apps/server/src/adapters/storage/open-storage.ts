import path from 'node:path';
import * as z from 'zod';
import type { Log } from '../../platform/log.ts';
import { readSettings, type Env } from '../../platform/settings.ts';
import { createFolderStorage } from './folder-storage.ts';
import type { Storage } from './storage.ts';

const settingsSchema = z
  .object({
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_FORCE_PATH_STYLE: z.stringbool().optional(),
  })
  .superRefine((given, context) => {
    const needs = (name: keyof typeof given, other: keyof typeof given) => {
      if (!given[name] || given[other]) return;
      context.addIssue({ code: 'custom', path: [other], message: `must be set with ${name}` });
    };
    needs('S3_ENDPOINT', 'S3_BUCKET');
    needs('S3_ENDPOINT', 'S3_ACCESS_KEY_ID');
    needs('S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY');
    needs('S3_SECRET_ACCESS_KEY', 'S3_ACCESS_KEY_ID');
  });

/** The S3 bucket that the settings name, or else a folder in the data folder. */
export async function openStorage(env: Env, dataDir: string, log: Log): Promise<Storage> {
  const settings = readSettings(settingsSchema, env);
  if (!settings.S3_BUCKET) return createFolderStorage(path.join(dataDir, 'media'));

  // The AWS client costs memory and start-up time that an embedded site can do without.
  const { createS3Storage } = await import('./s3-storage.ts');
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  return createS3Storage(
    {
      bucket: settings.S3_BUCKET,
      region: settings.S3_REGION,
      endpoint: settings.S3_ENDPOINT,
      credentials: accessKeyId && secretAccessKey ? { accessKeyId, secretAccessKey } : undefined,
      forcePathStyle: settings.S3_FORCE_PATH_STYLE ?? settings.S3_ENDPOINT !== undefined,
    },
    log,
  );
}
