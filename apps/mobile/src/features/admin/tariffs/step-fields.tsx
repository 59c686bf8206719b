import { MAX_STEPS } from '@keystand/shared';
import { useTranslation } from '@/lib/i18n';
import { useFormat } from '@/lib/use-format';
import { FieldList } from '../records/field-list';
import type { RateProps } from './tariff-form';

export function StepFields({ control, path }: RateProps) {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const name = `${path}steps` as const;

  return (
    <FieldList
      control={control}
      name={name}
      label={t('prices.form.steps')}
      hint={t('prices.form.stepsHint')}
      blankRow={{ upToMinutes: '', priceMinor: '' }}
      maxRows={MAX_STEPS}
      addLabel={t('prices.form.addStep')}
      removeLabel={(index) => t('prices.form.removeStep', { number: index + 1 })}
      fieldsOf={(index) => [
        {
          name: `${name}.${index}.upToMinutes`,
          label: t('prices.form.stepLength', { number: index + 1 }),
          placeholder: t('prices.form.stepLengthHint'),
          autoCapitalize: 'none',
        },
        {
          name: `${name}.${index}.priceMinor`,
          label: t('prices.form.stepPrice', { number: index + 1 }),
          placeholder: t('prices.form.stepPriceHint'),
          inputMode: 'decimal',
          unit: currency,
        },
      ]}
    />
  );
}
