export {v7 as newId} from 'uuid';
export type * from './api/api';
export type {CallOptions} from './api/call';
export {createHttpApi} from './api/http-api';
export type {DownloadedFile, Remote} from './api/remote';
export * from './areas';
export type {ServerAnswer} from './database/answers';
export * from './database/connection';
export type {Topic} from './database/local-database';
export * from './database/query';
export * from './database/unfinished-work';
export {Failure, isFailure, type FailureCode} from './failure';
export {bytesOfDataUri} from './images/data-uri';
export {Observable} from './observable';
export * from './platform';
export {inputKeepingMine, type Conflict} from './queue/conflict';
export type {Fix} from './queue/fixes';
export {
  isEdit,
  queueingOf,
  type Payload,
  type PendingChange,
} from './queue/pending-change';
export {
  dependentsOf,
  isDiscardedAlong,
  leftOnDiscard,
} from './queue/queue-edits';
export type {Remedies} from './queue/remedies';
export type {LeftBehind} from './session/left-behind';
export {Session} from './session/session';
export type {SessionState} from './session/state';
export type {SyncState} from './sync/syncer';
export {oneAtATime} from './turns';
export {WorkspaceStore, type Loose} from './workspace-store';
export {readSort, type Sort} from './database/list-order';
