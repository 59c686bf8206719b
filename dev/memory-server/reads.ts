import {
  canSee,
  customerName,
  dayInZone,
  driverSchema,
  feeHeldAt,
  HEARTBEAT_MS,
  historyEndpoints,
  isHandover,
  isOnBoard,
  foldPlate,
  peopleNamedBy,
  searchKey,
  settlementsOf,
  streamEndpoints,
  ticketUrl,
  type User,
  type Vehicle,
  vehicleEndpoints,
  vehicleFor,
} from '@keystand/shared';
import { NO_MONEY } from '../../apps/api/src/modules/ledger/ledger.repository';
import { frame, frameFor } from '../../apps/api/src/modules/stream/stream.service';
import { type Memory, worksAt } from './memory';
import type { Serve } from './serve';

/** The board, History, a vehicle's detail and the stream. */
export function serveReads(serve: Serve, memory: Memory, publicUrl: string) {
  const vehiclesAt = (siteId: string) =>
    [...memory.vehicles.values()]
      .filter((vehicle) => vehicle.siteId === siteId)
      .sort((a, b) => a.claimedAt.localeCompare(b.claimedAt));
  const namesOf = (ids: (string | null)[]) =>
    memory.users.filter(({ id }) => ids.includes(id)).map(({ id, name }) => [id, name] as const);

  serve(vehicleEndpoints.board, ({ user, query }) =>
    vehiclesAt(memory.siteFor(user, query.siteId).id)
      .filter((vehicle) => isOnBoard(vehicle) && canSee(user, vehicle))
      .map((vehicle) => vehicleFor(user, vehicle)),
  );

  serve(historyEndpoints.list, ({ user, query }) => {
    const { siteId, from = '', to = '9999', token = '', plate = '', name = '', method } = query;
    const { timezone } = memory.siteFor(user, siteId);
    const items = vehiclesAt(siteId).filter((vehicle) => {
      const moments = vehicle.handedOverAt ? [vehicle.claimedAt, vehicle.handedOverAt] : [];
      return (
        moments.map((at) => dayInZone(at, timezone)).some((day) => day >= from && day <= to) &&
        vehicle.token.startsWith(searchKey(token)) &&
        foldPlate(vehicle.plate).includes(foldPlate(plate)) &&
        name.split(' ').every((word) => searchKey(customerName(vehicle)).includes(searchKey(word))) &&
        (!method || settlementsOf(vehicle).includes(method))
      );
    });
    const handovers = memory.events.filter(
      (event) => isHandover(event) && items.some(({ id }) => id === event.vehicleId),
    );
    return {
      items: items.sort((a, b) => String(b.handedOverAt).localeCompare(String(a.handedOverAt))),
      nextCursor: null,
      cashiers: Object.fromEntries(
        handovers.flatMap(({ vehicleId, byUserId }) =>
          namesOf([byUserId]).map(([, cashier]) => [vehicleId, cashier]),
        ),
      ),
    };
  });

  serve(vehicleEndpoints.read, ({ user, params }) => {
    const vehicle = vehicleFor(user, memory.visibleVehicle(user, params.id));
    const its = <T extends { vehicleId: string }>(records: Iterable<T>) =>
      [...records].filter(({ vehicleId }) => vehicleId === vehicle.id);
    const events = its(memory.events);
    const photos = its(memory.photos.values()).map(({ vehicleId, bytes, ...photo }) => photo);
    const money = user.role === 'driver' ? NO_MONEY : memory.moneyOf(vehicle.id);
    return {
      ...vehicle,
      ...money,
      events,
      photos,
      feeHeldAt: feeHeldAt(vehicle, memory.moneyOf(vehicle.id).payments, memory.now()),
      receiptNumber: null,
      documents: [],
      people: Object.fromEntries(namesOf(peopleNamedBy(vehicle, events, [...photos, ...money.payments]))),
      ticketUrl: vehicle.ticketSecret && ticketUrl(publicUrl, vehicle.ticketSecret),
    };
  });

  serve(streamEndpoints.site, ({ user, params, res }) => {
    const siteId = memory.siteFor(user, params.id).id;
    const send = (text: string | undefined) => text && res.write(text);
    const onVehicle = (vehicle: Vehicle, before: Vehicle | undefined) =>
      vehicle.siteId === siteId &&
      send(frameFor(user, { kind: 'vehicle', siteId, vehicle, before: before ?? null }));
    const onDriver = (driver: User) =>
      worksAt(driver, siteId) &&
      send(frameFor(user, { kind: 'driver', siteId, driver: driverSchema.parse(driver) }));
    const heartbeat = setInterval(() => send(frame('heartbeat', {})), HEARTBEAT_MS);

    memory.changes.on('vehicle', onVehicle).on('driver', onDriver);
    res.on('close', () => {
      clearInterval(heartbeat);
      memory.changes.off('vehicle', onVehicle).off('driver', onDriver);
    });
    res.type(streamEndpoints.site.media);
    send(frame('ready', {}));
  });
}
