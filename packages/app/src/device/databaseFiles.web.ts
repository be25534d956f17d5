// A browser lets one worker at a time hold the database files. Tabs take turns:
// whoever needs them asks, and the holder lets go between two statements.
import type {SAHPoolUtil, Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import {noop, retry} from 'es-toolkit';

const NAME = 'erp-databases';
const ASK_EVERY_MS = 40;

type Pool = SAHPoolUtil & {pauseVfs(): void; unpauseVfs(): Promise<void>};
type LockableFile = FileSystemFileHandle & {
  createSyncAccessHandle(): Promise<{close(): void}>;
};

/** False on plain HTTP, in some private windows, and in WebKitGTK, which cannot hold a file open. */
export async function hasLastingStorage(): Promise<boolean> {
  if (!navigator.locks || !navigator.storage?.getDirectory) return false;
  return navigator.storage.getDirectory().then(canHoldFiles, () => false);
}

async function canHoldFiles(root: FileSystemDirectoryHandle): Promise<boolean> {
  // A new file each time, since a failed try leaves its file locked.
  const name = crypto.randomUUID();
  try {
    const file = await root.getFileHandle(name, {create: true});
    await touch(file as LockableFile);
    return true;
  } catch (error) {
    // A busy file or a full disk must not hide the changes that wait there.
    return (error as Error).name !== 'NotSupportedError';
  } finally {
    root.removeEntry(name).catch(noop);
  }
}

async function touch(file: LockableFile): Promise<void> {
  (await file.createSyncAccessHandle()).close();
}

async function touchEveryFile(
  folder: FileSystemDirectoryHandle,
): Promise<void> {
  const entries = folder as unknown as AsyncIterable<
    [string, LockableFile | FileSystemDirectoryHandle]
  >;
  for await (const [, entry] of entries) {
    if (entry.kind === 'directory') await touchEveryFile(entry);
    else await touch(entry);
  }
}

/** A closed tab's lock goes before its file handles do, and SQLite deletes a pool that it fails to open. */
async function untilFilesAreFree(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(`.${NAME}`, {create: true});
  await retry(() => touchEveryFile(folder), {retries: 200, delay: 50});
}

export class SharedFiles {
  private readonly requests = new BroadcastChannel(NAME);
  private pool: Pool | null = null;
  private releaseLock: (() => void) | null = null;

  constructor(
    private readonly sqlite: Sqlite3Static,
    onWanted: () => void,
  ) {
    this.requests.onmessage = () => this.releaseLock && onWanted();
  }

  async take(): Promise<Pool> {
    if (this.pool && this.releaseLock) return this.pool;
    const ask = (): void => this.requests.postMessage('wanted');
    const asking = setInterval(ask, ASK_EVERY_MS);
    ask();
    const release = await new Promise<() => void>(granted => {
      void navigator.locks.request(
        NAME,
        () => new Promise<void>(done => granted(done)),
      );
    });
    clearInterval(asking);
    try {
      await untilFilesAreFree();
      await this.pool?.unpauseVfs();
      this.pool ??= (await this.sqlite.installOpfsSAHPoolVfs({
        name: NAME,
      })) as Pool;
    } catch (error) {
      release();
      throw error;
    }
    this.releaseLock = release;
    return this.pool;
  }

  /** Every database must be closed first. */
  letGo(): void {
    if (!this.releaseLock) return;
    this.pool?.pauseVfs();
    this.releaseLock();
    this.releaseLock = null;
  }
}
