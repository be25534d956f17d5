// Written by hand because Hermes' Intl.NumberFormat takes only floats and
// differs between phones, while screens and PDFs must agree to the digit.
import type {CalendarDate} from './dates';
import {toPrice, toQuantity, type Decimal} from './decimal';
import {DECIMAL_MARK} from './typed-number';
import type {Language} from './wording';

export type CurrencyDisplay = 'symbol' | 'code';

const GROUP_MARK: Record<Language, string> = {en: ',', tr: '.'};
const SYMBOLS: Partial<Record<string, string>> = {
  TRY: '₺',
  USD: '$',
  EUR: '€',
  GBP: '£',
};

/** Groups thousands and keeps the decimals that the value has. */
export function formatNumber(value: Decimal, language: Language): string {
  const [whole = '', fraction] = value.split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, GROUP_MARK[language]);
  return fraction ? grouped + DECIMAL_MARK[language] + fraction : grouped;
}

export function formatQuantity(
  value: Decimal | number,
  language: Language,
): string {
  return formatNumber(toQuantity(value), language);
}

export function formatPercent(value: number, language: Language): string {
  const figure = formatQuantity(value, language);
  return language === 'tr' ? figure.replace(/^-?/, '$&%') : `${figure}%`;
}

export function formatMoney(
  value: Decimal,
  currency: string,
  language: Language,
  display: CurrencyDisplay = 'symbol',
): string {
  const figure = formatNumber(toPrice(value), language);
  const symbol = display === 'symbol' ? SYMBOLS[currency] : undefined;
  return symbol
    ? figure.replace(/\d/, digit => symbol + digit)
    : `${figure}\u00a0${currency}`;
}

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export function formatDate(date: CalendarDate, language: Language): string {
  const [year, month, day] = date.split('-');
  return language === 'tr'
    ? `${day}.${month}.${year}`
    : `${Number(day)} ${MONTHS[Number(month) - 1]} ${year}`;
}
