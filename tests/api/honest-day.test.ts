import { randomUUID } from 'node:crypto';
import { SimpleFaker } from '@faker-js/faker';
import { addMs, billAt, DAY_MINUTES, MINUTE_MS } from '@keystand/shared';
import { allPages } from '../support/books';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';

const server = serverForFile();
const [first, last = first] = (process.env.HONEST_SEEDS ?? '1').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

const CARS = 600;
const SPELLS = 6;
const SPELL_MINUTES = 10;
const FLOAT = 5000;
/** Times are minutes after the site's midnight. */
const momentOf = (minutes) => addMs('2027-02-01T00:00:00+05:30', minutes * MINUTE_MS);

/** Employees come for the day, some with a drive at lunch, and visitors for minutes or hours. */
function planDay({ number, datatype, helpers }) {
  const between = (min, max) => number.float({ min, max });
  const newPlate = () => helpers.replaceSymbols('KA##??####');
  const visits = [];
  for (let employee = 0; employee < 200; employee++) {
    const day = { employee, plate: newPlate(), from: between(450, 630), to: between(990, 1170) };
    if (datatype.boolean(0.15))
      visits.push({ ...day, to: between(720, 780) }, { ...day, from: between(800, 860) });
    else visits.push(day);
  }
  while (visits.length < CARS) {
    const from = between(480, 1080);
    visits.push({ plate: newPlate(), from, to: from + 7 * 50 ** number.float() });
  }

  function mistype(plate) {
    const at = number.int(plate.length - 2);
    const [a, b] = plate.slice(at);
    const slip = helpers.arrayElement([helpers.replaceSymbols('*') + b, b, a + a + b, b + a]);
    return plate.slice(0, at) + slip + plate.slice(at + 2);
  }
  for (const visit of visits) visit.desk = number.int(1);
  for (const visit of helpers.arrayElements(visits, CARS / 20)) visit.typed = mistype(visit.plate);
  // The signal goes just before a car leaves, so spells fall where the desk is busy.
  const spells = helpers
    .arrayElements(visits, SPELLS)
    .map(({ desk, to }) => ({ desk, from: Math.floor(to) }));
  return { visits, spells };
}

/** A visit's steps, each with its time and its request, given the car as the step before left it. */
function stepsOf(stand, { plate, typed, from, to }, employeeId) {
  const customer = employeeId && { customerType: 'employee', employeeId, badge: 'scanned' };
  const move = (body) => (car) => ['post', `/vehicles/${car.id}/transition`, body];
  function settle(car) {
    const { owedMinor } = billAt(car, momentOf(to));
    if (owedMinor === 0) return move({ to: 'handed_over' })(car);
    return [
      'post',
      '/payments',
      { vehicleId: car.id, method: 'cash', quotedMinor: owedMinor, receivedMinor: owedMinor },
    ];
  }
  const claim = stand.claimBody({ plate: typed ?? plate, driverId: stand.driver.id, ...customer });
  return [
    [from, () => ['post', '/vehicles', claim]],
    [from + 2, move({ to: 'parked', location: 'A', bay: '7' })],
    typed && [from + 3, (car) => ['patch', `/vehicles/${car.id}/details`, { plate }]],
    [to - 3, move({ to: 'release_requested' })],
    [to, settle],
  ].filter(Boolean);
}

test.each(seeds)(
  'an honest day of 600 cars raises at most one item for each spell offline (seed %i)',
  async (seed) => {
    server.clock.stopAt(momentOf(0));
    const stand = await createStand(server);
    const desks = [stand.supervisor, await stand.addPerson('supervisor', 'Lena Voss')];
    const { visits, spells } = planDay(new SimpleFaker({ seed }));
    const employeeIds = [];
    for (const { employee } of visits.filter((visit) => 'employee' in visit)) {
      const person = { employeeCode: `E${employee}`, name: `Employee ${employee}` };
      employeeIds[employee] ??= (await dataOf(stand.manager.post('/employees', person))).id;
    }

    const cash = [0, 0];
    async function countDrawers() {
      for (const [desk, person] of desks.entries()) {
        const count = {
          id: randomUUID(),
          siteId: stand.site.id,
          floatMinor: FLOAT,
          countedMinor: FLOAT + cash[desk],
        };
        await dataOf(person.post('/cash-ups', count));
      }
    }
    async function send({ visit, at, request, offline }) {
      const [method, path, body] = request(visit.car);
      const stamp = { occurredAt: momentOf(at), expectedVersion: visit.car?.version, offline };
      const reply = await dataOf(desks[visit.desk][method](path, { ...body, ...stamp }));
      visit.car = reply.vehicle ?? reply;
      cash[visit.desk] += body.receivedMinor ?? 0;
    }
    const steps = visits.flatMap((visit) =>
      stepsOf(stand, visit, employeeIds[visit.employee]).map(([at, request]) => {
        let sent = Math.ceil(at);
        while (
          spells.some(({ desk, from }) => desk === visit.desk && sent > from && sent < from + SPELL_MINUTES)
        )
          sent++;
        return { visit, at, request, sent, offline: sent > Math.ceil(at) };
      }),
    );

    await countDrawers();
    for (let minute = 0; minute <= DAY_MINUTES + SPELL_MINUTES; minute++) {
      const due = steps.filter(({ sent }) => sent === minute);
      server.clock.stopAt(momentOf(minute));
      await Promise.all(
        [...new Set(due.map(({ visit }) => visit))].map(async (visit) => {
          for (const step of due) if (step.visit === visit) await send(step);
        }),
      );
    }
    await countDrawers();

    const report = await dataOf(
      stand.manager.get('/reports/summary', { from: '2027-02-01', to: '2027-02-02' }),
    );
    expect(report).toMatchObject({ stays: CARS, cashMinor: cash[0] + cash[1] });
    const kinds = (await allPages(stand.manager, '/flags')).map(({ kind }) => kind);
    if (process.env.HONEST_SEEDS) process.stdout.write(`Seed ${seed}: ${kinds.length} items\n`);
    expect(kinds.filter((kind) => kind !== 'late_handovers')).toEqual([]);
    expect(kinds.length).toBeLessThanOrEqual(SPELLS);
  },
  120_000,
);
