import type {AppModule} from '../../shell';
import {ContactFormScreen} from './screens/ContactFormScreen';
import {ContactImportScreen} from './screens/ContactImportScreen';
import {ContactScreen} from './screens/ContactScreen';
import {ContactsScreen} from './screens/ContactsScreen';
import {en, tr} from './translations';

export {ContactPicker} from './components/ContactPicker';
export type {ContactHistory} from './data/history';

declare module '../../shell/module' {
  interface Routes {
    Contacts: {type?: 'customer' | 'supplier'; filter?: 'archived'};
    ContactImport: {type?: 'customer' | 'supplier'};
    ContactDetail: {id: string};
    /** `after: 'back'` returns to the screen that asked for the edit. */
    ContactForm: {
      id?: string;
      after?: 'back';
      type?: 'customer' | 'supplier' | 'both';
    };
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    contacts: typeof en;
  }
}

export const contactsModule: AppModule = {
  name: 'contacts',
  translations: {en, tr},
  records: {
    contacts: {screen: 'ContactDetail', choices: {type: 'contacts:types'}},
  },
  screens: {
    Contacts: {
      path: 'contacts',
      title: 'contacts:titles.contacts',
      component: ContactsScreen,
      tab: {icon: 'account-group-outline', activeIcon: 'account-group'},
      detail: 'ContactDetail',
    },
    ContactDetail: {
      path: 'contacts/:id',
      title: 'contacts:titles.contactDetail',
      component: ContactScreen,
    },
    ContactForm: {
      path: 'contacts/edit',
      title: 'contacts:titles.contactForm',
      component: ContactFormScreen,
    },
    ContactImport: {
      path: 'contacts/import',
      title: 'contacts:titles.contactImport',
      component: ContactImportScreen,
    },
  },
};
