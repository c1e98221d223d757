import * as z from 'zod';
import { endpoint } from './endpoint.ts';
import { idParams, line, pageOf, pageQuery, text, timestamp } from './fields.ts';
import * as games from './games.ts';
import { MAX_PHOTO_BYTES } from './photos.ts';
import { platformId } from './platforms.ts';

export const MAX_CATALOGUE_FILE_BYTES = 16 * 2 ** 20;
export const MAX_REASON_LENGTH = 500;

const title = line(games.MAX_TITLE_LENGTH, 1);

const gameRequest = z.object({
  id: z.string(),
  title: z.string(),
  platformId: platformId.nullable(),
  status: z.enum(['open', 'added', 'declined']),
  /** The game that answered it. */
  game: games.gameListing.nullable(),
  reason: z.string().nullable(),
});
export type GameRequest = z.infer<typeof gameRequest>;

export const requestGame = endpoint({
  method: 'POST',
  path: '/game-requests',
  access: 'member',
  summary: 'Ask the moderators to add a game. Asking again changes nothing',
  body: z.object({ title, platformId: platformId.nullish() }),
  response: gameRequest,
  status: 201,
});

export const listOwnGameRequests = endpoint({
  method: 'GET',
  path: '/game-requests',
  access: 'member',
  summary: 'Your five latest requests for games',
  response: pageOf(gameRequest),
});

/** All open requests for one title. Its `id` is that of the oldest. */
const queuedRequest = z.object({
  id: z.string(),
  title: z.string(),
  platformIds: z.array(platformId),
  requesters: z.int(),
  createdAt: timestamp,
});
export type QueuedRequest = z.infer<typeof queuedRequest>;

export const listGameRequests = endpoint({
  method: 'GET',
  path: '/moderation/game-requests',
  access: 'moderator',
  summary: 'Requested games, longest waiting first',
  query: pageQuery,
  response: pageOf(queuedRequest),
});

export const fulfilGameRequest = endpoint({
  method: 'POST',
  path: '/moderation/game-requests/:id/fulfil',
  access: 'moderator',
  summary: 'Tell everyone who asked for a title which game it is',
  params: idParams,
  body: z.object({ gameId: games.gameId }),
});

export const declineGameRequest = endpoint({
  method: 'POST',
  path: '/moderation/game-requests/:id/decline',
  access: 'moderator',
  summary: 'Tell everyone who asked for a title why it is not added',
  params: idParams,
  body: z.object({ reason: text(MAX_REASON_LENGTH, 1) }),
});

export const gameContent = z.object({
  title,
  /** Each platform with its year, or with null where that is not known. */
  releases: z
    .partialRecord(platformId, games.releaseYear.nullable())
    .refine((releases) => Object.keys(releases).length > 0, 'curation.errors.platformRequired'),
  description: text(games.MAX_DESCRIPTION_LENGTH).optional(),
  coverUrl: games.artUrl.nullable().optional(),
  screenshotUrls: z.array(games.artUrl).max(games.MAX_SCREENSHOTS).optional(),
  videoUrls: z.array(games.artUrl).max(games.MAX_VIDEOS).optional(),
  aliases: z.array(title).max(games.MAX_ALIASES).optional(),
  credits: z.array(line(games.MAX_CREDIT_LENGTH, 1)).max(games.MAX_CREDITS).optional(),
});
export type GameContent = z.infer<typeof gameContent>;

export const addGame = endpoint({
  method: 'POST',
  path: '/moderation/games',
  access: 'moderator',
  summary: 'Add a game. With `requestId`, it also answers that request',
  body: gameContent.extend({ requestId: idParams.shape.id.optional() }),
  response: games.game,
  status: 201,
});

export const editGame = endpoint({
  method: 'PATCH',
  path: '/moderation/games/:id',
  access: 'moderator',
  summary: 'Change a game. Imports leave the changed fields alone from then on',
  params: games.gameParams,
  body: gameContent.partial(),
  response: games.game,
});

export const mergeGame = endpoint({
  method: 'POST',
  path: '/moderation/games/:id/merge',
  access: 'moderator',
  summary: 'Make a game part of another, with its ads, wishes and shelf entries',
  params: games.gameParams,
  body: z.object({ intoId: games.gameId }),
  response: games.game,
});

export const uploadArt = endpoint({
  method: 'POST',
  path: '/moderation/art',
  access: 'moderator',
  summary: 'Store a JPEG or PNG for use as a cover or screenshot',
  upload: { maxBytes: MAX_PHOTO_BYTES },
  response: z.object({ url: z.string(), thumbnailUrl: z.string() }),
  status: 201,
});

const importReport = z.object({
  rows: z.int(),
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  renamed: z.array(z.object({ from: z.string(), to: z.string() })),
  ignoredColumns: z.array(z.string()),
  unit: z.enum(['line', 'entry']),
  badRowCount: z.int(),
  badRows: z.array(z.object({ position: z.int(), field: z.string(), message: z.string() })),
});
export type ImportReport = z.infer<typeof importReport>;

const catalogueImport = z.object({
  id: z.string(),
  name: z.string(),
  /** An upload is checked by a dry run, and imported only once a moderator has seen that. */
  status: z.enum(['checking', 'checked', 'importing', 'imported', 'failed']),
  report: importReport.nullable(),
  failure: z.string().nullable(),
  createdAt: timestamp,
});
export type CatalogueImport = z.infer<typeof catalogueImport>;

export const uploadCatalogue = endpoint({
  method: 'POST',
  path: '/moderation/catalogue-imports',
  access: 'moderator',
  summary: 'Upload a CSV, Excel or JSON file of games for a dry run',
  query: z.object({ name: line(255, 1).default('catalogue') }),
  upload: { maxBytes: MAX_CATALOGUE_FILE_BYTES },
  response: catalogueImport,
  status: 202,
});

export const listCatalogueImports = endpoint({
  method: 'GET',
  path: '/moderation/catalogue-imports',
  access: 'moderator',
  summary: 'The five latest uploads, with what they would change or have changed',
  response: pageOf(catalogueImport),
});

export const confirmCatalogueImport = endpoint({
  method: 'POST',
  path: '/moderation/catalogue-imports/:id/confirm',
  access: 'moderator',
  summary: 'Import a checked upload. One with bad rows needs `skipBadRows`',
  params: idParams,
  body: z.object({ skipBadRows: z.boolean().default(false) }),
  response: catalogueImport,
  status: 202,
});
