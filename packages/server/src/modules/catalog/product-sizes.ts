import {chunk} from 'es-toolkit';
import {sql} from 'kysely';
import {RECORD_BYTES, type Db} from '../../platform';

const PRODUCTS_PER_READ = 50;
const BYTES_PER_READ = 256 * 1024;

/**
 * Each product in turn, with the stored size of it and its variants. One can be
 * megabytes, so whoever reads many asks this first how many to read at once.
 */
export async function* withSizes<Product extends {id: string}>(
  reader: Db,
  workspaceId: string,
  products: Product[],
): AsyncGenerator<Product & {bytes: number}> {
  for (const some of chunk(products, PRODUCTS_PER_READ)) {
    const {rows} = await sql<{id: string; bytes: number}>`
      select id, ${RECORD_BYTES} + (
        select coalesce(sum(${RECORD_BYTES}), 0) from variants
        where workspace_id = ${workspaceId} and product_id = products.id) as bytes
      from products
      where workspace_id = ${workspaceId} and id in (${sql.join(some.map(({id}) => id))})
    `.execute(reader);
    const sizes = new Map(rows.map(({id, bytes}) => [id, bytes]));
    yield* some.map(each => ({...each, bytes: sizes.get(each.id) ?? 0}));
  }
}

/** The products' ids, in groups that are small enough to read with their variants. */
export async function* idsByBytes(
  reader: Db,
  workspaceId: string,
  products: Array<{id: string}>,
): AsyncGenerator<string[]> {
  const ids: string[] = [];
  let bytes = 0;
  for await (const product of withSizes(reader, workspaceId, products)) {
    ids.push(product.id);
    bytes += product.bytes;
    if (bytes >= BYTES_PER_READ) {
      yield ids.splice(0);
      bytes = 0;
    }
  }
  yield ids;
}
