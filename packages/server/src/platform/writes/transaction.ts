// A batch's two round trips: one to begin, lock and read, and one to store and commit.
import {notFound} from '@erp/domain';
import {statement} from '@erp/store';
import type {CompiledQuery} from 'kysely';
import type {Database, Db} from '../database/tables';
import {takingTurns} from '../turns';
import type {Head} from './batch';
import {firstAnswersQuery, type FirstAnswer} from './first-answers';
import type {WriteOrigin} from './unit';

/** Enough for any everyday batch; an import takes many trips, with other requests between. */
const QUERIES_PER_TRIP = 10;

const HEAD = 'select seq, counts from workspace_heads where workspace_id = ?';
// On SQLite the transaction itself is the lock.
const LOCKED_HEAD = {sqlite: HEAD, postgres: `${HEAD} for update`};

/** What a batch starts from. */
export interface Opening {
  head: Head;
  firstAnswers: FirstAnswer[];
}

function openingQueries(
  db: Db,
  headText: string,
  workspaceId: string,
  origins: WriteOrigin[],
): CompiledQuery[] {
  const requests = origins
    .map(origin => origin.idempotency)
    .filter(request => request !== undefined);
  const head = statement(db, headText, [workspaceId]);
  return requests.length > 0
    ? [head, firstAnswersQuery(db, workspaceId, requests)]
    : [head];
}

function toOpening([heads, firstAnswers = []]: unknown[][]): Opening {
  const head = heads?.[0] as Head | undefined;
  if (!head) {
    throw notFound();
  }
  return {head, firstAnswers: firstAnswers as FirstAnswer[]};
}

export async function readWithoutLock(
  {reader}: Database,
  workspaceId: string,
  origins: WriteOrigin[],
): Promise<Opening> {
  const found: unknown[][] = [];
  for (const query of openingQueries(reader, HEAD, workspaceId, origins)) {
    found.push((await reader.executeQuery(query)).rows);
  }
  return toOpening(found);
}

export async function beginLocked(
  database: Database,
  connection: Db,
  workspaceId: string,
  origins: WriteOrigin[],
): Promise<Opening> {
  const first = [statement(connection, 'begin')];
  if (origins.some(origin => origin.founding)) {
    first.push(
      statement(
        connection,
        `insert into workspace_heads (workspace_id, seq, counts)
          values (?, 0, '{}') on conflict do nothing`,
        [workspaceId],
      ),
    );
  }
  const reads = openingQueries(
    connection,
    LOCKED_HEAD[database.kind],
    workspaceId,
    origins,
  );
  // Worth a thread only when others keep the server busy meanwhile.
  const syncLater = origins.length > 1 || database.pendingSync() !== undefined;
  const found = await database.runInOrder(
    connection,
    [...first, ...reads],
    syncLater,
  );
  return toOpening(found.slice(first.length));
}

export async function storeAndCommit(
  database: Database,
  connection: Db,
  queries: Iterable<CompiledQuery>,
): Promise<void> {
  const letOthersIn = takingTurns();
  const trip: CompiledQuery[] = [];
  for (const query of queries) {
    if (trip.push(query) === QUERIES_PER_TRIP) {
      await database.runInOrder(connection, trip.splice(0));
      await letOthersIn();
    }
  }
  trip.push(statement(connection, 'commit'));
  await database.runInOrder(connection, trip);
}

/** Runs `use`, which begins and commits, on a connection of its own, and rolls back if it throws. */
export function orRollBack<Result>(
  database: Database,
  use: (connection: Db) => Promise<Result>,
): Promise<Result> {
  return database.db.connection().execute(connection =>
    use(connection).catch(async error => {
      await database.runInOrder(connection, [
        statement(connection, 'rollback'),
      ]);
      throw error;
    }),
  );
}
