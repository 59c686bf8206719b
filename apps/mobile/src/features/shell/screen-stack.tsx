import { Stack } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTheme } from '@/theme';

export function ScreenStack(props: Pick<ComponentProps<typeof Stack>, 'screenLayout' | 'children'>) {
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
