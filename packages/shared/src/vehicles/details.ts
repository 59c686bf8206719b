import type { EmployeeDetails } from '../employees/records';
import { Refusal } from '../errors';
import { type CustomerType, pricesAlike, termsAt } from '../fees';
import { billAt } from '../payments/bill';
import type { Tariff } from '../sites/records';
import type { Sponsor } from '../tenants/records';
import { validationBy } from '../tenants/validations';
import { replacedDetails } from './another-car';
import type { VehicleDetails } from './inputs';
import { flagIf, type Outcome, record } from './outcome';
import type { Vehicle } from './records';

/**
 * Details whose employee has been looked up: `employee` holds the name and company that go on the vehicle.
 * `newEmployee` says that the look-up found nobody, so the person was added unverified. `sponsor` pays for the stay.
 */
export type ResolvedDetails = VehicleDetails & {
  employee?: EmployeeDetails | null;
  newEmployee?: boolean;
  sponsor?: Sponsor | null;
  pass?: Vehicle['pass'];
};

export type Correction = Partial<ResolvedDetails & Pick<Vehicle, 'serviceId'> & { ticketSecret: string }>;

export function detailFields(details: ResolvedDetails) {
  const { token, plate, make, colour, keyHook, customerType } = details;
  const visitor = customerType === 'visitor' ? details : null;
  const staff = customerType === 'employee' ? details : null;
  return {
    token,
    plate,
    make,
    colour,
    keyHook,
    customerType,
    visitorName: visitor?.visitorName ?? null,
    visitorPhone: visitor?.visitorPhone ?? null,
    employeeId: staff?.employeeId ?? null,
    employeeCode: staff?.employee?.employeeCode ?? null,
    employeeName: staff?.employee?.name ?? null,
    employeeCompany: staff?.employee?.company ?? null,
  };
}

export function detailsOf(vehicle: Vehicle): ResolvedDetails {
  const { token, plate, make, colour, keyHook, customerType } = vehicle;
  const { visitorName, visitorPhone, employeeId, employeeCode } = vehicle;
  const employee = employeeCode
    ? { employeeCode, name: vehicle.employeeName ?? '', company: vehicle.employeeCompany ?? '' }
    : null;
  return {
    token,
    plate,
    make,
    colour,
    keyHook,
    customerType,
    visitorName,
    visitorPhone,
    employeeId,
    employee,
  };
}

function fieldsAfter(vehicle: Vehicle, { serviceId = vehicle.serviceId, ...changes }: Correction) {
  const ticketSecret = changes.ticketSecret ?? vehicle.ticketSecret;
  const fields = { ...detailFields({ ...detailsOf(vehicle), ...changes }), serviceId, ticketSecret };
  const names = Object.keys(fields) as (keyof typeof fields)[];
  return { fields, changed: names.filter((name) => fields[name] !== vehicle[name]) };
}

/** The part of a correction that differs from the vehicle. An employee's id and name go together, and a pass with its holder. */
export function changedDetails(vehicle: Vehicle, details: Correction): Correction {
  const { changed } = fieldsAfter(vehicle, details);
  const isOfEmployee = (name: string) => name.startsWith('employee') || name === 'sponsor';
  const goesWith = (field: string, name: string) =>
    name === 'pass' ? field === 'plate' || isOfEmployee(field) : isOfEmployee(field) && isOfEmployee(name);
  const differs = (name: string) => changed.some((field) => field === name || goesWith(field, name));
  return Object.fromEntries(Object.entries(details).filter(([name]) => differs(name)));
}

const HOLDS_THE_PASS = ['plate', 'customerType', 'employeeId'];

/** Whether a correction has the stay's pass judged afresh. */
export const changesPassHolder = (vehicle: Vehicle, details: Correction) =>
  vehicle.state !== 'handed_over' &&
  fieldsAfter(vehicle, details).changed.some((field) => HOLDS_THE_PASS.includes(field));

const FINDS_THE_CAR = ['plate', 'make', 'colour', 'keyHook'];

/** The handover fixes the token and the customer. The ticket, and what a driver finds the car by, can change until it arrives. */
export const isCorrectable = ({ state }: Vehicle, field: string) =>
  state !== 'handed_over' || field === 'ticketSecret' || FINDS_THE_CAR.includes(field);

export function checkCustomerType({ customerType }: Partial<VehicleDetails>, taken: CustomerType[]) {
  if (customerType && !taken.includes(customerType)) throw new Refusal('customer_type_not_taken');
}

export const flagNewEmployee = (outcome: Outcome, details: Partial<ResolvedDetails>) =>
  flagIf(details.newEmployee === true, outcome, { kind: 'unverified_employee' });

/** `tariff` is the named service's, as it stood at the claim. */
export function correct(outcome: Outcome, details: Correction, tariff?: Tariff): Outcome {
  const before = outcome.vehicle;
  const { fields, changed } = fieldsAfter(before, details);
  const prices = changed.includes('serviceId') &&
    tariff &&
    tariff.id !== before.tariffId && {
      tariffId: tariff.id,
      tariff: { ...termsAt(tariff, before.claimedAt), cashRoundingMinor: before.tariff.cashRoundingMinor },
    };
  // A tenant's promise was for one customer.
  const isAnother = changed.includes('customerType') || changed.includes('employeeId');
  const validation = isAnother ? validationBy(details.sponsor, outcome.stamp.at) : before.validation;
  const pass = changesPassHolder(before, details) ? (details.pass ?? null) : before.pass;
  const changes = { ...fields, ...prices, validation, pass };
  const replaced = replacedDetails(before, { ...before, ...fields });
  const corrected = record(outcome, 'correct', changes, {
    changed,
    ...(changed.includes('token') && { previousToken: before.token }),
    ...(changed.includes('plate') && { previousPlate: before.plate }),
    ...(replaced.length > 0 && { replaced }),
  });
  // Another rate is flagged even while grace makes both prices zero.
  const isRepriced =
    changed.includes('customerType') ||
    !pass?.until !== !before.pass?.until ||
    !pricesAlike(before.tariff, corrected.vehicle.tariff, before.customerType);
  return flagIf(isRepriced, flagNewEmployee(corrected, details), {
    kind: 'price_changed',
    amountMinor: billAt(corrected.vehicle, outcome.stamp.at).totalMinor,
    expectedMinor: billAt(before, outcome.stamp.at).totalMinor,
  });
}
