import {openAmountOf, UNPAID_INVOICE_STATUSES, type Invoice} from '@erp/domain';
import {RecordCard, type ListedCardProps, type RecordLine} from '@erp/ui';
import {memo, type ReactElement} from 'react';
import {useIsPending} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useEInvoiceBadge} from '../../e-invoice';
import {INVOICE_TONES, lateness} from '../data/statuses';

interface InvoiceCardProps extends ListedCardProps {
  invoice: Invoice;
  /** On the contact's own screen, where the number is the title. */
  withoutParty?: boolean;
}

/** Opens its invoice. A partly paid one shows what is still open, so the unpaid list adds up. */
export const InvoiceCard = memo(function InvoiceListCard({
  invoice,
  withoutParty,
  ...card
}: InvoiceCardProps): ReactElement {
  const t = useT('invoices');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const pending = useIsPending(invoice.id);
  const eInvoice = useEInvoiceBadge(invoice);
  const {status, issueDate, dueDate} = invoice;
  const tone = INVOICE_TONES[status];
  const number = invoice.number ?? t('draftTitle');
  const unpaid = UNPAID_INVOICE_STATUSES.includes(status);

  function timing(): RecordLine | null {
    if (!issueDate || !dueDate) {
      const text = invoice.orderNumber;
      return text ? {icon: 'clipboard-text-outline', text} : null;
    }
    return {
      icon: 'calendar-outline',
      text: unpaid
        ? t('dueOn', {date: format.date(dueDate)})
        : format.date(issueDate),
    };
  }

  const when = lateness(invoice, t, format) ?? timing();
  const part = status === 'partially_paid' && {
    ...when,
    text: `${when?.text} · ${t('ofTotal', {amount: format.money(invoice.grandTotal)})}`,
  };
  return (
    <RecordCard
      tone={tone}
      title={withoutParty ? number : invoice.party.name}
      amount={format.money(unpaid ? openAmountOf(invoice) : invoice.grandTotal)}
      lines={[
        {
          icon: 'receipt-text-outline',
          text: withoutParty ? t(`kindTitles.${invoice.kind}`) : number,
        },
        part || when,
      ]}
      badges={[
        {label: t(`status.${status}`), tone},
        pending
          ? {label: t('common:pending'), icon: 'cloud-upload-outline'}
          : eInvoice,
      ]}
      onPress={() => navigate('InvoiceDetail', {id: invoice.id})}
      {...card}
    />
  );
});
