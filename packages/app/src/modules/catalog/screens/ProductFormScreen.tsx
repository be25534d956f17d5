import {
  draftCopyOf,
  draftOf,
  editRow,
  type ProductWithVariants,
} from '@erp/domain';
import {EmptyState} from '@erp/ui';
import {useEffect, useState, type ReactElement} from 'react';
import {useStore, useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {useHeader, type Routes, type ScreenProps} from '../../../shell';
import {WithProduct} from '../components/WithProduct';
import {EditorBody} from '../components/editor/EditorBody';
import type {ProductValues} from '../components/editor/ProductFields';
import {SavingFrame} from '../components/editor/SavingFrame';
import {EditorContext, EditorStore} from '../components/editor/store';
import {VariantSheet} from '../components/editor/VariantSheet';

interface EditorProps {
  params: Routes['ProductForm'];
  /** The product to edit or to copy, as it was when the form opened. */
  source?: ProductWithVariants;
}

function Editor({params, source}: EditorProps): ReactElement {
  const t = useT('catalog');
  const {records} = useStore().local;
  const {defaultVat, pricesIncludeVat} = useWorkspace().workspace;
  const [{store, values}] = useState(() => {
    const copied = params.id ? undefined : source;
    const initial: ProductValues = {
      name: copied
        ? t('form.copyName', {name: copied.name})
        : (source?.name ?? ''),
      sku: copied ? '' : (source?.sku ?? ''),
      category: source?.category ?? null,
      brand: source?.brand ?? null,
      unit: source?.unit ?? 'piece',
      vatRate: String(source?.vatRate ?? defaultVat),
      salePrice: source?.salePrice ?? '',
      pricesIncludeVat: source?.pricesIncludeVat ?? pricesIncludeVat,
      purchasePrice: source?.purchasePrice ?? '',
      reorderLevel: String(source?.reorderLevel || ''),
    };
    const draft = copied
      ? draftCopyOf(copied)
      : source
        ? draftOf(source)
        : editRow(draftOf(), 0, {barcode: params.barcode ?? ''});
    return {store: new EditorStore(records, draft, initial), values: initial};
  });
  useEffect(() => store.checkSoon.cancel, [store]);

  return (
    <EditorContext value={store}>
      <SavingFrame initialValues={values}>
        <EditorBody />
        <VariantSheet />
      </SavingFrame>
    </EditorContext>
  );
}

export function ProductFormScreen({
  params,
}: ScreenProps<'ProductForm'>): ReactElement {
  const t = useT('catalog');
  const sourceId = params.id ?? params.copyOf;
  useHeader({title: params.id && t('titles.productEdit')});
  if (!useWorkspace().may('editProducts')) {
    return (
      <EmptyState icon="lock-outline" message={t('common:shell.notAllowed')} />
    );
  }
  return sourceId ? (
    <WithProduct id={sourceId}>
      {source => <Editor key={sourceId} params={params} source={source} />}
    </WithProduct>
  ) : (
    <Editor params={params} />
  );
}
