import type { GameListing } from '@swapshelf/contracts/games';
import type { PlatformId } from '@swapshelf/contracts/platforms';

/** Null stands for any platform. */
export type PlatformChoice = PlatformId | null;

/** What is left to choose about a game's platform, given the filter and what the caller asks for. */
export function platformChoices(
  game: GameListing,
  filter: PlatformId | undefined,
  ask: string | undefined,
): PlatformChoice[] {
  if (ask === 'game') return [null];
  if (filter && game.platforms.includes(filter)) return [filter];
  return ask === 'any' && game.platforms.length > 1 ? [null, ...game.platforms] : game.platforms;
}
