import fs from 'node:fs';
import path from 'node:path';
import type {Settings} from '../platform/settings';

export type BackupKind =
  'daily' | 'before-migration' | 'before-restore' | 'manual';

export interface BackupFile {
  path: string;
  kind: string;
  madeAt: Date;
}

const NAME = /^([a-z-]+)-([\d-]{10}T\d\d)-(\d\d)-(\d\d)-(\d{3}Z)\.sqlite$/;

export function backupFolder({dataDir}: Settings): string {
  return path.join(dataDir, 'backups');
}

export function newBackupPath(
  settings: Settings,
  kind: BackupKind,
  now = new Date(),
): string {
  const moment = now.toISOString().replace(/[:.]/g, '-');
  return path.join(backupFolder(settings), `${kind}-${moment}.sqlite`);
}

/** What a file's name says of it, if `newBackupPath` chose that name. */
export function namedBackup(file: string): BackupFile | undefined {
  const [, kind, hour, minute, second, rest] =
    NAME.exec(path.basename(file)) ?? [];
  return kind
    ? {
        path: file,
        kind,
        madeAt: new Date(`${hour}:${minute}:${second}.${rest}`),
      }
    : undefined;
}

function folderContents(settings: Settings): string[] {
  const folder = backupFolder(settings);
  return (fs.existsSync(folder) ? fs.readdirSync(folder) : []).map(name =>
    path.join(folder, name),
  );
}

/** Newest first. One that a wrong clock dated ahead counts as older than all others. */
export function listBackups(settings: Settings, now: Date): BackupFile[] {
  const ageRank = ({madeAt}: BackupFile): number =>
    madeAt > now ? -madeAt.getTime() : madeAt.getTime();
  return folderContents(settings)
    .flatMap(file => namedBackup(file) ?? [])
    .sort((a, b) => ageRank(b) - ageRank(a));
}

/** Removes what a crash left of this kind of backup. */
export function removeUnfinished(settings: Settings, kind: BackupKind): void {
  folderContents(settings)
    .filter(file =>
      new RegExp(`^${kind}-.*\\.partial`).test(path.basename(file)),
    )
    .forEach(file => fs.rmSync(file));
}

export function removeSqlite(file: string): void {
  for (const suffix of ['', '-wal', '-shm', '-journal']) {
    fs.rmSync(file + suffix, {force: true});
  }
}

export async function syncToDisk(fileOrFolder: string): Promise<void> {
  const isFolder = fs.statSync(fileOrFolder).isDirectory();
  // Windows cannot sync a folder.
  if (isFolder && process.platform === 'win32') {
    return;
  }
  const handle = await fs.promises.open(fileOrFolder, isFolder ? 'r' : 'r+');
  await handle.sync().finally(() => handle.close());
}

/** A new name outlasts a power cut only once its folder is on the disk too. */
export async function renameDurably(from: string, to: string): Promise<void> {
  await syncToDisk(from);
  fs.renameSync(from, to);
  await syncToDisk(path.dirname(to));
}
