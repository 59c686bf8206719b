import { focusManager, QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { queryClient } from '../api';
import { useConnection } from '../api/connection';
import { engine } from '../app-engine';
import { changes, refreshProfile, refreshSites } from '../session/actions';
import { createReloader, type ScreenMeta } from './reloader';

const CHECK_MS = 1000;

/** Keeps every query in view current, while the app is in front and the server within reach. */
export function useCurrentScreens() {
  useEffect(() => {
    const { noteChange, reloadDue, stop } = createReloader(queryClient.getQueryCache());
    const timer = setInterval(
      () => focusManager.isFocused() && useConnection.getState().online && reloadDue(),
      CHECK_MS,
    );
    const endings = [stop, changes.on(noteChange), engine.board.onChange(noteChange)];
    return () => {
      clearInterval(timer);
      endings.forEach((end) => end());
    };
  }, []);
}

/** Marks the queries inside it as this screen's, so that they rest while another covers it. The cache is the app's. */
export function ScreenQueries({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const [client] = useState(() => {
    const { queries, mutations } = queryClient.getDefaultOptions();
    const meta: ScreenMeta = { isOnScreen: () => navigation.isFocused() };
    return new QueryClient({
      queryCache: queryClient.getQueryCache(),
      mutationCache: queryClient.getMutationCache(),
      defaultOptions: {
        mutations,
        queries: {
          ...queries,
          meta,
          refetchOnReconnect: meta.isOnScreen,
          refetchOnWindowFocus: meta.isOnScreen,
        },
      },
    });
  });
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** Counts the session's user and sites as in view, on screens that may have no site's stream to follow. */
export function useCurrentSession(enabled: boolean) {
  useQuery({
    queryKey: ['session'],
    queryFn: () => Promise.all([refreshProfile(), refreshSites()]).then(() => null),
    initialData: null,
    refetchOnMount: false,
    notifyOnChangeProps: [],
    enabled,
  });
}
