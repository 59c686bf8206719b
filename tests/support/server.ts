import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pino from 'pino';
import { createApp } from '../../apps/api/src/app';
import { readSettings } from '../../apps/api/src/config/settings';
import { closeContext, openContext } from '../../apps/api/src/shared/context';
import { createThrowAwayDatabase } from '../../dev/databases';
import { listen } from '../../dev/listen';
import { startMailbox } from '../../dev/mailbox/mailbox';

/** Runs with real time until it is moved or stopped. */
function movableClock() {
  let offset = 0;
  let stoppedAt;
  return {
    now: () => new Date((stoppedAt ?? Date.now()) + offset).toISOString(),
    advanceMinutes(minutes) {
      offset += minutes * 60_000;
    },
    stopAt(moment) {
      [stoppedAt, offset] = [Date.parse(moment), 0];
    },
    reset() {
      [stoppedAt, offset] = [undefined, 0];
    },
  };
}

/** The real API on a throw-away database, with a real SMTP mailbox and photos on disk. */
export async function startServer({ webDirectory = undefined, ports = {}, environment = {} } = {}) {
  const database = await createThrowAwayDatabase();
  const mailbox = await startMailbox();
  const photoDirectory = await mkdtemp(join(tmpdir(), 'keystand-photos-'));
  const http = await listen();
  const settings = readSettings({
    DATABASE_URL: database.url,
    JWT_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Keystand <keystand@example.com>',
    PUBLIC_URL: http.url,
    PHOTO_DIR: photoDirectory,
    ...environment,
  });
  const clock = movableClock();
  const context = await openContext(settings, pino({ level: process.env.LOG_LEVEL ?? 'silent' }), {
    clock,
    ...ports,
  });
  http.server.on('request', createApp(context, webDirectory));

  return {
    url: http.url,
    databaseUrl: database.url,
    photoDirectory,
    context,
    db: context.db,
    clock,
    mailbox,
    async stop() {
      await http.close();
      await closeContext(context);
      await Promise.all([
        mailbox.close(),
        database.drop(),
        rm(photoDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
