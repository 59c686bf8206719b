import { decideCommand, Refusal, type SkipInput } from '@keystand/shared';
import bcrypt from 'bcryptjs';
import { IsNull, Not } from 'typeorm';
import { UserEntity, type UserRow } from '../../database/entities/users.entity';
import type { Requester } from '../../shared/access';
import type { Context } from '../../shared/context';
import { rateLimit } from '../../shared/rate-limit';
import { changeVehicle } from '../vehicles/commands.service';
import type { Origin } from '../vehicles/origin';

const pinTries = rateLimit({ name: 'pin', tries: 5, minutes: 15, refusal: 'pin_locked' });

const findApprovers = ({ db }: Context, orgId: string) =>
  db.manager.find(UserEntity, {
    where: { orgId, role: 'manager', managerPinHash: Not(IsNull()), deletedAt: IsNull() },
    order: { name: 'ASC' },
  });

export const listApprovers = async (context: Context, orgId: string) =>
  (await findApprovers(context, orgId)).map(({ id, name }) => ({ id, name }));

/** A try is spent before the PIN is compared, so guesses sent all at once get no more than guesses sent in turn. */
async function checkPin(context: Context, requester: Requester, approver: UserRow | undefined, pin: string) {
  const triesLeft = await pinTries.spend(context, requester.id);
  if (approver?.managerPinHash && (await bcrypt.compare(pin, approver.managerPinHash))) {
    await pinTries.refund(context, requester.id);
    return;
  }
  if (triesLeft === 0) await pinTries.lock(context, requester.id);
  throw new Refusal('approval_refused');
}

export async function skipWithApproval(
  context: Context,
  origin: Origin,
  vehicleId: string,
  input: SkipInput,
) {
  const { reason, note, pin, approverId, ...request } = input;
  const approvers = await findApprovers(context, origin.sender.orgId);
  const approver = approvers.find(({ id }) => !approverId || id === approverId);

  const { vehicle } = await changeVehicle(context, { vehicleId, origin }, async (before, facts) => {
    // A skip that would be refused anyway costs no try. Nothing is stored until the PIN has passed.
    const command = { action: 'skip', reason, note, approvedBy: approver?.id ?? '' } as const;
    const outcome = decideCommand(before, { ...request, command }, facts);
    if (!approverId && approvers.length > 1) throw new Refusal('approver_required');
    await checkPin(context, origin.sender, approver, pin);
    return outcome;
  });
  return vehicle;
}
