import { randomUUID } from 'node:crypto';
import bcrypt from 'bcryptjs';
import Papa from 'papaparse';
import { UserEntity } from '../../apps/api/src/database/entities/users.entity';
import { dataOf } from './client';
import { connectBank, owing1210, payees } from './payments';

const PIN = '2468';
const approval = { note: 'Agreed with Mara', pin: PIN };
const ALL_DAYS = { from: '2020-01-01', to: '2099-01-01' };
const managerPinHash = bcrypt.hashSync(PIN, 4);

/** Readies a stand for every way of settling a stay, and gives the steps that put money on its books. */
export async function booksOf(server, stand) {
  const { site, manager, supervisor } = stand;
  await server.db.manager.update(UserEntity, manager.id, { managerPinHash });
  const bank = await connectBank(stand, payees.link);

  return {
    /** A release-requested stay. It owes 1210 unless `minutesAgo` says otherwise. */
    due: (fields = {}) => owing1210(stand, fields),
    startQr: (vehicle, person = supervisor) =>
      dataOf(person.post('/payments', { vehicleId: vehicle.id, method: 'qr' })),
    bankPays: bank.pay,
    bankFails: bank.fail,
    confirm: ({ id }, providerRef, fields = {}) =>
      supervisor.post(`/payments/${id}/confirm`, { providerRef, ...fields }),
    card: ({ id: vehicleId }, fields = {}, person = supervisor) =>
      person.post('/payments', { vehicleId, method: 'card', ...fields }),
    refund: ({ id }, fields, person = supervisor) =>
      person.post(`/payments/${id}/refund`, { method: 'cash', ...approval, ...fields }),
    changeMethod: ({ id }, fields, person = supervisor) =>
      person.post(`/payments/${id}/method`, { ...approval, ...fields }),
    payOut: (fields, person = supervisor) =>
      person.post('/payouts', { id: randomUUID(), siteId: site.id, ...approval, ...fields }),
    cancelPayout: ({ id }, fields = {}, person = supervisor) =>
      person.post(`/payouts/${id}/cancel`, { ...approval, ...fields }),
    setUp: (options) => dataOf(manager.patch(`/sites/${site.id}`, options)),
    report: (days = ALL_DAYS) => dataOf(manager.get('/reports/summary', { siteId: site.id, ...days })),
    exported: async (days = {}) =>
      Papa.parse((await manager.get('/vehicles/history/export', { siteId: site.id, ...days })).text, {
        header: true,
        skipEmptyLines: true,
      }).data,
    openFlags: async () =>
      (await allPages(manager, '/flags')).map(({ kind, amountMinor }) => `${kind} ${amountMinor}`).sort(),
    skip: (vehicle, fields = {}, person = supervisor) =>
      dataOf(
        person.post(`/vehicles/${vehicle.id}/skip`, {
          reason: 'Management guest',
          pin: PIN,
          expectedVersion: vehicle.version,
          ...fields,
        }),
      ),
    close: (fields = {}, person = supervisor) =>
      person.post('/cash-ups', {
        id: randomUUID(),
        siteId: site.id,
        floatMinor: 0,
        countedMinor: 0,
        ...fields,
      }),
  };
}

/** Every item of a paged list. */
export async function allPages(person, path, query = {}) {
  const { items, nextCursor } = await dataOf(person.get(path, query));
  return nextCursor ? [...items, ...(await allPages(person, path, { ...query, cursor: nextCursor }))] : items;
}

export const sumOf = (rows, name) => rows.reduce((sum, row) => sum + row[name], 0);
