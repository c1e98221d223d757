import type { Condition } from '@swapshelf/contracts/ad-input';
import { platformNamed } from '@swapshelf/contracts/platform-names';
import type { PlatformId } from '@swapshelf/contracts/platforms';
import { isCopyNote, parseCondition, parseYear } from './collection-words.ts';

/** One way to part a line into a title and what is said about it. */
export interface Reading {
  title: string;
  platformId?: PlatformId;
  condition?: Condition;
  year?: number;
}

const LIST_MARK = /^(?:[-–—*•·▪]\s+|•|\d{1,4}[.)]\s+|\[[ xX]?\]\s+)/;
const BRACKETED_END = /^(.+?)\s*[([]([^()[\]]+)[)\]]$/;
const SEPARATED_END = /^(.+)(?:\s[-–—/|]\s|[,;]\s*)(.+)$/;
const JOINING_WORD = /(?:[\s,;:–—-]+|\s+(?:for|on|für|auf|pour|para))+$/i;
const SORTED_ARTICLE = /^(.+?), (The|A|An|Der|Die|Das)($|:.*| - .*)/i;
const MAX_PLATFORM_WORDS = 4;

function readNote(note: string): Omit<Reading, 'title'> | undefined {
  const platformId = platformNamed(note);
  if (platformId) return { platformId };
  const condition = parseCondition(note);
  if (condition) return { condition };
  const year = parseYear(note);
  if (year) return { year };
  if (isCopyNote(note)) return {};
  const parts = note.split(/[,;/]/);
  const notes = parts.length > 1 ? parts.map(readNote) : [undefined];
  const platforms = notes.filter((part) => part?.platformId);
  const understood = notes.every(Boolean) && platforms.length <= 1;
  return understood ? notes.reduce((all, part) => ({ ...all, ...part })) : undefined;
}

function withoutNote(reading: Reading): Reading | undefined {
  for (const pattern of [BRACKETED_END, SEPARATED_END]) {
    const [, title, note] = pattern.exec(reading.title) ?? [];
    const said = note === undefined ? undefined : readNote(note);
    if (title && said && !(said.platformId && reading.platformId)) {
      return { ...reading, ...said, title: title.trim() };
    }
  }
}

/** "Halo 3 Xbox 360" and "PS4: Bloodborne". The longest name of a platform comes first. */
function withoutBarePlatform(reading: Reading): Reading[] {
  if (reading.platformId) return [];
  const words = reading.title.split(' ');
  const found: Reading[] = [];
  for (let length = Math.min(MAX_PLATFORM_WORDS, words.length - 1); length > 0; length--) {
    const atEnd = platformNamed(words.slice(-length).join(' '));
    const before = words.slice(0, -length).join(' ').replace(JOINING_WORD, '');
    if (atEnd) found.push({ ...reading, title: before, platformId: atEnd });
    const atStart = platformNamed(words.slice(0, length).join(' '));
    const after = words.slice(length).join(' ').replace(LIST_MARK, '');
    if (atStart) found.push({ ...reading, title: after, platformId: atStart });
  }
  return found;
}

/**
 * The ways to read a line, the most literal first: "Mario Kart Wii" is a title before it is
 * "Mario Kart" for the Wii.
 */
export function readingsOf(text: string): Reading[] {
  const readings: Reading[] = [];
  let reading: Reading | undefined = { title: text.replace(LIST_MARK, '') };
  for (; reading; reading = withoutNote(reading)) readings.push(reading);
  return [...readings, ...readings.slice(-1).flatMap(withoutBarePlatform)]
    .map((found) => ({ ...found, title: found.title.replace(SORTED_ARTICLE, '$2 $1$3') }))
    .filter((found) => /[\p{L}\p{N}]/u.test(found.title));
}
