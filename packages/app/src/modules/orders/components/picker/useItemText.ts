import {
  listPriceOf,
  stockFiguresOf,
  stockLevel,
  type Decimal,
  type Item,
  type OrderPricing,
} from '@erp/domain';
import type {RecordLine} from '@erp/ui';
import {useFormat} from '../../../../shared';
import {priceRange, useStockBadge} from '../../../catalog';

interface ItemText {
  /** One price, or the lowest and the highest. */
  prices(prices: readonly Decimal[]): string;
  available(qty: Decimal): RecordLine;
  priceOf(items: readonly Item[]): string;
  stockOf(items: readonly Item[]): RecordLine;
}

/** How pickers show prices and available stock. */
export function useItemText(pricing: OrderPricing): ItemText {
  const format = useFormat();
  const badgeOf = useStockBadge();
  const prices = (all: readonly Decimal[]): string => priceRange(format, all);
  function available(qty: Decimal): RecordLine {
    const {label, tone} = badgeOf(stockLevel(qty, false), qty);
    return {text: label, tone};
  }
  return {
    prices,
    available,
    priceOf: items => prices(items.map(item => listPriceOf(item, pricing))),
    stockOf: items =>
      available(stockFiguresOf(items.map(item => item.variant)).available),
  };
}
