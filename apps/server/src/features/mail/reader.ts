import type { Locale } from '@swapshelf/contracts/fields';
import { translator } from '../../platform/translate.ts';
import type { Reader } from './letter.ts';

export const readerOf = (person: { locale: Locale; time_zone?: string | null }): Reader => ({
  t: translator(person.locale),
  locale: person.locale,
  timeZone: person.time_zone ?? 'Europe/Berlin',
});
