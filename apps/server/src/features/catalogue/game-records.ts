import type { Game, GameListing } from '@swapshelf/contracts/games';
import { platformIds, type PlatformId } from '@swapshelf/contracts/platforms';

/** A game's platforms, each with its year where known. */
export type Releases = Partial<Record<PlatformId, number | null>>;

/** Who supplied a value. */
export type Origin = 'starter' | 'wikidata' | 'igdb' | 'file' | 'moderator';

export const contentFields = ['coverUrl', 'description', 'screenshotUrls', 'videoUrls'] as const;

/** A platform here stands for the game's release on it: whether there is one, and its year. */
export type OwnedField = 'title' | 'aliases' | (typeof contentFields)[number] | PlatformId;

/** A game as it is stored. */
export interface GameRecord {
  id: string;
  title: string;
  releases: Releases;
  coverUrl: string | null;
  description: string;
  screenshotUrls: string[];
  videoUrls: string[];
  aliases: string[];
  credits: string[];
  fame: number;
  origins: Partial<Record<OwnedField, Origin>>;
}

export const platformsOf = (releases: Releases) => platformIds.filter((id) => id in releases);

export function toListing(
  record: Pick<GameRecord, 'id' | 'title' | 'coverUrl' | 'releases'>,
): GameListing {
  const { id, title, coverUrl, releases } = record;
  const platforms = platformsOf(releases);
  const releaseYears: GameListing['releaseYears'] = {};
  let releaseYear: number | null = null;
  for (const platform of platforms) {
    const year = releases[platform];
    if (!year) continue;
    releaseYears[platform] = year;
    releaseYear = Math.min(year, releaseYear ?? year);
  }
  return { id, title, coverUrl, platforms, releaseYear, releaseYears };
}

export function toGame(record: GameRecord): Game {
  const { description, screenshotUrls, videoUrls, aliases, credits } = record;
  return { ...toListing(record), description, screenshotUrls, videoUrls, aliases, credits };
}

export const blankGame = (id: string, title: string, origin: Origin): GameRecord => ({
  id,
  title,
  releases: {},
  coverUrl: null,
  description: '',
  screenshotUrls: [],
  videoUrls: [],
  aliases: [],
  credits: [],
  fame: 0,
  origins: { title: origin },
});
