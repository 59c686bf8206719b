import { execFile } from 'node:child_process';
import { setTimeout as pause } from 'node:timers/promises';
import { readSettings } from '../../../apps/api/src/config/settings';
import { openDatabase } from '../../../apps/api/src/database/data-source';
import { systemClock } from '../../../apps/api/src/shared/ports/clock';
import { createInstallation } from '../../../dev/installation';
import { listen } from '../../../dev/listen';
import { createStand } from '../../support/stand';

/** A throw-away installation for each test of a file, on which the built server runs as a process. */
export function installationForEachTest() {
  const installed = {};
  let db;
  beforeEach(async () => {
    const installation = await createInstallation();
    const { environment } = installation;
    const connect = async () => (db ??= await openDatabase(environment.DATABASE_URL));
    Object.assign(installed, installation, {
      connect,
      query: async (sql, values) => (await connect()).query(sql, values),
      start: (settings) => installation.startProcess(undefined, settings),
      async standOn({ url }) {
        const context = { settings: readSettings(environment), clock: systemClock };
        return createStand({ url, db: await connect(), clock: systemClock, context });
      },
      /** Runs a built command to its end. */
      run: (command, args = [], settings = {}) =>
        new Promise((resolve) => {
          const env = { ...process.env, ...environment, PORT: '0', ...settings };
          execFile(
            process.execPath,
            [`apps/api/dist/${command}.js`, ...args],
            { env, timeout: 50_000 },
            (error, out, err) => resolve({ exitCode: error?.code ?? 0, output: out + err }),
          );
        }),
    });
  });
  afterEach(async () => {
    await db?.destroy();
    db = undefined;
    await installed.remove();
  });
  return installed;
}

/** Waits for something that happens in another process. */
export async function until(hasHappened) {
  const deadline = Date.now() + 50_000;
  while (!(await hasHappened())) {
    if (Date.now() > deadline) throw new Error(`Never happened: ${hasHappened}`);
    await pause(25);
  }
}

/** The status that an address answers with, or 0 where nothing listens. */
export const statusAt = (url) =>
  fetch(url).then(
    ({ status }) => status,
    () => 0,
  );

export async function freePorts(length) {
  const listeners = await Promise.all(Array.from({ length }, () => listen()));
  await Promise.all(listeners.map(({ close }) => close()));
  return listeners.map(({ url }) => new URL(url).port);
}
