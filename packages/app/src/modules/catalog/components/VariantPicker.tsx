import {
  liveVariants,
  searchKey,
  variantLabel,
  withShortBarcodes,
  type ProductWithVariants,
  type Variant,
} from '@erp/domain';
import {
  RecordCard,
  SearchField,
  Sheet,
  useIsWide,
  useRecordHeight,
  VirtualList,
} from '@erp/ui';
import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useT} from '../../../shared';
import {thumbnailOf} from './photos/Photo';
import {useItemBadge} from './stock-badges';

interface VariantPickerProps {
  product: ProductWithVariants;
  onPick: (variant: Variant) => void;
  onClose: () => void;
}

/** One product's live variants. Enter takes the only match, so a scanned code picks its variant. */
export function VariantPicker({
  product,
  onPick,
  onClose,
}: VariantPickerProps): ReactElement {
  const t = useT('catalog');
  const badgeOf = useItemBadge();
  const wide = useIsWide();
  const height = useRecordHeight(1);
  const [search, setSearch] = useState('');
  const entries = useMemo(
    () =>
      liveVariants(product).map(variant => {
        const label = variantLabel({product, variant}) || product.name;
        const text = searchKey(
          `${label} ${variant.sku} ${variant.barcode ?? ''}`,
        );
        return {variant, label, text};
      }),
    [product],
  );
  const matching = (typed: string): typeof entries => {
    const words = searchKey(withShortBarcodes(typed)).split(/\s+/);
    return entries.filter(({text}) => words.every(w => text.includes(w)));
  };

  return (
    <Sheet
      fill
      title={t('picker.title')}
      subtitle={product.name}
      onClose={onClose}
      header={
        <SearchField
          autoFocus={wide}
          label={t('picker.search')}
          value={search}
          onChangeText={setSearch}
          onSubmit={typed => {
            const [only, another] = matching(typed);
            if (only && !another) onPick(only.variant);
          }}
        />
      }
    >
      <VirtualList
        items={matching(useDeferredValue(search))}
        keyOf={({variant}) => variant.id}
        itemHeight={height}
        clearFab={false}
        empty={{icon: 'magnify', message: t('common:noMatches')}}
        renderItem={({variant, label}) => (
          <RecordCard
            height={height}
            leading={thumbnailOf(product, 44, variant.options)}
            title={label}
            lines={[{icon: 'barcode', text: variant.barcode ?? variant.sku}]}
            badges={[badgeOf({product, variant})]}
            onPress={() => onPick(variant)}
          />
        )}
      />
    </Sheet>
  );
}
