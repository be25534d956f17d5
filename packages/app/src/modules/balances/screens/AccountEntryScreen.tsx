import {
  balanceEffectOf,
  ENTRY_NAMES,
  entryFacts,
  entryParts,
  isMoney,
  receiptCode,
  sizeOfAmount,
  type AccountEntry,
} from '@erp/domain';
import {
  Badge,
  Button,
  Card,
  ConfirmSheet,
  Divider,
  KeyValue,
  ListRow,
  Notice,
  Row,
  ScrollScreen,
  Section,
  Text,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {
  useCommand,
  useIsPending,
  useRecord,
  useWorkspace,
  withRetryToast,
} from '../../../data';
import {NoRecord, useFormat, useLanguage, useT} from '../../../shared';
import {useAppNavigation, useHeader, type ScreenProps} from '../../../shell';
import {AccountPaymentSheet} from '../components/AccountPaymentSheet';
import {OpeningBalanceSheet} from '../components/OpeningBalanceSheet';
import {ReceiptBar} from '../components/ReceiptBar';
import {
  ENTRY_TONES,
  isAny,
  standingOf,
  useMayBook,
  useOpenDocument,
} from '../data/entries';

function Summary({entry}: {entry: AccountEntry}): ReactElement {
  const t = useT('balances');
  const format = useFormat();
  const language = useLanguage();
  const isPending = useIsPending(entry.id);
  return (
    <Card
      testID="entry-summary"
      tone={entry.voidedAt ? 'neutral' : ENTRY_TONES[entry.type]}
    >
      <Row justify="space-between" wrap>
        <Text selectable variant="display">
          {format.money(sizeOfAmount(entry.amount))}
        </Text>
        {entry.type === 'opening' && (
          <Badge label={t(`balance.${standingOf(balanceEffectOf(entry))}`)} />
        )}
        {isPending && (
          <Badge label={t('common:pending')} icon="cloud-upload-outline" />
        )}
      </Row>
      <Divider />
      {entryFacts(entry, language).map(fact => (
        <KeyValue key={fact.label} {...fact} />
      ))}
    </Card>
  );
}

function Parts({entry}: {entry: AccountEntry}): ReactElement | null {
  const t = useT('balances');
  const format = useFormat();
  const open = useOpenDocument();
  const parts = entryParts(entry, useLanguage());
  if (parts.length === 0) return null;
  return (
    <Section title={t('entry.parts')} testID="entry-parts">
      {parts.map(({label, amount, share}, place) => (
        <ListRow
          key={place}
          title={label}
          value={format.money(amount)}
          onPress={share && (() => open(share.type, share.itemId))}
        />
      ))}
    </Section>
  );
}

function EntryView({entry}: {entry: AccountEntry}): ReactElement {
  const t = useT('balances');
  const invoiceWord = useT('invoices');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const {id, type, kind, contactId, orderId, voidedAt, unappliedAmount} = entry;
  const contact = useRecord('contacts', contactId).data;
  const order = useRecord('orders', orderId).data;
  const voidPayment = useCommand('voidAccountPayment');
  const mayBook = useMayBook()(kind);
  const mayCorrect = useWorkspace().may('administer') && type === 'opening';
  const [sheet, setSheet] = useState<'void' | 'opening' | 'refund'>();
  const close = (): void => setSheet(undefined);
  const hasReceipt = isMoney(entry) && !voidedAt;
  const voiding = t(entry.method === 'cheque' ? 'void.cheque' : 'void.action');
  useHeader({
    title: format.wording(ENTRY_NAMES[kind][type]),
    subtitle: isMoney(entry) ? receiptCode(entry) : undefined,
    actions: [
      mayCorrect && {
        icon: 'pencil-outline',
        label: t('common:edit'),
        onPress: () => setSheet('opening'),
      },
    ],
  });
  return (
    <ScrollScreen footer={hasReceipt && <ReceiptBar entry={entry} />}>
      {voidedAt ? (
        <Notice
          tone="error"
          message={invoiceWord('payments.voidedBy', {
            name: entry.voidedBy,
            moment: format.dateTime(voidedAt),
          })}
        />
      ) : null}
      <Summary entry={entry} />
      <Card>
        <ListRow
          icon="account-outline"
          title={contact?.name ?? ''}
          subtitle={t(`${kind}.party`)}
          onPress={() => navigate('ContactDetail', {id: contactId})}
        />
        {order && (
          <ListRow
            icon="clipboard-text-outline"
            title={order.number ?? invoiceWord('fields.order')}
            onPress={() => navigate('OrderDetail', {id: order.id})}
          />
        )}
      </Card>
      <Parts entry={entry} />
      {mayBook && isAny(unappliedAmount) && (
        <Button
          variant="text"
          label={t(`${kind}.refundOf`, {amount: format.money(unappliedAmount)})}
          onPress={() => setSheet('refund')}
        />
      )}
      {mayBook && hasReceipt && (
        <Button
          variant="text"
          tone="error"
          label={voiding}
          onPress={() => setSheet('void')}
        />
      )}
      <ConfirmSheet
        visible={sheet === 'void'}
        tone="error"
        title={invoiceWord('payments.voidTitle')}
        message={t(type === 'refund' ? 'void.refund' : 'void.payment', {
          amount: format.money(entry.amount),
        })}
        confirmLabel={invoiceWord('payments.voidConfirm')}
        onClose={close}
        onConfirm={() =>
          withRetryToast(async () => {
            await voidPayment({id});
            close();
          })
        }
      />
      {sheet === 'refund' && (
        <AccountPaymentSheet
          aim={{
            contactId,
            kind,
            refund: true,
            sourceId: id,
            amount: unappliedAmount,
          }}
          onClose={close}
        />
      )}
      {sheet === 'opening' && contact && (
        <OpeningBalanceSheet contact={contact} side={kind} onClose={close} />
      )}
    </ScrollScreen>
  );
}

export function AccountEntryScreen({
  params,
}: ScreenProps<'AccountEntry'>): ReactElement {
  const t = useT('balances');
  const record = useRecord('accountEntries', params.id);
  return record.data ? (
    <EntryView entry={record.data} />
  ) : (
    <NoRecord record={record} missing={t('entry.missing')} />
  );
}
