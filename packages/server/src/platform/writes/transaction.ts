// A batch's two round trips: one to begin, lock and read, and one to store and commit.
import {notFound} from '@erp/domain';
import {statement} from '@erp/store';
import {zipObject} from 'es-toolkit';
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
const API_KEYS = 'select id from api_keys where workspace_id = ? order by id';

/** What a batch starts from. */
export interface Opening {
  head: Head;
  firstAnswers: FirstAnswer[];
  /** The workspace's API keys, read only if one of them sends a write. */
  apiKeyIds: string[];
}

type OpeningQueries = Partial<Record<keyof Opening, CompiledQuery>>;

/** The head comes first, since reading it takes the lock. */
function openingQueries(
  db: Db,
  headText: string,
  workspaceId: string,
  origins: WriteOrigin[],
): OpeningQueries {
  const requests = origins
    .map(origin => origin.idempotency)
    .filter(request => request !== undefined);
  const reads: OpeningQueries = {head: statement(db, headText, [workspaceId])};
  if (requests.length > 0) {
    reads.firstAnswers = firstAnswersQuery(db, workspaceId, requests);
  }
  if (origins.some(origin => origin.sender?.isApiKey)) {
    reads.apiKeyIds = statement(db, API_KEYS, [workspaceId]);
  }
  return reads;
}

function toOpening(reads: OpeningQueries, found: unknown[][]): Opening {
  const rows = zipObject(Object.keys(reads), found);
  const head = rows.head?.[0] as Head | undefined;
  if (!head) {
    throw notFound();
  }
  return {
    head,
    firstAnswers: (rows.firstAnswers ?? []) as FirstAnswer[],
    apiKeyIds: (rows.apiKeyIds ?? []).map(row => (row as {id: string}).id),
  };
}

export async function readWithoutLock(
  {reader}: Database,
  workspaceId: string,
  origins: WriteOrigin[],
): Promise<Opening> {
  const found: unknown[][] = [];
  const reads = openingQueries(reader, HEAD, workspaceId, origins);
  for (const query of Object.values(reads)) {
    found.push((await reader.executeQuery(query)).rows);
  }
  return toOpening(reads, found);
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
  const isBusy = origins.length > 1 || database.pendingSync() !== undefined;
  const found = await database.runInOrder(
    connection,
    [...first, ...Object.values(reads)],
    isBusy ? 'later' : 'now',
  );
  return toOpening(reads, found.slice(first.length));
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
