// These moves leave an invoice's `version` alone: they are the provider's
// doing, and must not put a colleague's payment in conflict.
import {demandReviewed} from '../accounts';
import {
  actionFields,
  always,
  defineCommand,
  expectVersion,
  field,
  type RuleContext,
  type Wording,
} from '../core';
import {
  completeCancellation,
  isBeingCancelled,
  type EDocument,
  type EInvoiceProblem,
  type EInvoiceStatus,
  type Invoice,
} from '../invoices';
import {needsNewNumber} from './e-invoice-content';
import {
  eInvoiceObstacles,
  eInvoiceParties,
  loadEInvoiceFacts,
  refuseObstacles,
} from './e-invoice-obstacles';

/** Where each status can lead. */
const MOVES: Record<EInvoiceStatus, EInvoiceStatus[]> = {
  none: ['queued'],
  queued: ['sent', 'rejected', 'failed'],
  sent: ['accepted', 'rejected', 'failed'],
  failed: ['queued'],
  accepted: [],
  rejected: [],
};

export const E_INVOICE_PROBLEMS: Record<EInvoiceProblem, Wording> = {
  unreachable: {
    en: 'The provider gave no usable answer',
    tr: 'Entegratörden geçerli bir yanıt alınamadı',
  },
  unauthorised: {
    en: 'The provider did not accept the API key. Check it in the e-invoice profile',
    tr: 'Entegratör API anahtarını kabul etmedi. E-fatura profilinden kontrol edin',
  },
  account: {
    en: 'Your account at the provider cannot send this yet. Put it right there, then retry',
    tr: 'Entegratördeki hesabınız bu gönderime hazır değil. Eksiği giderip yeniden deneyin',
  },
  publicBody: {
    en: 'The buyer is a public body, whose invoices have a form of their own. Issue this one at your provider',
    tr: 'Alıcı bir kamu kurumu; faturası kamu senaryosuyla düzenlenir. Bu faturayı entegratörünüzden kesin',
  },
  undelivered: {
    en: 'The document could not be delivered',
    tr: 'Belge alıcıya iletilemedi',
  },
  refused: {
    en: 'The provider or the tax authority refused the document',
    tr: 'Entegratör ya da GİB belgeyi reddetti',
  },
  buyerRejected: {
    en: 'The buyer rejected the invoice',
    tr: 'Alıcı faturayı reddetti',
  },
  cancelRefused: {
    en: 'The provider did not cancel the e-Arşiv invoice, so it still stands',
    tr: 'Entegratör e-Arşiv faturayı iptal etmedi; fatura hâlâ geçerli',
  },
};

/** What the provider said of the problem, if it said anything. */
export function providerWordsOf({eProblem, eMessage}: Invoice): string | null {
  return eProblem && eMessage !== E_INVOICE_PROBLEMS[eProblem].en
    ? eMessage
    : null;
}

export interface EInvoiceNews {
  problem?: EInvoiceProblem;
  /** The provider's own words. */
  detail?: string;
  document?: Partial<
    Pick<EDocument, 'mayHaveArrived' | 'sentAt' | 'awaits' | 'cancellation'>
  >;
}

export function canMoveEInvoice(invoice: Invoice, to: EInvoiceStatus): boolean {
  return MOVES[invoice.eStatus].includes(to);
}

/** The invoice with the news on it, in place of any earlier problem. */
export function withEInvoiceNews(
  invoice: Invoice,
  {problem, detail, document}: EInvoiceNews,
): Invoice {
  return {
    ...invoice,
    eDocument: invoice.eDocument && {...invoice.eDocument, ...document},
    eProblem: problem ?? null,
    eMessage: problem ? detail || E_INVOICE_PROBLEMS[problem].en : null,
  };
}

/** Makes a move that the table allows. A late or repeated answer changes nothing. */
export function moveEInvoice(
  {records}: RuleContext,
  invoice: Invoice,
  to: EInvoiceStatus,
  news: EInvoiceNews = {},
): Invoice {
  return canMoveEInvoice(invoice, to)
    ? records.put('invoices', {...withEInvoiceNews(invoice, news), eStatus: to})
    : invoice;
}

/** Ends a requested cancellation: the invoice is cancelled, or stands with the provider's refusal. */
export async function settleCancellation(
  context: RuleContext,
  invoice: Invoice,
  refusal?: Pick<EInvoiceNews, 'problem' | 'detail'>,
): Promise<Invoice> {
  if (!isBeingCancelled(invoice)) {
    return invoice;
  }
  const settled = withEInvoiceNews(invoice, {
    ...refusal,
    document: {cancellation: refusal ? null : 'done'},
  });
  return refusal
    ? context.records.put('invoices', settled)
    : completeCancellation(context, settled);
}

/** The rule behind Send and Retry. Asking again while it is under way, or accepted, changes nothing. */
export async function queueEInvoice(
  context: RuleContext,
  {id, baseVersion}: {id: string; baseVersion?: number},
  hasGateway: boolean,
): Promise<Invoice> {
  const facts = await loadEInvoiceFacts(context.records, context.workspace, id);
  const {invoice} = facts;
  expectVersion(invoice, baseVersion);
  demandReviewed(context.workspace);
  refuseObstacles(eInvoiceObstacles(facts, hasGateway));
  const ready = {
    ...invoice,
    ...(!invoice.eDocument && eInvoiceParties(facts)),
    ...(facts.profile &&
      needsNewNumber(invoice, facts.profile) && {eDocument: null}),
    eUuid: invoice.eUuid ?? context.newId(),
  };
  return canMoveEInvoice(invoice, 'queued')
    ? moveEInvoice(context, ready, 'queued')
    : invoice;
}

export const sendEInvoice = defineCommand({
  summary:
    'Queue an issued sales invoice as an e-invoice, or retry a failed one',
  method: 'POST',
  path: '/invoices/:id/einvoice/send',
  collection: 'invoices',
  permissions: ['salesInvoices'],
  schema: field.shape(actionFields),
  needsConnection: always,
  run: (context, input): Promise<Invoice> =>
    queueEInvoice(context, input, true),
});
