import {type CalendarDate, type DateRange} from '@erp/domain';
import {HeaderPanel, Row} from '@erp/ui';
import type {ReactElement} from 'react';
import {DateField, RangePresets, useT} from '../../../shared';

interface RangePanelProps {
  range: DateRange;
  today: CalendarDate;
  /** Why the last day cannot be taken. */
  error: string | undefined;
  onChange: (range: DateRange) => void;
}

/** A year that is half typed, such as 0020, falls outside these and is ignored. */
const BOUNDS = {min: '1900-01-01', max: '2999-12-31'};

export function RangePanel({
  range,
  today,
  error,
  onChange,
}: RangePanelProps): ReactElement {
  const t = useT('reports');
  const {from, to} = range;
  return (
    <HeaderPanel>
      <RangePresets {...{range, today, onChange}} />
      <Row align="flex-start">
        <DateField
          grow
          hideLabel
          label={t('range.from')}
          value={from}
          {...BOUNDS}
          onChange={day => onChange({from: day, to})}
        />
        <DateField
          grow
          hideLabel
          label={t('range.to')}
          value={to}
          error={error}
          {...BOUNDS}
          onChange={day => onChange({from, to: day})}
        />
      </Row>
    </HeaderPanel>
  );
}
