import {type ModuleFactory} from '../../../platform';
import {connectionRoutes} from './connection-routes';
import {JOBS} from './link';
import {pullOrders} from './pull-orders';
import {pushStock, readStockResult, scheduleStockPush} from './push-stock';
import {syncRoute} from './sync-route';

export const marketplaces: ModuleFactory = platform => ({
  name: 'marketplaces',
  routes: [...connectionRoutes(platform), syncRoute(platform)],
  jobs: {
    [JOBS.pull]: pullOrders(platform),
    [JOBS.push]: pushStock(platform),
    [JOBS.readResult]: readStockResult(platform),
  },
  beforeCommit: scheduleStockPush,
});
