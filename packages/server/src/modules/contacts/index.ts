import type {ModuleFactory} from '../../platform';
import {exportRoute} from './export-route';

export const contacts: ModuleFactory = platform => ({
  name: 'contacts',
  routes: [exportRoute(platform)],
});
