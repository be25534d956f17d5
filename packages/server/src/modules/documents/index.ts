import {
  field,
  asIssuedNow,
  load,
  MOST_PRINTED_TOGETHER,
  orderSource,
  type OrderSource,
  type RecordReader,
} from '@erp/domain';
import {
  idSchema,
  memberRoute,
  nameFile,
  type MemberCall,
  type ModuleFactory,
  type Route,
} from '../../platform';
import {accountPdfRoutes} from './account-routes';
import {invoicePrintout} from './invoice-printout';
import {logoRoutes} from './logo-routes';
import {labelsRoute} from './labels/labels-route';
import {deliveryNotePrintout, orderPrintout} from './order-printouts';
import {Printer} from './printer';
import type {Printout} from './printout';
import {returnPrintout} from './return-printout';

export {invoicePrintout, Printer, returnPrintout};
export {MarketplacePapers} from './parcels/marketplace-papers';
export type {Print} from './printer';

async function loadOrderSource(
  records: RecordReader,
  id: string,
): Promise<OrderSource> {
  return orderSource(records, await load(records, 'orders', id));
}

const idsSchema = field.shape({
  ids: field
    .text(10_000, text => {
      const ids = text.split(',');
      return (
        !(ids.length <= MOST_PRINTED_TOGETHER && ids.every(field.isId)) && {
          en: `Give at most ${MOST_PRINTED_TOGETHER} ids, with commas between them.`,
          tr: `Aralarında virgülle en çok ${MOST_PRINTED_TOGETHER} kimlik verin.`,
        }
      );
    })
    .required(),
});

export const documents: ModuleFactory = platform => {
  const printer = new Printer(platform);

  /** The route of one record's PDF, and the same without `:id` for several records in one PDF. */
  function pdfRoutes(
    path: string,
    summary: string,
    describe: (call: MemberCall<{id: string}>) => Promise<Printout>,
  ): Route[] {
    async function print(
      call: MemberCall<unknown>,
      ids: string[],
    ): Promise<Buffer> {
      const printouts: Printout[] = [];
      for (const id of ids) {
        printouts.push(await describe({...call, input: {id}}));
      }
      const toPdf = await printer.forCaller(call);
      const pdf = await toPdf(printouts);
      const others = ids.length > 1 ? `+${ids.length - 1}` : '';
      nameFile(call.reply, `${printouts[0]?.fileName}${others}.pdf`);
      return pdf;
    }
    const common = {method: 'GET', produces: 'application/pdf'} as const;
    return [
      memberRoute({
        ...common,
        path,
        summary,
        schema: idSchema,
        handle: call => print(call, [call.input.id]),
      }),
      memberRoute({
        ...common,
        path: path.replace('/:id', ''),
        summary: `${summary}, for several in one file`,
        schema: idsSchema,
        handle: call => print(call, call.input.ids.toLowerCase().split(',')),
      }),
    ];
  }

  return {
    name: 'documents',
    routes: [
      labelsRoute(printer),
      ...logoRoutes,
      ...accountPdfRoutes(platform, printer),
      ...pdfRoutes(
        '/invoices/:id/pdf',
        'The invoice as a PDF',
        async ({records, workspaceId, input, language}) => {
          const workspace = await load(records, 'workspaces', workspaceId);
          const stored = await load(records, 'invoices', input.id);
          const invoice = await asIssuedNow(records, workspace, stored);
          return invoicePrintout(invoice, language);
        },
      ),
      ...pdfRoutes(
        '/returns/:id/pdf',
        'The return’s slip as a PDF',
        ({records, input, language}) =>
          returnPrintout(records, input.id, language),
      ),
      ...pdfRoutes(
        '/orders/:id/pdf',
        'The order as a PDF: a quotation while it is a draft',
        async ({records, input, language}) =>
          orderPrintout(await loadOrderSource(records, input.id), language),
      ),
      ...pdfRoutes(
        '/orders/:id/delivery-note',
        "The order's delivery note as a PDF, without prices",
        async ({records, input, language}) =>
          deliveryNotePrintout(
            await loadOrderSource(records, input.id),
            language,
          ),
      ),
    ],
    attach: api => api.addHook('onClose', () => printer.close()),
  };
};
