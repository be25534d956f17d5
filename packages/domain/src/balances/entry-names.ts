// What screens, receipts and statements call the things on an account.
import type {Wording} from '../core';
import type {PaymentMethod} from '../invoices/invoice';
import type {OrderKind} from '../orders';
import type {Share} from './account-entry';

const OPENING = {en: 'Opening balance', tr: 'Açılış bakiyesi'};

export const ENTRY_NAMES: Record<OrderKind, Record<Share['type'], Wording>> = {
  sales: {
    invoice: {en: 'Sales invoice', tr: 'Satış faturası'},
    payment: {en: 'Payment received', tr: 'Tahsilat'},
    refund: {en: 'Refund paid', tr: 'Geri ödeme'},
    return: {en: 'Sales return', tr: 'Satış iadesi'},
    opening: OPENING,
  },
  purchase: {
    invoice: {en: 'Purchase invoice', tr: 'Alış faturası'},
    payment: {en: 'Payment made', tr: 'Ödeme'},
    refund: {en: 'Refund received', tr: 'Alınan geri ödeme'},
    return: {en: 'Purchase return', tr: 'Alış iadesi'},
    opening: OPENING,
  },
};

export const METHOD_NAMES: Record<PaymentMethod, Wording> = {
  cash: {en: 'Cash', tr: 'Nakit'},
  bank: {en: 'Bank', tr: 'Havale / EFT'},
  card: {en: 'Card', tr: 'Kart'},
  cheque: {en: 'Cheque', tr: 'Çek'},
  marketplace: {en: 'Marketplace', tr: 'Pazaryeri'},
  return: {en: 'Return', tr: 'İade'},
  opening: OPENING,
};
