import { randomUUID } from 'node:crypto';
import {
  begin,
  confirmQrByHand,
  issueQr,
  paymentEndpoints,
  paymentStatusAt,
  Refusal,
  skipEndpoints,
  type User,
} from '@keystand/shared';
import bcrypt from 'bcryptjs';
import { runCommand } from './commands';
import { found, type Memory } from './memory';
import type { Serve } from './serve';

/** Cash, QR payments and skips. */
export function servePayments(serve: Serve, memory: Memory) {
  const { payments, now } = memory;
  const approvers = memory.users.flatMap(({ id, name, pinHash }) => (pinHash ? { id, name, pinHash } : []));

  function read(user: User, id: string) {
    const payment = found(payments.get(id));
    const vehicle = memory.visibleVehicle(user, payment.vehicleId);
    return { ...payment, status: paymentStatusAt(payment, now()), vehicle };
  }

  serve(paymentEndpoints.create, (call) => {
    const { user, body } = call;
    const { id = randomUUID(), vehicleId, occurredAt } = body;
    if (payments.has(id)) return read(user, id);

    if (body.method === 'cash') {
      runCommand(memory, call, vehicleId, { command: { ...body, id, action: 'take_cash' }, occurredAt });
    } else {
      const vehicle = memory.visibleVehicle(user, vehicleId);
      const { payee } = memory.siteFor(user, vehicle.siteId);
      const { currency } = memory.organisation;
      const reference = `KS${String(payments.size + 1).padStart(10, '0')}`;
      payments.set(
        id,
        issueQr(vehicle, { id, takenBy: user.id, startedAt: now(), reference, payee, currency }),
      );
    }
    return read(user, id);
  });

  serve(paymentEndpoints.read, ({ user, params }) => read(user, params.id));

  serve(paymentEndpoints.confirm, ({ user, authorId, params, body }) => {
    const { vehicle, ...code } = read(user, params.id);
    if (code.method !== 'qr') throw new Refusal('illegal_move');
    if (code.status !== 'paid') {
      memory.save(confirmQrByHand(begin(vehicle, { byUserId: authorId, at: now() }), code, body.providerRef));
    }
    return read(user, params.id);
  });

  serve(paymentEndpoints.cancel, ({ user, params }) => {
    const { vehicle, ...code } = read(user, params.id);
    if (code.status === 'pending') payments.set(code.id, { ...code, status: 'expired' });
    return read(user, params.id);
  });

  serve(skipEndpoints.approvers, () => approvers.map(({ id, name }) => ({ id, name })));

  serve(skipEndpoints.skip, async (call) => {
    const { approverId, pin, reason, note } = call.body;
    if (!approverId && approvers.length > 1) throw new Refusal('approver_required');
    const approver = approvers.find(({ id }) => id === (approverId ?? id));
    if (!approver || !(await bcrypt.compare(pin, approver.pinHash))) throw new Refusal('approval_refused');
    const command = { action: 'skip', reason, note, approvedBy: approver.id } as const;
    return runCommand(memory, call, call.params.id, { ...call.body, command });
  });
}
