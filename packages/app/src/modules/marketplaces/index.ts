import type {AppModule} from '../../shell';
import {DemoBand} from './components/DemoBand';
import {IntegrationsScreen} from './screens/IntegrationsScreen';
import {ListingsScreen} from './screens/ListingsScreen';
import {en, tr} from './translations';

export {
  CancelWarning,
  MarketplaceNotices,
} from './components/MarketplaceNotices';
export {ToPackCard, useToPackLink} from './components/ToPackCard';
export {useIntegrationCalls, WAIT_SECONDS} from './data/useIntegrationCalls';

declare module '../../shell/module' {
  interface Routes {
    Integrations: object;
    Listings: {id: string};
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    marketplaces: typeof en;
  }
}

export const marketplacesModule: AppModule = {
  name: 'marketplaces',
  translations: {en, tr},
  band: DemoBand,
  screens: {
    Integrations: {
      path: 'settings/integrations',
      title: 'marketplaces:title',
      component: IntegrationsScreen,
      settings: {
        icon: 'storefront-outline',
        description: 'marketplaces:settingsHint',
      },
      ownerOnly: true,
    },
    Listings: {
      path: 'settings/integrations/:id/listings',
      title: 'marketplaces:listings.title',
      component: ListingsScreen,
      ownerOnly: true,
    },
  },
};
