import type {OrderKind} from '@erp/domain';
import type {AppModule} from '../../shell';
import type {DocumentFilters} from '../orders';
import {FindSaleScreen} from './screens/FindSaleScreen';
import {ReturnEditorScreen} from './screens/ReturnEditorScreen';
import {ReturnScreen} from './screens/ReturnScreen';
import {ReturnsScreen} from './screens/ReturnsScreen';
import {en, tr} from './translations';

declare module '../../shell/module' {
  interface Routes {
    Returns: DocumentFilters & {kind?: OrderKind};
    ReturnDetail: {id: string};
    /** One of `variantId` is chosen to begin with. */
    ReturnEditor: {orderId: string; variantId?: string};
    FindSale: {kind?: OrderKind; variantId?: string; contactId?: string};
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    returns: typeof en;
  }
}

export const returnsModule: AppModule = {
  name: 'returns',
  translations: {en, tr},
  records: {
    returns: {screen: 'ReturnDetail', choices: {status: 'returns:status'}},
  },
  screens: {
    Returns: {
      path: 'returns',
      title: 'returns:titles.returns',
      component: ReturnsScreen,
      rail: {icon: 'keyboard-return'},
      detail: 'ReturnDetail',
    },
    ReturnDetail: {
      path: 'returns/:id',
      title: 'returns:titles.return',
      component: ReturnScreen,
    },
    ReturnEditor: {
      path: 'orders/:orderId/return',
      title: 'returns:titles.return',
      component: ReturnEditorScreen,
    },
    FindSale: {
      path: 'returns/new',
      title: 'returns:titles.find',
      component: FindSaleScreen,
    },
  },
};
