import { coverText, hasTerms, type ListedTenant } from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from '@/lib/i18n';
import { joined } from '@/lib/joined';
import { useFormat } from '@/lib/use-format';
import { sitesQuery, tenantsQuery } from '../queries';
import { ListScreen } from '../records/list-screen';
import { LoadedScreen, RecordScreen } from '../records/loaded-screen';
import { sections } from '../sections';
import { TenantEditor } from './tenant-editor';

const withTermsFirst = (tenants: ListedTenant[]) => [
  ...tenants.filter(hasTerms),
  ...tenants.filter((tenant) => !hasTerms(tenant)),
];

export function TenantsScreen() {
  const { t } = useTranslation();
  const { money } = useFormat();
  const termsText = ({ visitorCover, paysForEmployees }: ListedTenant) =>
    joined([
      visitorCover && t('tenantAdmin.visitors', { cover: coverText(visitorCover, t, money) }),
      paysForEmployees && t('tenants.validatedBy.employer'),
    ]);
  return (
    <ListScreen
      section="tenants"
      query={useQuery({ ...tenantsQuery, select: withTermsFirst })}
      toRow={(tenant) => ({
        ...sections.tenants,
        ...(!hasTerms(tenant) && { tone: 'neutral' }),
        id: tenant.id,
        title: tenant.name,
        subtitle: joined(
          [
            hasTerms(tenant) ? termsText(tenant) : t('tenantAdmin.noTerms'),
            tenant.employeeCount > 0 && t('tenantAdmin.employees', { count: tenant.employeeCount }),
          ],
          '\n',
        ),
      })}
    />
  );
}

export function TenantScreen() {
  const title = useTranslation().t('tenantAdmin.edit');
  const tenants = useQuery(tenantsQuery);
  return (
    <LoadedScreen title={title} query={useQuery(sitesQuery)}>
      {(sites) => (
        <RecordScreen title={title} query={tenants}>
          {(tenant) => <TenantEditor tenant={tenant} sites={sites} />}
        </RecordScreen>
      )}
    </LoadedScreen>
  );
}
