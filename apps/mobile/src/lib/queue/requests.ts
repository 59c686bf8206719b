import { type Payment, paymentEndpoints, type Vehicle, vehicleEndpoints } from '@keystand/shared';
import type { Api } from '../api/client';
import type { ClaimStep, QueueEntry, QueuedCommand } from './entry';

interface Accepted {
  vehicle: Vehicle;
  payment?: Payment;
}

/** Sends a step by the route that takes it. */
export async function sendStep(
  api: Api,
  entry: QueueEntry,
  step: ClaimStep | QueuedCommand,
): Promise<Accepted> {
  const { occurredAt, expectedVersion } = entry;
  const options = { commandId: entry.commandId, authorId: entry.author.id };
  const params = { id: entry.vehicle.id };
  const versioned = { occurredAt, expectedVersion };

  switch (step.action) {
    case 'claim':
      return { vehicle: await api(vehicleEndpoints.claim, { body: { ...step.claim, occurredAt } }, options) };
    case 'take_cash': {
      const { action, ...cash } = step;
      const body = { ...cash, method: 'cash' as const, vehicleId: params.id, occurredAt };
      const { vehicle, ...payment } = await api(paymentEndpoints.create, { body }, options);
      return { vehicle, payment };
    }
    case 'start_fetch':
    case 'arrive': {
      const body = { occurredAt, status: step.action === 'arrive' ? 'at_desk' : 'on_its_way' } as const;
      return { vehicle: await api(vehicleEndpoints.fetch, { params, body }, options) };
    }
    case 'correct': {
      const body = { ...step.details, ...versioned };
      return { vehicle: await api(vehicleEndpoints.correct, { params, body }, options) };
    }
    case 'early_return': {
      const body = { reason: step.reason, ...versioned };
      return { vehicle: await api(vehicleEndpoints.returnEarly, { params, body }, options) };
    }
    default: {
      const body = { ...step, ...versioned, action: step.action };
      return { vehicle: await api(vehicleEndpoints.transition, { params, body }, options) };
    }
  }
}
