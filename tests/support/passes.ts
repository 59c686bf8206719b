import { dayInZone, pricePass, shiftDay } from '@keystand/shared';
import { dataOf } from './client';

export const passPrice = { monthlyMinor: 3000, taxRatePct: 10, taxInclusive: false };
export const PASS_PLATE = 'KA05 MN 4477';

export const setPassPrice = ({ manager, site }, price = passPrice) =>
  dataOf(manager.patch(`/sites/${site.id}`, { passPrice: price }));

/** Forty days from a moment's day at the stand's site. */
export function daysFrom({ site }, moment = new Date().toISOString()) {
  const firstDay = dayInZone(moment, site.timezone);
  return { firstDay, lastDay: shiftDay(firstDay, 39) };
}

/** For `PASS_PLATE` unless it names an employee, and paid in cash unless it names a tenant. */
export const passBody = ({ site }, fields) => ({
  siteId: site.id,
  ...(!fields.employeeId && { plate: PASS_PLATE }),
  ...(!fields.tenantId && {
    payment: { method: 'cash', quotedMinor: pricePass(passPrice, fields).totalMinor },
  }),
  ...fields,
});

export const addPass = (stand, fields, person = stand.manager) =>
  dataOf(person.post('/passes', passBody(stand, fields)));

/** With the PIN that `booksOf` gives the manager. */
export const endPass = ({ supervisor }, { id }, fields) =>
  supervisor.post(`/passes/${id}/ending`, { pin: '2468', note: 'Moving away', ...fields });
