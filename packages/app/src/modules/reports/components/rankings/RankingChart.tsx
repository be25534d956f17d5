import {
  exact,
  marginPercent,
  toAmount,
  type RankedFigures,
  type RankedRow,
  type Ranking,
  type RankingSort,
} from '@erp/domain';
import {
  Button,
  Card,
  ProgressBar,
  radius,
  Row,
  space,
  Text,
  Touchable,
  type Tone,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormat, useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import type {RankingChoices} from './useRankingChoices';

/** A function that writes a margin, with its share of the sales whose cost is known. */
export function useMarginText(): (figures: RankedFigures) => string {
  const t = useT('reports');
  const format = useFormat();
  return figures => {
    const net = exact(figures.net).minus(figures.netWithoutCost);
    if (net.eq(0) && !exact(figures.netWithoutCost).eq(0))
      return t('ranking.noCost');
    const percent = marginPercent({...figures, net: toAmount(net)});
    const amount = format.money(figures.margin);
    return percent === null ? amount : `${amount} (${format.percent(percent)})`;
  };
}

interface RankingChartProps {
  ranking: Ranking;
  choices: RankingChoices;
  /** What the rows are ordered by, and their bars show. */
  measure: RankingSort;
  tone: Tone;
  noteOf: (row: RankedRow) => string;
}

/** A bar for each row. Pressing one goes a level down: from a category to its products, and on to their variants. */
export function RankingChart({
  ranking: {rows, rowCount},
  choices: {
    query: {by},
    showMore,
  },
  measure,
  tone,
  noteOf,
}: RankingChartProps): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  const {navigate, setParams} = useAppNavigation();
  const highest = Number(rows[0]?.[measure]);

  function opening({
    name,
    productId,
    variantId,
  }: RankedRow): (() => void) | undefined {
    if (productId) {
      return variantId
        ? () => navigate('ProductDetail', {id: productId, variantId})
        : () => setParams<'DeadStock'>({productId, by: 'variant'});
    }
    return name && (by === 'category' || by === 'brand')
      ? () => setParams<'DeadStock'>({[by]: name, by: undefined})
      : undefined;
  }

  return (
    <Card testID="ranking">
      {rows.map(row => {
        const name = row.name ?? t('ranking.unnamed');
        const onPress = opening(row);
        const Box = onPress ? Touchable : View;
        return (
          <Box
            key={row.variantId ?? row.productId ?? row.name}
            {...(onPress && {onPress})}
            testID="ranked"
            style={styles.row}
          >
            <Row gap="md" align="flex-start">
              <Text style={styles.name}>{name}</Text>
              <Text variant="strong">
                {measure === 'qty'
                  ? format.quantity(row.qty)
                  : format.money(row[measure])}
              </Text>
            </Row>
            <View aria-hidden>
              <ProgressBar
                label={name}
                tone={tone}
                value={
                  highest > 0 ? Math.max(Number(row[measure]) / highest, 0) : 0
                }
              />
            </View>
            <Text variant="caption">{noteOf(row)}</Text>
          </Box>
        );
      })}
      {rowCount > rows.length && (
        <Text variant="caption" align="center">
          {t('ranking.shown', {
            shown: format.number(rows.length),
            all: format.number(rowCount),
          })}
        </Text>
      )}
      {rowCount > rows.length && showMore && (
        <Button variant="text" label={t('ranking.more')} onPress={showMore} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    padding: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.control,
  },
  name: {flex: 1},
});
