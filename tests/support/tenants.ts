import { dataOf } from './client';

export const tenantBody = ({ site }, fields = {}) => ({
  name: 'Acme',
  siteIds: [site.id],
  visitorCover: { kind: 'all' },
  ...fields,
});

/** Acme, which covers all of its visitors' stays at the stand's site, unless the fields say otherwise. */
export const addTenant = (stand, fields = {}) =>
  dataOf(stand.manager.post('/tenants', tenantBody(stand, fields)));

export const validate = (person, vehicle, tenant, fields = {}) =>
  person.post(`/vehicles/${vehicle.id}/validation`, { tenantId: tenant.id, ...fields });

export const handOver = (stand, vehicle) => stand.move(vehicle, 'handed_over');

/** The link of a tenant's reception, as a path. */
export const receptionPath = async ({ manager }, tenant) =>
  new URL((await dataOf(manager.post(`/tenants/${tenant.id}/link`, {}))).url).pathname;
