import {
  begin,
  creditTenant,
  decideCommand,
  happenedAt,
  keepStepsCurrent,
  Refusal,
  type ValidationInput,
  validationObstacle,
} from '@keystand/shared';
import { IsNull } from 'typeorm';
import { FlagEntity } from '../../database/entities/flags.entity';
import type { Context } from '../../shared/context';
import { changeLedger } from '../payments/payments.service';
import { changeVehicle, type Subject } from '../vehicles/commands.service';
import type { Origin } from '../vehicles/origin';
import { judgeValidation, type ValidationRequest } from '../vehicles/sponsors.service';

/** The same tenant's again changes nothing, and nor does an offline one that another, or the payment, has beaten. */
export const validateStay = (context: Context, subject: Subject, request: ValidationRequest) =>
  context.db.transaction(async (manager) => {
    const { vehicle } = await changeVehicle(
      context,
      { ...subject, manager },
      async (stay, { author, now }) => {
        const at = happenedAt(stay, subject.occurredAt, now);
        const obstacle = validationObstacle(stay, at);
        if (obstacle && (request.offline || stay.validation?.tenantId === request.tenantId)) return null;
        if (obstacle) throw new Refusal(obstacle);
        const outcome = begin(stay, { byUserId: author?.id ?? null, at });
        return keepStepsCurrent(await judgeValidation(manager, outcome, request), stay);
      },
    );
    return vehicle;
  });

/** It names the tenant in place of a version, so it takes off no validation that its author had not seen. */
export async function removeValidation(
  context: Context,
  origin: Origin,
  vehicleId: string,
  { tenantId, offline, occurredAt }: ValidationInput & Pick<Subject, 'occurredAt'>,
) {
  const command = { action: 'remove_validation', tenantId } as const;
  const { vehicle } = await changeVehicle(context, { vehicleId, origin, occurredAt }, (stay, facts) => {
    const isOvertaken = stay.validation?.tenantId !== tenantId || stay.state === 'handed_over';
    if (!stay.validation || (isOvertaken && offline)) return null;
    if (isOvertaken) throw new Refusal('stale_version');
    return decideCommand(stay, { command, occurredAt }, facts);
  });
  return vehicle;
}

/** Takes a finished stay off its tenant's bill, which answers the tenant's query of it. */
export async function creditStay(context: Context, origin: Origin, vehicleId: string, note: string) {
  const { vehicle } = await changeLedger(context, { vehicleId, origin }, (outcome, ledger) =>
    creditTenant(outcome, ledger, note),
  );
  await context.db.manager.update(
    FlagEntity,
    { vehicleId, kind: 'validation_queried', closedAt: IsNull() },
    { closedAt: context.clock.now(), closedBy: origin.sender.id, closingNote: note },
  );
  return vehicle;
}
