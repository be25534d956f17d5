import type {ModuleFactory} from '../../platform';
import {priceFeedRoute} from './price-feed';

export const prices: ModuleFactory = platform => ({
  name: 'prices',
  routes: [priceFeedRoute(platform)],
});
