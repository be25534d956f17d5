import {notifyManager, QueryClient} from '@tanstack/react-query';

const due: Array<() => void> = [];

// Answers that arrive together, such as a list and its sum, draw their screen once.
notifyManager.setScheduler(notify => {
  if (due.push(notify) === 1)
    setTimeout(() => due.splice(0).forEach(each => each()));
});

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
