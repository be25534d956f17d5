import type {Earnings} from '@erp/domain';
import {Flow, Text} from '@erp/ui';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useWorkspace} from '../../../data';
import {useFormat, useT} from '../../../shared';

/** A sale's margin for owners, and for anyone how many of its lines are below cost. */
export function Earned({earnings}: {earnings: Earnings}): ReactElement | null {
  const t = useT('orders');
  const format = useFormat();
  const margin = useWorkspace().may('administer') && earnings.margin;
  const count = earnings.belowCost.size;
  if (!margin && count === 0) return null;
  return (
    <Flow testID="earnings">
      {margin && (
        <Text variant="caption">
          {`${t(margin.isPartial ? 'margin.partial' : 'margin.name')} `}
          <Text
            variant="label"
            tone={margin.amount.startsWith('-') ? 'error' : 'plain'}
          >
            {compact([
              format.money(margin.amount),
              margin.percent !== null && `(${format.percent(margin.percent)})`,
            ]).join(' ')}
          </Text>
        </Text>
      )}
      {count > 0 && (
        <Text variant="label" tone="caution">
          {t('margin.belowCost', {count})}
        </Text>
      )}
    </Flow>
  );
}
