import { randomUUID } from 'node:crypto';
import bcrypt from 'bcryptjs';
import { SiteEntity } from '../../apps/api/src/modules/sites/sites.entity';
import { UserEntity } from '../../apps/api/src/modules/users/users.entity';
import { sendNotice } from '../../dev/bank/notices';
import { dataOf } from './client';

const PIN = '2468';
const managerPinHash = bcrypt.hashSync(PIN, 4);

/** Readies a stand for every way of settling a stay, and gives the steps that put money on its books. */
export async function booksOf(server, { organisation: { currency }, site, manager, supervisor, vehicleIn }) {
  const payee = { scheme: 'link', template: 'https://pay.example/?amount={amount}&ref={reference}' };
  await server.db.manager.update(SiteEntity, site.id, { payee });
  await server.db.manager.update(UserEntity, manager.id, { managerPinHash });
  const bank = await dataOf(manager.get('/bank/connection'));

  return {
    /** A release-requested stay. It owes 1210 unless `minutesAgo` says otherwise. */
    due: (fields = {}) => vehicleIn('release_requested', { minutesAgo: 130, ...fields }),
    startQr: (vehicle, person = supervisor) =>
      dataOf(person.post('/payments', { vehicleId: vehicle.id, method: 'qr' })),
    async bankPays({ reference, amountMinor }) {
      const reply = await sendNotice(bank, {
        type: 'payment.paid',
        data: { reference, amountMinor, currency, providerRef: randomUUID() },
      });
      if (!reply.ok) throw new Error(`The webhook answered ${await reply.text()}`);
    },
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
