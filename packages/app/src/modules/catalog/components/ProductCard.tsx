import type {ProductSummary} from '@erp/client';
import {stockLevel} from '@erp/domain';
import {RecordCard, useRecordHeight, type BadgeProps} from '@erp/ui';
import {isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useIsPending} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {priceRange} from './priceRange';
import {useStockBadge} from './stock-badges';

interface ProductCardProps {
  summary: ProductSummary;
  selected?: boolean;
  onPress: (productId: string) => void;
}

export const useProductCardHeight = (): number => useRecordHeight(2);

export const ProductCard = memo(
  ({summary, selected, onPress}: ProductCardProps): ReactElement => {
    const t = useT('catalog');
    const format = useFormat();
    const badgeOf = useStockBadge();
    const {product, variantCount: count, available, isLow} = summary;
    const hasVariants = product.options.length > 0;
    const pending = useIsPending(product.id);

    // One low variant among many does not make the total low, so each has its own badge.
    const stock = badgeOf(
      stockLevel(available, isLow && !hasVariants),
      available,
    );
    const warning: BadgeProps | false = isLow &&
      stock.tone === 'success' && {tone: 'caution', label: t('stock.low')};
    const status: BadgeProps | false = product.archived
      ? {label: t('common:archived')}
      : warning;

    return (
      <RecordCard
        height={useProductCardHeight()}
        tone={status ? (status.tone ?? 'neutral') : stock.tone}
        selected={selected}
        testID="product-card"
        title={product.name}
        lines={[
          {
            icon: pending ? 'cloud-upload-outline' : 'pound',
            text: hasVariants
              ? `${product.sku} · ${t('variantCount', {count, figure: format.quantity(count)})}`
              : product.sku,
          },
          {
            icon: 'tag-outline',
            text: priceRange(format, [
              summary.lowestPrice,
              summary.highestPrice,
            ]),
          },
        ]}
        badges={status ? [status, stock] : [stock]}
        onPress={() => onPress(product.id)}
      />
    );
  },
  // Each keystroke of a search reads most of the same products again.
  isEqual,
);
