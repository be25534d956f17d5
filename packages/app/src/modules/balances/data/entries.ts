import {
  daysBetween,
  ENTRY_NAMES,
  exact,
  isInvoice,
  ORDER_KIND_RULES,
  sizeOfAmount,
  type CalendarDate,
  type Decimal,
  type OpenItem,
  type OrderKind,
  type PaymentMethod,
  type Share,
} from '@erp/domain';
import type {IconName, RecordLine, Tone} from '@erp/ui';
import {useWorkspace} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  bank: 'bank-outline',
  card: 'credit-card-outline',
  marketplace: 'storefront-outline',
  cheque: 'checkbook',
  return: 'keyboard-return',
  opening: 'flag-outline',
};

export const ENTRY_TONES: Record<Share['type'], Tone> = {
  invoice: 'info',
  payment: 'success',
  refund: 'caution',
  return: 'progress',
  opening: 'neutral',
};

export function standingOf(balance: Decimal): 'settled' | 'owed' | 'owing' {
  const sign = exact(balance).cmp(0);
  return sign === 0 ? 'settled' : sign > 0 ? 'owed' : 'owing';
}

export const isAny = (amount: Decimal): boolean => exact(amount).gt(0);

/** Whether the user handles money on that side. */
export function useMayBook(): (kind: OrderKind) => boolean {
  const {may} = useWorkspace();
  return kind => may(ORDER_KIND_RULES[kind].invoicePermission);
}

const SCREENS = {
  invoice: 'InvoiceDetail',
  return: 'ReturnDetail',
  payment: 'AccountEntry',
  refund: 'AccountEntry',
  opening: 'AccountEntry',
} as const;

export function useOpenDocument(): (type: Share['type'], id: string) => void {
  const {navigate} = useAppNavigation();
  return (type, id) => navigate(SCREENS[type], {id});
}

interface AccountWords {
  /** Who owes whom, and how much. */
  balance(balance: Decimal): string;
  item(item: OpenItem): string;
  due(date: CalendarDate): RecordLine;
}

export function useAccountWords(): AccountWords {
  const t = useT('balances');
  const invoiceWord = useT('invoices');
  const format = useFormat();
  return {
    balance: balance =>
      t(`standing.${standingOf(balance)}`, {
        amount: format.money(sizeOfAmount(balance)),
      }),
    item: item =>
      isInvoice(item)
        ? (item.number ?? '')
        : format.wording(ENTRY_NAMES[item.kind][item.type]),
    due(date) {
      const count = daysBetween(date, format.today());
      return count > 0
        ? {
            icon: 'clock-alert-outline',
            tone: 'error',
            text: invoiceWord('late', {count}),
          }
        : {
            icon: 'calendar-outline',
            text: invoiceWord('dueOn', {date: format.date(date)}),
          };
    },
  };
}
