import { createSecretKey } from 'node:crypto';
import { z } from 'zod';

const schema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  // jsonwebtoken would otherwise rebuild the key for every token, at many times the cost of the check.
  JWT_SECRET: z
    .string()
    .min(32)
    .transform((secret) => createSecretKey(secret, 'utf8')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  PHOTO_DIR: z.string().min(1),
});

export type Settings = z.output<typeof schema>;

export const readSettings = (environment: Record<string, string | undefined>): Settings =>
  schema.parse(environment);
