import {
  createInvoice,
  issueInvoice,
  cancelInvoice,
  recordPayment,
  voidPayment,
} from '@erp/domain';
import {commandRoute, readRoutes, type ModuleFactory} from '../../platform';
import {cancellationOutcome} from '../integrations';

export const invoices: ModuleFactory = platform => ({
  name: 'invoices',
  routes: [
    ...readRoutes(platform, '/invoices', 'invoices'),
    commandRoute(createInvoice),
    commandRoute(issueInvoice),
    commandRoute(cancelInvoice, {
      async handle(call) {
        const asked = await call.write(unit =>
          cancelInvoice.run(unit, call.input),
        );
        return cancellationOutcome(platform, call, asked);
      },
    }),
    commandRoute(recordPayment, {newIdField: 'paymentId'}),
    commandRoute(voidPayment),
  ],
});
