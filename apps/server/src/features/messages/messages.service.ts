import type { Thread } from '@swapshelf/contracts/messages';
import * as z from 'zod';
import { DAY, HOUR } from '../../adapters/clock.ts';
import { decodeCursor, decodeKeyset, PAGE_LOOKAHEAD, toPage } from '../../platform/cursor.ts';
import type { Db } from '../../platform/db/database.ts';
import type { Limit, Limits } from '../../platform/limits.ts';
import { notFound, Problem } from '../../platform/problem.ts';
import type { AccountsService } from '../accounts/accounts.service.ts';
import type { AdsService } from '../ads/ads.service.ts';
import { loadContacts } from '../deals/parties.ts';
import type { OffersService } from '../offers/offers.service.ts';
import { otherSide } from '../threads/sides.ts';
import type { ThreadsService } from '../threads/threads.service.ts';
import type { ThreadRow } from '../threads/threads.tables.ts';
import { loadThreadViews, viewMessage } from './message-view.ts';
import type { MessageNotices } from './message-notices.ts';
import * as queries from './messages.queries.ts';

const messageLimit: Limit = {
  name: 'messages',
  max: 600,
  windowMs: HOUR,
  code: 'messages.errors.tooMany',
};
const threadLimit: Limit = {
  name: 'threads',
  max: 200,
  windowMs: DAY,
  code: 'messages.errors.tooManyThreads',
};

interface Dependencies {
  db: Db;
  limits: Limits;
  accounts: AccountsService;
  ads: AdsService;
  threads: ThreadsService;
  offers: OffersService;
  notices: MessageNotices;
}

/** A stranger is told that there is no such thread, and so is a seller until it holds something. */
function requireSide<Row extends ThreadRow>(thread: Row | undefined, memberId: string) {
  const isShown =
    thread?.buyer_id === memberId || (thread?.seller_id === memberId && thread.last_position > 0);
  if (!isShown) throw notFound();
  return thread;
}

export function createMessagesService(dependencies: Dependencies) {
  const { db, limits, accounts, ads, threads, offers, notices } = dependencies;

  async function getThread(memberId: string, threadId: string): Promise<Thread> {
    const [found] = await queries.findThreadsAsRead(db, memberId, [threadId]);
    const thread = requireSide(found, memberId);
    const view = await loadThreadViews(db, [thread], memberId);
    const otherId = otherSide(thread, memberId);
    const { isActive } = (await loadContacts(db, [otherId]))(otherId);
    return {
      ...view(thread),
      latestOffer: await offers.latestInThread(memberId, threadId),
      canWrite: isActive && !(await accounts.isBlocked(db, memberId, otherId)),
    };
  }

  async function startThread(buyerId: string, adId: string) {
    const ad = await ads.find(db, adId);
    if (ad?.status !== 'active') throw notFound();
    if (ad.sellerId === buyerId) throw new Problem(403, 'messages.errors.ownAd');
    await threads.requireReachable(db, buyerId, ad.sellerId);
    await limits.consume(threadLimit, buyerId);
    return threads.ensure(db, ad, buyerId);
  }

  return {
    getThread,

    async openThread(buyerId: string, adId: string) {
      const existing = await threads.findOfBuyer(db, adId, buyerId);
      return getThread(buyerId, (existing ?? (await startThread(buyerId, adId))).id);
    },

    async listThreads(memberId: string, cursor?: string) {
      const rows = await queries.pageOfThreads(db, memberId, decodeKeyset(cursor), PAGE_LOOKAHEAD);
      const { items, nextCursor } = toPage(rows, ({ id, active_at }) => ({ at: active_at, id }));
      return { items: items.map(await loadThreadViews(db, items, memberId)), nextCursor };
    },

    async unreadCounts(memberId: string) {
      const unread = await queries.unreadThreads(db, memberId);
      const withOfferNews = unread.filter((thread) => thread.offer_news);
      return {
        total: unread.length,
        received: withOfferNews.filter(({ role }) => role === 'seller').length,
        sent: withOfferNews.filter(({ role }) => role === 'buyer').length,
        messages: unread.filter((thread) => thread.unread_messages > 0).length,
      };
    },

    async listMessages(memberId: string, threadId: string, cursor?: string) {
      const thread = requireSide(await threads.find(db, threadId), memberId);
      const before = decodeCursor(z.int32(), cursor) ?? thread.last_position + 1;
      const rows = await queries.pageOfMessages(db, threadId, before, PAGE_LOOKAHEAD);
      const { items, nextCursor } = toPage(rows, ({ position }) => position);

      const shown = await offers.viewByIds(
        memberId,
        items.flatMap((row) => row.offer_id ?? []),
      );
      const offerOf = (offerId: string | null) => shown.find(({ id }) => id === offerId);
      return {
        items: items.map((row) => viewMessage(row, memberId, offerOf(row.offer_id))),
        nextCursor,
      };
    },

    send: (senderId: string, threadId: string, sent: { body: string; clientId?: string }) =>
      db.transaction().execute(async (trx) => {
        await accounts.requireTerms(trx, senderId);
        const thread = requireSide(await threads.lock(trx, threadId), senderId);
        const repeated =
          sent.clientId && (await queries.findSentMessage(trx, senderId, sent.clientId));
        if (repeated) return viewMessage(repeated, senderId);

        await threads.requireReachable(trx, senderId, otherSide(thread, senderId));
        await limits.consume(messageLimit, senderId, trx);
        const message = await threads.append(trx, threadId, { ...sent, kind: 'text', senderId });
        await notices.announce(trx, thread, senderId, sent.body);
        return viewMessage(message, senderId);
      }),

    markRead: (memberId: string, threadId: string, position: number) =>
      db.transaction().execute(async (trx) => {
        const thread = requireSide(await threads.lock(trx, threadId), memberId);
        await threads.markRead(trx, thread, memberId, position);
      }),

    setHidden: threads.setHidden,
  };
}

export type MessagesService = ReturnType<typeof createMessagesService>;
