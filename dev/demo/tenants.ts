import type { Faker } from '@faker-js/faker';
import { type Tenant, visitorSponsor } from '@keystand/shared';
import { ArrayContains, type EntityManager } from 'typeorm';
import { PrivateLinkEntity } from '../../apps/api/src/database/entities/private-links.entity';
import { TenantEntity } from '../../apps/api/src/database/entities/tenants.entity';
import { newLinkSecret } from '../../apps/api/src/shared/page/secret-link';
import type { DemoStand } from './organisation';

/** The employees' fifth company is left with no terms. */
const termsByName: Record<string, Partial<Tenant>> = {
  'Aster Analytics': { visitorCover: { kind: 'all' }, paysForEmployees: true },
  'Banyan Legal': { visitorCover: { kind: 'minutes', minutes: 120 }, monthlyLimitMinor: 1_500_000 },
  'Copperleaf Capital': { visitorCover: { kind: 'all' }, deskMayValidate: false },
  'Deccan Health': { visitorCover: { kind: 'amount', amountMinor: 10_000 } },
};

/** Gives the companies terms at a site that has a staff service, and hands back the site's tenants. */
export async function setUpTenants(
  db: EntityManager,
  { site: { id, orgId, name: building }, services }: DemoStand,
) {
  if (services.length === 1) return [];
  for (const [index, [name, terms]] of Object.entries(termsByName).entries()) {
    await db.update(
      TenantEntity,
      { orgId, name },
      {
        ...terms,
        siteIds: [id],
        email: `accounts@${name.toLowerCase().replace(' ', '-')}.test`,
        billingName: `${name} Private Limited`,
        billingAddress: `Floor ${3 + 2 * index}, ${building}, Bengaluru`,
        taxId: `29DEMOT000${index}A1Z5`,
      },
    );
  }
  const tenants = await db.find(TenantEntity, {
    where: { siteIds: ArrayContains([id]) },
    order: { name: 'ASC' },
  });
  await db.insert(
    PrivateLinkEntity,
    tenants.map((tenant) => ({ secret: newLinkSecret(), tenantId: tenant.id })),
  );
  return tenants;
}

/** About a third of visitors are validated, most of them by a reception. */
export function inventValidation(faker: Faker, tenants: Tenant[]) {
  if (tenants.length === 0 || !faker.datatype.boolean(0.35)) return null;
  return visitorSponsor(
    faker.helpers.arrayElement(tenants),
    faker.datatype.boolean(0.7) ? 'reception' : 'supervisor',
  );
}
