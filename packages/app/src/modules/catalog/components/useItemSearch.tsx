import {itemByCode} from '@erp/client';
import {
  findProduct,
  liveItemsOf,
  type Item,
  type ProductWithVariants,
} from '@erp/domain';
import {useIsWide} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useStore, withRetryToast} from '../../../data';
import {CodeSearchField} from '../../../shared';
import {ProductList} from './list/ProductList';
import {VariantPicker} from './VariantPicker';

/** Finds one item: by its code, archived or not, or by its product and then its variant. */
export function useItemSearch(
  texts: {label: string; noProducts: string},
  onPick: (item: Item) => void,
): {field: ReactElement; isSearching: boolean; results: ReactElement} {
  const store = useStore();
  const wide = useIsWide();
  const [search, setSearch] = useState('');
  const [product, setProduct] = useState<ProductWithVariants>();

  function pick(item: Item): void {
    setSearch('');
    setProduct(undefined);
    onPick(item);
  }

  async function open(productId: string): Promise<void> {
    const chosen = await findProduct(store.local.records, productId);
    const [only, another] = chosen ? liveItemsOf(chosen) : [];
    if (another) setProduct(chosen);
    else if (only) pick(only);
  }

  function take(code: string): void {
    void withRetryToast(async () => {
      const found = await store.read(itemByCode, code.trim());
      if (found) pick(found);
      else setSearch(code);
    });
  }

  return {
    field: (
      <>
        <CodeSearchField
          autoFocus={wide}
          label={texts.label}
          value={search}
          onChangeText={setSearch}
          onSubmit={take}
          onScan={take}
        />
      </>
    ),
    isSearching: search !== '',
    results: (
      <>
        <ProductList
          filter={{search}}
          empty={{message: texts.noProducts}}
          onPress={id => void withRetryToast(() => open(id))}
        />
        {product && (
          <VariantPicker
            product={product}
            onPick={variant => pick({product, variant})}
            onClose={() => setProduct(undefined)}
          />
        )}
      </>
    ),
  };
}
