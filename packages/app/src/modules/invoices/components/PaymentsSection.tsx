import {METHOD_NAMES, type Invoice, type Payment} from '@erp/domain';
import {Badge, Button, ConfirmSheet, ListRow, Section} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useCommand, withRetryToast} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {METHOD_ICONS, useOpenDocument} from '../../balances';

export function PaymentsSection({
  invoice,
  mayVoid,
}: {
  invoice: Invoice;
  mayVoid: boolean;
}): ReactElement {
  const t = useT('invoices');
  const format = useFormat();
  const voidPayment = useCommand('voidPayment');
  const open = useOpenDocument();
  const [asked, setAsked] = useState<Payment>();

  function rowOf(payment: Payment): ReactElement {
    const {method, voidedAt, sourceId} = payment;
    const amount = format.money(payment.amount);
    const made = `${format.wording(METHOD_NAMES[method])} · ${format.date(payment.date)}`;
    const voided =
      voidedAt &&
      t('payments.voidedBy', {
        name: payment.voidedBy,
        moment: format.dateTime(voidedAt),
      });
    const button = mayVoid && (
      <Button
        compact
        variant="text"
        tone="error"
        label={t('payments.void')}
        aria-label={t('payments.voidLabel', {amount})}
        onPress={() => setAsked(payment)}
      />
    );
    return (
      <ListRow
        key={payment.id}
        icon={METHOD_ICONS[method]}
        tone={voided ? 'neutral' : 'success'}
        title={amount}
        subtitle={voided ? `${made}\n${voided}` : made}
        trailing={
          voided ? (
            <Badge label={t('payments.voided')} />
          ) : sourceId ? undefined : (
            button
          )
        }
        onPress={
          sourceId
            ? () => open(method === 'return' ? method : 'payment', sourceId)
            : undefined
        }
      />
    );
  }

  return (
    <Section title={t('payments.title')} testID="payments">
      {invoice.payments.map(rowOf)}
      {asked && (
        <ConfirmSheet
          tone="error"
          title={t('payments.voidTitle')}
          message={t('payments.voidMessage', {
            amount: format.money(asked.amount),
          })}
          confirmLabel={t('payments.voidConfirm')}
          onClose={() => setAsked(undefined)}
          onConfirm={() =>
            withRetryToast(async () => {
              await voidPayment({id: invoice.id, paymentId: asked.id});
              setAsked(undefined);
            })
          }
        />
      )}
    </Section>
  );
}
