import {WALK_IN_ID, type Decimal} from '@erp/domain';
import {ErrorState, LoadingState} from '@erp/ui';
import {useEffect, useState, type ReactElement} from 'react';
import {useRecord, useRun, useWorkspace, withRetryToast} from '../../../data';
import {NotAllowed, useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {CounterContext, type Tender} from '../components/counter/counter';
import {LastSale} from '../components/counter/LastSale';
import {OrderEditorScreen} from './OrderEditorScreen';

function Counter({id}: {id?: string}): ReactElement {
  const name = useT('orders')('counter.walkIn');
  const run = useRun();
  const {setParams} = useAppNavigation();
  const [last, setLast] = useState<{orderId: string; change: Decimal}>();
  const [failure, setFailure] = useState<Error>();
  const walkIn = useRecord('contacts', WALK_IN_ID).data;
  const lacksWalkIn = walkIn === null || walkIn?.archived;
  useEffect(() => {
    if (lacksWalkIn && !failure) run('openWalkIn', {name}).catch(setFailure);
  }, [lacksWalkIn, failure, run, name]);

  function onSold(orderId: string, {change}: Tender): void {
    void withRetryToast(() => run('billOrder', {id: orderId}));
    setLast({orderId, change});
    setParams<'Counter'>({id: undefined});
  }

  if (failure)
    return <ErrorState error={failure} onRetry={() => setFailure(undefined)} />;
  if (!walkIn) return <LoadingState />;
  const basketId = id === last?.orderId ? undefined : id;
  return (
    <CounterContext value={onSold}>
      {last && !basketId && <LastSale {...last} />}
      <OrderEditorScreen
        key={last?.orderId}
        params={{id: basketId, contactId: WALK_IN_ID}}
      />
    </CounterContext>
  );
}

/** The order editor as a till: each sale starts for the walk-in customer, and the next follows at once. */
export function CounterScreen({params}: ScreenProps<'Counter'>): ReactElement {
  return useWorkspace().may('salesInvoices') ? (
    <Counter id={params.id} />
  ) : (
    <NotAllowed />
  );
}
