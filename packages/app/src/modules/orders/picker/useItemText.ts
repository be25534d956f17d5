import {
  availableQty,
  exact,
  listPriceOf,
  sumOf,
  toQuantity,
  type Decimal,
  type Item,
  type OrderKind,
} from '@erp/domain';
import type {RecordLine} from '@erp/ui';
import {useFormat, useT} from '../../../shared';

export interface ItemText {
  /** One price, or the lowest and the highest. */
  prices(prices: readonly Decimal[]): string;
  available(qty: Decimal): RecordLine;
  priceOf(items: readonly Item[]): string;
  stockOf(items: readonly Item[]): RecordLine;
}

/** How pickers show prices and available stock. */
export function useItemText(kind: OrderKind): ItemText {
  const t = useT('orders');
  const {money, quantity} = useFormat();
  function prices(all: readonly Decimal[]): string {
    const [least = '0', ...rest] = [...new Set(all)].sort((a, b) =>
      exact(a).cmp(b),
    );
    const most = rest.pop();
    return most ? `${money(least)} – ${money(most)}` : money(least);
  }
  const available = (qty: Decimal): RecordLine => ({
    text: exact(qty).eq(0)
      ? t('line.soldOut')
      : t('line.available', {qty: quantity(qty)}),
    tone: exact(qty).gt(0) ? 'success' : 'error',
  });
  return {
    prices,
    available,
    priceOf: items => prices(items.map(item => listPriceOf(item, kind))),
    stockOf: items =>
      available(
        toQuantity(sumOf(items.map(({variant}) => availableQty(variant)))),
      ),
  };
}
