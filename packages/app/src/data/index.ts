export {Failure, isFailure, newId} from '@erp/client';
export {useIsUpdateReady} from './appUpdate';
export {
  openConflict,
  useCommand,
  useRefresh,
  useRun,
  type Run,
} from './commands';
export {DataProvider} from './DataProvider';
export {showFailure, withRetryToast} from './failures';
export {
  useIsArriving,
  useIsPending,
  useLocalQuery,
  usePagedQuery,
  useQueueQuery,
  useRecord,
  type Loaded,
  type PagedList,
} from './queries';
export {useServerFile, useServerQuery, type ServerData} from './serverQueries';
export {createSession, useSession} from './session';
export {useImage} from './useImage';
export {usePrint} from './usePrint';
export {useUnfinished, type Unfinished} from './useUnfinished';
export {
  useIsOnline,
  useOptionalWorkspace,
  useStore,
  useSyncField,
  useSyncState,
  useWorkspace,
} from './workspace';
