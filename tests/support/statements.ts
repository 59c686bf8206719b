import { dayInZone, monthOf } from '@keystand/shared';
import { dataOf } from './client';
import { handOver } from './tenants';

/** A visitor who leaves now, after a stay of 1100 + 110 that the tenant covers. */
export async function billedStay(stand, tenant, fields = {}) {
  const { id, version } = await stand.vehicleIn('claimed', {
    minutesAgo: 130,
    tenantId: tenant.id,
    ...fields,
  });
  const early = { reason: 'guest_returned', expectedVersion: version };
  return dataOf(handOver(stand, await dataOf(stand.supervisor.post(`/vehicles/${id}/early-return`, early))));
}

export const monthOfStay = ({ site }, { handedOverAt }) => monthOf(dayInZone(handedOverAt, site.timezone));

export const issue = ({ manager, site }, month, fields = {}) =>
  manager.post('/statements', { siteId: site.id, month, ...fields });

export const statementOf = ({ manager, site }, tenant, month) =>
  dataOf(manager.get(`/tenants/${tenant.id}/statement`, { siteId: site.id, month }));

export const monthEndOf = ({ manager, site }, month = undefined) =>
  dataOf(manager.get('/statements', { siteId: site.id, month }));

export const payStatement = ({ manager }, { issued }, amountMinor, fields = {}) =>
  manager.post(`/statements/${issued.id}/payments`, { amountMinor, method: 'transfer', ...fields });
