import fs from 'node:fs';
import path from 'node:path';
import type {Settings} from '../settings';
import {openSqlite, SQLITE_FILE_NAME} from './sqlite';
import type {Database} from './tables';

export async function openDatabase({
  dataDir,
  databaseUrl,
}: Pick<Settings, 'dataDir' | 'databaseUrl'>): Promise<Database> {
  fs.mkdirSync(dataDir, {recursive: true, mode: 0o700});
  return databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : openSqlite(path.join(dataDir, SQLITE_FILE_NAME));
}
