import {
  decimalAmount,
  line,
  passPriceSchema,
  type Site,
  siteEndpoints,
  type SiteWithServices,
} from '@keystand/shared';
import { useQuery } from '@tanstack/react-query';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '@/components/card';
import { FormField } from '@/components/form-field';
import { Text } from '@/components/text';
import { ToggleRow } from '@/components/toggle-row';
import { sitesQuery } from '@/features/admin/queries';
import { EditorScreen } from '@/features/admin/records/editor-screen';
import { RecordScreen } from '@/features/admin/records/loaded-screen';
import { useFieldProps } from '@/features/admin/records/use-field-props';
import { typedPercent } from '@/features/admin/tariffs/tariff-form';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { useRecordForm } from '@/lib/use-record-form';
import { typedMonthlyPrice } from './pass-form';

const priceForm = (currency: string) =>
  z.object({
    passPrice: passPriceSchema
      .extend({
        monthlyMinor: line.transform((typed) => typed || null).pipe(typedMonthlyPrice(currency).nullable()),
        taxRatePct: typedPercent.pipe(passPriceSchema.shape.taxRatePct),
      })
      .transform(({ monthlyMinor, ...tax }) => (monthlyMinor ? { ...tax, monthlyMinor } : null)),
  });

export function PassPriceScreen() {
  const { t } = useTranslation();
  return (
    <RecordScreen title={t('passes.title')} query={useQuery(sitesQuery)}>
      {(site) => site && <PriceEditor site={site} />}
    </RecordScreen>
  );
}

function PriceEditor({ site }: { site: SiteWithServices }) {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const { form, save } = useRecordForm({
    schema: priceForm(currency),
    record: site as Site,
    valuesOf({ passPrice }: Site = site) {
      // A first price starts out taxed as the site's parking is.
      const { taxRatePct, taxInclusive = false } = passPrice ?? site.services[0]?.tariff ?? {};
      const monthlyMinor = passPrice ? decimalAmount(passPrice.monthlyMinor, currency) : '';
      return { passPrice: { monthlyMinor, taxRatePct: String(taxRatePct ?? ''), taxInclusive } };
    },
    update: (body, { id }) => api(siteEndpoints.update, { params: { id }, body }),
  });
  const taxInclusive = useFieldProps(form.control, 'passPrice.taxInclusive');
  const { errors } = useFormState({ control: form.control });

  return (
    <EditorScreen title={t('passes.title')} form={form} save={save}>
      <Text variant="overline" colour="muted">
        {site.name}
      </Text>
      <Text variant="secondary" colour="muted">
        {t('passes.price.about')}
      </Text>
      <FormField
        control={form.control}
        name="passPrice.monthlyMinor"
        label={t('passes.price.monthly')}
        hint={t('passes.price.hint')}
        error={errors.passPrice?.message}
        inputMode="decimal"
        unit={currency}
      />
      <FormField
        control={form.control}
        name="passPrice.taxRatePct"
        label={t('admin.tariffs.figure.taxRatePct')}
        inputMode="decimal"
        unit="%"
      />
      <Card divided>
        <ToggleRow {...taxInclusive} label={t('admin.tariffs.taxInclusive')} />
      </Card>
    </EditorScreen>
  );
}
