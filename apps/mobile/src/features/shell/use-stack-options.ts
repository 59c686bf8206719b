import type { NativeStackNavigationOptions } from 'expo-router';
import { useTheme } from '@/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colours, reducedMotion } = useTheme();
  return {
    headerShown: false,
    animation: reducedMotion ? 'none' : 'fade',
    animationDuration: 150,
    contentStyle: { backgroundColor: colours.page },
  };
}
