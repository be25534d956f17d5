import {ENTRY_NAMES, exact, type Return} from '@erp/domain';
import {Button, KeyValue, ListRow, Section} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRecord} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {AccountPaymentSheet, useOpenDocument} from '../../balances';

/** What a return's credit has settled, and what is left of it to refund. */
export function CreditUse({
  record: {id, kind, contactId, exchangeOrderId},
  mayBook,
}: {
  record: Return;
  mayBook: boolean;
}): ReactElement | null {
  const t = useT('returns');
  const format = useFormat();
  const open = useOpenDocument();
  const entry = useRecord('accountEntries', id).data;
  const isKept =
    useRecord('orders', exchangeOrderId).data?.status === 'shipped';
  const [refunding, setRefunding] = useState(false);
  if (!entry || entry.voidedAt || exact(entry.amount).eq(0)) return null;
  const {shares, unappliedAmount: amount} = entry;
  return (
    <Section testID="credit-use" title={t('detail.use')}>
      {shares.map((share, index) => (
        <ListRow
          key={index}
          title={format.wording(ENTRY_NAMES[kind][share.type])}
          subtitle={share.number ?? undefined}
          value={format.money(share.amount)}
          onPress={() => open(share.type, share.itemId)}
        />
      ))}
      {exact(amount).gt(0) && (
        <>
          <KeyValue
            strong
            label={t(isKept ? 'detail.kept' : 'detail.unused')}
            value={format.money(amount)}
          />
          {mayBook && !isKept && (
            <Button
              compact
              variant="outlined"
              label={t(`${kind}.refund`, {amount: format.money(amount)})}
              onPress={() => setRefunding(true)}
            />
          )}
        </>
      )}
      {refunding && (
        <AccountPaymentSheet
          aim={{contactId, kind, amount, refund: true, sourceId: id}}
          onClose={() => setRefunding(false)}
        />
      )}
    </Section>
  );
}
