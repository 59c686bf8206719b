import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { OverlayContext } from '@/features/shell/root-layout';
import type { Notifier } from '@/lib/notifier';
import { startSync } from '@/lib/start-sync';
import { keepOutOfBackups } from '@/lib/storage/backups';

interface Ports {
  apiUrl: string;
  notifier?: Notifier;
  /** Shown above every screen, for a notifier that shows its messages inside the app. */
  Overlay?: ComponentType;
}

const routes = require.context('./app');

/** Starts the app with what its entry point hands in. */
export function start({ Overlay, ...ports }: Ports) {
  void preventAutoHideAsync();
  void keepOutOfBackups();
  void startSync(ports);
  registerRootComponent(function App() {
    return (
      <OverlayContext value={Overlay && <Overlay />}>
        <ExpoRoot context={routes} />
      </OverlayContext>
    );
  });
}
