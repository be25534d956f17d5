import {
  dateRangeSchema,
  fieldErrorsOf,
  isCalendarDate,
  presetRange,
  type DateRange,
  type RangePreset,
} from '@erp/domain';
import type {ReactElement} from 'react';
import {useFormat} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useToday} from '../data/useToday';
import {RangePanel} from './RangePanel';

/** A report's dates, which its URL keeps, and the panel that changes them. */
export function useReportRange(
  {from = '', to = ''}: Partial<DateRange>,
  preset: RangePreset,
): {range: DateRange; isValid: boolean; panel: ReactElement} {
  const format = useFormat();
  const {setParams} = useAppNavigation();
  const today = useToday();
  const range =
    isCalendarDate(from) && isCalendarDate(to)
      ? {from, to}
      : presetRange(preset, today);
  const fault = fieldErrorsOf(dateRangeSchema, range).to;
  return {
    range,
    isValid: !fault,
    panel: (
      <RangePanel
        {...{range, today}}
        error={fault && format.wording(fault)}
        onChange={chosen => setParams<'Reports'>(chosen)}
      />
    ),
  };
}
