import { randomUUID } from 'node:crypto';
import { addMs, billAt, DAY_MS, MINUTE_MS, vehicleStates } from '@keystand/shared';
import { SessionEntity } from '../../apps/api/src/database/entities/auth.entity';
import { OrganisationEntity } from '../../apps/api/src/database/entities/organisations.entity';
import { ServiceEntity } from '../../apps/api/src/database/entities/services.entity';
import { SiteEntity } from '../../apps/api/src/database/entities/sites.entity';
import { TariffEntity } from '../../apps/api/src/database/entities/tariffs.entity';
import { UserEntity } from '../../apps/api/src/database/entities/users.entity';
import { signAccessToken } from '../../apps/api/src/shared/access';
import { standardTariff } from '../../dev/demo/tariff';
import { clientFor, dataOf } from './client';
import { makePhoto } from './photos';

/**
 * A fresh organisation with one site (zones A and B), one service on the standard tariff, a manager, a
 * supervisor and an available driver. Each person is a user record and a signed-in API client in one.
 */
export async function createStand(
  server,
  { currency = 'INR', timezone = 'Asia/Kolkata', tariff: changes = {} } = {},
) {
  const save = (entity, row) => server.db.manager.save(entity, row);
  const organisation = await save(OrganisationEntity, {
    name: 'Harbour Estates',
    currency,
    taxId: 'TAX-4471',
    language: 'en',
    createdAt: server.clock.now(),
  });
  const orgId = organisation.id;
  const tariff = await save(TariffEntity, { orgId, name: 'Standard', ...standardTariff, ...changes });

  async function addSite(name, fields = {}) {
    const site = await save(SiteEntity, {
      orgId,
      name,
      zones: ['A', 'B'],
      timezone,
      active: true,
      ...fields,
    });
    const service = await save(ServiceEntity, {
      siteId: site.id,
      name: 'Valet',
      tariffId: tariff.id,
      customerTypes: ['visitor', 'employee'],
    });
    return { site, service };
  }
  const { site, service } = await addSite('Tower A');

  async function addPerson(role, name, fields = {}) {
    const email = `${role}.${randomUUID().slice(0, 8)}@example.com`;
    const user = await save(UserEntity, {
      orgId,
      name,
      email,
      role,
      siteIds: [site.id],
      onDuty: true,
      available: true,
      ...fields,
    });
    const lastSeenAt = server.clock.now();
    const expiresAt = addMs(lastSeenAt, 90 * DAY_MS);
    const session = await save(SessionEntity, { userId: user.id, generation: 0, lastSeenAt, expiresAt });
    const accessToken = () => signAccessToken(server.context, session);
    return { ...user, accessToken, ...clientFor(server.url, accessToken) };
  }
  const manager = await addPerson('manager', 'Mara Quinn');
  const supervisor = await addPerson('supervisor', 'Sam Okafor');
  const driver = await addPerson('driver', 'Dev Patel');

  let claims = 0;
  const claimBody = (fields = {}) => ({
    siteId: site.id,
    serviceId: service.id,
    token: `T${++claims}`,
    plate: `KA 01 ${1000 + claims}`,
    make: 'Honda',
    colour: 'Blue',
    customerType: 'visitor',
    visitorName: 'Ann Lee',
    ...fields,
  });
  const move = (vehicle, to, fields = {}, person = supervisor) =>
    person.post(`/vehicles/${vehicle.id}/transition`, { to, expectedVersion: vehicle.version, ...fields });
  const payCash = (vehicle, fields = {}, person = supervisor) =>
    person.post('/payments', {
      vehicleId: vehicle.id,
      method: 'cash',
      receivedMinor: billAt(vehicle, server.clock.now()).totalMinor,
      ...fields,
    });

  const arrive = (vehicle, person = supervisor) =>
    dataOf(person.post(`/vehicles/${vehicle.id}/fetch`, { status: 'at_desk' }));

  const steps = [
    (vehicle) => dataOf(move(vehicle, 'in_route', { driverId: driver.id })),
    (vehicle) => dataOf(move(vehicle, 'parked', { location: 'A', bay: '7' })),
    (vehicle) => dataOf(move(vehicle, 'release_requested')),
    async (vehicle) => (await dataOf(payCash(await arrive(vehicle)))).vehicle,
  ];

  return {
    organisation,
    site,
    service,
    tariff,
    manager,
    supervisor,
    driver,
    addSite,
    addPerson,
    claimBody,
    move,
    payCash,
    arrive,
    /** A vehicle taken through the API to a state. Other fields go on the claim. */
    async vehicleIn(state, { minutesAgo = 0, ...fields } = {}) {
      const occurredAt = addMs(server.clock.now(), -minutesAgo * MINUTE_MS);
      let vehicle = await dataOf(supervisor.post('/vehicles', claimBody({ occurredAt, ...fields })));
      while (vehicle.state !== state) vehicle = await steps[vehicleStates.indexOf(vehicle.state)](vehicle);
      return vehicle;
    },
    addPhoto: async (vehicle, { person = supervisor, stage = 'claim', ...fields } = {}) =>
      dataOf(
        person
          .post(`/vehicles/${vehicle.id}/photos`)
          .field({ stage, ...fields })
          .attach('photo', await makePhoto(), 'car.jpg'),
      ),
    read: (vehicle) => dataOf(manager.get(`/vehicles/${vehicle.id}`)),
    board: (person = supervisor) => dataOf(person.get('/vehicles', { siteId: site.id })),
    flagsOf: (vehicle) =>
      server.db.query('SELECT * FROM flags WHERE "vehicleId" = $1 ORDER BY at, kind', [vehicle.id]),
  };
}
