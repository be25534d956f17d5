import {addDays, type CalendarDate, type Decimal} from '../core';

export const AGEING_BUCKETS = ['0-30', '31-60', '61-90', '90+'] as const;
export type AgeingBucket = (typeof AGEING_BUCKETS)[number];
export type Ageing = Record<AgeingBucket, Decimal>;

export const OLDEST_BUCKET: AgeingBucket = '90+';

/**
 * Each bucket's earliest due date. An invoice is in the first that it fits, so
 * what is not yet due counts in 0-30; if it fits none, it is in the oldest.
 */
export function ageingEdges(
  today: CalendarDate,
): Array<{bucket: AgeingBucket; dueFrom: CalendarDate}> {
  return [
    {bucket: '0-30', dueFrom: addDays(today, -30)},
    {bucket: '31-60', dueFrom: addDays(today, -60)},
    {bucket: '61-90', dueFrom: addDays(today, -90)},
  ];
}

/** The due dates of a bucket. The newest has no end, and the oldest no start. */
export function dueDatesOf(
  bucket: AgeingBucket,
  today: CalendarDate,
): {from?: CalendarDate; before?: CalendarDate} {
  const edges = ageingEdges(today);
  const place = AGEING_BUCKETS.indexOf(bucket);
  return {from: edges[place]?.dueFrom, before: edges[place - 1]?.dueFrom};
}
