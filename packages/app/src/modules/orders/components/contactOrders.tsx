import {orderList, type OrderSummary} from '@erp/client';
import type {ContactHistory} from '../../contacts';
import {OrderCard} from './OrderCard';

export const contactOrders: ContactHistory<OrderSummary> = {
  label: 'contacts:history.orders',
  empty: {
    icon: 'clipboard-text-outline',
    message: 'contacts:history.none.orders',
  },
  query: orderList,
  keyOf: ({order}) => order.id,
  renderRow: row => <OrderCard {...row} contactName={undefined} />,
};
