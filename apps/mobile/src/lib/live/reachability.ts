import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { setOnline, useConnection } from '../api/connection';

const CATCH_UP_GAP_MS = 3000;

/** Calls back whenever the server may have come within reach: on a new network, and back from the background. */
export function watchReachability(apiUrl: string, onMaybeReachable: () => void) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status === 200,
    useNativeReachability: false,
  });

  // NetInfo can say that we are offline. Only an answer from the server says that we are online again.
  let last: NetInfoState | undefined;
  NetInfo.addEventListener((network) => {
    const isBack = network.isInternetReachable && !useConnection.getState().online;
    const isNewNetwork = last?.isConnected === false || (last !== undefined && last.type !== network.type);
    last = network;
    if (network.isConnected === false) setOnline(false);
    else if (isBack || isNewNetwork) onMaybeReachable();
  });

  // Catching up makes requests, which on a poor line flip the state again, so it is spaced out.
  let lastCatchUp = -Infinity;
  let next: ReturnType<typeof setTimeout> | undefined;
  useConnection.subscribe(({ online }) => {
    clearTimeout(next);
    if (!online) return onlineManager.setOnline(false);
    next = setTimeout(
      () => {
        lastCatchUp = performance.now();
        onlineManager.setOnline(true);
        onMaybeReachable();
      },
      Math.max(0, lastCatchUp + CATCH_UP_GAP_MS - performance.now()),
    );
  });

  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') onMaybeReachable();
  });
}
