import {
  Button,
  figureWidth,
  makeStyles,
  radius,
  Row,
  size,
  space,
  Text,
  Touchable,
  useIsWide,
} from '@erp/ui';
import {mapValues, sum} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useT} from '../../../../shared';
import {
  useLongestFigures,
  useVariantFigures,
  type VariantViewProps,
} from './variant-figures';

const PAGE = 24;
const COLUMN = 66;
const FIGURE_SIZE = 15;
const MOST_BESIDE_NAME = 220;

/** A line for each variant, with its three figures. */
export function StockList({
  product,
  variants,
  selectedId,
  onSelect,
  onShowHolders,
}: VariantViewProps): ReactElement {
  const t = useT('catalog');
  const styles = useStyles();
  const figuresOf = useVariantFigures();
  const [count, setCount] = useState(PAGE);
  const widths = mapValues(useLongestFigures(variants), longest =>
    Math.max(COLUMN, figureWidth(longest, FIGURE_SIZE) + space.sm),
  );
  const column = mapValues(widths, width => [styles.figure, {width}]);
  // Long figures leave a phone no room for the name beside them, so it goes above.
  const stacked = !useIsWide() && sum(Object.values(widths)) > MOST_BESIDE_NAME;
  return (
    <View style={styles.table}>
      <Row aria-hidden gap="none" justify="flex-end" style={styles.titles}>
        {(['onHand', 'reserved', 'available'] as const).map(key => (
          <Text
            key={key}
            variant="small"
            tone="muted"
            align="right"
            style={{width: widths[key]}}
          >
            {t(`stock.${key}`)}
          </Text>
        ))}
      </Row>
      {variants.slice(0, count).map(variant => {
        const figures = figuresOf({product, variant});
        const holds = variant.reservedQty !== '0';
        return (
          <View key={variant.id} style={styles.line}>
            <Touchable
              aria-label={figures.spoken}
              {...(variant.id === selectedId && {'aria-current': true})}
              onPress={() => onSelect(variant)}
              style={[
                styles.row,
                stacked && styles.stacked,
                variant.id === selectedId && styles.selected,
              ]}
            >
              <View style={stacked ? styles.nameAbove : styles.name}>
                <Text bold>{figures.name}</Text>
                <Text variant="small" tone="muted" numberOfLines={1}>
                  {variant.sku}
                </Text>
                {figures.price && (
                  <Text variant="small" bold>
                    {figures.price}
                  </Text>
                )}
              </View>
              <Text style={column.onHand}>{figures.onHand}</Text>
              <Text tone="muted" style={column.reserved}>
                {holds ? '' : figures.reserved}
              </Text>
              <Text bold tone={figures.tone} style={column.available}>
                {figures.available}
              </Text>
            </Touchable>
            {/* Over the row rather than in it, as a button may not hold another. */}
            {holds && (
              <Touchable
                aria-label={t('stock.showHolders', {
                  name: figures.name,
                  qty: figures.reserved,
                })}
                onPress={() => onShowHolders(variant)}
                style={[
                  styles.holders,
                  stacked && styles.holdersBelow,
                  {right: widths.available + space.sm},
                ]}
              >
                <Text
                  bold
                  tone="primary"
                  style={[column.reserved, styles.link]}
                >
                  {figures.reserved}
                </Text>
              </Touchable>
            )}
          </View>
        );
      })}
      {count < variants.length && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setCount(count + 2 * PAGE)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  table: {marginHorizontal: -space.sm},
  titles: {paddingHorizontal: space.sm, paddingBottom: space.xs},
  line: {borderTopWidth: 1, borderTopColor: palette.divider},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
  selected: {backgroundColor: palette.tones.primary.tint},
  name: {flex: 1},
  stacked: {flexWrap: 'wrap', justifyContent: 'flex-end'},
  nameAbove: {width: '100%'},
  figure: {fontSize: FIGURE_SIZE, textAlign: 'right'},
  holders: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    justifyContent: 'center',
  },
  holdersBelow: {justifyContent: 'flex-end', paddingBottom: 6},
  link: {textDecorationLine: 'underline'},
}));
