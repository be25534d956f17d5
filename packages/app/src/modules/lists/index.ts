import type {AppModule} from '../../shell';
import {en, tr} from './translations';

export {ActiveFilter, FilterButton} from './components/FilterControls';
export {RecordList} from './components/RecordList';
export type {BulkAction, ListDefinition, ListSum} from './data/definition';
export {useArchiveActions} from './data/useArchiveActions';
export {useDocumentColumns} from './data/useDocumentColumns';
export {usePrintTogether} from './data/usePrintTogether';
export {useTalliedSum} from './data/useTalliedSum';

declare module '../../shared/i18n/types' {
  interface Namespaces {
    lists: typeof en;
  }
}

export const listsModule: AppModule = {name: 'lists', translations: {en, tr}};
