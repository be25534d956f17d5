import {MARKETPLACES, type Integration, type Order} from '@erp/domain';
import {sortBy} from 'es-toolkit';
import type {LocalQuery} from '../../database/query';

export const integrationList: LocalQuery<null, Integration[]> = {
  name: 'integrationList',
  reads: ['integrations'],
  run: ({records}) => records.find('integrations', 'marketplace', MARKETPLACES),
};

/** Marketplace orders that need mapping or carry a flag, oldest first. */
export const ordersNeedingAttention: LocalQuery<null, Order[]> = {
  name: 'ordersNeedingAttention',
  reads: ['orders'],
  run: async ({records}) =>
    sortBy(await records.find('orders', 'attention', ['mapping', 'flag']), [
      'createdAt',
    ]),
};

export * from './to-pack';
export * from './claims';
export * from './payouts';
