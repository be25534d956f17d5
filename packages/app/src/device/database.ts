import {Connection, type Databases, type SqliteFile} from '@erp/client';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindValue,
} from 'expo-sqlite';

async function openFile(name: string): Promise<SqliteFile> {
  const file = await openDatabaseAsync(name, {
    useNewConnection: true,
    // It would also finalize FTS5's own statements, which FTS5 then frees again.
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    exec: sql => file.execAsync(sql),
    run: ({sql, parameters}) =>
      file.getAllAsync(sql, parameters as SQLiteBindValue[]),
    close: () => file.closeAsync(),
  };
}

export const databases: Databases = {
  open: async name => new Connection(() => openFile(name), true),
  remove: name => deleteDatabaseAsync(name),
};
