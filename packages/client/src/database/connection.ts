import {noop} from 'es-toolkit';
import type {DeviceDatabase, Statement} from '../platform';
import {oneAtATime} from '../turns';

/** One open file of a platform's SQLite library. Each call may answer with a promise. */
export interface SqliteFile {
  /** Runs statements of fixed text. */
  exec(sql: string): unknown;
  run(statement: Statement): unknown[] | Promise<unknown[]>;
  close(): unknown;
}

/** A commit is on disk before it counts. The cache holds the indexes that a first sync scatters its rows over. */
const PRAGMAS = `pragma page_size = 16384; pragma journal_mode = wal; pragma synchronous = full;
  pragma cache_size = -64000; pragma temp_store = memory;
  pragma wal_autocheckpoint = 1000; pragma journal_size_limit = 4000000`;

/** The most of a download that is fetched again if the app is killed. */
const MOST_UNSAVED_MS = 5_000;

/**
 * Runs one call at a time, so that no query sees a batch half done.
 *
 * Batches that can wait share a transaction. Records arrive in no index's
 * order, so a commit for each page would write whole indexes again and again.
 */
export class Connection implements DeviceDatabase {
  private readonly inTurn = oneAtATime();
  /** Set while a transaction is open. */
  private deadline: ReturnType<typeof setTimeout> | null = null;
  /** A commit failed with nobody waiting for it. The next batch may rest on rows that are gone. */
  private loss: Error | null = null;
  private file: SqliteFile | null = null;
  private isClosed = false;

  constructor(
    private readonly openFile: () => SqliteFile | Promise<SqliteFile>,
    readonly isDurable: boolean,
  ) {}

  query(statement: Statement): Promise<unknown[]> {
    return this.inTurn(async () => (await this.opened()).run(statement));
  }

  batch(statements: Statement[], canWait = false): Promise<void> {
    return this.inTurn(async () => {
      const file = await this.opened();
      // On its own, so that its failure undoes no other batch.
      if (!canWait) {
        await this.saveWaiting();
      }
      const {loss} = this;
      this.loss = null;
      if (loss) {
        throw loss;
      }
      if (this.deadline === null) {
        await file.exec('begin');
        this.deadline = setTimeout(
          () => void this.inTurn(() => this.saveWaiting()),
          MOST_UNSAVED_MS,
        );
      }
      try {
        for (const statement of statements) {
          await file.run(statement);
        }
      } catch (error) {
        await this.end('rollback').catch(noop);
        throw error;
      }
      if (!canWait) {
        await this.end('commit');
      }
    });
  }

  /** Lets go of the file until the next statement. */
  suspend(): Promise<void> {
    return this.inTurn(() => this.closeFile());
  }

  close(): Promise<void> {
    return this.inTurn(() => {
      this.isClosed = true;
      return this.closeFile();
    });
  }

  private async opened(): Promise<SqliteFile> {
    if (this.isClosed) {
      throw new Error('The device database is closed.');
    }
    if (!this.file) {
      const file = await this.openFile();
      try {
        await file.exec(PRAGMAS);
      } catch (error) {
        await file.close();
        throw error;
      }
      this.file = file;
    }
    return this.file;
  }

  private async closeFile(): Promise<void> {
    await this.saveWaiting();
    const {file} = this;
    this.file = null;
    await file?.close();
  }

  private async saveWaiting(): Promise<void> {
    if (this.deadline !== null) {
      await this.end('commit').catch((error: Error) => (this.loss = error));
    }
  }

  private async end(how: 'commit' | 'rollback'): Promise<void> {
    clearTimeout(this.deadline ?? undefined);
    this.deadline = null;
    try {
      await this.file?.exec(how);
    } catch (error) {
      // SQLite ends the transaction after some errors, and not after others.
      if (how === 'commit') {
        await this.end('rollback').catch(noop);
      }
      throw error;
    }
  }
}
