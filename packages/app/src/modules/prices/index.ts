import type {AppModule} from '../../shell';
import {PriceListFileScreen} from './screens/PriceListFileScreen';
import {PriceListScreen} from './screens/PriceListScreen';
import {PriceListsScreen} from './screens/PriceListsScreen';
import {RepriceScreen} from './screens/RepriceScreen';
import {en, tr} from './translations';

export {CreditSheet} from './components/CreditSheet';
export {OldAndNew} from './components/OldAndNew';
export {SalesTermsFields} from './components/SalesTermsFields';
export {SalesTermsRows} from './components/SalesTermsRows';
export {useOpenRepricing} from './data/useOpenRepricing';
export {usePriceTools} from './data/usePriceTools';

declare module '../../shell/module' {
  interface Routes {
    PriceLists: object;
    PriceList: {id: string};
    PriceListFile: {id: string};
    Reprice: object;
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    prices: typeof en;
  }
}

export const pricesModule: AppModule = {
  name: 'prices',
  translations: {en, tr},
  records: {priceLists: {screen: 'PriceList'}},
  screens: {
    PriceLists: {
      path: 'price-lists',
      title: 'prices:titles.lists',
      component: PriceListsScreen,
      settings: {
        icon: 'tag-multiple-outline',
        description: 'prices:lists.about',
      },
    },
    PriceList: {
      path: 'price-lists/:id',
      title: 'prices:titles.list',
      component: PriceListScreen,
    },
    PriceListFile: {
      path: 'price-lists/:id/file',
      title: 'prices:titles.file',
      component: PriceListFileScreen,
    },
    Reprice: {
      path: 'reprice',
      title: 'prices:titles.reprice',
      component: RepriceScreen,
    },
  },
};
