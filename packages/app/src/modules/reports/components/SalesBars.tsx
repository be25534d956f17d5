import {usePalette} from '@erp/ui';
import type {ReactElement} from 'react';
import {BarChart} from 'react-native-gifted-charts';

interface SalesBarsProps {
  /** Each day's share of the axis, from 0 to 1; today is last. */
  shares: number[];
  width: number;
  height: number;
}

const BAR_SHARE = 0.62;

/** The bars alone. It is the only importer of the chart library, which loads with it. */
export function SalesBars({
  shares,
  width,
  height,
}: SalesBarsProps): ReactElement {
  const {solid, text} = usePalette().tones.primary;
  const slot = width / shares.length;
  const gap = slot * (1 - BAR_SHARE);
  return (
    <BarChart
      data={shares.map((share, index) => ({
        // A day with any sale at all keeps a visible bar.
        value: share > 0 ? Math.max(2, share * height) : 0,
        frontColor: index === shares.length - 1 ? text : solid,
      }))}
      width={width}
      height={height}
      maxValue={height}
      noOfSections={2}
      barWidth={slot - gap}
      spacing={gap}
      initialSpacing={0}
      endSpacing={0}
      barBorderTopLeftRadius={3}
      barBorderTopRightRadius={3}
      yAxisExtraHeight={0}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      hideAxesAndRules
      disableScroll
      disablePress
    />
  );
}
