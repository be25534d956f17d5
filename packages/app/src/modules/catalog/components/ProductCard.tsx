import type {ProductSummary} from '@erp/client';
import {stockLevel} from '@erp/domain';
import {
  RecordCard,
  useRecordHeight,
  type BadgeProps,
  type IconName,
  type ListedCardProps,
} from '@erp/ui';
import {isEqual} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';
import {thumbnailOf} from './photos/Photo';
import {useListedPrice} from './useListedPrice';
import {useStockBadge} from './stock-badges';

interface ProductCardProps extends ListedCardProps {
  summary: ProductSummary;
  /** In a picker. */
  onPick?: (productId: string) => void;
}

export const useProductCardHeight = (): number => useRecordHeight(2);

/** A function that gives a product's badges: its stock, and whether it is archived or has a low variant. */
export function useProductBadges(): (summary: ProductSummary) => {
  stock: BadgeProps;
  status: BadgeProps | false;
} {
  const t = useT('catalog');
  const badgeOf = useStockBadge();
  return ({product, available, isLow}) => {
    // One low variant among many does not make the total low, so each has its own badge.
    const stock = badgeOf(
      stockLevel(available, isLow && product.options.length === 0),
      available,
    );
    const warning: BadgeProps | false = isLow &&
      stock.tone === 'success' && {tone: 'caution', label: t('stock.low')};
    const status: BadgeProps | false = product.archived
      ? {label: t('common:archived')}
      : warning;
    return {stock, status};
  };
}

export const ProductCard = memo(
  ({summary, onPick, ...card}: ProductCardProps): ReactElement => {
    const t = useT('catalog');
    const format = useFormat();
    const listedPrice = useListedPrice();
    const {product, variantCount: count, pending} = summary;
    const hasVariants = product.options.length > 0;

    const {stock, status} = useProductBadges()(summary);
    const photo = thumbnailOf(product, 56);
    // Beside a photo, a range of prices needs the icons' room.
    const ifRoom = (icon: IconName): IconName | undefined =>
      photo ? undefined : icon;
    return (
      <RecordCard
        height={useProductCardHeight()}
        tone={status ? (status.tone ?? 'neutral') : stock.tone}
        testID="product-card"
        leading={photo}
        title={product.name}
        lines={[
          {
            icon: pending ? 'cloud-upload-outline' : ifRoom('pound'),
            text: hasVariants
              ? `${product.sku} · ${t('variantCount', {count, figure: format.quantity(count)})}`
              : product.sku,
          },
          {
            icon: ifRoom('tag-outline'),
            text: listedPrice(summary),
          },
        ]}
        badges={status ? [status, stock] : [stock]}
        onPress={() => onPick?.(product.id)}
        {...card}
      />
    );
  },
  // Each keystroke of a search reads most of the same products again.
  isEqual,
);
