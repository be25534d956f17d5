import {
  salePriceOf,
  stockFiguresOf,
  stockLevelOf,
  variantLabel,
  type Item,
} from '@erp/domain';
import {Badge, Column, IconButton, Row, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../../shared';
import {thumbnailOf} from '../photos/Photo';
import {STOCK_TONE} from '../stock-badges';
import {StockTiles} from './StockTiles';
import {SupplyFacts} from './SupplyFacts';

interface SelectedVariantProps {
  item: Item;
  onShowHolders: () => void;
  onClose: () => void;
}

/** The tapped or scanned variant, pinned above the buttons that act on it. */
export function SelectedVariant({
  item,
  onShowHolders,
  onClose,
}: SelectedVariantProps): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const {variant} = item;
  const name = variantLabel(item) || item.product.name;
  return (
    <Column gap="sm" testID="selected-variant">
      <Row>
        {thumbnailOf(item.product, 44, variant.options)}
        <Column grow gap="none">
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" selectable numberOfLines={2}>
            {[variant.sku, variant.barcode].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {variant.archived ? (
          <Badge label={t('common:archived')} />
        ) : (
          <Text variant="strong">{format.money(salePriceOf(item))}</Text>
        )}
        <IconButton
          icon="close"
          label={t('detail.deselect')}
          onPress={onClose}
        />
      </Row>
      <StockTiles
        compact
        testID="variant"
        name={name}
        figures={stockFiguresOf([variant])}
        tone={STOCK_TONE[stockLevelOf(item)]}
        onShowHolders={onShowHolders}
      />
      <SupplyFacts variants={[variant]} />
    </Column>
  );
}
