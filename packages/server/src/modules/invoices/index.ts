import {asIssuedNow, cancelInvoice, load, recordPayment} from '@erp/domain';
import {
  commandRoute,
  idSchema,
  memberRoute,
  type ModuleFactory,
} from '../../platform';
import {cancellationOutcome} from '../integrations';

export const invoices: ModuleFactory = platform => ({
  name: 'invoices',
  routes: [
    memberRoute({
      method: 'GET',
      path: '/invoices/:id',
      summary:
        'Read an invoice; a draft has the names that issuing it now would freeze',
      schema: idSchema,
      handle: async ({records, workspaceId, input}) =>
        asIssuedNow(
          records,
          await load(records, 'workspaces', workspaceId),
          await load(records, 'invoices', input.id),
        ),
    }),
    commandRoute(cancelInvoice, {
      async handle(call) {
        const asked = await call.write(unit =>
          cancelInvoice.run(unit, call.input),
        );
        return cancellationOutcome(platform, call, asked);
      },
    }),
    commandRoute(recordPayment, {newIdField: 'paymentId'}),
  ],
});
