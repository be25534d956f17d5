// Outside clients read a product with its variants, so to them a variant's
// change is its product's. That is worked out here, on reading, so that moving
// stock writes nothing for it. Devices follow variants apart, through /sync.
import {field, load, withVariants, type ProductWithVariants} from '@erp/domain';
import {parseRows} from '@erp/store';
import {chunk, uniqBy} from 'es-toolkit';
import {sql, type RawBuilder} from 'kysely';
import {
  idSchema,
  memberRoute,
  pageFields,
  toPage,
  type Db,
  type FeedRow,
  type MemberCall,
  type Page,
  type PageRequest,
  type Platform,
  type Route,
} from '../../platform';

type ProductChange = Pick<FeedRow, 'id' | 'seq'>;

const CHANGES_PER_PRODUCT = 10;
/** Enough to reach the end of the largest product's changes. */
const LEAST_CHANGES = 2500;
const PRODUCTS_PER_READ = 25;
/** A page ends early once it holds this many variants. */
const VARIANTS_PER_PAGE = 10_000;

function changesAfter(
  workspaceId: string,
  since: number,
  most: number,
): RawBuilder<ProductChange> {
  const next = (table: string, productId: string): RawBuilder<unknown> =>
    sql`select * from (
      select ${sql.ref(productId)} as id, seq from ${sql.table(table)}
      where workspace_id = ${workspaceId} and seq > ${since}
      order by seq limit ${most}) as own`;
  return sql`${next('products', 'id')} union all ${next('variants', 'product_id')}
    order by seq limit ${most}`;
}

/** Each product's row, with the latest change of it or of any of its variants. */
async function latestRows(
  reader: Db,
  workspaceId: string,
  changes: ProductChange[],
): Promise<Map<string, FeedRow>> {
  // "+ 0" keeps the planners from walking the whole change index to find the maximum.
  const {rows} = await sql<FeedRow & {variant_seq: number | null}>`
    select id, seq, data, (select max(seq + 0) from variants
      where workspace_id = ${workspaceId} and product_id = products.id) as variant_seq
    from products where workspace_id = ${workspaceId}
      and id in (${sql.join(changes.map(change => change.id))})`.execute(
    reader,
  );
  return new Map(
    rows.map(row => [
      row.id,
      {...row, seq: Math.max(row.seq, row.variant_seq ?? 0)},
    ]),
  );
}

async function productPage(
  {feeds, database}: Platform,
  {workspaceId, input, records}: MemberCall<PageRequest>,
): Promise<Page<ProductWithVariants>> {
  const limit = LEAST_CHANGES + input.limit * CHANGES_PER_PRODUCT;
  const feed = await feeds.follow(
    workspaceId,
    {...input, limit},
    (since, most) => changesAfter(workspaceId, since, most),
  );
  // A deleted variant names no product, but its product changed in the same commit.
  const named = feed.rows.filter(change => change.id);
  const lastChanges = uniqBy(named.reverse(), change => change.id).reverse();

  const items: ProductWithVariants[] = [];
  const rows: FeedRow[] = [];
  let variants = 0;
  for (const some of chunk(lastChanges, PRODUCTS_PER_READ)) {
    const latest = await latestRows(database.reader, workspaceId, some);
    // One that changes again further on is left for that page.
    const due = some.flatMap(({id, seq}) => {
      const row = latest.get(id) as FeedRow;
      return feed.hasMore && row.seq > seq ? [] : {...row, seq};
    });
    const room = variants < VARIANTS_PER_PAGE ? input.limit - rows.length : 0;
    const taken = due.slice(0, room);
    rows.push(...taken);
    for (const product of await withVariants(
      records,
      parseRows('products', taken),
    )) {
      items.push(product);
      variants += product.variants.length;
    }
    if (taken.length < due.length) {
      const cursor = feeds.cursorAt(workspaceId, (rows.at(-1) as FeedRow).seq);
      return toPage({...feed, rows, cursor, hasMore: true}, items);
    }
  }
  return toPage({...feed, rows}, items);
}

export function productReadRoutes(platform: Platform): Route[] {
  return [
    memberRoute({
      method: 'GET',
      path: '/products',
      summary: 'List products with their variants, oldest change first',
      schema: field.shape(pageFields),
      handle: call => productPage(platform, call),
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
