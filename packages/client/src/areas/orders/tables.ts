import {searchIndexOn, searchText} from '../../database/search';
import {mirror, type Area} from '../area';

declare module '../../database/tables' {
  interface DeviceTables {
    order_list: {key: number; id: string; search: string};
  }
}

const tally = (row: 'new' | 'old', step: 1 | -1): string =>
  `insert into order_tallies
    select ${row}.kind, ${row}.status, ${row}.needs_mapping, ${step} where ${row}.kind is not null
    on conflict (kind, status, needs_mapping) do update set count = count + excluded.count;`;

/** The list's chips show counts, which must not take longer as orders gather. */
const TALLIES = [
  `create table order_tallies (kind text, status text, needs_mapping integer, count integer,
    primary key (kind, status, needs_mapping)) without rowid`,
  `create trigger order_tallies_insert after insert on orders begin ${tally('new', 1)} end`,
  `create trigger order_tallies_delete after delete on orders begin ${tally('old', -1)} end`,
  `create trigger order_tallies_update after update of kind, status, needs_mapping on orders
    begin ${tally('old', -1)} ${tally('new', 1)} end`,
];

export const ordersArea: Area = {
  schema: [
    'create index orders_by_id on orders (id)',
    'create index orders_by_date on orders (kind, date, created_at)',
    'create index orders_by_status on orders (kind, status, date, created_at, total_cents)',
    'create index orders_unmapped on orders (kind, status, date, created_at) where needs_mapping = 1',
    'create index orders_by_contact on orders (contact_id, date, created_at)',
    'create table order_list (key integer primary key, id text not null unique, search text)',
    ...searchIndexOn('order_list'),
    ...TALLIES,
  ],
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
