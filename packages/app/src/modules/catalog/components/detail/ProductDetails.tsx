import {
  liveVariants,
  otherSalePrice,
  type ProductWithVariants,
} from '@erp/domain';
import {CollapsibleSection, KeyValue} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../../shared';

export function ProductDetails({
  product,
}: {
  product: ProductWithVariants;
}): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const {salePrice, purchasePrice, pricesIncludeVat, options} = product;
  const plain = options.length === 0 ? liveVariants(product)[0] : undefined;
  return (
    <CollapsibleSection
      title={t('detail.details')}
      icon="information-outline"
      initiallyOpen={plain !== undefined}
    >
      <KeyValue label={t('fields.salePrice')} value={format.money(salePrice)} />
      <KeyValue
        label={t(
          pricesIncludeVat ? 'fields.priceWithoutVat' : 'fields.priceWithVat',
        )}
        value={format.money(otherSalePrice(product))}
      />
      <KeyValue
        label={t('fields.purchasePrice')}
        value={purchasePrice === null ? '–' : format.money(purchasePrice)}
      />
      <KeyValue
        label={t('fields.reorderLevel')}
        value={format.quantity(product.reorderLevel)}
      />
      {plain && (
        <KeyValue label={t('fields.barcode')} value={plain.barcode ?? '–'} />
      )}
    </CollapsibleSection>
  );
}
