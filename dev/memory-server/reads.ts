import {
  canSee,
  customerName,
  dayInZone,
  driverSchema,
  feeHeldAt,
  HEARTBEAT_MS,
  historyEndpoints,
  isOnBoard,
  foldPlate,
  searchKey,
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
    [...memory.vehicles.values()].filter((vehicle) => vehicle.siteId === siteId);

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
        (!method || vehicle.settlement === method)
      );
    });
    return {
      items: items.sort((a, b) => String(b.handedOverAt).localeCompare(String(a.handedOverAt))),
      nextCursor: null,
    };
  });

  serve(vehicleEndpoints.read, ({ user, params }) => {
    const vehicle = vehicleFor(user, memory.visibleVehicle(user, params.id));
    const its = <T extends { vehicleId: string }>(records: Iterable<T>) =>
      [...records].filter(({ vehicleId }) => vehicleId === vehicle.id);
    return {
      ...vehicle,
      events: its(memory.events),
      ...(user.role === 'driver' ? NO_MONEY : memory.moneyOf(vehicle.id)),
      feeHeldAt: feeHeldAt(vehicle, memory.moneyOf(vehicle.id).payments, memory.now()),
      receiptNumber: null,
      documents: [],
      photos: its(memory.photos.values()).map(({ vehicleId, bytes, ...photo }) => photo),
      people: Object.fromEntries(memory.users.map(({ id, name }) => [id, name])),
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
