import {exact, totalOf, type DailySales} from '@erp/domain';
import {
  Column,
  IconButton,
  KeyValue,
  makeStyles,
  Row,
  Section,
  Text,
  useIsWide,
} from '@erp/ui';
import {maxBy} from 'es-toolkit';
import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useFormat, useT} from '../../../shared';
import type * as Bars from './SalesBars';

const ROUND_TOPS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];
const LABEL_HEIGHT = 16;

/** The smallest round figure that the best day fits under. */
function axisTop(highest: number): number {
  const unit = 10 ** Math.floor(Math.log10(Math.max(highest, 10)));
  return unit * (ROUND_TOPS.find(top => top * unit >= highest) ?? 10);
}

/** Loads the chart library once there is something to draw. A browser that is offline may fail to fetch it. */
function useBars(wanted: boolean): typeof Bars | 'loading' | 'failed' {
  const [bars, setBars] = useState<ReturnType<typeof useBars>>('loading');
  useEffect(() => {
    if (wanted) import('./SalesBars').then(setBars, () => setBars('failed'));
  }, [wanted]);
  return bars;
}

function Plot({
  bars,
  days,
  highest,
  description,
}: {
  bars: typeof Bars | 'loading';
  days: DailySales[];
  highest: number;
  description: string;
}): ReactElement {
  const styles = useStyles();
  const t = useT('reports');
  const format = useFormat();
  const height = useIsWide() ? 220 : 116;
  const [width, setWidth] = useState(0);
  const top = axisTop(highest);
  const marks = [top, top / 2, 0];
  return (
    <Row role="img" aria-label={description} align="flex-start">
      <View style={[styles.axis, {height: height + LABEL_HEIGHT}]}>
        {marks.map(mark => (
          <Text key={mark} variant="small" tone="muted" align="right">
            {format.quantity(mark)}
          </Text>
        ))}
      </View>
      <Column grow gap="xs" style={styles.plot}>
        <View
          style={[styles.rules, {height}]}
          // A covered screen has no width, and would draw its bars anew on return.
          onLayout={({nativeEvent: {layout}}) =>
            layout.width > 0 && setWidth(layout.width)
          }
        >
          {marks.map(mark => (
            <View key={mark} style={styles.rule} />
          ))}
          <View style={styles.bars} testID="sales-bars">
            {width > 0 && bars !== 'loading' && (
              <bars.SalesBars
                shares={days.map(day => Number(day.total) / top)}
                {...{width, height}}
              />
            )}
          </View>
        </View>
        <Row justify="space-between">
          <Text variant="small" tone="muted">
            {days[0] && format.date(days[0].date)}
          </Text>
          <Text variant="small" tone="muted">
            {t('chart.today')}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

/** Sales by day, oldest first: as bars, or as a table of the same figures. */
export function SalesChart({days}: {days: DailySales[]}): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  const [asTable, setAsTable] = useState(false);
  const sold = days.filter(day => !exact(day.total).eq(0));
  const best = maxBy(sold, day => Number(day.total));
  const bars = useBars(best !== undefined);
  const total = format.money(totalOf(days, 'total'));
  const remark = best
    ? t('chart.best', {
        date: format.date(best.date),
        amount: format.money(best.total),
      })
    : t('chart.none');
  return (
    <Section title={t('chart.title')} testID="sales-chart">
      <Row>
        <Column grow gap="none">
          <Text variant="display">{total}</Text>
          <Text variant="caption">{remark}</Text>
        </Column>
        {best && bars !== 'failed' && (
          <IconButton
            icon={asTable ? 'chart-bar' : 'table'}
            label={t(asTable ? 'chart.showChart' : 'chart.showTable')}
            onPress={() => setAsTable(!asTable)}
          />
        )}
      </Row>
      {asTable || bars === 'failed'
        ? sold
            .reverse()
            .map(day => (
              <KeyValue
                key={day.date}
                label={format.date(day.date)}
                value={format.money(day.total)}
              />
            ))
        : best && (
            <Plot
              {...{bars, days}}
              highest={Number(best.total)}
              description={t('chart.description', {total, best: remark})}
            />
          )}
    </Section>
  );
}

const useStyles = makeStyles(palette => ({
  axis: {justifyContent: 'space-between'},
  plot: {paddingTop: LABEL_HEIGHT / 2},
  rules: {justifyContent: 'space-between'},
  rule: {height: 1, backgroundColor: palette.divider},
  bars: {position: 'absolute', inset: 0, overflow: 'hidden'},
}));
