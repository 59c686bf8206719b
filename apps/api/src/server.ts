import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApp } from './app';
import { blameSetting, loadEnvironment, readSettings } from './config/settings';
import { startJobs } from './jobs';
import { closeContext, openContext } from './shared/context';
import { drain, listen } from './shared/http/listener';
import { createLog } from './shared/log';
import { createMetricsApp } from './shared/metrics';

const WEB_BUILD = join(__dirname, '../../mobile/dist');
const GRACE_MS = 8000;

async function main() {
  const settings = readSettings(loadEnvironment());
  const { PORT, METRICS_PORT, METRICS_HOST } = settings;
  const log = createLog(settings.LOG_LEVEL);
  // Node's own report would print every field of the error, a query's values included.
  process.on('uncaughtException', (error) => {
    log.fatal({ err: error }, 'Crashed');
    process.exit(1);
  });

  const context = await openContext(settings, log);
  const jobs = await startJobs(context);
  const webDirectory = existsSync(join(WEB_BUILD, 'index.html')) ? WEB_BUILD : undefined;
  const metrics = METRICS_PORT
    ? await listen(createMetricsApp(context), METRICS_PORT, METRICS_HOST).catch(blameSetting('METRICS_PORT'))
    : undefined;
  const server = await listen(createApp(context, webDirectory), PORT).catch(blameSetting('PORT'));
  log.info({ address: server.address(), servesWebApp: webDirectory !== undefined }, 'Keystand is listening');

  const signal = await new Promise((stop) => process.on('SIGTERM', stop).on('SIGINT', stop));
  log.info({ signal }, 'Stopping');
  const stopped = Promise.all([
    drain(server, GRACE_MS),
    metrics && drain(metrics, GRACE_MS),
    // This ends the streams, whose phones reconnect to another server.
    context.feed.close(),
    jobs.stop({ timeout: GRACE_MS }),
  ]).then(() => closeContext(context));
  // A connection that has gone silent never confirms that it is closed.
  await Promise.race([stopped, sleep(GRACE_MS + 1000)]);
}

main().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(`Keystand has stopped:\n${error.message}`);
    process.exit(1);
  },
);
