import {createContact, updateContact, deleteContact} from '@erp/domain';
import {commandRoute, readRoutes, type ModuleFactory} from '../../platform';

export const contacts: ModuleFactory = platform => ({
  name: 'contacts',
  routes: [
    ...readRoutes(platform, '/contacts', 'contacts'),
    commandRoute(createContact),
    commandRoute(updateContact),
    commandRoute(deleteContact),
  ],
});
