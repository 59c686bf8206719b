import { type DeskPayment, takeAtDesk, voidLaterValidation } from '../payments/desk-payments';
import { type ApprovedSkip, handOver, skipPayment } from '../payments/settle';
import type { Tariff } from '../sites/records';
import type { Sponsor } from '../tenants/records';
import { addValidation, dropValidation, keepStepsCurrent } from '../tenants/validations';
import { type Collector, nameCollector } from './collector';
import { correct, type Correction } from './details';
import { stateAfter } from './lifecycle';
import { begin, flagIf, type Outcome, record, type Stamp } from './outcome';
import type { EarlyReturnReason, HungKey, Sighting, StateEvent, Vehicle } from './records';
import { cancelRelease, type ReleaseRequest, requestRelease, returnEarly } from './release';
import { acceptSighting, fetchedFrom, hookAfter, reportSighting } from './sightings';

export type VehicleCommand =
  | { action: 'assign' | 'assign_fetcher'; driverId: string }
  | ({ action: 'park' | 'move'; location: string; bay: string; driverId?: string | null } & HungKey)
  | ({ action: 'request_release' } & ReleaseRequest)
  | { action: 'cancel_release' | 'start_fetch' | 'arrive' }
  | { action: 'early_return'; reason: EarlyReturnReason }
  | { action: 'correct'; details: Correction; tariff?: Tariff }
  | { action: 'report_sighting'; sighting: Sighting }
  | { action: 'accept_sighting' | 'dismiss_sighting' }
  | { action: 'complain'; note: string }
  | ({ action: 'name_collector' } & Collector)
  | { action: 'validate'; sponsor: Sponsor }
  | { action: 'remove_validation'; tenantId: string }
  | { action: 'hand_over'; startedAt?: string }
  | DeskPayment
  | ({ action: 'skip' } & ApprovedSkip);

export const isDeskPayment = (command: { action: string }): command is DeskPayment =>
  command.action === 'take_cash' || command.action === 'take_card';

/** What a command does to a vehicle, with no checks: the phone previews its pending commands with this. */
export function applyCommand(vehicle: Vehicle, command: VehicleCommand, stamp: Stamp): Outcome {
  const outcome = begin(vehicle, stamp);
  const { at } = stamp;
  const state = stateAfter(command.action, vehicle) ?? vehicle.state;
  const step = (kind: StateEvent['kind'], changes: Partial<Vehicle>, detail?: StateEvent['detail']) =>
    record(outcome, kind, { state, ...changes }, detail);

  switch (command.action) {
    case 'assign':
    case 'assign_fetcher':
      return step(command.action, { driverId: command.driverId });
    case 'park':
    case 'move': {
      const place = { location: command.location, bay: command.bay };
      const driverId = command.action === 'park' ? vehicle.driverId : command.driverId;
      const keyHook = hookAfter(vehicle, command);
      const parked = { ...place, keyHook, parkedAt: vehicle.parkedAt ?? at, sighting: null };
      const detail = command.keyHook ? { ...place, keyHook: command.keyHook } : place;
      return step(command.action, driverId ? { ...parked, driverId } : parked, detail);
    }
    case 'request_release':
      return requestRelease(outcome, command);
    case 'cancel_release':
      return cancelRelease(outcome);
    case 'start_fetch':
      return step(command.action, { ...fetchedFrom(vehicle), fetchStatus: 'on_its_way', setOffAt: at });
    case 'arrive':
      return step(command.action, {
        fetchStatus: 'at_desk',
        atDeskAt: at,
        stillToArrive: false,
        sighting: null,
      });
    case 'report_sighting':
      return reportSighting(outcome, command.sighting);
    case 'accept_sighting':
      return acceptSighting(outcome);
    case 'dismiss_sighting':
      return step(command.action, { sighting: null });
    case 'complain':
      return flagIf(true, step(command.action, {}, { note: command.note }), { kind: 'complaint' });
    case 'name_collector':
      return nameCollector(outcome, command);
    case 'early_return':
      return returnEarly(outcome, command.reason);
    case 'correct':
      return correct(outcome, command.details, command.tariff);
    case 'validate':
      return keepStepsCurrent(addValidation(outcome, command.sponsor), vehicle);
    case 'remove_validation':
      return dropValidation(outcome, command.action);
    case 'hand_over':
      return handOver(outcome, command.startedAt);
    case 'take_cash':
    case 'take_card':
      return takeAtDesk(voidLaterValidation(outcome, command), command);
    case 'skip':
      return skipPayment(outcome, command);
  }
}
