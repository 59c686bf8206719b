import {
  customerTypes,
  type Service,
  serviceEndpoints,
  serviceInput,
  type Site,
  type Tariff,
} from '@keystand/shared';
import { router } from 'expo-router';
import { Button } from '@/components/button';
import { MultiChoices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { PickerField } from '@/components/picker-field';
import { Text } from '@/components/text';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useRecordForm } from '@/lib/use-record-form';
import { EditorScreen, type WizardStep } from '../records/editor-screen';
import { onlyId } from '../records/only-id';
import { useFieldProps } from '../records/use-field-props';
import { useTariffSummary } from '../tariffs/use-tariff-summary';

interface ServiceEditorProps {
  service?: Service;
  /** The site that a new service starts at. */
  siteId?: string;
  sites: Site[];
  tariffs: Tariff[];
  step?: WizardStep<Service>;
}

export function ServiceEditor({ service, siteId, sites, tariffs, step }: ServiceEditorProps) {
  const { t } = useTranslation();
  const summarise = useTariffSummary();
  const { form, save } = useRecordForm({
    schema: serviceInput,
    record: service,
    valuesOf: (saved) => ({
      name: saved?.name ?? '',
      siteId: saved?.siteId ?? siteId ?? onlyId(sites) ?? '',
      tariffId: saved?.tariffId ?? onlyId(tariffs) ?? '',
      customerTypes: saved?.customerTypes ?? [...customerTypes],
    }),
    create: (body) => api(serviceEndpoints.create, { body }),
    update: (body, { id }) => api(serviceEndpoints.update, { params: { id }, body }),
    labels: { tariffId: (chosen) => tariffs.find(({ id }) => id === chosen)?.name },
  });
  const site = useFieldProps(form.control, 'siteId');
  const tariff = useFieldProps(form.control, 'tariffId');
  const customers = useFieldProps(form.control, 'customerTypes');

  return (
    <EditorScreen
      title={t(service ? 'admin.services.edit' : 'admin.services.add')}
      form={form}
      step={step}
      save={save}
      removal={
        service && {
          label: t('admin.services.delete'),
          name: service.name,
          consequence: t('admin.services.deleteHint'),
          run: () => api(serviceEndpoints.remove, { params: { id: service.id } }),
        }
      }
    >
      {sites.length === 0 && <Missing section="sites" />}
      {tariffs.length === 0 && <Missing section="tariffs" />}
      {service && (
        <Text variant="overline" colour="muted">
          {sites.find(({ id }) => id === service.siteId)?.name}
        </Text>
      )}
      <FormField
        control={form.control}
        name="name"
        label={t('admin.services.name')}
        hint={t('admin.services.nameHint')}
      />
      {!service && (
        <PickerField
          {...site}
          label={t('admin.services.site')}
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <PickerField
        {...tariff}
        label={t('admin.services.tariff')}
        options={tariffs.map((each) => ({ value: each.id, label: each.name, subtitle: summarise(each) }))}
      />
      <MultiChoices
        {...customers}
        label={t('admin.services.customers')}
        options={customerTypes.map((value) => ({ value, label: t(`sites.customers.${value}`) }))}
      />
    </EditorScreen>
  );
}

function Missing({ section }: { section: 'sites' | 'tariffs' }) {
  const { t } = useTranslation();
  return (
    <Notice
      message={t(`admin.services.needs.${section}`)}
      action={
        <Button
          compact
          label={t(`admin.${section}.add`)}
          onPress={() => router.push(`/admin/${section}/new`)}
        />
      }
    />
  );
}
