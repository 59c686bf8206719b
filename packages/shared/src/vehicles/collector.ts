import { z } from 'zod';
import { pin } from '../accounts/inputs';
import { endpoint, idParams } from '../endpoint';
import { id, optionalParagraphs, optionalText, personName } from '../fields';
import { searchKey } from '../text';
import { problem } from '../validation';
import { timed } from './inputs';
import { flagIf, type Outcome, record } from './outcome';
import { collectorProofs, type Vehicle, vehicleSchema } from './records';

const DIGITS_ASKED = 4;

const collectorFields = z.object({
  name: personName.describe('Who collects the car'),
  proof: z.enum(collectorProofs),
  digits: optionalText(20).describe(
    'For `phone`: at least the last four of the claim’s number. Never stored',
  ),
  note: optionalParagraphs(300).describe('For `none`, unless a manager gives their PIN'),
});

const noteRequired = { path: ['note'], ...problem('invalid.noteRequired') };

export const collectorInput = collectorFields.refine(
  ({ proof, note }) => proof !== 'none' || note,
  noteRequired,
);
export const approvedCollectorInput = collectorFields.pick({ name: true });

export type Collector = z.output<typeof collectorFields> & { approvedBy?: string };

export const collectorEndpoint = endpoint({
  method: 'post',
  path: '/vehicles/:id/collector',
  access: 'desk',
  summary:
    'Record who collects a car without its token. With no proof, or wrong digits, and no PIN, it is flagged',
  idempotent: true,
  params: idParams,
  body: collectorFields
    .extend({ ...timed, pin: pin.optional(), approverId: id.nullish() })
    .refine((body) => body.proof !== 'none' || body.note || body.pin, noteRequired),
  reply: vehicleSchema,
});

export function endsPhoneNumber({ visitorPhone }: Pick<Vehicle, 'visitorPhone'>, digits: string | null) {
  const given = searchKey(digits ?? '');
  return given.length >= DIGITS_ASKED && searchKey(visitorPhone ?? '').endsWith(given.slice(-DIGITS_ASKED));
}

/** The car may have gone by now, so digits that no longer match are recorded as no proof, not refused. */
export function nameCollector(outcome: Outcome, { name, digits, note, approvedBy, ...given }: Collector) {
  const proof = given.proof === 'phone' && !endsPhoneNumber(outcome.vehicle, digits) ? 'none' : given.proof;
  const detail = { collector: name, ...(proof === 'none' && note ? { note } : {}) };
  const named = record(outcome, 'name_collector', {}, { ...detail, proof, approvedBy });
  return flagIf(proof === 'none' && !approvedBy, named, { kind: 'no_proof', detail });
}
