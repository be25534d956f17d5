import {
  availableQty,
  differingPriceOf,
  stockFiguresOf,
  stockLevelOf,
  variantLabel,
  type Item,
  type ProductWithVariants,
  type StockFigures,
  type Variant,
} from '@erp/domain';
import type {Tone} from '@erp/ui';
import {compact, mapValues, maxBy, uniq} from 'es-toolkit';
import {useMemo} from 'react';
import {useFormat, useT} from '../../../../shared';
import {STOCK_TONE} from '../stock-badges';

/** What the grid and the list of a product's variants both take. */
export interface VariantViewProps {
  product: ProductWithVariants;
  variants: Variant[];
  selectedId: string | undefined;
  onSelect: (variant: Variant) => void;
  onShowHolders: (variant: Variant) => void;
}

interface VariantFigures extends StockFigures {
  name: string;
  tone: Tone;
  /** Only where it is not the product's. */
  price: string | undefined;
  /** All of it in one sentence, for screen readers. */
  spoken: string;
}

/** A function that writes a variant's stock for showing. */
export function useVariantFigures(): (item: Item) => VariantFigures {
  const t = useT('catalog');
  const format = useFormat();
  return item => {
    const name = variantLabel(item) || item.product.name;
    const figures = mapValues(stockFiguresOf([item.variant]), format.quantity);
    const own = differingPriceOf(item);
    const price = own && format.money(own);
    return {
      ...figures,
      price,
      name,
      tone: STOCK_TONE[stockLevelOf(item)],
      spoken: compact([t('stock.figures', {name, ...figures}), price]).join(
        ', ',
      ),
    };
  };
}

/** The longest of each figure among the variants, as written: what a column must have room for. */
export function useLongestFigures(variants: Variant[]): StockFigures {
  const {quantity} = useFormat();
  return useMemo(() => {
    const longest = (of: (variant: Variant) => string): string =>
      maxBy(uniq(variants.map(of)).map(quantity), text => text.length) ?? '';
    return {
      onHand: longest(variant => variant.stockQty),
      reserved: longest(variant => variant.reservedQty),
      available: longest(availableQty),
    };
  }, [variants, quantity]);
}
