import {
  availableQty,
  stockLevelOf,
  type Decimal,
  type Item,
  type StockLevel,
} from '@erp/domain';
import type {BadgeProps, Tone} from '@erp/ui';
import {useFormat, useT} from '../../../shared';

export const STOCK_TONE: Record<StockLevel, Tone> = {
  inStock: 'success',
  low: 'caution',
  out: 'error',
  short: 'error',
};

/** A function that words an available quantity as a badge: "12 available", "Only 2 left". */
export function useStockBadge(): (
  level: StockLevel,
  available: Decimal,
) => BadgeProps {
  const t = useT('catalog');
  const format = useFormat();
  return (level, available) => ({
    tone: STOCK_TONE[level],
    label: t(level === 'low' ? 'stock.lowLeft' : `stock.${level}`, {
      qty: format.quantity(available.replace('-', '')),
    }),
  });
}

export function useItemBadge(): (item: Item) => BadgeProps {
  const badge = useStockBadge();
  return item => badge(stockLevelOf(item), availableQty(item.variant));
}
