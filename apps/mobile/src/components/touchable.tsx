import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** In a browser Space presses only buttons, though keyboard users expect it of switches and options too. */
function pressOnSpace({ role = 'button', onPress, disabled }: TouchableProps) {
  if (Platform.OS !== 'web' || role === 'button' || disabled) return undefined;
  return {
    onKeyDown(event: GestureResponderEvent & { key: string }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

/** The base of everything that can be tapped: a button by default, dimmed while pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      {...pressOnSpace(props)}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.5 } });
