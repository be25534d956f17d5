// Every expected figure is worked out in the comments, without the product's code.
import {execFileSync} from 'node:child_process';
import {strFromU8, unzipSync} from 'fflate';
import {beforeAll, describe, expect, test} from 'vitest';
import {serverForFile, type ApiUser} from './support';
import {COMPANY, PROFILE} from './support/e-invoice-scene';
import {columns} from './support/workbooks';

const server = serverForFile({EINVOICE_URL: ''});
const MARCH = 'from=2027-03-01&to=2027-03-31';
let api: ApiUser;
let shirt;

const bytesOf = async (reply: Response) =>
  Buffer.from(await reply.arrayBuffer());

beforeAll(async () => {
  server.setTime('2027-04-10T09:00:00Z');
  api = await server.owner({taxNumber: '1234567890'});
  await api.put('/einvoice-profile', PROFILE);
  const {id: contactId} = await api.addContact({...COMPANY, type: 'both'});
  shirt = await api.addProduct({
    name: 'Shirt',
    category: 'Giyim',
    brand: 'Ege',
    purchasePrice: 60,
    variants: [
      ['S', 'Mavi'],
      ['M', 'Mavi'],
      ['M', 'Siyah'],
    ].map(([Beden, Renk]) => ({
      options: {Beden, Renk},
      sku: Beden + Renk,
      stockQty: 20,
    })),
  });
  const plain = async (name: string, fields: object) =>
    (
      await api.addProduct({
        name,
        sku: name,
        variants: [{sku: name, stockQty: 10}],
        ...fields,
      })
    ).variants[0];
  const [small, medium, black] = shirt.variants;
  const tea = await plain('Tea', {salePrice: 50, vatRate: 10});
  await plain('Hat', {
    category: 'GİYİM',
    salePrice: 120,
    pricesIncludeVat: true,
    purchasePrice: 30,
  });
  const invoice = async (
    date: string,
    lines,
    {kind = 'sales', issue = true} = {},
  ) => {
    const {id: orderId} = await api.addOrder(
      {
        kind,
        contactId,
        date,
        lines: lines.map(([{id}, qty]) => ({variantId: id, qty})),
      },
      ['confirm', kind === 'sales' ? 'ship' : 'receive'],
    );
    return api.post('/invoices', {orderId, issue, issueDate: date});
  };
  const giveBack = ({id: invoiceId}, date: string, {id}, restock = true) =>
    api.post('/returns', {
      invoiceId,
      date,
      lines: [{variantId: id, qty: 1, restock}],
    });

  const february = await invoice('2027-02-28', [[black, 1]]);
  // 300.00 + 60.00 at 20%, and 100.00 + 10.00 at 10%.
  const first = await invoice('2027-03-01', [
    [small, 3],
    [tea, 2],
  ]);
  await api.fetch('GET', `/invoices/${first.id}/einvoice/xml`);
  // 500.00 + 100.00.
  const last = await invoice('2027-03-31', [[medium, 5]]);
  // These two have shipped, and have no invoice that counts.
  await invoice('2027-03-10', [[tea, 1]], {issue: false});
  await api.post(
    `/invoices/${(await invoice('2027-03-20', [[tea, 4]])).id}/cancel`,
  );
  // 600.00 + 120.00, of which 60.00 + 12.00 goes back.
  const purchase = await invoice('2027-03-05', [[small, 10]], {
    kind: 'purchase',
  });
  await giveBack(purchase, '2027-03-06', small);

  await api.post(`/invoices/${february.id}/payments`, {
    amount: 20,
    method: 'cash',
    date: '2027-03-02',
  });
  await api.post(`/invoices/${last.id}/payments`, {
    amount: 5,
    method: 'cash',
    date: '2027-04-01',
  });
  // Twice 100.00 + 20.00, the second of them damaged.
  await giveBack(first, '2027-03-03', small);
  await giveBack(first, '2027-03-04', small, false);
  await api.post(
    `/returns/${(await giveBack(first, '2027-03-04', tea)).id}/cancel`,
  );
  await giveBack(last, '2027-04-01', medium);

  const pay = (fields: object) =>
    api.post('/account-payments', {
      contactId,
      kind: 'sales',
      method: 'bank',
      ...fields,
    });
  await pay({amount: 700, date: '2027-03-31', reference: 'EFT-1'});
  await pay({
    amount: 200,
    date: '2027-03-15',
    kind: 'purchase',
    method: 'cheque',
    dueDate: '2027-05-01',
  });
  await api.delete(
    `/account-payments/${(await pay({amount: 9, date: '2027-03-31'})).id}`,
  );
});

