import {exact, toAmount, type Decimal} from '@erp/domain';
import {Card, Column, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';

/** Above zero the contact owes us; below, we owe them. */
export function BalanceCard({balance}: {balance?: Decimal}): ReactElement {
  const t = useT('contacts');
  const format = useFormat();
  const sign = exact(balance ?? 0).cmp(0);
  const state = sign === 0 ? 'settled' : sign > 0 ? 'owed' : 'owing';
  const tones = {
    settled: 'neutral',
    owed: 'success',
    owing: 'caution',
  } as const;
  return (
    <Card tone={tones[state]} testID="balance">
      <Column gap="none">
        <Text variant="label">{t('balance.title')}</Text>
        <Text selectable variant="display">
          {balance ? format.money(toAmount(exact(balance).abs())) : ' '}
        </Text>
        <Text variant="caption" tone={tones[state]}>
          {balance ? t(`balance.${state}`) : ' '}
        </Text>
      </Column>
    </Card>
  );
}
