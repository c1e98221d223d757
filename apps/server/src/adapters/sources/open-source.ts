import type { Env } from '../../platform/settings.ts';
import type { Clock } from '../clock.ts';
import type { GameSource } from './game-source.ts';
import { createIgdb } from './igdb.ts';
import { createWikidata } from './wikidata.ts';

export const openSource = (name: GameSource['name'], env: Env, clock: Clock) =>
  name === 'igdb' ? createIgdb(env, clock) : createWikidata(env);
