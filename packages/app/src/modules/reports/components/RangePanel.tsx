import {
  presetRange,
  RANGE_PRESETS,
  type CalendarDate,
  type DateRange,
} from '@erp/domain';
import {ChipRow, HeaderPanel, Row} from '@erp/ui';
import {isEqual} from 'es-toolkit';
import type {ReactElement} from 'react';
import {DateField, useT} from '../../../shared';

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
      <ChipRow
        label={t('range.label')}
        options={RANGE_PRESETS.map(value => ({
          value,
          label: t(`range.${value}`),
        }))}
        value={RANGE_PRESETS.find(preset =>
          isEqual(presetRange(preset, today), range),
        )}
        onChange={preset => onChange(presetRange(preset, today))}
      />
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
