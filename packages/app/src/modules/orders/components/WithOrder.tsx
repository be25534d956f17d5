import {orderView, type OrderView} from '@erp/client';
import {EmptyState, ErrorState, LoadingState} from '@erp/ui';
import type {ComponentType, ReactElement} from 'react';
import {useLocalQuery, useSyncState} from '../../../data';
import {useT} from '../../../shared';

export function OrderGone(): ReactElement {
  const t = useT('orders');
  const {isComplete, isOnline} = useSyncState();
  // During the first sync it may still be on its way.
  if (isOnline && !isComplete) return <LoadingState />;
  return (
    <EmptyState
      icon="clipboard-remove-outline"
      tone="neutral"
      message={t('gone')}
    />
  );
}

/** Shows `Content` once the order is read, and the loading, failed and missing states otherwise. */
export function WithOrder({
  id,
  Content,
}: {
  id: string;
  Content: ComponentType<{view: OrderView}>;
}): ReactElement {
  const {data: view, error, retry} = useLocalQuery(orderView, id);
  if (view?.order.id === id) return <Content key={id} view={view} />;
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return view === null ? <OrderGone /> : <LoadingState />;
}
