import {BOOKED_ORDER_STATUSES, load, type CalendarDate} from '@erp/domain';
import {chunk, orderBy, uniq} from 'es-toolkit';
import {inBatches, type Db, type MemberCall} from '../../platform';

const IDS_AT_ONCE = 500;

/** By variant, the ids of the confirmed sales orders that have it. */
async function unshippedOrders(
  db: Db,
  {workspaceId, records}: MemberCall<unknown>,
): Promise<Map<string | null, string[]>> {
  const confirmed = await db
    .selectFrom('orders')
    .select('id')
    .where('workspace_id', '=', workspaceId)
    .where('unbilled_to', 'is not', null)
    .where('status', '=', 'confirmed')
    .execute();
  const idsOf = new Map<string | null, string[]>();
  for await (const orders of inBatches(records, 'orders', confirmed)) {
    for (const {id, lines} of orders) {
      for (const {variantId} of lines) {
        const ids = idsOf.get(variantId) ?? [];
        ids.push(id);
        idsOf.set(variantId, ids);
      }
    }
  }
  return idsOf;
}

/** Gives the function that finds when any of some variants was last sold. Shipped sales are found by their movements. */
export async function lastSales(
  db: Db,
  call: MemberCall<unknown>,
): Promise<(variantIds: string[]) => Promise<CalendarDate | null>> {
  const {workspaceId, records} = call;
  const unshipped = await unshippedOrders(db, call);
  return async variantIds => {
    const movements = await records.find('movements', 'variantId', variantIds);
    const orderIds = uniq([
      ...variantIds.flatMap(id => unshipped.get(id) ?? []),
      ...movements.flatMap(movement => movement.refId ?? []),
    ]);
    const sales: Array<{id: string; date: CalendarDate | null}> = [];
    for (const ids of chunk(orderIds, IDS_AT_ONCE)) {
      const some = await db
        .selectFrom('orders')
        .select(['id', 'date'])
        .where('workspace_id', '=', workspaceId)
        .where('id', 'in', ids)
        .where('kind', '=', 'sales')
        .where('status', 'in', BOOKED_ORDER_STATUSES)
        .execute();
      sales.push(...some);
    }
    // Goods that were taken back have left their order.
    for (const {id, date} of orderBy(sales, ['date'], ['desc'])) {
      const {lines} = await load(records, 'orders', id);
      if (lines.some(line => variantIds.includes(line.variantId ?? ''))) {
        return date;
      }
    }
    return null;
  };
}
