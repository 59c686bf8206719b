import { type Language, languages, type Translate, translator } from '@keystand/shared';
import type { Request } from 'express';

export interface Reader {
  language: Language;
  locale: string;
  t: Translate;
}

/** The browser's language where we have it, else the organisation's. Dates and money follow its region. */
export function readerOf(req: Request, fallback: Language): Reader {
  const language = (req.acceptsLanguages(fallback, ...languages) || fallback) as Language;
  const regional = req
    .acceptsLanguages()
    .find((tag) => tag.startsWith(language) && /^..-[a-z]{2}$/i.test(tag));
  return { language, locale: regional ?? language, t: translator(language) };
}
