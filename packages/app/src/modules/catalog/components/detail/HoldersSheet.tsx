import {
  itemName,
  liveVariants,
  variantLabel,
  type ProductWithVariants,
  type Variant,
} from '@erp/domain';
import {Button, ErrorState, ListRow, LoadingState, Sheet, Text} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useFormat, useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {useUnits} from '../useUnits';
import {useStockHolds} from './useStockHolds';

const PAGE = 30;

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
  const units = useUnits();
  const {navigate} = useAppNavigation();
  const [count, setCount] = useState(PAGE);
  const variants = variant ? [variant] : liveVariants(product);
  const {data: holds, loading, error, retry} = useStockHolds(variants);
  const labelOf = (variantId: string): string | undefined => {
    const held = variants.find(each => each.id === variantId);
    return held && !variant
      ? variantLabel({product, variant: held})
      : undefined;
  };

  return (
    <Sheet
      title={t('stock.holders')}
      subtitle={variant ? itemName({product, variant}) : product.name}
      onClose={onClose}
    >
      {loading && <LoadingState />}
      {error && <ErrorState error={error} onRetry={retry} />}
      {holds?.length === 0 && <Text tone="muted">{t('stock.noHolders')}</Text>}
      {holds?.slice(0, count).map(hold => (
        <ListRow
          key={hold.orderId + hold.variantId}
          icon="clipboard-text-outline"
          tone="progress"
          title={[hold.contactName, labelOf(hold.variantId)]
            .filter(Boolean)
            .join(' · ')}
          subtitle={`${hold.number ?? t('stock.unnumbered')} · ${format.date(hold.date)}`}
          value={units.measure(hold.qty, product.unit)}
          onPress={() => {
            onClose();
            navigate('OrderDetail', {id: hold.orderId});
          }}
        />
      ))}
      {holds && holds.length > count && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setCount(count + PAGE)}
        />
      )}
    </Sheet>
  );
}
