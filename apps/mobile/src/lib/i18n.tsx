import { i18n, languages, translator, type Language } from '@keystand/shared';
import { useLocales } from 'expo-localization';
import { createContext, use, useLayoutEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { usePreferences } from './preferences';

const translationFor = (language: Language, region: string | null) => ({
  t: translator(language),
  language,
  locale: region ? `${language}-${region}` : language,
});

const LanguageContext = createContext(translationFor('en', null));

/** The words and language being shown, and the locale for dates and money: that language as the phone's region writes it. */
export const useTranslation = () => use(LanguageContext);

/** Keeps the app in the language that Settings, or else the phone, asks for. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const chosen = usePreferences((preferences) => preferences.language);
  const deviceLocales = useLocales();
  const supported = deviceLocales.flatMap(({ languageCode }) =>
    languages.filter((ours) => ours === languageCode),
  );
  const language = chosen === 'system' ? (supported[0] ?? 'en') : chosen;
  const region = deviceLocales[0].regionCode;
  const value = translationFor(language, region);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return <LanguageContext value={value}>{children}</LanguageContext>;
}
