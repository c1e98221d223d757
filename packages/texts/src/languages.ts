// Written by `npm run build` from the language files in packages/texts/src.
export const languageNames = { en: 'English', de: 'Deutsch' };

export const translations = { de: () => import('./de.ts') };
