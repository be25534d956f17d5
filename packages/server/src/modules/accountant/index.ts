import {
  countsForVat,
  dateRangeSchema,
  EXPECTED_BYTES_HEADER,
  field,
  VatTally,
} from '@erp/domain';
import {
  download,
  memberRoute,
  TABLE_FILE,
  TABLE_FORMATS,
  zipFile,
  type ModuleFactory,
} from '../../platform';
import {Printer} from '../documents';
import {
  archiveEntries,
  documentTable,
  expectedBytes,
  NAMES,
  refuseManyDocuments,
} from './archive';
import {documentBatches, documentIds, type PeriodCall} from './books';

function fileName(
  {language, input}: PeriodCall,
  of: 'archive' | 'documents',
): string {
  return `${NAMES[language][of]}_${input.from}_${input.to}`;
}

export const accountant: ModuleFactory = platform => {
  const db = platform.database.reader;
  // Its own, so that a month of PDFs keeps no seller waiting for one.
  const printer = new Printer(platform);
  return {
    name: 'accountant',
    routes: [
      memberRoute({
        method: 'GET',
        path: '/reports/vat',
        summary:
          'Net and VAT by rate, of the invoices and returns that are dated in a range',
        schema: dateRangeSchema,
        async handle(call) {
          const vat = new VatTally();
          const ids = await documentIds(db, call);
          for await (const batch of documentBatches(call.records, ids)) {
            batch.filter(countsForVat).forEach(document => vat.add(document));
          }
          return vat.report();
        },
      }),
      memberRoute({
        method: 'GET',
        path: '/exports/invoices',
        summary:
          'A row for each invoice or return and VAT rate, with returns below 0. It adds up to the VAT report',
        schema: dateRangeSchema.shape({
          format: field.choice(TABLE_FORMATS).default('csv'),
        }),
        produces: 'application/octet-stream',
        async handle(call) {
          const {format} = call.input;
          const table = documentTable(call, await documentIds(db, call));
          return download(platform, call, {
            name: fileName(call, 'documents'),
            format,
            content: TABLE_FILE[format](table),
          });
        },
      }),
      memberRoute({
        method: 'GET',
        path: '/exports/accountant',
        summary:
          "A zip of a range's invoice list, VAT report and payments as XLSX, with each invoice's PDF and e-invoice XML",
        schema: dateRangeSchema,
        produces: 'application/zip',
        async handle(call) {
          const ids = await documentIds(db, call);
          refuseManyDocuments(ids);
          const print = await printer.forCaller(call);
          call.reply.header(
            EXPECTED_BYTES_HEADER,
            await expectedBytes(call, ids, print),
          );
          return download(platform, call, {
            name: fileName(call, 'archive'),
            format: 'zip',
            content: zipFile(archiveEntries(db, call, ids, print)),
          });
        },
      }),
    ],
    attach: api => api.addHook('onClose', () => printer.close()),
  };
};
