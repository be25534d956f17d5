import {stockHolds, type StockHold} from '@erp/client';
import type {Variant} from '@erp/domain';
import {useLocalQuery, type Loaded} from '../../../../data';

export function useStockHolds(variants: Variant[]): Loaded<StockHold[]> {
  const reserved = variants.filter(variant => variant.reservedQty !== '0');
  return useLocalQuery(
    stockHolds,
    reserved.map(variant => variant.id),
  );
}
