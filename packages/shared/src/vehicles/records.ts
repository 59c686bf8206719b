import { z } from 'zod';
import { customerTypes, tariffTermsSchema } from '../fees';
import { id, instant, minor } from '../fields';
import { ledgerSchema } from '../ledger/records';
import { stayPassSchema } from '../passes/records';
import { paymentMethods, paymentSchema, settlements, skipReasons } from '../payments/records';
import { taxDocumentSchema } from '../tax/records';
import { validationSchema } from '../tenants/records';

export const openStates = ['claimed', 'in_route', 'parked', 'release_requested'] as const;
export const vehicleStates = [...openStates, 'handed_over'] as const;
export type OpenState = (typeof openStates)[number];
export type VehicleState = (typeof vehicleStates)[number];

export const fetchStatuses = ['on_its_way', 'at_desk'] as const;
export const earlyReturnReasons = ['guest_returned', 'mistaken_claim'] as const;
export type EarlyReturnReason = (typeof earlyReturnReasons)[number];

export const badgeEntry = z.enum(['scanned', 'typed']).describe('How the desk named the employee');
export type BadgeEntry = z.output<typeof badgeEntry>;

export const collectorProofs = ['ticket', 'badge', 'phone', 'document', 'none'] as const;

const text = z.string().nullable();

/** Where someone left a car, told after their step had lost a race. It is in a bay, or has a `fetchStatus`. */
const sightingSchema = z.object({
  location: text,
  bay: text,
  fetchStatus: z.enum(fetchStatuses).nullable(),
  keyHook: z.string().optional().describe('Where they hung its key, if they said'),
  driverId: id.nullable().describe('Who drove it there'),
  at: instant,
});
export type Sighting = z.output<typeof sightingSchema>;
export type Whereabouts = Pick<Sighting, 'location' | 'bay' | 'fetchStatus'>;

/** A park or a move may name the key's hook. Blank takes the key off its hook. */
export type HungKey = Pick<Sighting, 'keyHook'>;

export const vehicleSchema = z.object({
  id,
  siteId: id,
  serviceId: id,
  version: z.int(),
  token: z.string(),
  plate: z.string(),
  make: z.string(),
  colour: z.string(),
  keyHook: text,
  conditionNote: text,
  customerType: z.enum(customerTypes),
  visitorName: text,
  visitorPhone: text.describe('Null for drivers'),
  employeeId: id.nullable(),
  employeeCode: text,
  employeeName: text,
  employeeCompany: text,
  photoUrls: z.array(z.string()).describe('Paths on this server; add `?size=thumb` for a thumbnail'),
  ticketSecret: text.describe('The last part of the guest’s link; null for drivers'),
  state: z.enum(vehicleStates),
  driverId: id.nullable().describe('Who parks it or, once its release is requested, who fetches it'),
  location: text,
  bay: text,
  fetchStatus: z.enum(fetchStatuses).nullable(),
  sighting: sightingSchema
    .nullable()
    .describe('Disagrees with the record, until it is accepted or dismissed'),
  stillToArrive: z.boolean().describe('Handed over, and still a job because it has not reached the desk'),
  continuedAs: id.nullable().describe('The stay that took over when the car stayed on'),
  requestedByGuest: z.boolean(),
  requestedFor: instant.nullable().describe('The time that the guest booked, once its release is requested'),
  claimedAt: instant,
  parkedAt: instant.nullable(),
  releaseRequestedAt: instant.nullable(),
  releaseCancelledAt: instant.nullable(),
  setOffAt: instant.nullable().describe('When its fetcher said that it was on its way'),
  atDeskAt: instant.nullable(),
  handedOverAt: instant.nullable(),
  lastEventAt: instant,
  tariffId: id,
  tariff: tariffTermsSchema,
  validation: validationSchema.nullable().describe('The tenant that pays for some or all of the stay'),
  pass: stayPassSchema.nullable().describe('The pass of its plate or its employee, even if lapsed or in use'),
  billedMinutes: z.int().nullable(),
  feeMinor: minor.nullable(),
  taxMinor: minor.nullable(),
  totalMinor: minor.nullable().describe('The stay’s price, with any tenant’s part, less any goodwill'),
  chargedMinor: minor.describe('The guest’s lines: the total after any waiver, undercharge and rounding'),
  paidMinor: z.int().describe('Money received, net of refunds and corrections, without tips'),
  paidBy: z.partialRecord(z.enum(paymentMethods), minor).describe('Received by each method, before refunds'),
  settlement: z.enum(settlements).nullable(),
  paymentId: id.nullable(),
  skip: z
    .object({
      reason: z.enum(skipReasons),
      note: z.string(),
      approvedBy: id,
      at: instant,
      waivedMinor: minor,
    })
    .nullable(),
  createdBy: id,
});
export type Vehicle = z.output<typeof vehicleSchema>;

