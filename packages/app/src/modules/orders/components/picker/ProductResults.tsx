import {
  offeredItems,
  productList,
  type OrderEditing,
  type ProductSummary,
} from '@erp/client';
import {convertPrice, PLAIN_TERMS, sumOf, toQuantity} from '@erp/domain';
import {Icon, RecordCard, useRecordHeight, VirtualList} from '@erp/ui';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import type {FlatList} from 'react-native';
import {useLocalQuery, usePagedQuery} from '../../../../data';
import {useFormat, useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {thumbnailOf} from '../../../catalog';
import {useEditing, usePricing} from '../editor/useEditing';
import type {ItemPicker} from './useItemPicker';
import {useItemText} from './useItemText';

function ProductResult({
  summary: {product, variantCount, lowestPrice, highestPrice, available},
  editing,
  ...card
}: {
  summary: ProductSummary;
  editing: OrderEditing;
  height: number;
  selected: boolean;
  onPress: () => void;
}): ReactElement {
  const t = useT('orders');
  const {quantity} = useFormat();
  const pricing = usePricing(editing);
  const itemText = useItemText(pricing);
  const onOrder = useEditing(editing, ({entry, items}) => {
    const own = entry.lines.filter(
      line => items.get(line.variantId ?? '')?.product.id === product.id,
    );
    return own.length > 0 && toQuantity(sumOf(own.map(line => line.qty)));
  });
  const isSale = pricing.kind === 'sales';
  const prices = (
    isSale ? [lowestPrice, highestPrice] : [product.purchasePrice ?? '0']
  ).map(price =>
    convertPrice(
      price,
      product.vatRate,
      isSale ? product : PLAIN_TERMS,
      pricing,
    ),
  );
  const list = useEditing(editing, ({terms}) => terms.list);
  const offered = useLocalQuery(
    offeredItems,
    {productId: product.id, list},
    {enabled: !!list},
  ).data;
  const price = list
    ? offered && itemText.priceOf(offered)
    : itemText.prices(prices);
  return (
    <RecordCard
      {...card}
      leading={thumbnailOf(product, 56)}
      title={product.name}
      lines={[
        {text: `${price ?? '…'} · ${product.sku}`},
        itemText.available(available),
      ]}
      badges={[
        variantCount > 1 && {label: t('line.variants', {count: variantCount})},
        onOrder && {
          tone: 'primary',
          label: t('line.onOrder', {qty: quantity(onOrder)}),
        },
      ]}
      trailing={<Icon name="plus-circle-outline" tone="primary" size={26} />}
    />
  );
}

/** The live products that match the search, with their price and available stock. */
export function ProductResults({
  editing,
  countRef,
  picker,
  highlighted,
}: {
  editing: OrderEditing;
  /** Takes the number of products, for the arrow keys. */
  countRef: Ref<number>;
  picker: ItemPicker;
  /** The one that Enter would take. */
  highlighted: number | undefined;
}): ReactElement {
  const t = useT('orders');
  const {navigate} = useAppNavigation();
  const height = useRecordHeight(2);
  const scroller = useRef<FlatList<ProductSummary>>(null);
  const list = usePagedQuery(productList, {search: picker.term});
  const count = list.items?.length ?? 0;
  useImperativeHandle(countRef, () => count, [count]);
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
      renderItem={(summary, index) => (
        <ProductResult
          {...{summary, editing, height}}
          selected={index === highlighted}
          onPress={() => picker.choose(summary.product.id)}
        />
      )}
    />
  );
}
