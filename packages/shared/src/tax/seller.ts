import type { Organisation } from '../accounts/records';
import type { Site } from '../sites/records';
import { siteCountry } from '../sites/tax-details';
import type { Seller } from './records';

export interface Issuer {
  site: Site;
  organisation: Pick<Organisation, 'name' | 'taxId' | 'currency'>;
}

export const sellerOf = ({ site, organisation }: Issuer): Seller => ({
  name: site.legalName ?? organisation.name,
  siteName: site.name,
  address: site.address,
  taxId: site.taxId ?? organisation.taxId,
  serviceCode: site.serviceCode,
  country: siteCountry(site),
  timezone: site.timezone,
  currency: organisation.currency,
});

/** A receipt is headed as a tax invoice only where it names what the law asks of a seller. */
export const issuesTaxInvoices = ({ address, taxId }: Seller) => address !== null && taxId !== null;

export const isUnderGst = (seller: Seller) => seller.country === 'IN' && issuesTaxInvoices(seller);
