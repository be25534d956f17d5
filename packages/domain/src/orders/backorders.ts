import type {RecordReader} from '../core';
import type {Order} from './order';

async function chainFrom(
  records: RecordReader,
  order: Order,
  link: 'backorderOf' | 'backorderId',
): Promise<Order[]> {
  const id = order[link];
  const [next] = id ? await records.get('orders', [id]) : [];
  return next ? [next, ...(await chainFrom(records, next, link))] : [];
}

/** The order as it was first placed: its first shipment, then each backorder. */
export async function withBackorders(
  records: RecordReader,
  order: Order,
): Promise<Order[]> {
  const earlier = await chainFrom(records, order, 'backorderOf');
  const later = await chainFrom(records, order, 'backorderId');
  return [...earlier.reverse(), order, ...later];
}

/** The orders that one deposit pays: backorders, and exchanges for goods that were not invoiced yet. */
export async function sharingDeposit(
  records: RecordReader,
  order: Order,
): Promise<Order[]> {
  const found = await withBackorders(records, order);
  for (const {id, exchangeOf, sharesDepositWith = []} of found) {
    const linked = await records.get(
      'orders',
      sharesDepositWith.concat(exchangeOf ?? []),
    );
    for (const other of linked) {
      const shares =
        other.id !== exchangeOf || other.sharesDepositWith?.includes(id);
      if (shares && !found.some(each => each.id === other.id)) {
        found.push(...(await withBackorders(records, other)));
      }
    }
  }
  return found;
}
