// Reads a period's invoices, returns and payments, a batch at a time.
import {
  countsForVat,
  deductionRows,
  isReturnDocument,
  paymentRow,
  postingsOf,
  type Contact,
  type DateRange,
  type ExportCell,
  type Invoice,
  type ListedDocument,
  type RecordReader,
  type VatDocument,
} from '@erp/domain';
import {keyBy, sortBy, uniq} from 'es-toolkit';
import {sql, type RawBuilder} from 'kysely';
import {inBatches, type Db, type MemberCall} from '../../platform';

export type PeriodCall = MemberCall<DateRange>;

/** Each kind's ids, sales before purchases, by date and number. */
export type DocumentIds = Record<'invoices' | 'returns', Array<{id: string}>>;

async function idsFrom(
  db: Db,
  source: RawBuilder<unknown>,
): Promise<Array<{id: string}>> {
  return (await sql<{id: string}>`select id from ${source}`.execute(db)).rows;
}

/** The invoices that can have been issued or paid in the period. One index finds both. */
function postingInvoices({
  workspaceId,
  input,
}: PeriodCall): RawBuilder<unknown> {
  return sql`invoices where workspace_id = ${workspaceId}
    and last_posted_on >= ${input.from} and first_posted_on <= ${input.to}`;
}

function datedIn(
  table: string,
  {workspaceId, input}: PeriodCall,
): RawBuilder<unknown> {
  return sql`${sql.table(table)} where workspace_id = ${workspaceId}
    and date between ${input.from} and ${input.to}`;
}

export async function documentIds(
  db: Db,
  call: PeriodCall,
): Promise<DocumentIds> {
  const {from, to} = call.input;
  return {
    invoices: await idsFrom(
      db,
      sql`${postingInvoices(call)} and issue_date between ${from} and ${to}
        order by kind desc, issue_date, number`,
    ),
    returns: await idsFrom(
      db,
      sql`${datedIn('returns', call)} order by kind desc, date, number`,
    ),
  };
}

export async function* documentBatches(
  records: RecordReader,
  ids: DocumentIds,
): AsyncGenerator<VatDocument[]> {
  yield* inBatches(records, 'invoices', ids.invoices);
  yield* inBatches(records, 'returns', ids.returns);
}

async function contactsOf(
  records: RecordReader,
  owned: Array<{contactId: string}>,
): Promise<Partial<Record<string, Contact>>> {
  const ids = uniq(owned.map(each => each.contactId));
  return keyBy(await records.get('contacts', ids), ({id}) => id);
}

/** Those of the documents that count as they are read. */
export async function* listedDocuments(
  records: RecordReader,
  ids: DocumentIds,
): AsyncGenerator<ListedDocument[]> {
  for await (const batch of documentBatches(records, ids)) {
    const documents = batch.filter(countsForVat);
    const contacts = await contactsOf(records, documents);
    const returnedIds = documents
      .filter(isReturnDocument)
      .map(each => each.invoiceId);
    const returned = keyBy(
      await records.get('invoices', uniq(returnedIds)),
      ({id}) => id,
    );
    yield documents.map(document => ({
      document,
      invoice: isReturnDocument(document)
        ? (returned[document.invoiceId] as Invoice)
        : document,
      contact: contacts[document.contactId],
    }));
  }
}

/** Each time that money changed hands, by date: once, however many invoices it settled. */
export async function paymentRows(
  db: Db,
  call: PeriodCall,
): Promise<ExportCell[][]> {
  const {records, language, input} = call;
  const sources = {
    invoices: postingInvoices(call),
    accountEntries: datedIn('account_entries', call),
  };
  const rows: Array<{date: string; cells: ExportCell[]}> = [];
  for (const collection of ['invoices', 'accountEntries'] as const) {
    const ids = await idsFrom(db, sources[collection]);
    for await (const batch of inBatches(records, collection, ids)) {
      const contacts = await contactsOf(records, batch);
      for (const record of batch) {
        const contact = contacts[record.contactId];
        for (const posting of postingsOf(record)) {
          const {date, method} = posting;
          if (method && date >= input.from && date <= input.to) {
            rows.push({date, cells: paymentRow(posting, contact, language)});
          }
        }
      }
    }
  }
  const payoutIds = await idsFrom(db, datedIn('payouts', call));
  for await (const payouts of inBatches(records, 'payouts', payoutIds)) {
    for (const payout of payouts) {
      rows.push(
        ...deductionRows(payout, language).map(cells => ({
          date: payout.date,
          cells,
        })),
      );
    }
  }
  return sortBy(rows, ['date']).map(row => row.cells);
}
