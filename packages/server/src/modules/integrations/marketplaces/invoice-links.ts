// Hepsiburada takes no file, only an address that its shopper can open.
import {randomUUID} from 'node:crypto';
import {field, load, notFound, wrongState, type Invoice} from '@erp/domain';
import {SqlRecords} from '@erp/store';
import {
  digest,
  publicRoute,
  type Platform,
  type RateLimit,
  type Route,
  type WriteUnit,
} from '../../../platform';
import type {MarketplacePapers} from '../../documents';

const OPENINGS: RateLimit = {name: 'invoice-link', most: 30, minutes: 10};

export async function linkTo(
  {settings}: Platform,
  {records}: WriteUnit,
  {id, workspaceId}: Invoice,
): Promise<string> {
  if (!settings.publicUrl) {
    throw wrongState({
      en: 'Hepsiburada takes only a link, and this server has no public address (PUBLIC_URL). Upload the invoice in its seller panel',
      tr: 'Hepsiburada yalnızca bağlantı kabul ediyor; bu sunucunun dışa açık adresi (PUBLIC_URL) yok. Faturayı satıcı panelinden yükleyin',
    });
  }
  const [known] = await records.get('invoiceLinks', [id]);
  const {token} =
    known ??
    records.put('invoiceLinks', {id, workspaceId, token: randomUUID()});
  return `${settings.publicUrl}/api/shared/${workspaceId}/${id}/${token}/invoice.pdf`;
}

export function invoiceLinkRoute(
  platform: Platform,
  papers: MarketplacePapers,
): Route {
  const id = field.id().required();
  return publicRoute({
    method: 'GET',
    path: '/shared/:workspaceId/:id/:token/invoice.pdf',
    summary: 'The one invoice behind a link that a marketplace was given',
    schema: field.shape({workspaceId: id, id, token: id}),
    produces: 'application/pdf',
    async handle({input, reply}) {
      const records = new SqlRecords(
        platform.database.reader,
        input.workspaceId,
      );
      const link = await load(records, 'invoiceLinks', input.id);
      // Digests, so that the time of a comparison tells nothing.
      if (digest(link.token) !== digest(input.token)) {
        throw notFound();
      }
      await platform.rateLimits.spend(OPENINGS, link.token);
      reply.header('x-robots-tag', 'noindex');
      return papers.buyersInvoice(await load(records, 'invoices', link.id));
    },
  });
}
