// Works out each variant's average cost from its stored receipts, and what is incoming.
// Shipped lines keep the cost that they have.
import {
  costAfterMoving,
  exact,
  lotOf,
  toQuantity,
  type Costing,
  type Decimal,
  type Order,
  type Product,
  type StockMovement,
  type Variant,
  type Lot,
} from '@erp/domain';
import {groupBy} from 'es-toolkit';
import {sql, type Kysely} from 'kysely';
import {storedWorkspaces, type Reader} from './stored-records';

interface Trade {
  incomingQty: Decimal;
  /** By the id of each purchase or cancelled sale. */
  lots: Map<string, Lot[]>;
}

async function tradeByVariant(read: Reader): Promise<Map<string, Trade>> {
  const trades = new Map<string, Trade>();
  const condition = sql`(kind = 'purchase' or status = 'cancelled')`;
  for await (const {id, kind, status, lines} of read<Order>(
    'orders',
    condition,
  )) {
    const byVariant = groupBy(lines, line => line.variantId ?? '');
    for (const [variantId, own] of Object.entries(byVariant)) {
      const trade = trades.get(variantId) ?? {
        incomingQty: '0',
        lots: new Map(),
      };
      trades.set(variantId, trade);
      trade.lots.set(
        id,
        own.map(line => lotOf(kind, line, line.qty)),
      );
      for (const {qty} of status === 'confirmed' ? own : []) {
        trade.incomingQty = toQuantity(exact(trade.incomingQty).plus(qty));
      }
    }
  }
  return trades;
}

async function costingOf(
  read: Reader,
  {id, productId}: Variant,
  {lots}: Trade,
): Promise<Costing> {
  let costing: Costing = {averageCost: null};
  for await (const {purchasePrice} of read<Product>(
    'products',
    sql`id = ${productId}`,
  )) {
    const history = read<StockMovement>('movements', sql`variant_id = ${id}`);
    for await (const {reason, refId, qty, balance} of history) {
      if (
        reason === 'purchase' ||
        (reason === 'return' && costing.averageCost)
      ) {
        costing = costAfterMoving(
          {...costing, purchasePrice, onHand: exact(balance).minus(qty)},
          exact(qty).gt(0) ? 'in' : 'out',
          lots.get(refId ?? '') ?? [],
        );
      }
    }
  }
  return costing;
}

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const {read, write} of await storedWorkspaces(db)) {
    for (const [id, trade] of await tradeByVariant(read)) {
      for await (const variant of read<Variant>('variants', sql`id = ${id}`)) {
        await write('variants', {
          ...variant,
          incomingQty: trade.incomingQty,
          ...(await costingOf(read, variant, trade)),
        });
      }
    }
  }
}
