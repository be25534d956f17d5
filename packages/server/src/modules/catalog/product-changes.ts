// Outside clients read a product with its variants, so to them a variant's
// change is its product's. That is worked out here, on reading, so that moving
// stock writes nothing for it. Devices follow variants apart, through /sync.
import {LRUCache} from 'lru-cache';
import {sql, type RawBuilder} from 'kysely';
import {takingTurns, type Db} from '../../platform';

export interface ProductChange {
  id: string;
  seq: number;
}

const CHANGES_PER_READ = 5000;
const WORKSPACES_KEPT = 20;

/** A deleted variant names no product, but its product changed in the same commit. */
function changesAfter(
  workspaceId: string,
  since: number,
): RawBuilder<{id: string | null; seq: number}> {
  const next = (table: string, productId: string): RawBuilder<unknown> =>
    sql`select * from (
      select ${sql.ref(productId)} as id, seq from ${sql.table(table)}
      where workspace_id = ${workspaceId} and seq > ${since}
      order by seq limit ${CHANGES_PER_READ}) as own`;
  return sql`${next('products', 'id')} union all ${next('variants', 'product_id')}
    order by seq limit ${CHANGES_PER_READ}`;
}

/** Each product's latest change, oldest first, as far as `seq`. */
interface Known {
  seq: number;
  latest: Map<string, number>;
}

/** The order of a workspace's products, kept in memory and brought up to date on each read. */
export class ProductsByLastChange {
  private readonly workspaces = new LRUCache<string, Known>({
    max: WORKSPACES_KEPT,
    memoMethod: () => ({seq: 0, latest: new Map()}),
  });

  constructor(private readonly reader: Db) {}

  async after(
    workspaceId: string,
    since: number,
    most: number,
  ): Promise<ProductChange[]> {
    const found: ProductChange[] = [];
    for (const [id, seq] of (await this.catchUp(workspaceId)).latest) {
      if (seq > since && found.push({id, seq}) === most) {
        break;
      }
    }
    return found;
  }

  private async catchUp(workspaceId: string): Promise<Known> {
    const known = this.workspaces.memo(workspaceId);
    const letOthersIn = takingTurns();
    for (;;) {
      const {rows} = await changesAfter(workspaceId, known.seq).execute(
        this.reader,
      );
      // Another request may have got further meanwhile.
      for (const {id, seq} of rows.filter(row => row.seq > known.seq)) {
        known.seq = seq;
        if (id) {
          known.latest.delete(id);
          known.latest.set(id, seq);
        }
      }
      if (rows.length < CHANGES_PER_READ) {
        return known;
      }
      await letOthersIn();
    }
  }
}
