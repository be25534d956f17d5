import type {AppModule} from '../../shell';
import {DocumentScreen} from './screens/DocumentScreen';
import {en, tr} from './translations';

declare module '../../shell/module' {
  interface Routes {
    /** `path` is the API route of a PDF; `name` titles it and names its file. */
    Document: {path: string; name: string};
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    documents: typeof en;
  }
}

export const documentsModule: AppModule = {
  name: 'documents',
  translations: {en, tr},
  screens: {
    Document: {
      path: 'document',
      title: 'documents:title',
      component: DocumentScreen,
    },
  },
};
