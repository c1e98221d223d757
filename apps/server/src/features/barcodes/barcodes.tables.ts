import type { PlatformId } from '@swapshelf/contracts/platforms';

export interface BarcodeVote {
  barcode: string;
  member_id: string;
  game_id: string;
  platform_id: PlatformId;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    barcode_votes: BarcodeVote;
  }
}
