import {
  addDays,
  field,
  isCalendarDate,
  type CalendarDate,
  type Wording,
} from '../core';

/** Both ends are included. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

function monthOf(date: CalendarDate): DateRange {
  const from = `${date.slice(0, 7)}-01`;
  const next = `${addDays(from, 31).slice(0, 7)}-01`;
  return {from, to: addDays(next, -1)};
}

function yearOf(date: CalendarDate): DateRange {
  const year = date.slice(0, 4);
  return {from: `${year}-01-01`, to: `${year}-12-31`};
}

const dayBefore = ({from}: DateRange): CalendarDate => addDays(from, -1);

const PRESETS = {
  last30Days: today => ({from: addDays(today, -29), to: today}),
  thisMonth: monthOf,
  lastMonth: today => monthOf(dayBefore(monthOf(today))),
  thisYear: yearOf,
  lastYear: today => yearOf(dayBefore(yearOf(today))),
} satisfies Record<string, (today: CalendarDate) => DateRange>;

export type RangePreset = keyof typeof PRESETS;
export const RANGE_PRESETS = Object.keys(PRESETS) as RangePreset[];

export function presetRange(
  preset: RangePreset,
  today: CalendarDate,
): DateRange {
  return PRESETS[preset](today);
}

const ENDS_TOO_EARLY: Wording = {
  en: 'Cannot be before the first day',
  tr: 'Başlangıç tarihinden önce olamaz',
};

/** The field `to`, beside a field `from`. */
export const lastDayField = field
  .date()
  .when('from', ([from], to) =>
    typeof from === 'string' && isCalendarDate(from)
      ? to.test(
          field.check<string>(
            day => isCalendarDate(day) && day < from && ENDS_TOO_EARLY,
          ),
        )
      : to,
  );

export const dateRangeSchema = field.shape({
  from: field.date().required(),
  to: lastDayField.required(),
});
