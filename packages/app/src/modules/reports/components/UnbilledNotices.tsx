import {invoiceTallies, orderTallies} from '@erp/client';
import {ORDER_KIND_RULES, type DateRange, type OrderKind} from '@erp/domain';
import {Notice} from '@erp/ui';
import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useLocalQuery} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';

const countOf = (
  tallies: Array<{status: string; count: number}> | null | undefined,
  status: string,
): number =>
  sumBy(tallies ?? [], tally => (tally.status === status ? tally.count : 0));

/** Goods that have moved without an issued invoice, and so are missing from the accountant's files. */
export function UnbilledNotices({
  kind,
  range,
}: {
  kind: OrderKind;
  range: DateRange;
}): ReactElement {
  const t = useT('reports');
  const {navigate} = useAppNavigation();
  const scope = {kind, ...range};
  const {fulfilled} = ORDER_KIND_RULES[kind];
  const orders = countOf(useLocalQuery(orderTallies, scope).data, fulfilled);
  // A draft has no date yet.
  const drafts = countOf(useLocalQuery(invoiceTallies, {kind}).data, 'draft');
  const label = t('unbilled.show');
  return (
    <>
      {orders > 0 && (
        <Notice
          tone="caution"
          message={t(`unbilled.${kind}.orders`, {count: orders})}
          action={{
            label,
            onPress: () => navigate('Orders', {...scope, filter: fulfilled}),
          }}
        />
      )}
      {drafts > 0 && (
        <Notice
          tone="caution"
          message={t(`unbilled.${kind}.drafts`, {count: drafts})}
          action={{
            label,
            onPress: () => navigate('Invoices', {kind, filter: 'draft'}),
          }}
        />
      )}
    </>
  );
}
