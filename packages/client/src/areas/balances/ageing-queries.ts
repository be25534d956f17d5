// Who owes. Every level adds up the same rows, so each equals the sum of the one below.
import {
  dueDatesOf,
  fromCents,
  isMarketplace,
  itemsWithIds,
  MARKETPLACE_NAMES,
  type AgeingBucket,
  type CalendarDate,
  type OpenItem,
  type OrderKind,
} from '@erp/domain';
import {startsWith, textSum} from '@erp/store';
import {keyBy} from 'es-toolkit';
import {sql, type AliasedRawBuilder, type SelectQueryBuilder} from 'kysely';
import type {LocalQuery, PagedQuery, Reader} from '../../database/query';
import type {DeviceTables} from '../../database/tables';
import type {Sums} from '../invoices';

export const ACCOUNT_RECORDS = ['invoices', 'accountEntries'] as const;

interface OpenItemRow {
  id: string;
  contact_id: string;
  /** The marketplace that collected the money, or else the contact. */
  debtor: string;
  due_date: CalendarDate;
  open_cents: number;
}

export interface AgeingFilter {
  kind: OrderKind;
  today: CalendarDate;
  bucket?: AgeingBucket;
  contactId?: string;
  /** A row of the list of who owes: a marketplace, or a contact without what marketplaces collect. */
  debtor?: string;
}

export function openItemRows({
  kind,
  contactId,
}: Pick<AgeingFilter, 'kind' | 'contactId'>): AliasedRawBuilder<
  OpenItemRow,
  'items'
> {
  return sql<OpenItemRow>`(
    select id, contact_id, coalesce(marketplace, contact_id) as debtor, due_date, open_cents from invoices indexed by invoices_open_by_contact
      where open_cents > 0 and kind = ${kind} and ${contactId ? sql`contact_id = ${contactId}` : sql`1`}
    union all
    select id, contact_id, contact_id, date, open_cents from account_entries
      where workspace_id = '' and ${startsWith('open_key', contactId ?? '')} and kind = ${kind})`.as(
    'items',
  );
}

function matching(
  db: Reader['db'],
  filter: AgeingFilter,
): SelectQueryBuilder<DeviceTables & {items: OpenItemRow}, 'items', object> {
  const {from = '', before = 'z'} = filter.bucket
    ? dueDatesOf(filter.bucket, filter.today)
    : {};
  return db
    .selectFrom(openItemRows(filter))
    .where('due_date', '>=', from)
    .where('due_date', '<', before)
    .$if(!!filter.debtor, query =>
      query.where('debtor', '=', filter.debtor ?? ''),
    );
}

const SUMS = [
  sql<number>`count(*)`.as('count'),
  textSum('open_cents').as('cents'),
] as const;

export const openItemSums: LocalQuery<AgeingFilter, Sums> = {
  name: 'openItemSums',
  reads: ACCOUNT_RECORDS,
  async run({db}, filter) {
    const {count, cents} = await matching(db, filter)
      .select(SUMS)
      .executeTakeFirstOrThrow();
    return {count, total: fromCents(cents)};
  },
};

export interface OwingContact extends Sums {
  id: string;
  name: string;
  earliestDue: CalendarDate;
}

/** Largest sum first. */
export const owingContacts: PagedQuery<AgeingFilter, OwingContact> = {
  name: 'owingContacts',
  reads: [...ACCOUNT_RECORDS, 'contacts'],
  async run({db, records}, {limit, offset, ...filter}) {
    const rows = await matching(db, filter)
      .select([
        'debtor as id',
        sql<string>`min(due_date)`.as('earliestDue'),
        ...SUMS,
      ])
      .groupBy('debtor')
      .orderBy(sql`sum(open_cents)`, 'desc')
      .orderBy('debtor')
      .limit(limit)
      .offset(offset)
      .execute();
    const ids = rows.map(row => row.id);
    const contacts = keyBy(await records.get('contacts', ids), ({id}) => id);
    return rows.map(({cents, ...row}) => ({
      ...row,
      name: isMarketplace(row.id)
        ? MARKETPLACE_NAMES[row.id]
        : (contacts[row.id]?.name ?? ''),
      total: fromCents(cents),
    }));
  },
};

/** Earliest due first. */
export const openItemList: PagedQuery<AgeingFilter, OpenItem> = {
  name: 'openItemList',
  reads: ACCOUNT_RECORDS,
  async run({db, records}, {limit, offset, ...filter}) {
    const rows = await matching(db, filter)
      .select('id')
      .orderBy('due_date')
      .orderBy('id')
      .limit(limit)
      .offset(offset)
      .execute();
    const ids = rows.map(row => row.id);
    const items = keyBy(await itemsWithIds(records, ids), ({id}) => id);
    return ids.flatMap(id => items[id] ?? []);
  },
};
