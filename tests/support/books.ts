import { randomUUID } from 'node:crypto';
import bcrypt from 'bcryptjs';
import { UserEntity } from '../../apps/api/src/database/entities/users.entity';
import { dataOf } from './client';
import { connectBank, owing1210, payees } from './payments';

const PIN = '2468';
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
