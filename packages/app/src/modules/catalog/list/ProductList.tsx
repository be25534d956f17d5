import {productList, type ProductFilter} from '@erp/client';
import {VirtualList, type EmptyStateProps} from '@erp/ui';
import type {ReactElement} from 'react';
import {usePagedQuery} from '../../../data';
import {useT} from '../../../shared';
import {ProductCard, useProductCardHeight} from '../components/ProductCard';

interface ProductListProps {
  filter: ProductFilter;
  /** For when there is no search to blame. */
  empty: EmptyStateProps;
  selectedId?: string;
  onPress: (productId: string) => void;
}

export function ProductList({
  filter,
  empty,
  selectedId,
  onPress,
}: ProductListProps): ReactElement {
  const t = useT('catalog');
  return (
    <VirtualList
      {...usePagedQuery(productList, filter)}
      keyOf={({product}) => product.id}
      itemHeight={useProductCardHeight()}
      extraData={selectedId}
      empty={
        filter.search?.trim()
          ? {icon: 'magnify', message: t('common:noMatches')}
          : empty
      }
      renderItem={summary => (
        <ProductCard
          summary={summary}
          selected={summary.product.id === selectedId}
          onPress={onPress}
        />
      )}
    />
  );
}
