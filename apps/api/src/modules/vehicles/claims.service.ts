import { randomBytes, randomUUID } from 'node:crypto';
import {
  type ClaimInput,
  type CommandRequest,
  type CustomerType,
  decideClaim,
  decideCommand,
  Refusal,
  type Tariff,
  type VehicleDetails,
} from '@keystand/shared';
import { violatedUniqueIndex } from '../../database/failures';
import { queryPrepared } from '../../database/prepared';
import { requireSite } from '../../shared/access';
import type { Context } from '../../shared/context';
import { resolveEmployee } from '../employees/resolve-employee';
import { changeVehicle } from './commands.service';
import { canTakeJob, type NamedDriver, namedDriverSql } from './named-driver';
import { type EarlierCommand, earlierCommandSql, type Origin, repeatAnswer } from './origin';
import { saveOutcome } from './save-outcome';
import type { CommandResult } from './vehicles.entity';

interface Loaded {
  siteActive: boolean;
  serviceOpen: boolean;
  customerTypes: CustomerType[];
  tariff: Tariff;
  driver: NamedDriver | null;
  earlier: EarlierCommand | null;
}

const LOAD = `
  SELECT site.active AND site."archivedAt" IS NULL AS "siteActive", service."archivedAt" IS NULL AS "serviceOpen",
    service."customerTypes", (SELECT to_json(tariffs) FROM tariffs WHERE id = service."tariffId") AS tariff,
    ${namedDriverSql('$3')} AS driver, ${earlierCommandSql('$4', '$5')} AS earlier
  FROM sites site, services service WHERE site.id = $1 AND service.id = $2 AND service."siteId" = $1`;

export async function claimVehicle(
  context: Context,
  origin: Origin,
  input: ClaimInput,
): Promise<CommandResult> {
  const { siteId, serviceId, driverId } = input;
  requireSite(origin.sender, siteId);
  const load = async () => {
    const [row] = await queryPrepared<Loaded>(context.db, LOAD, [
      siteId,
      serviceId,
      driverId,
      origin.authorId,
      origin.key,
    ]);
    if (!row) throw new Refusal('not_found');
    return row;
  };
  const { siteActive, serviceOpen, driver, earlier, ...service } = await load();
  if (earlier) return repeatAnswer(origin, earlier, input.id);

  const { details, newEmployee } = await resolveEmployee(context, origin.sender.orgId, input);
  const id = input.id ?? randomUUID();
  const ticketSecret = input.ticketSecret ?? randomBytes(16).toString('base64url');
  const outcome = decideClaim(
    { ...input, ...details, id, ticketSecret },
    {
      authorId: origin.authorId,
      now: context.clock.now(),
      siteActive,
      service: serviceOpen ? service : undefined,
      driverAssignable: canTakeJob(driverId, driver),
    },
  );
  try {
    await saveOutcome(context, null, { ...outcome, newEmployee }, origin);
    return { vehicle: outcome.vehicle };
  } catch (error) {
    // The claim that took the token may be this very command, sent twice at once.
    const index = violatedUniqueIndex(error);
    const twin = index && (await load()).earlier;
    if (twin) return repeatAnswer(origin, twin, input.id);
    // Another desk has just added the same employee, whom a second try will find.
    if (index === 'employees_code') return claimVehicle(context, origin, input);
    throw error;
  }
}

export function correctClaim(
  context: Context,
  origin: Origin,
  vehicleId: string,
  input: VehicleDetails & Omit<CommandRequest, 'command'>,
) {
  return changeVehicle(context, { vehicleId, origin }, async (vehicle, facts) => {
    const { details, newEmployee } = await resolveEmployee(context, origin.sender.orgId, input);
    return {
      ...decideCommand(vehicle, { ...input, command: { action: 'correct', details } }, facts),
      newEmployee,
    };
  });
}
