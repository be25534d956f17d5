import type {CalendarDate, Decimal} from '../core';

export type ExportCell =
  string | {figure: Decimal; isMoney?: true} | {date: CalendarDate} | null;

/** About how large a streamed export will be, for showing its progress. */
export const EXPECTED_BYTES_HEADER = 'x-expected-bytes';

export function figureCell(value: Decimal | number | null): ExportCell {
  return value === null ? null : {figure: String(value)};
}

/** Bare, a percentage below 1 would be taken for a fraction. */
export function percentCell(value: number | null): ExportCell {
  return value && value < 1 ? `${value}%` : figureCell(value);
}
