import { getLocales } from 'expo-localization';

/** Language codes such as `de`, the preferred one first. */
export const deviceLanguages = () => getLocales().map(({ languageCode }) => languageCode);
