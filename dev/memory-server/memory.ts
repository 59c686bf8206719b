import { EventEmitter } from 'node:events';
import {
  canSee,
  type Employee,
  EMPTY_LEDGER,
  isAssignable,
  type Ledger,
  type Organisation,
  type Outcome,
  type PaymentCode,
  paymentsOf,
  type Photo,
  Refusal,
  type SiteWithServices,
  type StateEvent,
  type User,
  type Vehicle,
} from '@keystand/shared';

export type Member = User & { pinHash?: string };

/** What Admin would have set up. */
export interface World {
  organisation: Organisation;
  sites: SiteWithServices[];
  users: Member[];
  employees: Employee[];
}

export function found<T>(record: T | undefined) {
  if (!record) throw new Refusal('not_found');
  return record;
}

export const worksAt = (user: User, siteId: string) =>
  user.role === 'manager' || user.siteIds.includes(siteId);

/** What the real server keeps in PostgreSQL. */
export function createMemory(world: World) {
  const vehicles = new Map<string, Vehicle>();
  const codes = new Map<string, PaymentCode>();
  const ledgers = new Map<string, Ledger>();
  const photos = new Map<string, Photo & { vehicleId: string; bytes: Buffer }>();
  const events: StateEvent[] = [];
  const changes = new EventEmitter<{
    vehicle: [Vehicle, Vehicle | undefined];
    driver: [User];
  }>().setMaxListeners(0);
  const now = () => new Date().toISOString();

  function siteFor(user: User, siteId: string) {
    const site = found(world.sites.find(({ id }) => id === siteId));
    if (!worksAt(user, siteId)) throw new Refusal('forbidden');
    return site;
  }

  const isLeftByFetcher = ({ stillToArrive, driverId }: Vehicle) =>
    stillToArrive && world.users.some(({ id, onDuty }) => id === driverId && !onDuty);

  function visibleVehicle(user: User, id: string) {
    const vehicle = found(vehicles.get(id));
    siteFor(user, vehicle.siteId);
    if (!canSee(user, vehicle) && !isLeftByFetcher(vehicle)) throw new Refusal('forbidden');
    return vehicle;
  }

  function moneyOf(vehicleId: string) {
    const ledger = ledgers.get(vehicleId) ?? EMPTY_LEDGER;
    const shown = [...codes.values()].filter((code) => code.vehicleId === vehicleId);
    return { ledger, payments: paymentsOf(vehicleId, ledger, shown, now()) };
  }

  function save({
    vehicle,
    events: drafts,
    lines = [],
    movements = [],
  }: Pick<Outcome, 'vehicle' | 'events'> & Partial<Ledger>) {
    const holdsToken = (other: Vehicle) =>
      other.state !== 'handed_over' && other.siteId === vehicle.siteId && other.token === vehicle.token;
    if (
      holdsToken(vehicle) &&
      [...vehicles.values()].some((other) => other.id !== vehicle.id && holdsToken(other))
    ) {
      throw new Refusal('token_in_use');
    }
    const before = vehicles.get(vehicle.id);
    vehicles.set(vehicle.id, vehicle);
    for (const draft of drafts) events.push({ ...draft, id: String(events.length + 1), recordedAt: now() });
    const { ledger } = moneyOf(vehicle.id);
    ledgers.set(vehicle.id, {
      lines: [...ledger.lines, ...lines],
      movements: [...ledger.movements, ...movements],
    });
    changes.emit('vehicle', vehicle, before);
  }

  function canTakeJob(driverId: string | null | undefined, siteId: string) {
    if (!driverId) return false;
    const user = found(world.users.find(({ id }) => id === driverId));
    return user.role === 'driver' && worksAt(user, siteId) && isAssignable(user);
  }

  return {
    ...world,
    vehicles,
    codes,
    moneyOf,
    photos,
    events,
    changes,
    now,
    siteFor,
    visibleVehicle,
    save,
    canTakeJob,
    isLeftByFetcher,
  };
}

export type Memory = ReturnType<typeof createMemory>;
