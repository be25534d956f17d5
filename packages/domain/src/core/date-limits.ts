// A date outside these limits is a slip of the finger.
import type {CalendarDate} from './dates';
import {invalid} from './refusal';
import type {Wording} from './wording';

const MOST_YEARS_BACK = 10;

/** An order may be planned, and a cheque falls due. An invoice, a payment or a return has happened. */
const AHEAD = {
  planned: {
    years: 1,
    fault: {
      en: 'Cannot be more than a year ahead',
      tr: 'Bir yıldan daha ileri bir tarih olamaz',
    },
  },
  due: {
    years: 5,
    fault: {
      en: 'Cannot be more than five years ahead',
      tr: 'Beş yıldan daha ileri bir tarih olamaz',
    },
  },
  happened: {
    years: 0,
    fault: {en: 'Cannot be in the future', tr: 'İleri bir tarih olamaz'},
  },
};
export type DateKind = keyof typeof AHEAD;

const TOO_OLD: Wording = {
  en: `Cannot be more than ${MOST_YEARS_BACK} years ago`,
  tr: `${MOST_YEARS_BACK} yıldan daha eski bir tarih olamaz`,
};

/** Only for comparing: it may be a 29 February that does not exist. */
function yearsFrom(date: CalendarDate, years: number): string {
  return `${Number(date.slice(0, 4)) + years}${date.slice(4)}`;
}

export function dateFault(
  date: CalendarDate,
  kind: DateKind,
  today: CalendarDate,
): Wording | undefined {
  if (date > yearsFrom(today, AHEAD[kind].years)) {
    return AHEAD[kind].fault;
  }
  return date < yearsFrom(today, -MOST_YEARS_BACK) ? TOO_OLD : undefined;
}

/** For a date that is being set. One that is stored already is left alone. */
export function refuseUnlikelyDate(
  date: CalendarDate | undefined,
  kind: DateKind,
  today: CalendarDate,
  field = 'date',
): void {
  const fault = date && dateFault(date, kind, today);
  if (fault) {
    throw invalid({[field]: fault});
  }
}
