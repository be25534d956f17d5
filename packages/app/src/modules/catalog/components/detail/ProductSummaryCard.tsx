import {
  isLowOnStock,
  liveItemsOf,
  liveVariants,
  salePriceOf,
  stockFiguresOf,
  stockLevel,
  type ProductWithVariants,
} from '@erp/domain';
import {Badge, Card, Column, Row, Text} from '@erp/ui';
import {useMemo, type ReactElement} from 'react';
import {useIsPending} from '../../../../data';
import {useFormat, useT} from '../../../../shared';
import {AddPhotoButton} from '../photos/AddPhotoButton';
import {PhotoStrip} from '../photos/PhotoStrip';
import {priceRange} from '../priceRange';
import {STOCK_TONE} from '../stock-badges';
import {StockTiles} from './StockTiles';
import {SupplyFacts} from './SupplyFacts';

export function ProductSummaryCard({
  product,
  onShowHolders,
}: {
  product: ProductWithVariants;
  onShowHolders: () => void;
}): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const pending = useIsPending(product.id);
  const {figures, isLow, prices} = useMemo(() => {
    const items = liveItemsOf(product);
    return {
      figures: stockFiguresOf(liveVariants(product)),
      isLow: items.some(isLowOnStock),
      prices: items.map(salePriceOf),
    };
  }, [product]);
  const isPlain = product.options.length === 0;
  const level = stockLevel(figures.available, isLow && isPlain);

  return (
    <Card>
      <Row align="flex-start">
        <Column grow gap="none">
          <Text variant="title" heading={2} selectable>
            {product.name}
          </Text>
          <Row wrap>
            <Text variant="caption" selectable>
              {[
                product.sku,
                t(`units.${product.unit}`),
                product.category,
                product.brand,
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            {isLow && <Badge tone="caution" label={t('stock.low')} />}
            {product.archived && <Badge label={t('common:archived')} />}
            {pending && <Badge tone="progress" label={t('common:pending')} />}
          </Row>
        </Column>
        <AddPhotoButton product={product} />
      </Row>
      <Row wrap align="baseline">
        <Text variant="title">
          {priceRange(format, prices.length > 0 ? prices : [product.salePrice])}
        </Text>
        <Text variant="caption">
          {t(
            product.pricesIncludeVat ? 'detail.withVat' : 'detail.withoutVat',
            {rate: format.percent(product.vatRate)},
          )}
        </Text>
      </Row>
      <StockTiles
        testID="product"
        name={product.name}
        figures={figures}
        tone={STOCK_TONE[level]}
        onShowHolders={onShowHolders}
      />
      <SupplyFacts variants={liveVariants(product)} />
      <PhotoStrip product={product} />
    </Card>
  );
}
