import {
  formatDate,
  formatMoney,
  formatNumber,
  formatPercent,
  formatQuantity,
  localMoment,
  type CalendarDate,
  type CurrencyDisplay,
  type Decimal,
  type Instant,
  type Language,
  type Wording,
  type Workspace,
} from '@erp/domain';
import {memoize} from 'es-toolkit';
import {getTimeZone} from 'react-native-localize';
import {useOptionalWorkspace} from '../data/workspace';
import {useLanguage} from './i18n/language';
import {definePreference, usePreference} from './preference';

export const currencyDisplayPreference = definePreference('currencyDisplay', [
  'symbol',
  'code',
]);

/** Writes values in the interface language, and in the workspace's currency and time zone. */
export interface Format {
  money(value: Decimal): string;
  /** The currency alone, such as ₺, for a field's suffix. */
  currency: string;
  quantity(value: Decimal | number): string;
  /** Keeps the decimals that the value has. */
  number(value: Decimal | number): string;
  /** The values for a text that has plural forms and shows its number. */
  plural(count: number): {count: number; shown: string};
  percent(value: number): string;
  date(date: CalendarDate): string;
  dateTime(moment: Instant): string;
  today(): CalendarDate;
  /** One of the domain's messages. */
  wording(wording: Wording): string;
}

type Settings = [Language, CurrencyDisplay, currency: string, timeZone: string];

const formatFor = memoize(
  ([language, display, currency, timeZone]: Settings): Format => ({
    money: value => formatMoney(value, currency, language, display),
    currency: formatMoney('0', currency, language, display).replace(
      /[\d\s.,]/g,
      '',
    ),
    quantity: value => formatQuantity(value, language),
    number: value => formatNumber(String(value), language),
    plural: count => ({count, shown: formatNumber(String(count), language)}),
    percent: value => formatPercent(value, language),
    date: date => formatDate(date, language),
    dateTime(moment) {
      const {date, time} = localMoment(moment, timeZone);
      return `${formatDate(date, language)} ${time}`;
    },
    today: () => localMoment(new Date(), timeZone).date,
    wording: wording => wording[language],
  }),
  {getCacheKey: settings => settings.join()},
);

/** `workspace` is for values that are not the open workspace's. */
export function useFormat(workspace?: Workspace): Format {
  const language = useLanguage();
  const display = usePreference(currencyDisplayPreference);
  const open = useOptionalWorkspace()?.workspace;
  const {currency = 'TRY', timeZone = getTimeZone()} = workspace ?? open ?? {};
  return formatFor([language, display, currency, timeZone]);
}
