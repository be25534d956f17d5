import {
  productList,
  type ProductFilter,
  type ProductSummary,
} from '@erp/client';
import {VirtualList, type EmptyStateProps} from '@erp/ui';
import {useEffect, useRef, type ReactElement} from 'react';
import type {FlatList} from 'react-native';
import {usePagedQuery} from '../../../../data';
import {useT} from '../../../../shared';
import {ProductCard, useProductCardHeight} from '../ProductCard';

interface ProductListProps {
  filter: ProductFilter;
  /** For when there is no search to blame. */
  empty: EmptyStateProps;
  onPress: (productId: string) => void;
}

export function ProductList({
  filter,
  empty,
  onPress,
}: ProductListProps): ReactElement {
  const t = useT('catalog');
  const list = useRef<FlatList<ProductSummary>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [filter.search]);
  return (
    <VirtualList
      ref={list}
      {...usePagedQuery(productList, filter)}
      keyOf={({product}) => product.id}
      itemHeight={useProductCardHeight()}
      empty={
        filter.search?.trim()
          ? {icon: 'magnify', message: t('common:noMatches')}
          : empty
      }
      renderItem={summary => <ProductCard summary={summary} onPick={onPress} />}
    />
  );
}
