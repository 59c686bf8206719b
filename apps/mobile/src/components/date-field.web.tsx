import { useState } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/theme';
import type { DateFieldProps } from './date-field.types';
import { Field, useFieldStyles } from './field';

export function DateField({
  value = '',
  onChange,
  min = '2000-01-01',
  max = '2099-12-31',
  ...field
}: DateFieldProps) {
  const { colours, dark, type } = useTheme();
  const styles = useFieldStyles();
  // While a year is being typed the browser reports days such as 0002-03-01, which are kept back.
  const [typing, setTyping] = useState<string>();
  return (
    <Field {...field}>
      <View style={[styles.box, typing !== undefined && styles.focused, !!field.error && styles.invalid]}>
        <input
          type="date"
          aria-label={field.label}
          value={typing ?? value}
          min={min}
          max={max}
          onFocus={() => setTyping(value)}
          onBlur={() => setTyping(undefined)}
          onChange={({ target }) => {
            setTyping(target.value);
            if (/^20\d\d-/.test(target.value)) onChange(target.value);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            alignSelf: 'stretch',
            padding: 0,
            border: 0,
            outline: 0,
            background: 'none',
            color: colours.text,
            colorScheme: dark ? 'dark' : 'light',
            font: `${type.secondary.fontSize}px system-ui, sans-serif`,
          }}
        />
      </View>
    </Field>
  );
}
