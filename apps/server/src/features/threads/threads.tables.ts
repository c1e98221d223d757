import type { MessageKind } from '@swapshelf/contracts/messages';
import type { TradeRole } from '@swapshelf/contracts/offers';
import type { Generated } from 'kysely';
import type { CopyColumns } from '../deals/deals.tables.ts';

export interface ThreadRow extends CopyColumns {
  id: string;
  buyer_id: string;
  seller_id: string;
  last_position: number;
  created_at: Date;
}

export interface MessageRow {
  id: string;
  thread_id: string;
  position: number;
  kind: MessageKind;
  sender_id: string | null;
  body: string;
  hidden: boolean;
  client_id: string | null;
  offer_id: string | null;
  created_at: Date;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    threads: ThreadRow;
    thread_readers: {
      thread_id: string;
      member_id: string;
      role: TradeRole;
      active_at: Date;
      unread_messages: number;
      offer_news: boolean;
      read_position: Generated<number>;
      reminded: Generated<boolean>;
    };
    messages: MessageRow;
  }
}
