import {fromCents, type Contact, type Decimal} from '@erp/domain';
import {textSum} from '@erp/store';
import {sql, type RawBuilder} from 'kysely';
import type {LocalQuery, PagedQuery} from '../../database/query';
import {everyTerm, hasTerm} from '../../database/search';

export interface ContactFilter {
  /** A contact of type `both` is in either list. */
  type?: 'customer' | 'supplier';
  search?: string;
  archived?: boolean;
  /** Puts the most recently ordered first. */
  recentFirst?: boolean;
}

export interface ContactSummary {
  contact: Contact;
  /** Above zero the contact owes us. */
  balance: Decimal;
}

/** Open sales invoices minus open purchase invoices, in cents. */
function balanceOf(contactId: RawBuilder<unknown>): RawBuilder<string> {
  const owed = sql`case kind when 'sales' then open_cents else -open_cents end`;
  return sql`(select ${textSum(owed)} from invoices
    where contact_id = ${contactId} and open_cents > 0)`;
}

/** In the Turkish alphabet's order. */
export const contactList: PagedQuery<ContactFilter, ContactSummary> = {
  name: 'contactList',
  reads: ['contacts', 'invoices', 'orders'],
  async run({db}, {type, search, archived = false, recentFirst, ...page}) {
    const rows = await db
      .selectFrom('contact_list')
      .select([
        sql<string>`(select data from contacts where id = contact_list.id)`.as(
          'data',
        ),
        balanceOf(sql`contact_list.id`).as('balance'),
      ])
      .where('archived', '=', Number(archived))
      .$if(!!type, query => query.where('type', 'in', [type ?? '', 'both']))
      .where(everyTerm(search, term => hasTerm('contact_list', term)))
      .$if(!!recentFirst, query => query.orderBy('last_ordered', 'desc'))
      .orderBy('sort_key')
      .orderBy('id')
      .limit(page.limit)
      .offset(page.offset)
      .execute();
    return rows.map(row => ({
      contact: JSON.parse(row.data) as Contact,
      balance: fromCents(row.balance),
    }));
  },
};

export const contactBalance: LocalQuery<string, Decimal> = {
  name: 'contactBalance',
  reads: ['invoices'],
  async run({db}, id) {
    const {cents} = await db
      .selectNoFrom(balanceOf(sql`${id}`).as('cents'))
      .executeTakeFirstOrThrow();
    return fromCents(cents);
  },
};
