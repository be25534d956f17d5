// One zip with all that an accountant needs of a period.
import {
  DOCUMENT_HEADER,
  documentRows,
  formatQuantity,
  hasEDocument,
  PAYMENT_HEADER,
  Refusal,
  VAT_HEADER,
  vatRows,
  VatTally,
  type ExportCell,
  type Invoice,
  type VatDocument,
} from '@erp/domain';
import {chunk} from 'es-toolkit';
import {
  inBatches,
  TABLE_FILE,
  zipFile,
  type Db,
  type Table,
  type ZipEntry,
} from '../../platform';
import {invoicePrintout, returnPrintout, type Print} from '../documents';
import {ublOf} from '../integrations';
import {
  listedDocuments,
  paymentRows,
  type DocumentIds,
  type PeriodCall,
} from './books';

/** Some 150 MB, which a device must hold to save it. */
const MOST_DOCUMENTS = 5000;
const SAMPLED_INVOICES = 5;
const TABLES_BYTES = 8000;
const ROWS_PER_BATCH = 250;

export const NAMES = {
  en: {
    archive: 'accounts',
    documents: 'invoices',
    payments: 'payments',
    vat: 'vat-report',
    sales: 'sales-invoices',
    purchase: 'purchase-invoices',
    returns: 'returns',
  },
  tr: {
    archive: 'muhasebe',
    documents: 'faturalar',
    payments: 'tahsilat-ve-odemeler',
    vat: 'kdv-raporu',
    sales: 'satis-faturalari',
    purchase: 'alis-faturalari',
    returns: 'iadeler',
  },
};

export function refuseManyDocuments({invoices, returns}: DocumentIds): void {
  if (invoices.length + returns.length > MOST_DOCUMENTS) {
    throw new Refusal('TOO_LARGE', {
      en: `One download holds at most ${formatQuantity(MOST_DOCUMENTS, 'en')} invoices and returns. Choose fewer days`,
      tr: `Bir dosyaya en çok ${formatQuantity(MOST_DOCUMENTS, 'tr')} fatura ve iade sığar. Daha kısa bir aralık seçin`,
    });
  }
}

/** The table of invoices and returns. `onListed` hears of each that it takes. */
export function documentTable(
  {records, language}: PeriodCall,
  ids: DocumentIds,
  onListed?: (document: VatDocument) => void,
): Table {
  async function* batches(): AsyncGenerator<ExportCell[][]> {
    for await (const listed of listedDocuments(records, ids)) {
      listed.forEach(({document}) => onListed?.(document));
      yield listed.flatMap(each => documentRows(each, language));
    }
  }
  return {header: DOCUMENT_HEADER[language], batches: batches(), language};
}

async function* invoiceFiles(
  {language}: PeriodCall,
  invoice: Invoice,
  print: Print,
): AsyncGenerator<ZipEntry> {
  const stem = `${NAMES[language][invoice.kind]}/${invoice.number}`;
  const pdf = await print([invoicePrintout(invoice, language)]);
  yield {name: `${stem}.pdf`, content: [pdf]};
  if (hasEDocument(invoice)) {
    yield {name: `${stem}.xml`, content: [ublOf(invoice)]};
  }
}

/** The size is not known before the end, so a few invoices from across the period stand for all. */
export async function expectedBytes(
  call: PeriodCall,
  {invoices, returns}: DocumentIds,
  print: Print,
): Promise<number> {
  const step = Math.ceil(invoices.length / SAMPLED_INVOICES);
  const ids = invoices.filter((_, at) => at % step === 0).map(({id}) => id);
  let bytes = 0;
  for (const invoice of await call.records.get('invoices', ids)) {
    for await (const piece of zipFile(invoiceFiles(call, invoice, print))) {
      bytes += piece.length / ids.length;
    }
  }
  return TABLES_BYTES + Math.round(bytes * (invoices.length + returns.length));
}

/** The VAT report and the PDFs follow the list as it was written, so they agree whatever changes meanwhile. */
export async function* archiveEntries(
  db: Db,
  call: PeriodCall,
  ids: DocumentIds,
  print: Print,
): AsyncGenerator<ZipEntry> {
  const {language, records} = call;
  const names = NAMES[language];
  const sheet = (name: string, table: Omit<Table, 'language'>): ZipEntry => ({
    name: `${name}.xlsx`,
    content: TABLE_FILE.xlsx({...table, language}),
  });
  const vat = new VatTally();
  const listedIds = new Set<string>();
  yield sheet(
    names.documents,
    documentTable(call, ids, document => {
      vat.add(document);
      listedIds.add(document.id);
    }),
  );
  yield sheet(names.vat, {
    header: VAT_HEADER[language],
    batches: [vatRows(vat.report(), language)],
  });
  yield sheet(names.payments, {
    header: PAYMENT_HEADER[language],
    batches: chunk(await paymentRows(db, call), ROWS_PER_BATCH),
  });
  const listed = ids.invoices.filter(({id}) => listedIds.has(id));
  for await (const invoices of inBatches(records, 'invoices', listed)) {
    for (const invoice of invoices) {
      yield* invoiceFiles(call, invoice, print);
    }
  }
  for (const {id} of ids.returns.filter(each => listedIds.has(each.id))) {
    const slip = await returnPrintout(records, id, language);
    yield {
      name: `${names.returns}/${slip.fileName}.pdf`,
      content: [await print([slip])],
    };
  }
}
