import { id, timestamp } from '@swapshelf/contracts/fields';
import * as z from 'zod';

/** A cursor into the queue or the log. PostgreSQL has no year 0, which the ISO form allows. */
export const position = z.object({ at: timestamp.startsWith('2'), id });
