import { randomUUID } from 'node:crypto';
import { tenantStatementSchema } from '@keystand/shared';
import { PassEntity } from '../../apps/api/src/database/entities/passes.entity';
import { purgeOldHistory } from '../../apps/api/src/modules/retention/retention.service';
import { dataOf, refusalOf } from '../support/client';
import { serverForFile } from '../support/jest-server';
import { createStand } from '../support/stand';
import { billedStay, issue, monthEndOf, payStatement, statementOf } from '../support/statements';
import { expectConsecutive, gstDetails, registerOf } from '../support/tax';
import { addTenant } from '../support/tenants';

const server = serverForFile();
const [FEBRUARY, MARCH, APRIL] = ['2027-02', '2027-03', '2027-04'];
/** Sets the clocks of the site, which is in India. */
const at = (localTime) => server.clock.stopAt(`${localTime}+05:30`);

let stand, acme, stay;
beforeEach(async () => {
  at('2027-02-10T12:00');
  stand = await createStand(server);
  acme = await addTenant(stand, { billingName: 'Acme Ltd', taxId: 'AC-1' });
  stay = await billedStay(stand, acme);
  at('2027-03-02T09:00');
});

const read = (month = FEBRUARY, tenant = acme) => statementOf(stand, tenant, month);
const issued = (month = FEBRUARY, fields = {}) => dataOf(issue(stand, month, fields)).then(() => read(month));
const credit = ({ id }) =>
  dataOf(stand.manager.post(`/vehicles/${id}/validation/credit`, { note: 'Not theirs' }));
const owing = async () =>
  (await monthEndOf(stand)).unsettled.map((row) => `${row.tenantName} ${row.month} ${row.issued.owedMinor}`);
const pageOf = async ({ url }) => (await fetch(url)).text();

