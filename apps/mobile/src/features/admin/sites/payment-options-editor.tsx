import {
  decimalAmount,
  line,
  paymentOptionsSchema,
  type Site,
  siteEndpoints,
  typedAmount,
} from '@keystand/shared';
import { get, useFormState } from 'react-hook-form';
import { Card } from '@/components/card';
import { FormField } from '@/components/form-field';
import { Text } from '@/components/text';
import { ToggleRow } from '@/components/toggle-row';
import { api } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { useTranslation } from '@/lib/i18n';
import { useProfile } from '@/lib/session';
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
  const { cardsEnabled, tipsEnabled, cashRoundingMinor } = site;
  const form = useZodForm(optionsForm(currency), {
    cardsEnabled,
    tipsEnabled,
    cashRoundingMinor: cashRoundingMinor ? decimalAmount(cashRoundingMinor, currency) : '',
  });
  const { dirtyFields } = useFormState({ control: form.control });
  const cards = useFieldProps(form.control, 'cardsEnabled');
  const tips = useFieldProps(form.control, 'tipsEnabled');

  return (
    <EditorScreen
      title={t('admin.paymentOptions.title')}
      form={form}
      save={(options) =>
        api(siteEndpoints.update, {
          params: { id: site.id },
          body: Object.fromEntries(Object.entries(options).filter(([name]) => get(dirtyFields, name))),
        })
      }
    >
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
        trailing={
          <Text variant="label" colour="muted">
            {currency}
          </Text>
        }
      />
    </EditorScreen>
  );
}
