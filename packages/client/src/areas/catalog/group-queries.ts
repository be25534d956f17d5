import {
  groupConditions,
  sortKey,
  type GroupFilter,
  type Grouping,
} from '@erp/domain';
import {sortBy} from 'es-toolkit';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {LocalQuery} from '../../database/query';

/** Whether the product whose id is in that column has the filter's category and brand. */
export function productInGroups(
  idColumn: string,
  filter: GroupFilter,
): RawBuilder<SqlBool> {
  const tests = groupConditions(filter).map(
    ({column, key}) => sql`${sql.ref(idColumn)} in (
      select id from products where workspace_id = '' and ${sql.ref(column)} = ${key})`,
  );
  return sql`${sql.join([sql`1`, ...tests], sql` and `)}`;
}

export interface ProductGroup {
  name: string;
  /** Of its products that are not archived. */
  count: number;
}

/** The categories or brands in use, by name. */
export const productGroups: LocalQuery<Grouping, ProductGroup[]> = {
  name: 'productGroups',
  reads: ['products'],
  async run({db}, grouping) {
    const key = sql.ref(`${grouping}_key`);
    const {rows} = await sql<ProductGroup>`
      select (select data ->> ${grouping} from products where id = first) as name, count
      from (select min(id) as first, sum(archived = 0) as count from products
        where workspace_id = '' and ${key} is not null group by ${key})`.execute(
      db,
    );
    return sortBy(rows, [group => sortKey(group.name)]);
  },
};
