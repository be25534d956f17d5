// Outside clients read a product with its variants, so to them a variant's
// change is its product's. Devices follow variants apart, through /sync.
import {field, load, withVariants, type ProductWithVariants} from '@erp/domain';
import {parseRows} from '@erp/store';
import {chunk} from 'es-toolkit';
import {sql} from 'kysely';
import {
  idSchema,
  memberRoute,
  pageFields,
  toPage,
  type CommitHook,
  type FeedRow,
  type Platform,
  type Route,
} from '../../platform';

const ROWS_PER_QUERY = 500;
const PRODUCTS_PER_READ = 25;
/** A page ends early once it holds this many variants. */
const VARIANTS_PER_PAGE = 10_000;

export function noteProductChanges({database}: Platform): CommitHook {
  return ({workspaceId, changes, execute}) => {
    const latest = new Map<string, number>();
    for (const change of changes) {
      const variant =
        change.collection === 'variants' && (change.record ?? change.before);
      if (variant || change.collection === 'products') {
        latest.set(variant ? variant.productId : change.id, change.seq);
      }
    }
    for (const some of chunk([...latest], ROWS_PER_QUERY)) {
      execute(
        database.db
          .insertInto('product_changes')
          .values(
            some.map(([id, seq]) => ({workspace_id: workspaceId, id, seq})),
          )
          .onConflict(conflict =>
            conflict
              .columns(['workspace_id', 'id'])
              .doUpdateSet({seq: sql`excluded.seq`}),
          )
          .compile(),
      );
    }
  };
}

export function productReadRoutes({feeds}: Platform): Route[] {
  return [
    memberRoute({
      method: 'GET',
      path: '/products',
      summary: 'List products with their variants, oldest change first',
      schema: field.shape(pageFields),
      async handle({workspaceId, input, records}) {
        const feed = await feeds.follow(
          workspaceId,
          input,
          (since, most) => sql<FeedRow>`
            select changes.id, changes.seq, products.data
            from product_changes as changes
            left join products using (workspace_id, id)
            where changes.workspace_id = ${workspaceId} and changes.seq > ${since}
            order by changes.seq limit ${most}`,
        );
        const items: ProductWithVariants[] = [];
        const rows: FeedRow[] = [];
        let variants = 0;
        for (const some of chunk(feed.rows, PRODUCTS_PER_READ)) {
          if (variants >= VARIANTS_PER_PAGE) {
            const cursor = feeds.cursorAt(workspaceId, rows.at(-1)?.seq ?? 0);
            return toPage({...feed, rows, cursor, hasMore: true}, items);
          }
          rows.push(...some);
          const products = parseRows('products', some);
          for (const product of await withVariants(records, products)) {
            items.push(product);
            variants += product.variants.length;
          }
        }
        return toPage(feed, items);
      },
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
