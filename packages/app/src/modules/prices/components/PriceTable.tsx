import {
  priceTable,
  variantPriceRows,
  type PricedProduct,
  type ProductFilter,
} from '@erp/client';
import {
  priceableName,
  priceTargetOf,
  standardPriceOf,
  variantLabel,
  type Priceable,
  type PriceList,
} from '@erp/domain';
import {
  Column,
  Icon,
  makeStyles,
  Row,
  size,
  space,
  Text,
  Touchable,
  useIsWide,
  VirtualList,
  type EmptyStateProps,
} from '@erp/ui';
import {compact, groupBy, xor} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {View, type TextInput} from 'react-native';
import {
  useLocalQuery,
  usePagedQuery,
  useRun,
  useWorkspace,
} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {PriceCell} from './PriceCell';

type TableRow = Priceable & Partial<PricedProduct> & {followsProduct?: boolean};

const keyOf = ({product, variant}: TableRow): string =>
  product.id + (variant?.id ?? '');

function RowName({
  row,
  standard,
}: {
  row: TableRow;
  standard: string | false;
}): ReactElement {
  const t = useT('prices');
  const {
    product,
    variant,
    variantCount: count = 0,
    pricedVariants: priced,
  } = row;
  const hasVariants = !variant && product.options.length > 0;
  return (
    <Column grow gap="none">
      <Text bold={!variant} numberOfLines={2}>
        {(variant && variantLabel({product, variant})) || product.name}
      </Text>
      <Text variant="caption">
        {compact([
          (variant ?? product).sku,
          standard,
          priced
            ? t('table.pricedVariants', {count: priced})
            : hasVariants && t('table.variants', {count}),
        ]).join(' · ')}
      </Text>
    </Column>
  );
}

/** Every product with its price in the list. One with options opens to its variants. */
export function PriceTable({
  list,
  filter,
  empty,
}: {
  list: PriceList;
  filter: ProductFilter;
  empty: EmptyStateProps;
}): ReactElement {
  const t = useT('prices');
  const {money} = useFormat();
  const styles = useStyles();
  const wide = useIsWide();
  const run = useRun();
  const mayEdit = useWorkspace().may('editProducts');
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  const [productIds, setOpened] = useState<string[]>([]);
  const priceListId = list.id;
  const page = usePagedQuery(priceTable, {...filter, priceListId});
  const {data: opened = []} = useLocalQuery(
    variantPriceRows,
    {priceListId, productIds},
    {keepPrevious: true},
  );
  const variantsOf = groupBy(opened, row => row.product.id);
  const rows = page.items?.flatMap((row): TableRow[] => [
    row,
    ...(variantsOf[row.product.id] ?? []).map(each => ({
      ...each,
      followsProduct: !!row.listPrice,
    })),
  ]);

  function renderRow(row: TableRow, at: number): ReactElement {
    const {product, variant, listPrice, pricedVariants} = row;
    const isOpen = productIds.includes(product.id);
    const standard = money(standardPriceOf(row, list));
    const name = <RowName row={row} standard={!wide && standard} />;
    const next = rows?.[at + 1];
    return (
      <Row grow style={styles.row} testID="price-row">
        {!variant && (product.options.length > 0 || pricedVariants) ? (
          <Touchable
            aria-expanded={isOpen}
            style={styles.opener}
            onPress={() => setOpened(xor(productIds, [product.id]))}
          >
            <Icon
              name={isOpen ? 'chevron-down' : 'chevron-right'}
              size={INDENT}
            />
            {name}
          </Touchable>
        ) : (
          <Row grow style={variant ? styles.variant : styles.plain}>
            {name}
          </Row>
        )}
        {wide && (
          <Text tone="muted" align="right" style={styles.figure}>
            {standard}
          </Text>
        )}
        <View style={styles.figure}>
          {mayEdit ? (
            <PriceCell
              ref={input => void inputs.set(keyOf(row), input)}
              name={priceableName(row)}
              price={listPrice?.price ?? null}
              followsProduct={row.followsProduct ?? false}
              onSave={price =>
                run('setListPrices', {
                  id: list.id,
                  prices: [{...priceTargetOf(row), price}],
                })
              }
              onNext={() => next && inputs.get(keyOf(next))?.focus()}
            />
          ) : (
            <Text bold align="right">
              {listPrice && money(listPrice.price)}
            </Text>
          )}
        </View>
      </Row>
    );
  }

  return (
    <Column grow gap="none" style={styles.table}>
      <Row style={[styles.row, styles.head]}>
        <Row grow style={styles.plain}>
          <Text variant="label">{t('table.product')}</Text>
        </Row>
        {wide && (
          <Text variant="label" align="right" style={styles.figure}>
            {t('table.standard')}
          </Text>
        )}
        <Text variant="label" align="right" style={styles.figure}>
          {t('table.price')}
        </Text>
      </Row>
      <VirtualList
        {...page}
        {...{empty, keyOf}}
        dense
        hasFields
        items={rows}
        renderItem={renderRow}
      />
    </Column>
  );
}

const INDENT = 24;

const useStyles = makeStyles(palette => ({
  table: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    backgroundColor: palette.surface,
  },
  row: {
    paddingVertical: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  head: {paddingTop: space.md},
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
  },
  plain: {paddingLeft: INDENT},
  variant: {paddingLeft: INDENT + space.md},
  figure: {width: 136},
}));
