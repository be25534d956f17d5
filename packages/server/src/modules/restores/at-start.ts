// Finds a restore or a rewind before the first request or job, with no device to tell of it.
import fs from 'node:fs';
import path from 'node:path';
import {askForCredentialsAgain, type RestoreReview} from '@erp/domain';
import {attempt} from 'es-toolkit';
import {sql} from 'kysely';
import {
  beginEra,
  readMeta,
  RESTORE_ACTOR,
  writeMeta,
  type Platform,
} from '../../platform';

type Progress = Record<string, number>;

const progressFile = ({settings}: Platform): string =>
  path.join(settings.dataDir, 'progress.json');

async function progressInDatabase({database}: Platform): Promise<Progress> {
  const heads = await database.reader
    .selectFrom('workspace_heads')
    .select(['workspace_id', 'seq'])
    // A founding that was refused leaves a head and no workspace.
    .where('seq', '>', 0)
    .execute();
  return Object.fromEntries(heads.map(head => [head.workspace_id, head.seq]));
}

/** Notes how far each workspace has come, where replacing the database does not reach. */
export async function noteProgressOutside(platform: Platform): Promise<void> {
  const draft = `${progressFile(platform)}.${process.pid}`;
  try {
    const progress = await progressInDatabase(platform);
    await platform.database.pendingSync();
    fs.writeFileSync(draft, JSON.stringify(progress), {mode: 0o600});
    fs.renameSync(draft, progressFile(platform));
  } catch (err) {
    attempt(() => fs.rmSync(draft));
    platform.log.warn({err}, 'Could not note how far the workspaces have come');
  }
}

function progressNoted(platform: Platform): Progress {
  const [, noted] = attempt(
    () =>
      JSON.parse(fs.readFileSync(progressFile(platform), 'utf8')) as Progress,
  );
  return noted ?? {};
}

/** pg_restore makes the tables anew, under other ids. A replica and pg_upgrade keep them. */
async function idOfTables({database}: Platform): Promise<string | undefined> {
  const query = sql<{id: string}>`select 'meta'::regclass::oid::text as id`;
  return database.kind === 'postgres'
    ? (await query.execute(database.reader)).rows[0]?.id
    : undefined;
}

function holdForReview(
  {writer}: Platform,
  workspaceId: string,
  reason: Pick<RestoreReview, 'cause' | 'backupAt'>,
): Promise<void> {
  return writer.write({workspaceId, actor: RESTORE_ACTOR}, async unit => {
    await beginEra(unit, reason);
    const hasCredentials = await (
      await unit.transaction()
    )
      .selectFrom('credentials')
      .select('ref')
      .where('workspace_id', '=', workspaceId)
      .executeTakeFirst();
    if (!hasCredentials) {
      await askForCredentialsAgain(unit);
    }
  });
}

/** Each sign is cleared only after its reviews are open, so a crash in between loses none. */
export async function noticeRewindsAtStart(platform: Platform): Promise<void> {
  const {db, reader} = platform.database;
  const backupAt = await readMeta(reader, 'restored_from');
  const isRestored = backupAt !== undefined;
  const tablesId = await idOfTables(platform);
  const knownId = await readMeta(reader, 'tables_id');
  const hasNewTables = Boolean(tablesId && knownId && tablesId !== knownId);
  const noted = progressNoted(platform);
  for (const [workspaceId, seq] of Object.entries(
    await progressInDatabase(platform),
  )) {
    if (isRestored || hasNewTables || seq < (noted[workspaceId] ?? 0)) {
      await holdForReview(platform, workspaceId, {
        cause: isRestored ? 'restore' : 'rewind',
        backupAt: backupAt || null,
      });
      platform.log.warn(
        {workspaceId},
        "A restored workspace waits for its owner's review",
      );
    }
  }
  if (isRestored) {
    await db.deleteFrom('meta').where('name', '=', 'restored_from').execute();
  }
  if (tablesId && tablesId !== knownId) {
    await writeMeta(db, 'tables_id', tablesId);
  }
  await noteProgressOutside(platform);
}
