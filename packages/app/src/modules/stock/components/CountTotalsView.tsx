import {netValueOf, type CountTotals} from '@erp/domain';
import {Column, KeyValue, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';

export function CountTotalsView({totals}: {totals: CountTotals}): ReactElement {
  const t = useT('stock');
  const format = useFormat();
  return (
    <Column gap="xs" testID="count-totals">
      <KeyValue
        label={t('review.missing')}
        value={format.money(totals.missingValue)}
      />
      <KeyValue
        label={t('review.surplus')}
        value={format.money(totals.surplusValue)}
      />
      <KeyValue
        strong
        label={t('review.net')}
        value={format.money(netValueOf(totals))}
      />
      {totals.linesWithoutCost > 0 && (
        <Text variant="caption">
          {t('review.withoutCost', format.plural(totals.linesWithoutCost))}
        </Text>
      )}
    </Column>
  );
}
