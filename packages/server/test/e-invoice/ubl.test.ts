import {sumOf} from '@erp/domain';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {isAvailable, pdfTools} from '../../../../scripts/lib/programs.js';
import {serverForFile} from '../support';
import {pdfText} from '../support/pdf';
import {
  COMPANY,
  invoiceTo,
  PERSON,
  PROFILE,
  readUbl,
  SELLER_TAX_NUMBER,
  sellerOn,
  tryCancel,
  xmlOf,
} from './scene';
import {AWKWARD, marketplaceDocuments, MIXED} from './ubl-cases';

// This server has no gateway, so documents are made for download.
const server = serverForFile();
const hasPdfTools = isAvailable(pdfTools);

test.runIf(hasPdfTools)(
  'field case 3: a discounted line is not recalculated, in the PDF or the e-invoice',
  async () => {
    const api = await sellerOn(server);
    const invoice = await invoiceTo(api, COMPANY, [
      {qty: 2000, unitPrice: '9.99', discountPct: 33.33},
    ]);
    expect(invoice).toMatchObject({
      subtotal: '13320.67',
      vatTotal: '2664.13',
      grandTotal: '15984.80',
    });
    const ubl = readUbl(await xmlOf(api, invoice));
    expect(ubl.LegalMonetaryTotal).toEqual({
      LineExtensionAmount: '19980.00',
      AllowanceTotalAmount: '6659.33',
      TaxExclusiveAmount: '13320.67',
      TaxInclusiveAmount: '15984.80',
      PayableAmount: '15984.80',
    });
    expect(ubl.InvoiceLine).toMatchObject([
      {
        LineExtensionAmount: '13320.67',
        AllowanceCharge: {
          MultiplierFactorNumeric: '0.3333',
          Amount: '6659.33',
          BaseAmount: '19980.00',
        },
        TaxTotal: {TaxAmount: '2664.13'},
        Price: {PriceAmount: '9.99'},
      },
    ]);
    expect(await pdfText(api, `/invoices/${invoice.id}/pdf`)).toMatch(
      /Net ₺13,320\.67.*VAT ₺2,664\.13.*Total ₺15,984\.80/s,
    );
  },
);

test("any document's lines, rates and totals add up to its invoice's", async () => {
  const api = await sellerOn(server);
  const line = fc.record({
    qty: fc
      .integer({min: 1, max: 50_000})
      .map(milli => (milli / 1000).toFixed(3)),
    unitPrice: fc
      .integer({min: 0, max: 9_999_999})
      .map(units => (units / 10_000).toFixed(4)),
    discountPct: fc.integer({min: 0, max: 10_000}).map(units => units / 100),
    vatRate: fc.constantFrom(0, 1, 10, 20),
  });
  const total = (amounts: string[]) => sumOf(amounts).toFixed(2);
  const property = fc.asyncProperty(
    fc.array(line, {minLength: 1, maxLength: 12}),
    async lines => {
      const invoice = await invoiceTo(api, PERSON, lines);
      const {
        InvoiceLine,
        TaxTotal,
        LegalMonetaryTotal: money,
      } = readUbl(await xmlOf(api, invoice));
      const discounts = InvoiceLine.map(
        each => each.AllowanceCharge?.Amount ?? '0',
      );
      expect(total(InvoiceLine.map(each => each.LineExtensionAmount))).toBe(
        invoice.subtotal,
      );
      expect(total(InvoiceLine.map(each => each.TaxTotal.TaxAmount))).toBe(
        invoice.vatTotal,
      );
      expect(total(TaxTotal.TaxSubtotal.map(each => each.TaxAmount))).toBe(
        invoice.vatTotal,
      );
      expect(total(discounts)).toBe(money.AllowanceTotalAmount);
      expect(total([invoice.subtotal, ...discounts])).toBe(
        money.LineExtensionAmount,
      );
      expect(money.PayableAmount).toBe(invoice.grandTotal);
    },
  );
  await fc.assert(property, {seed: 7, numRuns: 40});
});

test("users' text stays text", async () => {
  const api = await sellerOn(server);
  const invoice = await invoiceTo(api, {...COMPANY, name: AWKWARD}, undefined, {
    name: AWKWARD,
  });
  const ubl = readUbl(await xmlOf(api, invoice));
  expect(ubl.AccountingCustomerParty.Party.PartyName.Name).toBe(AWKWARD);
  expect(ubl.InvoiceLine[0].Item.Name).toContain(AWKWARD);
});

