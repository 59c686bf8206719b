import type { Role } from '../accounts/records';
import type { TariffTerms } from '../fees/tariff';
import type { Translate } from '../i18n';
import { formatMinutes } from '../time';
import type { Cover, SiteTenant, Sponsor, Tenant } from './records';

/** How an employee's company starts out. */
export const NO_TERMS = {
  siteIds: [],
  visitorCover: null,
  paysForEmployees: false,
  deskMayValidate: true,
  monthlyLimitMinor: null,
} satisfies Partial<Tenant>;
export type TenantTerms = Pick<Tenant, keyof typeof NO_TERMS>;

export const paysForAnything = (terms: Pick<Tenant, 'visitorCover' | 'paysForEmployees'>) =>
  terms.visitorCover !== null || terms.paysForEmployees;

export const hasTerms = (terms: TenantTerms) => terms.siteIds.length > 0 && paysForAnything(terms);

export function mapTenantAmounts<Terms extends TenantTerms>(
  terms: Terms,
  convert: (minor: number) => number,
): Terms {
  const { visitorCover: cover, monthlyLimitMinor } = terms;
  return {
    ...terms,
    visitorCover: cover?.kind === 'amount' ? { ...cover, amountMinor: convert(cover.amountMinor) } : cover,
    monthlyLimitMinor: monthlyLimitMinor && convert(monthlyLimitMinor),
  };
}

/** An amount is part of the tariff's price, so beside a stay's figures it says where tax comes on top. */
export function coverText(
  cover: Cover,
  t: Translate,
  money: (amountMinor: number) => string,
  tariff?: TariffTerms,
): string {
  if (cover.kind === 'minutes') return t('tenants.cover.minutes', { time: formatMinutes(cover.minutes) });
  if (cover.kind === 'all') return t('tenants.cover.all');
  const addsTax = tariff && tariff.taxRatePct > 0 && !tariff.taxInclusive;
  return t(`tenants.cover.${addsTax ? 'amountAndTax' : 'amount'}`, { amount: money(cover.amountMinor) });
}

/** Two spellings name one company when their keys are equal. The database's `folded` does the same. */
export const companyKey = (name: string) =>
  name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|['’.-]/g, '')
    .toLowerCase();

/** The tenant that an employee's company means. */
export function tenantNamed<Named extends Pick<Tenant, 'name' | 'formerNames'>>(
  tenants: Named[],
  company: string,
) {
  const key = companyKey(company);
  const isIt = (name: string) => companyKey(name) === key;
  return tenants.find(({ name }) => isIt(name)) ?? tenants.find(({ formerNames }) => formerNames.some(isIt));
}

export type Validator = Role | 'reception';

/** What a tenant promises for a visitor, or null where it covers none or does not take this validator's word. */
export function visitorSponsor(tenant: SiteTenant, validator: Validator): Sponsor | null {
  const { id: tenantId, name: tenantName, visitorCover: cover, deskMayValidate } = tenant;
  const isTrusted = validator === 'supervisor' ? deskMayValidate : validator !== 'driver';
  const by = validator === 'reception' ? validator : 'desk';
  return cover && isTrusted ? { tenantId, tenantName, cover, by } : null;
}

export const employerSponsor = (tenant: SiteTenant | undefined): Sponsor | null =>
  tenant?.paysForEmployees
    ? { tenantId: tenant.id, tenantName: tenant.name, cover: { kind: 'all' }, by: 'employer' }
    : null;