describe('for the accountant', () => {
  const LISTED = [
    '03-01 INV-2027-000002 10 100 10 110',
    '03-01 INV-2027-000002 20 300 60 360',
    '03-31 INV-2027-000003 20 500 100 600',
    '03-05 PINV-2027-000001 20 600 120 720',
    '03-03 RET-2027-000001 20 -100 -20 -120',
    '03-04 RET-2027-000002 20 -100 -20 -120',
    '03-06 PRET-2027-000001 20 -60 -12 -72',
  ];
  const listed = (file: Uint8Array) =>
    columns(file, 'Date', 'Number', 'VAT rate', 'Net', 'VAT', 'Total');

  test('the VAT report goes by document date, without drafts and cancelled documents', async () => {
    expect(await api.get(`/reports/vat?${MARCH}`)).toEqual({
      sales: [
        {rate: 10, net: '100.00', vat: '10.00'},
        {rate: 20, net: '800.00', vat: '160.00'},
      ],
      salesReturns: [{rate: 20, net: '200.00', vat: '40.00'}],
      purchases: [{rate: 20, net: '600.00', vat: '120.00'}],
      purchaseReturns: [{rate: 20, net: '60.00', vat: '12.00'}],
    });
  });

  test('the export has a row for each document and rate', async () => {
    const route = `/exports/invoices?${MARCH}`;
    expect(
      await listed(
        await bytesOf(await api.fetch('GET', `${route}&format=xlsx`)),
      ),
    ).toEqual(LISTED);
    const csv = await api.fetch('GET', route, undefined, {
      'accept-language': 'tr',
    });
    expect(await csv.text()).toMatch(
      /2027-03-03;Satış iadesi;RET-2027-000001;.*;20;-100,00;-20,00;-120,00;TRY;;INV-2027-000002/,
    );
  });

  test('the download holds the lists, each payment once, and the documents', async () => {
    const reply = await api.fetch('GET', `/exports/accountant?${MARCH}`);
    const zip = await bytesOf(reply);
    const share = zip.length / Number(reply.headers.get('x-expected-bytes'));
    expect(Math.abs(share - 1)).toBeLessThan(1 / 3);
    const files = unzipSync(zip);
    expect(Object.keys(files)).toEqual([
      'invoices.xlsx',
      'vat-report.xlsx',
      'payments.xlsx',
      'sales-invoices/INV-2027-000002.pdf',
      'sales-invoices/INV-2027-000002.xml',
      'sales-invoices/INV-2027-000003.pdf',
      'purchase-invoices/PINV-2027-000001.pdf',
      'returns/RET-2027-000001.pdf',
      'returns/RET-2027-000002.pdf',
      'returns/PRET-2027-000001.pdf',
    ]);
    expect(await listed(files['invoices.xlsx'])).toEqual(LISTED);
    expect(
      await columns(files['vat-report.xlsx'], 'Type', 'Net', 'VAT'),
    ).toEqual([
      'Sales invoice 100 10',
      'Sales invoice 800 160',
      'Sales return -200 -40',
      'Purchase invoice 600 120',
      'Purchase return -60 -12',
    ]);
    expect(
      await columns(
        files['payments.xlsx'],
        'Date',
        'Method',
        'Money in',
        'Money out',
        'Invoice or reference',
        'Cheque due',
      ),
    ).toEqual([
      '03-02 Cash 20 - INV-2027-000001 -',
      '03-15 Cheque - 200 - 05-01',
      '03-31 Bank 700 - EFT-1 -',
    ]);
    expect(strFromU8(files['sales-invoices/INV-2027-000002.xml'])).toContain(
      '>470.00</cbc:PayableAmount>',
    );
    const input = files['sales-invoices/INV-2027-000003.pdf'];
    expect(String(execFileSync('pdftotext', ['-', '-'], {input}))).toContain(
      '₺600.00',
    );
  });
});

