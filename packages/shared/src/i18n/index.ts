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

const MOST_REMEMBERED = 5000;

/** i18next takes a dozen steps to word a message, and a screen asks for the same ones each time it is drawn. */
function remembering(translate: (key: string, values?: object) => string) {
  const worded = new Map<string, string>();
  return (key: string, values?: object) => {
    const asked = values ? key + JSON.stringify(values) : key;
    if (worded.size > MOST_REMEMBERED) worded.clear();
    if (!worded.has(asked)) worded.set(asked, translate(key, values));
    return worded.get(asked);
  };
}

/** Words in one language, whatever the app is showing: for e-mails, receipts and API replies. */
export const translator = (language: Language) => remembering(i18n.getFixedT(language) as never) as Translate;
