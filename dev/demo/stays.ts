import { randomBytes, randomUUID } from 'node:crypto';
import type { Faker } from '@faker-js/faker';
import {
  addMs,
  addValidation,
  applyClaim,
  applyCommand,
  detailFields,
  employerSponsor,
  MINUTE_MS,
  passFor,
  type PricedService,
  type ResolvedDetails,
  tenantNamed,
  type VehicleCommand,
} from '@keystand/shared';
import type { DemoStand } from './organisation';
import { settle, sometimesAmend } from './payments';
import { inventValidation } from './tenants';

/** How many commands take a stay to each stage. */
export const stepsTo = { claimed: 1, in_route: 2, parked: 3, release_requested: 4, on_its_way: 5 };

interface Visit {
  service: PricedService;
  details: ResolvedDetails;
  claimedAt: string;
  /** From the claim until the guest asks for the car. */
  minutes: number;
  driverId?: string;
}

/** A whole stay played through the rule book: one outcome for each command, from the claim to the payment. */
export function playStay(
  faker: Faker,
  stand: DemoStand,
  { service, details, claimedAt, minutes, driverId }: Visit,
) {
  const { site, supervisor, tenants = [], passes = [] } = stand;
  const anyDriver = () => driverId ?? faker.helpers.arrayElement(stand.drivers).id;
  const [parker, fetcher] = [anyDriver(), anyDriver()];
  const claim = {
    ...details,
    id: randomUUID(),
    siteId: site.id,
    serviceId: service.id,
    conditionNote: null,
    sponsor: employerSponsor(tenantNamed(tenants, details.employee?.company ?? '')),
    pass: passFor({ ...detailFields(details), claimedAt }, passes, []),
    ticketSecret: randomBytes(16).toString('base64url'),
  };

  let last = applyClaim(claim, service.tariff, { byUserId: supervisor.id, at: claimedAt });
  const outcomes = [last];
  const after = (min: number, max: number) =>
    addMs(last.vehicle.lastEventAt, faker.number.float({ min, max }) * MINUTE_MS);
  const play = (byUserId: string | null, at: string, command: VehicleCommand) => {
    last = applyCommand(last.vehicle, command, { byUserId, at });
    outcomes.push(last);
  };

  play(supervisor.id, after(0.2, 1), { action: 'assign', driverId: parker });
  play(parker, after(2, 4), {
    action: 'park',
    location: faker.helpers.arrayElement(site.zones),
    bay: String(faker.number.int({ min: 1, max: 120 })),
  });
  const sponsor = details.customerType === 'visitor' && inventValidation(faker, tenants);
  if (sponsor) {
    // It joins the last outcome, so that `stepsTo` holds for every stay.
    last = addValidation(
      { ...last, stamp: { ...last.stamp, byUserId: sponsor.by === 'desk' ? supervisor.id : null } },
      sponsor,
    );
    outcomes.splice(-1, 1, last);
  }
  play(faker.datatype.boolean(0.3) ? null : supervisor.id, addMs(claimedAt, minutes * MINUTE_MS), {
    action: 'request_release',
    driverId: fetcher,
  });
  play(fetcher, after(0.2, faker.datatype.boolean(0.15) ? 8 : 2), { action: 'start_fetch' });
  play(fetcher, after(1.5, 5), { action: 'arrive' });
  const paid = settle(faker, stand, last.vehicle, after(0.2, 1));
  return [...outcomes, paid, ...sometimesAmend(faker, stand, paid)];
}
