import type {
  Action,
  Claim,
  ErrorDetails,
  Outcome,
  PhotoStage,
  Tariff,
  VehicleCommand,
} from '@keystand/shared';
import type { ApiErrorCode } from '../api/api-error';

/** Raise this when `Entry` changes shape, and have the journal upgrade the older entries that it reads. */
export const QUEUE_FORMAT = 1;

export interface LocalPhoto {
  id: string;
  takenAt: string;
}

/** A skip carries a PIN, so it is never queued. */
export type QueuedCommand = Exclude<VehicleCommand, { action: 'skip' }>;
export type ClaimStep = { action: 'claim'; claim: Claim; tariff: Tariff; photos: LocalPhoto[] };
export type PhotoStep = { action: 'add_photos'; stage: PhotoStage; photos: LocalPhoto[] };
export type Step = ClaimStep | PhotoStep | QueuedCommand;

/** One thing that a user did, as it is stored until the server has it. */
export interface Entry {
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
  expectedVersion: number;
  occurredAt: string;
  step: Step;
  /** What the timeline and the receipt show for it meanwhile. */
  preview: Pick<Outcome, 'events' | 'payment'>;
  refusal?: { code: ApiErrorCode; errors?: ErrorDetails };
}

export interface QueueChange {
  put: Entry[];
  remove: Entry[];
}

const among =
  (...actions: (Action | 'claim' | 'add_photos')[]) =>
  ({ step }: Pick<Entry, 'step'>) =>
    actions.includes(step.action);

export const isClaim = among('claim');
export const isCash = among('take_cash');
export const isPhotos = among('add_photos');

/** True whatever else has happened to the vehicle, so they are sent with no version. */
export const isUnversioned = among('take_cash', 'start_fetch', 'arrive');

/** The user can still put these right if the server refuses, so online they are not shown until it answers. */
export const awaitsAnswer = among('claim', 'correct', 'take_cash', 'hand_over');

export const photosOf = ({ step }: Entry) => ('photos' in step ? step.photos : []);

export const isSentBy = (userId: string | undefined) => (entry: Entry) =>
  userId !== undefined && (entry.author.id === userId || entry.sentBy === userId);
