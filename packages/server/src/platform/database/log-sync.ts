import fs from 'node:fs';
import type BetterSqlite from 'better-sqlite3';

/** SQLite follows a link to the database, and keeps the log beside the file itself. */
function openLog({name}: BetterSqlite.Database): number {
  return fs.openSync(`${fs.realpathSync(name)}-wal`, 'r+');
}

function syncFile(file: number): Promise<void> {
  return new Promise(resolve =>
    fs.fdatasync(file, cause => {
      // Nobody was told of these commits, but later ones would build on them. So this
      // is left uncaught and ends the process, and the next start keeps what is whole.
      if (cause) {
        throw new Error("The disk could not store the database's log", {cause});
      }
      resolve();
    }),
  );
}

/**
 * SQLite waits for the disk inside a commit, and the whole server with it.
 * When told to, it leaves that to this, which syncs its log from another thread.
 */
export class LogSync {
  private isDeferring = false;
  private log?: number;
  /** Until it resolves, some commit can be read but is not yet on disk. */
  pending?: Promise<void>;

  constructor(private readonly writing: BetterSqlite.Database) {}

  /** Inside a transaction this does nothing, since that keeps the way in which it began. */
  defer(wanted: boolean): void {
    if (wanted !== this.isDeferring && !this.writing.inTransaction) {
      this.log ??= openLog(this.writing);
      this.writing.exec(`pragma synchronous = ${wanted ? 'NORMAL' : 'FULL'}`);
      this.isDeferring = wanted;
    }
  }

  afterCommit(): void {
    if (!this.isDeferring) {
      return;
    }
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
