import {
  decimalAmount,
  line,
  paymentOptionsSchema,
  type Site,
  siteEndpoints,
  typedAmount,
} from '@keystand/shared';
import { Card } from '@/components/card';
import { FormField } from '@/components/form-field';
import { Text } from '@/components/text';
import { ToggleRow } from '@/components/toggle-row';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useProfile } from '@/lib/session';
import { useRecordForm } from '@/lib/use-record-form';
import { EditorScreen } from '../records/editor-screen';
import { useFieldProps } from '../records/use-field-props';

const optionsForm = (currency: string) =>
  paymentOptionsSchema.extend({
    cashRoundingMinor: line
      .transform((typed) => typed || '0')
      .pipe(typedAmount(currency, paymentOptionsSchema.shape.cashRoundingMinor.maxValue ?? undefined)),
  });

export function PaymentOptionsEditor({ site }: { site: Site }) {
  const { t } = useTranslation();
  const { currency } = useProfile().organisation;
  const { form, save } = useRecordForm({
    schema: optionsForm(currency),
    record: site,
    valuesOf: ({ cardsEnabled, tipsEnabled, cashRoundingMinor }: Site = site) => ({
      cardsEnabled,
      tipsEnabled,
      cashRoundingMinor: cashRoundingMinor ? decimalAmount(cashRoundingMinor, currency) : '',
    }),
    update: (body, { id }) => api(siteEndpoints.update, { params: { id }, body }),
  });
  const cards = useFieldProps(form.control, 'cardsEnabled');
  const tips = useFieldProps(form.control, 'tipsEnabled');

  return (
    <EditorScreen title={t('admin.paymentOptions.title')} form={form} save={save}>
      <Text variant="overline" colour="muted">
        {site.name}
      </Text>
      <Card divided>
        <ToggleRow
          {...cards}
          label={t('admin.paymentOptions.cards')}
          hint={t('admin.paymentOptions.cardsHint')}
        />
        <ToggleRow
          {...tips}
          label={t('admin.paymentOptions.tips')}
          hint={t('admin.paymentOptions.tipsHint')}
        />
      </Card>
      <FormField
        control={form.control}
        name="cashRoundingMinor"
        label={t('admin.paymentOptions.rounding')}
        hint={t('admin.paymentOptions.roundingHint')}
        inputMode="decimal"
        unit={currency}
      />
    </EditorScreen>
  );
}
