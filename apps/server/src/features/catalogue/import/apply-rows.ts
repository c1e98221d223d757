import { isDeepStrictEqual } from 'node:util';
import { MAX_ALIASES, MAX_CREDITS } from '@swapshelf/contracts/games';
import { contentFields, platformsOf } from '../game-records.ts';
import type { GameRecord, Origin, OwnedField } from '../game-records.ts';
import type { KeyedRow } from './import-row.ts';

/** A value is replaced only from an origin that ranks at least as high as the one it came from. */
const RANK: Record<Origin, number> = { starter: 0, wikidata: 1, igdb: 2, file: 2, moderator: 3 };

const mayWrite = (game: GameRecord, field: OwnedField, origin: Origin) =>
  RANK[origin] >= RANK[game.origins[field] ?? 'starter'];

function applyContent(game: GameRecord, rows: KeyedRow[]) {
  for (const field of ['title', ...contentFields] as const) {
    // Without an id a row was found by its title, so it has nothing to say about the spelling.
    const row = rows.find((row) => row[field]?.length && (field !== 'title' || row.source));
    if (!row || !mayWrite(game, field, row.origin)) continue;
    if (isDeepStrictEqual(game[field], row[field])) continue;
    Object.assign(game, { [field]: row[field] });
    game.origins[field] = row.origin;
  }
}

function applyReleases(game: GameRecord, rows: KeyedRow[]) {
  const dated = new Set<string>();
  for (const row of rows) {
    for (const platform of platformsOf(row.releases)) {
      const year = row.releases[platform] ?? null;
      const owner = game.origins[platform];
      if (owner === 'moderator' || dated.has(platform)) continue;
      if (year) dated.add(platform);
      // A file gives one year for all its platforms; only IGDB is sure to know each port's.
      const corrects = row.source && (row.origin === owner || row.origin === 'igdb');
      const isNews =
        year && year !== game.releases[platform] && (!game.releases[platform] || corrects);
      if (platform in game.releases && !isNews) continue;
      game.releases[platform] = year;
      game.origins[platform] = row.origin;
    }
  }
}

export const union = (lists: (string[] | undefined)[], max: number) =>
  [...new Set(lists.flatMap((list) => list ?? []))].slice(0, max);

/** The game once its rows, given in `compareRows` order, have had their say. */
export function applyRows(before: GameRecord, rows: KeyedRow[]): GameRecord {
  const game = { ...before, releases: { ...before.releases }, origins: { ...before.origins } };
  applyContent(game, rows);
  applyReleases(game, rows);
  if (game.origins.aliases !== 'moderator') {
    const aliases = rows.map((row) => row.aliases?.filter((alias) => alias !== game.title));
    game.aliases = union([game.aliases, ...aliases], MAX_ALIASES);
  }
  game.credits = union([game.credits, ...rows.map((row) => row.credits)], MAX_CREDITS);
  game.fame = rows.reduce((fame, row) => Math.max(fame, row.fame ?? 0), game.fame);
  return game;
}
