import {Refusal, type Wording} from '../core';
import type {Invoice} from './invoice';

export function isBeingCancelled(invoice: Invoice): boolean {
  return invoice.eDocument?.cancellation === 'requested';
}

function awaitsReport({eStatus, eDocument}: Invoice): boolean {
  return eStatus === 'sent' && eDocument?.awaits === 'report';
}

export function needsCancellingAtProvider(invoice: Invoice): boolean {
  return (
    (invoice.eStatus === 'accepted' || awaitsReport(invoice)) &&
    invoice.eDocument?.type === 'eArchive' &&
    invoice.eDocument.cancellation !== 'done'
  );
}

/** For an invoice whose XML was downloaded: only its user knows what became of that. */
export function downloadedXmlQuestion({
  eStatus,
  eDocument,
}: Invoice): Wording | null {
  return eDocument && eStatus === 'none'
    ? {
        en: `Its XML was downloaded under the legal number ${eDocument.number}. Have you cancelled that document at your provider, or never uploaded it?`,
        tr: `XML dosyası ${eDocument.number} yasal numarasıyla indirildi. Bu belgeyi entegratörünüzde iptal ettiniz mi, ya da hiç yüklemediniz mi?`,
      }
    : null;
}

export function refuseDownloadedXml(invoice: Invoice): void {
  const question = downloadedXmlQuestion(invoice);
  if (question) {
    throw new Refusal('XML_DOWNLOADED', question);
  }
}

/** Uploading the XML of a cancelled invoice would make it a legal document after all. */
export function isXmlWithdrawn({status, eDocument}: Invoice): boolean {
  return status === 'cancelled' && eDocument?.sentAt === null;
}

/** Why its e-invoice keeps an invoice from being cancelled; null if it does not. */
export function eInvoiceCancelObstacle(invoice: Invoice): Wording | null {
  const {eStatus, eDocument} = invoice;
  if (eStatus === 'queued' || (eStatus === 'sent' && !awaitsReport(invoice))) {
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
