import type {CallOptions, LocalQuery, PagedQuery, Topic} from '@erp/client';
import {
  loadSubject,
  type Collection,
  type ProductWithVariants,
  type RecordOf,
} from '@erp/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {fromByteArray, toByteArray} from 'base64-js';
import {useEffect, useMemo, useRef} from 'react';
import {useRefresh} from './commands';
import {useIsOnline, useStore, useSyncField} from './workspace';

const PAGE_SIZE = 50;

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

function loaded<Data>(result: UseQueryResult<Data>): Loaded<Data> {
  const {data, isLoading: loading, error, refetch} = result;
  return {data, loading, error, retry: refetch};
}

function useRead<Data>(
  key: unknown[],
  reads: readonly Topic[],
  queryFn: () => Promise<Data>,
  {enabled, keepPrevious}: QueryOptions = {},
): UseQueryResult<Data> {
  return useQuery<Data>({
    queryKey: [useStore().name, ...key],
    queryFn,
    meta: {reads},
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

type Whole<Name extends Collection> = Name extends 'products'
  ? ProductWithVariants
  : RecordOf<Name>;

/** `data` is null if there is no such record. A product comes with its variants. */
export function useRecord<Name extends Collection>(
  collection: Name,
  id: string | null | undefined,
): Loaded<Whole<Name> | null> {
  const {records} = useStore().local;
  const isProduct = collection === 'products';
  const read = async (): Promise<Whole<Name> | null> =>
    (isProduct
      ? await loadSubject(records, 'products', id ?? '')
      : ((await records.get(collection, [id ?? '']))[0] ??
        null)) as Whole<Name> | null;
  const reads: Topic[] = isProduct ? ['products', 'variants'] : [collection];
  const result = loaded(
    useRead(['record', collection, id], reads, read, {enabled: !!id}),
  );
  return useIsArriving() && result.data === null
    ? {...result, data: undefined, loading: true}
    : result;
}

/** During the first sync, what is missing may still be on its way. */
export function useIsArriving(): boolean {
  const isOnline = useIsOnline();
  const isFailing = useSyncField('error') !== null;
  return !useSyncField('isComplete') && isOnline && !isFailing;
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
    meta: {reads: query.reads},
    enabled,
  });
  const pages = result.data?.pages;
  const items = useMemo(() => pages?.flat(), [pages]);
  const isArriving = useIsArriving() && items?.length === 0;
  return {
    items: isArriving ? undefined : items,
    loading: result.isLoading || isArriving,
    loadingMore: result.isFetchingNextPage,
    error: result.error,
    onRetry: result.refetch,
    onEndReached() {
      if (result.hasNextPage) void result.fetchNextPage({cancelRefetch: false});
    },
    onRefresh: useRefresh(),
  };
}

/** Whether the record shows a change that the server has not confirmed. */
export function useIsPending(id: string | null | undefined): boolean {
  const {outbox} = useStore();
  const read = (): Promise<boolean> => outbox.isPending(id ?? '');
  return (
    useRead(['isPending', id], ['queue'], read, {enabled: !!id}).data ?? false
  );
}

/** Reads the queue, and again whenever it or the given collections change. */
export function useQueueQuery<Data>(
  key: unknown[],
  read: () => Promise<Data>,
  reads: Collection[] = [],
): Loaded<Data> {
  return loaded(useRead(['queue', ...key], ['queue', ...reads], read));
}

export interface ServerData<Data> extends Loaded<Data> {
  /** Set when the server is out of reach, and this is its answer of that time. */
  staleSince: string | null;
}

/** A GET on the server. It is asked again when a collection in `reads` changes. */
export function useServerQuery<Data>(
  path: string,
  query?: CallOptions['query'],
  options: QueryOptions & {reads?: Collection[]} = {},
): ServerData<Data> {
  const store = useStore();
  // The server's answer moves when a queued change arrives there, not when it is made.
  const isSettled = useSyncField('pending') === 0;
  const isOnline = useIsOnline();
  const result = useRead(
    ['server', path, query],
    options.reads ?? [],
    () => store.ask<Data>(path, query),
    options,
  );
  const {refetch, data: answer} = result;
  useWhenTurnsTrue(isOnline && isSettled && options.enabled !== false, refetch);
  return {
    ...loaded(result),
    data: answer?.data,
    staleSince: answer?.isStale ? answer.fetchedAt : null,
  };
}

/** A file that the server makes from its records, once this device's changes have reached it. */
export function useServerFile(
  path: string,
  language: string,
): ServerData<Uint8Array> {
  const store = useStore();
  const result = useRead(['file', path, language], [], async () => {
    const answer = await store.keeping(`file ${path}`, async () => {
      if ((await store.countUnsent()) > 0) await store.syncer.sync();
      return fromByteArray((await store.remote.download(path)).bytes);
    });
    return {...answer, data: toByteArray(answer.data)};
  });
  const {refetch, data: answer} = result;
  useWhenTurnsTrue(useIsOnline(), refetch);
  return {
    ...loaded(result),
    data: answer?.data,
    staleSince: answer?.isStale ? answer.fetchedAt : null,
  };
}

function useWhenTurnsTrue(condition: boolean, act: () => unknown): void {
  const was = useRef(condition);
  useEffect(() => {
    if (condition && !was.current) act();
    was.current = condition;
  }, [condition, act]);
}
