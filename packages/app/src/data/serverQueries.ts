import type {CallOptions, ServerAnswer} from '@erp/client';
import type {Collection} from '@erp/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {fromByteArray, toByteArray} from 'base64-js';
import {useEffect, useRef} from 'react';
import {loaded, useRead, type Loaded, type QueryOptions} from './queries';
import {useIsOnline, useStore, useSyncField} from './workspace';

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
  return useAnswer(result, isOnline && isSettled && options.enabled !== false);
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
  return useAnswer(result, useIsOnline());
}

/** Asks again each time that `isWorthAsking` turns true. */
function useAnswer<Data>(
  result: UseQueryResult<ServerAnswer<Data> & {isStale: boolean}>,
  isWorthAsking: boolean,
): ServerData<Data> {
  const {refetch, data: answer} = result;
  const was = useRef(isWorthAsking);
  useEffect(() => {
    if (isWorthAsking && !was.current) void refetch();
    was.current = isWorthAsking;
  }, [isWorthAsking, refetch]);
  return {
    ...loaded(result),
    data: answer?.data,
    staleSince: answer?.isStale ? answer.fetchedAt : null,
  };
}
