import {changeRole, removeMember} from '@erp/domain';
import {commandRoute, readRoutes, type ModuleFactory} from '../../platform';
import {apiKeyRoutes} from './api-keys';
import {invitationRoutes, sealedMailJob} from './invitations';
import {resetMailJob, resetRoute} from './password-reset';
import {signInRoutes} from './sign-in';
import {workspaceRoutes} from './workspaces';

export const accounts: ModuleFactory = platform => ({
  name: 'accounts',
  routes: [
    ...signInRoutes(platform),
    resetRoute(platform),
    ...workspaceRoutes(platform),
    ...readRoutes(platform, '/memberships', 'memberships'),
    ...invitationRoutes(platform),
    commandRoute(changeRole),
    commandRoute(removeMember),
    ...apiKeyRoutes(platform),
  ],
  jobs: {
    resetMail: resetMailJob(platform),
    sealedMail: sealedMailJob(platform),
  },
});
