import { Pressable, StyleSheet } from 'react-native';
import type { TouchableProps } from './touchable.types';

/** The base of everything that can be tapped: a button by default, dimmed while pressed or disabled. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.5 } });
