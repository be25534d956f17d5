import {searchText} from '../../database/search';
import {mirror, type Area} from '../area';

declare module '../../database/tables' {
  interface DeviceTables {
    order_list: {key: number; id: string; search: string};
  }
}

export const ordersArea: Area = {
  tables: ['order_list'],
  follow: changes =>
    mirror('order_list', 'orders', changes, order => ({
      search: searchText(
        order.number,
        order.externalId,
        order.marketplace?.orderNumber,
      ),
    })),
};
