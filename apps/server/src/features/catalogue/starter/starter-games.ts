import { platformId } from '@swapshelf/contracts/platforms';
import type { Releases } from '../game-records.ts';
import type { ImportRow } from '../import/import-row.ts';
import { multiplatformGames } from './multiplatform-games.ts';
import { nintendoGames } from './nintendo-games.ts';
import { playstationGames } from './playstation-games.ts';
import { xboxAndSegaGames } from './xbox-and-sega-games.ts';

const CREDIT = 'Swapshelf starter list (model-written)';
const FAME = { starred: 90, other: 65 };

function readReleases(text: string): Releases {
  const entries = text.split(', ').flatMap((group) => {
    const platforms = group.split(' ');
    const year = Number(platforms.pop());
    return platforms.map((platform) => [platformId.parse(platform), year] as const);
  });
  return Object.fromEntries(entries);
}

/**
 * The games that a new site knows. The lists are model-written, one game to a line:
 * `title | platforms year, platforms year | description | alias; alias`. A star marks the best known.
 */
export const starterGames = (): ImportRow[] =>
  [nintendoGames, playstationGames, xboxAndSegaGames, multiplatformGames]
    .flatMap((list) => list.trim().split('\n'))
    .map((line) => {
      const [title = '', releases = '', description, aliases] = line.split(' | ');
      return {
        origin: 'starter',
        title: title.replace(/^\*/, ''),
        releases: readReleases(releases),
        description,
        aliases: aliases?.split('; '),
        credits: [CREDIT],
        fame: title.startsWith('*') ? FAME.starred : FAME.other,
      };
    });