describe('issuing', () => {
  test('a preview has the month’s lines by the site’s clocks, and issuing makes it a numbered invoice', async () => {
    await dataOf(stand.manager.patch(`/sites/${stand.site.id}`, gstDetails));
    for (const time of ['2027-02-28T23:59', '2027-03-01T00:00']) {
      at(time);
      await billedStay(stand, acme);
    }
    const preview = await read();
    expect(preview).toMatchObject({
      feeMinor: 2200,
      taxMinor: 220,
      totalMinor: 2420,
      issued: null,
      url: null,
    });
    expect(preview.lines.map(({ localTime }) => localTime)).toEqual(['2027-02-10 12:00', '2027-02-28 23:59']);
    expect(await read('2027-01')).toMatchObject({ lines: [], totalMinor: 0 });
    expect((await read(MARCH)).totalMinor).toBe(1210);
    expect(await monthEndOf(stand)).toMatchObject({
      month: FEBRUARY,
      unissuedMonths: [FEBRUARY],
      statements: [{ tenantName: 'Acme', lineCount: 2, totalMinor: 2420, issued: null }],
      unsettled: [],
    });

    const statement = await issued();
    expect(statement).toEqual(tenantStatementSchema.parse(statement));
    expect({ ...statement, issued: null, url: null }).toEqual(preview);
    expect(statement.issued).toMatchObject({ number: 'S1/2627/00001', owedMinor: 2420, mail: 'no_address' });
    expect((await registerOf(stand.manager, { from: '2027-02-28', to: '2027-02-28' })).entries).toMatchObject(
      [{ Document: 'Invoice', 'Billed to': 'Acme Ltd', CGST: '1.10', SGST: '1.10', Total: '24.20' }],
    );
    expect(await monthEndOf(stand)).toMatchObject({ month: FEBRUARY, unissuedMonths: [] });
  });

  test('passes are on the preview and the invoice, at their own tax rate', async () => {
    await server.db.manager.insert(PassEntity, {
      ...{ id: randomUUID(), siteId: stand.site.id, tenantId: acme.id, plate: 'KA 9', plateKey: 'KA9' },
      ...{ firstDay: '2027-02-16', lastDay: '2027-12-31', createdAt: server.clock.now() },
      ...{ monthlyMinor: 3000, taxRatePct: 18, taxInclusive: false },
    });
    const preview = await read();
    expect(preview.lines[1]).toMatchObject({ kind: 'pass', name: 'KA 9', feeMinor: 1393, taxMinor: 251 });
    expect((await monthEndOf(stand)).statements).toMatchObject([{ lineCount: 2, totalMinor: 2854 }]);
    expect(await issued()).toMatchObject({ lines: preview.lines, totalMinor: 2854 });
    expect((await registerOf(stand.manager)).entries.map((row) => [row['Tax rate (%)'], row.Total])).toEqual([
      ['18', '16.44'],
      ['10', '12.10'],
    ]);
    expect((await read(MARCH)).totalMinor).toBe(3540);
  });

  test('two managers at once, and a repeat, issue each statement once', async () => {
    at('2027-02-11T12:00');
    for (const name of ['Globex', 'Initech']) await billedStay(stand, await addTenant(stand, { name }));
    at('2027-03-02T09:00');
    const other = { ...stand, manager: await stand.addPerson('manager', 'Noor') };
    const replies = await Promise.all([stand, other, stand].map((by) => dataOf(issue(by, FEBRUARY))));
    expect(replies.map(({ issuedCount }) => issuedCount).sort()).toEqual([0, 0, 3]);
    const numbers = (await monthEndOf(stand)).statements.map((row) => row.issued.number);
    expect(numbers).toEqual(['S1/2627/00001', 'S1/2627/00002', 'S1/2627/00003']);
  });

  test('a batch that is cut off leaves nothing behind, not even a gap in the numbers', async () => {
    await server.db.query(`ALTER TABLE tax_documents ADD CONSTRAINT cut CHECK (kind <> 'invoice') NOT VALID`);
    const reply = await issue(stand, FEBRUARY);
    await server.db.query('ALTER TABLE tax_documents DROP CONSTRAINT cut');
    expect(reply.body.success).toBe(false);
    expect(await read()).toMatchObject({ issued: null, lineCount: 1 });
    expectConsecutive([(await issued()).issued.number]);
  });

  test('a month under way is issued only on request, and the rest of it goes on the next', async () => {
    const globex = await addTenant(stand, { name: 'Globex' });
    for (const tenant of [acme, globex]) await billedStay(stand, tenant);
    expect(await refusalOf(issue(stand, MARCH))).toBe('409 month_not_over');
    expect(await refusalOf(issue(stand, APRIL, { early: true }))).toBe('409 month_not_over');

    const march = await issued(MARCH, { early: true, tenantIds: [acme.id] });
    await billedStay(stand, acme);
    expect(await read(MARCH)).toEqual(march);
    for (const left of [await read(), await read(APRIL), await read(MARCH, globex)])
      expect(left).toMatchObject({ totalMinor: 1210, issued: null });
  });

  test('an offline handover that arrives late goes on the next statement', async () => {
    at('2027-02-27T12:00');
    const car = await stand.vehicleIn('release_requested', { minutesAgo: 130, tenantId: acme.id });
    const occurredAt = server.clock.now();
    at('2027-03-01T09:00');
    const february = await issued();
    await dataOf(stand.move(car, 'handed_over', { occurredAt }));

    expect(await issued()).toEqual(february);
    expect((await read(MARCH)).lines).toMatchObject([{ vehicleId: car.id, localTime: '2027-02-27 12:00' }]);
  });

  test('a late credit makes the next statement a credit note, which clears the debt', async () => {
    await issued();
    await credit(stay);
    expect(await owing()).toEqual(['Acme 2027-02 1210']);
    at('2027-04-01T09:00');
    const march = await issued(MARCH);
    expect(march).toMatchObject({ totalMinor: -1210, issued: { number: 'C1/2627/00001', owedMinor: 0 } });
    expect(await pageOf(march)).toContain('Credits (1), S1/2627/00001');
    expect(await read()).toMatchObject({ totalMinor: 1210, issued: { owedMinor: 0 } });
    expect(await owing()).toEqual([]);
  });

  test('lines that come to nothing are still on a statement, which takes no number', async () => {
    at('2027-02-11T12:00');
    await credit(stay);
    at('2027-03-02T09:00');
    const statement = await issued();
    expect(statement).toMatchObject({ lineCount: 2, totalMinor: 0, issued: { number: null } });
    expect(await pageOf(statement)).toMatch(/<h1>Statement<.*Acme/s);
  });

  test('the database refuses to change a statement, or to take a line off it', async () => {
    await issued();
    await expect(server.db.query('UPDATE statements SET "feeMinor" = 0')).rejects.toThrow('never edited');
    await expect(server.db.query('UPDATE bill_lines SET "statementId" = NULL')).rejects.toThrow(
      'never edited',
    );
  });
});

