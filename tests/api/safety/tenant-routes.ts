import { dataOf } from '../../support/client';
import { addTenant, handOver, receptionPath, tenantBody } from '../../support/tenants';

const ofTenant = (body) => async (stand) => ({
  params: { id: (await addTenant(stand)).id },
  body: await body?.(stand),
});

const ofStay = (isValidated) => async (stand) => {
  const body = { tenantId: (await addTenant(stand)).id };
  const { id } = await stand.vehicleIn('claimed', isValidated ? body : {});
  return { params: { id }, body };
};

const atReception = (body) => async (stand) => {
  const tenant = await addTenant(stand);
  const visitor = await stand.vehicleIn('claimed', { tenantId: tenant.id });
  return {
    params: { secret: (await receptionPath(stand, tenant)).split('/').at(-1) },
    body: body?.(visitor),
  };
};

export const tenantRoutes = {
  'GET /r/:secret': ['anyone', 'own', atReception()],
  'POST /r/:secret': ['anyone', 'own', atReception(({ token, plate }) => ({ token, plate }))],
  'POST /r/:secret/queries': [
    'anyone',
    'own',
    atReception(({ id }) => ({ vehicleId: id, note: 'Not ours' })),
  ],
  'GET /tenants': ['manager', 'own', (stand) => addTenant(stand).then(() => ({}))],
  'POST /tenants': ['manager', 'organisation', (stand) => ({ body: tenantBody(stand) })],
  'PATCH /tenants/:id': [
    'manager',
    'organisation',
    ofTenant(({ site }) => ({ name: 'Initech', siteIds: [site.id] })),
  ],
  'POST /tenants/:id/merge': [
    'manager',
    'organisation',
    ofTenant(async (stand) => ({ intoId: (await addTenant(stand, { name: 'Globex' })).id })),
  ],
  'DELETE /tenants/:id': ['manager', 'organisation', ofTenant()],
  'POST /vehicles/:id/validation': ['supervisor', 'site', ofStay(false)],
  'POST /vehicles/:id/validation/removal': ['supervisor', 'site', ofStay(true)],
  'POST /vehicles/:id/validation/credit': [
    'manager',
    'site',
    async (stand) => {
      const tenantId = (await addTenant(stand)).id;
      const owing = await stand.vehicleIn('release_requested', { minutesAgo: 40, tenantId });
      return { params: { id: (await dataOf(handOver(stand, owing))).id }, body: { note: 'Not theirs' } };
    },
  ],
};
