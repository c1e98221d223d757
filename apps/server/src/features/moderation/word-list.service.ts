import type { Trx } from '../../platform/db/database.ts';
import { newId } from '../../platform/ids.ts';
import type { Platform } from '../../platform/platform.ts';
import { notFound, Problem } from '../../platform/problem.ts';
import type { AdChange } from '../ads/ad-ledger.ts';
import type { AdRecord } from '../ads/ads.tables.ts';
import type { AuditLog } from './audit-log.ts';
import { deleteUnreportedCase } from './cases.queries.ts';
import { adAsTarget, textsOf } from './evidence.ts';
import type { ReportsService } from './reports.service.ts';
import * as queries from './word-list.queries.ts';
import { findListed, toPattern } from './word-patterns.ts';

const MAX_WORDS = 1000;
const HELD = 'word_list';

function toRow(word: string) {
  const pattern = toPattern(word);
  if (pattern) return { id: newId(), word, pattern };
  throw new Problem(422, 'moderation.errors.wordUnreadable', { field: 'words', values: { word } });
}

export type WordListService = ReturnType<typeof createWordListService>;

export function createWordListService(
  { db }: Platform,
  { reports, audit }: { reports: ReportsService; audit: AuditLog },
) {
  const wordsIn = async (trx: Trx, ad: AdRecord) =>
    findListed(await queries.allWords(trx), textsOf(ad));

  return {
    list: () => queries.allWords(db),

    add: (moderatorId: string, words: string[]) =>
      db.transaction().execute(async (trx) => {
        const added = await queries.insertWords(trx, words.map(toRow));
        if (added.length === 0) return;
        if ((await queries.allWords(trx)).length > MAX_WORDS)
          throw new Problem(409, 'moderation.errors.tooManyWords', {
            values: { limit: MAX_WORDS },
          });
        const reason = added.map(({ word }) => word).join(', ');
        await audit.record(trx, { action: 'add_word', moderatorId, reason });
      }),

    remove: (moderatorId: string, id: string) =>
      db.transaction().execute(async (trx) => {
        const removed = await queries.deleteWord(trx, id);
        if (!removed) throw notFound();
        await audit.record(trx, { action: 'remove_word', moderatorId, reason: removed.word });
      }),

    /** The seller is not told which word it was, or the list would be easy to write around. */
    screen: async (trx: Trx, { ad }: { ad: AdRecord }) =>
      (await wordsIn(trx, ad)).length > 0 ? HELD : undefined,

    /** Keeps a held ad, as it now reads, in the queue until it is decided or gone. */
    async followHeldAd(trx: Trx, { before, after, reason }: AdChange) {
      if (after.status === 'held' && (reason === 'publish' || reason === 'edit')) {
        await reports.addToQueue(trx, await adAsTarget(trx, after), await wordsIn(trx, after));
      } else if (
        before?.status === 'held' &&
        (after.status === 'deleted' || after.status === 'sold')
      ) {
        await deleteUnreportedCase(trx, after.id);
      }
    },
  };
}
