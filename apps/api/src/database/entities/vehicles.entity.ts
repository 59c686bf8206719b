import { blankPlateKeys, settlements, type Vehicle } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, boolean, integer, json, listOf, moment, nullable, text, unread, uuid } from '../columns';
import { checks, migrationIndexes, relationsFrom } from '../constraints';
import type { EmployeeRow } from './employees.entity';
import type { ServiceRow } from './services.entity';
import type { SiteRow } from './sites.entity';
import type { TariffRow } from './tariffs.entity';
import type { UserRow } from './users.entity';

const belongsTo = relationsFrom('vehicles');

export interface VehicleRow extends Vehicle {
  /** What History's plate, name and method filters match. */
  plateKey: string;
  nameKey: string;
  methodKeys: string[];
  site?: SiteRow;
  service?: ServiceRow;
  employee?: EmployeeRow;
  driver?: UserRow;
  sourceTariff?: TariffRow;
  creator?: UserRow;
}

/** How far a stay has come. They say nothing of the car or its customer, and each command keeps a copy of them. */
export const progressColumns = {
  version: integer,
  state: text,
  driverId: nullable(uuid),
  location: nullable(text),
  bay: nullable(text),
  fetchStatus: nullable(text),
  sighting: nullable(json),
  stillToArrive: { ...boolean, default: false },
  continuedAs: nullable(uuid),
  requestedByGuest: boolean,
  parkedAt: nullable(moment),
  releaseRequestedAt: nullable(moment),
  releaseCancelledAt: nullable(moment),
  atDeskAt: nullable(moment),
  handedOverAt: nullable(moment),
  lastEventAt: moment,
  billedMinutes: nullable(integer),
  feeMinor: nullable(amount),
  taxMinor: nullable(amount),
  totalMinor: nullable(amount),
  chargedMinor: amount,
  paidMinor: amount,
  paidBy: json,
  settlement: nullable(text),
  paymentId: nullable(uuid),
};
export type Progress = Pick<Vehicle, keyof typeof progressColumns>;

const IS_FINISHED = '"handedOverAt" IS NOT NULL';
export const IS_ON_BOARD = '"handedOverAt" IS NULL OR "stillToArrive"';
export const IS_LONG_STAY = `"handedOverAt" - "claimedAt" > interval '24 hours'`;
export const HAS_PLATE = `"plateKey" NOT IN ('${blankPlateKeys.join("', '")}')`;

export const VehicleEntity = new EntitySchema<VehicleRow>({
  name: 'Vehicle',
  tableName: 'vehicles',
  columns: {
    id: { ...uuid, primary: true },
    siteId: uuid,
    serviceId: uuid,
    token: { ...text, collation: 'C' },
    plate: text,
    make: text,
    colour: text,
    keyHook: nullable(text),
    conditionNote: nullable(text),
    customerType: text,
    visitorName: nullable(text),
    visitorPhone: nullable(text),
    employeeId: nullable(uuid),
    employeeCode: nullable(text),
    employeeName: nullable(text),
    employeeCompany: nullable(text),
    photoUrls: json,
    ticketSecret: { ...text, collation: 'C' },
    claimedAt: moment,
    requestedFor: nullable(moment),
    setOffAt: nullable(moment),
    tariffId: uuid,
    tariff: json,
    validation: nullable(json),
    pass: nullable(json),
    skip: nullable(json),
    createdBy: uuid,
    ...progressColumns,
    plateKey: unread(text),
    nameKey: unread(text),
    methodKeys: unread(listOf(text)),
  },
  relations: {
    site: belongsTo('Site', 'siteId'),
    service: belongsTo('Service', 'serviceId'),
    employee: belongsTo('Employee', 'employeeId'),
    driver: belongsTo('User', 'driverId'),
    sourceTariff: belongsTo('Tariff', 'tariffId'),
    creator: belongsTo('User', 'createdBy'),
  },
  uniques: [{ name: 'vehicles_ticketSecret_key', columns: ['ticketSecret'] }],
  indices: [
    {
      name: 'vehicles_open_token',
      columns: ['siteId', 'token'],
      unique: true,
      where: "state <> 'handed_over'",
    },
    { name: 'vehicles_board', columns: ['siteId', 'claimedAt'], where: IS_ON_BOARD },
    { name: 'vehicles_history', columns: ['siteId', 'handedOverAt', 'id'], where: IS_FINISHED },
    ...settlements.map((method) => ({
      name: `vehicles_history_${method}`,
      columns: ['siteId', 'handedOverAt', 'id'],
      where: `'${method}' = ANY("methodKeys")`,
    })),
    { name: 'vehicles_of_employee', columns: ['employeeId', 'claimedAt'], where: '"employeeId" IS NOT NULL' },
    { name: 'vehicles_arrivals', columns: ['siteId', 'claimedAt'], where: IS_FINISHED },
    { name: 'vehicles_long_stays', columns: ['siteId', 'claimedAt', 'handedOverAt'], where: IS_LONG_STAY },
    ...migrationIndexes('vehicles_search', 'vehicles_employee_on_site', 'vehicles_open_pass'),
  ],
  checks: checks({
    vehicles_state_check: "state IN ('claimed', 'in_route', 'parked', 'release_requested', 'handed_over')",
    vehicles_amounts:
      'least("feeMinor", "taxMinor", "chargedMinor") >= 0 AND "feeMinor" + "taxMinor" = "totalMinor"',
    vehicles_handover: `num_nonnulls("handedOverAt", "totalMinor") = CASE state WHEN 'handed_over' THEN 2 ELSE 0 END`,
  }),
});
