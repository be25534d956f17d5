import {
  exact,
  momentOf,
  numberIn,
  quantitiesByVariant,
  statusAfterPaying,
  sumOf,
  type Decimal,
  type Invoice,
  type OpenItem,
  type SeriesNotes,
  type StockMovement,
  type Variant,
  type Workspace,
} from '@erp/domain';
import {parseRows, TABLE_OF} from '@erp/store';
import {sql} from 'kysely';
import {needsMigration} from '../platform/database/migrate';
import type {Database} from '../platform/database/tables';
import {accountFaults} from './account-faults';
import {inSnapshot, type Snapshot} from './snapshot';
import {returnFaults} from './return-faults';
import {type Faults, type Records} from './faults';

class Tally {
  private readonly sums = new Map<string, Decimal>();

  add(id: string, qty: Decimal): void {
    this.sums.set(id, exact(this.of(id)).plus(qty).toFixed());
  }

  of(id: string): Decimal {
    return this.sums.get(id) ?? '0';
  }
}

async function* stockFaults(records: Records): Faults {
  const moved = new Tally();
  const ordered = new Tally();
  const awaited = new Tally();
  for await (const {variantId, qty} of records('movements')) {
    moved.add(variantId, qty);
  }
  for await (const {kind, status, lines} of records('orders')) {
    if (status === 'confirmed') {
      const tally = kind === 'sales' ? ordered : awaited;
      lines.forEach(
        ({variantId, qty}) => variantId && tally.add(variantId, qty),
      );
    }
  }
  for await (const variant of records('variants')) {
    const {id, sku, stockQty, reservedQty, incomingQty} = variant;
    if (!exact(incomingQty).eq(awaited.of(id))) {
      yield `${sku} has ${incomingQty} incoming, but confirmed purchases bring ${awaited.of(id)}`;
    }
    if (!exact(stockQty).eq(moved.of(id))) {
      yield `${sku} has ${stockQty} in stock, but its movements add up to ${moved.of(id)}`;
    }
    if (!exact(reservedQty).eq(ordered.of(id))) {
      yield `${sku} has ${reservedQty} reserved, but confirmed orders hold ${ordered.of(id)}`;
    }
  }
}

/** Counted stock is its latest count plus what moved after it. */
async function* countFaults(records: Records): Faults {
  const counted = new Map<string, Variant>();
  for await (const variant of records('variants')) {
    if (variant.countedAt) {
      counted.set(variant.id, variant);
    }
  }
  const counts = new Map<string, StockMovement>();
  const movedSince = new Tally();
  for await (const movement of counted.size > 0 ? records('movements') : []) {
    const {variantId, countedQty, qty} = movement;
    const countedAt = counted.get(variantId)?.countedAt;
    if (countedAt && !movement.opening && momentOf(movement) > countedAt) {
      movedSince.add(variantId, qty);
    } else if (countedQty && momentOf(movement) === countedAt) {
      // Of two counts of one moment, the one that arrived last stands.
      if (movement.createdAt >= (counts.get(variantId)?.createdAt ?? '')) {
        counts.set(variantId, movement);
      }
    }
  }
  for (const {id, sku, stockQty} of counted.values()) {
    const [count = '0', moved] = [
      counts.get(id)?.countedQty,
      movedSince.of(id),
    ];
    if (!exact(count).plus(moved).eq(stockQty)) {
      yield `${sku} has ${stockQty} in stock, but was counted as ${count} and has moved by ${moved} since`;
    }
  }
}

async function* overrideFaults(records: Records): Faults {
  for await (const order of records('orders')) {
    const {number, status, lines, overriddenShortages} = order;
    if (status === 'confirmed' && overriddenShortages) {
      const ordered = quantitiesByVariant(lines);
      if (
        overriddenShortages.some(({variantId, qty}) =>
          exact(qty).gt(ordered.get(variantId) ?? 0),
        )
      ) {
        yield `${number} has an accepted shortage of more than it orders`;
      }
    }
  }
}

function* paymentFaults(invoice: Invoice): Generator<string> {
  const {status, grandTotal, paidAmount, payments} = invoice;
  const name = invoice.number ?? `The draft invoice of ${invoice.orderNumber}`;
  const paid = sumOf(
    payments.filter(each => !each.voidedAt).map(each => each.amount),
  );
  if (!paid.eq(paidAmount)) {
    yield `${name} shows ${paidAmount} paid, but its payments add up to ${paid.toFixed(2)}`;
  }
  if (paid.gt(grandTotal)) {
    yield `${name} is overpaid: ${paid.toFixed(2)} of ${grandTotal}`;
  }
  const fitsStatus =
    status === 'draft' || status === 'cancelled'
      ? paid.eq(0)
      : status === statusAfterPaying(grandTotal, paidAmount);
  if (!fitsStatus) {
    yield `${name} is ${status} with ${paidAmount} of ${grandTotal} paid`;
  }
}

