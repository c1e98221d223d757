import type { PlatformId } from '@swapshelf/contracts/platforms';
import type { GameRecord } from './game-records.ts';

export interface BarcodeEntry {
  barcode: string;
  gameId: string;
  platformId: PlatformId | null;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    games: {
      id: string;
      title: string;
      title_key: string;
      cover_url: string | null;
      description: string;
      screenshot_urls: string[];
      video_urls: string[];
      aliases: string[];
      credits: string[];
      fame: number;
      origins: GameRecord['origins'];
      revision: number;
    };
    game_platforms: { game_id: string; platform_id: PlatformId; release_year: number | null };
    game_sources: { ref: string; game_id: string };
    game_redirects: { old_id: string; game_id: string; revision: number };
    game_barcodes: {
      barcode: string;
      game_id: string;
      platform_id: PlatformId | null;
      origin: 'file' | 'members' | 'moderator';
    };
  }
}
