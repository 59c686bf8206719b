import { useState } from 'react';
import { useTranslation } from '@/lib/i18n';
import { Field, useFieldStyles, type FieldProps } from './field';
import { Icon } from './icon';
import { PickerSheet, type PickerOption } from './picker-sheet';
import { Text } from './text';
import { Touchable } from './touchable';

interface PickerFieldProps<Value> extends FieldProps {
  options: readonly PickerOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** Pick one of many, in a sheet that gains a search field when the list is long. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  ...field
}: PickerFieldProps<Value>) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.choose');
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.box, !!field.error && styles.invalid]}
      >
        <Text colour={chosen ? 'text' : 'placeholder'} numberOfLines={2} style={styles.value}>
          {shown}
        </Text>
        <Icon name="chevron-down" colour="muted" size={20} />
      </Touchable>
      <PickerSheet
        open={open}
        onClose={() => setOpen(false)}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
