import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from './text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above any control, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  const styles = useFieldStyles();
  const note = error || hint;
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {!!note && (
        <Text role={error ? 'alert' : undefined} variant="caption" colour={error ? 'danger' : 'muted'}>
          {note}
        </Text>
      )}
    </View>
  );
}

/** The box that text, picker and date fields share. */
export const useFieldStyles = makeStyles(({ colours, radius, size, space, type }) => ({
  field: { gap: 6 },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.control,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.accent, boxShadow: `0 0 0 1px ${colours.accent}` },
  invalid: { borderColor: colours.danger, boxShadow: `0 0 0 1px ${colours.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space.xs,
    fontSize: type.body.fontSize,
    color: colours.text,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  value: { flex: 1, paddingVertical: space.xs },
}));
