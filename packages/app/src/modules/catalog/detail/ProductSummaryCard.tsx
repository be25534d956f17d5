import {
  exact,
  isLowOnStock,
  liveVariants,
  priceWithVat,
  salePriceOf,
  stockFiguresOf,
  stockLevel,
  type ProductWithVariants,
} from '@erp/domain';
import {
  Badge,
  Card,
  CollapsibleSection,
  Column,
  KeyValue,
  Row,
  Text,
} from '@erp/ui';
import {useMemo, type ReactElement} from 'react';
import {useIsPending} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {priceRange} from '../components/priceRange';
import {STOCK_TONE} from '../components/StockBadge';
import {StockTiles} from './StockTiles';

interface ProductProps {
  product: ProductWithVariants;
}

export function ProductSummaryCard({
  product,
  onShowHolders,
}: ProductProps & {onShowHolders: () => void}): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const pending = useIsPending(product.id);
  const {figures, isLow, prices} = useMemo(() => {
    const items = liveVariants(product).map(variant => ({product, variant}));
    return {
      figures: stockFiguresOf(liveVariants(product)),
      isLow: items.some(isLowOnStock),
      prices: [...new Set(items.map(salePriceOf))].sort((a, b) =>
        exact(a).cmp(b),
      ),
    };
  }, [product]);
  const isPlain = product.options.length === 0;
  const level = stockLevel(figures.available, isLow && isPlain);
  const {salePrice} = product;

  return (
    <Card>
      <Column gap="none">
        <Text variant="title" heading={2} selectable>
          {product.name}
        </Text>
        <Row wrap>
          <Text variant="caption" selectable>
            {product.sku} · {t(`units.${product.unit}`)}
          </Text>
          {isLow && <Badge tone="caution" label={t('stock.low')} />}
          {product.archived && <Badge label={t('common:archived')} />}
          {pending && <Badge tone="progress" label={t('common:pending')} />}
        </Row>
      </Column>
      <Row wrap align="baseline">
        <Text variant="title">
          {priceRange(
            format,
            prices[0] ?? salePrice,
            prices.at(-1) ?? salePrice,
          )}
        </Text>
        <Text variant="caption">
          {t('detail.withoutVat', {rate: format.percent(product.vatRate)})}
        </Text>
      </Row>
      <StockTiles
        testID="product"
        name={product.name}
        figures={figures}
        tone={STOCK_TONE[level]}
        onShowHolders={onShowHolders}
      />
    </Card>
  );
}

export function ProductDetails({product}: ProductProps): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const {salePrice, purchasePrice, vatRate, options} = product;
  const plain = options.length === 0 ? liveVariants(product)[0] : undefined;
  return (
    <CollapsibleSection
      title={t('detail.details')}
      icon="information-outline"
      initiallyOpen={plain !== undefined}
    >
      <KeyValue label={t('fields.salePrice')} value={format.money(salePrice)} />
      <KeyValue
        label={t('fields.priceWithVat')}
        value={format.money(priceWithVat(salePrice, vatRate))}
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
