import {type ModuleFactory} from '../../platform';
import {movementListRoute} from './movement-list';
import {photoRoutes} from './photo-routes';
import {productReadRoutes} from './product-feed';
import {exportRoute} from './export-route';

export {liveCatalogue, ROWS_PER_BATCH} from './export-route';

export const catalog: ModuleFactory = platform => ({
  name: 'catalog',
  routes: [
    ...productReadRoutes(platform),
    ...photoRoutes(platform),
    movementListRoute(platform),
    exportRoute(platform),
  ],
});
