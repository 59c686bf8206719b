import pino from 'pino';
import { createApp } from '../../apps/api/src/app';
import { readSettings } from '../../apps/api/src/config/settings';
import { closeContext, openContext } from '../../apps/api/src/shared/context';
import { createInstallation } from '../../dev/installation';
import { listen } from '../../dev/listen';

// The API runs from source here, so the processes that it starts to read files and plates must load TypeScript too.
process.execArgv.push('--require', 'tsx/cjs');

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

/**
 * The real API on a throw-away database, with a real SMTP mailbox and photos on disk. `beforeStart` may fill
 * the empty database and photo folder first. Without `readsPlates`, no photo starts the reader's large process.
 */
export async function startServer({
  webDirectory = undefined,
  ports = {},
  environment = {},
  beforeStart = undefined,
  readsPlates = true,
} = {}) {
  const installation = await createInstallation();
  await beforeStart?.(installation.environment);
  const http = await listen();
  const settings = readSettings({ ...installation.environment, PUBLIC_URL: http.url, ...environment });
  const clock = movableClock();
  const context = await openContext(settings, pino({ level: process.env.LOG_LEVEL ?? 'silent' }), {
    clock,
    ...ports,
  });
  const app = createApp(context, webDirectory);
  http.server.on('request', (request, response) => {
    if (readsPlates || !request.url.endsWith('/plate-readings')) app(request, response);
    else request.resume().on('end', () => response.writeHead(404).end());
  });

  return {
    url: http.url,
    databaseUrl: settings.DATABASE_URL,
    photoDirectory: settings.PHOTO_DIR,
    context,
    db: context.db,
    clock,
    mailbox: installation.mailbox,
    async stop() {
      await http.close();
      await closeContext(context);
      await installation.remove();
    },
  };
}
