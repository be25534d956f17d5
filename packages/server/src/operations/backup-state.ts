// What owners learn of the server's backups.
import {
  BACKUP_FAULTS,
  type BackupFault,
  type BackupState,
  type Wording,
} from '@erp/domain';
import {sendMail, type Db, type Platform} from '../platform';
import {readMeta, writeMeta} from '../platform/database/meta';

const SUBJECT: Wording = {
  en: 'The daily backup failed',
  tr: 'Günlük yedekleme başarısız oldu',
};

export async function readBackupState(db: Db): Promise<BackupState> {
  const stored = await readMeta(db, 'backup_state');
  return stored ? JSON.parse(stored) : {lastGoodAt: null, failure: null};
}

export function writeBackupState(db: Db, state: BackupState): Promise<void> {
  return writeMeta(db, 'backup_state', JSON.stringify(state));
}

/** Sent at once and not as a job, which a damaged or full database could not store. */
export async function mailOwners(
  {database, settings, log}: Platform,
  fault: BackupFault,
  stopping: AbortSignal,
): Promise<void> {
  const owners = await database.reader
    .selectFrom('users')
    .innerJoin('memberships', 'memberships.user_id', 'users.id')
    .where('role', '=', 'owner')
    .where('status', '=', 'active')
    .select(['email', 'locale'])
    .distinct()
    .execute();
  for (const {email: to, locale} of owners) {
    const mail = {
      to,
      subject: SUBJECT[locale],
      text: BACKUP_FAULTS[fault][locale],
    };
    await sendMail(settings, mail, stopping).catch(error => {
      stopping.throwIfAborted();
      log.warn({reason: String(error)}, 'An owner was not told of the backup');
    });
  }
}
