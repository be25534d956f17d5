import type {LocalQuery, PagedQuery, Topic} from '@erp/client';
import {KINDS, loadWhole, type Collection, type Whole} from '@erp/domain';
import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {startTransition, useEffect, useMemo, useState} from 'react';
import {useRefresh} from './commands';
import {useFollowing} from './following';
import {useIsOnline, useStore, useSyncField} from './workspace';

const PAGE_SIZE = 50;
/** As many rows as a `FlatList` starts with. */
const FIRST_SCREEN = 10;

export interface Loaded<Data> {
  /** Undefined while it loads. */
  data: Data | undefined;
  loading: boolean;
  error: Error | null;
  retry(): unknown;
}

export interface QueryOptions {
  enabled?: boolean;
  /** Shows the last result while new arguments load, as a search should. */
  keepPrevious?: boolean;
}

export function loaded<Data>(result: UseQueryResult<Data>): Loaded<Data> {
  const {data, isLoading: loading, error, refetch} = result;
  return {data, loading, error, retry: refetch};
}

export function useRead<Data>(
  key: unknown[],
  reads: readonly Topic[],
  queryFn: () => Promise<Data>,
  {enabled, keepPrevious}: QueryOptions = {},
): UseQueryResult<Data> {
  return useQuery<Data>({
    queryKey: [useStore().name, ...key],
    queryFn,
    meta: useFollowing(reads),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/** Reads the device database, and again whenever what it reads has changed. */
export function useLocalQuery<Args, Result>(
  query: LocalQuery<Args, Result>,
  args: Args,
  options?: QueryOptions,
): Loaded<Result> {
  const store = useStore();
  const read = (): Promise<Result> => store.read(query, args);
  return loaded(useRead([query.name, args], query.reads, read, options));
}

/** `data` is null if there is no such record. A product comes with its variants. */
export function useRecord<Name extends Collection>(
  collection: Name,
  id: string | null | undefined,
): Loaded<Whole<Name> | null> {
  const {records} = useStore().local;
  const isProduct = collection === 'products';
  const read = (): Promise<Whole<Name> | null> =>
    loadWhole(records, collection, id ?? '');
  const reads: Topic[] = isProduct ? ['products', 'variants'] : [collection];
  const result = loaded(
    useRead(['record', collection, id], reads, read, {enabled: !!id}),
  );
  return useIsArriving(reads) && result.data === null
    ? {...result, data: undefined, loading: true}
    : result;
}

/** During the first sync, what is missing of these may still be on its way. */
export function useIsArriving(reads: readonly Topic[]): boolean {
  const hasPast = reads.some(topic => topic !== 'queue' && KINDS[topic].isPast);
  const isOnline = useIsOnline();
  const isFailing = useSyncField('error') !== null;
  return (
    !useSyncField(hasPast ? 'isComplete' : 'isReady') && isOnline && !isFailing
  );
}

/** Made to be spread onto a `VirtualList`. */
export interface PagedList<Item> {
  items: Item[] | undefined;
  loading: boolean;
  loadingMore: boolean;
  error: Error | null;
  onRetry(): unknown;
  onEndReached(): void;
  onRefresh(): Promise<void>;
}

export function usePagedQuery<Args, Item>(
  query: PagedQuery<Args, Item>,
  args: NoInfer<Omit<Args, 'limit' | 'offset'>>,
  {enabled}: Pick<QueryOptions, 'enabled'> = {},
): PagedList<Item> {
  const store = useStore();
  const result = useInfiniteQuery({
    queryKey: [store.name, query.name, 'pages', args],
    queryFn: ({pageParam: offset}) =>
      store.read(query, {...(args as Args), limit: PAGE_SIZE, offset}),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    placeholderData: keepPreviousData,
    meta: useFollowing(query.reads),
    enabled,
  });
  const pages = result.data?.pages;
  // A list that is on screen would draw several screens of a new search before showing any.
  const shown = result.isPlaceholderData ? null : hashKey([args]);
  const [drawn, setDrawn] = useState(shown);
  const isLong = (pages?.[0]?.length ?? 0) > FIRST_SCREEN;
  const isNew = isLong && shown !== null && shown !== drawn;
  useEffect(() => {
    if (isNew) startTransition(() => setDrawn(shown));
  }, [isNew, shown]);
  const items = useMemo(
    () => (isNew ? pages?.[0]?.slice(0, FIRST_SCREEN) : pages?.flat()),
    [pages, isNew],
  );
  const isArriving = useIsArriving(query.reads) && items?.length === 0;
  return {
    items: isArriving ? undefined : items,
    loading: result.isLoading || isArriving,
    loadingMore: result.isFetchingNextPage,
    error: result.error,
    onRetry: result.refetch,
    onEndReached() {
      if (result.hasNextPage && !isNew)
        void result.fetchNextPage({cancelRefetch: false});
    },
    onRefresh: useRefresh(),
  };
}

/** Whether the record shows a change that the server has not confirmed. */
export function useIsPending(id: string | null | undefined): boolean {
  const {name, outbox} = useStore();
  const {data} = useQuery({
    queryKey: [name, 'isPending', id],
    queryFn: () => outbox.isPending(id ?? ''),
    meta: useFollowing(['queue']),
    enabled: !!id,
    // The usual answer then draws no row a second time.
    placeholderData: false,
  });
  return data === true;
}

/** Reads the queue, and again whenever it or the given collections change. */
export function useQueueQuery<Data>(
  key: unknown[],
  read: () => Promise<Data>,
  reads: Collection[] = [],
): Loaded<Data> {
  return loaded(useRead(['queue', ...key], ['queue', ...reads], read));
}
