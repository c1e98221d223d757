import { existsSync } from 'node:fs';
import { join } from 'node:path';

const here = import.meta.dirname;
const isBundled = existsSync(join(here, 'migrations'));

/** A path in `apps/server/migrations` or `apps/server/assets`, which the build copies to `dist`. */
export const resourcePath = (folder: 'migrations' | 'assets', ...parts: string[]) =>
  join(here, isBundled ? '.' : '../..', folder, ...parts);

export const webAppPath = join(here, isBundled ? 'web' : '../../../../dist/web');
