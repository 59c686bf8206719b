import { randomUUID } from 'node:crypto';
import {
  canSee,
  type CommandRequest,
  decideClaim,
  decideCommand,
  driverNamedBy,
  Refusal,
  sightingOf,
  type VehicleDetails,
  vehicleEndpoints,
  vehicleFor,
} from '@keystand/shared';
import { draftEmployee } from '../../apps/api/src/modules/employees/draft-employee';
import { found, type Memory } from './memory';
import type { Caller, Serve } from './serve';

export function decide(
  memory: Memory,
  { user, authorId }: Caller,
  vehicleId: string,
  request: CommandRequest,
) {
  const vehicle = found(memory.vehicles.get(vehicleId));
  const site = memory.siteFor(user, vehicle.siteId);
  const { customerTypes } = found(site.services.find(({ id }) => id === vehicle.serviceId));
  return decideCommand(vehicle, request, {
    ...site,
    author: { id: authorId, role: user.role },
    now: memory.now(),
    customerTypes,
    driverAssignable: memory.canTakeJob(driverNamedBy(request), site.id),
    fetcherOffDuty: memory.isLeftByFetcher(vehicle),
  });
}

export function runCommand(memory: Memory, caller: Caller, vehicleId: string, request: CommandRequest) {
  const outcome = decide(memory, caller, vehicleId, request);
  memory.save(outcome);
  return vehicleFor(caller.user, outcome.vehicle);
}

/** Someone typed in who is not known is drafted, unverified. */
function employeeNamed({ employees, organisation }: Memory, { employeeId, employee: typed }: VehicleDetails) {
  const listed = employees.find(({ id, employeeCode }) =>
    employeeId ? id === employeeId : employeeCode.toUpperCase() === typed?.employeeCode.toUpperCase(),
  );
  if (listed) return listed;
  if (employeeId || !typed) throw new Refusal('employee_not_found');
  const { archivedAt, ...drafted } = draftEmployee(organisation.id, typed);
  return { ...drafted, verified: false };
}

/** Claims and moves. */
export function serveCommands(serve: Serve, memory: Memory) {
  serve(vehicleEndpoints.claim, ({ user, authorId, body }) => {
    const site = memory.siteFor(user, body.siteId);
    const { id = randomUUID(), ticketSecret = randomUUID() } = body;
    if (memory.vehicles.has(id)) throw new Refusal('already_exists');
    const employee = body.customerType === 'employee' ? employeeNamed(memory, body) : null;
    const newEmployee = employee !== null && !memory.employees.includes(employee);
    const outcome = decideClaim(
      { ...body, employeeId: employee?.id, employee, newEmployee, id, ticketSecret },
      {
        authorId,
        now: memory.now(),
        siteActive: site.active,
        service: found(site.services.find((service) => service.id === body.serviceId)),
        driverAssignable: memory.canTakeJob(body.driverId, site.id),
      },
    );
    memory.save(outcome);
    if (newEmployee) memory.employees.push(employee);
    return outcome.vehicle;
  });

  type Call = Caller & { params: { id: string }; body: Omit<CommandRequest, 'command'> };
  const run = (call: Call, command: CommandRequest['command']) =>
    runCommand(memory, call, call.params.id, { ...call.body, command });

  serve(vehicleEndpoints.transition, (call) => run(call, { transition: call.body }));
  serve(vehicleEndpoints.fetch, (call) =>
    run(call, { action: call.body.status === 'at_desk' ? 'arrive' : 'start_fetch' }),
  );

  // What the app sends, and the desk answers, once a driver has lost a race for a vehicle.
  serve(vehicleEndpoints.reportSighting, (call) => {
    const vehicle = run(call, { action: 'report_sighting', sighting: sightingOf(call.body, memory.now()) });
    return canSee(call.user, vehicle) ? vehicle : null;
  });
  serve(vehicleEndpoints.answerSighting, (call) =>
    run(call, { action: call.body.accept ? 'accept_sighting' : 'dismiss_sighting' }),
  );
}
