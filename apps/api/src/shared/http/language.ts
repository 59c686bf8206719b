import { type Language, languages } from '@keystand/shared';
import type { Request } from 'express';

export const languageOf = (req: Request) => (req.acceptsLanguages(...languages) || 'en') as Language;
