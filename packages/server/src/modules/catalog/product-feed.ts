import {field, load, withVariants, type ProductWithVariants} from '@erp/domain';
import {keyBy} from 'es-toolkit';
import {
  idSchema,
  memberRoute,
  PAGE_BYTES,
  pageFields,
  type MemberCall,
  type Page,
  type PageRequest,
  type Platform,
  type Route,
} from '../../platform';
import {ProductsByLastChange, type ProductChange} from './product-changes';
import {withSizes} from './product-sizes';

async function productPage(
  {feeds, database}: Platform,
  order: ProductsByLastChange,
  {workspaceId, input, records}: MemberCall<PageRequest>,
): Promise<Page<ProductWithVariants>> {
  const {rows, cursor, hasMore, reset} = await feeds.follow(
    workspaceId,
    input,
    async (since, most) => {
      const changes = await order.after(workspaceId, since, most);
      const found: Array<ProductChange & {bytes: number}> = [];
      let bytes = 0;
      for await (const change of withSizes(
        database.reader,
        workspaceId,
        changes,
      )) {
        found.push(change);
        if (bytes >= PAGE_BYTES) {
          break;
        }
        bytes += change.bytes;
      }
      return found;
    },
  );
  const ids = rows.map(row => row.id);
  const products = keyBy(
    await withVariants(records, await records.get('products', ids)),
    product => product.id,
  );
  return {
    items: ids.flatMap(id => products[id] ?? []),
    deleted: ids.filter(id => !products[id]),
    cursor,
    hasMore,
    reset,
  };
}

export function productReadRoutes(platform: Platform): Route[] {
  const order = new ProductsByLastChange(platform.database.reader);
  return [
    memberRoute({
      method: 'GET',
      path: '/products',
      summary: 'List products with their variants, oldest change first',
      schema: field.shape(pageFields),
      handle: call => productPage(platform, order, call),
    }),

    memberRoute({
      method: 'GET',
      path: '/products/:id',
      summary: 'Read a product with its variants',
      schema: idSchema,
      async handle({records, input}) {
        const product = await load(records, 'products', input.id);
        return (await withVariants(records, [product]))[0];
      },
    }),
  ];
}
