import { type FieldError, get, useFieldArray, useFormState } from 'react-hook-form';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { FormField } from '@/components/form-field';
import { useTranslation } from '@/lib/i18n';
import { FieldRow } from '../records/field-row';
import type { RateProps } from './tariff-form';

export function StepFields({ control, path }: RateProps) {
  const { t } = useTranslation();
  const name = `${path}steps` as const;
  const { fields, append, remove } = useFieldArray({ control, name });
  const error: FieldError | undefined = get(useFormState({ control }).errors, name);

  return (
    <Field
      label={t('prices.form.steps')}
      hint={t('prices.form.stepsHint')}
      error={(error?.root ?? error)?.message}
    >
      {fields.map(({ id }, index) => (
        <FieldRow
          key={id}
          removeLabel={t('prices.form.removeStep', { number: index + 1 })}
          onRemove={() => remove(index)}
        >
          <FormField
            control={control}
            name={`${name}.${index}.upToMinutes`}
            label={t('prices.form.stepLength', { number: index + 1 })}
            placeholder={t('prices.form.stepLengthHint')}
            hideLabel
            autoCapitalize="none"
          />
          <FormField
            control={control}
            name={`${name}.${index}.priceMinor`}
            label={t('prices.form.stepPrice', { number: index + 1 })}
            placeholder={t('prices.form.stepPriceHint')}
            hideLabel
            inputMode="decimal"
          />
        </FieldRow>
      ))}
      <Button
        compact
        variant="secondary"
        icon="add"
        label={t('prices.form.addStep')}
        onPress={() => append({ upToMinutes: '', priceMinor: '' })}
      />
    </Field>
  );
}
