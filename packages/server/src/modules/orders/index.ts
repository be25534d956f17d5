import {
  createOrder,
  updateOrder,
  deleteOrder,
  confirmOrder,
  shipOrder,
  receiveOrder,
  cancelOrder,
} from '@erp/domain';
import {commandRoute, readRoutes, type ModuleFactory} from '../../platform';

export const orders: ModuleFactory = platform => ({
  name: 'orders',
  routes: [
    ...readRoutes(platform, '/orders', 'orders'),
    commandRoute(createOrder),
    commandRoute(updateOrder),
    commandRoute(deleteOrder),
    commandRoute(confirmOrder),
    commandRoute(shipOrder),
    commandRoute(receiveOrder),
    commandRoute(cancelOrder),
  ],
});
