import type {AppModule} from '../../shell';
import {SyncBand} from './components/SyncBand';
import {SyncOverlay} from './components/SyncOverlay';
import {PendingChangesScreen} from './screens/PendingChangesScreen';
import {en, tr} from './translations';

export {LeftBehindNotices} from './components/LeftBehindNotices';

declare module '../../shell/module' {
  interface Routes {
    PendingChanges: object;
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    sync: typeof en;
  }
}

export const syncModule: AppModule = {
  name: 'sync',
  translations: {en, tr},
  screens: {
    PendingChanges: {
      path: 'pending',
      title: 'sync:titles.sync',
      component: PendingChangesScreen,
      settings: {icon: 'cloud-sync-outline', description: 'sync:description'},
    },
  },
  band: SyncBand,
  overlay: SyncOverlay,
};
