import { id as uuid, text } from '@swapshelf/contracts/fields';
import { MAX_TITLE_LENGTH } from '@swapshelf/contracts/games';
import { platforms } from '@swapshelf/contracts/platforms';
import { MAX_SHELF_ITEMS, type ShelfInput } from '@swapshelf/contracts/shelf';
import * as z from 'zod';
import { toCsv } from '../../platform/csv.ts';
import { decodeCursor, PAGE_LOOKAHEAD, toPage } from '../../platform/cursor.ts';
import { lockUntilCommit } from '../../platform/db/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { notFound, Problem } from '../../platform/problem.ts';
import type { CatalogueService } from '../catalogue/catalogue.service.ts';
import * as queries from './shelf.queries.ts';

const titleCursor = z.object({ title: text(MAX_TITLE_LENGTH), id: uuid });

type Needs = Pick<Platform, 'db' | 'clock'> & { catalogue: CatalogueService };

export type ShelfService = ReturnType<typeof createShelfService>;

export function createShelfService({ db, clock, catalogue }: Needs) {
  async function get(memberId: string, id: string) {
    const [item] = await queries.shelfItems(db, memberId, { id });
    if (!item) throw notFound();
    return item;
  }

  /** All or none. Returns the ids of those that are new. */
  const insert = (memberId: string, items: ShelfInput[], prefixOf: (index: number) => string) =>
    db.transaction().execute(async (trx) => {
      // One member's additions take turns, so that racing imports cannot pass the limit.
      await lockUntilCommit(trx, `shelf ${memberId}`);
      const known = await queries.lockReleases(trx, items);
      const checked: ShelfInput[] = [];
      for (const [index, item] of items.entries()) {
        const prefix = prefixOf(index);
        const fields = { gameField: `${prefix}gameId`, platformField: `${prefix}platformId` };
        const gameId = known.has(`${item.gameId} ${item.platformId}`)
          ? item.gameId
          : (await catalogue.requireRelease(trx, item, fields)).id;
        checked.push({ ...item, gameId });
      }
      const ids = await queries.insertItems(trx, memberId, checked, clock.now());
      if ((await queries.shelfSize(trx, memberId)) > MAX_SHELF_ITEMS) {
        throw new Problem(422, 'shelf.errors.full', { values: { limit: MAX_SHELF_ITEMS } });
      }
      return ids;
    });

  async function everything(memberId: string) {
    const items = await queries.shelfItems(db, memberId);
    return items.map(({ game, platformId, condition, edition }) => ({
      title: game.title,
      platform: platforms[platformId].name,
      condition,
      edition,
    }));
  }

  return {
    everything,

    async list(memberId: string, { q, cursor }: { q?: string; cursor?: string }) {
      const after = decodeCursor(titleCursor, cursor);
      const gameIds = q ? await catalogue.matchingIds(q) : undefined;
      const [rows, total] = await Promise.all([
        queries.shelfItems(db, memberId, { gameIds, after, limit: PAGE_LOOKAHEAD }),
        queries.shelfSize(db, memberId),
      ]);
      return { ...toPage(rows, (row) => ({ title: row.sortTitle, id: row.id })), total };
    },

    async add(memberId: string, item: ShelfInput) {
      const [id] = await insert(memberId, [item], () => '');
      if (!id) throw new Problem(409, 'shelf.errors.alreadyThere', { field: 'gameId' });
      return get(memberId, id);
    },

    async addMany(memberId: string, items: ShelfInput[]) {
      const ids = await insert(memberId, items, (index) => `items.${index}.`);
      return { added: ids.length, alreadyThere: items.length - ids.length };
    },

    async edit(memberId: string, id: string, details: Pick<ShelfInput, 'condition' | 'edition'>) {
      await queries.updateItem(db, memberId, id, details);
      return get(memberId, id);
    },

    async remove(memberId: string, id: string) {
      if ((await queries.deleteItems(db, memberId, { id })) === 0) throw notFound();
    },

    async toCsv(memberId: string) {
      const columns = ['title', 'platform', 'condition', 'edition'] as const;
      const rows = (await everything(memberId)).map((item) => columns.map((name) => item[name]));
      return toCsv([...columns], rows);
    },
  };
}
