import {
  exact,
  METHOD_NAMES,
  ORDER_KIND_RULES,
  stillOwed,
  type AccountPaymentMethod,
  type Order,
  type ReturnGoodsInput,
} from '@erp/domain';
import {ActionBar, Button, ChipRow, KeyValue, Notice, Text} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useWorkspace} from '../../../data';
import {useFormat, useT} from '../../../shared';
import type {ReturnEntry} from '../data/useReturnEntry';

export type Money = Pick<
  ReturnGoodsInput,
  'refundAmount' | 'paidAmount' | 'method'
>;

/** The credit, and the ways to finish: on the account, or with money now. */
export function SettleBar({
  order: {kind, channel},
  isWalkIn,
  entry: {outcome, fault, isReady},
  onSave,
}: {
  order: Order;
  isWalkIn: boolean;
  entry: ReturnEntry;
  onSave: (money: Money) => unknown;
}): ReactElement {
  const t = useT('returns');
  const format = useFormat();
  const mayBook = useWorkspace().may(ORDER_KIND_RULES[kind].invoicePermission);
  const methods: AccountPaymentMethod[] =
    channel === 'direct'
      ? ['cash', 'card', 'bank']
      : ['marketplace', 'bank', 'cash'];
  const [method, setMethod] = useState(methods[0]);
  const {
    credit = '0',
    refundable = '0',
    payable = '0',
    exchangeOrder,
  } = outcome ?? {};
  const takes = exact(payable).gt(0);
  const moves = mayBook && (takes || exact(refundable).gt(0));
  const amount = format.money(takes ? payable : refundable);
  const offUnpaid = stillOwed(credit, refundable);

  const figures = (
    <>
      <KeyValue
        strong={!moves}
        testID="credit"
        label={t('money.credit')}
        value={format.money(credit)}
      />
      {exchangeOrder && (
        <KeyValue
          label={t('exchange.title')}
          value={format.money(exchangeOrder.grandTotal)}
        />
      )}
      {exchangeOrder?.grandTotal === credit && (
        <Text variant="caption">{t('money.even')}</Text>
      )}
      {!exchangeOrder && exact(offUnpaid).gt(0) && (
        <Text variant="caption">
          {t('money.offUnpaid', {amount: format.money(offUnpaid)})}
        </Text>
      )}
      {moves && (
        <>
          <KeyValue
            strong
            testID="difference"
            label={t(takes ? 'money.payable' : 'money.refundable')}
            value={amount}
          />
          <ChipRow
            label={t('money.method')}
            options={methods.map(value => ({
              value,
              label: format.wording(METHOD_NAMES[value]),
            }))}
            value={method}
            onChange={setMethod}
          />
        </>
      )}
    </>
  );
  const hint = fault ? (
    <Notice tone="error" message={format.wording(fault)} />
  ) : (
    <Text variant="caption">{t('editor.choose')}</Text>
  );
  return (
    <ActionBar summary={outcome ? figures : hint}>
      {moves && !isWalkIn && (
        <Button
          variant="outlined"
          label={t('money.keep')}
          disabled={!isReady}
          onPress={() => onSave({})}
        />
      )}
      {moves ? (
        <Button
          grow
          label={t(takes ? 'money.take' : `${kind}.refund`, {amount})}
          disabled={!isReady}
          onPress={() =>
            onSave({
              method,
              ...(takes ? {paidAmount: payable} : {refundAmount: refundable}),
            })
          }
        />
      ) : (
        <Button
          grow
          icon="check"
          label={t(exchangeOrder ? 'money.saveExchange' : 'money.save')}
          disabled={!isReady}
          onPress={() => onSave({})}
        />
      )}
    </ActionBar>
  );
}
