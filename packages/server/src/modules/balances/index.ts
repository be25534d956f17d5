import {
  isMoney,
  load,
  loadAccountPayment,
  field,
  statementSchema,
} from '@erp/domain';
import {readStatement} from '@erp/store';
import {
  idSchema,
  memberRoute,
  pageFields,
  type ModuleFactory,
} from '../../platform';

const MOST_ENTRIES = 50_000;

export const balances: ModuleFactory = ({database, feeds}) => ({
  name: 'balances',
  routes: [
    memberRoute({
      method: 'GET',
      path: '/account-payments',
      summary: 'List account payments and refunds, oldest change first',
      schema: field.shape(pageFields),
      async handle({workspaceId, input}) {
        const page = await feeds.page(workspaceId, 'accountEntries', input);
        return {...page, items: page.items.filter(isMoney)};
      },
    }),
    memberRoute({
      method: 'GET',
      path: '/account-payments/:id',
      summary: 'Read an account payment or refund',
      schema: idSchema,
      handle: ({records, input}) => loadAccountPayment(records, input.id),
    }),
    memberRoute({
      method: 'GET',
      path: '/contacts/:id/statement',
      summary:
        'A contact’s statement, oldest entry first. Above 0 the contact owes us',
      schema: statementSchema,
      async handle({workspaceId, records, input}) {
        const {id} = await load(records, 'contacts', input.id);
        return readStatement(
          database.reader,
          workspaceId,
          id,
          input,
          MOST_ENTRIES,
        );
      },
    }),
  ],
});
