import { useWindowDimensions } from 'react-native';
import { size } from './metrics';

/** `medium` from 600, where forms stop growing; `wide` from 900, where two panes fit side by side. */
export function useWidth() {
  const { width } = useWindowDimensions();
  return { width, narrow: width < 360, medium: width >= size.form, wide: width >= size.split };
}
