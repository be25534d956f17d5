// An order has a search term if its number, its contact or one of its items has
// it. Both forms below say that; which is quicker depends on how common the term is.
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {containsTerm, hasTerm} from '../../database/search';

/** The ids of the orders that have the term, some twice. It costs as much as there are of them. */
export function idsWithTerm(term: string): RawBuilder<unknown> {
  return sql`select id from order_list where ${hasTerm('order_list', term)}
    union all
    select theirs.id from contact_list
      cross join orders as theirs on theirs.workspace_id = '' and theirs.contact_id = contact_list.id
      where ${hasTerm('contact_list', term)}
    union all
    select order_id from (
      select id from variant_list where ${hasTerm('variant_list', term)}
      union all
      select variant_list.id from product_list
        cross join variant_list on variant_list.product_id = product_list.id
        where ${hasTerm('product_list', term)}) as item
    cross join order_variants on variant_id = item.id and workspace_id = ''`;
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
