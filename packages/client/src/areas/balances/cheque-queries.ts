import {fromCents, type AccountEntry, type CalendarDate} from '@erp/domain';
import {parseRows, textSum} from '@erp/store';
import {sql, type SelectQueryBuilder} from 'kysely';
import type {LocalQuery, PagedQuery, Reader} from '../../database/query';
import type {DeviceTables} from '../../database/tables';
import type {Sums} from '../invoices';

export interface ChequeFilter {
  direction: 'received' | 'given';
  today: CalendarDate;
  /** Those due before today, in place of those due from today on. */
  past?: boolean;
  contactId?: string;
}

function matching(
  db: Reader['db'],
  {direction, today, past, contactId}: ChequeFilter,
): SelectQueryBuilder<DeviceTables, 'account_entries', object> {
  return (
    db
      .selectFrom('account_entries')
      .where('workspace_id', '=', '')
      .where('cheque_due', past ? '<' : '>=', today)
      .where('posted_cents', direction === 'received' ? '<' : '>', 0)
      // The plus keeps SQLite on the cheques' index.
      .$if(!!contactId, query =>
        query.where(sql<boolean>`+contact_id = ${contactId}`),
      )
  );
}

/** By due date, the nearest to today first. */
export const chequeList: PagedQuery<ChequeFilter, AccountEntry> = {
  name: 'chequeList',
  reads: ['accountEntries'],
  async run({db}, {limit, offset, ...filter}) {
    const rows = await matching(db, filter)
      .select('data')
      .orderBy('cheque_due', filter.past ? 'desc' : 'asc')
      .orderBy('id')
      .limit(limit)
      .offset(offset)
      .execute();
    return parseRows('accountEntries', rows);
  },
};

export const chequeSums: LocalQuery<ChequeFilter, Sums> = {
  name: 'chequeSums',
  reads: ['accountEntries'],
  async run({db}, filter) {
    const {count, cents} = await matching(db, filter)
      .select([
        sql<number>`count(*)`.as('count'),
        textSum(sql`abs(posted_cents)`).as('cents'),
      ])
      .executeTakeFirstOrThrow();
    return {count, total: fromCents(cents)};
  },
};
