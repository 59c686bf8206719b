import { shiftMonth } from '@keystand/shared';
import { sumOf } from '../../support/books';
import { dataOf } from '../../support/client';
import { issue, monthEndOf, monthOfStay, payStatement, statementOf } from '../../support/statements';
import { registerOf, reportFiguresOf } from '../../support/tax';

/** The night's month is issued, a stay is then credited, and the next month takes that. Each line is on exactly one. */
export async function checkStatements({ server, stand, books, stays, passes, random }, before) {
  const shared = stays.filter(({ share }) => share.feeMinor > 0);
  const credited = random.pick(...shared);
  const first = monthOfStay(stand, await stand.read(credited.vehicle));
  const statements = [];
  const months = [first, shiftMonth(first, 1)];
  for (const month of months) {
    await Promise.all([1, 2].map(() => dataOf(issue(stand, month, { early: true }))));
    for (const { tenantId: id } of (await monthEndOf(stand, month)).statements)
      statements.push(await statementOf(stand, { id }, month));
    await dataOf(
      stand.manager.post(`/vehicles/${credited.vehicle.id}/validation/credit`, { note: 'Queried' }),
    );
    server.clock.stopAt(`${shiftMonth(month, 1)}-15`);
  }

  const ledger = await server.db.query(`SELECT id FROM bill_lines WHERE "siteId" = $1 AND payer = 'tenant'`, [
    stand.site.id,
  ]);
  const idsOf = (lines) => lines.map(({ id }) => id).sort();
  expect(idsOf(statements.flatMap(({ lines }) => lines))).toEqual(idsOf(ledger));
  const shares = shared.filter((stay) => stay !== credited).map(({ share }) => share);
  shares.push(...months.map(passes.billedIn));
  for (const name of ['feeMinor', 'taxMinor']) {
    for (const statement of statements) expect(statement[name]).toBe(sumOf(statement.lines, name));
    expect(sumOf(statements, name)).toBe(sumOf(shares, name));
  }

  const { amountMinor } = await dataOf(
    payStatement(stand, statements[0], random.int(1, 5000), { method: 'cash' }),
  );
  const { cashMinor, qrMinor, cardMinor } = before;
  const tenantMinor = sumOf(statements, 'totalMinor');
  expect(await books.report()).toMatchObject({
    ...{ cashMinor, qrMinor, cardMinor, tenantMinor, tenantPaidMinor: amountMinor },
    ...reportFiguresOf(await registerOf(stand.manager)),
  });
  const debts = (await monthEndOf(stand)).unsettled.map(({ issued }) => issued);
  expect(sumOf(debts, 'owedMinor')).toBe(tenantMinor - amountMinor);
}
