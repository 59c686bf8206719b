import {
  coalesced,
  driverEndpoints,
  isAssignable,
  isErased,
  MAX_PHOTOS_PER_STAGE,
  type PricedService,
  serial,
  type User,
  type Vehicle,
  vehicleEndpoints,
} from '@keystand/shared';
import { createStore } from 'zustand/vanilla';
import { hasCode } from '../api/api-error';
import type { Api } from '../api/client';
import type { createEngine } from '../engine';
import { isClaim, isMoney, isSentBy, type LocalPhoto, photosOf } from '../queue/entry';
import { createHeldCars, type HeldCar, type HeldPorts } from './held-cars';
import { markTakenTokens, type Offer } from './offers';
import { isNotFound, planResend } from './plan';
import { carBehind } from './retrace';

const READS_AT_ONCE = 6;

interface RecoveryPorts extends HeldPorts {
  api: Api;
  user(): User | undefined;
  /** The user's services, the active one first. */
  services(): PricedService[];
  /** Turns a cached copy of a photo into one that can be queued, if there is one. */
  recoverPhoto(id: string): Promise<boolean>;
  newId(): string;
}

/** A restore may lose the account too, and the one made in its place has another id. */
const ownerOf = ({ orgId, email }: User) => `${orgId} ${email}`;

const undefinedIf = (code: 'not_found' | 'forbidden') => (error: unknown) =>
  hasCode(error, code) ? undefined : Promise.reject(error);

