import { randomUUID } from 'node:crypto';

export const keyRoutes = {
  'POST /sites/:id/key-checks': [
    'supervisor',
    'site',
    async (stand) => {
      const { id, lastEventAt: at } = await stand.vehicleIn('parked');
      const keys = {
        found: [],
        missing: [{ id, lastEventAt: at }],
        extra: [{ token: '9', keyHook: 'H9', at }],
      };
      return {
        params: { id: stand.site.id },
        body: { id: randomUUID(), startedAt: at, finishedAt: at, ...keys },
      };
    },
  ],
  'GET /sites/:id/key-checks': ['supervisor', 'site', ({ site }) => ({ params: { id: site.id } })],
  'POST /vehicles/:id/collector': [
    'supervisor',
    'site',
    async (stand) => ({
      params: { id: (await stand.vehicleIn('parked')).id },
      body: { name: 'Bo Lee', proof: 'none', note: 'Known to the desk' },
    }),
  ],
};
