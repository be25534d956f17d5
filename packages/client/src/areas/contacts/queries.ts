import {fromCents, type Contact, type Decimal} from '@erp/domain';
import {balanceCents, textSum} from '@erp/store';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {readSort, sortTerms, type Sort} from '../../database/list-order';
import type {LocalQuery, PagedQuery} from '../../database/query';
import {everyTerm, hasTerm} from '../../database/search';

export interface ContactFilter {
  /** A contact of type `both` is in either list. */
  type?: 'customer' | 'supplier';
  search?: string;
  archived?: boolean;
  /** Leaves out those who have only bought on a marketplace. */
  withoutShoppers?: boolean;
  /** Puts the most recently ordered first. */
  recentFirst?: boolean;
  /** In the Turkish alphabet's order unless given. */
  sort?: Sort<'name' | 'balance'>;
}

export interface ContactSummary {
  contact: Contact;
  /** Above zero the contact owes us. */
  balance: Decimal;
}

const LISTED_AS = {
  customer: ['customer', 'both', 'shopper'],
  supplier: ['supplier', 'both'],
};
const BALANCE = balanceCents('', sql`contact_list.id`);

function contactMatches({
  type,
  search,
  archived = false,
  withoutShoppers,
}: ContactFilter): RawBuilder<SqlBool> {
  return sql`archived = ${Number(archived)}
    and ${type ? sql`type in (${sql.join(LISTED_AS[type])})` : sql`1`}
    and ${withoutShoppers ? sql`(type <> 'shopper' or last_ordered is not null)` : sql`1`}
    and ${everyTerm(search, term => hasTerm('contact_list', term))}`;
}

export const contactList: PagedQuery<ContactFilter, ContactSummary> = {
  name: 'contactList',
  reads: ['contacts', 'invoices', 'accountEntries', 'orders'],
  async run({db}, {recentFirst, sort = 'name', limit, offset, ...filter}) {
    const {by, descending} = readSort(sort);
    const rows = await db
      .selectFrom('contact_list')
      .select([
        sql<string>`(select data from contacts where id = contact_list.id)`.as(
          'data',
        ),
        sql<string>`cast(${BALANCE} as text)`.as('balance'),
      ])
      .where(contactMatches(filter))
      .$if(!!recentFirst, query => query.orderBy('last_ordered', 'desc'))
      .$if(by === 'balance', query =>
        query.orderBy(BALANCE, descending ? 'desc' : 'asc'),
      )
      .orderBy(sortTerms(by === 'name' ? sort : 'name', ['sort_key', 'id']))
      .limit(limit)
      .offset(offset)
      .execute();
    return rows.map(row => ({
      contact: JSON.parse(row.data) as Contact,
      balance: fromCents(row.balance),
    }));
  },
};

/** How many contacts match, and their balances together. */
export const contactSums: LocalQuery<
  ContactFilter,
  {count: number; total: Decimal}
> = {
  name: 'contactSums',
  reads: ['contacts', 'invoices', 'accountEntries', 'orders'],
  async run({db}, filter) {
    const {count, cents} = await db
      .selectNoFrom([
        sql<number>`(select count(*) from contact_list where ${contactMatches(filter)})`.as(
          'count',
        ),
        sql<string>`(select ${textSum(BALANCE)}
          from (select contact_id from invoices where open_cents > 0
            union select contact_id from account_entries indexed by account_entries_by_open_key where open_key is not null
            union select contact_id from account_entries indexed by account_entries_by_credit_key where credit_key is not null) as owing
          cross join contact_list on contact_list.id = owing.contact_id
          where ${contactMatches(filter)})`.as('cents'),
      ])
      .executeTakeFirstOrThrow();
    return {count, total: fromCents(cents)};
  },
};
