import {contactAccount} from '@erp/client';
import {
  ORDER_KINDS,
  ORDER_KINDS_OF,
  sizeOfAmount,
  stillOwed,
  type Contact,
} from '@erp/domain';
import {Button, Card, Column, ErrorState, Row, Text} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLocalQuery, useSyncField} from '../../../data';
import {OnceDownloaded, useFormat, useT} from '../../../shared';
import {isAny, standingOf, useMayBook} from '../data/entries';
import {AccountPaymentSheet, type PaymentAim} from './AccountPaymentSheet';
import {SideRows} from './SideRows';
import {StatementPeriodSheet} from './StatementPeriodSheet';

const TONES = {settled: 'neutral', owed: 'success', owing: 'caution'} as const;

/** Who owes whom, what stands behind that, and the ways to move money. */
export function AccountCard({contact}: {contact: Contact}): ReactElement {
  const t = useT('balances');
  const format = useFormat();
  const mayBook = useMayBook();
  const [aim, setAim] = useState<PaymentAim>();
  const [asksPeriod, setAsksPeriod] = useState(false);
  const isReady = useSyncField('isReady');
  const contactId = contact.id;
  const {
    data: account,
    error,
    retry,
  } = useLocalQuery(contactAccount, {contactId, today: format.today()});
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!isReady) return <OnceDownloaded stage="isReady" />;

  const standing = standingOf(account?.balance ?? '0');
  const kinds = ORDER_KINDS.filter(
    kind =>
      ORDER_KINDS_OF[contact.type].includes(kind) ||
      Object.values(account?.[kind] ?? {}).some(isAny),
  );
  return (
    <Card tone={TONES[standing]} testID="account">
      <Row align="flex-start" justify="space-between" wrap>
        <Column gap="none" testID="balance">
          <Text variant="label">{t('balance.title')}</Text>
          <Text selectable variant="display">
            {account ? format.money(sizeOfAmount(account.balance)) : ' '}
          </Text>
          <Text variant="caption" tone={TONES[standing]}>
            {account ? t(`balance.${standing}`) : ' '}
          </Text>
        </Column>
        <Button
          compact
          variant="text"
          icon="file-pdf-box"
          label={t('statement.title')}
          aria-label={t('statement.pdf')}
          onPress={() => setAsksPeriod(true)}
        />
      </Row>
      {!contact.walkIn && kinds.some(mayBook) && (
        <Row>
          {kinds.filter(mayBook).map(kind => (
            <Button
              key={kind}
              grow
              variant="outlined"
              icon={kind === 'sales' ? 'cash-plus' : 'cash-minus'}
              label={t(`${kind}.book`)}
              disabled={!account}
              onPress={() =>
                account &&
                setAim({
                  contactId,
                  kind,
                  amount: stillOwed(
                    account[kind].open,
                    account[kind].freeCredit,
                  ),
                })
              }
            />
          ))}
        </Row>
      )}
      {account &&
        kinds.map(kind => (
          <SideRows
            key={kind}
            side={{contactId, kind}}
            figures={account[kind]}
            onRefund={amount => setAim({contactId, kind, amount, refund: true})}
          />
        ))}
      <OnceDownloaded stage="isComplete" />
      {aim && (
        <AccountPaymentSheet aim={aim} onClose={() => setAim(undefined)} />
      )}
      {asksPeriod && (
        <StatementPeriodSheet
          contact={contact}
          onClose={() => setAsksPeriod(false)}
        />
      )}
    </Card>
  );
}
