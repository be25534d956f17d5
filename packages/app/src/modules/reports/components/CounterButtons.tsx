import {Button, Row} from '@erp/ui';
import type {ReactElement} from 'react';
import {useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';

/** What a customer at the counter asks for. */
export function CounterButtons(): ReactElement | null {
  const orders = useT('orders');
  const returns = useT('returns');
  const {navigate} = useAppNavigation();
  if (!useWorkspace().may('salesInvoices')) return null;
  return (
    <Row gap="md">
      <Button
        grow
        compact
        icon="cash-register"
        label={orders('actions.sell')}
        onPress={() => navigate('Counter')}
      />
      <Button
        grow
        compact
        variant="outlined"
        icon="keyboard-return"
        label={returns('titles.find')}
        onPress={() => navigate('FindSale')}
      />
    </Row>
  );
}
