import {
  EMPTY_LEDGER,
  isDeskPayment,
  isSettled,
  type Ledger,
  paymentsOf,
  type Photo,
  photoUrl,
  ticketUrl,
  type Vehicle,
  type VehicleDetail,
} from '@keystand/shared';
import { photosOf, type QueueEntry } from '../queue/entry';

interface DetailParts {
  vehicle: Vehicle;
  /** The server's detail when it was last loaded. */
  loaded: VehicleDetail | undefined;
  /** This phone's steps for the vehicle, both pending and lately accepted. */
  entries: QueueEntry[];
  people: { id: string; name: string }[];
  publicUrl: string;
}

const uniqueById = <T extends { id: string }>(items: T[]) =>
  items.filter((item, index) => items.findIndex(({ id }) => id === item.id) === index);

function isIncludedIn(loaded: VehicleDetail | undefined, { step, expectedVersion }: QueueEntry) {
  if (!loaded) return false;
  if (isDeskPayment(step)) return loaded.ledger.movements.some(({ id }) => id === step.id);
  return loaded.version > expectedVersion;
}

const photoRecords = (entry: QueueEntry): Photo[] =>
  photosOf(entry).map(({ id, takenAt }) => ({
    id,
    url: photoUrl(entry.vehicle.id, id),
    stage: entry.step.action === 'add_photos' ? entry.step.stage : 'claim',
    takenBy: entry.author.id,
    takenAt,
  }));

function composeLedger(loaded: VehicleDetail | undefined, unseen: QueueEntry[]): Ledger {
  const { lines, movements } = loaded?.ledger ?? EMPTY_LEDGER;
  // A stay that was settled elsewhere will get this phone's money, but no second charge.
  const charging = loaded && isSettled(loaded) ? [] : unseen;
  return {
    lines: uniqueById([...lines, ...charging.flatMap(({ preview }) => preview.lines)]),
    movements: uniqueById([...movements, ...unseen.flatMap(({ preview }) => preview.movements)]),
  };
}

/** A vehicle's detail, with whatever this phone has done that the loaded one does not hold yet. */
export function composeDetail({ vehicle, loaded, entries, people, publicUrl }: DetailParts): VehicleDetail {
  const unseen = entries.filter((entry) => !isIncludedIn(loaded, entry));
  const events = unseen.flatMap(({ commandId, preview }) =>
    preview.events.map((event, index) => ({ ...event, id: `${commandId}.${index}`, recordedAt: event.at })),
  );
  const ledger = composeLedger(loaded, unseen);
  const payments = paymentsOf(vehicle.id, ledger, [], vehicle.lastEventAt);
  const known = [...people, ...entries.map(({ author }) => author)];

  return {
    feeHeldAt: null,
    receiptNumber: null,
    documents: [],
    ...loaded,
    ...vehicle,
    events: uniqueById([...(loaded?.events ?? []), ...events]),
    payments: uniqueById([...(loaded?.payments ?? []), ...payments]),
    ledger,
    photos: uniqueById([...(loaded?.photos ?? []), ...entries.flatMap(photoRecords)]),
    people: { ...Object.fromEntries(known.map(({ id, name }) => [id, name])), ...loaded?.people },
    ticketUrl: vehicle.ticketSecret && ticketUrl(publicUrl, vehicle.ticketSecret),
  };
}
