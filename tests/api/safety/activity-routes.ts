import { dataOf } from '../../support/client';

export const activityRoutes = {
  'GET /activity': [
    'manager',
    'own',
    async ({ manager, tariff }) => {
      await dataOf(manager.patch(`/tariffs/${tariff.id}`, { graceMinutes: 600 }));
      return { query: { subject: 'tariff', from: '2020-01-01', timezone: 'Asia/Kolkata' } };
    },
  ],
};
