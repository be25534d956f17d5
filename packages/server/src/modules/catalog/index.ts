import {type ModuleFactory} from '../../platform';
import {movementListRoute} from './movement-list';
import {productReadRoutes} from './product-feed';
import {exportRoute} from './sheet/export-route';
import {importRoute} from './sheet/import-route';
import {SheetFiles} from './sheet/sheet-files';

export const catalog: ModuleFactory = platform => {
  const files = new SheetFiles();
  return {
    name: 'catalog',
    routes: [
      ...productReadRoutes(platform),
      movementListRoute(platform),
      importRoute(platform, files),
      exportRoute(platform),
    ],
    attach: api => api.addHook('onClose', () => files.close()),
  };
};
