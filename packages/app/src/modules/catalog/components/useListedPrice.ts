import type {ProductSummary} from '@erp/client';
import {useWorkspace} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {priceRange} from './priceRange';

/** A product's prices in a list, marked where they are not quoted as the workspace's usually are. */
export function useListedPrice(): (summary: ProductSummary) => string {
  const t = useT('catalog');
  const format = useFormat();
  const {workspace} = useWorkspace();
  return ({product: {pricesIncludeVat}, lowestPrice, highestPrice}) => {
    const price = priceRange(format, [lowestPrice, highestPrice]);
    return pricesIncludeVat === workspace.pricesIncludeVat
      ? price
      : t(pricesIncludeVat ? 'marked.withVat' : 'marked.withoutVat', {price});
  };
}
