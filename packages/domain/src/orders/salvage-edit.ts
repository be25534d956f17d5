import {exact, toQuantity, type Salvage} from '../core';
import type {Order} from './order';
import {toLineInput, type OrderLineInput} from './order-lines';
import {orderObstacle} from './order-states';

const REST_TITLE = {
  en: 'Put the extra goods on a new draft order',
  tr: 'Fazladan ürünleri yeni bir taslak siparişe ekle',
};

/** What the edited lines want beyond the goods that have moved or wait on a backorder. */
function linesBeyond(
  lines: OrderLineInput[],
  current: Order,
  seen: Order,
): OrderLineInput[] {
  const byId = (order: Order): Map<string | undefined, OrderLineInput> =>
    new Map(order.lines.map(line => [line.id, toLineInput(line)]));
  const [stored, before] = [byId(current), byId(seen)];
  return lines.flatMap(({id, ...edits}) => {
    const line = {...stored.get(id), ...edits, id: undefined};
    const moved = exact(stored.get(id)?.qty ?? 0);
    const ordered = current.backorderId ? (before.get(id)?.qty ?? 0) : 0;
    const covered = moved.gt(ordered) ? moved : ordered;
    const extra = exact(line.qty ?? 0).minus(
      current.status === 'cancelled' ? 0 : covered,
    );
    return extra.gt(0) ? {...line, qty: toQuantity(extra)} : [];
  });
}

/** Splits an edit that a colleague's step has overtaken. Moved goods stay as they are, and their prices can change. */
export function salvageOrderEdit<Input extends {lines?: OrderLineInput[]}>(
  input: Input,
  current: Order,
  seen: Order,
): Salvage<Input> {
  if (!orderObstacle(current, 'edit')) {
    return {savable: input, rest: null};
  }
  const mine = new Map(input.lines?.map(line => [line.id, line]));
  const lines =
    input.lines &&
    current.lines.map(toLineInput).map(line => {
      const {variantId = line.variantId, ...edits} = mine.get(line.id) ?? {};
      return variantId === line.variantId
        ? {...line, ...edits, qty: line.qty}
        : line;
    });
  const extra = linesBeyond(input.lines ?? [], current, seen);
  const {kind, contactId, note} = {...current, ...input};
  const newOrder = {kind, contactId, note, lines: extra};
  return {
    savable: orderObstacle(current, 'editPrices') ? null : {...input, lines},
    rest: extra.length > 0 ? {title: REST_TITLE, input: newOrder} : null,
  };
}
