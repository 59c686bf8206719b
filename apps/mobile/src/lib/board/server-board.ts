import { isNewer, isOnBoard, type Vehicle, vehicleEndpoints, coalesced } from '@keystand/shared';
import { createStore } from 'zustand/vanilla';
import type { Api } from '../api/client';
import { createSignal } from '../signal';
import type { Cache } from '../storage/types';
import { type CachedVehicle, upgradeVehicle } from './upgrade-vehicle';

const SITES_KEPT = 3;
const DEPARTED_KEPT = 50;

/** The version of a vehicle that a load found missing: it left at some version that we never saw. */
const UNKNOWN_VERSION = Infinity;

export interface StoredBoard {
  vehicles: CachedVehicle[];
  /** The sites that have been loaded, the latest first. */
  siteIds: string[];
}

export interface BoardPorts {
  api: Api;
  cache: Cache<StoredBoard>;
  siteId(): string | null;
  saveDelayMs: number;
}

interface BoardState {
  vehicles: ReadonlyMap<string, Vehicle>;
  siteIds: string[];
  error: unknown;
}

const byId = (vehicles: Vehicle[]) => new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));

/** The server's vehicles as this phone last heard of them, whether by a load, the stream or a reply. */
export function createServerBoard({ api, cache, siteId, saveDelayMs }: BoardPorts) {
  const store = createStore<BoardState>(() => ({ vehicles: new Map(), siteIds: [], error: null }));
  const changes = createSignal<[vehicle: Vehicle, before: Vehicle | undefined]>();
  const departures = createSignal<[last: Vehicle]>();
  const leftAtVersion = new Map<string, number>();
  const receivedDuringLoad = new Set<string>();
  let saving: Promise<void> | undefined;
  let saved = Promise.resolve();

  const get = (id: string) => store.getState().vehicles.get(id);

  function publish(next: Partial<BoardState>) {
    saved = saving ??= new Promise((resolve) => setTimeout(resolve, saveDelayMs)).then(async () => {
      saving = undefined;
      const { vehicles, siteIds } = store.getState();
      // It can be loaded again, so full storage must not stop the work.
      await cache.write({ vehicles: [...vehicles.values()], siteIds }).catch(() => undefined);
    });
    store.setState(next);
  }

  function receive(vehicle: Vehicle) {
    const known = get(vehicle.id);
    if (known && !isNewer(vehicle, known)) return;
    const leftAt = leftAtVersion.get(vehicle.id) ?? 0;
    if (isOnBoard(vehicle) && vehicle.version <= leftAt) {
      // This is either a delayed event or a job that came back to a driver, and only a load can tell which.
      if (leftAt === UNKNOWN_VERSION) void refresh();
      return;
    }
    receivedDuringLoad.add(vehicle.id);
    publish({ vehicles: new Map(store.getState().vehicles).set(vehicle.id, vehicle) });
    changes.emit(vehicle, known);
  }

  /** A load is the truth, except for the vehicles that we heard of while it was on its way. */
  function receiveLoad(loadedSiteId: string, loaded: Vehicle[]) {
    const before = store.getState();
    const siteIds = [...new Set([loadedSiteId, ...before.siteIds])].slice(0, SITES_KEPT);
    const vehicles = new Map(before.vehicles);
    const listed = byId(loaded);
    const departed = [...vehicles.values()].filter((vehicle) => !isOnBoard(vehicle));
    departed.slice(0, -DEPARTED_KEPT).forEach(({ id }) => vehicles.delete(id));

    const gone: Vehicle[] = [];
    for (const known of vehicles.values()) {
      if (before.siteIds.includes(known.siteId) && !siteIds.includes(known.siteId)) vehicles.delete(known.id);
      if (known.siteId !== loadedSiteId || listed.has(known.id) || receivedDuringLoad.has(known.id)) continue;
      leftAtVersion.set(known.id, UNKNOWN_VERSION);
      if (isOnBoard(known)) gone.push(known);
    }
    gone.forEach(({ id }) => vehicles.delete(id));

    const changed = loaded.filter((vehicle) => {
      const known = before.vehicles.get(vehicle.id);
      if (!receivedDuringLoad.has(vehicle.id))
        return (
          !known ||
          isNewer(vehicle, known) ||
          isNewer(known, vehicle) ||
          known.lastEventAt !== vehicle.lastEventAt
        );
      return known ? isNewer(vehicle, known) : vehicle.version > (leftAtVersion.get(vehicle.id) ?? 0);
    });
    for (const vehicle of changed) {
      vehicles.set(vehicle.id, vehicle);
      leftAtVersion.delete(vehicle.id);
    }

    const isSame = changed.length === 0 && vehicles.size === before.vehicles.size;
    if (!isSame || before.error || before.siteIds[0] !== loadedSiteId) {
      publish({ vehicles, siteIds, error: null });
    }
    if (!before.siteIds.includes(loadedSiteId)) return;
    gone.forEach((vehicle) => departures.emit(vehicle));
    changed.forEach((vehicle) => changes.emit(vehicle, before.vehicles.get(vehicle.id)));
  }

  /** Loads the active site's board. A failure keeps the last one and sets `error`. */
  const refresh = coalesced(async () => {
    const site = siteId();
    if (!site) return;
    receivedDuringLoad.clear();
    try {
      receiveLoad(site, await api(vehicleEndpoints.board, { query: { siteId: site } }));
    } catch (error) {
      if (site === siteId()) store.setState({ error });
    }
  });

  return {
    store,
    get,
    receive,
    refresh,
    onChange: changes.on,
    /** A vehicle has left this user's board, and they are not shown how. */
    onGone: departures.on,
    knows: (id: string) => get(id) !== undefined || leftAtVersion.has(id),
    /** Resolves once all that has been received so far is in the cache. */
    saved: () => saved,

    /** Loads one vehicle with its timeline. */
    async read(id: string) {
      const detail = await api(vehicleEndpoints.read, { params: { id } });
      const {
        events,
        payments,
        ledger,
        receiptNumber,
        documents,
        photos,
        people,
        ticketUrl,
        feeHeldAt,
        ...vehicle
      } = detail;
      receive(vehicle);
      return detail;
    },

    receivePhotos(id: string, photoUrls: string[]) {
      const known = get(id);
      if (!known || photoUrls.length <= known.photoUrls.length) return;
      publish({ vehicles: new Map(store.getState().vehicles).set(id, { ...known, photoUrls }) });
    },

    receiveGone({ id, version }: Pick<Vehicle, 'id' | 'version'>) {
      const known = get(id);
      if (version < (known?.version ?? 0)) return;
      leftAtVersion.set(id, version);
      receivedDuringLoad.add(id);
      if (!known) return;
      const vehicles = new Map(store.getState().vehicles);
      vehicles.delete(id);
      publish({ vehicles });
      departures.emit(known);
    },

    forget(ids: ReadonlySet<string>) {
      publish({ vehicles: new Map([...store.getState().vehicles].filter(([id]) => !ids.has(id))) });
    },

    async restore() {
      const stored = await cache.read();
      if (stored)
        store.setState({ vehicles: byId(stored.vehicles.map(upgradeVehicle)), siteIds: stored.siteIds });
    },

    clear() {
      leftAtVersion.clear();
      store.setState(store.getInitialState());
    },
  };
}

export type ServerBoard = ReturnType<typeof createServerBoard>;
