import { type Driver, driverEndpoints, type Vehicle, coalesced, serial } from '@keystand/shared';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { api } from '../api';
import { useSession, useUser } from '../session';
import { createCache } from '../storage';
import { loadStatus } from './load-status';

type Duty = Partial<Pick<Driver, 'onDuty' | 'available'>>;
type BySite = Record<string, Driver[]>;

interface DriversState {
  bySite: BySite;
  /** Toggles that are shown while they are on their way to the server. */
  toggles: { driverId: string; duty: Duty }[];
  error: unknown;
}

const cache = createCache<BySite>('drivers');
const useDriversStore = create<DriversState>(() => ({ bySite: {}, toggles: [], error: null }));
const inTurn = serial();
const receivedDuringLoad = new Map<string, Driver>();

function storeDrivers(loaded: BySite) {
  const before = useDriversStore.getState().bySite;
  const bySite = replaceEqualDeep(before, { ...before, ...loaded });
  useDriversStore.setState({ bySite, error: null });
  if (bySite !== before) cache.write(bySite).catch(() => undefined);
}

export const restoreDrivers = async () => useDriversStore.setState({ bySite: (await cache.read()) ?? {} });
export const clearDrivers = () => useDriversStore.setState(useDriversStore.getInitialState());

export const refreshDrivers = coalesced(async () => {
  const { siteId } = useSession.getState();
  if (!siteId) return;
  receivedDuringLoad.clear();
  try {
    const loaded = await api(driverEndpoints.list, { query: { siteId } });
    storeDrivers({ [siteId]: loaded.map((driver) => receivedDuringLoad.get(driver.id) ?? driver) });
  } catch (error) {
    if (siteId === useSession.getState().siteId) useDriversStore.setState({ error });
  }
});

export function receiveDriver(driver: Driver) {
  receivedDuringLoad.set(driver.id, driver);
  const replace = (drivers: Driver[]) => drivers.map((known) => (known.id === driver.id ? driver : known));
  const sites = Object.entries(useDriversStore.getState().bySite);
  storeDrivers(Object.fromEntries(sites.map(([siteId, drivers]) => [siteId, replace(drivers)])));
}

/** Shows at once. It needs a connection, and a failure puts the toggle back and throws. */
export async function setDuty(driverId: string, duty: Duty) {
  const toggle = { driverId, duty };
  useDriversStore.setState(({ toggles }) => ({ toggles: [...toggles, toggle] }));
  try {
    receiveDriver(await inTurn(() => api(driverEndpoints.update, { params: { id: driverId }, body: duty })));
  } finally {
    useDriversStore.setState(({ toggles }) => ({ toggles: toggles.filter((other) => other !== toggle) }));
  }
}

/** The active site's drivers. A driver gets only themself. */
export function useDrivers() {
  const siteId = useSession((session) => session.siteId);
  const loaded = useDriversStore(({ bySite }) => (siteId ? bySite[siteId] : undefined));
  const toggles = useDriversStore((state) => state.toggles);
  const error = useDriversStore((state) => (loaded ? null : state.error));

  const drivers = (loaded ?? []).map((driver) =>
    toggles.reduce(
      (shown, { driverId, duty }) => (driverId === driver.id ? { ...shown, ...duty } : shown),
      driver,
    ),
  );
  return { drivers, status: loadStatus(loaded !== undefined, error), error, retry: refreshDrivers };
}

/** The name of a vehicle's driver, `null` if no driver at its site is the one, or `undefined` until those are known. */
export const useDriverName = ({ siteId, driverId }: Vehicle) =>
  useDriversStore(
    ({ bySite }) => bySite[siteId] && (bySite[siteId].find(({ id }) => id === driverId)?.name ?? null),
  );

/** The signed-in user as a driver. The site's list is live, so it has the desk's changes before the profile. */
export function useOwnDuty(): Driver {
  const user = useUser();
  return useDrivers().drivers.find(({ id }) => id === user.id) ?? user;
}
