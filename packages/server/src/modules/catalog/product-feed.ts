import {field, load, withVariants, type ProductWithVariants} from '@erp/domain';
import {chunk, keyBy} from 'es-toolkit';
import {
  idSchema,
  memberRoute,
  pageFields,
  type MemberCall,
  type Page,
  type PageRequest,
  type Platform,
  type Route,
} from '../../platform';
import {ProductsByLastChange} from './product-changes';

const PRODUCTS_PER_READ = 25;
/** A page ends early once it holds this many variants. */
const VARIANTS_PER_PAGE = 10_000;

async function productPage(
  {feeds}: Platform,
  order: ProductsByLastChange,
  {workspaceId, input, records}: MemberCall<PageRequest>,
): Promise<Page<ProductWithVariants>> {
  const {rows, cursor, hasMore, reset} = await feeds.follow(
    workspaceId,
    input,
    (since, most) => order.after(workspaceId, since, most),
  );
  const page: Page<ProductWithVariants> = {
    items: [],
    deleted: [],
    cursor,
    hasMore,
    reset,
  };
  let variants = 0;
  let reached = 0;
  for (const some of chunk(rows, PRODUCTS_PER_READ)) {
    if (variants >= VARIANTS_PER_PAGE) {
      return {
        ...page,
        cursor: feeds.cursorAt(workspaceId, reached),
        hasMore: true,
      };
    }
    const stored = await records.get(
      'products',
      some.map(change => change.id),
    );
    const products = keyBy(
      await withVariants(records, stored),
      product => product.id,
    );
    for (const {id, seq} of some) {
      const product = products[id];
      if (product) {
        page.items.push(product);
        variants += product.variants.length;
      } else {
        page.deleted.push(id);
      }
      reached = seq;
    }
  }
  return page;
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
