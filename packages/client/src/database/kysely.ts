import {
  DummyDriver,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
} from 'kysely';
import type {Statement} from '../platform';

/** A Kysely that hands each compiled statement to `run`. */
export function kyselyOver<Tables>(
  run: (statement: Statement) => Promise<unknown[]>,
): Kysely<Tables> {
  const connection: DatabaseConnection = {
    executeQuery: async <Row>({sql, parameters}: Statement) => ({
      rows: (await run({sql, parameters})) as Row[],
    }),
    streamQuery() {
      throw new Error('The device database does not stream.');
    },
  };
  return new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: db => new SqliteIntrospector(db),
      createDriver: () =>
        Object.assign(new DummyDriver(), {
          acquireConnection: async () => connection,
        }),
    },
  });
}
