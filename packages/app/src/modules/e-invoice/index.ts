import type {AppModule} from '../../shell';
import {EInvoiceProfileScreen} from './screens/EInvoiceProfileScreen';
import {en, tr} from './translations';

declare module '../../shell/module' {
  interface Routes {
    EInvoiceProfile: object;
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    eInvoice: typeof en;
  }
}

export {EInvoiceSection} from './components/EInvoiceSection';
export {useHasGateway, useSendsEInvoices} from './data/gateway';
export {useEInvoiceBadge} from './data/statuses';

export const eInvoiceModule: AppModule = {
  name: 'eInvoice',
  translations: {en, tr},
  records: {
    eInvoiceProfiles: {choices: {scenario: 'eInvoice:profile.scenarios'}},
  },
  screens: {
    EInvoiceProfile: {
      path: 'settings/e-invoice',
      title: 'eInvoice:profile.title',
      component: EInvoiceProfileScreen,
      settings: {
        icon: 'file-certificate-outline',
        description: 'eInvoice:profile.settingsHint',
      },
      ownerOnly: true,
    },
  },
};
