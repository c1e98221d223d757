import type {
  AdTerms,
  Condition,
  ExchangeMode,
  PriceMode,
  Region,
  TopUpPayer,
} from '@swapshelf/contracts/ad-input';
import type { AdStatus } from '@swapshelf/contracts/ad-lifecycle';
import type { PlatformId } from '@swapshelf/contracts/platforms';
import type { Generated } from 'kysely';

export interface AdsTable {
  id: string;
  seller_id: string;
  game_id: string;
  platform_id: PlatformId;
  edition: string | null;
  condition: Condition;
  region: Region | null;
  box_included: boolean | null;
  manual_included: boolean | null;
  price_mode: PriceMode;
  price_cents: number | null;
  min_offer_cents: number | null;
  exchange_mode: Generated<ExchangeMode>;
  exchange_game_id: string | null;
  exchange_platform_id: PlatformId | null;
  show_wishlist: Generated<boolean>;
  top_up_amount_cents: number | null;
  top_up_payer: TopUpPayer | null;
  in_person: boolean;
  cod_enabled: Generated<boolean>;
  delivery_cost_cents: number | null;
  description: Generated<string>;
  country: string;
  town: string;
  lat: number;
  lng: number;
  status: AdStatus;
  reserved: Generated<boolean>;
  expired: Generated<boolean>;
  moderation_reason: string | null;
  restores_to: 'active' | 'paused' | null;
  version: Generated<number>;
  idempotency_key: string | null;
  created_at: Date;
  updated_at: Date;
  expires_at: Date;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    ads: AdsTable;
    ad_photos: { ad_id: string; position: number; photo_id: string };
  }
}

export interface AdPlace {
  country: string;
  town: string;
  lat: number;
  lng: number;
}

/** An ad as services see it. It holds the position, so it is never sent as it is. */
export interface AdRecord extends AdTerms, AdPlace {
  id: string;
  sellerId: string;
  gameId: string;
  platformId: PlatformId;
  condition: Condition;
  status: AdStatus;
  reserved: boolean;
  expired: boolean;
  moderationReason: string | null;
  restoresTo: 'active' | 'paused' | null;
  version: number;
  createdAt: Date;
  updatedAt: Date;
  expiresAt: Date;
}
