import type {CalendarDate, Instant, Wording} from '../core';
import type {InternetPaymentMethod} from '../orders';
import type {Invoice} from './invoice';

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
  /** An accepted e-Arşiv invoice is cancelled at the provider first. */
  cancellation: 'requested' | 'done' | null;
}

/** Why an e-invoice failed or was rejected, or its cancellation did not happen. */
export type EInvoiceProblem =
  | 'unreachable'
  | 'unauthorised'
  | 'account'
  | 'undelivered'
  | 'refused'
  | 'buyerRejected'
  | 'cancelRefused';

export function isBeingCancelled(invoice: Invoice): boolean {
  return invoice.eDocument?.cancellation === 'requested';
}

export function needsCancellingAtProvider(invoice: Invoice): boolean {
  return (
    invoice.eStatus === 'accepted' &&
    invoice.eDocument?.type === 'eArchive' &&
    invoice.eDocument.cancellation !== 'done'
  );
}

/** Why its e-invoice keeps an invoice from being cancelled; null if it does not. */
export function eInvoiceCancelObstacle(invoice: Invoice): Wording | null {
  const {eStatus, eDocument} = invoice;
  if (eStatus === 'queued' || eStatus === 'sent') {
    return {
      en: "Its e-invoice is under way. Wait for the provider's answer before cancelling",
      tr: 'E-faturası işlemde. İptal etmeden önce entegratörün yanıtını bekleyin',
    };
  }
  if (eStatus === 'failed' && eDocument?.mayHaveArrived) {
    return {
      en: 'Its e-invoice may have reached the provider. Retry the send to find out before cancelling',
      tr: 'E-faturası entegratöre ulaşmış olabilir. İptal etmeden önce gönderimi yeniden deneyin',
    };
  }
  if (eStatus === 'accepted' && eDocument?.type !== 'eArchive') {
    return {
      en: 'An accepted e-Fatura cannot be cancelled here. Ask the buyer for a return invoice',
      tr: 'Kabul edilmiş e-Fatura buradan iptal edilemez. Alıcıdan iade faturası isteyin',
    };
  }
  return null;
}
