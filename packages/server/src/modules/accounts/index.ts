import {changeRole, removeMember} from '@erp/domain';
import {type ModuleFactory} from '../../platform';
import {apiKeyRoutes} from './api-keys';
import {memberChangeRoute} from './grants';
import {invitationMailJob} from './invitation-mail';
import {invitationRoutes} from './invitations';
import {ownAccountRoutes} from './own-account';
import {resetMailJob, resetRoute} from './password-reset';
import {signInRoutes} from './sign-in';
import {workspaceRoutes} from './workspaces';

export const accounts: ModuleFactory = platform => ({
  name: 'accounts',
  routes: [
    ...signInRoutes(platform),
    resetRoute(platform),
    ...ownAccountRoutes(platform),
    ...workspaceRoutes(platform),
    ...invitationRoutes(platform),
    memberChangeRoute(changeRole),
    memberChangeRoute(removeMember),
    ...apiKeyRoutes(platform),
  ],
  jobs: {
    resetMail: resetMailJob(platform),
    sealedMail: invitationMailJob(platform),
  },
});
