import {
  financialYearStartOf,
  type Site,
  siteCountry,
  siteEndpoints,
  type SiteWithServices,
} from '@keystand/shared';
import { FormField } from '@/components/form-field';
import { PickerField } from '@/components/picker-field';
import { Text } from '@/components/text';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useProfile } from '@/lib/session';
import { useRecordForm } from '@/lib/use-record-form';
import { countryOptions } from '../names/options';
import { EditorScreen } from '../records/editor-screen';
import { useFieldProps } from '../records/use-field-props';
import { monthOptions, taxDetailsForm, taxDetailsValues } from './tax-details-form';
import { TaxPartFields } from './tax-part-fields';

export function TaxDetailsEditor({ site }: { site: SiteWithServices }) {
  const { t, language, locale } = useTranslation();
  const { organisation } = useProfile();
  const months = monthOptions(locale);
  const monthName = (month: string | number | null) => months[Number(month) - 1]?.label;
  const countries = countryOptions(language);
  const countryName = (code: string | null) => countries.find(({ value }) => value === code)?.label;
  const { form, save } = useRecordForm({
    schema: taxDetailsForm,
    record: site as Site,
    valuesOf: (saved: Site = site) => taxDetailsValues(saved),
    update: (body, { id }) => api(siteEndpoints.update, { params: { id }, body }),
    labels: { country: countryName, financialYearStart: monthName },
  });
  const { control } = form;
  const country = useFieldProps(control, 'country');
  const yearStart = useFieldProps(control, 'financialYearStart');
  const place = { timezone: site.timezone, country: country.value, financialYearStart: null };
  const terms = t(`tax.terms.${siteCountry(place) === 'IN' ? 'gst' : 'other'}`, { returnObjects: true });

  return (
    <EditorScreen title={t('tax.site.title')} form={form} save={save}>
      <Text variant="overline" colour="muted">
        {site.name}
      </Text>
      <Text variant="secondary" colour="muted">
        {t('tax.site.intro')}
      </Text>
      <PickerField
        {...country}
        label={t('tax.site.country')}
        options={countries}
        placeholder={countryName(siteCountry(place))}
      />
      <FormField
        control={control}
        name="legalName"
        label={t('tax.site.legalName')}
        placeholder={organisation.name}
        hint={t('tax.site.fromOrganisation')}
        autoCapitalize="words"
      />
      <FormField control={control} name="address" label={t('tax.address')} autoCapitalize="words" multiline />
      <FormField
        control={control}
        name="taxId"
        label={terms.taxId}
        placeholder={organisation.taxId ?? undefined}
        hint={organisation.taxId ? t('tax.site.fromOrganisation') : undefined}
        autoCapitalize="characters"
      />
      <FormField
        control={control}
        name="serviceCode"
        label={terms.serviceCode}
        hint={t('tax.site.serviceCodeHint')}
      />
      <TaxPartFields control={control} tariffs={site.services.map(({ tariff }) => tariff)} />
      <PickerField
        {...yearStart}
        label={t('tax.site.yearStart')}
        hint={t('tax.site.yearStartHint')}
        options={months}
        placeholder={monthName(financialYearStartOf(place))}
      />
    </EditorScreen>
  );
}
