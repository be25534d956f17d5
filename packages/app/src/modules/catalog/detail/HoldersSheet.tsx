import type {StockHold} from '@erp/client';
import {
  itemName,
  liveVariants,
  variantLabel,
  type ProductWithVariants,
  type Variant,
} from '@erp/domain';
import {RecordCard, Sheet, useRecordHeight, VirtualList} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useStockHolds} from './useStockHolds';

interface HoldersSheetProps {
  product: ProductWithVariants;
  /** Without one, the whole product's. */
  variant: Variant | undefined;
  onClose: () => void;
}

/** The confirmed orders behind a reserved figure, oldest first. */
export function HoldersSheet({
  product,
  variant,
  onClose,
}: HoldersSheetProps): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const height = useRecordHeight(2);
  const {navigate} = useAppNavigation();
  const variants = variant ? [variant] : liveVariants(product);
  const {data, error, retry} = useStockHolds(variants);
  const labelOf = (hold: StockHold): string => {
    const held = variants.find(each => each.id === hold.variantId);
    return (held && variantLabel({product, variant: held})) || product.name;
  };

  return (
    <Sheet
      fill
      title={t('stock.holders')}
      subtitle={variant ? itemName({product, variant}) : product.name}
      onClose={onClose}
    >
      <VirtualList
        items={data}
        error={error}
        onRetry={retry}
        keyOf={hold => hold.orderId + hold.variantId}
        itemHeight={height}
        clearFab={false}
        empty={{message: t('stock.noHolders')}}
        renderItem={hold => (
          <RecordCard
            height={height}
            tone="progress"
            title={hold.contactName}
            amount={`${format.quantity(hold.qty)} ${t(`shortUnits.${product.unit}`)}`}
            lines={[
              {
                icon: 'clipboard-text-outline',
                text: `${hold.number ?? t('stock.unnumbered')} · ${format.date(hold.date)}`,
              },
              {icon: 'tag-outline', text: labelOf(hold)},
            ]}
            onPress={() => {
              onClose();
              navigate('OrderDetail', {id: hold.orderId});
            }}
          />
        )}
      />
    </Sheet>
  );
}
