import { CalSans_400Regular } from '@expo-google-fonts/cal-sans/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { queryClient } from '@/lib/api';
import { LanguageProvider } from '@/lib/i18n';
import { usePreferencesLoaded } from '@/lib/preferences';
import { ThemeProvider } from '@/theme';

export function Providers({ children }: { children: ReactNode }) {
  const [fontsLoaded, fontError] = useFonts({ CalSans_400Regular, ...Ionicons.font });
  const preferencesLoaded = usePreferencesLoaded();
  if (!preferencesLoaded || !(fontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <LanguageProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>{children}</ThemeProvider>
          </QueryClientProvider>
        </LanguageProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
