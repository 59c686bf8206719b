import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { ConfirmHost } from '@/components/confirm-host';
import { LayerHost } from '@/components/layer';
import { ToastHost } from '@/components/toast-host';
import { useSession } from '@/lib/session';
import { useTheme } from '@/theme';
import { Providers } from './providers';
import { ScreenStack } from './screen-stack';

/** What the entry point wants shown above every screen. */
export const OverlayContext = createContext<ReactNode>(null);

export function RootLayout() {
  const restored = useSession(({ status }) => status !== 'loading');
  return <Providers>{restored && <Shell />}</Providers>;
}

function Shell() {
  const { colours, dark } = useTheme();
  const signedIn = useSession(({ status }) => status === 'signed_in');

  useEffect(() => hideSplash(), []);
  useEffect(() => void setBackgroundColorAsync(colours.page), [colours.page]);

  return (
    <LayerHost above={<ToastHost />}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <ScreenStack>
        <ScreenStack.Protected guard={signedIn}>
          <ScreenStack.Screen name="(signed-in)" />
        </ScreenStack.Protected>
        <ScreenStack.Protected guard={!signedIn}>
          <ScreenStack.Screen name="sign-in" />
        </ScreenStack.Protected>
      </ScreenStack>
      {use(OverlayContext)}
      <ConfirmHost />
    </LayerHost>
  );
}
