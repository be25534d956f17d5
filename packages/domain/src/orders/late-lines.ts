// An edit of an order's lines that a colleague's step has overtaken.
import {
  exact,
  mapById,
  toQuantity,
  type Decimal,
  type DecimalSource,
} from '../core';
import type {Order} from './order';
import {orderObstacle} from './order-states';

interface EditedLine {
  id?: string;
  variantId?: string | null;
  qty?: Decimal;
}

/** The lines that want more than is covered, each with the difference as its quantity. */
export function linesBeyond<Line extends EditedLine>(
  lines: readonly Line[],
  coveredOf: (line: Line) => DecimalSource | undefined,
): Line[] {
  return lines.flatMap(line => {
    const qty = exact(line.qty ?? 0).minus(coveredOf(line) ?? 0);
    return qty.gt(0) ? {...line, qty: toQuantity(qty)} : [];
  });
}

/**
 * `kept` has the goods that moved, at the edited prices, and the services as edited.
 * `extra` is what the edit wants beyond those and beyond what waits on a backorder.
 */
export function splitLateLines<Line extends EditedLine>(
  order: Order,
  lines: {seen: readonly EditedLine[]; edited: Line[]; stored: Line[]},
): {kept: Line[]; extra: Line[]} {
  const [seen, edited, stored] = [
    mapById(lines.seen),
    mapById(lines.edited),
    mapById(lines.stored),
  ];
  const isOpenService = (line: Line): boolean =>
    !line.variantId && !orderObstacle(order, 'editPrices');
  const staying = lines.stored.flatMap(line => {
    const mine = edited.get(line.id);
    const isSame = mine && (mine.variantId ?? '') === (line.variantId ?? '');
    if (isOpenService(line)) {
      return isSame ? mine : [];
    }
    return isSame ? {...mine, qty: line.qty} : line;
  });
  const newServices = lines.edited.filter(
    line => isOpenService(line) && !stored.has(line.id),
  );
  const extra = linesBeyond(
    lines.edited.filter(line => !isOpenService(line)),
    ({id}) => {
      const moved = exact(stored.get(id)?.qty ?? 0);
      const ordered = order.backorderId ? (seen.get(id)?.qty ?? 0) : 0;
      const covered = moved.gt(ordered) ? moved : ordered;
      return order.status === 'cancelled' ? 0 : covered;
    },
  );
  return {kept: [...staying, ...newServices], extra};
}