const eventKinds = [
  'claim',
  'assign',
  'park',
  'move',
  'request_release',
  'assign_fetcher',
  'cancel_release',
  'start_fetch',
  'arrive',
  'correct',
  'early_return',
  'payment',
  'skip',
  'hand_over',
  'refund',
  'change_method',
  'tip',
  'bank_correction',
  'name_buyer',
  'report_sighting',
  'accept_sighting',
  'dismiss_sighting',
  'complain',
  'name_collector',
  'continue_stay',
  'erase',
  'validate',
  'remove_validation',
  'void_validation',
  'credit_tenant',
  'review_pass',
] as const;

export const stateEventSchema = z.object({
  id: z.string(),
  vehicleId: id,
  kind: z.enum(eventKinds),
  from: z.enum(vehicleStates).nullable(),
  to: z.enum(vehicleStates),
  byUserId: id.nullable().describe('Null for the guest’s request and the bank’s confirmation'),
  driverId: id.nullable().describe('The driver that this event gave the vehicle to, or who drove it'),
  at: instant,
  recordedAt: instant.describe('When the server heard of it'),
  detail: z
    .object({
      location: z.string(),
      bay: z.string(),
      keyHook: z.string(),
      method: z.enum(paymentMethods),
      amountMinor: minor,
      tipMinor: minor,
      offline: z.boolean(),
      previousMethod: z.enum(paymentMethods),
      previousMinor: minor.describe('What the desk had entered, with its tip, before a correction'),
      approvedBy: id,
      reason: z.enum(earlyReturnReasons),
      changed: z.array(z.string()).describe('The corrected fields'),
      previousToken: z.string(),
      previousPlate: z.string(),
      replaced: z.array(z.string()).describe('Which of the make, colour and name became another'),
      badge: badgeEntry,
      fetchStatus: z.enum(fetchStatuses),
      note: z.string(),
      collector: z.string().describe('Who collects without a token'),
      proof: z.enum(collectorProofs),
      tenantName: z.string(),
      stayId: id.describe('The linked stay'),
    })
    .partial(),
});
export type StateEvent = z.output<typeof stateEventSchema>;

export const photoStages = ['claim', 'parking', 'handover', 'after_handover'] as const;
export type PhotoStage = (typeof photoStages)[number];
export const MAX_PHOTOS_PER_STAGE = 8;

export const photoSchema = z.object({
  id,
  url: z.string(),
  stage: z.enum(photoStages),
  takenBy: id,
  takenAt: instant,
});
export type Photo = z.output<typeof photoSchema>;

export const photoUrl = (vehicleId: string, photoId: string) => `/vehicles/${vehicleId}/photos/${photoId}`;
export const ticketUrl = (publicUrl: string, ticketSecret: string) => `${publicUrl}/t/${ticketSecret}`;

export const vehicleDetailSchema = vehicleSchema.extend({
  events: z.array(stateEventSchema),
  payments: z.array(paymentSchema).describe('Payments and QR codes, without refunds. Empty for drivers'),
  ledger: ledgerSchema.describe('Every line and movement of the stay. Empty for drivers'),
  feeHeldAt: instant.nullable().describe('When a live QR or a part payment froze the fee'),
  receiptNumber: text.describe('Null until the handover, and where the guest was charged nothing'),
  documents: z.array(taxDocumentSchema).describe('Its tax documents, in order. Empty for drivers'),
  photos: z.array(photoSchema),
  people: z
    .record(z.string(), z.string())
    .describe('The name behind each user id here; deleted accounts are left out'),
  ticketUrl: text,
});
export type VehicleDetail = z.output<typeof vehicleDetailSchema>;

export const customerName = (vehicle: Pick<Vehicle, 'visitorName' | 'employeeName'>) =>
  vehicle.visitorName ?? vehicle.employeeName ?? '';

/** What a stay shows for its plate once its guest has been erased. Nobody can type a plate so short. */
export const ERASED_PLATE = '—';
export const isErased = ({ plate }: Pick<Vehicle, 'plate'>) => plate === ERASED_PLATE;
