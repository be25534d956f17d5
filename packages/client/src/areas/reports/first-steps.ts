import {companyOf, load} from '@erp/domain';
import type {LocalQuery} from '../../database/query';
import {productList} from '../catalog';
import {contactList} from '../contacts';

export const FIRST_STEPS = [
  'company',
  'products',
  'customers',
  'order',
] as const;
export type FirstStep = (typeof FIRST_STEPS)[number];

/** Takes the workspace's id, and tells which steps are done. Null once it has products and sells. */
export const firstSteps: LocalQuery<string, Record<FirstStep, boolean> | null> =
  {
    name: 'firstSteps',
    reads: ['workspaces', 'eInvoiceProfiles', 'products', 'contacts', 'orders'],
    async run(reader, workspaceId) {
      const {db, records} = reader;
      const one = {limit: 1, offset: 0};
      const [[product], order] = await Promise.all([
        productList.run(reader, one),
        db
          .selectFrom('orders')
          .select('id')
          .where('kind', '=', 'sales')
          .limit(1)
          .executeTakeFirst(),
      ]);
      if (product && order) {
        return null;
      }
      const [customer] = await contactList.run(reader, {
        ...one,
        type: 'customer',
      });
      const workspace = await load(records, 'workspaces', workspaceId);
      return {
        company: Boolean((await companyOf(records, workspace)).address),
        products: Boolean(product),
        customers: Boolean(customer),
        order: Boolean(order),
      };
    },
  };
