// 0.1.0 noted that an order was overridden, but not by how much. Such an order accepts
// what is short now, so that it still ships, and any later shortage is asked about.
import {
  accepting,
  exact,
  quantitiesByVariant,
  reservationShortages,
  toQuantity,
  type Order,
  type Variant,
} from '@erp/domain';
import {sql, type Kysely} from 'kysely';
import {storedWorkspaces} from './stored-records';

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const {read, write} of await storedWorkspaces(db)) {
    for await (const order of read<Order>(
      'orders',
      sql`status = 'confirmed'`,
    )) {
      if (!order.overridden || order.overriddenShortages) {
        continue;
      }
      const withoutOrder: Variant[] = [];
      for (const [id, qty] of quantitiesByVariant(order.lines)) {
        for await (const variant of read<Variant>(
          'variants',
          sql`id = ${id}`,
        )) {
          const reservedQty = toQuantity(exact(variant.reservedQty).minus(qty));
          withoutOrder.push({...variant, reservedQty});
        }
      }
      const {acceptedShortages} = accepting(
        reservationShortages(withoutOrder, order.lines),
      );
      await write('orders', {...order, overriddenShortages: acceptedShortages});
    }
  }
}
