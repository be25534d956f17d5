import type {OrderView} from '@erp/client';
import {
  amountsIncludeVat,
  field,
  takesExchanges,
  type Item,
  type ReturnableLine,
  type ReturnOutcome,
} from '@erp/domain';
import {
  Button,
  CollapsibleSection,
  Column,
  HeaderPanel,
  Screen,
  showToast,
  TextField,
  VirtualList,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {newId, useRun, withRetryToast} from '../../../data';
import {
  DateField,
  ScanTarget,
  useFormat,
  useLeaveGuard,
  useT,
} from '../../../shared';
import {useAppNavigation, useHeader} from '../../../shell';
import {ScanField, useOrderStep} from '../../orders';
import {useReturnEntry} from '../data/useReturnEntry';
import {ExchangePicker, GivenSection} from './ExchangeParts';
import {ReturnLineCard} from './ReturnLineCard';
import {SettleBar, type Money} from './SettleBar';

export function ReturnForm({
  view,
  lines,
  variantId,
}: {
  view: OrderView;
  lines: ReturnableLine[];
  variantId?: string;
}): ReactElement {
  const t = useT('returns');
  const format = useFormat();
  const run = useRun();
  const {replace} = useAppNavigation();
  const {attempt, sheet} = useOrderStep();
  const entry = useReturnEntry(view, lines, variantId);
  // One id for the screen, so that saving twice cannot credit twice.
  const [ids] = useState(() => ({returnId: newId(), paymentId: newId()}));
  const [notes, setNotes] = useState({
    date: format.today(),
    reason: '',
    documentNumber: '',
  });
  const [exchanging, setExchanging] = useState<ReturnableLine | 'any'>();
  const guard = useLeaveGuard(
    entry.isTouched || notes.reason + notes.documentNumber !== '',
  );
  const {order, contact, invoice, items} = view;
  const isWalkIn = Boolean(contact?.walkIn);
  const line = exchanging === 'any' ? undefined : exchanging;
  useHeader({
    subtitle: [invoice?.number ?? order.number, contact?.name]
      .filter(Boolean)
      .join(' · '),
    actions: [
      {
        icon: 'check-all',
        label: t('editor.all'),
        showLabel: true,
        onPress: entry.takeAll,
      },
    ],
  });

  function give(item: Item): void {
    setExchanging(undefined);
    if (line) entry.exchange(line, item);
    else entry.give(item, '1');
  }

  async function finish({
    return: record,
    exchangeOrder,
    credit,
  }: ReturnOutcome): Promise<void> {
    showToast({
      message: exchangeOrder
        ? t('money.exchanged')
        : t('money.saved', {amount: format.money(credit)}),
    });
    guard.release();
    if (record) replace('ReturnDetail', {id: record.id});
    else replace('OrderDetail', {id: (exchangeOrder ?? order).id});
    // Where the sale itself is invoiced later, so is its exchange.
    if (exchangeOrder && (record || isWalkIn))
      await withRetryToast(() => run('billOrder', {id: exchangeOrder.id}));
  }

  const save = (money: Money): Promise<void> =>
    attempt(
      override =>
        run('returnGoods', {
          ...entry.input,
          ...ids,
          ...notes,
          ...money,
          ...override,
        }).then(finish),
      {step: order.kind === 'sales' ? 'save' : 'return', orderId: order.id},
    );

  const footer = (
    <Column gap="md">
      <GivenSection entry={entry} />
      {takesExchanges(order) && (
        <Button
          variant="text"
          icon="swap-horizontal"
          label={t('exchange.add')}
          onPress={() => setExchanging('any')}
        />
      )}
      {invoice?.number && (
        <CollapsibleSection
          icon="note-text-outline"
          title={t('editor.details')}
        >
          <TextField
            label={t('fields.reason')}
            maxLength={field.NOTE_LENGTH}
            value={notes.reason}
            onChangeText={reason => setNotes({...notes, reason})}
          />
          <DateField
            label={t('fields.date')}
            min={invoice.issueDate ?? undefined}
            max={format.today()}
            value={notes.date}
            onChange={date => setNotes({...notes, date})}
          />
          <TextField
            label={t('fields.documentNumber')}
            hint={t('fields.documentHint')}
            maxLength={field.NAME_LENGTH}
            value={notes.documentNumber}
            onChangeText={documentNumber =>
              setNotes({...notes, documentNumber})
            }
          />
        </CollapsibleSection>
      )}
    </Column>
  );
  return (
    <Screen>
      <HeaderPanel>
        <ScanField
          label={t('editor.scan')}
          outcome={entry.scanned}
          onScan={entry.scan}
        />
      </HeaderPanel>
      <ScanTarget onScan={entry.scan}>
        <VirtualList
          items={lines}
          keyOf={each => each.id}
          extraData={entry.typed}
          clearFab={false}
          empty={{message: t('editor.notYet')}}
          footer={footer}
          renderItem={each => (
            <ReturnLineCard
              kind={order.kind}
              line={each}
              typed={entry.typed[each.id]}
              withVat={amountsIncludeVat(order, order.lines)}
              onType={entry.type}
              onExchange={takesExchanges(order) ? setExchanging : undefined}
            />
          )}
        />
      </ScanTarget>
      <SettleBar {...{order, isWalkIn, entry}} onSave={save} />
      {exchanging && (
        <ExchangePicker
          productId={items[line?.variantId ?? '']?.product.id}
          onPick={give}
          onClose={() => setExchanging(undefined)}
        />
      )}
      {sheet}
      {guard.sheet}
    </Screen>
  );
}
