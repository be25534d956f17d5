import {itemByCode} from '@erp/client';
import {
  findProduct,
  isLive,
  itemName,
  liveItemsOf,
  MARKETPLACE_NAMES,
  type Item,
  type Marketplace,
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
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useStore, withRetryToast} from '../../../data';
import {useT} from '../../../shared';
import {ProductList, VariantPicker} from '../../catalog';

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
  marketplace,
  sold,
  onMap,
  onClose,
}: {
  marketplace: Marketplace;
  /** The marketplace's name and code for it. */
  sold: string;
  onMap: (variantId: string) => Promise<unknown>;
  onClose: () => void;
}): ReactElement {
  const t = useT('marketplaces');
  const store = useStore();
  const wide = useIsWide();
  const [search, setSearch] = useState('');
  const [product, setProduct] = useState<ProductWithVariants>();
  const [item, setItem] = useState<Item>();
  const name = MARKETPLACE_NAMES[marketplace];

  async function open(productId: string): Promise<void> {
    const chosen = await findProduct(store.local.records, productId);
    const [only, another] = chosen ? liveItemsOf(chosen) : [];
    if (another) setProduct(chosen);
    else setItem(only);
  }

  async function map(chosen: Item): Promise<void> {
    await onMap(chosen.variant.id);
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
            void withRetryToast(async () => {
              const found = await store.read(itemByCode, code);
              if (found && isLive(found)) setItem(found);
            })
          }
        />
      }
    >
      <ProductList
        filter={{search}}
        empty={{message: t('mapping.noProducts')}}
        onPress={id => void withRetryToast(() => open(id))}
      />
    </Sheet>
  );
}
