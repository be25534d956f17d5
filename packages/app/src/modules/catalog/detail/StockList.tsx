import {
  Button,
  makeStyles,
  radius,
  Row,
  size,
  space,
  Text,
  Touchable,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useT} from '../../../shared';
import {useVariantFigures, type VariantViewProps} from './variant-figures';

const PAGE = 24;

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
  return (
    <View style={styles.table}>
      <Row aria-hidden gap="none" justify="flex-end" style={styles.titles}>
        {(['onHand', 'reserved', 'available'] as const).map(key => (
          <Text key={key} variant="small" tone="muted" style={styles.figure}>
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
              style={[styles.row, variant.id === selectedId && styles.selected]}
            >
              <View style={styles.name}>
                <Text bold numberOfLines={2}>
                  {figures.name}
                </Text>
                <Text variant="small" tone="muted" numberOfLines={1}>
                  {variant.sku}
                </Text>
              </View>
              <Text style={styles.figure}>{figures.onHand}</Text>
              <Text tone="muted" style={styles.figure}>
                {holds ? '' : figures.reserved}
              </Text>
              <Text bold tone={figures.tone} style={styles.figure}>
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
                style={styles.holders}
              >
                <Text bold tone="primary" style={[styles.figure, styles.link]}>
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

const COLUMN = 66;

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
  figure: {width: COLUMN, textAlign: 'right'},
  holders: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: COLUMN + space.sm,
    justifyContent: 'center',
  },
  link: {textDecorationLine: 'underline'},
}));
