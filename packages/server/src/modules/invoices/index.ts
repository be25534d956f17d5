import {
  createInvoice,
  issueInvoice,
  cancelInvoice,
  field,
  recordPayment,
  validate,
  voidPayment,
} from '@erp/domain';
import {commandRoute, readRoutes, type ModuleFactory} from '../../platform';
import {cancellationOutcome} from '../integrations';

const ownIdSchema = field.shape({id: field.id()});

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
    commandRoute(recordPayment, {
      handle({input, request, write}) {
        // As in any create, the body's `id` is the new record's; in the input, the path's has replaced it.
        const {id} = validate(ownIdSchema, request.body);
        const paymentId = input.paymentId ?? (id === input.id ? undefined : id);
        return write(unit => recordPayment.run(unit, {...input, paymentId}));
      },
    }),
    commandRoute(voidPayment),
  ],
});
