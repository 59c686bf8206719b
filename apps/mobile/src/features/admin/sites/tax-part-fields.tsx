import { MAX_TAX_PARTS, partsOfRate, type Tariff } from '@keystand/shared';
import { type Control, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { FormField } from '@/components/form-field';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/i18n';
import { FieldRow } from '../records/field-row';
import { type TaxDetailsForm, taxDetailsForm } from './tax-details-form';

interface TaxPartFieldsProps {
  control: Control<z.input<TaxDetailsForm>, unknown, z.output<TaxDetailsForm>>;
  tariffs: Tariff[];
}

export function TaxPartFields({ control, tariffs }: TaxPartFieldsProps) {
  const { t, locale } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'taxParts' });
  const { taxParts: error } = useFormState({ control }).errors;
  const { data: parts = [] } = taxDetailsForm.shape.taxParts.safeParse(
    useWatch({ control, name: 'taxParts' }),
  );
  const unnamed =
    parts.length > 0 &&
    tariffs.find(({ taxRatePct }) => taxRatePct > 0 && partsOfRate(taxRatePct, parts).length === 0);

  return (
    <Field label={t('tax.site.parts')} hint={t('tax.site.partsHint')} error={(error?.root ?? error)?.message}>
      {fields.map(({ id }, index) => (
        <FieldRow
          key={id}
          removeLabel={t('tax.site.removePart', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <FormField
            control={control}
            name={`taxParts.${index}.name`}
            label={t('tax.site.partName', { number: index + 1 })}
            placeholder={t('tax.site.name')}
            hideLabel
            autoCapitalize="characters"
          />
          <FormField
            control={control}
            name={`taxParts.${index}.ratePct`}
            label={t('tax.site.partRate', { number: index + 1 })}
            hideLabel
            inputMode="decimal"
            trailing={
              <Text variant="label" colour="muted">
                %
              </Text>
            }
          />
        </FieldRow>
      ))}
      {unnamed && (
        <Notice
          kind="warning"
          message={t('tax.site.partsMismatch', {
            tariff: unnamed.name,
            rate: unnamed.taxRatePct.toLocaleString(locale),
          })}
        />
      )}
      {fields.length < MAX_TAX_PARTS && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label={t('tax.site.addPart')}
          onPress={() => append({ name: '', ratePct: '' })}
        />
      )}
    </Field>
  );
}
