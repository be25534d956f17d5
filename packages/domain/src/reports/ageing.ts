import {daysBetween, type CalendarDate, type Decimal} from '../core';

export const AGEING_BUCKETS = ['0-30', '31-60', '61-90', '90+'] as const;
export type AgeingBucket = (typeof AGEING_BUCKETS)[number];
export type Ageing = Record<AgeingBucket, Decimal>;

/** By days past due. What is not yet due counts in the first bucket. */
export function ageingBucket(
  dueDate: CalendarDate,
  today: CalendarDate,
): AgeingBucket {
  const late = daysBetween(dueDate, today);
  if (late <= 30) {
    return '0-30';
  }
  if (late <= 60) {
    return '31-60';
  }
  return late <= 90 ? '61-90' : '90+';
}
