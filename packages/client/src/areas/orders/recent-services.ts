import {
  codeKey,
  convertPrice,
  type OrderPricing,
  type Service,
} from '@erp/domain';
import {uniqBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {LocalQuery} from '../../database/query';

const ORDERS_READ = 20;
const MOST_OFFERED = 4;

/** The services of the latest orders of this kind, each at its last price. */
export const recentServices: LocalQuery<
  OrderPricing & {exceptId: string},
  Service[]
> = {
  name: 'recentServices',
  reads: ['orders'],
  async run({db}, wanted) {
    const {rows} = await sql<{line: string; withVat: number}>`
      select line.value as line, recent.data ->> 'pricesIncludeVat' as "withVat"
      from (
        select data, created_at from orders indexed by orders_with_services
        where has_services = 1 and kind = ${wanted.kind} and id <> ${wanted.exceptId}
        order by created_at desc limit ${ORDERS_READ}
      ) as recent, json_each(recent.data, '$.lines') as line
      where line.value ->> 'type' = 'service'
      order by recent.created_at desc, line.key`.execute(db);
    const services = rows.map(({line, withVat}) => {
      const {description, unitPrice, vatRate} = JSON.parse(line) as Service;
      const from = {pricesIncludeVat: Boolean(withVat)};
      return {
        description,
        unitPrice: convertPrice(unitPrice, vatRate, from, wanted),
        vatRate,
      };
    });
    return uniqBy(services, ({description}) => codeKey(description)).slice(
      0,
      MOST_OFFERED,
    );
  },
};
