import { randomBytes, randomUUID } from 'node:crypto';
import type { Faker } from '@faker-js/faker';
import {
  addMs,
  applyClaim,
  applyCommand,
  begin,
  billAt,
  flagIf,
  MINUTE_MS,
  type Outcome,
  type PricedService,
  receiveMoney,
  type ResolvedDetails,
  skipReasons,
  type Vehicle,
  type VehicleCommand,
} from '@keystand/shared';
import type { DemoStand } from './organisation';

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

/** Mostly cash and QR, with the occasional case that a manager would want to review. */
function settle(faker: Faker, { supervisor, manager }: DemoStand, vehicle: Vehicle, at: string): Outcome {
  const stamp = { byUserId: supervisor.id, at };
  const { owedMinor } = billAt(vehicle, at);
  const chance = faker.number.float();
  if (owedMinor === 0) return applyCommand(vehicle, { action: 'hand_over' }, stamp);
  if (chance < 0.025) {
    const reason = faker.helpers.arrayElement(skipReasons);
    const note = reason === 'Other' ? 'Lift engineer on a call-out' : null;
    return applyCommand(vehicle, { action: 'skip', reason, note, approvedBy: manager.id }, stamp);
  }
  const id = randomUUID();
  if (chance < 0.55) {
    const quotedMinor = chance < 0.032 ? Math.round(owedMinor / 2) : owedMinor;
    const receivedMinor = Math.ceil(quotedMinor / 10_000) * 10_000;
    return applyCommand(
      vehicle,
      { action: 'take_cash', id, quotedMinor, receivedMinor, offline: chance < 0.08 },
      stamp,
    );
  }
  const byHand = chance > 0.99;
  const providerRef = faker.string.numeric(12);
  const transfer = {
    id,
    method: 'qr',
    amountMinor: owedMinor,
    takenBy: supervisor.id,
    startedAt: at,
    reference: faker.string.alphanumeric({ length: 12, casing: 'upper' }),
    providerRef,
    reportedRef: byHand ? null : providerRef,
  } as const;
  const paid = receiveMoney(begin(vehicle, byHand ? stamp : { byUserId: null, at }), transfer, true);
  return flagIf(byHand, paid, { kind: 'manual_qr', amountMinor: owedMinor, paymentId: id });
}

/** A whole stay played through the rule book: one outcome for each command, from the claim to the payment. */
export function playStay(
  faker: Faker,
  stand: DemoStand,
  { service, details, claimedAt, minutes, driverId }: Visit,
) {
  const { site, supervisor } = stand;
  const anyDriver = () => driverId ?? faker.helpers.arrayElement(stand.drivers).id;
  const [parker, fetcher] = [anyDriver(), anyDriver()];
  const claim = {
    ...details,
    id: randomUUID(),
    siteId: site.id,
    serviceId: service.id,
    conditionNote: null,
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
  play(faker.datatype.boolean(0.3) ? null : supervisor.id, addMs(claimedAt, minutes * MINUTE_MS), {
    action: 'request_release',
    driverId: fetcher,
  });
  play(fetcher, after(0.2, faker.datatype.boolean(0.15) ? 8 : 2), { action: 'start_fetch' });
  play(fetcher, after(1.5, 5), { action: 'arrive' });
  return [...outcomes, settle(faker, stand, last.vehicle, after(0.2, 1))];
}
