import type {AppModule} from '../../shell';
import {ImportScreen} from './screens/ImportScreen';
import {ProductFormScreen} from './screens/ProductFormScreen';
import {ProductScreen} from './screens/ProductScreen';
import {ProductsScreen} from './screens/ProductsScreen';
import {en, tr} from './translations';

export {useLabels} from './components/labels/useLabels';
export {Photo, thumbnailOf} from './components/photos/Photo';
export {priceRange} from './components/priceRange';
export {useStockBadge} from './components/stock-badges';
export {useItemSearch} from './components/useItemSearch';
export {useUnits} from './components/useUnits';
export {RestoreItemSheet} from './components/RestoreItemSheet';
export {VariantPicker} from './components/VariantPicker';
export {
  GroupFilterFields,
  useGroupFilters,
} from './components/groups/GroupFilters';

declare module '../../shell/module' {
  interface Routes {
    Products: {filter?: 'low' | 'archived'; category?: string; brand?: string};
    ProductDetail: {id: string; variantId?: string};
    ProductForm: {id?: string; copyOf?: string; barcode?: string};
    ProductImport: object;
  }
}

declare module '../../shared/i18n/types' {
  interface Namespaces {
    catalog: typeof en;
  }
}

export const catalogModule: AppModule = {
  name: 'catalog',
  translations: {en, tr},
  records: {
    products: {screen: 'ProductDetail', choices: {unit: 'catalog:units'}},
  },
  screens: {
    Products: {
      path: 'products',
      title: 'catalog:titles.products',
      component: ProductsScreen,
      tab: {icon: 'tag-outline', activeIcon: 'tag'},
      detail: 'ProductDetail',
    },
    ProductDetail: {
      path: 'products/:id',
      title: 'catalog:titles.productDetail',
      component: ProductScreen,
    },
    ProductForm: {
      path: 'products/edit',
      title: 'catalog:titles.productForm',
      component: ProductFormScreen,
    },
    ProductImport: {
      path: 'products/import',
      title: 'catalog:titles.productImport',
      component: ImportScreen,
    },
  },
};
