import * as z from 'zod';

export const FORMAT = 1;

/** The first entry of a backup. `tables/NAME/N.json`, `jobs/N.json` and `media/KEY` follow. */
export const MANIFEST = 'swapshelf-backup.json';
/** The last entry. Without it the backup is not whole. */
export const TOTALS = 'totals.json';

export const manifestSchema = z.object({
  format: z.int(),
  createdAt: z.string(),
  migrations: z.array(z.string()),
  sequences: z.array(z.object({ name: z.string(), value: z.number() })),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const totalsSchema = z.object({ rows: z.int(), jobs: z.int(), files: z.int() });
export type Totals = z.infer<typeof totalsSchema>;

export type Progress = (label: string, done: number, total: number) => void;
