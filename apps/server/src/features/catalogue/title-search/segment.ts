import type { GameListing } from '@swapshelf/contracts/games';
import { platformIds, type PlatformId } from '@swapshelf/contracts/platforms';
import { titleInitials, titleWords } from '@swapshelf/contracts/titles';
import { toListing, type Releases } from '../game-records.ts';
import { INITIALS_MARK } from './readings.ts';
import type { Vocabulary } from './vocabulary.ts';

export interface IndexedGame {
  id: string;
  title: string;
  aliases: string[];
  coverUrl: string | null;
  releases: Releases;
  fame: number;
}

/**
 * A fixed set of games, ready to be searched. It is made of typed arrays and buffers because
 * objects for a quarter of a million games would not fit a server process.
 *
 * A name is a title or an alias; a term is a word or a run of initials, by its vocabulary number.
 */
export interface Segment {
  vocabulary: Vocabulary;
  ids: string[];
  /** By game: a bit for each platform, or none once the game has changed or gone. */
  platformBits: Int32Array;
  /** By game: what it scores before any word is compared. */
  standing: Float32Array;
  gameOfName: Int32Array;
  /** Name `n` has the terms from `termStarts[n]` up to `termStarts[n + 1]`, words first. */
  termStarts: Int32Array;
  terms: Int32Array;
  wordCounts: Uint8Array;
  /** Term `t` is in the names from `postingStarts[t]` up to `postingStarts[t + 1]`. */
  postingStarts: Int32Array;
  postings: Int32Array;
  listing(game: number): GameListing;
}

/** The words that a match has used up are the bits of one integer. */
const MAX_TERMS = 30;
const GAMES_PER_PAGE = 1024;
const FAME_WEIGHT = 4 / 100;
const PORT_WEIGHT = 0.1;
const MAX_COUNTED_PORTS = 5;
const RECENCY_WEIGHT = 0.01;
const FIRST_CONSOLE_YEAR = 1980;

export const platformBit = (platform: PlatformId) => 1 << platformIds.indexOf(platform);

function standingOf({ fame, releases }: IndexedGame) {
  const latest = Math.max(FIRST_CONSOLE_YEAR, ...Object.values(releases).map((year) => year ?? 0));
  const ports = Math.min(Object.keys(releases).length, MAX_COUNTED_PORTS);
  return fame * FAME_WEIGHT + ports * PORT_WEIGHT + (latest - FIRST_CONSOLE_YEAR) * RECENCY_WEIGHT;
}

function invert(terms: Int32Array, termStarts: Int32Array, vocabularySize: number) {
  const postingStarts = new Int32Array(vocabularySize + 1);
  for (const term of terms) postingStarts[term + 1]!++;
  for (let term = 0; term < vocabularySize; term++)
    postingStarts[term + 1]! += postingStarts[term]!;
  const next = postingStarts.slice();
  const postings = new Int32Array(terms.length);
  for (let name = 0; name < termStarts.length - 1; name++) {
    for (let at = termStarts[name]!; at < termStarts[name + 1]!; at++) {
      postings[next[terms[at]!]!++] = name;
    }
  }
  return { postingStarts, postings };
}

/** Keeps what the picker shows as JSON outside the heap, a page of games to a buffer. */
function createListings() {
  const pages: Buffer[] = [];
  let open: string[] = [];
  const closePage = () => {
    const ends = new Uint32Array(GAMES_PER_PAGE + 1).fill(4 * (GAMES_PER_PAGE + 1));
    open.forEach((json, index) => (ends[index + 1] = ends[index]! + Buffer.byteLength(json)));
    pages.push(Buffer.concat([new Uint8Array(ends.buffer), Buffer.from(open.join(''))]));
    open = [];
  };
  return {
    add({ title, coverUrl, releases }: IndexedGame) {
      open.push(JSON.stringify([title, coverUrl, releases]));
      if (open.length === GAMES_PER_PAGE) closePage();
    },
    close() {
      closePage();
      return pages;
    },
  };
}

const readListing = (ids: string[], pages: Buffer[]) => (game: number) => {
  const page = pages[Math.floor(game / GAMES_PER_PAGE)]!;
  const at = 4 * (game % GAMES_PER_PAGE);
  const json = page.toString('utf8', page.readUInt32LE(at), page.readUInt32LE(at + 4));
  const [title, coverUrl, releases] = JSON.parse(json) as [string, string | null, Releases];
  return toListing({ id: ids[game]!, title, coverUrl, releases });
};

export function createSegmentBuilder() {
  const numbers = new Map<string, number>();
  const listings = createListings();
  const ids: string[] = [];
  const platformBits: number[] = [];
  const standing: number[] = [];
  const gameOfName: number[] = [];
  const termStarts = [0];
  const terms: number[] = [];
  const wordCounts: number[] = [];

  function addName(name: string) {
    const words = titleWords(name).slice(0, MAX_TERMS);
    const initials = titleInitials(name).map((letters) => INITIALS_MARK + letters);
    for (const term of [...words, ...initials].slice(0, MAX_TERMS)) {
      if (!numbers.has(term)) numbers.set(term, numbers.size);
      terms.push(numbers.get(term)!);
    }
    gameOfName.push(ids.length);
    termStarts.push(terms.length);
    wordCounts.push(words.length);
  }

  return {
    add(game: IndexedGame) {
      [game.title, ...game.aliases].forEach(addName);
      const platforms = Object.keys(game.releases) as PlatformId[];
      platformBits.push(platforms.reduce((bits, platform) => bits | platformBit(platform), 0));
      standing.push(standingOf(game));
      listings.add(game);
      ids.push(game.id);
    },

    build(): Segment {
      const vocabulary = [...numbers.keys()].sort();
      const sortedNumbers = new Int32Array(vocabulary.length);
      vocabulary.forEach((term, sorted) => (sortedNumbers[numbers.get(term)!] = sorted));
      const sortedTerms = new Int32Array(terms).map((number) => sortedNumbers[number]!);
      const starts = new Int32Array(termStarts);
      return {
        vocabulary,
        ids,
        platformBits: new Int32Array(platformBits),
        standing: new Float32Array(standing),
        gameOfName: new Int32Array(gameOfName),
        termStarts: starts,
        terms: sortedTerms,
        wordCounts: new Uint8Array(wordCounts),
        ...invert(sortedTerms, starts, vocabulary.length),
        listing: readListing(ids, listings.close()),
      };
    },
  };
}

export function buildSegment(games: Iterable<IndexedGame>): Segment {
  const builder = createSegmentBuilder();
  for (const game of games) builder.add(game);
  return builder.build();
}
