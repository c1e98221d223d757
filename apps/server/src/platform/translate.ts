import type { TextValues } from '@swapshelf/contracts/errors';
import { locales, type Locale } from '@swapshelf/contracts/fields';
import { en } from '@swapshelf/texts/en';
import { enMail } from '@swapshelf/texts/en-mail';
import { createInstance } from 'i18next';

const i18n = createInstance();
await i18n.init({
  fallbackLng: 'en',
  resources: { en: { translation: { ...en, mail: enMail } } },
  // Sentences are plain text. Whatever writes HTML escapes them.
  interpolation: { escapeValue: false },
});

export type Translate = (key: string, values?: TextValues) => string;

export const translator =
  (locale: Locale): Translate =>
  (key, values = {}) =>
    i18n.t(key, { lng: locale, replace: values, count: values.count as number | undefined });

/** The first language in an Accept-Language header that we have texts for. */
export function preferredLocale(header = ''): Locale {
  const wanted = header.split(',').map((range) => range.trim().slice(0, 2).toLowerCase());
  return wanted.find((code): code is Locale => locales.includes(code as Locale)) ?? 'en';
}
