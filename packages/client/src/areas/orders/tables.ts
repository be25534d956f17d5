import {searchIndexOn, searchText} from '../../database/search';
import {mirror, type Area} from '../area';

declare module '../../database/tables' {
  interface DeviceTables {
    order_list: {key: number; id: string; search: string};
  }
}

export const ordersArea: Area = {
  schema: [
    'create index orders_by_id on orders (id)',
    'create index orders_by_date on orders (kind, date, created_at)',
    'create index orders_by_status on orders (kind, status, date, created_at, total_cents)',
    'create index orders_by_contact on orders (contact_id, date, created_at)',
    'create table order_list (key integer primary key, id text not null unique, search text)',
    ...searchIndexOn('order_list'),
  ],
  tables: ['order_list'],
  follow: changes =>
    mirror('order_list', 'orders', changes, order => ({
      search: searchText(order.number, order.externalId),
    })),
};
