import {paymentsOfOrder, type OrderEditing} from '@erp/client';
import {
  exact,
  likelyTenders,
  METHOD_NAMES,
  readTender,
  stillOwed,
} from '@erp/domain';
import {
  Button,
  ChipRow,
  ChoiceField,
  KeyValue,
  Sheet,
  useIsWide,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLocalQuery, useRecord} from '../../../../data';
import {DecimalField, useFormat, useT} from '../../../../shared';
import {useEditing} from '../editor/useEditing';
import type {Tender} from './counter';

const METHODS = ['cash', 'card', 'bank'] as const;
type Way = (typeof METHODS)[number] | 'account';

/** Opens on exact cash, so that the commonest sale is one more tap. */
export function CheckoutSheet({
  editing,
  onSell,
  onClose,
}: {
  editing: OrderEditing;
  onSell: (tender: Tender) => unknown;
  onClose: () => void;
}): ReactElement {
  const t = useT('orders');
  const {money, wording, currency} = useFormat();
  const wide = useIsWide();
  const total = useEditing(editing, state => state.totals.grandTotal);
  const contact = useRecord(
    'contacts',
    useEditing(editing, state => state.entry.contactId),
  ).data;
  const deposits = useLocalQuery(paymentsOfOrder, editing.id);
  const [way, setWay] = useState<Way>('cash');
  const [typed, setTyped] = useState('');
  const due = stillOwed(total, deposits.data?.paid ?? '0');
  const handed = {cash: typed, card: '', bank: '', account: '0'}[way];
  const {amount, change, rest, fault} = readTender(handed, due, contact ?? {});
  const isReady = !fault && !deposits.loading;
  const sell = (): unknown =>
    isReady &&
    onSell(
      way !== 'account' && exact(amount).gt(0)
        ? {amount, method: way, change}
        : {change},
    );

  return (
    <Sheet
      title={t('counter.payment')}
      subtitle={contact?.name}
      onClose={onClose}
      footer={
        <Button
          grow
          icon="check"
          label={t('counter.complete')}
          disabled={!isReady}
          onPress={sell}
        />
      }
    >
      <KeyValue
        strong
        label={t(due === total ? 'totals.total' : 'counter.afterDeposit')}
        value={money(due)}
      />
      <ChoiceField<Way>
        label={t('counter.method')}
        options={[
          ...METHODS.map(value => ({
            value,
            label: wording(METHOD_NAMES[value]),
          })),
          ...(contact && !contact.walkIn
            ? [{value: 'account' as const, label: t('counter.onAccount')}]
            : []),
        ]}
        value={way}
        onChange={setWay}
      />
      {way === 'cash' && (
        <>
          <DecimalField
            autoFocus={wide}
            label={t('counter.received')}
            placeholder={money(due)}
            suffix={currency}
            value={typed}
            error={fault && wording(fault)}
            onChange={setTyped}
            onSubmitEditing={sell}
          />
          <ChipRow
            wrap
            label={t('counter.notes')}
            options={likelyTenders(due).map(value => ({
              value,
              label: money(value),
            }))}
            value={typed}
            onChange={setTyped}
          />
        </>
      )}
      {exact(rest).gt(0) && !fault ? (
        <KeyValue strong label={t('counter.onAccount')} value={money(rest)} />
      ) : (
        way === 'cash' && (
          <KeyValue
            strong
            testID="change"
            label={t('counter.change')}
            value={money(change)}
          />
        )
      )}
    </Sheet>
  );
}
