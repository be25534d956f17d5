import {
  adjustStock,
  createProduct,
  deleteProduct,
  updateProduct,
} from '@erp/domain';
import {commandRoute, getRoute, type ModuleFactory} from '../../platform';
import {movementListRoute} from './movement-list';
import {productReadRoutes} from './product-feed';

export const catalog: ModuleFactory = platform => ({
  name: 'catalog',
  routes: [
    ...productReadRoutes(platform),
    commandRoute(createProduct),
    commandRoute(updateProduct),
    commandRoute(deleteProduct),
    movementListRoute(platform),
    getRoute('/stock-movements', 'movements'),
    commandRoute(adjustStock),
  ],
});
