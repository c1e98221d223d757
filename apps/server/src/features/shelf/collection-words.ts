import { conditions, type Condition } from '@swapshelf/contracts/ad-input';
import { titleWords } from '@swapshelf/contracts/titles';

export type Column = 'title' | 'platform' | 'condition' | 'edition' | 'year';

const plain = (text: string) => titleWords(text).join('');
const words = (list: string) => list.split(', ').map(plain);

/** As people and collection apps name their columns, the surest names first. */
const COLUMN_NAMES: Record<Column, string[]> = {
  title: words(
    'title, game title, game name, titel, spieltitel, titre, titolo, título, game, spiel, jeu, ' +
      'juego, gioco, jogo, spel, games, spiele, titles, product name, name, nom, nombre, naam',
  ),
  platform: words(
    'platform, platforms, platform id, console, console name, system, plattform, konsole, ' +
      'plateforme, plataforma, piattaforma, consola',
  ),
  condition: words('condition, zustand, état, estado, condizione, staat'),
  edition: words('edition, ausgabe, edición, edizione'),
  year: words('year, release year, jahr, erscheinungsjahr, année, año, anno, jaar'),
};

const NUMBERING = words('id, no, nr, number, nummer');

/** Where each column is, if these cells are a header. Its title column may have any name. */
export function columnsOf(cells: string[]): Partial<Record<Column, number>> | undefined {
  const names = cells.map(plain);
  const found = Object.entries(COLUMN_NAMES).flatMap(([column, known]) => {
    const name = known.find((candidate) => names.includes(candidate));
    return name ? [[column, names.indexOf(name)] as const] : [];
  });
  const columns: Partial<Record<Column, number>> = Object.fromEntries(found);
  if (columns.title !== undefined) return columns;
  if (found.length < 2) return undefined;
  const isUnnamed = (at: number) => !found.some(([, index]) => index === at);
  const title = names.findIndex((name, at) => isUnnamed(at) && name && !NUMBERING.includes(name));
  return title < 0 ? columns : { ...columns, title };
}

const CONDITION_NAMES: Record<Condition, string[]> = {
  new_sealed: words('new sealed, new and sealed, sealed, new, neu, versiegelt, neu und versiegelt'),
  like_new: words('like new, as new, mint, wie neu, neuwertig'),
  good: words('good, very good, gut, sehr gut'),
  worn: words('worn, acceptable, fair, poor, abgenutzt, akzeptabel, gebrauchsspuren'),
  disc_only: words('disc only, disc or cartridge only, cartridge only, loose, nur disc, nur modul'),
};

export function parseCondition(text: string): Condition | undefined {
  const name = plain(text);
  return conditions.find((condition) => CONDITION_NAMES[condition].includes(name));
}

const COPY_NOTES = words('pal, ntsc, ntsc-u, ntsc-j, eu, europe, usa, uk, cib, ovp, boxed, used');

/** Whether a note behind a title describes the copy, and so says nothing of which game it is. */
export const isCopyNote = (text: string) => COPY_NOTES.includes(plain(text));

export const parseYear = (text: string) =>
  /^(19[7-9]|20[0-4])\d$/.test(text.trim()) ? Number(text) : undefined;
