import { randomUUID } from 'node:crypto';
import {
  applyCommand,
  canSee,
  type CommandRequest,
  continueStay,
  decideClaim,
  decideCommand,
  detailsOf,
  driverNamedBy,
  eventTime,
  onlySent,
  photoUrl,
  Refusal,
  type ResolvedDetails,
  sightingOf,
  type VehicleDetails,
  vehicleEndpoints,
  vehicleFor,
  witnessed,
} from '@keystand/shared';
import { found, type Memory } from './memory';
import type { Caller, Serve } from './serve';

export function runCommand(
  memory: Memory,
  { user, authorId }: Caller,
  vehicleId: string,
  request: CommandRequest,
) {
  const vehicle = found(memory.vehicles.get(vehicleId));
  const site = memory.siteFor(user, vehicle.siteId);
  const correction = 'details' in request.command ? request.command : undefined;
  const serviceId = correction?.details.serviceId ?? vehicle.serviceId;
  const { customerTypes, tariff } = found(site.services.find(({ id }) => id === serviceId));
  const priced = correction ? { ...request, command: { ...correction, tariff } } : request;
  const outcome = decideCommand(vehicle, priced, {
    ...site,
    author: { id: authorId, role: user.role },
    now: memory.now(),
    customerTypes,
    driverAssignable: memory.canTakeJob(driverNamedBy(request), site.id),
    fetcherOffDuty: memory.isLeftByFetcher(vehicle),
  });
  memory.save(outcome);
  return vehicleFor(user, outcome.vehicle);
}

function withEmployee({ employees, organisation }: Memory, details: VehicleDetails): ResolvedDetails {
  const { customerType, employeeId, employee: typed } = details;
  if (customerType !== 'employee') return details;
  const listed = employees.find(({ id, employeeCode }) =>
    employeeId ? id === employeeId : employeeCode === typed?.employeeCode,
  );
  if (listed) return { ...details, employeeId: listed.id, employee: listed };
  if (employeeId || !typed) throw new Refusal('employee_not_found');

  const id = randomUUID();
  employees.push({
    ...typed,
    id,
    orgId: organisation.id,
    tenantId: null,
    qrPayload: randomUUID(),
    verified: false,
  });
  return { ...details, employeeId: id, newEmployee: true };
}

/** Claims and moves. */
export function serveCommands(serve: Serve, memory: Memory) {
  serve(vehicleEndpoints.claim, ({ user, authorId, body }) => {
    const site = memory.siteFor(user, body.siteId);
    const { id = randomUUID(), ticketSecret = randomUUID() } = body;
    if (memory.vehicles.has(id)) throw new Refusal('already_exists');
    const outcome = decideClaim(
      { ...body, ...withEmployee(memory, body), id, ticketSecret },
      {
        authorId,
        now: memory.now(),
        siteActive: site.active,
        service: found(site.services.find((service) => service.id === body.serviceId)),
        driverAssignable: memory.canTakeJob(body.driverId, site.id),
      },
    );
    memory.save(outcome);
    return outcome.vehicle;
  });

  type Call = Caller & { params: { id: string }; body: Omit<CommandRequest, 'command'> };
  const run = (call: Call, command: CommandRequest['command']) =>
    runCommand(memory, call, call.params.id, { ...call.body, command });

  serve(vehicleEndpoints.transition, (call) => run(call, { transition: call.body }));
  serve(vehicleEndpoints.fetch, (call) =>
    run(call, { action: call.body.status === 'at_desk' ? 'arrive' : 'start_fetch' }),
  );
  serve(vehicleEndpoints.returnEarly, (call) =>
    run(call, { action: 'early_return', reason: call.body.reason }),
  );
  serve(vehicleEndpoints.correct, (call) =>
    run(call, { action: 'correct', details: withEmployee(memory, call.body) }),
  );
  serve(vehicleEndpoints.correctFields, (call) => {
    const before = detailsOf(found(memory.vehicles.get(call.params.id)));
    const details = withEmployee(memory, { ...before, ...onlySent(call.body, call.res.req.body) });
    return run(call, { action: 'correct', details });
  });
  serve(vehicleEndpoints.reportSighting, (call) => {
    const now = memory.now();
    const seen = sightingOf(call.body, now);
    const vehicle = run(call, { action: 'report_sighting', sighting: seen });
    const sighting = witnessed(vehicle, seen, { author: call.user, now });
    for (const stay of memory.staysAfter(vehicle)) {
      const stamp = { byUserId: call.authorId, at: eventTime(stay, seen.at, now) };
      memory.save(applyCommand(stay, { action: 'report_sighting', sighting }, stamp));
    }
    return canSee(call.user, vehicle) ? vehicle : null;
  });
  serve(vehicleEndpoints.answerSighting, (call) =>
    run(call, { action: call.body.accept ? 'accept_sighting' : 'dismiss_sighting' }),
  );
  serve(vehicleEndpoints.complain, (call) => run(call, { action: 'complain', note: call.body.note }));

  serve(vehicleEndpoints.continueStay, ({ user, authorId, params, body }) => {
    const { id = randomUUID() } = body;
    const earlier = memory.visibleVehicle(user, params.id);
    const site = memory.siteFor(user, earlier.siteId);
    const serviceOpen = site.services.some((service) => service.id === earlier.serviceId);
    const { ended, begun } = continueStay(
      earlier,
      { ...body, id, spareSecret: randomUUID(), siteActive: site.active, serviceOpen },
      { byUserId: authorId, at: memory.now() },
    );
    const photos = [...memory.photos.values()]
      .filter(({ vehicleId }) => vehicleId === params.id)
      .map((photo) => ({ ...photo, vehicleId: id, url: photoUrl(id, photo.id) }));
    const vehicle = { ...begun.vehicle, photoUrls: photos.map(({ url }) => url) };
    memory.save({ ...begun, vehicle });
    memory.save(ended);
    photos.forEach((photo) => memory.photos.set(photo.url, photo));
    return vehicle;
  });
}
