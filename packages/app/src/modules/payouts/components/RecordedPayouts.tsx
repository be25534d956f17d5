import {payoutList} from '@erp/client';
import {DEDUCTION_NAMES, type Marketplace, type Payout} from '@erp/domain';
import {
  Button,
  CollapsibleSection,
  ConfirmSheet,
  HeaderPanel,
  KeyValue,
  RecordCard,
  Screen,
  Sheet,
  useRecordHeight,
  VirtualList,
} from '@erp/ui';
import {compact} from 'es-toolkit';
import {useState, type ReactElement, type ReactNode} from 'react';
import {
  usePagedQuery,
  useRun,
  useWorkspace,
  withRetryToast,
} from '../../../data';
import {useFormat, useT} from '../../../shared';

function PayoutDetails({
  payout,
  onClose,
}: {
  payout: Payout;
  onClose: () => void;
}): ReactElement {
  const t = useT('payouts');
  const format = useFormat();
  const run = useRun();
  const mayVoid = useWorkspace().may('salesInvoices') && !payout.voidedAt;
  const [asking, setAsking] = useState(false);
  return (
    <Sheet
      title={format.date(payout.date)}
      subtitle={compact([
        payout.reference,
        payout.recordedBy,
        payout.voidedAt && t('voided'),
      ]).join(' · ')}
      onClose={onClose}
      footer={
        mayVoid && (
          <Button
            grow
            variant="outlined"
            tone="error"
            label={t('void')}
            onPress={() => setAsking(true)}
          />
        )
      }
    >
      <KeyValue
        strong
        label={t('amount')}
        value={format.money(payout.amount)}
      />
      {payout.deductions.map(({type, amount}, at) => (
        <KeyValue
          key={at}
          label={format.wording(DEDUCTION_NAMES[type])}
          value={format.money(amount)}
        />
      ))}
      {payout.refunds.map(({id, number, amount}) => (
        <KeyValue
          key={id}
          label={t('refund', {number: number ?? ''})}
          value={format.money(amount)}
        />
      ))}
      <CollapsibleSection
        icon="receipt-text-outline"
        title={t('invoices', {count: payout.invoices.length})}
      >
        {payout.invoices.map(({id, number, amount}) => (
          <KeyValue
            key={id}
            label={number ?? ''}
            value={format.money(amount)}
          />
        ))}
      </CollapsibleSection>
      <ConfirmSheet
        visible={asking}
        tone="error"
        title={t('void')}
        message={t('voidMessage')}
        confirmLabel={t('void')}
        onConfirm={() =>
          withRetryToast(() => run('voidPayout', {id: payout.id}).then(onClose))
        }
        onClose={() => setAsking(false)}
      />
    </Sheet>
  );
}

export function RecordedPayouts({
  marketplace,
  segments,
}: {
  marketplace: Marketplace;
  segments: ReactNode;
}): ReactElement {
  const t = useT('payouts');
  const format = useFormat();
  const height = useRecordHeight(1);
  const [opened, setOpened] = useState<Payout>();
  return (
    <Screen>
      <HeaderPanel>{segments}</HeaderPanel>
      <VirtualList
        {...usePagedQuery(payoutList, {marketplace})}
        itemHeight={height}
        keyOf={payout => payout.id}
        empty={{icon: 'bank-transfer-in', message: t('none')}}
        renderItem={payout => (
          <RecordCard
            height={height}
            tone={payout.voidedAt ? 'error' : 'success'}
            title={format.date(payout.date)}
            amount={format.money(payout.amount)}
            lines={[
              {
                text: compact([
                  t('invoices', {count: payout.invoices.length}),
                  payout.reference,
                ]).join(' · '),
              },
            ]}
            badges={[payout.voidedAt && {tone: 'error', label: t('voided')}]}
            onPress={() => setOpened(payout)}
          />
        )}
      />
      {opened && (
        <PayoutDetails payout={opened} onClose={() => setOpened(undefined)} />
      )}
    </Screen>
  );
}
