import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Chip } from './chip';
import { Field, type FieldProps } from './field';
import type { IconName } from './icon';

interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
}

export interface ChoicesProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Stretches a few options across the row, as a segmented control. */
  segmented?: boolean;
}

/** Pick one of a few. */
export function Choices<Value extends string | number>({
  options,
  value,
  onChange,
  segmented,
  ...field
}: ChoicesProps<Value>) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.options}>
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={option}
            {...chip}
            role="radio"
            selected={option === value}
            onPress={() => onChange(option)}
            style={segmented && styles.segment}
          />
        ))}
      </View>
    </Field>
  );
}

interface MultiChoicesProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

/** Pick any of a few. */
export function MultiChoices<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: MultiChoicesProps<Value>) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={styles.options}>
        {options.map(({ value: option, ...chip }) => {
          const selected = value.includes(option);
          return (
            <Chip
              key={option}
              {...chip}
              role="checkbox"
              icon={selected ? 'checkbox' : 'square-outline'}
              selected={selected}
              onPress={() =>
                onChange(selected ? value.filter((other) => other !== option) : [...value, option])
              }
            />
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  segment: { flexGrow: 1, minWidth: size.touch, minHeight: 48, paddingHorizontal: space.xs },
}));
