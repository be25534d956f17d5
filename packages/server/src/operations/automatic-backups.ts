import fs from 'node:fs';
import {HOUR_MS, type BackupFault, type BackupState} from '@erp/domain';
import {sql} from 'kysely';
import {memberRoute} from '../platform';
import {needsMigration} from '../platform/database/migrate';
import type {Database} from '../platform/database/tables';
import type {ModuleFactory} from '../platform/module';
import type {Settings} from '../platform/settings';
import {writeBackup} from './backup';
import {listBackups, newBackupPath, removeUnfinished} from './backup-files';
import {mailOwners, readBackupState, writeBackupState} from './backup-state';
import {hasAccounts, sqliteFile} from './databases';
import {isDamage} from './verify';

const KEPT = {daily: 7, 'before-migration': 3};

class TooLittleSpace extends Error {
  readonly code = 'ENOSPC';
}

async function sizeOf(database: Database, settings: Settings): Promise<number> {
  if (database.kind === 'sqlite') {
    return fs.statSync(sqliteFile(settings)).size;
  }
  const size = sql<{
    bytes: number;
  }>`select pg_database_size(current_database()) as bytes`;
  return (await size.execute(database.reader)).rows[0]?.bytes ?? 0;
}

/** Old backups go only once the new one has passed its check, so a good one always remains. */
async function backUp(
  database: Database,
  settings: Settings,
  kind: keyof typeof KEPT,
  now: Date,
  stopping?: AbortSignal,
): Promise<void> {
  removeUnfinished(settings, kind);
  const {bavail, bsize} = fs.statfsSync(settings.dataDir);
  if (bavail * bsize < 2 * (await sizeOf(database, settings))) {
    throw new TooLittleSpace(
      `The disk of ${settings.dataDir} has too little space for the ${kind} backup. It needs twice the database's size free.`,
    );
  }
  const file = newBackupPath(settings, kind, now);
  await writeBackup(database, settings, file, {now, stopping});
  listBackups(settings, now)
    .filter(backup => backup.kind === kind)
    .slice(KEPT[kind])
    .forEach(backup => fs.rmSync(backup.path));
}

export async function backUpBeforeMigration(
  database: Database,
  settings: Settings,
): Promise<void> {
  if (database.kind === 'sqlite' && (await needsMigration(database))) {
    await backUp(database, settings, 'before-migration', new Date());
  }
}

function faultOf(error: unknown): BackupFault {
  if (isDamage(error)) {
    return 'damaged';
  }
  const {code = ''} = error as NodeJS.ErrnoException;
  return ['ENOSPC', 'SQLITE_FULL'].includes(code) ? 'noSpace' : 'other';
}

const isSameDay = (moment: string | null | undefined, now: Date): boolean =>
  moment?.slice(0, 10) === now.toISOString().slice(0, 10);

/** One backup on each day, by UTC, that the server runs. One that fails is tried again each hour. */
export const dailyBackup: ModuleFactory = platform => {
  const {database, settings, clock, log} = platform;
  /** What a damaged or full database would not store. */
  let unstored: BackupState | undefined;

  const currentState = async (): Promise<BackupState> =>
    unstored ?? readBackupState(database.reader);

  async function note(state: BackupState): Promise<void> {
    unstored = await writeBackupState(database.db, state).then(
      () => undefined,
      () => state,
    );
  }

  async function backUpIfDue(stopping: AbortSignal): Promise<void> {
    const now = clock();
    const before = await currentState();
    if (
      (isSameDay(before.lastGoodAt, now) && !before.failure) ||
      // A database too damaged to say must reach its owners as a failed backup.
      !(await hasAccounts(database.reader).catch(isDamage))
    ) {
      return;
    }
    try {
      await backUp(database, settings, 'daily', now, stopping);
      await note({lastGoodAt: now.toISOString(), failure: null});
    } catch (err) {
      stopping.throwIfAborted();
      log.error({err}, 'The daily backup failed');
      const fault = faultOf(err);
      await note({...before, failure: {at: now.toISOString(), fault}});
      if (!isSameDay(before.failure?.at, now)) {
        await mailOwners(platform, fault, stopping);
      }
    }
  }

  return {
    name: 'backups',
    routes: [
      memberRoute({
        method: 'GET',
        path: '/backups',
        summary: "The server's last good daily backup, and any failure since",
        permissions: ['administer'],
        async handle(): Promise<BackupState> {
          const now = clock();
          const state = await currentState();
          if (new Date(state.lastGoodAt ?? 0) <= now) {
            return state;
          }
          // The clock was ahead when it was noted.
          const newest = listBackups(settings, now).find(
            ({kind, madeAt}) => kind === 'daily' && madeAt <= now,
          );
          return {...state, lastGoodAt: newest?.madeAt.toISOString() ?? null};
        },
      }),
    ],
    startJobs: [{kind: 'backup', key: 'daily'}],
    jobs: {
      backup: {
        async run(_payload, stopping) {
          // Caught, so that the job is never given up.
          await backUpIfDue(stopping).catch(
            err =>
              stopping.aborted || log.error({err}, 'The daily backup failed'),
          );
          return {afterMs: HOUR_MS};
        },
      },
    },
  };
};
