import { Stack } from 'expo-router';
import { useTheme } from '@/theme';
import type { ScreenStackProps } from './screen-stack.types';

export function ScreenStack(props: ScreenStackProps) {
  const { colours, reducedMotion } = useTheme();
  return (
    <Stack
      {...props}
      screenOptions={{
        headerShown: false,
        animation: reducedMotion ? 'none' : 'fade',
        animationDuration: 150,
        contentStyle: { backgroundColor: colours.page },
      }}
    />
  );
}

ScreenStack.Screen = Stack.Screen;
ScreenStack.Protected = Stack.Protected;
