import {
  availableQty,
  exact,
  hasOwnPrice,
  listPriceOf,
  readQuantity,
  toQuantity,
  sharedOptions,
  variantLabel,
  type AssortmentRow,
  type Item,
  type OrderPricing,
} from '@erp/domain';
import {
  Chip,
  Column,
  figureWidth,
  makeStyles,
  Row,
  size,
  space,
  Text,
} from '@erp/ui';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {DecimalField, useFormat, useT} from '../../../../shared';
import {thumbnailOf} from '../../../catalog';
import {useItemText} from './useItemText';

/** What each cell holds, by variant id. */
export type Cells = Readonly<Record<string, string>>;

const CELLS_THAT_FIT = 6;
const WIDEST_TITLE = 160;

interface GridProps {
  pricing: OrderPricing;
  onChange: (changed: Cells) => void;
  onSubmit: () => void;
}

const cellPrice = (
  item: Item | undefined,
  pricing: OrderPricing,
): string | undefined =>
  item &&
  pricing.kind === 'sales' &&
  hasOwnPrice(pricing.offers?.get(item.variant.id) ?? item)
    ? listPriceOf(item, pricing)
    : undefined;

export const raisedBy = (qty: string, text = ''): string =>
  toQuantity(exact(readQuantity(text).qty).plus(qty));

const Cell = memo(function MemoCell({
  item,
  text,
  autoFocus,
  pricing,
  onChange,
  onSubmit,
}: GridProps & {item: Item; text: string; autoFocus: boolean}): ReactElement {
  const styles = useStyles();
  const {quantity, money} = useFormat();
  const {qty, fault} = readQuantity(text, item.product.unit);
  const price = cellPrice(item, pricing);
  const available = availableQty(item.variant);
  const short =
    pricing.kind === 'sales' &&
    (exact(qty).gt(available) || exact(available).lte(0));
  return (
    <>
      <DecimalField
        hideLabel
        autoFocus={autoFocus}
        label={variantLabel(item)}
        value={text}
        blurOnSubmit={false}
        onChange={next => onChange({[item.variant.id]: next})}
        onSubmitEditing={onSubmit}
        inputStyle={styles.figure}
        boxStyle={fault ? styles.faulty : qty !== '0' && styles.filled}
        {...{'aria-invalid': Boolean(fault)}}
      />
      <Text variant="small" align="center" tone={short ? 'error' : 'muted'}>
        {quantity(available)}
      </Text>
      {price && (
        <Text testID="cell-price" variant="small" align="center" bold>
          {money(price)}
        </Text>
      )}
    </>
  );
});

/** One colour of the grid, with a cell for each size. */
export function AssortmentRowView({
  row,
  cells,
  autoFocus,
  ...grid
}: GridProps & {
  row: AssortmentRow;
  cells: Cells;
  autoFocus: boolean;
}): ReactElement {
  const t = useT('orders');
  const styles = useStyles();
  const itemText = useItemText(grid.pricing);
  const items = row.cells.flatMap(cell => cell.item ?? []);
  const {quantity, money} = useFormat();
  const needed = Math.max(
    ...items
      .flatMap(item => cellPrice(item, grid.pricing) ?? [])
      .map(price => figureWidth(money(price), 12)),
    size.target,
    ...row.cells.flatMap(({value, item}) => [
      Math.min(figureWidth(value, 12), WIDEST_TITLE),
      item ? figureWidth(quantity(availableQty(item.variant)), 12) : 0,
      figureWidth(cells[item?.variant.id ?? ''] ?? '') + space.md,
    ]),
  );
  const sizing =
    row.cells.length <= CELLS_THAT_FIT
      ? {width: needed, flexGrow: 1, maxWidth: Math.max(needed, 88)}
      : {width: Math.max(needed, 56)};
  function addOneOfEach(): void {
    const raised = items.map(({variant: {id}}) => [
      id,
      raisedBy('1', cells[id]),
    ]);
    grid.onChange(Object.fromEntries(raised));
  }
  return (
    <Column gap="none">
      <Row>
        {items[0] && thumbnailOf(items[0].product, 40, sharedOptions(items))}
        {row.title !== '' && (
          <Text variant="strong" numberOfLines={1} style={styles.title}>
            {row.title}
          </Text>
        )}
        <Text variant="caption" numberOfLines={1} style={styles.price}>
          {itemText.priceOf(items)}
        </Text>
        <Chip
          label="+1"
          aria-label={
            row.title
              ? t('variants.fillLine', {value: row.title})
              : t('variants.fill')
          }
          tabIndex={-1}
          onPress={addOneOfEach}
        />
      </Row>
      <Row wrap gap="xs" align="flex-start">
        {row.cells.map(({value, item}) => (
          <View key={value} style={[styles.cell, sizing]}>
            <Text aria-hidden variant="small" align="center" numberOfLines={1}>
              {value}
            </Text>
            {item ? (
              <Cell
                {...grid}
                item={item}
                text={cells[item.variant.id] ?? ''}
                autoFocus={autoFocus && item === items[0]}
              />
            ) : (
              <View style={styles.gap} />
            )}
          </View>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(palette => ({
  title: {flexShrink: 1},
  price: {flexGrow: 1},
  cell: {gap: 2},
  gap: {height: 46, borderRadius: 7, backgroundColor: palette.sunken},
  figure: {paddingHorizontal: space.xs, textAlign: 'center', fontWeight: '700'},
  filled: {
    borderColor: palette.tones.primary.solid,
    backgroundColor: palette.tones.primary.tint,
  },
  faulty: {borderColor: palette.tones.error.solid},
}));
