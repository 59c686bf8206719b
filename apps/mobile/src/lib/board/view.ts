import { canSee, isOnBoard, type Vehicle } from '@keystand/shared';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { countQueue } from '../queue/counts';
import { awaitsAnswer, type Entry, isClaim } from '../queue/entry';
import type { QueueParts } from '../queue/parts';
import { drawnEntries, drawVehicle } from './overlay';

interface View {
  /** The active site's board, the oldest claim first. */
  board: Vehicle[];
  /** Also those that have left lately, and those whose claim was refused. */
  vehicles: ReadonlyMap<string, Vehicle>;
  /** The pending entries that are drawn, by vehicle. */
  lanes: ReadonlyMap<string, Entry[]>;
  unsynced: ReadonlySet<string>;
  counts: ReturnType<typeof countQueue>;
}

/** What the vehicles are drawn from, besides the queue. */
interface Sources {
  confirmed: ReadonlyMap<string, Vehicle>;
  viewer: ReturnType<QueueParts['user']>;
  site: string | null;
}

const byClaim = (a: Vehicle, b: Vehicle) =>
  (a.claimedAt === b.claimedAt ? a.id < b.id : a.claimedAt < b.claimedAt) ? -1 : 1;
const keepSame = <T>(before: T[], next: T[]) =>
  before.length === next.length && before.every((item, index) => item === next[index]) ? before : next;

/** What the screens show: the server's state with the queue on top. Whatever has not changed stays the same object. */
export function createView({ board, journal, watches, user }: QueueParts, siteId: () => string | null) {
  const store = createStore<View>(() => ({
    board: [],
    vehicles: new Map(),
    lanes: new Map(),
    unsynced: new Set(),
    counts: countQueue([], undefined),
  }));
  let drawnFrom: Sources | undefined;

  function drawLanes(before: View, entries: Entry[], watched: ReadonlySet<string>) {
    const lanes = new Map<string, Entry[]>();
    for (const entry of entries) {
      if (watched.has(entry.key) && awaitsAnswer(entry)) continue;
      lanes.set(entry.vehicle.id, [...(lanes.get(entry.vehicle.id) ?? []), entry]);
    }
    for (const [id, steps] of lanes) lanes.set(id, keepSame(before.lanes.get(id) ?? [], steps));
    return lanes;
  }

  function drawVehicles(before: View, lanes: View['lanes'], { confirmed, viewer, site }: Sources) {
    const vehicles = new Map(confirmed);
    for (const [id, lane] of lanes) {
      if (!confirmed.has(id) && board.knows(id)) continue;
      const isSame = lane === before.lanes.get(id) && confirmed.get(id) === drawnFrom?.confirmed.get(id);
      const vehicle = isSame ? before.vehicles.get(id) : drawVehicle(confirmed.get(id), lane);
      if (vehicle) vehicles.set(id, vehicle);
    }

    const isRefused = ({ id }: Vehicle) =>
      !confirmed.has(id) && lanes.get(id)?.some((entry) => isClaim(entry) && entry.refusal);
    const listed = [...vehicles.values()].filter(
      (vehicle) =>
        viewer &&
        vehicle.siteId === site &&
        isOnBoard(vehicle) &&
        canSee(viewer, vehicle) &&
        !isRefused(vehicle),
    );
    return { board: keepSame(before.board, listed.sort(byClaim)), vehicles, lanes };
  }

  function redraw() {
    const before = store.getState();
    const entries = journal.entries();
    const { watched } = watches.store.getState();
    const viewer = user();
    const sources = { confirmed: board.store.getState().vehicles, viewer, site: siteId() };
    const lanes = drawLanes(before, drawnEntries(entries, viewer?.id), watched);
    const isUnmoved = shallow(lanes, before.lanes) && shallow(sources, drawnFrom);
    const drawn = isUnmoved ? before : drawVehicles(before, lanes, sources);
    drawnFrom = sources;

    const counts = countQueue(entries, viewer?.id);
    const waiting = entries.filter(({ key }) => !watched.has(key));
    store.setState({
      ...drawn,
      unsynced: new Set(waiting.map(({ vehicle }) => vehicle.id)),
      counts: shallow(before.counts, counts) ? before.counts : counts,
    });
  }

  board.store.subscribe(redraw);
  journal.store.subscribe(redraw);
  watches.store.subscribe(redraw);
  return { store, redraw };
}
