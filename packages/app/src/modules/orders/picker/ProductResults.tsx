import type {ProductSummary} from '@erp/client';
import type {OrderKind} from '@erp/domain';
import {
  Icon,
  RecordCard,
  useRecordHeight,
  VirtualList,
  type VirtualListProps,
} from '@erp/ui';
import {useEffect, useRef, type ReactElement} from 'react';
import type {FlatList} from 'react-native';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import type {ItemPicker} from './useItemPicker';
import {useItemText} from './useItemText';

/** The live products that match the search, with their price and available stock. */
export function ProductResults({
  kind,
  list,
  picker,
  highlighted,
}: {
  kind: OrderKind;
  list: Omit<
    VirtualListProps<ProductSummary>,
    'keyOf' | 'renderItem' | 'empty'
  >;
  picker: ItemPicker;
  /** The one that Enter would take. */
  highlighted: number | undefined;
}): ReactElement {
  const t = useT('orders');
  const itemText = useItemText(kind);
  const {navigate} = useAppNavigation();
  const height = useRecordHeight(2);
  const scroller = useRef<FlatList<ProductSummary>>(null);
  const count = list.items?.length ?? 0;
  useEffect(() => {
    if (highlighted !== undefined && highlighted < count)
      scroller.current?.scrollToIndex({
        index: highlighted,
        viewPosition: 0.5,
        animated: false,
      });
  }, [highlighted, count]);

  return (
    <VirtualList
      {...list}
      ref={scroller}
      testID="product-results"
      keyOf={({product}) => product.id}
      itemHeight={height}
      extraData={highlighted}
      clearFab={false}
      empty={{
        icon: picker.term ? 'magnify' : 'package-variant-closed',
        message: t(picker.term ? 'common:noMatches' : 'editor.noProducts'),
        secondaryAction: {
          label: t('editor.newProduct'),
          icon: 'plus',
          onPress: () => navigate('ProductForm'),
        },
      }}
      renderItem={({product, variantCount, ...figures}, index) => (
        <RecordCard
          height={height}
          title={product.name}
          selected={index === highlighted}
          lines={[
            {
              text: `${itemText.prices(
                kind === 'sales'
                  ? [figures.lowestPrice, figures.highestPrice]
                  : [product.purchasePrice ?? '0'],
              )} · ${product.sku}`,
            },
            itemText.available(figures.available),
          ]}
          badges={[
            variantCount > 1 && {
              label: t('line.variants', {count: variantCount}),
            },
          ]}
          trailing={
            <Icon name="plus-circle-outline" tone="primary" size={26} />
          }
          onPress={() => picker.choose(product.id)}
        />
      )}
    />
  );
}
