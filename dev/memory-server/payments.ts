import { randomUUID } from 'node:crypto';
import {
  type Approval,
  collectorEndpoint,
  begin,
  confirmByHand,
  deskPaymentOf,
  issueCode,
  paymentEndpoints,
  Refusal,
  skipEndpoints,
  type User,
} from '@keystand/shared';
import bcrypt from 'bcryptjs';
import { runCommand } from './commands';
import { found, type Memory } from './memory';
import type { Serve } from './serve';

/** Cash, QR payments and what takes a PIN. */
export function servePayments(serve: Serve, memory: Memory) {
  const { codes, now } = memory;
  const approvers = memory.users.flatMap(({ id, name, pinHash }) => (pinHash ? { id, name, pinHash } : []));

  const find = (id: string) =>
    [...memory.vehicles.keys()]
      .flatMap((vehicleId) => memory.moneyOf(vehicleId).payments)
      .find((payment) => payment.id === id);

  function read(user: User, id: string) {
    const payment = found(find(id));
    return { ...payment, vehicle: memory.visibleVehicle(user, payment.vehicleId) };
  }

  serve(paymentEndpoints.create, (call) => {
    const { user, body } = call;
    const { id = randomUUID(), vehicleId, occurredAt } = body;
    if (find(id)) return read(user, id);
    if (body.method === 'qr') {
      const vehicle = memory.visibleVehicle(user, vehicleId);
      const { payee } = memory.siteFor(user, vehicle.siteId);
      const { currency } = memory.organisation;
      const reference = `KS${String(codes.size + 1).padStart(10, '0')}`;
      codes.set(
        id,
        issueCode(vehicle, body, { id, takenBy: user.id, now: now(), reference, payee, currency }),
      );
    } else {
      runCommand(memory, call, vehicleId, { command: deskPaymentOf(body, id), occurredAt });
    }
    return read(user, id);
  });

  serve(paymentEndpoints.read, ({ user, params }) => read(user, params.id));

  serve(paymentEndpoints.confirm, ({ user, authorId, params, body }) => {
    const { vehicle, status } = read(user, params.id);
    const code = codes.get(params.id);
    if (!code) throw new Refusal('illegal_move');
    if (status !== 'paid') {
      const outcome = begin(vehicle, { byUserId: authorId, at: now() });
      memory.save(confirmByHand(outcome, code, memory.moneyOf(vehicle.id).ledger, body));
    }
    return read(user, params.id);
  });

  serve(paymentEndpoints.cancel, ({ user, params }) => {
    const code = codes.get(read(user, params.id).id);
    if (code?.status === 'pending') codes.set(code.id, { ...code, status: 'expired' });
    return read(user, params.id);
  });

  serve(skipEndpoints.approvers, () => approvers.map(({ id, name }) => ({ id, name })));

  async function approverOf({ approverId, pin }: Approval) {
    if (!approverId && approvers.length > 1) throw new Refusal('approver_required');
    const approver = approvers.find(({ id }) => id === (approverId ?? id));
    if (!approver || !(await bcrypt.compare(pin, approver.pinHash))) throw new Refusal('approval_refused');
    return approver.id;
  }

  serve(collectorEndpoint, async (call) => {
    const { pin, approverId, occurredAt, ...collector } = call.body;
    const approvedBy = pin && (await approverOf({ pin, approverId }));
    const command = { action: 'name_collector', ...collector, approvedBy } as const;
    return runCommand(memory, call, call.params.id, { occurredAt, command });
  });

  serve(skipEndpoints.skip, async (call) => {
    const { reason, note } = call.body;
    const command = { action: 'skip', reason, note, approvedBy: await approverOf(call.body) } as const;
    return runCommand(memory, call, call.params.id, { ...call.body, command });
  });
}
