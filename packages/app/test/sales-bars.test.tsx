import {UiProvider} from '@erp/ui';
import {render, screen} from '@testing-library/react-native';
import {BarChart} from 'react-native-gifted-charts';
import {SalesBars} from '../src/modules/reports/components/SalesBars';

// The chart starts timers that would outlive the test.
jest.useFakeTimers();

test('the native chart draws each day to scale, and keeps a tiny sale visible', () => {
  render(
    <UiProvider labels={{} as never}>
      <SalesBars shares={[0.5, 0, 0.0001, 1]} width={300} height={100} />
    </UiProvider>,
  );
  const {data, maxValue} = screen.UNSAFE_getByType(BarChart).props;
  expect(data.map(bar => bar.value / maxValue)).toEqual([0.5, 0, 0.02, 1]);
});