/** Each series must hold every count from 1 to its counter exactly once, but for its noted gaps. */
function* numberFaults(
  numbers: string[],
  counters: Record<string, number>,
  gaps: Map<string, SeriesNotes['gaps']>,
): Generator<string> {
  const uses = new Map<string, number>();
  numbers.forEach(number => uses.set(number, (uses.get(number) ?? 0) + 1));
  for (const [series, last] of Object.entries(counters)) {
    for (
      let count = 1;
      /^P?INV-\d{4}$/.test(series) && count <= last;
      count++
    ) {
      const gap = gaps.get(series)?.find(({from}) => from === count);
      if (gap) {
        count = gap.to;
        continue;
      }
      const number = numberIn(series, count);
      const times = uses.get(number) ?? 0;
      if (times !== 1) {
        yield times === 0
          ? `${number} is missing`
          : `${number} is on ${times} invoices`;
      }
      uses.delete(number);
    }
  }
  for (const number of uses.keys()) {
    yield `${number} is past the counter of its series or in a gap, and would be given again`;
  }
}

async function* invoiceFaults(
  records: Records,
  counters: Record<string, number>,
): Faults {
  const numbers: string[] = [];
  const liveByOrder = new Tally();
  for await (const invoice of records('invoices')) {
    yield* paymentFaults(invoice);
    if (invoice.number) {
      numbers.push(invoice.number);
    }
    if (invoice.status !== 'cancelled') {
      liveByOrder.add(invoice.orderId, '1');
    }
  }
  const gaps = new Map<string, SeriesNotes['gaps']>();
  for await (const notes of records('seriesNotes')) {
    gaps.set(notes.id, notes.gaps);
  }
  yield* numberFaults(numbers, counters, gaps);
  for await (const {id, number, status} of records('orders')) {
    if (liveByOrder.of(id) !== (status === 'invoiced' ? '1' : '0')) {
      yield `${number} is ${status}, and has ${liveByOrder.of(id)} live invoices`;
    }
  }
}

async function* accountRecords(records: Records): AsyncGenerator<OpenItem> {
  yield* records('invoices');
  yield* records('accountEntries');
}

function recordsOf(snapshot: Snapshot, workspaceId: string): Records {
  return async function* (collection) {
    const query = sql<{
      data: string | null;
    }>`select data from ${sql.table(TABLE_OF[collection])} where workspace_id = ${workspaceId}`;
    for await (const rows of snapshot.batches(query)) {
      yield* parseRows(collection, rows);
    }
  };
}

async function fileFaults({kind, db}: Snapshot): Promise<string[]> {
  if (kind !== 'sqlite') {
    return [];
  }
  const {rows} = await sql<{
    integrity_check: string;
  }>`pragma integrity_check`.execute(db);
  return rows
    .filter(row => row.integrity_check !== 'ok')
    .map(row => `The database file is damaged: ${row.integrity_check}`);
}

/** Verifies the identities that every write must keep. It only reads, so servers may go on running. */
export async function checkBooks(
  database: Database,
): Promise<{workspaces: number; faults: string[]}> {
  if (await needsMigration(database)) {
    throw new Error(
      'An earlier release stored this data. Start the server once, which backs it up and updates it, and then check.',
    );
  }
  return inSnapshot(database, async snapshot => {
    const faults = await fileFaults(snapshot);
    const workspaces = await snapshot.db
      .selectFrom('workspace_heads')
      .innerJoin(
        'workspaces',
        'workspaces.workspace_id',
        'workspace_heads.workspace_id',
      )
      .select(['data', 'counts'])
      .execute();
    for (const {data, counts} of workspaces) {
      const {id, name} = JSON.parse(data as string) as Workspace;
      const records = recordsOf(snapshot, id);
      for (const found of [
        stockFaults(records),
        countFaults(records),
        overrideFaults(records),
        accountFaults(accountRecords(records)),
        returnFaults(records),
        invoiceFaults(records, JSON.parse(counts)),
      ]) {
        for await (const fault of found) {
          faults.push(`${name}: ${fault}`);
        }
      }
    }
    return {workspaces: workspaces.length, faults};
  });
}
