import {
  collectorEndpoint,
  type DeskPayment,
  paymentEndpoints,
  validationEndpoints,
  type Vehicle,
  vehicleEndpoints,
} from '@keystand/shared';
import type { Api } from '../api/client';
import type { ClaimStep, QueueEntry, QueuedCommand } from './entry';

function paymentBody({ cashRoundingMinor, ...payment }: DeskPayment) {
  if (payment.action === 'take_card') {
    const { action, ...card } = payment;
    return { ...card, method: 'card' } as const;
  }
  const { action, ...cash } = payment;
  return { ...cash, method: 'cash' } as const;
}

/** Sends a step by the route that takes it. A driver who reports on another's car is not shown it. */
export async function sendStep(
  api: Api,
  entry: QueueEntry,
  step: ClaimStep | QueuedCommand,
  offline: boolean,
): Promise<Vehicle | null> {
  const { occurredAt, expectedVersion } = entry;
  const options = { commandId: entry.commandId, authorId: entry.author.id };
  const params = { id: entry.vehicle.id };
  const versioned = { occurredAt, expectedVersion };

  switch (step.action) {
    case 'claim':
      return api(vehicleEndpoints.claim, { body: { ...step.claim, occurredAt, offline } }, options);
    case 'take_cash':
    case 'take_card': {
      const body = { ...paymentBody(step), vehicleId: params.id, occurredAt, offline };
      return (await api(paymentEndpoints.create, { body }, options)).vehicle;
    }
    case 'start_fetch':
    case 'arrive': {
      const body = { occurredAt, status: step.action === 'arrive' ? 'at_desk' : 'on_its_way' } as const;
      return api(vehicleEndpoints.fetch, { params, body }, options);
    }
    case 'correct': {
      const body = { ...step.details, ...versioned };
      return api(vehicleEndpoints.correctFields, { params, body }, options);
    }
    case 'report_sighting': {
      const { location, bay, fetchStatus, keyHook, driverId, at } = step.sighting;
      const place = fetchStatus ? { fetchStatus } : { location: location ?? '', bay: bay ?? '', keyHook };
      return api(
        vehicleEndpoints.reportSighting,
        { params, body: { ...place, driverId, occurredAt: at } },
        options,
      );
    }
    case 'accept_sighting':
    case 'dismiss_sighting': {
      const body = { accept: step.action === 'accept_sighting', ...versioned };
      return api(vehicleEndpoints.answerSighting, { params, body }, options);
    }
    case 'validate': {
      const body = { tenantId: step.sponsor.tenantId, occurredAt, offline };
      return api(validationEndpoints.add, { params, body }, options);
    }
    case 'remove_validation': {
      const body = { tenantId: step.tenantId, occurredAt, offline };
      return api(validationEndpoints.remove, { params, body }, options);
    }
    case 'complain':
      return api(vehicleEndpoints.complain, { params, body: { note: step.note, occurredAt } }, options);
    case 'name_collector':
      return api(collectorEndpoint, { params, body: { ...step, occurredAt } }, options);
    case 'early_return': {
      const body = { reason: step.reason, ...versioned };
      return api(vehicleEndpoints.returnEarly, { params, body }, options);
    }
    default: {
      const body = { ...step, ...versioned, action: step.action };
      return api(vehicleEndpoints.transition, { params, body }, options);
    }
  }
}
