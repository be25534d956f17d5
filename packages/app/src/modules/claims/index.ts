import type {AppModule} from '../../shell';
import {ClaimsScreen} from './screens/ClaimsScreen';
import {en, tr} from './translations';

export {OpenClaimsCard, OrderClaims} from './components/ClaimLinks';

declare module '../../shell/module' {
  interface Routes {
    Claims: object;
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    claims: typeof en;
  }
}

export const claimsModule: AppModule = {
  name: 'claims',
  translations: {en, tr},
  screens: {
    Claims: {path: 'claims', title: 'claims:title', component: ClaimsScreen},
  },
};
