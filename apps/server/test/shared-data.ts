import { join } from 'node:path';

const folder = process.env.SHARED_DATA;

/** Real games, postcodes and photos live outside the repository. Their suites skip without them. */
export const hasSharedData = Boolean(folder);

export const sharedData = (...parts) => join(folder ?? '', ...parts);
