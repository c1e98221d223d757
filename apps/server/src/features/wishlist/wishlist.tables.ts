import type { PlatformId } from '@swapshelf/contracts/platforms';
import type { Generated } from 'kysely';

declare module '../../platform/db/database.ts' {
  interface Tables {
    wishlist_items: {
      id: Generated<string>;
      member_id: string;
      game_id: string;
      platform_id: PlatformId | null;
      max_price_cents: number | null;
      max_km: number | null;
      alerts_on: Generated<boolean>;
      created_at: Date;
    };
  }
}
