import {type ModuleFactory} from '../../../platform';
import {MarketplacePapers} from '../../documents';
import {connectionRoutes} from './connection-routes';
import {invoiceLinkRoute} from './invoice-links';
import {JOBS} from './link';
import {listingRoutes} from './listing-routes';
import {packingRoutes} from './packing-routes';
import {pullOrders} from './pull-orders';
import {pushStock, readStockResult, scheduleStockPush} from './push-stock';
import {readListings} from './read-listings';
import {syncRoute} from './sync-route';
import {scheduleWriteBacks, writeBackJob} from './write-back-job';

export const marketplaces: ModuleFactory = platform => {
  const papers = new MarketplacePapers(platform);
  return {
    name: 'marketplaces',
    routes: [
      ...connectionRoutes(platform),
      syncRoute(platform),
      ...listingRoutes(platform),
      ...packingRoutes(platform, papers),
      invoiceLinkRoute(platform, papers),
    ],
    jobs: {
      [JOBS.pull]: pullOrders(platform),
      [JOBS.push]: pushStock(platform),
      [JOBS.readResult]: readStockResult(platform),
      [JOBS.listings]: readListings(platform),
      [JOBS.writeBack]: writeBackJob(platform, papers),
    },
    async beforeCommit(commit) {
      await scheduleStockPush(commit);
      await scheduleWriteBacks(commit);
    },
    attach: api => api.addHook('onClose', () => papers.close()),
  };
};