/** Finds what a restored server has lost of this phone's cars and money, and sends it again when the user says so. */
export function createRecovery(
  { board, journal, accepted }: ReturnType<typeof createEngine>,
  ports: RecoveryPorts,
) {
  const { api, user, services, recoverPhoto, newId } = ports;
  const held = createHeldCars(ports);
  const store = createStore<{ lost: Offer[] }>(() => ({ lost: [] }));
  const inTurn = serial();

  const mine = () => journal.entries().filter(isSentBy(user()?.id));
  const queuedFor = (id: string) => mine().filter(({ vehicle }) => vehicle.id === id);
  const serviceFor = (siteId: string, serviceId?: string) =>
    services().find(({ id }) => id === serviceId) ??
    services().find((other) => other.siteId === siteId) ??
    services()[0];

  /** The oldest first, so that a token is freed before it is used again. */
  async function candidates(sender: User) {
    const cars = [...(await held.of(ownerOf(sender)))];
    for (const {
      vehicle: { id },
      siteId,
    } of mine().filter(isNotFound)) {
      const service = serviceFor(siteId);
      const vehicle = service && carBehind(queuedFor(id), service);
      if (vehicle && !cars.some((car) => car.vehicle.id === id)) cars.push({ vehicle, money: [] });
    }
    return cars.sort((a, b) => a.vehicle.claimedAt.localeCompare(b.vehicle.claimedAt));
  }

  async function recoverPhotos({ vehicle }: HeldCar) {
    const queued = queuedFor(vehicle.id).flatMap(photosOf);
    const photos: LocalPhoto[] = [];
    for (const url of vehicle.photoUrls.slice(0, MAX_PHOTOS_PER_STAGE)) {
      const id = url.slice(url.lastIndexOf('/') + 1);
      if (!queued.some((photo) => photo.id === id) && (await recoverPhoto(id)))
        photos.push({ id, takenAt: vehicle.claimedAt });
    }
    return photos;
  }

  async function compare(car: HeldCar, sender: User, withPhotos = false): Promise<Offer | undefined> {
    const { id, siteId, serviceId } = car.vehicle;
    const service = serviceFor(siteId, serviceId);
    const confirmed = await api(vehicleEndpoints.read, { params: { id } }).catch(undefinedIf('not_found'));
    if (!service) return undefined;
    if (!confirmed && sender.role === 'driver') {
      const entries = queuedFor(id);
      return entries.length > 0 ? { vehicle: car.vehicle, entries, waitsFor: 'desk' } : undefined;
    }
    const drivers = await api(driverEndpoints.list, { query: { siteId: service.siteId } });
    const assignableIds = drivers.filter(isAssignable).map((driver) => driver.id);
    const photos = withPhotos && !confirmed ? await recoverPhotos(car) : [];
    return planResend(car, {
      confirmed,
      queued: queuedFor(id),
      sender,
      service,
      assignableIds,
      photos,
      newId,
    });
  }

  async function boardsClaimedOn(offers: Offer[]) {
    const claims = offers.flatMap(({ entries }) => entries.filter(isClaim));
    const siteIds = [...new Set(claims.map(({ siteId }) => siteId))];
    return (
      await Promise.all(siteIds.map((siteId) => api(vehicleEndpoints.board, { query: { siteId } })))
    ).flat();
  }

  async function findLost() {
    const sender = user();
    if (!sender || services().length === 0) return;
    const waiting = await candidates(sender);
    const found: Offer[] = [];
    const agreed: string[] = [];
    const judge = async (car: HeldCar) => (await compare(car, sender)) ?? void agreed.push(car.vehicle.id);
    while (waiting.length > 0) {
      // A car at a site that the restore took from this user waits until they have it back.
      const judged = waiting
        .splice(0, READS_AT_ONCE)
        .map((car) => judge(car).catch(undefinedIf('forbidden')));
      found.push(...(await Promise.all(judged)).filter((car) => car !== undefined));
    }
    const lost = markTakenTokens(found, await boardsClaimedOn(found));
    if (user()?.id !== sender.id || services().length === 0) return;
    if (agreed.length > 0) await held.release(ownerOf(sender), agreed);
    if (lost.length + store.getState().lost.length > 0) store.setState({ lost });
  }

  /** A failure keeps all that is held, for the next check. */
  const check = coalesced(() => inTurn(findLost).catch(() => undefined));

  const settle = (id: string, act: (car: HeldCar, sender: User) => Promise<boolean>) =>
    inTurn(async () => {
      const sender = user();
      if (!sender) return;
      const car = (await candidates(sender)).find(({ vehicle }) => vehicle.id === id);
      if (car && !(await act(car, sender))) return;
      await held.release(ownerOf(sender), [id]);
      store.setState(({ lost }) => ({ lost: lost.filter(({ vehicle }) => vehicle.id !== id) }));
    });

  accepted.subscribe((state) => {
    const entry = state.accepted.at(-1);
    const vehicle = entry && isMoney(entry) && board.get(entry.vehicle.id);
    if (vehicle && !isErased(vehicle)) void held.notePayment(vehicle, entry);
  });
  journal.store.subscribe(({ entries }, before) => {
    if (entries.filter(isNotFound).length !== before.entries.filter(isNotFound).length) void check();
  });
  // A colleague may send the same car, or settle the one that has its token.
  board.store.subscribe(({ vehicles }, before) => {
    const tokens = new Set(store.getState().lost.map(({ vehicle }) => vehicle.token));
    const hasChanged = ({ id, token }: Vehicle) =>
      tokens.has(token) && vehicles.get(id) !== before.vehicles.get(id);
    if (tokens.size > 0 && [...vehicles.values(), ...before.vehicles.values()].some(hasChanged)) void check();
  });

  return {
    store,
    check,
    holdsNothing: held.isEmpty,
    forget: held.forget,

    /** For when the server has forgotten this session: call it before the sign-out wipes the caches. */
    async setAside() {
      const owner = user();
      if (owner) await held.setAside(ownerOf(owner), [...board.store.getState().vehicles.values()]);
    },

    /** Asks the server afresh, since a colleague may have sent or settled the car meanwhile. */
    sendAgain: (offered: Offer) =>
      settle(offered.vehicle.id, async (car, sender) => {
        const current = await compare(car, sender, true);
        if (!current) return true;
        if (current.caveat === 'settled_since' && offered.caveat !== current.caveat) {
          store.setState(({ lost }) => ({
            lost: lost.map((other) => (other.vehicle.id === car.vehicle.id ? current : other)),
          }));
          return false;
        }
        const put = current.entries.map((entry, index) => ({ ...entry, order: journal.nextOrder() + index }));
        const remove = queuedFor(car.vehicle.id).filter(({ key }) => !put.some((kept) => kept.key === key));
        await journal.commit({ put, remove });
        return true;
      }),

    /** Lets go of the phone's copy. What is in the queue stays there. */
    dismiss: ({ vehicle }: Offer) => settle(vehicle.id, async () => true),
  };
}
