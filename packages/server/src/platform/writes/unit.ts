import type {
  Actor,
  CountingContext,
  Permission,
  RecordReader,
  Workspace,
} from '@erp/domain';
import type {StoredChange} from '@erp/store';
import type {Db} from '../database/tables';
import type {JobRequest} from '../jobs';

/** One write under the workspace's lock. If it throws, none of it is stored. */
export interface WriteUnit extends CountingContext {
  /** Stores a job in the same transaction. */
  enqueue(job: JobRequest): void;
  /** For the server's own tables. Records are read and written through `records`. */
  transaction(): Promise<Db>;
}

export interface Idempotency {
  senderId: string;
  key: string;
  /** Stands for the request, so that a key cannot be used for another one. */
  fingerprint: string;
  /** The answer holds a secret, so it is stored sealed. */
  secret?: boolean;
}

export interface WriteOrigin {
  workspaceId: string;
  actor: Actor;
  /** Set where a member or an API key asks for it: their right to is checked again under the lock. */
  sender?: {isApiKey: boolean; permissions?: Permission[]};
  idempotency?: Idempotency;
  /** The workspace that this write is to create. */
  founding?: Workspace;
  /**
   * Its rules take seconds, so they run before the transaction opens, and again
   * if another process wrote meanwhile. They cannot use `transaction`.
   */
  lengthy?: boolean;
  /** When it counts as having happened; the server's clock unless given. */
  now?: Date;
}

/** For the server's own work, under the name that timelines show. */
export function systemActor(name: string): Actor {
  return {userId: null, name, role: 'owner'};
}

/** A transaction's changes, as modules see them just before they are stored. */
export interface Commit {
  workspaceId: string;
  changes: Array<Required<StoredChange>>;
  /** The workspace with the changes applied. */
  records: RecordReader;
  enqueue(job: JobRequest): void;
}

export type CommitHook = (commit: Commit) => void | Promise<void>;
