import type {AppModule} from '../../shell';
import {en, tr} from './translations';

declare module '../../shell/module' {
  interface Routes {
    Contacts: {type?: 'customer' | 'supplier'};
    ContactDetail: {id: string};
    ContactForm: {id?: string; type?: 'customer' | 'supplier' | 'both'};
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
  screens: {
    Contacts: {
      path: 'contacts',
      title: 'contacts:titles.contacts',
      component: () => null,
      tab: {icon: 'account-group-outline', activeIcon: 'account-group'},
      detail: 'ContactDetail',
    },
    ContactDetail: {
      path: 'contacts/:id',
      title: 'contacts:titles.contactDetail',
      component: () => null,
    },
    ContactForm: {
      path: 'contacts/edit',
      title: 'contacts:titles.contactForm',
      component: () => null,
    },
  },
};
