import { newMovement, type Payment } from '@keystand/shared';
import { markHandover, QUEUE_FORMAT, type QueueEntry } from './entry';

/** Its preview held the one payment that a step made, in place of ledger rows. */
interface FormatOneEntry extends Omit<QueueEntry, 'format' | 'preview'> {
  format: 1;
  preview: Pick<QueueEntry['preview'], 'events'> & { payment?: Payment };
}

const movementOf = ({ status, payload, createdAt, expiresAt, paidAt, ...cash }: Payment) =>
  newMovement({ byUserId: cash.takenBy, at: createdAt }, cash);

function fromFormatOne({ preview: { events, payment }, ...entry }: FormatOneEntry): QueueEntry {
  return {
    ...entry,
    format: 2,
    preview: { events, lines: [], movements: payment ? [movementOf(payment)] : [] },
  };
}

/** A stored entry in today's format, or undefined where this release cannot read it. */
export function upgradeEntry(stored: QueueEntry | FormatOneEntry | null) {
  const entry = stored?.format === 1 ? fromFormatOne(stored) : stored;
  return entry?.format === QUEUE_FORMAT ? markHandover(entry) : undefined;
}
