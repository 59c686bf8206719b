import { canSee, isOnBoard, type Vehicle } from '@keystand/shared';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { countQueue } from '../queue/counts';
import { needsAnswerFirst, type QueueEntry } from '../queue/entry';
import type { QueueParts } from '../queue/parts';
import { shownEntries, applyPending } from './overlay';

interface BoardView {
  /** The active site's board, the oldest claim first. */
  board: Vehicle[];
  /** Also those that have left lately. */
  vehicles: ReadonlyMap<string, Vehicle>;
  /** The pending entries that are shown as done, by vehicle id. */
  pendingByVehicle: ReadonlyMap<string, QueueEntry[]>;
  unsynced: ReadonlySet<string>;
  counts: ReturnType<typeof countQueue>;
}

const byClaim = (a: Vehicle, b: Vehicle) =>
  (a.claimedAt === b.claimedAt ? a.id < b.id : a.claimedAt < b.claimedAt) ? -1 : 1;
const reuseIfEqual = <T>(before: T | undefined, next: T) => (before && shallow(before, next) ? before : next);

/** What the screens show: the server's state with the queue on top. Whatever has not changed stays the same object. */
export function createView({ board, journal, waiters, user }: QueueParts, siteId: () => string | null) {
  const store = createStore<BoardView>(() => ({
    board: [],
    vehicles: new Map(),
    pendingByVehicle: new Map(),
    unsynced: new Set(),
    counts: countQueue([], undefined),
  }));
  let lastConfirmed = board.store.getState().vehicles;

  function derivePending(before: BoardView) {
    const byVehicle = new Map<string, QueueEntry[]>();
    for (const entry of shownEntries(journal.entries(), user()?.id)) {
      if (waiters.has(entry.key) && needsAnswerFirst(entry)) continue;
      byVehicle.set(entry.vehicle.id, [...(byVehicle.get(entry.vehicle.id) ?? []), entry]);
    }
    for (const [id, pending] of byVehicle)
      byVehicle.set(id, reuseIfEqual(before.pendingByVehicle.get(id), pending));
    return byVehicle;
  }

  function deriveVehicles(before: BoardView, pendingByVehicle: BoardView['pendingByVehicle']) {
    const confirmed = board.store.getState().vehicles;
    const vehicles = new Map(confirmed);
    for (const [id, pending] of pendingByVehicle) {
      if (!confirmed.has(id) && board.knows(id)) continue;
      const isUnchanged =
        pending === before.pendingByVehicle.get(id) && confirmed.get(id) === lastConfirmed.get(id);
      const vehicle = isUnchanged ? before.vehicles.get(id) : applyPending(confirmed.get(id), pending);
      if (vehicle) vehicles.set(id, vehicle);
    }
    lastConfirmed = confirmed;
    return vehicles;
  }

  function derive() {
    const before = store.getState();
    const viewer = user();
    const site = siteId();
    const pendingByVehicle = derivePending(before);
    const vehicles = deriveVehicles(before, pendingByVehicle);

    const listed = [...vehicles.values()].filter(
      (vehicle) => viewer && vehicle.siteId === site && isOnBoard(vehicle) && canSee(viewer, vehicle),
    );
    const unawaited = journal.entries().filter(({ key }) => !waiters.has(key));

    store.setState({
      board: reuseIfEqual(before.board, listed.sort(byClaim)),
      vehicles,
      pendingByVehicle,
      unsynced: new Set(unawaited.map(({ vehicle }) => vehicle.id)),
      counts: reuseIfEqual(before.counts, countQueue(journal.entries(), viewer?.id)),
    });
  }

  board.store.subscribe(derive);
  journal.store.subscribe(derive);
  waiters.store.subscribe(derive);
  return { store, derive };
}
