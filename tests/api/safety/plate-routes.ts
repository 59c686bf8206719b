import { makePhoto } from '../../support/photos';

export const plateRoutes = {
  'POST /sites/:id/plate-readings': [
    'supervisor',
    'site',
    async ({ site }) => ({
      params: { id: site.id },
      body: {},
      file: ['photo', await makePhoto({ width: 64, height: 48 }), 'car.jpg'],
    }),
  ],
};
