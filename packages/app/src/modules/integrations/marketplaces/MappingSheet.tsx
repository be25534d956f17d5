import {itemByCode, productList} from '@erp/client';
import {
  itemName,
  liveItemsOf,
  MARKETPLACE_NAMES,
  withVariants,
  type ImportedOrder,
  type Item,
  type OrderLine,
  type ProductWithVariants,
} from '@erp/domain';
import {
  Column,
  ConfirmSheet,
  SearchField,
  Sheet,
  showToast,
  Text,
  useIsWide,
  VirtualList,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {usePagedQuery, useRun, useStore, withRetryToast} from '../../../data';
import {useT} from '../../../shared';
import {ProductCard, useProductCardHeight, VariantPicker} from '../../catalog';

function Named({label, name}: {label: string; name: string}): ReactElement {
  return (
    <Column gap="none">
      <Text variant="caption">{label}</Text>
      <Text bold>{name}</Text>
    </Column>
  );
}

/** Search or scan a product, pick its variant, and confirm: the choice also reaches other orders. */
export function MappingSheet({
  order,
  line,
  onClose,
}: {
  order: ImportedOrder;
  line: OrderLine;
  onClose: () => void;
}): ReactElement {
  const t = useT('marketplaces');
  const run = useRun();
  const store = useStore();
  const wide = useIsWide();
  const height = useProductCardHeight();
  const [search, setSearch] = useState('');
  const [product, setProduct] = useState<ProductWithVariants>();
  const [item, setItem] = useState<Item>();
  const products = usePagedQuery(productList, {search});
  const name = MARKETPLACE_NAMES[order.channel];
  const sold = [line.description, line.listing?.sku ?? line.listing?.key].join(
    ' · ',
  );

  async function open(productId: string): Promise<void> {
    const {records} = store.local;
    const [chosen] = await withVariants(
      records,
      await records.get('products', [productId]),
    );
    const [only, another] = chosen ? liveItemsOf(chosen) : [];
    if (another) setProduct(chosen);
    else setItem(only);
  }

  async function map(chosen: Item): Promise<void> {
    await run('mapOrderLine', {
      id: order.id,
      lineId: line.id,
      variantId: chosen.variant.id,
    });
    onClose();
    showToast({
      message: t('mapping.done', {item: itemName(chosen)}),
    });
  }

  if (item) {
    return (
      <ConfirmSheet
        title={t('mapping.confirmTitle')}
        message={t('mapping.remembered', {name})}
        confirmLabel={t('mapping.confirm')}
        cancelLabel={t('common:back')}
        onConfirm={() => withRetryToast(() => map(item))}
        onClose={() => setItem(undefined)}
      >
        <Named label={name} name={sold} />
        <Named
          label={t('mapping.yours')}
          name={`${itemName(item)} · ${item.variant.sku}`}
        />
      </ConfirmSheet>
    );
  }
  if (product) {
    return (
      <VariantPicker
        product={product}
        onPick={variant => setItem({product, variant})}
        onClose={() => setProduct(undefined)}
      />
    );
  }
  return (
    <Sheet
      fill
      title={t('mapping.title')}
      subtitle={sold}
      onClose={onClose}
      header={
        <SearchField
          autoFocus={wide}
          label={t('mapping.search')}
          value={search}
          onChangeText={setSearch}
          onSubmit={code =>
            void withRetryToast(async () =>
              setItem((await store.read(itemByCode, code)) ?? undefined),
            )
          }
        />
      }
    >
      <VirtualList
        {...products}
        keyOf={summary => summary.product.id}
        itemHeight={height}
        clearFab={false}
        empty={{
          icon: 'magnify',
          message: t(search ? 'common:noMatches' : 'mapping.noProducts'),
        }}
        renderItem={summary => (
          <ProductCard
            summary={summary}
            onPress={id => void withRetryToast(() => open(id))}
          />
        )}
      />
    </Sheet>
  );
}
