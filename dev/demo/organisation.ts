import type { Faker } from '@faker-js/faker';
import {
  type CustomerType,
  type HeldPass,
  NO_PAYMENT_OPTIONS,
  type Role,
  type Tenant,
} from '@keystand/shared';
import bcrypt from 'bcryptjs';
import type { EntityManager } from 'typeorm';
import { EmployeeEntity } from '../../apps/api/src/database/entities/employees.entity';
import { OrganisationEntity } from '../../apps/api/src/database/entities/organisations.entity';
import { ServiceEntity } from '../../apps/api/src/database/entities/services.entity';
import { SiteEntity, type SiteRow } from '../../apps/api/src/database/entities/sites.entity';
import { TariffEntity, type TariffRow } from '../../apps/api/src/database/entities/tariffs.entity';
import { UserEntity } from '../../apps/api/src/database/entities/users.entity';
import { inventName } from './customers';

export const DEMO_ORGANISATION_ID = '6b657973-7461-4e64-8000-000000000001';
export const DEMO_PIN = '2468';
export const demoLogins = {
  manager: 'manager@keystand.test',
  supervisor: 'supervisor@keystand.test',
  driver: 'driver@keystand.test',
} satisfies Record<Role, string>;

const tenants = [
  'Aster Analytics',
  'Banyan Legal',
  'Copperleaf Capital',
  'Deccan Health',
  'Northwind Studio',
];

/** The demo organisation with its staff and employees. Each of its two sites comes back with who works there. */
export async function createDemoOrganisation(db: EntityManager, faker: Faker, createdAt: string) {
  const orgId = DEMO_ORGANISATION_ID;
  await db.insert(OrganisationEntity, {
    id: orgId,
    name: 'Meridian Estates',
    currency: 'INR',
    taxId: '29DEMOS0000A1Z5',
    language: 'en',
    createdAt,
  });

  const tariff = (name: string, firstHourMinor: number, taxInclusive: boolean) =>
    db.save(TariffEntity, {
      orgId,
      name,
      graceMinutes: 10,
      firstHourMinor,
      perHourMinor: 5000,
      dailyCapMinor: 50_000,
      employeeRateMinor: 6000,
      taxRatePct: 18,
      taxInclusive,
    });
  const office = await tariff('Office', 10_000, false);
  const retail = await tariff('Retail', 14_900, true);

  const site = (name: string, zones: string[], options = NO_PAYMENT_OPTIONS) =>
    db.save(SiteEntity, {
      orgId,
      name,
      zones,
      timezone: 'Asia/Kolkata',
      active: true,
      payee: { scheme: 'upi' as const, name: 'Meridian Estates', address: 'meridian@demobank' },
      legalName: 'Meridian Estates Private Limited',
      address: `${name}, 14 Lake Road, Bengaluru, Karnataka 560001`,
      serviceCode: '996743',
      taxParts: ['CGST', 'SGST'].map((part) => ({ name: part, ratePct: 9 })),
      ...options,
    });
  const tower = await site('Tower A', ['A', 'B', 'C']);
  const mall = await site('Lakeside Galleria', ['P1', 'P2', 'Roof'], {
    cardsEnabled: true,
    tipsEnabled: true,
    cashRoundingMinor: 1000,
  });

  const service = async (
    { id }: SiteRow,
    name: string,
    priced: TariffRow,
    customerTypes: CustomerType[],
  ) => ({
    ...(await db.save(ServiceEntity, { siteId: id, name, tariffId: priced.id, customerTypes })),
    tariff: priced,
  });
  const person = (role: Role, name: string, sites: SiteRow[], fields = {}) =>
    db.save(UserEntity, {
      orgId,
      role,
      name,
      email: `${name.toLowerCase().replace(' ', '.')}@keystand.test`,
      siteIds: sites.map(({ id }) => id),
      onDuty: true,
      available: true,
      ...fields,
    });

  const managerPinHash = await bcrypt.hash(DEMO_PIN, 10);
  const manager = await person('manager', 'Meera Iyer', [], { email: demoLogins.manager, managerPinHash });
  await person('driver', 'Tenzin Dorje', [tower], { onDuty: false, available: false });
  const employees = await db.save(
    EmployeeEntity,
    Array.from({ length: 80 }, (_, index) => ({
      orgId,
      employeeCode: `E${1001 + index}`,
      name: inventName(faker),
      company: faker.helpers.arrayElement(tenants),
      qrPayload: faker.string.alphanumeric(20),
      verified: true,
    })),
  );

  return [
    {
      site: tower,
      manager,
      employees,
      services: [
        await service(tower, 'Valet', office, ['visitor', 'employee']),
        await service(tower, 'Staff valet', office, ['employee']),
      ],
      supervisor: await person('supervisor', 'Sana Qureshi', [tower, mall], { email: demoLogins.supervisor }),
      drivers: [
        await person('driver', 'Dev Patel', [tower], { email: demoLogins.driver }),
        await person('driver', 'Joseph Mathew', [tower]),
        await person('driver', 'Kiran Gowda', [tower]),
      ],
    },
    {
      site: mall,
      manager,
      employees,
      services: [await service(mall, 'Valet', retail, ['visitor'])],
      supervisor: await person('supervisor', 'Arjun Rao', [mall]),
      drivers: [await person('driver', 'Imran Sait', [mall]), await person('driver', 'Lata Naik', [mall])],
    },
  ] as const;
}

export type DemoStand = Awaited<ReturnType<typeof createDemoOrganisation>>[number] & {
  tenants?: Tenant[];
  passes?: HeldPass[];
};
