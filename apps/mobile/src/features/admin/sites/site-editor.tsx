import { type Site, siteEndpoints, type SiteWithServices } from '@keystand/shared';
import { Card } from '@/components/card';
import { FormField } from '@/components/form-field';
import { PickerField } from '@/components/picker-field';
import { ToggleRow } from '@/components/toggle-row';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useRecordForm } from '@/lib/use-record-form';
import { timeZoneOptions } from '../names/options';
import { EditorScreen, type WizardStep } from '../records/editor-screen';
import { useFieldProps } from '../records/use-field-props';
import { siteForm, siteValues } from './site-form';
import { SiteLinks } from './site-links';
import { ZoneFields } from './zone-fields';

export function SiteEditor({ site, step }: { site?: SiteWithServices; step?: WizardStep<Site> }) {
  const { t, language } = useTranslation();
  const { form, save } = useRecordForm({
    schema: siteForm,
    record: site as Site | undefined,
    valuesOf: siteValues,
    create: (body) => api(siteEndpoints.create, { body }),
    update: (body, { id }) => api(siteEndpoints.update, { params: { id }, body }),
  });
  const timezone = useFieldProps(form.control, 'timezone');
  const active = useFieldProps(form.control, 'active');

  return (
    <EditorScreen
      title={t(site ? 'admin.sites.edit' : 'admin.sites.add')}
      form={form}
      step={step}
      save={save}
      removal={
        site && {
          label: t('admin.sites.delete'),
          name: site.name,
          consequence: t('admin.sites.deleteHint'),
          run: () => api(siteEndpoints.remove, { params: { id: site.id } }),
        }
      }
    >
      <FormField control={form.control} name="name" label={t('admin.sites.name')} autoCapitalize="words" />
      <PickerField {...timezone} label={t('admin.sites.timezone')} options={timeZoneOptions(language)} />
      <ZoneFields form={form} />
      {site && (
        <>
          <Card divided>
            <ToggleRow {...active} label={t('admin.sites.active')} hint={t('admin.sites.activeHint')} />
          </Card>
          <SiteLinks site={site} />
        </>
      )}
    </EditorScreen>
  );
}
