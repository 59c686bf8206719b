import { createSecretKey } from 'node:crypto';
import dotenv from 'dotenv';
import { z } from 'zod';

type Environment = Record<string, string | undefined>;

const port = z.coerce.number('must be a port number').int().min(0).max(65_535);
const webAddress = z.url({
  protocol: /^https?$/,
  error: 'must be an address such as https://valet.example.com',
});
const origin = webAddress
  .transform((address) => new URL(address))
  .refine(({ href, origin }) => href === `${origin}/`, 'must name a host alone, with no path')
  .transform((address) => address.origin);
const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((items) => items.split(',').map((one) => one.trim()))
    .pipe(z.array(item));
const proxy = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list addresses, subnets, loopback, linklocal or uniquelocal',
);

const database = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const server = database.extend({
  PORT: port.default(4000),
  // jsonwebtoken would otherwise rebuild the key for every token, at many times the cost of the check.
  JWT_SECRET: z
    .string()
    .min(32, 'must be at least 32 random characters')
    .transform((secret) => createSecretKey(secret, 'utf8')),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an address such as smtps://user:password@mail.example.com',
  }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an e-mail address'),
  PUBLIC_URL: origin,
  TRUST_PROXY: listOf(proxy).default(['loopback']),
  CORS_ORIGINS: listOf(origin).optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
});

const withDisk = server.extend({ PHOTO_DIR: z.string() });
const withBucket = server.extend({
  S3_BUCKET: z.string(),
  S3_ENDPOINT: webAddress,
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export type BucketSettings = z.output<typeof withBucket>;
export type Settings = z.output<typeof withDisk> | BucketSettings;

/** Names every setting that is missing or wrong, and never its value. A blank one is missing. */
function parse<Schema extends z.ZodObject>(schema: Schema, environment: Environment) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in given ? message : 'is missing'}`;
  });
  throw new Error([...new Set(faults)].join('\n'));
}

/** The process's environment, and below it a `.env` file in the working directory. */
export function loadEnvironment(): Environment {
  dotenv.config({ quiet: true });
  return process.env;
}

export const readSettings = (environment: Environment): Settings =>
  environment.S3_BUCKET ? parse(withBucket, environment) : parse(withDisk, environment);

export const readDatabaseUrl = (environment: Environment) => parse(database, environment).DATABASE_URL;

/** For a setting that reads well but names something that does not work. */
export const blameSetting =
  (name: string) =>
  (cause: NodeJS.ErrnoException): never => {
    throw new Error(`${name} does not work: ${cause.message || cause.code}`, { cause });
  };
