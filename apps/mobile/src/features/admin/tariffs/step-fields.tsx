import { type FieldError, get, useFieldArray, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { FormField } from '@/components/form-field';
import { IconButton } from '@/components/icon-button';
import { useTranslation } from '@/lib/i18n';
import { makeStyles } from '@/theme';
import type { RateProps } from './tariff-form';

export function StepFields({ control, path }: RateProps) {
  const { t } = useTranslation();
  const styles = useStyles();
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
        <View key={id} style={styles.step}>
          <FormField
            control={control}
            name={`${name}.${index}.upToMinutes`}
            label={t('prices.form.stepLength', { number: index + 1 })}
            placeholder={t('prices.form.stepLengthHint')}
            hideLabel
            autoCapitalize="none"
            style={styles.half}
          />
          <FormField
            control={control}
            name={`${name}.${index}.priceMinor`}
            label={t('prices.form.stepPrice', { number: index + 1 })}
            placeholder={t('prices.form.stepPriceHint')}
            hideLabel
            inputMode="decimal"
            style={styles.half}
          />
          <IconButton
            icon="close"
            variant="plain"
            label={t('prices.form.removeStep', { number: index + 1 })}
            onPress={() => remove(index)}
            style={styles.remove}
          />
        </View>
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

const useStyles = makeStyles(({ size, space }) => ({
  step: { flexDirection: 'row', gap: space.xs },
  half: { flex: 1 },
  remove: { height: size.control, marginHorizontal: -space.xs },
}));
