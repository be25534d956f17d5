import type {
  AccountEntry,
  CalendarDate,
  Invoice,
  Marketplace,
  Payout,
} from '@erp/domain';
import {parseRows} from '@erp/store';
import {sql} from 'kysely';
import type {LocalQuery, PagedQuery} from '../../database/query';

export interface UnsettledFilter {
  marketplace: Marketplace;
  /** The last invoice date. */
  to: CalendarDate;
  /** Order numbers of the marketplace, as pasted from its statement. */
  search: string;
  sort?: undefined;
}

export interface UnsettledInvoice {
  invoice: Invoice;
  orderNumber: string;
}

/** The open invoices whose money a marketplace owes, oldest first. */
export const unsettledInvoices: PagedQuery<UnsettledFilter, UnsettledInvoice> =
  {
    name: 'unsettledInvoices',
    reads: ['invoices', 'orders'],
    async run({db}, {marketplace, to, search, limit, offset}) {
      // A spreadsheet drops leading zeros.
      const numbers = JSON.stringify(search.match(/[1-9]\d*/g) ?? []);
      const number = sql`(select data ->> '$.marketplace.orderNumber' from orders where id = invoices.data ->> 'orderId')`;
      const {rows} = await sql<{data: string; number: string | null}>`
      select data, ${number} as number from invoices indexed by invoices_open_by_contact
      where open_cents > 0 and marketplace = ${marketplace} and issue_date <= ${to}
        and ${search.trim() ? sql`ltrim(${number}, '0') in (select value from json_each(${numbers}))` : sql`1`}
      order by issue_date, invoices.number limit ${limit} offset ${offset}`.execute(
        db,
      );
      return rows.map(row => ({
        invoice: JSON.parse(row.data) as Invoice,
        orderNumber: row.number ?? '',
      }));
    },
  };

/** The credit of returns whose invoices a marketplace had already paid, and that it takes from a later payout. */
export const unrefundedReturns: LocalQuery<Marketplace, AccountEntry[]> = {
  name: 'unrefundedReturns',
  reads: ['accountEntries', 'returns'],
  async run({db}, marketplace) {
    const {rows} = await sql<{data: string}>`
      select entry.data from account_entries as entry indexed by account_entries_by_credit_key
      cross join returns on returns.workspace_id = '' and returns.id = entry.id
      where credit_key is not null and channel = ${marketplace} order by entry.date`.execute(
      db,
    );
    return parseRows('accountEntries', rows);
  },
};

/** Newest first. */
export const payoutList: PagedQuery<{marketplace: Marketplace}, Payout> = {
  name: 'payoutList',
  reads: ['payouts'],
  async run({db}, {marketplace, limit, offset}) {
    const rows = await db
      .selectFrom('payouts')
      .select('data')
      .where('marketplace', '=', marketplace)
      .orderBy('date', 'desc')
      .limit(limit)
      .offset(offset)
      .execute();
    return parseRows('payouts', rows);
  },
};
