import {orderView, returnableOn} from '@erp/client';
import {mayReturn} from '@erp/domain';
import {EmptyState} from '@erp/ui';
import type {ReactElement} from 'react';
import {useIsArriving, useLocalQuery, useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {NoOrder} from '../../orders';
import {ReturnForm} from '../components/ReturnForm';

export function ReturnEditorScreen({
  params: {orderId, variantId},
}: ScreenProps<'ReturnEditor'>): ReactElement {
  const t = useT('returns');
  const orders = useT('orders');
  const {role} = useWorkspace();
  const {replace} = useAppNavigation();
  // Without all earlier returns and payments, the credit would be wrong.
  const isArriving = useIsArriving(['orders', 'invoices', 'returns']);
  const sale = useLocalQuery(orderView, orderId);
  const lines = useLocalQuery(returnableOn, orderId);
  if (!sale.data || !lines.data || isArriving) {
    const {error, retry} = sale.error ? sale : lines;
    return <NoOrder isGone={sale.data === null} {...{error, retry}} />;
  }
  const {order, invoice} = sale.data;
  return mayReturn(order, invoice, role) ? (
    <ReturnForm
      key={orderId}
      view={sale.data}
      lines={lines.data}
      variantId={variantId}
    />
  ) : (
    <EmptyState
      icon="lock-outline"
      tone="neutral"
      message={t(
        mayReturn(order, invoice, 'owner')
          ? 'common:shell.notAllowed'
          : 'editor.notYet',
      )}
      action={{
        label: orders('editor.openOrder'),
        onPress: () => replace('OrderDetail', {id: orderId}),
      }}
    />
  );
}
