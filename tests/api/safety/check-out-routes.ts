export const checkOutRoutes = {
  'POST /tickets/look-up': [
    'supervisor',
    'organisation',
    async (stand) => ({ body: { secret: (await stand.vehicleIn('parked')).ticketSecret } }),
  ],
  'GET /queues': ['manager', 'own', (stand) => stand.vehicleIn('release_requested').then(() => ({}))],
};
