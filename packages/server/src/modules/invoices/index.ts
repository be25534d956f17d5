import {
  createInvoice,
  issueInvoice,
  cancelInvoice,
  recordPayment,
  voidPayment,
} from '@erp/domain';
import {commandRoute, readRoutes, type ModuleFactory} from '../../platform';

export const invoices: ModuleFactory = platform => ({
  name: 'invoices',
  routes: [
    ...readRoutes(platform, '/invoices', 'invoices'),
    commandRoute(createInvoice),
    commandRoute(issueInvoice),
    commandRoute(cancelInvoice),
    commandRoute(recordPayment),
    commandRoute(voidPayment),
  ],
});
