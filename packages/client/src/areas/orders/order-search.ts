// An order has a search term if its number, its contact or one of its items has
// it. Both forms below say that; which is quicker depends on how common the term is.
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {containsTerm, idsWithTerm} from '../../database/search';

const ITS_LINES = sql`cross join order_variants on workspace_id = '' and variant_id = item.id`;

const placesOf = (ids: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`select listed.rowid from (${ids}) as found
    cross join orders as listed indexed by orders_by_id on listed.id = found.id`;

/**
 * The rowids, as `place`, of the orders that have the term, some twice. It reads
 * indexes only, and costs as much as there are of them.
 */
export function placesWithTerm(term: string): RawBuilder<unknown> {
  return sql`select theirs.rowid as place from (${idsWithTerm('contact_list', term)}) as contact
      cross join orders as theirs indexed by orders_by_contact
        on theirs.workspace_id = '' and theirs.contact_id = contact.id
    union all
    ${placesOf(sql`select order_id as id from (${idsWithTerm('variant_list', term)}) as item ${ITS_LINES}`)}
    union all
    ${placesOf(sql`select order_id as id from (${idsWithTerm('product_list', term)}) as product
      cross join variant_list as item on item.product_id = product.id ${ITS_LINES}`)}
    union all
    ${placesOf(idsWithTerm('order_list', term))}`;
}

/** Whether the row of `orders` has the term. It costs the same for any term. */
export function rowHasTerm(term: string): RawBuilder<SqlBool> {
  return sql`exists (select 1 from order_list
      where order_list.id = orders.id and ${containsTerm('order_list', term)})
    or exists (select 1 from contact_list
      where contact_list.id = orders.contact_id and ${containsTerm('contact_list', term)})
    or exists (select 1 from json_each(orders.data, '$.lines') as line
      cross join variant_list on variant_list.id = line.value ->> 'variantId'
      cross join product_list on product_list.id = variant_list.product_id
      where ${containsTerm('variant_list', term)} or ${containsTerm('product_list', term)})`;
}
