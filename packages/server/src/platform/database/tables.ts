import type {Language, Role} from '@erp/domain';
import type {Pack, RecordTables} from '@erp/store';
import type {CompiledQuery, Kysely} from 'kysely';

/** Moments in the server's own tables are milliseconds since 1970. */
export interface Tables extends RecordTables {
  meta: {
    name:
      | 'epoch'
      | 'key_fingerprint'
      | 'backup_state'
      | 'restored_from'
      | 'tables_id'
      | 'sweep_time'
      | 'write_probe';
    value: string;
  };
  /** A workspace's write lock, change sequence and number series. */
  workspace_heads: {
    workspace_id: string;
    seq: number;
    counts: string;
    /** With spaces between: one for each restore that was noticed, the present one last. */
    eras: string | null;
  };
  /** Each mark holds from its `seq` up to the next one's. */
  history_marks: {workspace_id: string; seq: number; mark: string};
  /** What each idempotency key was answered, by `answerId`. */
  first_answers: {
    id: string;
    fingerprint: string;
    seq: number;
    created_at: number;
    answer: string;
  };
  jobs: {
    id: string;
    kind: string;
    payload: string;
    /** Its kind and the service that it calls. Each lane has slots of its own. */
    lane: string;
    /** Empty for a job of no workspace. */
    workspace_id: string;
    run_at: number;
    /** What the clock showed when `run_at` was set. */
    scheduled_at: number;
    claimed_until: number;
    failures: number;
    /** Goes up when the job is asked for again, so that a running one repeats. */
    requests: number;
  };
  /** Outside services' credentials, sealed. */
  credentials: {workspace_id: string; ref: string; sealed: string};
  images: {
    workspace_id: string;
    id: string;
    thumbnail_jpeg: Buffer;
    full_jpeg: Buffer;
  };
  rate_windows: {key: string; ends_at: number; hits: number};
  users: {
    id: string;
    email: string;
    display_name: string;
    locale: Language;
    password_hash: string;
    created_at: number;
  };
  tokens: {
    hash: string;
    kind: 'access' | 'refresh' | 'reset';
    user_id: string;
    session_id: string;
    expires_at: number;
    used_at: number | null;
  };
  invitations: {
    membership_id: string;
    workspace_id: string;
    hash: string;
    expires_at: number;
    granted_by: string | null;
  };
  api_keys: {
    workspace_id: string;
    id: string;
    hash: string;
    name: string;
    role: Role;
    created_at: number;
    /** The owner's user id. Null on rows from before it was recorded. */
    granted_by: string | null;
  };
}

/** Every running server shares this advisory lock of PostgreSQL's, which is how a restore knows of them. */
export const SERVING_LOCK = 1_163_022_337;

export const LONGEST_LOCK_WAIT_MS = 60_000;

export type Db = Kysely<Tables>;

/** When SQLite's log is synced after a commit: on this thread, or on another. */
export type SyncTiming = 'now' | 'later';

export interface Database {
  kind: 'sqlite' | 'postgres';
  /** For writes. Inside a transaction use that transaction, or SQLite waits for itself. */
  db: Db;
  /** For reads, which never wait for a write and see only what is committed. */
  reader: Db;
  /** JSON in the least room that a `data` or `answer` column can keep it in. It reads back as JSON. */
  pack: Pack;
  /**
   * Runs statements on a connection that `db.connection()` gave, in one round trip,
   * and gives each one's rows. In a transaction, none takes effect after one that fails.
   * One that begins with `later` may commit before it is on disk.
   */
  runInOrder(
    connection: Db,
    queries: CompiledQuery[],
    sync?: SyncTiming,
  ): Promise<unknown[][]>;
  /** Set while such a commit is on its way to the disk. Until it resolves, tell nobody what was written or read. */
  pendingSync(): Promise<void> | undefined;
  close(): Promise<void>;
}
