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
export {Failure, isFailure, type FailureCode} from './failure';
export {Observable} from './observable';
export * from './platform';
export {conflictOf, type Conflict} from './queue/conflict';
export {inputKeepingMine} from './queue/outbox';
export {
  isEdit,
  queueingOf,
  type Payload,
  type PendingChange,
} from './queue/pending-change';
export {dependentsOf} from './queue/queue-edits';
export {recreation} from './queue/remedies';
export {Session} from './session/session';
export type {SessionState} from './session/state';
export type {SyncState} from './sync/syncer';
export {oneAtATime} from './turns';
export {WorkspaceStore, type Loose} from './workspace-store';
