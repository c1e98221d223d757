import * as z from 'zod';
import { endpoint } from './endpoint.ts';
import { line, pageOf } from './fields.ts';
import { platformId } from './platforms.ts';

export const MAX_TITLE_LENGTH = 200;
export const MAX_TITLE_SEARCH_LENGTH = 200;
export const MAX_ALIASES = 30;
export const MAX_CREDITS = 10;
export const MAX_CREDIT_LENGTH = 300;
export const MAX_DESCRIPTION_LENGTH = 10_000;
export const MAX_SCREENSHOTS = 30;
export const MAX_VIDEOS = 10;

export const releaseYear = z
  .int()
  .min(1970, 'catalogue.errors.year')
  .max(2100, 'catalogue.errors.year');
/** On the web, or a file that this site stores. */
export const artUrl = line(2000).regex(
  /^(https?:\/\/[^\s/]+|\/media)(\/\S*)?$/,
  'catalogue.errors.address',
);

export const gameId = z.string().regex(/^[\w-]{1,80}$/, 'catalogue.errors.gameNotFound');
export const gameParams = z.object({ id: gameId });

/** What a card needs. An address that starts with `/` is on this site. */
export const gameSummary = z.object({
  id: z.string(),
  title: z.string(),
  coverUrl: z.string().nullable(),
});
export type GameSummary = z.infer<typeof gameSummary>;

/** What the Game picker shows. */
export const gameListing = gameSummary.extend({
  platforms: z.array(platformId),
  /** The earliest of `releaseYears`. */
  releaseYear: z.int().nullable(),
  /** By platform, where known: ports come years later. */
  releaseYears: z.partialRecord(platformId, z.int()),
});
export type GameListing = z.infer<typeof gameListing>;

export const game = gameListing.extend({
  description: z.string(),
  screenshotUrls: z.array(z.string()),
  /** Files and YouTube pages; `videoSource` tells them apart. */
  videoUrls: z.array(z.string()),
  aliases: z.array(z.string()),
  /** What the game's sources ask to have shown beside it. */
  credits: z.array(z.string()),
});
export type Game = z.infer<typeof game>;

export type VideoSource = { kind: 'file'; url: string } | { kind: 'youtube'; id: string };

const YOUTUBE_PAGE =
  /^https?:\/\/(?:(?:www|m)\.)?(?:youtu\.be\/|youtube(?:-nocookie)?\.com\/(?:embed\/|shorts\/|watch\?(?:[^#]*&)?v=))([\w-]{11})(?![\w-])/;

export const youtubeUrl = (id: string) => `https://www.youtube.com/watch?v=${id}`;

export function videoSource(url: string): VideoSource {
  const id = YOUTUBE_PAGE.exec(url)?.[1];
  return id ? { kind: 'youtube', id } : { kind: 'file', url };
}

export const searchGames = endpoint({
  method: 'GET',
  path: '/games',
  access: 'public',
  summary: 'The twenty games that best match a title, or the best known ones without one',
  query: z.object({
    q: line(MAX_TITLE_SEARCH_LENGTH).default(''),
    platform: platformId.optional(),
  }),
  response: pageOf(gameListing),
});

export const getGame = endpoint({
  method: 'GET',
  path: '/games/:id',
  access: 'public',
  summary: 'A game. The id of a merged game gives the one that it became part of',
  params: gameParams,
  response: game,
});
