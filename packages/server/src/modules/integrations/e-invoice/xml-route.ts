import {
  createEDocument,
  E_DOCUMENT_TYPES,
  field,
  hasEDocument,
  isXmlWithdrawn,
  load,
  may,
  wrongState,
  type EDocumentType,
  type Invoice,
} from '@erp/domain';
import {
  memberRoute,
  nameFile,
  type Platform,
  type Route,
} from '../../../platform';
import {InvoiceFile} from './invoice-file';
import {ublOf} from './ubl';
import {refuseAsGatewayDid} from './workspace-gateway';

async function typeAtProvider(
  platform: Platform,
  invoice: Invoice,
): Promise<EDocumentType> {
  const {workspaceId, id: invoiceId} = invoice;
  const alias = await new InvoiceFile(platform, {workspaceId, invoiceId})
    .buyerAlias(invoice)
    .catch(refuseAsGatewayDid);
  return alias ? 'eInvoice' : 'eArchive';
}

export function xmlRoute(platform: Platform): Route {
  return memberRoute({
    method: 'GET',
    path: '/invoices/:id/einvoice/xml',
    summary:
      "The invoice's UBL-TR document. On a server without a gateway, the first download gives it its legal number, as the given `type` (e-Arşiv unless named)",
    schema: field.shape({
      id: field.id().required(),
      type: field.choice(E_DOCUMENT_TYPES),
    }),
    produces: 'application/xml; charset=utf-8',
    async handle({records, actor, input, reply, write}) {
      const invoice = await load(records, 'invoices', input.id);
      const hasGateway = Boolean(platform.settings.eInvoiceUrl);

      async function numberIt(): ReturnType<typeof createEDocument> {
        // With a gateway, a number taken for a document that is never sent would leave a gap.
        const isUnasked = hasGateway && invoice.eStatus === 'none';
        if (isUnasked || !may(actor.role, 'salesInvoices')) {
          throw wrongState({
            en: 'This invoice has no e-invoice yet',
            tr: 'Bu faturanın henüz e-faturası yok',
          });
        }
        const type = hasGateway
          ? await typeAtProvider(platform, invoice)
          : (input.type ?? 'eArchive');
        return write(unit => createEDocument(unit, invoice.id, type));
      }

      const numbered = hasEDocument(invoice) ? invoice : await numberIt();
      if (isXmlWithdrawn(numbered)) {
        const {number} = numbered.eDocument;
        throw wrongState({
          en: `The invoice is cancelled, so ${number} must not be uploaded`,
          tr: `Fatura iptal edildiği için ${number} numaralı belge yüklenmemeli`,
        });
      }
      nameFile(reply, `${numbered.eDocument.number}.xml`);
      return ublOf(numbered);
    },
  });
}
