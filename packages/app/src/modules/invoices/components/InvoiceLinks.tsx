import type {Invoice} from '@erp/domain';
import {Card, ListRow} from '@erp/ui';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {ReturnLinks} from '../../orders';

/** The contact as the invoice names it, and the order; each opens its record. */
export function InvoiceLinks({invoice}: {invoice: Invoice}): ReactElement {
  const t = useT('invoices');
  const {navigate} = useAppNavigation();
  const {name, taxNumber, city} = invoice.party;
  return (
    <Card>
      <ListRow
        icon="account-outline"
        title={name}
        subtitle={compact([
          taxNumber && t('fields.taxNumber', {number: taxNumber}),
          city,
        ]).join(' · ')}
        onPress={() => navigate('ContactDetail', {id: invoice.contactId})}
      />
      <ListRow
        icon="clipboard-text-outline"
        title={invoice.orderNumber ?? t('fields.order')}
        subtitle={invoice.orderNumber ? t('fields.order') : undefined}
        onPress={() => navigate('OrderDetail', {id: invoice.orderId})}
      />
      <ReturnLinks invoice={invoice} />
    </Card>
  );
}
