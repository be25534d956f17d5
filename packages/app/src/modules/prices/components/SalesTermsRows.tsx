import {customerCredit, customerTerms} from '@erp/client';
import {exact, toAmount, type Contact} from '@erp/domain';
import {ListRow} from '@erp/ui';
import type {ReactElement} from 'react';
import {useLocalQuery} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';

/** Rows for a contact's card: only the terms that they have. */
export function SalesTermsRows({contact}: {contact: Contact}): ReactElement {
  const t = useT('prices');
  const {money, percent} = useFormat();
  const {navigate} = useAppNavigation();
  const {id, priceListId, discountPct, creditLimit} = contact;
  const list = useLocalQuery(customerTerms, id, {enabled: !!priceListId}).data
    ?.list;
  const credit = useLocalQuery(customerCredit, id, {
    enabled: !!creditLimit,
  }).data;
  const excess = exact(credit?.excess ?? 0);
  return (
    <>
      {priceListId && list ? (
        <ListRow
          icon="tag-multiple-outline"
          title={list.name}
          subtitle={t('titles.list')}
          onPress={() => navigate('PriceList', {id: list.id})}
        />
      ) : null}
      {discountPct ? (
        <ListRow
          icon="percent-outline"
          title={percent(discountPct)}
          subtitle={t('terms.discount')}
        />
      ) : null}
      {creditLimit && credit ? (
        <ListRow
          icon="gauge"
          tone={excess.gt(0) ? 'error' : undefined}
          title={money(creditLimit)}
          subtitle={t(excess.gt(0) ? 'terms.over' : 'terms.left', {
            amount: money(toAmount(excess.abs())),
          })}
        />
      ) : null}
    </>
  );
}