test.each([
  [{}, 'SATIS', '351'],
  [{exemptionCode: '335'}, 'ISTISNA', '335'],
])(
  'with the profile %j, zero VAT is %s under code %s',
  async (profile, typeCode, code) => {
    const api = await sellerOn(server, profile);
    const ubl = readUbl(await xmlOf(api, await invoiceTo(api, PERSON, MIXED)));
    expect(ubl.InvoiceTypeCode).toBe(typeCode);
    expect(
      ubl.TaxTotal.TaxSubtotal.map(
        each => each.TaxCategory.TaxExemptionReasonCode,
      ),
    ).toEqual([code, undefined, undefined, undefined]);
  },
);

test('a marketplace order keeps its total and states the internet sale', async () => {
  const [archive, eInvoice] = await marketplaceDocuments();
  const ubl = readUbl(archive.xml);
  expect(ubl.ID).toMatch(/^INT\d{4}0{8}1$/);
  expect(ubl.LegalMonetaryTotal.PayableAmount).toBe('199.98');
  expect(ubl.IssueTime).toMatch(/^\d\d:\d\d:00$/);
  expect(ubl.AccountingCustomerParty.Party.PartyIdentification.ID).toBe(
    '11111111111',
  );
  expect(ubl.Note).toContain('Bu satış internet üzerinden yapılmıştır.');
  expect(
    Object.fromEntries(
      ubl.AdditionalDocumentReference.map(each => [
        each.DocumentTypeCode,
        each.ID,
      ]),
    ),
  ).toMatchObject({
    SEND_TYPE: 'ELEKTRONIK',
    IS_INTERNET: '.',
    INT_WEBSITE: 'https://www.trendyol.com',
    INT_PAYMENT_AGENT_NAME: 'Trendyol',
    INT_TRANSPORTER_REGISTER_NUMBER: '8590921777',
    INT_TRANSPORT_DATE: archive.invoice.issueDate
      .split('-')
      .reverse()
      .join('.'),
  });
  expect(readUbl(eInvoice.xml).Note).toContain(
    'İnternet adresi: https://www.trendyol.com',
  );
});

describe('without a gateway', () => {
  test('Send says so, and every download is the same document', async () => {
    const api = await sellerOn(server, {apiKey: null});
    const invoice = await invoiceTo(api, PERSON);
    const sent = await api.attempt(
      'POST',
      `/invoices/${invoice.id}/einvoice/send`,
    );
    expect([sent.status, sent.body.message]).toEqual([
      422,
      expect.stringContaining('EINVOICE_URL'),
    ]);
    const [first, second] = await Promise.all([
      xmlOf(api, invoice),
      xmlOf(api, invoice),
    ]);
    expect(second).toBe(first);
    await api.put('/einvoice-profile', {
      ...PROFILE,
      legalName: 'Yeni Ad',
      eArchiveSeries: 'YNI',
    });
    expect(await xmlOf(api, invoice, '?type=eInvoice')).toBe(first);
    expect(await api.get(`/invoices/${invoice.id}`)).toMatchObject({
      eStatus: 'none',
      version: invoice.version,
    });
  });

  test('cancelling after a download names the number and asks, and ends the downloads', async () => {
    const api = await sellerOn(server);
    const invoice = await invoiceTo(api, PERSON);
    const {ID} = readUbl(await xmlOf(api, invoice));
    expect((await tryCancel(api, invoice)).body).toMatchObject({
      code: 'XML_DOWNLOADED',
      message: expect.stringContaining(ID),
    });
    await api.post(`/invoices/${invoice.id}/cancel`, {
      cancelledAtProvider: true,
    });
    expect(
      (await api.attempt('GET', `/invoices/${invoice.id}/einvoice/xml`)).status,
    ).toBe(422);
  });

  test('no number goes to a viewer, a cancelled invoice or another currency', async () => {
    const api = await sellerOn(server);
    const download = (user, {id}) =>
      user.attempt('GET', `/invoices/${id}/einvoice/xml`);
    const invoice = await invoiceTo(api, PERSON);
    expect(
      (await download(await api.addMember('viewer'), invoice)).status,
    ).toBe(422);
    await tryCancel(api, invoice);
    expect((await download(api, invoice)).body.message).toBe(
      'The invoice is cancelled',
    );
    expect(readUbl(await xmlOf(api, await invoiceTo(api, PERSON))).ID).toMatch(
      /0{8}1$/,
    );

    const inEuros = await server.owner({
      currency: 'EUR',
      taxNumber: SELLER_TAX_NUMBER,
    });
    await inEuros.put('/einvoice-profile', PROFILE);
    expect(
      (await download(inEuros, await invoiceTo(inEuros, PERSON))).body.message,
    ).toMatch(/Turkish lira/);
  });
});
