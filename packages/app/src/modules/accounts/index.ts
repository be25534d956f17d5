import type {AppModule} from '../../shell';
import {UndeliveredBand} from './components/UndeliveredBand';
import {ApiKeysScreen} from './screens/ApiKeysScreen';
import {CreateWorkspaceScreen} from './screens/CreateWorkspaceScreen';
import {ForgotPasswordScreen} from './screens/ForgotPasswordScreen';
import {JoinScreen} from './screens/JoinScreen';
import {RegisterScreen} from './screens/RegisterScreen';
import {ResetPasswordScreen} from './screens/ResetPasswordScreen';
import {SettingsScreen} from './screens/SettingsScreen';
import {SignInScreen} from './screens/SignInScreen';
import {TeamScreen} from './screens/TeamScreen';
import {WorkspaceDetailsScreen} from './screens/WorkspaceDetailsScreen';
import {WorkspacesScreen} from './screens/WorkspacesScreen';
import {en, tr} from './translations';

declare module '../../shell/module' {
  interface Routes {
    /** `code` is an invitation, which is accepted after signing in. */
    SignIn: {code?: string};
    Register: {code?: string};
    ForgotPassword: object;
    ResetPassword: {token?: string; mailed?: 'yes' | 'no'};
    Workspaces: object;
    CreateWorkspace: object;
    Join: {code?: string};
    Settings: object;
    WorkspaceDetails: object;
    Team: object;
    ApiKeys: object;
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    accounts: typeof en;
  }
}

const signedOut = {stages: ['guest'], bare: true} as const;
const signedIn = {stages: ['user', 'member']} as const;
const fromMail = {stages: ['guest', 'user', 'member']} as const;

export const accountsModule: AppModule = {
  name: 'accounts',
  translations: {en, tr},
  band: UndeliveredBand,
  // Outside a workspace the app starts on the first screen that exists.
  screens: {
    SignIn: {
      path: 'sign-in',
      title: 'accounts:titles.signIn',
      component: SignInScreen,
      ...signedOut,
    },
    Register: {
      path: 'register',
      title: 'accounts:titles.register',
      component: RegisterScreen,
      ...signedOut,
    },
    ForgotPassword: {
      path: 'forgot-password',
      title: 'accounts:titles.forgotPassword',
      component: ForgotPasswordScreen,
      ...signedOut,
    },
    Workspaces: {
      path: 'workspaces',
      title: 'accounts:titles.workspaces',
      component: WorkspacesScreen,
      ...signedIn,
    },
    CreateWorkspace: {
      path: 'workspaces/new',
      title: 'accounts:titles.createWorkspace',
      component: CreateWorkspaceScreen,
      ...signedIn,
    },
    ResetPassword: {
      path: 'reset',
      title: 'accounts:titles.resetPassword',
      component: ResetPasswordScreen,
      bare: true,
      ...fromMail,
    },
    Join: {
      path: 'join',
      title: 'accounts:titles.join',
      component: JoinScreen,
      ...fromMail,
    },
    Settings: {
      path: 'settings',
      title: 'accounts:titles.settings',
      component: SettingsScreen,
      rail: {icon: 'cog-outline', last: true},
    },
    WorkspaceDetails: {
      path: 'settings/workspace',
      title: 'accounts:titles.workspaceDetails',
      component: WorkspaceDetailsScreen,
      settings: {icon: 'domain', description: 'accounts:settings.detailsHint'},
      ownerOnly: true,
    },
    Team: {
      path: 'settings/team',
      title: 'accounts:titles.team',
      component: TeamScreen,
      settings: {
        icon: 'account-multiple-outline',
        description: 'accounts:settings.teamHint',
      },
      ownerOnly: true,
    },
    ApiKeys: {
      path: 'settings/api-keys',
      title: 'accounts:titles.apiKeys',
      component: ApiKeysScreen,
      settings: {
        icon: 'key-outline',
        description: 'accounts:settings.apiKeysHint',
      },
      ownerOnly: true,
    },
  },
};