describe('payments', () => {
  const reverse = (statement, payment) =>
    stand.manager.post(`/statements/${statement.issued.id}/payments/${payment.id}/reversal`, {
      note: 'Bounced',
    });

  test('a part leaves a debt, an excess pays the next statement, and a reversal brings the debt back', async () => {
    const february = await issued();
    await dataOf(payStatement(stand, february, 1000));
    expect(await owing()).toEqual(['Acme 2027-02 210']);
    const cheque = await dataOf(payStatement(stand, february, 710, { method: 'cheque' }));
    expect(await owing()).toEqual(['Acme 2027-02 -500']);

    await billedStay(stand, acme);
    await billedStay(stand, await addTenant(stand, { name: 'Globex' }));
    at('2027-04-01T09:00');
    await issued(MARCH);
    expect(await owing()).toEqual(['Acme 2027-03 710', 'Globex 2027-03 1210']);

    const [reversal, repeat] = await Promise.all([1, 2].map(() => dataOf(reverse(february, cheque))));
    expect(repeat).toEqual(reversal);
    expect(reversal).toMatchObject({ amountMinor: -710, reverses: cheque.id, paidAt: server.clock.now() });
    expect(await refusalOf(reverse(february, reversal))).toBe('404 not_found');
    expect(await owing()).toEqual(['Acme 2027-02 210', 'Acme 2027-03 1210', 'Globex 2027-03 1210']);
  });

  test('a credit is paid back once, up to what no debt has used, and that can be reversed', async () => {
    const february = await issued();
    await dataOf(payStatement(stand, february, 1000));
    await credit(stay);
    at('2027-04-01T09:00');
    const march = await issued(MARCH);
    const request = { payBack: true, requestId: randomUUID() };
    expect(await refusalOf(payStatement(stand, march, 1001, request))).toBe('400 invalid');
    expect(await refusalOf(payStatement(stand, february, 1, request))).toBe('400 invalid');

    const [repayment] = await Promise.all(
      [1, 2].map(() => dataOf(payStatement(stand, march, 1000, request))),
    );
    expect(await owing()).toEqual([]);
    expect(await pageOf(march)).toMatch(/Paid back.*₹10\.00/s);
    const days = { siteId: stand.site.id, from: '2027-02-01', to: '2027-04-01' };
    expect(await dataOf(stand.manager.get('/reports/summary', days))).toMatchObject({
      tenantMinor: 0,
      tenantPaidMinor: 0,
      refundedMinor: 0,
    });

    await dataOf(reverse(march, repayment));
    expect(await owing()).toEqual(['Acme 2027-03 -1000']);
    const { items } = await dataOf(stand.manager.get('/activity'));
    expect(items.slice(0, 5).map(({ subject, after }) => `${subject} ${after.amountMinor}`)).toEqual([
      'tenantReversal 1000',
      'tenantPayment -1000',
      'statement -1210',
      'tenantPayment 1000',
      'statement 1210',
    ]);
  });

  test('a lost reply, or a colleague with the same advice, records it once', async () => {
    const statement = await issued();
    const request = { requestId: randomUUID(), paidBeforeMinor: 0 };
    const pay = (amountMinor, fields) => payStatement(stand, statement, amountMinor, fields);
    const first = await dataOf(pay(600, request));
    expect(await dataOf(pay(600, request))).toEqual(first);
    expect(await refusalOf(pay(601, { requestId: request.requestId }))).toBe('409 key_reused');
    expect(await refusalOf(pay(600, { paidBeforeMinor: 0 }))).toBe('409 paid_meanwhile');
    expect(await refusalOf(pay(600, { paidOn: '2027-03-03' }))).toBe('400 invalid');
    expect((await read()).payments).toEqual([first]);
  });

  test('they are in no drawer and no takings, and Reports shows them beside what was billed', async () => {
    const days = { siteId: stand.site.id, from: '2027-02-01', to: '2027-03-31' };
    const payment = await dataOf(
      payStatement(stand, await issued(), 1000, { method: 'cash', paidOn: '2027-03-01' }),
    );
    expect(await dataOf(stand.manager.get('/reports/summary', days))).toMatchObject({
      cashMinor: 0,
      days: [
        { day: '2027-02-10', tenantMinor: 1210, tenantPaidMinor: 0 },
        { day: '2027-03-01', tenantMinor: 0, tenantPaidMinor: 1000 },
      ],
      tenants: [{ tenantId: acme.id, name: 'Acme', billedMinor: 1210 }],
    });
    const rows = (await stand.manager.get('/reports/export', days)).text.split('\r\n');
    expect(rows).toEqual(
      expect.arrayContaining([
        'Billed to tenants,12.10',
        'Paid by tenants,10.00',
        'Carried between days,0.00',
        'Acme,12.10',
      ]),
    );
    const without = await stand.manager.get('/reports/export', { ...days, from: '2027-03-02' });
    expect(without.text).not.toMatch(/(to|by) tenant/);

    const count = { id: randomUUID(), siteId: stand.site.id, floatMinor: 0, countedMinor: 0 };
    expect(await dataOf(stand.manager.post('/cash-ups', count))).toMatchObject({
      cashMinor: 0,
      differenceMinor: 0,
    });
    expect(await refusalOf(stand.supervisor.get(`/payments/${payment.id}`))).toBe('404 not_found');
  });
});

