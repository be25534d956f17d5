import type {AppModule} from '../../shell';
import {RestoreBands} from './components/RestoreBands';
import {BackupsScreen} from './screens/BackupsScreen';
import {NumberingScreen} from './screens/NumberingScreen';
import {ReviewScreen} from './screens/ReviewScreen';
import {en, tr} from './translations';

export {useEarlierNumber} from './components/useEarlierNumber';

declare module '../../shell/module' {
  interface Routes {
    Numbering: object;
    Backups: object;
    RestoreReview: object;
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    restores: typeof en;
  }
}

export const restoresModule: AppModule = {
  name: 'restores',
  translations: {en, tr},
  screens: {
    Numbering: {
      path: 'settings/numbering',
      title: 'restores:titles.numbering',
      component: NumberingScreen,
      settings: {icon: 'numeric', description: 'restores:series.description'},
      ownerOnly: true,
    },
    Backups: {
      path: 'settings/backups',
      title: 'restores:titles.backups',
      component: BackupsScreen,
      settings: {
        icon: 'backup-restore',
        description: 'restores:backups.description',
      },
      ownerOnly: true,
    },
    RestoreReview: {
      path: 'settings/restore-review',
      title: 'restores:titles.review',
      component: ReviewScreen,
      ownerOnly: true,
    },
  },
  band: RestoreBands,
};
