import {CONNECTION_PRAGMAS, type Databases} from '@erp/client';
import {Mutex} from 'es-toolkit';
import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindValue,
} from 'expo-sqlite';

export const databases: Databases = {
  async open(name) {
    const file = await openDatabaseAsync(name, {
      useNewConnection: true,
      // It would also finalize FTS5's own statements, which FTS5 then frees again.
      finalizeUnusedStatementsBeforeClosing: false,
    });
    await file.execAsync(CONNECTION_PRAGMAS);
    // A query on this connection must not see a batch half done.
    const mutex = new Mutex();
    const inTurn = async <Result>(
      work: () => Promise<Result>,
    ): Promise<Result> => {
      await mutex.acquire();
      return work().finally(() => mutex.release());
    };
    return {
      isDurable: true,
      query: ({sql, parameters}) =>
        inTurn(() => file.getAllAsync(sql, parameters as SQLiteBindValue[])),
      batch: statements =>
        inTurn(() =>
          file.withTransactionAsync(async () => {
            for (const {sql, parameters} of statements)
              await file.runAsync(sql, parameters as SQLiteBindValue[]);
          }),
        ),
      close: () => inTurn(() => file.closeAsync()),
    };
  },
  remove: name => deleteDatabaseAsync(name),
};
