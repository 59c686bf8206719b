import { randomUUID } from 'node:crypto';
import {
  begin,
  confirmByHand,
  deskPaymentOf,
  issueCode,
  paymentEndpoints,
  Refusal,
  skipEndpoints,
  startOfPayment,
  transferKey,
  transferKeyOf,
  type User,
  withMoneyOnCode,
} from '@keystand/shared';
import bcrypt from 'bcryptjs';
import { decide, runCommand } from './commands';
import { found, type Memory } from './memory';
import type { Serve } from './serve';

/** Cash, QR payments and skips. */
export function servePayments(serve: Serve, memory: Memory) {
  const { codes, now } = memory;
  const approvers = memory.users.flatMap(({ id, name, pinHash }) => (pinHash ? { id, name, pinHash } : []));

  const find = (id: string) =>
    [...memory.vehicles.keys()]
      .flatMap((vehicleId) => memory.moneyOf(vehicleId).payments)
      .find((payment) => payment.id === id);

  function read(user: User, id: string) {
    const payment = found(find(id));
    const vehicle = memory.visibleVehicle(user, payment.vehicleId);
    return { ...withMoneyOnCode(payment, memory.moneyOf(vehicle.id).ledger), vehicle };
  }

  serve(paymentEndpoints.create, (call) => {
    const { user, body } = call;
    const { id = randomUUID(), vehicleId, occurredAt } = body;
    const earlier = find(id);
    if (earlier && (earlier.vehicleId !== vehicleId || earlier.method !== body.method))
      throw new Refusal('key_reused');
    if (earlier) return read(user, id);
    const vehicle = memory.visibleVehicle(user, vehicleId);
    const input = {
      ...body,
      startedAt: startOfPayment(vehicle, body, memory.moneyOf(vehicleId).payments, now()),
    };
    if (input.method === 'qr') {
      const { payee } = memory.siteFor(user, vehicle.siteId);
      const { currency } = memory.organisation;
      const reference = `KS${String(codes.size + 1).padStart(10, '0')}`;
      codes.set(
        id,
        issueCode(vehicle, input, { id, takenBy: user.id, now: now(), reference, payee, currency }),
      );
    } else {
      runCommand(memory, call, vehicleId, { command: deskPaymentOf(input, id), occurredAt });
    }
    return read(user, id);
  });

  serve(paymentEndpoints.read, ({ user, params }) => read(user, params.id));

  serve(paymentEndpoints.confirm, ({ user, authorId, params, body }) => {
    const { vehicle, status } = read(user, params.id);
    const code = codes.get(params.id);
    if (!code) throw new Refusal('illegal_move');
    if (status === 'paid') return read(user, code.id);
    const holder = [...memory.vehicles.keys()].find((id) =>
      memory.moneyOf(id).ledger.movements.map(transferKeyOf).includes(transferKey(body.providerRef)),
    );
    if (holder) throw new Refusal(holder === vehicle.id ? 'already_exists' : 'reference_used');
    const begun = begin(vehicle, { byUserId: authorId, at: now() });
    const outcome = confirmByHand(begun, code, memory.moneyOf(vehicle.id).ledger, body);
    memory.save(outcome);
    if (outcome.movements.length === 0) codes.set(code.id, { ...code, providerRef: body.providerRef });
    return read(user, outcome.movements.at(-1)?.id ?? code.id);
  });

  serve(paymentEndpoints.cancel, ({ user, params }) => {
    const code = codes.get(read(user, params.id).id);
    if (code?.status === 'pending') codes.set(code.id, { ...code, status: 'expired' });
    return read(user, params.id);
  });

  serve(skipEndpoints.approvers, () => approvers.map(({ id, name }) => ({ id, name })));

  serve(skipEndpoints.skip, (call) => {
    const { reason, note, startedAt, pin, approverId } = call.body;
    const approver = approvers.find(({ id }) => id === (approverId ?? id));
    const command = { action: 'skip', reason, note, startedAt, approvedBy: approver?.id ?? '' } as const;
    const outcome = decide(memory, call, call.params.id, { ...call.body, command });
    if (!approverId && approvers.length > 1) throw new Refusal('approver_required');
    if (!approver || !bcrypt.compareSync(pin, approver.pinHash)) throw new Refusal('approval_refused');
    memory.save(outcome);
    return outcome.vehicle;
  });
}
