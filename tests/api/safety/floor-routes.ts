export const floorRoutes = {
  'POST /vehicles/:id/shown': [
    'driver',
    'site',
    async (stand) => {
      const { id, lastEventAt } = await stand.vehicleIn('in_route');
      return { params: { id }, body: { lastEventAt } };
    },
  ],
  'GET /sites/:id/places': [
    'driver',
    'site',
    async (stand) => ({ params: { id: (await stand.vehicleIn('parked')).siteId } }),
  ],
};
