import {
  daysBetween,
  isOverdue,
  type Invoice,
  type InvoiceStatus,
} from '@erp/domain';
import type {RecordLine, Tone} from '@erp/ui';
import type {Format, Translate} from '../../../shared';

/** Cards, badges and filter chips all take their colour from here. */
export const INVOICE_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'neutral',
  issued: 'info',
  partially_paid: 'progress',
  paid: 'success',
  cancelled: 'error',
};

/** How many days late the invoice is, in words; null if it is not. */
export function lateness(
  invoice: Invoice,
  t: Translate<'invoices'>,
  format: Format,
): RecordLine | null {
  const today = format.today();
  return invoice.dueDate && isOverdue(invoice, today)
    ? {
        icon: 'clock-alert-outline',
        tone: 'error',
        text: t('late', {count: daysBetween(invoice.dueDate, today)}),
      }
    : null;
}
