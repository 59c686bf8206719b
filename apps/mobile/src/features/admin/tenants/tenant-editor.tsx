import { type Site, type Tenant, tenantEndpoints } from '@keystand/shared';
import { MultiChoices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useActiveService } from '@/lib/session';
import { useFormat } from '@/lib/use-format';
import { useRecordForm } from '@/lib/use-record-form';
import { EditorScreen } from '../records/editor-screen';
import { onlyId } from '../records/only-id';
import { useFieldProps } from '../records/use-field-props';
import { tenantForm, tenantValues } from './tenant-form';
import { TenantLinks } from './tenant-links';
import { TermsFields } from './terms-fields';

export function TenantEditor({ tenant, sites }: { tenant?: Tenant; sites: Site[] }) {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const siteId = useActiveService()?.siteId ?? onlyId(sites);
  const { form, save } = useRecordForm({
    schema: tenantForm(currency),
    record: tenant,
    valuesOf: (saved) => tenantValues(currency, siteId, saved),
    create: (body) => api(tenantEndpoints.create, { body }),
    update: (body, { id }) => api(tenantEndpoints.update, { params: { id }, body }),
  });
  const siteIds = useFieldProps(form.control, 'siteIds');
  // A company from a roster has no site yet, and its first terms would hold nowhere.
  function ensureSite() {
    if (siteId && siteIds.value.length === 0) siteIds.onChange([siteId]);
  }
  const formerNames = tenant?.formerNames.join(', ');
  const detail = (name: 'email' | 'billingName' | 'billingAddress' | 'taxId') =>
    ({
      control: form.control,
      name,
      label: t(`tenantAdmin.${name}`),
      placeholder: t('common.optional'),
      autoComplete: 'off',
    }) as const;

  return (
    <EditorScreen
      title={t(tenant ? 'tenantAdmin.edit' : 'admin.tenants.add')}
      form={form}
      save={save}
      fieldByCode={{ tenant_name_in_use: 'name' }}
      removal={
        tenant && {
          label: t('tenantAdmin.delete'),
          name: tenant.name,
          consequence: t('tenantAdmin.deleteHint'),
          run: () => api(tenantEndpoints.remove, { params: { id: tenant.id } }),
        }
      }
    >
      <FormField
        control={form.control}
        name="name"
        label={t('tenantAdmin.name')}
        hint={formerNames && t('tenantAdmin.alsoKnownAs', { names: formerNames })}
        autoCapitalize="words"
        autoComplete="off"
      />
      <MultiChoices
        {...siteIds}
        label={t('tenantAdmin.sites')}
        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <Section title={t('tenantAdmin.terms')} hint={tenant && t('tenantAdmin.fromNowOn')}>
        <TermsFields form={form} onPays={ensureSite} />
        {siteIds.value.length === 0 && <Notice kind="warning" message={t('tenantAdmin.noSiteHint')} />}
      </Section>
      <Section title={t('tenantAdmin.billing')}>
        <FormField {...detail('email')} inputMode="email" autoCapitalize="none" />
        <FormField {...detail('billingName')} autoCapitalize="words" />
        <FormField {...detail('billingAddress')} multiline />
        <FormField {...detail('taxId')} autoCapitalize="characters" />
      </Section>
      {tenant && <TenantLinks tenant={tenant} />}
    </EditorScreen>
  );
}
