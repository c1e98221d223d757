import { foldText } from '@swapshelf/contracts/titles';

/** The vehicle codes that people still put before a postcode, where they differ from ISO's. */
const OLD_PREFIXES: Record<string, string> = {
  AT: 'A',
  BE: 'B',
  DE: 'D',
  ES: 'E',
  FI: 'FIN',
  FR: 'F',
  IT: 'I',
  LU: 'L',
  PT: 'P',
  SI: 'SLO',
};

/** Countries whose open data has only the start of each postcode, and how a whole one looks. */
const SHORTENED: Record<string, RegExp> = {
  NL: /^(\d{4})[A-Z]{1,2}$/,
  IE: /^([A-Z]\d[\dW])[A-Z\d]{1,4}$/,
  MT: /^([A-Z]{3})\d{1,4}$/,
  FR: /^(\d{5})(?:CEDEX|SP|AIR|CITYSSIMO)\d*$/,
};

/** One key for every way of typing a postcode: `D-01067`, `1012 ab`, `811 01`. */
export function postcodeKey(country: string, typed: string): string {
  const compact = foldText(typed)
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  const letters = /^[A-Z]+(?=\d)/.exec(compact)?.[0];
  const isPrefix = letters && [country, OLD_PREFIXES[country]].includes(letters);
  const code = isPrefix ? compact.slice(letters.length) : compact;
  return SHORTENED[country]?.exec(code)?.[1] ?? code;
}

/** Equal for München, Munchen and Muenchen. */
export const townKey = (name: string) =>
  foldText(name)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/([aou])e+/g, '$1');

const QUALIFIER = /,| \(| (?:am|an der|im|in der|bei|ob der|aan den|aan de) /;
const SAINT = /\b(?:Saint|Sankt|Sint)(e?)\b/g;

/** The keys that find a town: each of its languages, with "St" for "Saint", and its short name. */
export function townKeys(names: string[]): string[] {
  const spellings = names
    .flatMap((name) => [name, ...name.split('/')])
    .flatMap((name) => [name, name.split(QUALIFIER)[0] ?? name])
    .flatMap((name) => [name, name.replace(SAINT, 'St$1')]);
  return [...new Set(spellings.map(townKey))].filter(Boolean);
}
