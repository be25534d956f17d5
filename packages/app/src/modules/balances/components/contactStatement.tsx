import {statementEntries} from '@erp/client';
import {ENTRY_NAMES, METHOD_NAMES, type StatementEntry} from '@erp/domain';
import {Badge, Card, Row, Text} from '@erp/ui';
import {compact} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useIsPending, useSyncField} from '../../../data';
import {useFormat, useT} from '../../../shared';
import type {AppModule} from '../../../shell';
import {ENTRY_TONES, useAccountWords, useOpenDocument} from '../data/entries';

const StatementRow = memo(function StatementEntryRow({
  entry,
}: {
  entry: StatementEntry;
}): ReactElement {
  const t = useT('balances');
  const format = useFormat();
  const open = useOpenDocument();
  const {id, type, kind, number, method, invoiceId} = entry;
  const isPending = useIsPending(type === 'invoice' ? null : id);
  const words = useAccountWords();
  const isComplete = useSyncField('isComplete');
  const name = compact([
    format.wording(ENTRY_NAMES[kind][type]),
    method && format.wording(METHOD_NAMES[method]),
  ]);
  return (
    <Card
      testID="statement-entry"
      tone={ENTRY_TONES[type]}
      style={styles.card}
      onPress={() => (invoiceId ? open('invoice', invoiceId) : open(type, id))}
    >
      <Row align="flex-start">
        <Text variant="strong" style={styles.name}>
          {name.join(' · ')}
        </Text>
        <Text variant="strong">{format.money(entry.amount)}</Text>
      </Row>
      {number ? <Text variant="caption">{number}</Text> : null}
      <Row wrap>
        <Text variant="caption">{format.date(entry.date)}</Text>
        {isPending && (
          <Badge label={t('common:pending')} icon="cloud-upload-outline" />
        )}
        <Text variant="caption" align="right" style={styles.balance}>
          {isComplete && words.balance(entry.balance)}
        </Text>
      </Row>
    </Card>
  );
});

export const contactStatement: AppModule['contactHistory'] = {
  label: 'balances:statement.title',
  empty: {icon: 'scale-balance', message: 'balances:statement.empty'},
  query: statementEntries,
  keyOf: (entry: StatementEntry) => `${entry.invoiceId} ${entry.id}`,
  renderRow: (entry: StatementEntry) => <StatementRow entry={entry} />,
};

const styles = StyleSheet.create({
  card: {gap: 2},
  name: {flex: 1},
  balance: {flexGrow: 1},
});
