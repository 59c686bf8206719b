import type { AccessibilityState } from 'react-native';
import type { ViewProps } from './view.types';

export interface TouchableProps extends ViewProps {
  onPress: () => unknown;
  disabled?: boolean;
  accessibilityState?: AccessibilityState;
}
