import { useQuery } from '@tanstack/react-query';
import { useTranslation } from '@/lib/i18n';
import { sitesQuery } from '../queries';
import { ListScreen } from '../records/list-screen';
import { RecordScreen } from '../records/loaded-screen';
import { sections } from '../sections';
import { PaymentOptionsEditor } from './payment-options-editor';
import { SiteEditor } from './site-editor';
import { TaxDetailsEditor } from './tax-details-editor';

export function SitesScreen() {
  const { t } = useTranslation();
  return (
    <ListScreen
      section="sites"
      query={useQuery(sitesQuery)}
      toRow={({ id, name, zones, services, active }) => ({
        ...sections.sites,
        id,
        title: name,
        subtitle: `${t('admin.sites.zoneCount', { count: zones.length })} · ${t('admin.sites.serviceCount', { count: services.length })}`,
        warning: !active && t('admin.sites.closed'),
      })}
    />
  );
}

export function SiteScreen() {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('admin.sites.edit')} query={useQuery(sitesQuery)}>
      {(site) => <SiteEditor site={site} />}
    </RecordScreen>
  );
}

export function PaymentOptionsScreen() {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('admin.paymentOptions.title')} query={useQuery(sitesQuery)}>
      {(site) => site && <PaymentOptionsEditor site={site} />}
    </RecordScreen>
  );
}

export function TaxDetailsScreen() {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('tax.site.title')} query={useQuery(sitesQuery)}>
      {(site) => site && <TaxDetailsEditor site={site} />}
    </RecordScreen>
  );
}
