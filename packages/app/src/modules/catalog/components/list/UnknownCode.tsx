import {
  findProduct,
  itemName,
  liveVariants,
  variantEdit,
  type ProductWithVariants,
  type Variant,
} from '@erp/domain';
import {
  Button,
  ConfirmSheet,
  SearchField,
  Sheet,
  showToast,
  Text,
  useIsWide,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {showFailure, useRun, useStore, useWorkspace} from '../../../../data';
import {useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {VariantPicker} from '../VariantPicker';
import {ProductList} from './ProductList';

interface UnknownCodeProps {
  code: string;
  onClose: () => void;
}

/** Asks for the product, then for the variant if there are several, and before replacing a barcode. */
function AttachCode({code, onClose}: UnknownCodeProps): ReactElement {
  const t = useT('catalog');
  const run = useRun();
  const {records} = useStore().local;
  const {navigate} = useAppNavigation();
  const wide = useIsWide();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<{
    product: ProductWithVariants;
    variant?: Variant;
  }>();

  async function attach(
    product: ProductWithVariants,
    {id}: Variant,
  ): Promise<void> {
    try {
      await run(
        'updateProduct',
        variantEdit(product, id, {barcode: code}),
        product,
      );
      onClose();
      showToast({tone: 'success', message: t('scan.attached')});
      navigate('ProductDetail', {id: product.id, variantId: id});
    } catch (error) {
      showFailure(error);
    }
  }

  function choose(product: ProductWithVariants, variant?: Variant): void {
    if (variant && !variant.barcode) void attach(product, variant);
    else setChosen({product, variant});
  }

  async function chooseProduct(id: string): Promise<void> {
    const product = await findProduct(records, id);
    if (!product) return;
    const live = liveVariants(product);
    choose(product, live.length === 1 ? live[0] : undefined);
  }

  const {product, variant} = chosen ?? {};
  const back = (): void => setChosen(undefined);
  return (
    <Sheet
      fill
      title={t('scan.chooseProduct')}
      subtitle={code}
      onClose={onClose}
      header={
        <SearchField
          autoFocus={wide}
          label={t('list.search')}
          value={search}
          onChangeText={setSearch}
        />
      }
    >
      <ProductList
        filter={{search}}
        empty={{message: t('list.emptyReadOnly')}}
        onPress={chooseProduct}
      />
      {product && !variant && (
        <VariantPicker
          product={product}
          onPick={picked => choose(product, picked)}
          onClose={back}
        />
      )}
      {product && variant && (
        <ConfirmSheet
          title={t('scan.replaceTitle')}
          message={t('scan.replaceMessage', {
            name: itemName({product, variant}),
            old: variant.barcode,
            code,
          })}
          confirmLabel={t('scan.replace')}
          onClose={back}
          onConfirm={() => attach(product, variant)}
        />
      )}
    </Sheet>
  );
}

/** What to do with a scanned code that no product has. */
export function UnknownCode({code, onClose}: UnknownCodeProps): ReactElement {
  const t = useT('catalog');
  const mayEdit = useWorkspace().may('editProducts');
  const {navigate} = useAppNavigation();
  const [attaching, setAttaching] = useState(false);
  if (attaching) return <AttachCode code={code} onClose={onClose} />;
  return (
    <Sheet title={t('scan.unknown')} onClose={onClose}>
      <Text>{t('scan.unknownMessage', {code})}</Text>
      {mayEdit && (
        <>
          <Button
            icon="plus"
            label={t('scan.create')}
            onPress={() => {
              onClose();
              navigate('ProductForm', {barcode: code});
            }}
          />
          <Button
            variant="outlined"
            icon="link-variant"
            label={t('scan.attach')}
            onPress={() => setAttaching(true)}
          />
        </>
      )}
    </Sheet>
  );
}
