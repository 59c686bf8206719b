import { randomUUID } from 'node:crypto';
import { dataOf } from '../../support/client';
import { addPass, PASS_PLATE, setPassPrice } from '../../support/passes';

const finishedStay = async (stand) => ({
  body: { vehicleIds: [(await stand.vehicleIn('handed_over', { minutesAgo: 40 })).id] },
});

async function lapsedPlate(stand) {
  await setPassPrice(stand);
  await addPass(stand, { firstDay: '2026-02-01', lastDay: '2026-02-28' });
  return { search: PASS_PLATE };
}

export const activityRoutes = {
  'GET /activity': [
    'manager',
    'own',
    async ({ manager, tariff }) => {
      await dataOf(manager.patch(`/tariffs/${tariff.id}`, { graceMinutes: 600 }));
      return { query: { subject: 'tariff', from: '2020-01-01', timezone: 'Asia/Kolkata' } };
    },
  ],
  'GET /activity/subjects': [
    'manager',
    'own',
    async ({ manager, tariff }) => {
      await dataOf(manager.patch(`/tariffs/${tariff.id}`, { graceMinutes: 600 }));
      return {};
    },
  ],
  'POST /flags/close': [
    'manager',
    'site',
    async ({ manager, supervisor, site }) => {
      await dataOf(
        supervisor.post('/cash-ups', { id: randomUUID(), siteId: site.id, floatMinor: 0, countedMinor: 1 }),
      );
      const { items } = await dataOf(manager.get('/flags'));
      return { body: { ids: items.map(({ id }) => id), note: 'Seen' } };
    },
  ],
  'GET /erasures/stays': [
    'manager',
    'own',
    (stand) => finishedStay(stand).then(() => ({ query: { search: 'Ann Lee' } })),
  ],
  'POST /erasures': ['manager', 'site', finishedStay],
  'GET /erasures/passes': ['manager', 'own', async (stand) => ({ query: await lapsedPlate(stand) })],
  'POST /erasures/passes': ['manager', 'own', async (stand) => ({ body: await lapsedPlate(stand) })],
  'GET /erasures': [
    'driver',
    'own',
    async (stand) => {
      await dataOf(stand.manager.post('/erasures', (await finishedStay(stand)).body));
      return { query: { after: '2020-01-01T00:00:00Z' } };
    },
  ],
};
