import {v5 as uuidFromName} from 'uuid';
import {forgetAnswers} from '../database/answers';
import {LocalDatabase} from '../database/local-database';
import {forgetImages} from '../images/image-tables';
import type {Platform} from '../platform';
import {countUnsent} from '../queue/queue-table';

/** Cache and queue belong to one server, user and workspace, so each has its own file. */
export function databaseName(
  server: string,
  userId: string,
  workspaceId: string,
): string {
  const owner = `${server}/${userId}/${workspaceId}`;
  return `${uuidFromName(owner, uuidFromName.URL)}.db`;
}

export async function unsentIn(
  platform: Platform,
  name: string,
): Promise<number> {
  const local = await LocalDatabase.open(platform, name);
  return countUnsent(local).finally(() => local.close());
}

/** A file with unsent changes stays for its user's next sign-in, without its PDFs and reports. */
export async function eraseUnlessUnsent(
  platform: Platform,
  names: string[],
): Promise<void> {
  for (const name of names) {
    if ((await unsentIn(platform, name)) === 0) {
      await platform.databases.remove(name);
    } else {
      const local = await LocalDatabase.open(platform, name);
      await forgetAnswers(local)
        .then(() => local.write({statements: forgetImages()}))
        .finally(() => local.close());
    }
  }
  await platform.removeCachedFiles?.();
}
