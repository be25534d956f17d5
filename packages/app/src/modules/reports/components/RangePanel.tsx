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

export interface RangePanelProps {
  range: DateRange;
  today: CalendarDate;
  onChange: (range: DateRange) => void;
}

/** Moving one end past the other takes the other along, so the range is never backwards. */
export function RangePanel({
  range,
  today,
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
      <Row>
        <DateField
          grow
          hideLabel
          label={t('range.from')}
          value={from}
          onChange={day => onChange({from: day, to: day > to ? day : to})}
        />
        <DateField
          grow
          hideLabel
          label={t('range.to')}
          value={to}
          onChange={day => onChange({from: day < from ? day : from, to: day})}
        />
      </Row>
    </HeaderPanel>
  );
}
