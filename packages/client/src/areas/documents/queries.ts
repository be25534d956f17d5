import {
  accountParties,
  asIssuedNow,
  load,
  orderSource,
  receiptSource,
  Refusal,
  type RecordReader,
} from '@erp/domain';
import {sql, type RawBuilder} from 'kysely';
import {v5 as uuidFromName} from 'uuid';
import {defineQuery, type Reader} from '../../database/query';

/** What the server prints a record's PDFs from, by the first part of their path. */
const SOURCES = {
  async invoices(records: RecordReader, id: string): Promise<unknown> {
    const invoice = await load(records, 'invoices', id);
    const workspace = await load(records, 'workspaces', invoice.workspaceId);
    return asIssuedNow(records, workspace, invoice);
  },
  async orders(records: RecordReader, id: string): Promise<unknown> {
    return orderSource(records, await load(records, 'orders', id));
  },
  'account-payments': receiptSource,
  async contacts(
    records: RecordReader,
    id: string,
    db: Reader['db'],
  ): Promise<unknown> {
    const postings = (table: string, day: string): RawBuilder<unknown> =>
      sql`select count(${sql.ref(day)}) as count, total(posted_cents) as cents,
          total(posted_cents * julianday(${sql.ref(day)})) as days
        from ${sql.table(table)} where workspace_id = '' and contact_id = ${id}`;
    const {rows} = await sql`${postings('invoices', 'last_posted_on')}
      union all ${postings('account_entries', 'date')}`.execute(db);
    return [await accountParties(records, id), rows];
  },
};

export interface PrintedRecord {
  collection: keyof typeof SOURCES;
  id: string;
}

/** Changes whenever the record's PDFs would. Null while the device lacks a part of them. */
export const documentFingerprint = defineQuery<PrintedRecord, string | null>({
  name: 'documentFingerprint',
  reads: [
    'invoices',
    'orders',
    'accountEntries',
    'contacts',
    'products',
    'variants',
    'workspaces',
    'eInvoiceProfiles',
  ],
  async run({db, records}, {collection, id}) {
    try {
      const source = await SOURCES[collection](records, id, db);
      const logos = await db
        .selectFrom('workspaces')
        .select(sql`data ->> 'logoId'`.as('id'))
        .execute();
      return uuidFromName(JSON.stringify([source, logos]), uuidFromName.URL);
    } catch (error) {
      if (error instanceof Refusal && error.code === 'NOT_FOUND') {
        return null;
      }
      throw error;
    }
  },
});
