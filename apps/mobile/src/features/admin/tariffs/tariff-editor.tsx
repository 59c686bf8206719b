import { type Tariff, tariffEndpoints } from '@keystand/shared';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { Card } from '@/components/card';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { ToggleRow } from '@/components/toggle-row';
import { api } from '@/lib/api';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { useRecordForm } from '@/lib/use-record-form';
import { EditorScreen, type WizardStep } from '../records/editor-screen';
import { FieldGrid } from '../records/field-grid';
import { useFieldProps } from '../records/use-field-props';
import { MorePrices } from './more-prices';
import { FigureField, LowCapNotice, TimedPrice, timedPrices } from './price-fields';
import { SampleStays } from './sample-stays';
import { tariffForm, tariffValues } from './tariff-form';

const figures = [['employeeRateMinor'], ['graceMinutes', 'min'], ['taxRatePct', '%']] as const;

export function TariffEditor({ tariff, step }: { tariff?: Tariff; step?: WizardStep<Tariff> }) {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const { form, save } = useRecordForm({
    schema: tariffForm(currency),
    record: tariff,
    valuesOf: (saved) => tariffValues(currency, saved),
    create: (body) => api(tariffEndpoints.create, { body }),
    update: (body, { id }) => api(tariffEndpoints.update, { params: { id }, body }),
  });
  const taxInclusive = useFieldProps(form.control, 'taxInclusive');
  const { isSubmitted } = useFormState({ control: form.control });

  // Rules span fields here, so after a refused save typing checks them all again.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && isSubmitted && form.trigger(),
      }),
    [form, isSubmitted],
  );

  return (
    <EditorScreen
      title={t(tariff ? 'admin.tariffs.edit' : 'admin.tariffs.add')}
      form={form}
      step={step}
      save={save}
      fieldByCode={{ tariff_name_in_use: 'name' }}
      removal={
        tariff && {
          label: t('admin.tariffs.delete'),
          name: tariff.name,
          consequence: t('admin.tariffs.deleteHint'),
          run: () => api(tariffEndpoints.remove, { params: { id: tariff.id } }),
        }
      }
    >
      <FormField control={form.control} name="name" label={t('admin.tariffs.name')} />
      <FieldGrid>
        {timedPrices.map((name) => (
          <TimedPrice key={name} control={form.control} path="" name={name} />
        ))}
        {figures.map(([name, unit]) => (
          <FigureField
            key={name}
            control={form.control}
            name={name}
            label={t(`admin.tariffs.figure.${name}`)}
            hint={t(`admin.tariffs.figureHint.${name}`)}
            inputMode={name === 'graceMinutes' ? 'numeric' : 'decimal'}
            unit={unit}
          />
        ))}
      </FieldGrid>
      <LowCapNotice control={form.control} path="" />
      <Card divided>
        <ToggleRow
          {...taxInclusive}
          label={t('admin.tariffs.taxInclusive')}
          hint={t(taxInclusive.value ? 'admin.tariffs.taxInside' : 'admin.tariffs.taxOnTop')}
        />
      </Card>
      <MorePrices control={form.control} tariff={tariff} />
      <SampleStays control={form.control} />
      {tariff && <Notice message={t('admin.tariffs.fromNowOn')} />}
    </EditorScreen>
  );
}
