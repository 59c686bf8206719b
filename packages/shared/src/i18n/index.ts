import { createInstance, type TFunction } from 'i18next';
import * as areas from './messages';

export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];
export type Translate = TFunction;

export type Catalogue = { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

const catalogue = (language: Language) => ({
  translation: Object.fromEntries(Object.entries(areas).map(([area, words]) => [area, words[language]])),
});

export const i18n = createInstance();
void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: languages,
  resources: { en: catalogue('en'), es: catalogue('es') },
  initAsync: false,
  showSupportNotice: false,
  // React and the `html` tag escape what they show.
  interpolation: { escapeValue: false },
});

/** Words in one language, whatever the app is showing: for e-mails, receipts and API replies. */
export const translator = (language: Language): Translate => i18n.getFixedT(language);
