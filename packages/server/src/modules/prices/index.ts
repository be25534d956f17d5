import type {ModuleFactory} from '../../platform';
import {exportRoute} from './export-route';
import {priceFeedRoute} from './price-feed';

export const prices: ModuleFactory = platform => ({
  name: 'prices',
  routes: [priceFeedRoute(platform), exportRoute(platform)],
});
