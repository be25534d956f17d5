import fs from 'node:fs';
import type BetterSqlite from 'better-sqlite3';
import type {SyncTiming} from './tables';

/** SQLite follows a link to the database, and keeps the log beside the file itself. */
function openLog({name}: BetterSqlite.Database): number {
  return fs.openSync(`${fs.realpathSync(name)}-wal`, 'r+');
}

/**
 * Nobody was told of these commits, but later ones would build on them. So this is
 * left uncaught and ends the process, and the next start keeps what is whole.
 */
function stop(cause: unknown): never {
  throw new Error("The disk could not store the database's log", {cause});
}

function syncFile(file: number): Promise<void> {
  return new Promise(resolve =>
    fs.fdatasync(file, cause => (cause ? stop(cause) : resolve())),
  );
}

/**
 * SQLite waits for the disk inside a commit, and the whole server with it. It also
 * stores the log's modification time each time. When told to, it leaves the sync to this.
 */
export class LogSync {
  private timing?: SyncTiming;
  private log?: number;
  /** Until it resolves, some commit can be read but is not yet on disk. */
  pending?: Promise<void>;

  constructor(private readonly writing: BetterSqlite.Database) {}

  /** Inside a transaction this does nothing, since that keeps the way in which it began. */
  takeOver(timing: SyncTiming | undefined): void {
    if (timing === this.timing || this.writing.inTransaction) {
      return;
    }
    this.log ??= openLog(this.writing);
    if (!timing || !this.timing) {
      this.writing.exec(`pragma synchronous = ${timing ? 'NORMAL' : 'FULL'}`);
    }
    this.timing = timing;
  }

  afterCommit(): void {
    if (this.timing === 'now') {
      this.syncNow();
    } else if (this.timing === 'later') {
      this.syncLater();
    }
  }

  private syncNow(): void {
    try {
      fs.fdatasyncSync(this.log as number);
    } catch (cause) {
      this.pending = new Promise(() => process.nextTick(stop, cause));
    }
  }

  private syncLater(): void {
    const pending = Promise.all([
      this.pending,
      syncFile(this.log as number),
    ]).then(() => {
      if (this.pending === pending) {
        this.pending = undefined;
      }
    });
    this.pending = pending;
  }

  /** Call it once the connection is closed, so that no commit can start another sync. */
  async close(): Promise<void> {
    await this.pending;
    if (this.log !== undefined) {
      fs.closeSync(this.log);
    }
  }
}
