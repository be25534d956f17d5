import {KINDS, upgraded, type Kind, type Subject} from '@erp/domain';
import type {Reader} from '../database/query';
import {forIds} from '../database/statements';
import type {Statement} from '../platform';
import type {ChangeState, PendingChange} from './pending-change';

type Row = {id: string; state: string; data: string};

export const UNSENT: ChangeState[] = [
  'queued',
  'sending',
  'refused',
  'waiting',
];

function parse({id, state, data}: Row): PendingChange {
  const change = {...JSON.parse(data), id, state} as PendingChange;
  // A field that a later release added must not look like a colleague's edit.
  change.base &&= upgraded(KINDS[change.entity] as Kind<Subject>, change.base);
  return change;
}

function dataOf({id, state, ...data}: PendingChange): string {
  return JSON.stringify(data);
}

/** Oldest first, or only the newest with `last`. */
export async function readQueue(
  {db}: Reader,
  filter: {states?: ChangeState[]; entityId?: string; last?: boolean} = {},
): Promise<PendingChange[]> {
  const {states, entityId, last = false} = filter;
  const rows = await db
    .selectFrom('pending_changes')
    .selectAll()
    .$if(!!states, query => query.where('state', 'in', states ?? []))
    .$if(!!entityId, query => query.where('subject_id', '=', entityId ?? ''))
    .orderBy('position', last ? 'desc' : 'asc')
    .$if(last, query => query.limit(1))
    .execute();
  return rows.map(parse);
}

/** The oldest changes in a state. */
export async function oldestIn(
  {db}: Reader,
  state: ChangeState,
  limit: number,
): Promise<PendingChange[]> {
  const rows = await db
    .selectFrom('pending_changes')
    .selectAll()
    .where('state', '=', state)
    .orderBy('position')
    .limit(limit)
    .execute();
  return rows.map(parse);
}

export async function countByState({
  db,
}: Reader): Promise<Record<ChangeState, number>> {
  const rows = await db
    .selectFrom('pending_changes')
    .select(eb => ['state', eb.fn.countAll<number>().as('count')])
    .groupBy('state')
    .execute();
  const none = {queued: 0, sending: 0, applied: 0, refused: 0, waiting: 0};
  return {...none, ...Object.fromEntries(rows.map(r => [r.state, r.count]))};
}

export async function countUnsent(reader: Reader): Promise<number> {
  const {queued, sending, refused, waiting} = await countByState(reader);
  return queued + sending + refused + waiting;
}

export function append(change: PendingChange): Statement {
  return {
    sql: 'insert into pending_changes (id, state, subject_id, data) values (?, ?, ?, ?)',
    parameters: [change.id, change.state, change.entityId, dataOf(change)],
  };
}

export function rewrite(change: PendingChange): Statement {
  return {
    sql: 'update pending_changes set state = ?, data = ? where id = ?',
    parameters: [change.state, dataOf(change), change.id],
  };
}

export function setState(id: string, state: ChangeState): Statement {
  return {
    sql: 'update pending_changes set state = ? where id = ?',
    parameters: [state, id],
  };
}

function remove(ids: string[]): Statement[] {
  return forIds(ids, list => `delete from pending_changes where id in ${list}`);
}

/** The statements that turn one queue into another. An unchanged entry is the same object in both. */
export function queueStatements(
  before: PendingChange[],
  after: PendingChange[],
): Statement[] {
  const placeOf = new Map(before.map(({id}, place) => [id, place]));
  let lastPlace = -1;
  const firstMoved = after.findIndex(({id}) => {
    const place = placeOf.get(id) ?? -1;
    const moved = place <= lastPlace;
    lastPlace = place;
    return moved;
  });
  const staying = firstMoved < 0 ? after : after.slice(0, firstMoved);
  const stayingIds = new Set(staying.map(({id}) => id));
  const unchanged = new Set(before);
  return [
    ...remove(before.flatMap(({id}) => (stayingIds.has(id) ? [] : id))),
    ...staying.filter(change => !unchanged.has(change)).map(rewrite),
    ...after.slice(staying.length).map(append),
  ];
}
