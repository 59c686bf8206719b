import {
  type Action,
  type Claim,
  type ErrorDetails,
  isDeskPayment,
  type Outcome,
  type PhotoStage,
  type Tariff,
  type Vehicle,
  type VehicleCommand,
} from '@keystand/shared';
import type { ApiErrorCode } from '../api/api-error';

/** Raise this when `QueueEntry` changes shape, and have `upgradeEntry` bring the older ones up to it. */
export const QUEUE_FORMAT = 2;

export interface LocalPhoto {
  id: string;
  takenAt: string;
}

/** A skip carries a PIN, so it is never queued. */
export type QueuedCommand = Exclude<VehicleCommand, { action: 'skip' }>;
export type ClaimStep = { action: 'claim'; claim: Claim; tariff: Tariff; photos: LocalPhoto[] };
export type PhotoStep = { action: 'add_photos'; stage: PhotoStage; photos: LocalPhoto[] };
export type QueuedStep = ClaimStep | PhotoStep | QueuedCommand;

type Preview = Pick<Outcome, 'events' | 'lines' | 'movements'>;

export const NO_PREVIEW: Preview = { events: [], lines: [], movements: [] };
export const previewOf = ({ events, lines, movements }: Outcome): Preview => ({ events, lines, movements });

/** One thing that a user did, as it is stored until the server has it. */
export interface QueueEntry {
  format: typeof QUEUE_FORMAT;
  /** Names its place in the queue, which a follow-up step may take over. */
  key: string;
  order: number;
  /** The key of the step that this one builds on, while that is still queued. */
  after: string | null;
  commandId: string;
  author: { id: string; name: string };
  /** A supervisor who is sending it in the author's name. */
  sentBy?: string;
  siteId: string;
  /** As it was before this step. */
  vehicle: { id: string; token: string; plate: string };
  /** For money, all of it: should the server lose the car, there is then still one to book the money to. */
  paidFor?: Vehicle;
  expectedVersion: number;
  /** The last event that its author knew of. */
  seenUntil?: string;
  occurredAt: string;
  step: QueuedStep;
  /** What the timeline and the receipt show for it meanwhile. */
  preview: Preview;
  refusal?: { code: ApiErrorCode; errors?: ErrorDetails };
}

export interface QueueChange {
  put: QueueEntry[];
  remove: QueueEntry[];
}

export const replacing = (chain: QueueEntry[], put: QueueEntry[]): QueueChange => ({
  put,
  remove: chain.filter(({ key }) => !put.some((kept) => kept.key === key)),
});

const hasAction =
  (...actions: (Action | 'claim' | 'add_photos')[]) =>
  ({ step }: Pick<QueueEntry, 'step'>) =>
    actions.includes(step.action);

export const isClaim = hasAction('claim');
export const isMoney = hasAction('take_cash', 'take_card');
export const isPhotos = hasAction('add_photos');

/** True whatever else has happened to the vehicle, so they are sent with no version. */
export const isUnversioned = hasAction(
  'take_cash',
  'take_card',
  'start_fetch',
  'arrive',
  'report_sighting',
  'complain',
  'name_collector',
  'validate',
  'remove_validation',
);

/** These say where someone left the car, which stays true though the step is refused. */
export const tellsWhereabouts = hasAction('park', 'move', 'start_fetch', 'arrive');

/** The server refuses these while the desk waits for its answer. Sent as offline, they are recorded or flagged. */
export const hasOfflineForm = ({ step }: QueueEntry) =>
  step.action === 'claim'
    ? Boolean(step.claim.tenantId)
    : hasAction('take_cash', 'take_card', 'validate', 'remove_validation')({ step });

/** The user can still put these right if the server refuses, so online they are not shown until it answers. */
export const needsAnswerFirst = (entry: QueueEntry) =>
  hasAction('claim', 'correct', 'hand_over')(entry) || hasOfflineForm(entry) || isTakingJob(entry);

export const givesJob = hasAction('assign', 'assign_fetcher');

export const isTakingJob = (entry: QueueEntry) =>
  givesJob(entry) && 'driverId' in entry.step && entry.step.driverId === entry.author.id;

export const handsOver = ({ step, preview }: QueueEntry) =>
  step.action === 'hand_over' || preview.events.some(({ from, to }) => to === 'handed_over' && from !== to);

/** Money that ended the stay on this phone says so, and then ends it on the server too. */
export function markHandover(entry: QueueEntry): QueueEntry {
  const { step } = entry;
  return isDeskPayment(step) && handsOver(entry) ? { ...entry, step: { ...step, handedOver: true } } : entry;
}

export const photosOf = ({ step }: QueueEntry) => ('photos' in step ? step.photos : []);

export const isSentBy = (userId: string | undefined) => (entry: QueueEntry) =>
  userId !== undefined && (entry.author.id === userId || entry.sentBy === userId);
