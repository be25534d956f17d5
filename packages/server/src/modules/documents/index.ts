import {
  load,
  orderSource,
  type OrderSource,
  type RecordReader,
} from '@erp/domain';
import {
  idSchema,
  memberRoute,
  nameFile,
  WorkThread,
  type MemberCall,
  type ModuleFactory,
  type Route,
} from '../../platform';
import {invoicePrintout} from './invoice-printout';
import {deliveryNotePrintout, orderPrintout} from './order-printouts';
import type {Printout} from './printout';

async function loadOrderSource(
  records: RecordReader,
  id: string,
): Promise<OrderSource> {
  return orderSource(records, await load(records, 'orders', id));
}

export const documents: ModuleFactory = () => {
  const printer = new WorkThread<Printout, Uint8Array>({
    beside: import.meta.url,
    name: 'pdf-worker',
    mostWaiting: 200,
  });

  function pdfRoute(
    path: string,
    summary: string,
    describe: (call: MemberCall<{id: string}>) => Promise<Printout>,
  ): Route {
    return memberRoute({
      method: 'GET',
      path,
      summary,
      schema: idSchema,
      produces: 'application/pdf',
      async handle(call) {
        const printout = await describe(call);
        const pdf = Buffer.from(await printer.run(printout));
        nameFile(call.reply, `${printout.fileName}.pdf`);
        return pdf;
      },
    });
  }

  return {
    name: 'documents',
    routes: [
      pdfRoute(
        '/invoices/:id/pdf',
        'The invoice as a PDF',
        async ({records, input, language}) =>
          invoicePrintout(await load(records, 'invoices', input.id), language),
      ),
      pdfRoute(
        '/orders/:id/pdf',
        'The order as a PDF: a quotation while it is a draft',
        async ({records, input, language}) =>
          orderPrintout(await loadOrderSource(records, input.id), language),
      ),
      pdfRoute(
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
