import type { Condition } from '@swapshelf/contracts/ad-input';
import type { DealKind, DealParty, Handover } from '@swapshelf/contracts/deals';
import type { DealStatus, EndReason } from '@swapshelf/contracts/offer-lifecycle';
import type { PlatformId } from '@swapshelf/contracts/platforms';

/** A copy of a game as threads, offers and deals remember it. */
export interface CopyColumns {
  ad_id: string | null;
  game_id: string;
  platform_id: PlatformId;
  condition: Condition;
}

export interface DealRow {
  id: string;
  kind: DealKind;
  status: DealStatus;
  reason: EndReason | null;
  created_at: Date;
  ended_at: Date | null;
}

export interface DealPartyRow {
  deal_id: string;
  member_id: string;
  confirmation: DealParty['confirmation'];
}

export interface DealLegRow extends CopyColumns {
  deal_id: string;
  position: number;
  deal_status: DealStatus;
  giver_id: string;
  receiver_id: string;
  price_cents: number | null;
  top_up_cents: number;
  handover: Handover;
  delivery_cost_cents: number;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    deals: DealRow;
    deal_parties: DealPartyRow;
    deal_legs: DealLegRow;
  }
}
