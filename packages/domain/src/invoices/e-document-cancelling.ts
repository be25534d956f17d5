import type {Wording} from '../core';
import type {Invoice} from './invoice';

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
