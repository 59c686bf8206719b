import { z } from 'zod';
import { employeeDetails } from '../employees/records';
import { customerTypes } from '../fees';
import {
  codeLine,
  id,
  instant,
  line,
  optionalParagraphs,
  optionalPhone,
  optionalText,
  requiredText,
} from '../fields';
import { zoneName } from '../sites/inputs';
import { validationInput } from '../tenants/inputs';
import { asciiDigits, searchKey, visible } from '../text';
import { problem } from '../validation';
import { badgeEntry, fetchStatuses, type Sighting, vehicleStates } from './records';

const MAX_PLATE_LENGTH = 12;
const lengthOf = (text: string) => [...text].length;

export const token = z
  .string()
  .overwrite((typed) => asciiDigits(visible(typed).normalize('NFKC')).trim().toUpperCase())
  .refine((tidy) => /^[A-Z0-9]{1,8}$/.test(tidy), problem('invalid.token'));

export const plate = codeLine
  .toUpperCase()
  .overwrite((typed) =>
    lengthOf(typed) > MAX_PLATE_LENGTH ? typed.replace(/[^\p{L}\p{M}\p{N}]/gu, '') : typed,
  )
  .refine((tidy) => lengthOf(tidy) <= MAX_PLATE_LENGTH, problem('invalid.plateTooLong'))
  .refine((tidy) => lengthOf(tidy) >= 2 && searchKey(tidy) !== '', problem('invalid.plate'));

const MAX_HOOK_LENGTH = 8;

export const placeInput = z.object({
  location: zoneName,
  bay: requiredText(10),
  keyHook: line.max(MAX_HOOK_LENGTH).describe('Where its key now hangs. Blank for none; left out, it stays'),
});

const detailInputs = z.object({
  token,
  plate,
  make: line.max(40).default(''),
  colour: line.max(30).default(''),
  keyHook: optionalText(MAX_HOOK_LENGTH),
  customerType: z.enum(customerTypes),
  visitorName: optionalText(100),
  visitorPhone: optionalPhone,
  employeeId: id.nullish(),
  employee: employeeDetails.nullish().describe('Manual entry, in place of `employeeId`'),
});

/** The car and its customer: what a claim takes and a correction replaces. Extend it with `safeExtend`. */
export const vehicleDetailsInput = detailInputs
  .refine((details) => details.customerType !== 'visitor' || details.visitorName, {
    path: ['visitorName'],
    ...problem('invalid.nameRequired'),
  })
  .refine((details) => details.customerType !== 'employee' || details.employeeId || details.employee, {
    path: ['employeeId'],
    ...problem('invalid.employeeRequired'),
  });
export type VehicleDetails = z.output<typeof vehicleDetailsInput>;

export const ticketSecret = z.string().regex(/^[\w-]{22,64}$/);

export const timed = { occurredAt: instant.optional() };
export const versioned = { ...timed, expectedVersion: z.int32().min(0) };

export const claimInput = vehicleDetailsInput.safeExtend({
  ...timed,
  id: id.optional(),
  siteId: id,
  serviceId: id,
  driverId: id.nullish(),
  conditionNote: optionalParagraphs(300),
  badge: badgeEntry.optional(),
  tenantId: id.nullish().describe('Validates a visitor’s stay'),
  offline: validationInput.shape.offline,
  ticketSecret: ticketSecret.optional().describe('Random; lets a phone issue the guest’s ticket offline'),
});
export type ClaimInput = z.output<typeof claimInput>;

export const detailChangesInput = detailInputs.partial().extend({
  ...versioned,
  serviceId: id
    .optional()
    .describe('Another of the site’s services, whose tariff then prices the whole stay'),
  ticketSecret: ticketSecret.optional().describe('Random; replaces the guest’s link, and ends the old one'),
});

/** Parsing fills in defaults, which must not overwrite the fields that a correction left out. */
export const onlySent = <Parsed extends object>(parsed: Parsed, sent: object) =>
  Object.fromEntries(Object.entries(parsed).filter(([name]) => name in sent)) as Parsed;

export const sightingInput = z
  .object({
    ...timed,
    ...placeInput.partial().shape,
    fetchStatus: z.enum(fetchStatuses).optional().describe('For a car that has left its bay'),
    driverId: id.nullish().describe('Who drove it there. A driver can name only themself'),
  })
  .refine(({ location, bay, fetchStatus }) => fetchStatus ?? (location && bay), {
    path: ['bay'],
    ...problem('invalid.required'),
  });

export function sightingOf(input: z.output<typeof sightingInput>, now: string): Sighting {
  const { location = null, bay = null, fetchStatus = null, driverId = null, occurredAt: at = now } = input;
  return { location, bay, fetchStatus, keyHook: input.keyHook, driverId, at };
}

export const continuationInput = z.object({
  id: id.optional().describe('The new stay’s, made by the caller so that a repeat changes nothing'),
  token: token.optional().describe('Where another car has taken its token since'),
  inBay: z.boolean().optional().describe('Whether it stands in its bay; left out, as the record has it'),
});
export type ContinuationInput = z.output<typeof continuationInput>;

/** The actions that travel as `POST /vehicles/:id/transition`. */
export const transitionActions = [
  'assign',
  'park',
  'move',
  'cancel_release',
  'request_release',
  'assign_fetcher',
  'hand_over',
] as const;

export const transitionInput = z
  .object({
    ...versioned,
    ...placeInput.partial().shape,
    action: z.enum(transitionActions).optional(),
    to: z.enum(vehicleStates).optional().describe('Without `action`: whichever action leads to this state'),
    driverId: id.nullish().describe('Who gets the job or, for a move, who drove'),
    startedAt: instant.optional().describe('For a handover: when the fee was frozen'),
  })
  .refine(({ action, to }) => action ?? to, { path: ['to'], ...problem('invalid.required') });
export type TransitionInput = z.output<typeof transitionInput>;
