import {
  asIssuedNow,
  load,
  orderSource,
  Refusal,
  type RecordReader,
} from '@erp/domain';
import {sql} from 'kysely';
import {v5 as uuidFromName} from 'uuid';
import {defineQuery} from '../../database/query';

/** What the server prints a record's PDFs from, by the record's collection. */
const SOURCES = {
  async invoices(records: RecordReader, id: string): Promise<unknown> {
    const invoice = await load(records, 'invoices', id);
    const workspace = await load(records, 'workspaces', invoice.workspaceId);
    return asIssuedNow(records, workspace, invoice);
  },
  async orders(records: RecordReader, id: string): Promise<unknown> {
    return orderSource(records, await load(records, 'orders', id));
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
    'contacts',
    'products',
    'variants',
    'workspaces',
    'eInvoiceProfiles',
  ],
  async run({db, records}, {collection, id}) {
    try {
      const source = await SOURCES[collection](records, id);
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
