import {
  addDays,
  bestSellersSchema,
  BOOKED_ORDER_STATUSES,
  costBearingOf,
  COSTED_STATUSES,
  deadStockSchema,
  heldSums,
  load,
  loadItems,
  localMoment,
  RankingTally,
  VariantSales,
  type CalendarDate,
  type Item,
  type Ranking,
  type RecordOf,
  type RecordReader,
} from '@erp/domain';
import {chunk, memoize} from 'es-toolkit';
import {sql} from 'kysely';
import type {InferType} from 'yup';
import {
  inBatches,
  memberRoute,
  takingTurns,
  type Db,
  type MemberCall,
  type Platform,
  type Route,
} from '../../platform';

const ITEMS_PER_READ = 250;

/** The sales orders or customers' returns of some days. Without `to`, those dated ahead count too. */
async function* salesDocuments<Name extends 'orders' | 'returns'>(
  db: Db,
  {workspaceId, records}: MemberCall<unknown>,
  collection: Name,
  statuses: Array<RecordOf<Name>['status']>,
  {from, to = '9999-12-31'}: {from: CalendarDate; to?: CalendarDate},
): AsyncGenerator<RecordOf<Name>> {
  const {rows} = await sql<{id: string}>`
    select id from ${sql.table(collection)}
    where workspace_id = ${workspaceId} and date between ${from} and ${to}
      and kind = 'sales' and status in (${sql.join(statuses)})`.execute(db);
  for await (const documents of inBatches(records, collection, rows)) {
    yield* documents;
  }
}

async function* itemsOf(
  records: RecordReader,
  variantIds: string[],
): AsyncGenerator<Item> {
  const letOthersIn = takingTurns();
  for (const ids of chunk(variantIds, ITEMS_PER_READ)) {
    yield* (await loadItems(records, ids)).values();
    await letOthersIn();
  }
}

async function bestSellers(
  db: Db,
  call: MemberCall<InferType<typeof bestSellersSchema>>,
): Promise<Ranking> {
  const {input, records} = call;
  const orders = salesDocuments(
    db,
    call,
    'orders',
    [...COSTED_STATUSES, 'cancelled'],
    input,
  );
  const returns = salesDocuments(db, call, 'returns', ['issued'], input);
  const sales = new VariantSales();
  for await (const order of orders) {
    sales.add({lines: costBearingOf(order)}, 1);
  }
  for await (const returned of returns) {
    sales.add(returned, -1);
  }
  const tally = new RankingTally(input);
  for await (const item of itemsOf(records, [...sales.byVariant.keys()])) {
    tally.add(item, sales.of(item));
  }
  return tally.ranking();
}

async function unsoldVariantIds(
  db: Db,
  call: MemberCall<unknown>,
  from: CalendarDate,
): Promise<string[]> {
  const held = await db
    .selectFrom('variants')
    .select('id')
    .where('workspace_id', '=', call.workspaceId)
    .where('product_id', 'is not', null)
    .where('stock_milli', '>', 0)
    .orderBy('product_id')
    .execute();
  const unsold = new Set(held.map(({id}) => id));
  const orders = salesDocuments(db, call, 'orders', BOOKED_ORDER_STATUSES, {
    from,
  });
  for await (const {lines} of orders) {
    lines.forEach(line => unsold.delete(line.variantId ?? ''));
  }
  return [...unsold];
}

async function lastSaleOf(
  db: Db,
  workspaceId: string,
  variantIds: string[],
): Promise<CalendarDate | null> {
  const {rows} = await sql<{date: CalendarDate | null}>`
    select max(date) as date from order_variants as sold cross join orders
    where sold.workspace_id = ${workspaceId} and variant_id in (${sql.join(variantIds)})
      and orders.workspace_id = ${workspaceId} and orders.id = sold.order_id
      and kind = 'sales' and status in (${sql.join(BOOKED_ORDER_STATUSES)})`.execute(
    db,
  );
  return rows[0]?.date ?? null;
}

async function deadStock(
  {database: {reader: db}, clock}: Platform,
  call: MemberCall<InferType<typeof deadStockSchema>>,
): Promise<Ranking> {
  const {input, records, workspaceId} = call;
  const {timeZone} = await load(records, 'workspaces', workspaceId);
  const from = addDays(localMoment(clock(), timeZone).date, 1 - input.days);
  const unsold = await unsoldVariantIds(db, call, from);
  const tally = new RankingTally({...input, sort: 'cost'});
  const isNew = memoize(
    (createdAt: string) =>
      localMoment(new Date(createdAt), timeZone).date >= from,
  );
  const unsoldOf = new Map<string, string[]>();
  for await (const item of itemsOf(records, unsold)) {
    const {createdAt} = item.product;
    if (!input.withNew && isNew(createdAt)) continue;
    tally.add(item, heldSums(item));
    const siblings = unsoldOf.get(item.product.id) ?? [];
    siblings.push(item.variant.id);
    unsoldOf.set(item.product.id, siblings);
  }
  const ranking = tally.ranking();
  const letOthersIn = takingTurns();
  for (const row of ranking.rows) {
    const ids = row.variantId
      ? [row.variantId]
      : unsoldOf.get(row.productId ?? '');
    row.lastSoldOn = ids && (await lastSaleOf(db, workspaceId, ids));
    await letOthersIn();
  }
  return ranking;
}

export function rankingRoutes(platform: Platform): Route[] {
  return [
    memberRoute({
      method: 'GET',
      path: '/reports/best-sellers',
      summary:
        'What shipped in a date range, less returns, with its margin: by product, variant, size, colour, category or brand',
      schema: bestSellersSchema,
      handle: call => bestSellers(platform.database.reader, call),
    }),
    memberRoute({
      method: 'GET',
      path: '/reports/dead-stock',
      summary:
        'The stock that has not sold for `days`, by its cost, with the margin that its price would give',
      schema: deadStockSchema,
      handle: call => deadStock(platform, call),
    }),
  ];
}
