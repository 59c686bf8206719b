import type { Payment, StateEvent, Vehicle } from '@keystand/shared';
import { EntitySchema } from 'typeorm';
import { amount, boolean, integer, json, moment, nullable, text, uuid } from '../../database/columns';

export interface VehicleRow extends Vehicle {
  /** What History's plate and name filters match. */
  plateKey: string;
  nameKey: string;
}

export interface CommandResult {
  vehicle: Vehicle;
  payment?: Payment;
}

export interface CommandRow {
  authorId: string;
  key: string;
  /** The method and path that it was sent to. */
  target: string;
  vehicleId: string;
  result: CommandResult;
}

export const VehicleEntity = new EntitySchema<VehicleRow>({
  name: 'Vehicle',
  tableName: 'vehicles',
  columns: {
    id: { ...uuid, primary: true },
    siteId: uuid,
    serviceId: uuid,
    version: integer,
    token: text,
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
    ticketSecret: text,
    state: text,
    driverId: nullable(uuid),
    location: nullable(text),
    bay: nullable(text),
    fetchStatus: nullable(text),
    requestedByGuest: boolean,
    claimedAt: moment,
    parkedAt: nullable(moment),
    releaseRequestedAt: nullable(moment),
    releaseCancelledAt: nullable(moment),
    atDeskAt: nullable(moment),
    handedOverAt: nullable(moment),
    lastEventAt: moment,
    tariffId: uuid,
    tariff: json,
    billedMinutes: nullable(integer),
    feeMinor: nullable(amount),
    taxMinor: nullable(amount),
    totalMinor: nullable(amount),
    paidMinor: amount,
    settlement: nullable(text),
    paymentId: nullable(uuid),
    skip: nullable(json),
    createdBy: uuid,
    plateKey: { ...text, select: false },
    nameKey: { ...text, select: false },
  },
});

export const StateEventEntity = new EntitySchema<StateEvent>({
  name: 'StateEvent',
  tableName: 'state_events',
  columns: {
    id: { type: 'bigint', primary: true, generated: 'increment' },
    vehicleId: uuid,
    kind: text,
    from: nullable(text),
    to: text,
    byUserId: nullable(uuid),
    driverId: nullable(uuid),
    at: moment,
    recordedAt: moment,
    detail: json,
  },
});

/** Each command that succeeded, kept so that a repeat gets the same answer. */
export const CommandEntity = new EntitySchema<CommandRow>({
  name: 'Command',
  tableName: 'commands',
  columns: {
    authorId: { ...uuid, primary: true },
    key: { ...text, primary: true },
    target: text,
    vehicleId: uuid,
    result: { type: 'json' },
  },
});
