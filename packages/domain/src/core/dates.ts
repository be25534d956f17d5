import {memoize} from 'es-toolkit';

/** YYYY-MM-DD, with no time and no zone. */
export type CalendarDate = string;
/** An ISO 8601 moment in UTC. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const clockOf = memoize(
  (timeZone: string): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    }),
);

type LocalMoment = Readonly<{date: CalendarDate; time: string}>;

/** Formatting is slow, and a busy server asks about one minute again and again. */
let latest: {minute: number; timeZone: string; local: LocalMoment} | undefined;

/** What the calendar and the wall clock of a time zone show at a moment. */
export function localMoment(
  moment: Date | Instant,
  timeZone: string,
): LocalMoment {
  const instant = new Date(moment);
  const minute = Math.floor(instant.getTime() / MINUTE_MS);
  if (latest?.minute !== minute || latest.timeZone !== timeZone) {
    const [day, month, year, ...clock] =
      clockOf(timeZone).format(instant).match(/\d+/g) ?? [];
    const local = {date: `${year}-${month}-${day}`, time: clock.join(':')};
    latest = {minute, timeZone, local};
  }
  return latest.local;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', {timeZone});
    return true;
  } catch {
    return false;
  }
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function isCalendarDate(text: string): boolean {
  return (
    /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    addDays(text, 0) === text
  );
}

const ZONED_TIME = /^T\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

/** An ISO 8601 moment in any zone, as UTC; null if the text is none. */
export function readInstant(text: string): Instant | null {
  return isCalendarDate(text.slice(0, 10)) && ZONED_TIME.test(text.slice(10))
    ? new Date(text).toJSON()
    : null;
}
