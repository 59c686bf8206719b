import { useState, type ReactNode, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { makeStyles } from '@/theme';
import { Field, useFieldStyles, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { Input } from './input';
import { Text } from './text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  trailing?: ReactNode;
  /** What a number is counted in, shown after it: a currency, `%` or `min`. */
  unit?: string;
  /** Large type in the display face, for tokens, codes and money. */
  display?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  style,
  icon,
  trailing,
  unit,
  display,
  ...input
}: TextFieldProps) {
  const field = useFieldStyles();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} error={error} hint={hint} style={style}>
      <View style={[field.box, focused && field.focused, !!error && field.invalid]}>
        {icon && <Icon name={icon} colour="muted" />}
        <Input
          aria-label={label}
          aria-invalid={!!error}
          autoCorrect={!!input.multiline}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[field.input, display && styles.display, input.multiline && styles.multiline]}
        />
        {!!unit && (
          <Text variant="caption" colour="muted">
            {unit}
          </Text>
        )}
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ size, space, textScale, type }) => ({
  display: { fontFamily: type.title.fontFamily, fontSize: type.title.fontSize, letterSpacing: 1 },
  multiline: { minHeight: 28 + 64 * textScale, paddingVertical: 14, textAlignVertical: 'top' },
  trailing: { minWidth: size.touch, alignItems: 'center', marginRight: -space.xs },
}));
