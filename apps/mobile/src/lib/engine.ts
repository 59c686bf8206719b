import { type BoardPorts, createServerBoard } from './board/server-board';
import { createView } from './board/view';
import { createDelivery } from './queue/delivery';
import { createDrain } from './queue/drain';
import { createJournal, type KeyValueStore } from './queue/journal';
import type { QueuePorts } from './queue/parts';
import { createRepairs } from './queue/repair';
import { createSubmitter } from './queue/submit';
import { createWaiters } from './queue/waiters';

interface EnginePorts extends QueuePorts, BoardPorts {
  storage: KeyValueStore;
  /** How long the desk waits for the server before it carries on as if offline. */
  answerTimeoutMs: number;
}

/** The queue and the board. All that they need of the phone is handed in, so they also run in Node. */
export function createEngine(ports: EnginePorts) {
  const board = createServerBoard(ports);
  const journal = createJournal(ports.storage);
  const parts = { ...ports, board, journal, waiters: createWaiters(ports.answerTimeoutMs) };
  const delivery = createDelivery(parts);

  return {
    board,
    journal,
    accepted: delivery.store,
    view: createView(parts, ports.siteId),
    drain: createDrain(parts, delivery.deliver),
    ...createSubmitter(parts),
    ...createRepairs(parts),
    open: () => Promise.all([board.restore(), journal.load()]),
  };
}
