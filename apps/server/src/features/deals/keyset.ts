import { id, timestamp } from '@swapshelf/contracts/fields';
import * as z from 'zod';
import { decodeCursor } from '../../platform/cursor.ts';

/** Where a list that runs from newest to oldest left off. */
const keyset = z.object({ at: timestamp.startsWith('2'), id });
export type Keyset = z.infer<typeof keyset>;

export const decodeKeyset = (cursor: string | undefined) => decodeCursor(keyset, cursor);
