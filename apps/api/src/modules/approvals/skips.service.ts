import { decideCommand, type SkipInput } from '@keystand/shared';
import type { Context } from '../../shared/context';
import { changeVehicle } from '../vehicles/commands.service';
import type { Origin } from '../vehicles/origin';
import { withApproval } from './approvals.service';

export async function skipWithApproval(
  context: Context,
  origin: Origin,
  vehicleId: string,
  input: SkipInput,
) {
  const { reason, note, startedAt } = input;
  const { vehicle } = await changeVehicle(context, { vehicleId, origin }, (before, facts) =>
    withApproval(context, origin.sender, input, (approvedBy) =>
      decideCommand(
        before,
        { ...input, command: { action: 'skip', reason, note, startedAt, approvedBy } },
        facts,
      ),
    ),
  );
  return vehicle;
}
