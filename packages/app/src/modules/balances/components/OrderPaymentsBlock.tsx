import {paymentsOfOrder} from '@erp/client';
import {ENTRY_NAMES, takesDeposit, type Order} from '@erp/domain';
import {Button, Column, Divider, KeyValue, ListRow, Row} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLocalQuery} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {
  isAny,
  METHOD_ICONS,
  useMayBook,
  useOpenDocument,
} from '../data/entries';
import {AccountPaymentSheet, type PaymentAim} from './AccountPaymentSheet';

/** Under an order's totals: what is paid and left, and its deposits. */
export function OrderPaymentsBlock({
  order,
}: {
  order: Order;
}): ReactElement | null {
  const t = useT('balances');
  const format = useFormat();
  const open = useOpenDocument();
  const {id: orderId, contactId, kind} = order;
  const mayBook = useMayBook()(kind);
  const {
    entries = [],
    unapplied = '0',
    paid = '0',
    left = '0',
  } = useLocalQuery(paymentsOfOrder, orderId).data ?? {};
  const [aim, setAim] = useState<PaymentAim>();
  const deposit = {contactId, kind, orderId};
  const offersDeposit =
    mayBook && takesDeposit(order) && (isAny(left) || !isAny(paid));
  const offersRefund = mayBook && isAny(unapplied);
  if (!offersDeposit && !isAny(paid) && entries.length === 0 && !aim)
    return null;
  return (
    <Column gap="xs" testID="order-payments">
      {isAny(paid) && (
        <>
          <Divider />
          <KeyValue
            testID="order-paid"
            label={t('order.paid')}
            value={format.money(paid)}
          />
          <KeyValue
            strong
            testID="order-left"
            label={t('order.left')}
            value={format.money(left)}
          />
        </>
      )}
      {entries.map(({id, type, method, amount, date}) => (
        <ListRow
          key={id}
          icon={METHOD_ICONS[method ?? 'return']}
          tone={type === 'refund' ? 'caution' : 'success'}
          title={
            type === 'payment'
              ? t('order.deposit')
              : format.wording(ENTRY_NAMES[kind][type])
          }
          subtitle={format.date(date)}
          value={format.money(amount)}
          onPress={() => open(type, id)}
        />
      ))}
      {(offersDeposit || offersRefund) && (
        <Row wrap justify="flex-end">
          {offersRefund && (
            <Button
              compact
              variant="text"
              label={t(`${kind}.refundDeposit`)}
              onPress={() =>
                setAim({...deposit, refund: true, amount: unapplied})
              }
            />
          )}
          {offersDeposit && (
            <Button
              compact
              variant="text"
              icon="cash-plus"
              label={t(`${kind}.deposit`)}
              onPress={() => setAim(deposit)}
            />
          )}
        </Row>
      )}
      {aim && (
        <AccountPaymentSheet aim={aim} onClose={() => setAim(undefined)} />
      )}
    </Column>
  );
}
