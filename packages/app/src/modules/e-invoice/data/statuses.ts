import type {EInvoiceStatus, Invoice} from '@erp/domain';
import type {BadgeProps, Tone} from '@erp/ui';
import {useT} from '../../../shared';

type ShownStatus = EInvoiceStatus | 'cancelling' | 'cancelled';

export const E_INVOICE_TONES: Record<ShownStatus, Tone> = {
  none: 'neutral',
  queued: 'progress',
  sent: 'info',
  accepted: 'success',
  rejected: 'error',
  failed: 'error',
  cancelling: 'progress',
  cancelled: 'error',
};

export function shownStatusOf({eStatus, eDocument}: Invoice): ShownStatus {
  if (!eDocument?.cancellation) return eStatus;
  return eDocument.cancellation === 'done' ? 'cancelled' : 'cancelling';
}

/** The chip of an invoice's card; null until it has been sent. */
export function useEInvoiceBadge(invoice: Invoice): BadgeProps | null {
  const t = useT('eInvoice');
  const status = shownStatusOf(invoice);
  return status === 'none'
    ? null
    : {
        label: t(`chip.${status}`),
        tone: E_INVOICE_TONES[status],
      };
}
