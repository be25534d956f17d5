import fs from 'node:fs';
import path from 'node:path';
import {needsMigration} from '../platform/database/migrate';
import type {Database} from '../platform/database/tables';
import type {ModuleFactory} from '../platform/module';
import type {Settings} from '../platform/settings';
import {backupFolder, newBackupPath, writeBackup} from './backup';
import {hasAccounts, sqliteFile} from './databases';

const HOUR_MS = 3_600_000;
const KEPT = {daily: 7, 'before-migration': 3};
type Kind = keyof typeof KEPT;

/** Oldest first. */
function filesOf(settings: Settings, kind: Kind): string[] {
  const folder = backupFolder(settings);
  return (fs.existsSync(folder) ? fs.readdirSync(folder) : [])
    .filter(name => name.startsWith(`${kind}-`))
    .sort()
    .map(name => path.join(folder, name));
}

const isWhole = (file: string): boolean => file.endsWith('.sqlite');

async function backUp(
  database: Database,
  settings: Settings,
  kind: Kind,
  now: Date,
  stopping?: AbortSignal,
): Promise<void> {
  // What a crash left behind.
  filesOf(settings, kind)
    .filter(file => !isWhole(file))
    .forEach(file => fs.rmSync(file));
  const {bavail, bsize} = fs.statfsSync(settings.dataDir);
  if (bavail * bsize < 2 * fs.statSync(sqliteFile(settings)).size) {
    throw new Error(
      `The disk of ${settings.dataDir} has too little space for the ${kind} backup. It needs twice the database's size free.`,
    );
  }
  // An operator who keeps the key in SECRET_KEY does not want it on this disk.
  const withoutSecretKey = {...settings, secretKey: undefined};
  await writeBackup(
    database,
    withoutSecretKey,
    newBackupPath(settings, kind, now),
    stopping,
  );
  filesOf(settings, kind)
    .slice(0, -KEPT[kind])
    .forEach(file => fs.rmSync(file));
}

export async function backUpBeforeMigration(
  database: Database,
  settings: Settings,
): Promise<void> {
  if (database.kind === 'sqlite' && (await needsMigration(database))) {
    await backUp(database, settings, 'before-migration', new Date());
  }
}

/** One backup of the default database on each day, by UTC, that the server runs. */
export const dailyBackup: ModuleFactory = ({
  database,
  settings,
  clock,
  log,
}) => {
  const hasTodays = (): boolean => {
    const today = `daily-${clock().toISOString().slice(0, 10)}`;
    return filesOf(settings, 'daily').some(
      file => isWhole(file) && path.basename(file).startsWith(today),
    );
  };
  return {
    name: 'backups',
    routes: [],
    startJobs: [{kind: 'backup', key: 'daily'}],
    jobs: {
      backup: {
        async run(_payload, stopping) {
          if (database.kind !== 'sqlite') {
            return undefined;
          }
          if (!hasTodays() && (await hasAccounts(database.reader))) {
            // Caught, so that the job is never given up: backups must resume once there is space.
            await backUp(database, settings, 'daily', clock(), stopping).catch(
              err =>
                stopping.aborted || log.error({err}, 'The daily backup failed'),
            );
          }
          return {afterMs: HOUR_MS};
        },
      },
    },
  };
};
