import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: a button by default, dimmed while pressed or disabled. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps) {
  // In a browser Space presses only buttons, though keyboard users expect it of switches and options too.
  function pressOnSpace(event: KeyboardEvent) {
    if (event.key !== ' ' || role === 'button' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      {...props}
      {...Platform.select({ web: { onKeyDown: pressOnSpace } })}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { userSelect: 'none' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
