import type {ModuleFactory} from '../../platform';
import {deviceFeedRoute} from './device-feed';
import {serveLive} from './live';

export const sync: ModuleFactory = platform => ({
  name: 'sync',
  routes: [deviceFeedRoute(platform)],
  attach: api =>
    api.get('/live', {websocket: true}, socket => serveLive(platform, socket)),
});
