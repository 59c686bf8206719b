import { stayReference } from '@keystand/shared';
import { dataOf } from '../../support/client';
import { company, expectConsecutive, minorOf, registerOf, reportFiguresOf } from '../../support/tax';
import { guestsPartOf } from './tenants';

/** With one receipt replaced, the documents still come to each stay's charge and each day's report. */
export async function checkRegister({ stand, stays }, report) {
  const charged = stays.find(({ charge }) => charge() > 0);
  if (charged) await dataOf(stand.supervisor.put(`/vehicles/${charged.vehicle.id}/buyer`, company));

  const { entries } = await registerOf(stand.manager);
  expectConsecutive(entries.map((entry) => entry.Number));
  for (const { CGST, SGST, Tax } of entries) expect(minorOf(CGST) + minorOf(SGST)).toBe(minorOf(Tax));
  for (const { vehicle, charge } of stays) {
    const its = entries.filter(({ Reference }) => Reference === stayReference(vehicle.id));
    expect(its.reduce((sum, { Total }) => sum + minorOf(Total), 0)).toBe(charge());
  }
  for (const { day, ...figures } of report.days) {
    expect(await guestsPartOf({ stand, stays }, day, figures)).toMatchObject(
      reportFiguresOf(await registerOf(stand.manager, { from: day, to: day })),
    );
  }
}
