import { randomUUID } from 'node:crypto';
import {
  addMs,
  DAY_MS,
  dayInZone,
  foldPlate,
  lastOfMonth,
  monthOf,
  type PassTerms,
  quotePass,
  sellPass,
  shiftDay,
  shiftMonth,
} from '@keystand/shared';
import type { EntityManager } from 'typeorm';
import { PassEntity } from '../../apps/api/src/database/entities/passes.entity';
import { SiteEntity } from '../../apps/api/src/database/entities/sites.entity';
import { findHeldPasses } from '../../apps/api/src/modules/passes/passes.repository';
import { bookPass } from '../../apps/api/src/modules/passes/sales.service';
import type { DemoStand } from './organisation';

/** Where a site has tenants: three passes sold at the desk, of which one has lapsed, and some that a tenant pays for. */
export async function setUpPasses(db: EntityManager, stand: DemoStand, now: string) {
  const { site, services, employees, supervisor, tenants = [] } = stand;
  const payer = tenants.find(({ paysForEmployees }) => !paysForEmployees);
  if (!payer) return [];

  const { taxRatePct, taxInclusive } = services[0].tariff;
  const passPrice = { monthlyMinor: 150_000, taxRatePct, taxInclusive };
  await db.update(SiteEntity, site.id, { passPrice });

  const at = addMs(now, -36 * DAY_MS);
  const today = dayInZone(now, site.timezone);
  async function add(terms: Partial<PassTerms>) {
    const days = { firstDay: dayInZone(at, site.timezone), lastDay: lastOfMonth(shiftDay(today, 60)) };
    const blank = {
      id: randomUUID(),
      siteId: site.id,
      employeeId: null,
      plate: null,
      tenantId: null,
      createdAt: at,
    };
    const pass = { ...blank, ...passPrice, ...days, ...terms };
    await db.insert(PassEntity, { ...pass, plateKey: pass.plate && foldPlate(pass.plate) });
    if (pass.tenantId) return;
    const payment = { method: 'cash', quotedMinor: quotePass(pass, true, site).dueMinor } as const;
    const sale = sellPass(pass, payment, site, { id: randomUUID(), byUserId: supervisor.id, at });
    await bookPass(db, pass, { ...sale, days: pass, at, language: 'en' });
  }

  await add({ plate: 'KA01 MP 2027' });
  // These two have a car on site.
  await add({ employeeId: employees[4]?.id });
  await add({ employeeId: employees[8]?.id, lastDay: shiftDay(today, -3) });
  const midLastMonth = `${shiftMonth(monthOf(today), -1)}-16`;
  for (const { id } of employees
    .slice(9)
    .filter(({ company }) => company === payer.name)
    .slice(0, 4))
    await add({ employeeId: id, tenantId: payer.id, firstDay: midLastMonth });
  return findHeldPasses(db, site.id, at);
}
