import {
  companyOf,
  formatDate,
  formatNumber,
  formatPercent,
  load,
  quotedAmountOf,
  remarkOn,
  type Language,
  type RecordReader,
} from '@erp/domain';
import type {Printout} from './printout';
import {
  knownFacts,
  quantityOf,
  totalParts,
  unpricedParts,
} from './printout-parts';
import {TEXTS} from './texts';

const WORDS = {
  en: {
    sales: 'Return slip',
    purchase: 'Return to supplier',
    invoice: 'Invoice no.',
    documentNumber: 'Document no.',
    exchange: 'Exchange order',
    reason: 'Reason',
    damaged: 'damaged',
    priceDifference: 'price difference',
    notTaxDocument:
      'This slip does not replace a return invoice or an expense note (gider pusulası).',
  },
  tr: {
    sales: 'İade fişi',
    purchase: 'Tedarikçiye iade fişi',
    invoice: 'Fatura no',
    documentNumber: 'Belge no',
    exchange: 'Değişim siparişi',
    reason: 'İade nedeni',
    damaged: 'hasarlı',
    priceDifference: 'fiyat farkı',
    notTaxDocument: 'Bu fiş, iade faturası veya gider pusulası yerine geçmez.',
  },
};

export async function returnPrintout(
  records: RecordReader,
  id: string,
  language: Language,
): Promise<Printout> {
  const [t, words] = [TEXTS[language], WORDS[language]];
  const record = await load(records, 'returns', id);
  const invoice = await load(records, 'invoices', record.invoiceId);
  const company = await companyOf(
    records,
    await load(records, 'workspaces', record.workspaceId),
  );
  const [exchange] = await records.get('orders', [
    record.exchangeOrderId ?? '',
  ]);
  const {pricesIncludeVat, reason} = record;
  return {
    ...unpricedParts({company, party: invoice.party, lines: []}, language),
    ...totalParts(record, language),
    fileName: `${record.number}`,
    title: words[record.kind],
    number: record.number,
    stamp: record.status === 'cancelled' ? t.cancelled : null,
    partyHeading: record.kind === 'sales' ? t.customer : t.supplier,
    facts: knownFacts([
      [t.date, formatDate(record.date, language)],
      [
        words.invoice,
        invoice.eDocument?.number ?? invoice.supplierNumber ?? invoice.number,
      ],
      [
        t.issueDate,
        invoice.issueDate && formatDate(invoice.issueDate, language),
      ],
      [t.orderNumber, invoice.orderNumber],
      [words.documentNumber, record.documentNumber],
      [words.exchange, exchange?.number],
    ]),
    figureHeadings: [
      t.quantity,
      t.vat,
      pricesIncludeVat ? `${t.amount} (${t.withVat})` : t.amount,
    ],
    rows: record.lines.map(line => {
      const remark = remarkOn(line);
      return {
        description: remark
          ? `${line.description} (${words[remark]})`
          : line.description,
        sku: line.sku,
        figures: [
          remark === 'priceDifference' ? '' : quantityOf(line, language),
          formatPercent(line.vatRate, language),
          formatNumber(quotedAmountOf(line, pricesIncludeVat), language),
        ],
      };
    }),
    notes: reason ? [{heading: words.reason, text: reason}] : [],
    blanks: {lead: words.notTaxDocument, labels: t.deliveryBlanks},
  };
}
