import {QueryClient} from '@tanstack/react-query';

/** A query's key starts with its workspace's file. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: Infinity,
      // Nothing is kept off screen: a form must never open on an outdated record.
      gcTime: 0,
      refetchOnWindowFocus: false,
    },
  },
});