/** "name qty net cost margin" for each row. */
async function ranked(route: string) {
  const {rows} = await api.get(`/reports/${route}`);
  return rows.map(
    ({name, qty, net, cost, margin}) =>
      `${name} ${qty} ${net} ${cost} ${margin}`,
  );
}

describe('best sellers', () => {
  // Small: 3 sold and 2 returned, one of them damaged, so the cost of 2 stays. Tea has no cost.
  const SHIRTS = '6 600.00 420.00 180.00';
  const TEA = '7 350.00 0.00 0.00';

  test.each([
    ['by=product', [`Shirt ${SHIRTS}`, `Tea ${TEA}`]],
    ['sort=qty&limit=1', [`Tea ${TEA}`]],
    [
      'by=size&brand=ege',
      ['M 5 500.00 300.00 200.00', 'S 1 100.00 120.00 -20.00'],
    ],
    ['by=colour', [`Mavi ${SHIRTS}`, `null ${TEA}`]],
    ['by=brand&category=giyim', [`Ege ${SHIRTS}`]],
    ['category=Ayakkabı', []],
  ])('%s', async (query, rows) => {
    expect(await ranked(`best-sellers?${MARCH}&${query}`)).toEqual(rows);
  });

  test('they add up to the margin of the main report', async () => {
    const {total} = await api.get(`/reports/best-sellers?${MARCH}&limit=1`);
    const {net, ...margin} = (await api.get(`/reports?${MARCH}`)).grossMargin;
    expect([net, total]).toEqual([
      '600.00',
      {...margin, qty: '13', net: '950.00'},
    ]);
  });
});

test('dead stock is what has not sold for so many days, at its cost', async () => {
  // The black shirt last sold 41 days ago. A hat's 120.00 includes VAT.
  const hat = 'Hat 10 1000.00 300.00 700.00';
  expect(await ranked('dead-stock?withNew=true&days=42')).toEqual([hat]);
  expect(await ranked('dead-stock?withNew=true&days=41')).toEqual([
    'Shirt 19 1900.00 1140.00 760.00',
    hat,
  ]);
  expect(
    await api.get('/reports/dead-stock?withNew=true&days=41&by=variant'),
  ).toMatchObject({
    rows: [
      {name: 'Shirt (M / Siyah)', lastSoldOn: '2027-02-28'},
      {lastSoldOn: null},
    ],
  });
  expect(
    await api.get('/reports/dead-stock?withNew=true&days=41&by=category'),
  ).toMatchObject({rowCount: 1, total: {cost: '1440.00'}});
  expect(
    await ranked(
      `dead-stock?withNew=true&days=41&by=colour&productId=${shirt.id}`,
    ),
  ).toEqual(['Siyah 19 1900.00 1140.00 760.00']);
});

test('a product is not dead stock until it has been there for those days', async () => {
  server.setTime('2027-04-10T20:58:00Z');
  const owner = await server.owner({timeZone: 'Europe/Istanbul'});
  await owner.addProduct();
  const rowCount = async () =>
    (await owner.get('/reports/dead-stock?days=1')).rowCount;
  expect(await rowCount()).toBe(0);
  server.advanceMinutes(4);
  expect(await rowCount()).toBe(1);
});
