import type {CalendarDate, Instant} from '../core';
import type {InternetPaymentMethod} from '../orders/marketplace-details';

export const E_DOCUMENT_TYPES = ['eInvoice', 'eArchive'] as const;
/** An e-Fatura, for a registered buyer, or an e-Arşiv invoice. */
export type EDocumentType = (typeof E_DOCUMENT_TYPES)[number];

/** What an invoice for an internet sale must state. */
export interface InternetSale {
  website: string;
  marketplaceName: string;
  orderNumber: string;
  paymentMethod: InternetPaymentMethod;
  paymentDate: CalendarDate;
  carrier: string | null;
  carrierTaxNumber?: string;
  dispatchDate: CalendarDate;
}

/** An invoice's one electronic document. What identifies it never changes. */
export interface EDocument {
  type: EDocumentType;
  /** The 16-character legal number. */
  number: string;
  /** UBL-TR's ProfileID and InvoiceTypeCode. */
  scenario: 'TEMELFATURA' | 'TICARIFATURA' | 'EARSIVFATURA';
  typeCode: 'SATIS' | 'ISTISNA';
  /** The code of its zero-VAT lines, if it has any. */
  exemptionCode: string | null;
  internetSale: InternetSale | null;
  /** An upload began, and nothing has shown that the provider lacks it. */
  mayHaveArrived: boolean;
  sentAt: Instant | null;
  /** The local time at which it was made, if that was on the invoice's date. */
  issueTime?: string;
  /** The provider has issued it, and only the daily report or the buyer's answer is to come. */
  awaits?: 'report' | 'buyer';
  /** An accepted e-Arşiv invoice is cancelled at the provider first. */
  cancellation: 'requested' | 'done' | null;
}

/** Why an e-invoice failed or was rejected, or its cancellation did not happen. */
export type EInvoiceProblem =
  | 'unreachable'
  | 'unauthorised'
  | 'account'
  | 'publicBody'
  | 'undelivered'
  | 'refused'
  | 'buyerRejected'
  | 'cancelRefused';
