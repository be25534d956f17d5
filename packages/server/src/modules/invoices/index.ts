import {cancelInvoice, recordPayment} from '@erp/domain';
import {commandRoute, type ModuleFactory} from '../../platform';
import {cancellationOutcome} from '../integrations';

export const invoices: ModuleFactory = platform => ({
  name: 'invoices',
  routes: [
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
