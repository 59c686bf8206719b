import { readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { resolve } from 'node:path';
import { withClient } from '../../dev/databases';
import { clientFor, dataOf } from '../support/client';
import { startServer } from '../support/server';
import { signInByMail } from '../support/sign-in';

const pathOf = (name) => resolve('tests/upgrade/release-0.1.0', name);
const textOf = (name) => readFileSync(pathOf(name), 'utf8');

export const recorded = (name) => JSON.parse(textOf(`${name}.json`));

const { recordedAt, environment, sites: siteIds, vehicles: vehicleIds } = recorded('installation');
export { recordedAt, siteIds, vehicleIds };

async function restore({ DATABASE_URL, PHOTO_DIR }) {
  await withClient(DATABASE_URL, (client) => client.query(textOf('database.sql')));
  await cp(pathOf('photos'), PHOTO_DIR, { recursive: true });
}

/** Today's server, started on what the release stored, with its clock stopped where the recording ended. */
export async function startUpgradedServer(options = {}) {
  const server = await startServer({ ...options, environment, beforeStart: restore });
  server.clock.stopAt(recordedAt);

  const clients = new Map();
  async function signedIn(email) {
    if (!clients.has(email)) {
      const { accessToken } = await signInByMail(server, email);
      clients.set(
        email,
        clientFor(server.url, () => accessToken),
      );
    }
    return clients.get(email);
  }
  const manager = await signedIn('mara@example.com');

  return {
    ...server,
    signedIn,
    manager,
    vehicle: (token) => dataOf(manager.get(`/vehicles/${vehicleIds[token]}`)),
    report: () => dataOf(manager.get('/reports/summary', { from: '2026-03-01', to: '2026-03-04' })),
  };
}
