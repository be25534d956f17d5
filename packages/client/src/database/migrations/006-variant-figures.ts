import type {Collection} from '@erp/domain';

export async function statements(): Promise<string[]> {
  return [
    'alter table product_list drop column price',
    'alter table product_list drop column reorder_milli',
    'alter table variant_list add column is_low integer',
    'drop index variant_list_by_product',
    `create index variant_list_by_product
      on variant_list (product_id, archived, price, available_milli, is_low)`,
  ];
}

export const refills: Collection[] = ['products'];
