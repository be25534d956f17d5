import {orderView} from '@erp/client';
import {exact, type Decimal} from '@erp/domain';
import {Card, Column, HeaderPanel, IconButton, Row, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useIsOnline, useLocalQuery} from '../../../../data';
import {useFormat, useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';

/** The change to give, and the invoice once there is one. It stays until the next sale begins. */
export function LastSale({
  orderId,
  change,
}: {
  orderId: string;
  change: Decimal;
}): ReactElement | null {
  const t = useT('orders');
  const {money} = useFormat();
  const {navigate} = useAppNavigation();
  const online = useIsOnline();
  const view = useLocalQuery(orderView, orderId).data;
  if (!view) return null;
  const {order, invoice, pending} = view;
  const number = invoice?.number;
  const sold = t('counter.sold', {amount: money(order.grandTotal)});
  const hasChange = exact(change).gt(0);
  const waiting = online ? 'counter.issuing' : 'counter.issuedLater';
  return (
    <HeaderPanel>
      <Card tone="success" testID="last-sale">
        <Row>
          <Column grow gap="none" role="status">
            {hasChange && <Text variant="label">{sold}</Text>}
            <Text variant="title">
              {hasChange ? `${t('counter.change')} ${money(change)}` : sold}
            </Text>
            <Text variant="caption">
              {number ?? t(pending ? waiting : 'counter.notIssued')}
            </Text>
          </Column>
          {number && (
            <IconButton
              variant="outlined"
              icon="printer-outline"
              label={t('counter.print')}
              onPress={() =>
                navigate('Document', {
                  path: `/invoices/${invoice.id}/pdf`,
                  name: number,
                })
              }
            />
          )}
          <IconButton
            variant="outlined"
            icon="chevron-right"
            label={t(invoice ? 'actions.openInvoice' : 'editor.openOrder')}
            onPress={() =>
              invoice
                ? navigate('InvoiceDetail', {id: invoice.id})
                : navigate('OrderDetail', {id: orderId})
            }
          />
        </Row>
      </Card>
    </HeaderPanel>
  );
}
