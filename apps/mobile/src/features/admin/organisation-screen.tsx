import { languages, type Organisation, organisationEndpoints, organisationInput } from '@keystand/shared';
import { Choices } from '@/components/choices';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { PickerField } from '@/components/picker-field';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useProfile } from '@/lib/session';
import { useRecordForm } from '@/lib/use-record-form';
import { currencyOptions } from './names/options';
import { EditorScreen } from './records/editor-screen';
import { useFieldProps } from './records/use-field-props';

export function OrganisationScreen() {
  const { t, language: shownIn } = useTranslation();
  const saved = useProfile().organisation;
  const languageName = (lng: string) => t('admin.organisation.languageName', { lng });
  const { form, save } = useRecordForm({
    schema: organisationInput,
    record: saved,
    valuesOf: ({ name, taxId, currency, language }: Organisation = saved) => ({
      name,
      taxId: taxId ?? '',
      currency,
      language,
    }),
    update: (body) => api(organisationEndpoints.update, { body }),
    labels: { language: languageName },
  });
  const currency = useFieldProps(form.control, 'currency');
  const language = useFieldProps(form.control, 'language');

  return (
    <EditorScreen
      title={t('admin.organisation.title')}
      form={form}
      save={save}
      fieldByCode={{ currency_fixed: 'currency' }}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('admin.organisation.name')}
        autoCapitalize="words"
      />
      <FormField
        control={form.control}
        name="taxId"
        label={t('admin.organisation.taxId')}
        hint={t('admin.organisation.taxIdHint')}
        autoCapitalize="characters"
      />
      <PickerField
        {...currency}
        label={t('admin.organisation.currency')}
        hint={t('errors.currency_fixed')}
        options={currencyOptions(shownIn)}
      />
      {currency.value !== saved.currency && !currency.error && (
        <Notice kind="warning" message={t('admin.organisation.currencyWarning')} />
      )}
      <Choices
        {...language}
        label={t('admin.organisation.language')}
        hint={t('admin.organisation.languageHint')}
        options={languages.map((value) => ({ value, label: languageName(value) }))}
        segmented
      />
    </EditorScreen>
  );
}
