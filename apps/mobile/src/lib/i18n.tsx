import { i18n, languages, type Language } from '@keystand/shared';
import { useLocales } from 'expo-localization';
import { createContext, use, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { usePreferences } from './preferences';

const LocaleContext = createContext<{ language: Language; locale: string }>({ language: 'en', locale: 'en' });

/** The language being shown, and the locale for dates and money: that language as the phone's region writes it. */
export const useLocale = () => use(LocaleContext);

/** Keeps the app in the language that Settings, or else the phone, asks for. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const chosen = usePreferences((preferences) => preferences.language);
  const deviceLocales = useLocales();
  const spoken = deviceLocales.flatMap(({ languageCode }) =>
    languages.filter((ours) => ours === languageCode),
  );
  const language = chosen === 'system' ? (spoken[0] ?? 'en') : chosen;
  const region = deviceLocales[0].regionCode;
  const value = useMemo(
    () => ({ language, locale: region ? `${language}-${region}` : language }),
    [language, region],
  );

  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  return (
    <LocaleContext value={value}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}