describe('what changes afterwards', () => {
  test('a merged tenant’s statement stands, and its debt and later lines are its successor’s', async () => {
    at('2027-02-11T12:00');
    const globex = await addTenant(stand, { name: 'Globex' });
    await billedStay(stand, globex);
    at('2027-03-02T09:00');
    const before = await issued();
    await billedStay(stand, acme);
    await dataOf(stand.manager.post(`/tenants/${acme.id}/merge`, { intoId: globex.id }));

    expect(await read()).toEqual({ ...before, mergedInto: 'Globex' });
    expect((await monthEndOf(stand, MARCH)).statements).toMatchObject([
      { tenantId: globex.id, totalMinor: 1210 },
    ]);
    await dataOf(payStatement(stand, await read(FEBRUARY, globex), 2000));
    expect(await owing()).toEqual(['Acme 2027-02 420']);
  });

  test('a deleted tenant at a deleted site is still billed, and can still pay', async () => {
    const sites = () => dataOf(stand.manager.get('/statements/sites'));
    await stand.addSite('Annex');
    await dataOf(stand.manager.delete(`/tenants/${acme.id}`));
    await dataOf(stand.manager.delete(`/sites/${stand.site.id}`));
    expect(await sites()).toEqual([{ id: stand.site.id, name: 'Tower A', isDeleted: true }]);
    await dataOf(payStatement(stand, await issued(), 1000));
    expect(await owing()).toEqual(['Acme 2027-02 210']);
    expect(await sites()).toHaveLength(1);
  });

  test('no site has a month end until a tenant has terms there', async () => {
    const fresh = await createStand(server);
    await addTenant(fresh, { visitorCover: null });
    expect(await dataOf(fresh.manager.get('/statements/sites'))).toEqual([]);
    await addTenant(fresh, { name: 'Globex' });
    expect(await dataOf(fresh.manager.get('/statements/sites'))).toMatchObject([{ id: fresh.site.id }]);
  });

  test('erasing a guest takes their name off the page, and the purge leaves the totals and the debt', async () => {
    const statement = await issued();
    await dataOf(payStatement(stand, statement, 200, { note: 'From Ravi' }));
    expect(await pageOf(statement)).toMatch(/Ann Lee.*ends in 001/s);
    await dataOf(stand.manager.post('/erasures', { vehicleIds: [stay.id] }));
    expect(await pageOf(statement)).not.toMatch(/Ann Lee|ends in 001/);
    expect((await read()).lines).toMatchObject([{ name: null, totalMinor: 1210 }]);

    at('2029-04-01T09:00');
    await purgeOldHistory(server.context);
    stand.manager = await stand.addPerson('manager', 'Noor');
    expect(await read()).toMatchObject({
      lines: [],
      lineCount: 1,
      totalMinor: 1210,
      issued: { number: statement.issued.number },
      payments: [{ amountMinor: 200, note: null }],
    });
    expect(await owing()).toEqual(['Acme 2027-02 1010']);
    expect(await pageOf(statement)).toMatch(/₹12\.10.*₹10\.10.*no longer listed/s);
  });
});
