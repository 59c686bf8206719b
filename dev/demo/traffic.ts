import type { Faker } from '@faker-js/faker';
import { addMs, dayInZone, MINUTE_MS, shiftDay } from '@keystand/shared';
import { inventCustomer } from './customers';
import type { DemoStand } from './organisation';
import { playStay, stepsTo } from './stays';

/** How busy each hour is from 07:00, with a morning peak and one at lunch. */
const arrivalHours = [2, 7, 12, 9, 6, 7, 8, 5, 4, 4, 5, 4, 2].map((weight, index) => ({
  weight,
  value: 7 + index,
}));
const DEMO_UTC_OFFSET = '+05:30';

/** Stays that ended in the last days. Employees and some visitors come back in the same car. */
export function finishedStays(faker: Faker, stand: DemoStand, now: string, days: number, perDay: number) {
  const { helpers, number, datatype } = faker;
  const staff = stand.employees.map((employee) => inventCustomer(faker, employee));
  const regulars = Array.from({ length: 25 }, () => inventCustomer(faker));
  const [valet, staffValet] = stand.services;

  const stayOn = (day: string, token: number) => {
    const isStaff = staffValet !== undefined && datatype.boolean(0.3);
    const customer =
      isStaff || datatype.boolean(0.15)
        ? helpers.arrayElement(isStaff ? staff : regulars)
        : inventCustomer(faker);
    const hour = helpers.weightedArrayElement(arrivalHours) + number.float();
    return playStay(faker, stand, {
      service: isStaff && datatype.boolean(0.7) ? staffValet : valet,
      details: { ...customer, token: String(token), keyHook: null },
      claimedAt: addMs(`${day}T00:00${DEMO_UTC_OFFSET}`, hour * 60 * MINUTE_MS),
      minutes: datatype.boolean(0.04) ? 5 : number.int({ min: 20, max: isStaff ? 480 : 240 }),
    });
  };

  return Array.from({ length: days }, (_, back) => shiftDay(dayInZone(now, stand.site.timezone), -back))
    .flatMap((day) => {
      const isWeekend = new Date(day).getUTCDay() % 6 === 0;
      const length = Math.round(perDay * (isWeekend ? 0.5 : 1.2) * number.float({ min: 0.85, max: 1.15 }));
      return Array.from({ length }, (_, index) => stayOn(day, index + 1));
    })
    .filter((stay) => stay.every(({ stamp }) => stamp.at < now));
}

const stages = [
  'parked',
  'in_route',
  'claimed',
  'release_requested',
  'parked',
  'on_its_way',
  'in_route',
  'parked',
  'claimed',
  'parked',
  'parked',
] as const;

/** Cars on site now, in every stage. */
export function openStays(faker: Faker, stand: DemoStand, now: string, length: number) {
  return Array.from({ length }, (_, index) => {
    const stage = stages[index % stages.length] ?? 'parked';
    const steps = stepsTo[stage];
    const minutesAgo = faker.number.int(steps < stepsTo.parked ? { min: 1, max: 6 } : { min: 25, max: 260 });
    const customer = inventCustomer(
      faker,
      stand.services.length > 1 && index % 4 === 0 ? stand.employees[index] : undefined,
    );
    return playStay(faker, stand, {
      service: stand.services[0],
      details: { ...customer, token: String(index + 1), keyHook: `H${index + 1}` },
      claimedAt: addMs(now, -minutesAgo * MINUTE_MS),
      minutes: minutesAgo - (stage === 'on_its_way' ? 9 : 2),
      driverId: stand.drivers[index % stand.drivers.length]?.id,
    }).slice(0, steps);
  });
}
