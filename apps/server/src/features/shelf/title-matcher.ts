import type { GameListing } from '@swapshelf/contracts/games';
import type { PlatformId } from '@swapshelf/contracts/platforms';
import type { ImportRow } from '@swapshelf/contracts/shelf';
import { isOptionalWord, titleKey, titleWords } from '@swapshelf/contracts/titles';
import { distance } from 'fastest-levenshtein';
import type { TitleMatch } from '../catalogue/title-search/title-search.ts';
import type { Entry } from './collection-entries.ts';
import { readingsOf, type Reading } from './title-readings.ts';

export type SearchTitles = (q: string, platform?: PlatformId) => Promise<TitleMatch[]>;

interface Attempt extends Reading {
  found: TitleMatch[];
}

const MAX_CANDIDATES = 6;
const MAX_SHORTENINGS = 4;
/** A slip in a shorter title is as likely another game, which the catalogue lacks. */
const MIN_LENGTH_FOR_TYPO = 9;

const keyWords = (title: string) => titleWords(title).filter((word) => !isOptionalWord(word));
const looseKey = (title: string) => titleKey(keyWords(title).join(' '));
const numbersIn = (title: string) => titleKey(title).match(/\d+/g)?.join() ?? '';
const partsOf = (title: string) => title.split(/:|\s[-–—]\s/);

/** Whether the only game found is safe to take, although its title is not what was typed. */
function isNearEnough(typed: string, { game, fit }: TitleMatch) {
  const key = looseKey(typed);
  if (numbersIn(typed) !== numbersIn(game.title)) return false;
  if (fit === 'close' || distance(key, looseKey(game.title)) <= 1)
    return key.length >= MIN_LENGTH_FOR_TYPO;
  if (keyWords(typed).length < 2) return false;
  if (fit === 'exact') return true;
  const [main = '', ...subtitles] = partsOf(game.title);
  // "Zelda: Breath of the Wild" lacks only the front of its series. "Astro Bot" may be another
  // game than "Astro Bot: Rescue Mission", but a numbered part rarely has a namesake.
  const keepsSubtitle = subtitles.length > 0 && key.endsWith(looseKey(subtitles.join(' ')));
  const isNumberedPart = key === looseKey(main) && /\d$/.test(key);
  return keepsSubtitle || isNumberedPart;
}

const gamesWhere = (attempt: Attempt, test: (match: TitleMatch) => boolean) =>
  attempt.found.filter(test).map((match) => match.game);

/** From the strictest to the loosest. The first that yields any game decides. */
const TESTS: ((attempt: Attempt) => GameListing[])[] = [
  (attempt) => {
    const same = gamesWhere(
      attempt,
      ({ game }) => looseKey(game.title) === looseKey(attempt.title),
    );
    // "Mega Man X" and "Mega Man 10" share a key. A dropped "The" settles nothing, though.
    const spelling = keyWords(attempt.title).join('');
    const literal = same.filter((game) => keyWords(game.title).join('') === spelling);
    return literal.length > 0 ? literal : same;
  },
  (attempt) => {
    const whole = attempt.found.filter(({ fit }) => fit !== 'partial');
    const rivals = whole.length > 0 ? whole : attempt.found;
    const [only] = rivals;
    return only && rivals.length === 1 && isNearEnough(attempt.title, only) ? [only.game] : [];
  },
];

function ofYear(games: GameListing[], year: number | undefined) {
  const dated = games.filter((game) => Object.values(game.releaseYears).some((y) => y === year));
  return dated.length > 0 ? dated : games;
}

/** Words that the catalogue does not have, such as an edition, are dropped from the end. */
async function guesses(search: SearchTitles, { title, platformId }: Reading) {
  const words = titleWords(title);
  for (let cut = 0; cut <= MAX_SHORTENINGS && cut < words.length; cut++) {
    const q = words.slice(0, words.length - cut).join(' ');
    const onPlatform = await search(q, platformId);
    const found = onPlatform.length > 0 || !platformId ? onPlatform : await search(q);
    if (found.length > 0) return found.map((match) => match.game);
  }
  return [];
}

function describe(entry: Entry, reading: Reading, games: GameListing[], isSure: boolean) {
  const [game] = games;
  const named = reading.platformId;
  const only = !named && game?.platforms.length === 1 ? game.platforms[0] : undefined;
  const platformId = named ?? (isSure && !entry.unknownPlatform ? only : undefined) ?? null;
  const fits = platformId !== null && game?.platforms.includes(platformId);
  const statusIfSure = fits ? 'matched' : 'which_platform';
  return {
    line: entry.line,
    sheet: entry.sheet,
    text: entry.text,
    title: reading.title,
    status: isSure ? statusIfSure : game ? 'which_game' : 'not_found',
    candidates: games.slice(0, MAX_CANDIDATES),
    platformId,
    condition: entry.condition ?? reading.condition ?? null,
    edition: entry.edition ?? null,
    unread: entry.unread,
  } satisfies ImportRow;
}

/** Finds a row's game. When in doubt it asks, since a wrong match goes unnoticed in a long list. */
export async function matchEntry(entry: Entry, search: SearchTitles): Promise<ImportRow> {
  if (entry.isHeading) return { ...describe(entry, { title: '' }, [], false), status: 'heading' };

  const otherwise = entry.unknownPlatform ? undefined : entry.groupPlatformId;
  const attempts: Attempt[] = [];
  for (const reading of entry.titles.flatMap(readingsOf)) {
    const said = reading.platformId;
    if (said && entry.platformId && said !== entry.platformId) continue;
    const platformId = entry.platformId ?? said ?? otherwise;
    attempts.push({ ...reading, platformId, found: await search(reading.title, platformId) });
  }

  for (const test of TESTS) {
    for (const attempt of attempts) {
      const games = ofYear(test(attempt), attempt.year ?? entry.year);
      if (games.length > 0) return describe(entry, attempt, games, games.length === 1);
    }
  }
  const likeliest = attempts.find(({ found }) => found.length > 0) ?? attempts.at(-1);
  if (!likeliest) return describe(entry, { title: '', platformId: entry.platformId }, [], false);
  return describe(entry, likeliest, await guesses(search, likeliest), false);
}
