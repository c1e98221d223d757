import { locales, type Locale } from '@swapshelf/contracts/fields';
import { translations } from '@swapshelf/texts/languages';
import { create } from 'zustand';
import { deviceLanguages } from '../platform/device-languages';
import { storage } from '../platform/storage';
import { i18n } from './i18n';

const STORAGE_KEY = 'language';

export type LanguageChoice = Locale | 'device';

export const useLanguage = create<{ choice: LanguageChoice; language: Locale }>(() => ({
  choice: 'device',
  language: 'en',
}));

const supported = (code: string | null) => locales.find((locale) => locale === code);

function deviceLanguage() {
  return deviceLanguages().flatMap((code) => supported(code) ?? [])[0] ?? 'en';
}

async function apply(choice: LanguageChoice) {
  const language = choice === 'device' ? deviceLanguage() : choice;
  // English is built in. Any other language is fetched only by those who read it.
  if (language !== 'en') {
    const { texts } = await translations[language]();
    i18n.addResourceBundle(language, 'translation', texts);
  }
  await i18n.changeLanguage(language);
  useLanguage.setState({ choice, language });
  if (typeof document !== 'undefined') document.documentElement.lang = language;
}

export async function restoreLanguage() {
  await apply(supported(await storage.getItem(STORAGE_KEY)) ?? 'device');
}

export async function chooseLanguage(choice: LanguageChoice) {
  await apply(choice);
  await storage.setItem(STORAGE_KEY, choice);
}
