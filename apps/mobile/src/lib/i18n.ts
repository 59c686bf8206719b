import { i18n, languages, type Language } from '@keystand/shared';
import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { usePreferences } from './preferences';

/** The language to show, and the locale for dates and money: that language as the phone's region writes it. */
export function useLocale(): { language: Language; locale: string } {
  const chosen = usePreferences((preferences) => preferences.language);
  const deviceLocales = useLocales();
  const spoken = deviceLocales.flatMap(({ languageCode }) =>
    languages.filter((ours) => ours === languageCode),
  );
  const language = chosen === 'system' ? (spoken[0] ?? 'en') : chosen;
  const region = deviceLocales[0].regionCode;
  return { language, locale: region ? `${language}-${region}` : language };
}

/** Keeps the app's words in the language that Settings or the phone asks for. */
export function useFollowLanguage() {
  const { language } = useLocale();
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}
