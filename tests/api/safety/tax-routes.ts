const paidStay = (stand) => stand.vehicleIn('handed_over', { minutesAgo: 40 });

export const taxRoutes = {
  'PUT /vehicles/:id/buyer': [
    'supervisor',
    'site',
    async (stand) => ({
      params: { id: (await paidStay(stand)).id },
      body: { name: 'Acme Ltd', taxId: 'GB 99', address: '1 Quay Street' },
    }),
  ],
  'GET /reports/tax-register': [
    'manager',
    'site',
    async (stand) => ({
      query: { siteId: (await paidStay(stand)).siteId, from: '2020-01-01', to: '2099-01-01' },
    }),
  ],
};
