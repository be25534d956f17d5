import {
  exact,
  openAmountOf,
  UNPAID_INVOICE_STATUSES,
  type Invoice,
} from '@erp/domain';
import {Badge, Card, Column, Divider, KeyValue, Row, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useIsPending} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useEInvoiceBadge} from '../../e-invoice';
import {useOrderBadges} from '../../orders';
import {INVOICE_TONES, lateness} from '../data/statuses';

/** The status, what is open, and the dates. */
export function InvoiceSummary({invoice}: {invoice: Invoice}): ReactElement {
  const t = useT('invoices');
  const format = useFormat();
  const pending = useIsPending(invoice.id);
  const channel = useOrderBadges().channel(invoice.channel);
  const eInvoice = useEInvoiceBadge(invoice);
  const {status, issueDate, dueDate, supplierNumber} = invoice;
  const tone = INVOICE_TONES[status];
  const unpaid = UNPAID_INVOICE_STATUSES.includes(status);
  const late = lateness(invoice, t, format);
  return (
    <Card tone={tone} testID="invoice-summary">
      <Row align="flex-start" justify="space-between" wrap>
        <Column gap="none">
          <Text variant="label">
            {t(unpaid ? 'fields.open' : 'fields.total')}
          </Text>
          <Text selectable variant="display" testID="invoice-amount">
            {format.money(unpaid ? openAmountOf(invoice) : invoice.grandTotal)}
          </Text>
        </Column>
        <Column gap="xs" align="flex-end">
          <Badge label={t(`status.${status}`)} tone={tone} />
          {late && <Badge label={late.text} tone="error" />}
          {eInvoice && <Badge {...eInvoice} />}
          {channel && <Badge {...channel} />}
          {pending && (
            <Badge label={t('common:pending')} icon="cloud-upload-outline" />
          )}
        </Column>
      </Row>
      {issueDate && dueDate ? (
        <>
          <Divider />
          {unpaid && exact(invoice.paidAmount).gt(0) && (
            <KeyValue
              label={t('fields.paid')}
              value={format.money(invoice.paidAmount)}
            />
          )}
          <KeyValue
            label={t('fields.issueDate')}
            value={format.date(issueDate)}
          />
          <KeyValue label={t('fields.dueDate')} value={format.date(dueDate)} />
          {supplierNumber ? (
            <KeyValue
              label={t('fields.supplierNumber')}
              value={supplierNumber}
            />
          ) : null}
        </>
      ) : null}
    </Card>
  );
}
