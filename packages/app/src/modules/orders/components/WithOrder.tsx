import {orderView, type OrderView} from '@erp/client';
import type {ComponentType, ReactElement} from 'react';
import {useIsArriving, useLocalQuery} from '../../../data';
import {NoRecord, useT} from '../../../shared';

/** In place of an order that is loading, could not be read, or does not exist. */
export function NoOrder({
  isGone,
  ...failure
}: {
  isGone: boolean;
  error: Error | null;
  retry?: () => unknown;
}): ReactElement {
  const t = useT('orders');
  const isArriving = useIsArriving(['orders']);
  const data = isGone && !isArriving ? null : undefined;
  return <NoRecord record={{...failure, data}} missing={t('gone')} />;
}

/** Draws `Content` once the order is read. */
export function WithOrder({
  id,
  Content,
}: {
  id: string;
  Content: ComponentType<{view: OrderView}>;
}): ReactElement {
  const {data: view, error, retry} = useLocalQuery(orderView, id);
  return view?.order.id === id ? (
    <Content key={id} view={view} />
  ) : (
    <NoOrder isGone={view === null} error={error} retry={retry} />
  );
}
