import {
  presetRange,
  RANGE_PRESETS,
  type CalendarDate,
  type DateRange,
} from '@erp/domain';
import {ChipRow} from '@erp/ui';
import {isEqual} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useT} from '../i18n/language';

export function RangePresets({
  range,
  today,
  wrap,
  onChange,
}: {
  range: DateRange;
  today: CalendarDate;
  wrap?: boolean;
  onChange: (range: DateRange) => void;
}): ReactElement {
  const t = useT('reports');
  return (
    <ChipRow
      wrap={wrap}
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
  );
}
