import { QueryClient } from '@tanstack/react-query';

/** Requests go out whatever the network seems to be, so that being offline is an error with a retry, never a wait. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
