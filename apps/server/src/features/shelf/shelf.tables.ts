import type { Condition } from '@swapshelf/contracts/ad-input';
import type { PlatformId } from '@swapshelf/contracts/platforms';
import type { Generated } from 'kysely';

declare module '../../platform/db/database.ts' {
  interface Tables {
    shelf_items: {
      id: Generated<string>;
      member_id: string;
      game_id: string;
      platform_id: PlatformId;
      condition: Condition | null;
      edition: string | null;
      created_at: Date;
    };
  }
}
