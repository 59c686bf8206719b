import { type collectorEndpoint, decideCommand, type ParsedInput } from '@keystand/shared';
import type { Context } from '../../shared/context';
import { changeVehicle } from '../vehicles/commands.service';
import type { Origin } from '../vehicles/origin';
import { withApproval } from './approvals.service';

export async function recordCollector(
  context: Context,
  origin: Origin,
  vehicleId: string,
  { pin, approverId, occurredAt, ...collector }: ParsedInput<typeof collectorEndpoint>['body'],
) {
  const { vehicle } = await changeVehicle(context, { vehicleId, origin, occurredAt }, (before, facts) => {
    const decide = (approvedBy?: string) =>
      decideCommand(
        before,
        { occurredAt, command: { action: 'name_collector', ...collector, approvedBy } },
        facts,
      );
    return pin ? withApproval(context, origin.sender, { pin, approverId }, decide) : decide();
  });
  return vehicle;
}
