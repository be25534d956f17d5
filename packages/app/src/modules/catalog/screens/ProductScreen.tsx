import {
  liveVariants,
  type ProductWithVariants,
  type Variant,
} from '@erp/domain';
import {
  ActionBar,
  BelowFold,
  Button,
  CollapsibleSection,
  Notice,
  ScrollScreen,
} from '@erp/ui';
import {useMemo, useState, type ReactElement} from 'react';
import {useRefresh, useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation, useHeader, type ScreenProps} from '../../../shell';
import {VariantPicker} from '../components/VariantPicker';
import {WithProduct} from '../components/WithProduct';
import {AdjustSheet} from '../components/detail/AdjustSheet';
import {HistorySection} from '../components/detail/HistorySection';
import {HoldersSheet} from '../components/detail/HoldersSheet';
import {ListPricesSection} from '../components/detail/ListPricesSection';
import {ProductDetails} from '../components/detail/ProductDetails';
import {ProductMenu} from '../components/detail/ProductMenu';
import {ProductSummaryCard} from '../components/detail/ProductSummaryCard';
import {RestoreItemSheet} from '../components/RestoreItemSheet';
import {SelectedVariant} from '../components/detail/SelectedVariant';
import {StockList} from '../components/detail/StockList';
import {useSetArchived} from '../components/detail/useSetArchived';
import {VariantsSection} from '../components/detail/VariantsSection';

type OpenSheet = {
  kind: 'menu' | 'holders' | 'adjust' | 'restore';
  variantId?: string;
};

function Product({
  product,
  variantId,
}: {
  product: ProductWithVariants;
  variantId: string | undefined;
}): ReactElement {
  const t = useT('catalog');
  const {navigate, setParams} = useAppNavigation();
  const {may} = useWorkspace();
  const mayEdit = may('editProducts');
  const mayAdjust = may('adjustStock');
  const setArchived = useSetArchived();
  const [sheet, setSheet] = useState<OpenSheet>();
  const live = useMemo(() => liveVariants(product), [product]);
  const archived = product.variants.filter(variant => variant.archived);
  const find = (id: string | undefined): Variant | undefined =>
    product.variants.find(variant => variant.id === id);

  const only = live.length === 1 ? live[0] : undefined;
  const isPlain = product.options.length === 0;
  // The summary already shows all there is to a product's only variant.
  const selected =
    isPlain && only?.id === variantId ? undefined : find(variantId);
  const subject = find(sheet?.variantId);
  const close = (): void => setSheet(undefined);
  const select = (variant: Variant | undefined): void =>
    setParams<'ProductDetail'>({variantId: variant?.id});
  const view = {
    product,
    selectedId: selected?.id,
    onSelect: select,
    onShowHolders: ({id}: Variant) =>
      setSheet({kind: 'holders', variantId: id}),
  };

  useHeader({
    actions: [
      mayEdit && {
        icon: 'dots-vertical',
        label: t('common:more'),
        onPress: () => setSheet({kind: 'menu'}),
      },
    ],
  });

  const buttons = [
    mayEdit && (
      <Button
        key="edit"
        grow
        variant={mayAdjust ? 'outlined' : 'filled'}
        icon={selected?.archived ? undefined : 'pencil-outline'}
        label={t(selected?.archived ? 'common:restore' : 'common:edit')}
        onPress={() =>
          selected?.archived
            ? setSheet({kind: 'restore', variantId})
            : navigate('ProductForm', {id: product.id})
        }
      />
    ),
    mayAdjust && (
      <Button
        key="adjust"
        grow
        icon="plus-minus-variant"
        label={t('adjust.title')}
        onPress={() =>
          setSheet({kind: 'adjust', variantId: (selected ?? only)?.id})
        }
      />
    ),
  ].filter(Boolean);

  return (
    <ScrollScreen
      onRefresh={useRefresh()}
      footer={
        (selected || buttons.length > 0) && (
          <ActionBar
            summary={
              selected && (
                <SelectedVariant
                  item={{product, variant: selected}}
                  onShowHolders={() => view.onShowHolders(selected)}
                  onClose={() => select(undefined)}
                />
              )
            }
          >
            {buttons.length > 0 && buttons}
          </ActionBar>
        )
      }
    >
      {product.archived && (
        <Notice
          tone="neutral"
          icon="archive-outline"
          message={t('detail.archivedNotice')}
          action={
            mayEdit && {
              label: t('common:restore'),
              onPress: () => setArchived(product, false),
            }
          }
        />
      )}
      <ProductSummaryCard
        product={product}
        onShowHolders={() => setSheet({kind: 'holders'})}
      />
      {!isPlain && <VariantsSection {...view} variants={live} />}
      {archived.length > 0 && (
        <CollapsibleSection
          title={t('detail.archivedVariants')}
          icon="archive-outline"
          summary={String(archived.length)}
        >
          <StockList {...view} variants={archived} />
        </CollapsibleSection>
      )}
      <ListPricesSection productId={product.id} />
      <ProductDetails product={product} />
      <HistorySection product={product} variant={selected} onSelect={select} />

      <BelowFold>
        <ProductMenu
          product={product}
          visible={sheet?.kind === 'menu'}
          onClose={close}
        />
      </BelowFold>
      {sheet?.kind === 'holders' && (
        <HoldersSheet product={product} variant={subject} onClose={close} />
      )}
      {sheet?.kind === 'restore' && subject && (
        <RestoreItemSheet item={{product, variant: subject}} onClose={close} />
      )}
      {sheet?.kind === 'adjust' &&
        (subject ? (
          <AdjustSheet item={{product, variant: subject}} onClose={close} />
        ) : (
          <VariantPicker
            product={product}
            onPick={({id}) => setSheet({kind: 'adjust', variantId: id})}
            onClose={close}
          />
        ))}
    </ScrollScreen>
  );
}

export function ProductScreen({
  params,
}: ScreenProps<'ProductDetail'>): ReactElement {
  return (
    <WithProduct id={params.id}>
      {product => (
        <Product
          key={product.id}
          product={product}
          variantId={params.variantId}
        />
      )}
    </WithProduct>
  );
}
