import { randomUUID } from 'node:crypto';
import { DAY_MS, msBetween, pricePass, unusedPassMinor } from '@keystand/shared';
import { duePassLines, writePassLines } from '../../apps/api/src/modules/ledger/pass-lines.service';
import { billFinishedMonths } from '../../apps/api/src/modules/passes/passes.service';
import { purgeOldHistory } from '../../apps/api/src/modules/retention/retention.service';
import { allPages, booksOf } from '../support/books';
import { dataOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { addPass, daysFrom, endPass, PASS_PLATE, passBody, passPrice, setPassPrice } from '../support/passes';
import { createStand } from '../support/stand';
import { addTenant, handOver } from '../support/tenants';

const server = serverForFile();
const february = { firstDay: '2027-02-16', lastDay: '2027-02-28' };
const toMarch = { ...february, lastDay: '2027-03-31' };
const codeOf = async (request) => (await request).body.code;

async function tower() {
  server.clock.stopAt('2027-02-16T04:00:00Z');
  const stand = await createStand(server);
  await setPassPrice(stand);
  return { ...stand, books: await booksOf(server, stand) };
}

const addEmployee = ({ manager }) =>
  dataOf(manager.post('/employees', { employeeCode: 'E7', name: 'Eva Stone', company: 'Acme' }));

test.each([
  ['2027-02-16', '2027-02-28', 3000, 1393],
  ['2028-02-16', '2028-02-29', 3000, 1448],
  ['2027-01-01', '2027-12-31', 3000, 36_000],
  ['2027-12-31', '2028-01-01', 3000, 194],
  ['2027-04-01', '2027-04-15', 1001, 501],
])('%s to %s at %i a month is %i before tax', (firstDay, lastDay, monthlyMinor, feeMinor) => {
  expect(pricePass({ ...passPrice, monthlyMinor }, { firstDay, lastDay }).feeMinor).toBe(feeMinor);
});

test('a price that includes tax is the total', () => {
  expect(pricePass({ ...passPrice, taxInclusive: true }, february)).toEqual({
    feeMinor: 1266,
    taxMinor: 127,
    totalMinor: 1393,
  });
});

describe('at the desk', () => {
  test('a sale is one line, one payment and one receipt, however often it is sent', async () => {
    const stand = await tower();
    const sale = { ...toMarch, requestId: randomUUID() };
    const [pass, ...repeats] = await Promise.all([1, 2, 3].map(() => addPass(stand, sale, stand.supervisor)));
    expect(repeats).toEqual([pass, pass]);
    expect(pass).toMatchObject({
      ledger: {
        lines: [{ kind: 'pass', feeMinor: 4393, taxMinor: 439 }],
        movements: [{ method: 'cash', amountMinor: 4832, takenBy: stand.supervisor.id }],
      },
      documents: [{ kind: 'receipt', number: 'R1/2627/00001' }],
    });
    expect(JSON.stringify(pass.documents)).not.toContain(PASS_PLATE);
    expect(
      await codeOf(stand.manager.post('/passes', passBody(stand, { ...february, plate: 'ka05mn4477' }))),
    ).toBe('pass_overlaps');

    const cashUp = await dataOf(stand.books.close({ countedMinor: 4832 }));
    expect(cashUp).toMatchObject({ cashCount: 1, differenceMinor: 0 });
    expect(await allPages(stand.supervisor, `/cash-ups/${cashUp.id}/entries`)).toMatchObject([
      { passId: pass.id },
    ]);
    expect(await stand.books.report()).toMatchObject({
      cashMinor: 4832,
      passMinor: 4832,
      taxMinor: 439,
      stays: 0,
    });
    expect(await stand.books.exported({ from: '2027-02-16' })).toEqual([]);
  });

  test('a supervisor cannot give parking away', async () => {
    const stand = await tower();
    const { id: tenantId } = await addTenant(stand);
    const sell = (fields) =>
      codeOf(stand.supervisor.post('/passes', passBody(stand, { ...toMarch, ...fields })));
    for (const fields of [{ tenantId }, { monthlyMinor: 1 }, february, { firstDay: '2027-02-15' }])
      expect(await sell(fields)).toBe('pass_needs_manager');
    expect(await sell({ payment: { method: 'cash', quotedMinor: 1 } })).toBe('quote_changed');
    expect(await sell({ payment: { method: 'card', quotedMinor: 4832 } })).toBe('cards_off');
    expect(await sell({ payment: null })).toBe('invalid');
    expect(await sell({ lastDay: '2037-03-31' })).toBe('invalid');
    await setPassPrice(stand, null);
    expect(await sell({})).toBe('no_pass_price');
    expect(await allPages(stand.manager, '/passes', { siteId: stand.site.id })).toEqual([]);
  });

  test('ending early takes a PIN, refunds once from the refunder’s drawer and gives a credit note', async () => {
    const stand = await tower();
    const pass = await addPass(stand, toMarch);
    const refundMinor = unusedPassMinor(pass, pass.ledger, '2027-02-28');
    const ending = { lastDay: '2027-02-28', refundMinor, requestId: randomUUID() };
    expect(await codeOf(endPass(stand, pass, { ...ending, pin: '0000' }))).toBe('approval_refused');
    expect(await codeOf(endPass(stand, pass, { ...ending, refundMinor: 4833 }))).toBe('refund_too_high');

    const [ended, repeat] = await Promise.all([1, 2].map(() => dataOf(endPass(stand, pass, ending))));
    expect(repeat).toEqual(ended);
    expect(await codeOf(endPass(stand, pass, { ...ending, requestId: randomUUID() }))).toBe('pass_ended');
    expect(ended.documents[1]).toMatchObject({
      number: 'C1/2627/00001',
      original: { number: 'R1/2627/00001' },
      lines: [{ feeMinor: -3000, taxMinor: -300, description: 'Pass, Mar 1, 2027 to Mar 31, 2027' }],
      refundedMinor: 3300,
    });
    expect(await dataOf(stand.books.close({ floatMinor: 5000 }))).toMatchObject({ expectedMinor: 1700 });
    expect(await stand.books.report()).toMatchObject({
      feeMinor: 1393,
      passMinor: 1532,
      refundedMinor: 3300,
    });
  });

  test('cash is rounded, and cancelling a mistake leaves nothing on the books and its days free', async () => {
    const stand = await tower();
    await stand.books.setUp({ cashRoundingMinor: 100, cardsEnabled: true });
    const pass = await addPass(stand, { ...toMarch, payment: { method: 'cash', quotedMinor: 4800 } });
    expect(await stand.books.report()).toMatchObject({ cashMinor: 4800, roundingMinor: -32 });
    await dataOf(endPass(stand, pass, { lastDay: '2027-01-01', refundMinor: 4800 }));
    expect(await stand.books.report()).toMatchObject({ feeMinor: 0, taxMinor: 0, roundingMinor: 0 });
    await addPass(stand, { ...toMarch, payment: { method: 'card', quotedMinor: 4832 } });
  });
});

describe('billed to a tenant', () => {
  const billing = ({ site }, month) => ({ siteId: site.id, month, now: server.clock.now() });
  const linesOf = async ({ id }) =>
    (
      await server.db.query('SELECT * FROM bill_lines WHERE "tenantId" = $1 ORDER BY at, "passMonth"', [id])
    ).map((line) => `${line.passMonth} ${line.passDays} ${line.feeMinor}+${line.taxMinor}`);

  test('it is one line for each month, as previewed, and an ending after that is credited on its own day', async () => {
    const stand = await tower();
    const tenant = await addTenant(stand);
    const pass = await addPass(stand, { ...february, lastDay: '2027-12-31', tenantId: tenant.id });
    await setPassPrice(stand, { ...passPrice, monthlyMinor: 9000 });
    expect(await duePassLines(server.db.manager, billing(stand, '2027-02'))).toMatchObject([
      { feeMinor: 1393, taxMinor: 139, taxRatePct: 10, holder: PASS_PLATE, at: '2027-02-15T18:30:00.000Z' },
    ]);

    server.clock.stopAt('2027-04-02T04:00:00Z');
    const write = () =>
      server.db.transaction((manager) => writePassLines(manager, billing(stand, '2027-03')));
    await Promise.all([write(), write(), billFinishedMonths(server.context)]);
    const billed = ['2027-02-01 13 1393+139', '2027-03-01 31 3000+300'];
    expect(await linesOf(tenant)).toEqual(billed);

    await dataOf(endPass(stand, pass, { lastDay: '2027-03-10' }));
    expect(await duePassLines(server.db.manager, billing(stand, '2027-03'))).toEqual([]);
    await write();
    await write();
    expect(await linesOf(tenant)).toEqual([...billed, '2027-03-01 -21 -2032+-203']);
    expect(await stand.books.report({ from: '2027-03-01', to: '2027-03-31' })).toMatchObject({
      tenantMinor: 3300,
    });
  });

  test('it follows a merge, keeps its tenant from being deleted, and stops with its employee', async () => {
    const stand = await tower();
    const [acme, globex] = [await addTenant(stand), await addTenant(stand, { name: 'Globex' })];
    const { id: employeeId } = await addEmployee(stand);
    await addPass(stand, { ...toMarch, employeeId, tenantId: acme.id, monthlyMinor: 2800 });
    await dataOf(stand.manager.post(`/tenants/${acme.id}/merge`, { intoId: globex.id }));
    expect(await codeOf(stand.manager.delete(`/tenants/${globex.id}`))).toBe('tenant_has_passes');

    server.clock.stopAt('2027-02-20T04:00:00Z');
    await dataOf(stand.manager.delete(`/employees/${employeeId}`));
    server.clock.stopAt('2027-04-02T04:00:00Z');
    await dataOf(stand.manager.delete(`/tenants/${globex.id}`));
    await billFinishedMonths(server.context);
    expect(await linesOf(globex)).toEqual(['2027-02-01 5 500+50']);
  });

  test('it stops when its employee moves to another company, unless that turns out to be the same one', async () => {
    const stand = await createStand(server);
    await setPassPrice(stand);
    const [acme, { id: employeeId }] = [await addTenant(stand), await addEmployee(stand)];
    const pass = await addPass(stand, { ...daysFrom(stand), employeeId, tenantId: acme.id });
    const read = () => dataOf(stand.manager.get(`/passes/${pass.id}`));
    const moved = await dataOf(stand.manager.patch(`/employees/${employeeId}`, { company: 'Acme Inc' }));
    expect(await read()).toMatchObject({ stoppedOn: expect.any(String) });
    expect(msBetween(server.clock.now(), (await read()).endsAt)).toBeLessThanOrEqual(DAY_MS);
    await dataOf(stand.manager.post(`/tenants/${acme.id}/merge`, { intoId: moved.tenantId }));
    expect(await read()).toMatchObject({ stoppedOn: null, endsAt: pass.endsAt, tenantName: 'Acme Inc' });
  });

  test('a new currency keeps the prices as typed, until a month has been billed', async () => {
    const stand = await tower();
    const { id } = await addPass(stand, { ...toMarch, tenantId: (await addTenant(stand)).id });
    await dataOf(stand.manager.patch('/organisation', { currency: 'JPY' }));
    expect(await dataOf(stand.manager.get(`/passes/${id}`))).toMatchObject({
      ...toMarch,
      monthlyMinor: 30,
      plate: PASS_PLATE,
    });
    expect(await dataOf(stand.manager.get('/sites'))).toMatchObject([{ passPrice: { monthlyMinor: 30 } }]);
    await writePassLines(server.db.manager, billing(stand, '2027-02'));
    expect(await codeOf(stand.manager.patch('/organisation', { currency: 'USD' }))).toBe('currency_fixed');
  });
});

test('passes are found by part of a plate, a name or a company', async () => {
  const stand = await tower();
  const byPlate = await addPass(stand, february);
  const byName = await addPass(stand, { ...february, employeeId: (await addEmployee(stand)).id });
  const found = async (search) =>
    (await allPages(stand.supervisor, '/passes', { siteId: stand.site.id, search })).map(({ id }) => id);
  expect(await Promise.all(['mn-44', 'stone', 'ACME', '%'].map(found))).toEqual([
    [byPlate.id],
    [byName.id],
    [byName.id],
    [],
  ]);
});

test('a plate is never in Activity, is erased once its pass has ended, and goes in the purge', async () => {
  const stand = await tower();
  const pass = await addPass(stand, toMarch, stand.supervisor);
  const waiting = await stand.arrive(await stand.vehicleIn('release_requested', { plate: PASS_PLATE }));
  const stay = await dataOf(handOver(stand, waiting));
  const erase = () => stand.manager.post('/erasures', { vehicleIds: [stay.id] });
  expect(await codeOf(erase())).toBe('not_erasable');

  await dataOf(
    endPass(stand, pass, { lastDay: '2027-02-15', refundMinor: 100, note: `${PASS_PLATE} was sold` }),
  );
  await dataOf(erase());
  const activity = await allPages(stand.manager, '/activity', { subject: 'pass' });
  expect(activity).toMatchObject([
    { verb: 'update', after: { lastDay: '2027-02-15', endedBy: stand.manager.id } },
    { verb: 'create', byUserId: stand.supervisor.id, after: { monthlyMinor: 3000 } },
  ]);
  const stored = () =>
    server.db.query(
      'SELECT passes.*, note FROM passes JOIN payments ON "passId" = passes.id WHERE passes.id = $1',
      [pass.id],
    );
  expect(JSON.stringify([activity, await stored()])).not.toMatch(/N ?4477/);
  expect((await stand.read(stay)).pass.id).not.toBe(pass.id);

  server.clock.stopAt('2029-02-18T00:00:00Z');
  await purgeOldHistory(server.context);
  expect(await stored()).toEqual([]);
  expect(await server.db.query('SELECT FROM tax_documents WHERE "subjectId" = $1', [pass.id])).toHaveLength(
    2,
  );
});

test('a plate that never had a stay is erased from its ended passes, in its own organisation alone', async () => {
  const [stand, other] = [await tower(), await tower()];
  const typed = { search: 'ka05-mn4477' };
  const passesAt = ({ manager }) => dataOf(manager.get('/erasures/passes', typed));
  for (const at of [stand, other])
    await dataOf(endPass(at, await addPass(at, toMarch), { lastDay: '2027-02-15' }));
  await addPass(stand, toMarch);
  expect(await passesAt(stand)).toEqual({ ended: 1, unended: 1 });
  await dataOf(stand.manager.post('/erasures/passes', typed));
  expect([await passesAt(stand), await passesAt(other)]).toEqual([
    { ended: 0, unended: 1 },
    { ended: 1, unended: 0 },
  ]);
});
