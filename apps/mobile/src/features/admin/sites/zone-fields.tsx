import { useFieldArray, type UseFormReturn, useFormState } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { FormField } from '@/components/form-field';
import { IconButton } from '@/components/icon-button';
import { useTranslation } from '@/lib/i18n';
import type { SiteForm } from './site-form';

export function ZoneFields({
  form,
}: {
  form: UseFormReturn<z.input<SiteForm>, unknown, z.output<SiteForm>>;
}) {
  const { t } = useTranslation();
  const { control, trigger } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'zones' });
  const { zones: error } = useFormState({ control }).errors;

  return (
    <Field
      label={t('admin.sites.zones')}
      hint={t('admin.sites.zonesHint')}
      error={(error?.root ?? error)?.message}
    >
      {fields.map(({ id }, index) => (
        <FormField
          key={id}
          control={control}
          name={`zones.${index}.name`}
          label={t('admin.sites.zone', { number: index + 1 })}
          placeholder={t('admin.sites.zoneName')}
          hideLabel
          onChangeText={() => error && trigger('zones')}
          trailing={
            fields.length > 1 && (
              <IconButton
                icon="close"
                variant="plain"
                label={t('admin.sites.removeZone', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      <Button
        compact
        variant="secondary"
        icon="add"
        label={t('admin.sites.addZone')}
        onPress={() => append({ name: '' })}
      />
    </Field>
  );
}
