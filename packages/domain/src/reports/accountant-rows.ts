// The tables that an accountant gets, as rows of cells. Files are the server's matter.
import {METHOD_NAMES, type StatementEntry} from '../balances';
import type {Contact} from '../contacts';
import {
  exact,
  toAmount,
  ZERO,
  type Decimal,
  type Language,
  type Wording,
} from '../core';
import type {ExportCell} from '../importing';
import {DEDUCTION_NAMES, type Payout} from '../integrations';
import type {EInvoiceStatus, Invoice} from '../invoices';
import {MARKETPLACE_NAMES, type VatShare} from '../orders';
import {
  isReturnDocument,
  VAT_SIDES,
  vatSideOf,
  type VatDocument,
  type VatReport,
  type VatSide,
} from './vat-report';

type Header = Record<Language, string[]>;

const SIDE_NAMES: Record<VatSide, Wording> = {
  sales: {en: 'Sales invoice', tr: 'Satış faturası'},
  salesReturns: {en: 'Sales return', tr: 'Satış iadesi'},
  purchases: {en: 'Purchase invoice', tr: 'Alış faturası'},
  purchaseReturns: {en: 'Purchase return', tr: 'Alış iadesi'},
};

const E_STATUS_NAMES: Partial<Record<EInvoiceStatus, Wording>> = {
  queued: {en: 'Queued', tr: 'Sırada'},
  sent: {en: 'Sent', tr: 'Gönderildi'},
  accepted: {en: 'Accepted', tr: 'Kabul edildi'},
  rejected: {en: 'Rejected', tr: 'Reddedildi'},
  failed: {en: 'Failed', tr: 'Gönderilemedi'},
};

const PAYMENT_NAMES = {
  sales: {
    payment: {en: 'From a customer', tr: 'Tahsilat'},
    refund: {en: 'Refund to a customer', tr: 'Müşteriye para iadesi'},
  },
  purchase: {
    payment: {en: 'To a supplier', tr: 'Ödeme'},
    refund: {en: 'Refund from a supplier', tr: 'Tedarikçiden para iadesi'},
  },
};

const money = (figure: Decimal): ExportCell => ({figure, isMoney: true});

const SHARE_HEADER: Header = {
  en: ['VAT rate', 'Net', 'VAT', 'Total'],
  tr: ['KDV Oranı', 'Matrah', 'KDV', 'Toplam'],
};

/** Returns are below 0, so that a column adds up. */
function shareCells(side: VatSide, {rate, net, vat}: VatShare): ExportCell[] {
  const amounts = [net, vat, exact(net).plus(vat)].map(amount =>
    toAmount(side.endsWith('Returns') ? ZERO.minus(amount) : amount),
  );
  return [{figure: String(rate)}, ...amounts.map(money)];
}

export const VAT_HEADER: Header = {
  en: ['Type', ...SHARE_HEADER.en],
  tr: ['Tür', ...SHARE_HEADER.tr],
};

export function vatRows(report: VatReport, language: Language): ExportCell[][] {
  return VAT_SIDES.flatMap(side =>
    report[side].map(share => [
      SIDE_NAMES[side][language],
      ...shareCells(side, share),
    ]),
  );
}

export const DOCUMENT_HEADER: Header = {
  en: [
    ...['Date', 'Type', 'Number', 'Legal number', 'Contact code', 'Contact'],
    ...['Tax number', 'Tax office', ...SHARE_HEADER.en, 'Currency', 'Channel'],
    ...['Returned invoice', 'E-invoice status', 'ETTN'],
  ],
  tr: [
    ...['Tarih', 'Tür', 'Kayıt No', 'Belge No', 'Cari Kodu', 'Unvan'],
    ...['Vergi No', 'Vergi Dairesi', ...SHARE_HEADER.tr, 'Para Birimi'],
    ...['Kanal', 'İade Edilen Fatura', 'E-fatura Durumu', 'ETTN'],
  ],
};

export interface ListedDocument {
  document: VatDocument;
  /** The document itself, or the invoice that it returns. */
  invoice: Invoice;
  contact: Contact | undefined;
}

/** A row for each VAT rate. */
export function documentRows(
  {document, invoice, contact}: ListedDocument,
  language: Language,
): ExportCell[][] {
  const {party, channel} = invoice;
  const side = vatSideOf(document);
  const own = isReturnDocument(document)
    ? {
        date: document.date,
        legalNumber: document.documentNumber,
        references: [invoice.number, null, null],
      }
    : {
        date: document.issueDate,
        legalNumber: document.eDocument?.number ?? document.supplierNumber,
        references: [
          null,
          E_STATUS_NAMES[document.eStatus]?.[language] ?? null,
          document.eUuid,
        ],
      };
  return document.vatByRate.map(share => [
    own.date && {date: own.date},
    SIDE_NAMES[side][language],
    document.number,
    own.legalNumber,
    contact?.code ?? null,
    party.name,
    party.taxNumber ?? contact?.taxNumber ?? null,
    party.taxOffice ?? contact?.taxOffice ?? null,
    ...shareCells(side, share),
    document.currency,
    channel === 'direct' ? null : MARKETPLACE_NAMES[channel],
    ...own.references,
  ]);
}

export const PAYMENT_HEADER: Header = {
  en: [
    ...['Date', 'Type', 'Contact code', 'Contact', 'Tax number', 'Method'],
    ...['Money in', 'Money out', 'Invoice or reference', 'Cheque due'],
  ],
  tr: [
    ...['Tarih', 'Tür', 'Cari Kodu', 'Unvan', 'Vergi No', 'Ödeme Yöntemi'],
    ...['Giren', 'Çıkan', 'Fatura ya da Referans', 'Çek Vadesi'],
  ],
};

export type ListedPayment = Omit<StatementEntry, 'balance'>;

export function paymentRow(
  {date, kind, type, method, amount, number, dueDate}: ListedPayment,
  contact: Contact | undefined,
  language: Language,
): ExportCell[] {
  const size = money(toAmount(exact(amount).abs()));
  // Money that comes in lowers the contact's balance.
  const isIn = exact(amount).lt(0);
  return [
    {date},
    PAYMENT_NAMES[kind][type === 'refund' ? type : 'payment'][language],
    contact?.code ?? null,
    contact?.name ?? null,
    contact?.taxNumber ?? null,
    method && METHOD_NAMES[method][language],
    ...(isIn ? [size, null] : [null, size]),
    number,
    dueDate && {date: dueDate},
  ];
}

/** A payout's invoices are listed as paid in full, so what it kept back is money out. */
export function deductionRows(
  {date, marketplace, reference, deductions, voidedAt}: Payout,
  language: Language,
): ExportCell[][] {
  return (voidedAt ? [] : deductions).map(({type, amount}) => [
    {date},
    DEDUCTION_NAMES[type][language],
    null,
    MARKETPLACE_NAMES[marketplace],
    null,
    METHOD_NAMES.marketplace[language],
    null,
    money(amount),
    reference,
    null,
  ]);
}
