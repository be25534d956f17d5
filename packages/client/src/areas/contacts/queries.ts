import type {Contact} from '@erp/domain';
import {parseRows} from '@erp/store';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {PagedQuery} from '../../database/query';
import {everyTerm, hasTerm} from '../../database/search';

export interface ContactFilter {
  /** A contact of type `both` is in either list. */
  type?: 'customer' | 'supplier';
  search?: string;
  archived?: boolean;
}

/** Whether the contact that a column names has the search term. */
export function contactHasTerm(
  column: string,
  term: string,
): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} in (select id from contact_list where ${hasTerm('contact_list', term)})`;
}

export const contactList: PagedQuery<ContactFilter, Contact> = {
  name: 'contactList',
  reads: ['contacts'],
  async run({db}, {type, search, archived = false, limit, offset}) {
    const rows = await db
      .selectFrom('contact_list')
      .select(
        sql<string>`(select data from contacts where id = contact_list.id)`.as(
          'data',
        ),
      )
      .where('archived', '=', Number(archived))
      .$if(!!type, query => query.where('type', 'in', [type ?? '', 'both']))
      .where(everyTerm(search, term => hasTerm('contact_list', term)))
      .orderBy('sort_key')
      .orderBy('id')
      .limit(limit)
      .offset(offset)
      .execute();
    return parseRows('contacts', rows);
  },
};
