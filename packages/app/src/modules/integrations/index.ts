import type {AppModule} from '../../shell';
import {en, tr} from './translations';

declare module '../../shell/module' {
  interface Routes {
    Integrations: object;
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    integrations: typeof en;
  }
}

export const integrationsModule: AppModule = {
  name: 'integrations',
  translations: {en, tr},
  screens: {
    Integrations: {
      path: 'settings/integrations',
      title: 'integrations:titles.integrations',
      component: () => null,
      settings: {icon: 'storefront-outline'},
      ownerOnly: true,
    },
  },
};

export {eInvoiceModule, EInvoiceSection, useEInvoiceBadge} from './e-invoice';
