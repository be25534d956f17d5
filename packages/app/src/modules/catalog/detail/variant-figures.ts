import {
  stockFiguresOf,
  stockLevelOf,
  variantLabel,
  type Item,
  type ProductWithVariants,
  type StockFigures,
  type Variant,
} from '@erp/domain';
import type {Tone} from '@erp/ui';
import {mapValues} from 'es-toolkit';
import {useFormat, useT} from '../../../shared';
import {STOCK_TONE} from '../components/StockBadge';

/** What the grid and the list of a product's variants both take. */
export interface VariantViewProps {
  product: ProductWithVariants;
  variants: Variant[];
  selectedId: string | undefined;
  onSelect: (variant: Variant) => void;
  onShowHolders: (variant: Variant) => void;
}

export interface VariantFigures extends StockFigures {
  name: string;
  tone: Tone;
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
    return {
      ...figures,
      name,
      tone: STOCK_TONE[stockLevelOf(item)],
      spoken: t('stock.figures', {name, ...figures}),
    };
  };
}
