import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '@/theme';

const TALL_WINDOW = 660;

/** Whether a form's footer can hold more than its button, and the keyboard still leave the fields room. */
export function useIsTall() {
  const { textScale } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const [isTall] = useState(height >= TALL_WINDOW * textScale * fontScale);
  return isTall;
}
