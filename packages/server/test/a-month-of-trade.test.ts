// Every expected figure is worked out in the comments, without the product's code.
import {beforeAll, describe, expect, test} from 'vitest';
import {checkBooks} from '../src/operations/check';
import {backUp} from './restores/scene';
import {serverForFile, type ApiUser} from './support';
import {pagesOfPdf} from './support/pdf';
import {accountantFiles, columns} from './support/workbooks';

const server = serverForFile();
const MARCH = 'from=2027-03-01&to=2027-03-31';
let api: ApiUser;
let dealer, supplier, walkIn, S, M;

const act = ({id}, name, body = {}) => api.post(`/orders/${id}/${name}`, body);
const bill = ({id}) => api.post('/invoices', {orderId: id, issue: true});
const credit = ({id}, ...lines) => api.post('/returns', {invoiceId: id, lines});
const collect = (amount, fields = {}) =>
  api.post('/account-payments', {
    contactId: dealer.id,
    kind: 'sales',
    method: 'bank',
    amount,
    ...fields,
  });

async function buy() {
  // Half of 20 × 70 − 100 is 650, and 2 go back for 130: S costs (500 + 520) ÷ 18 = 56.6667.
  const order = await api.addOrder(
    {
      kind: 'purchase',
      contactId: supplier.id,
      discountAmount: 100,
      lines: [S(20, {unitPrice: 70})],
    },
    ['confirm'],
  );
  await credit(await bill(await act(order, 'receive', {lines: [S(10)]})), S(2));
}

async function sellToDealer() {
  const contactId = dealer.id;
  await api.put(`/contacts/${contactId}/opening-balance`, {
    kind: 'sales',
    amount: 100,
    date: '2026-12-01',
  });
  // A shirt is 90 − 10% − 48 ÷ 8 = 75. Six with the shipping are 540 + 44 = 584.
  const shipping = {description: 'Kargo', qty: 1, unitPrice: 40, vatRate: 10};
  const order = await api.addOrder(
    {contactId, discountAmount: 48, lines: [S(6), M(2), shipping]},
    ['confirm'],
  );
  await collect(300, {orderId: order.id});
  const rest = {id: (await act(order, 'ship', {lines: [S(6)]})).backorderId};
  await api.post(`/invoices/${(await bill(order)).id}/cancel`);
  const invoice = await bill(order);
  // A balance of 384, the backorder's 180 and these 583.20 pass the 1,000.
  await expect(
    api.addOrder({contactId, lines: [M(6)]}, ['confirm']),
  ).rejects.toThrow(/147\.20 over/);

  await api.post(`/returns/${(await credit(invoice, S(5))).id}/cancel`);
  await credit(invoice, S(1), S(1, {restock: false}));
  await act(rest, 'ship');
  await bill(await act(rest, 'take-back', {lines: [M(1, {restock: false})]}));
  // 100 + 104 + 90 are open. The cheque's change is paid out, and then it bounces.
  const cheque = await collect(400, {method: 'cheque'});
  await collect(106, {refund: true});
  await api.delete(`/account-payments/${cheque.id}`);
  await collect(70);
}

async function sellAtCounter() {
  const order = await api.addOrder({
    contactId: walkIn.id,
    pricesIncludeVat: true,
    lines: [M(1)],
  });
  await bill(await act(order, 'sell', {amount: 120, method: 'cash'}));
  const {exchangeOrder} = await act(order, 'return', {
    lines: [M(1)],
    exchange: {lines: [S(1)]},
  });
  await bill(exchangeOrder);
}

beforeAll(async () => {
  server.setTime('2027-03-15T09:00:00Z');
  api = await server.owner();
  const shirt = await api.addProduct({
    salePrice: 120,
    pricesIncludeVat: true,
    purchasePrice: 50,
  });
  [S, M] = shirt.variants.map(({id}) => (qty, fields = {}) => ({
    variantId: id,
    qty,
    ...fields,
  }));
  const {id: priceListId} = await api.post('/price-lists', {name: 'Dealers'});
  await api.put(`/price-lists/${priceListId}/prices`, {
    prices: [{productId: shirt.id, price: 90}],
  });
  dealer = await api.addContact({
    priceListId,
    discountPct: 10,
    creditLimit: 1000,
  });
  supplier = await api.addContact({type: 'supplier'});
  walkIn = await api.put('/walk-in-customer');
  await buy();
  await sellToDealer();
  await sellAtCounter();
});

describe.each(['as booked', 'after a restore'])(
  'a month of trade, %s',
  state => {
    test('erp check finds no fault', async () => {
      if (state === 'after a restore') {
        await (await backUp(server)).restore();
        const {email, password} = api;
        api.accessToken = (
          await api.post('/auth/login', {email, password})
        ).accessToken;
      }
      expect((await checkBooks(server.platform.database)).faults).toEqual([]);
    });

    test('statements add up to the ageing', async () => {
      const amounts = async ({id}) => {
        const {opening, entries, closing} = await api.get(
          `/contacts/${id}/statement?${MARCH}`,
        );
        return [opening, ...entries.map(entry => entry.amount), closing].map(
          Number,
        );
      };
      expect(await amounts(dealer)).toEqual([
        100, -300, 584, -180, 90, 106, -70, 330,
      ]);
      expect(await amounts(supplier)).toEqual([0, -780, 156, -624]);
      expect(await amounts(walkIn)).toEqual([0, -120, 120, -120, 120, 0]);
      expect(await api.get(`/reports?${MARCH}`)).toMatchObject({
        receivables: {'0-30': '300.00', '90+': '30.00'},
        payables: {'0-30': '624.00'},
        customerCredit: '0.00',
      });
    });

    test('the margin is that of the best sellers', async () => {
      // 6 S and 2 M are gone, one of each damaged: 340 + 100. 12 S and 8 M are left.
      const margin = {net: '475.00', cost: '440.00', margin: '35.00'};
      expect(await api.get(`/reports?${MARCH}`)).toMatchObject({
        salesByChannel: [
          {
            net: '765.00',
            gross: '914.00',
            returnedNet: '250.00',
            returnedGross: '300.00',
          },
        ],
        grossMargin: {...margin, netWithoutCost: '40.00'},
        stockValue: '1080.00',
      });
      expect(
        (await api.get(`/reports/best-sellers?${MARCH}`)).total,
      ).toMatchObject({...margin, qty: '6'});
    });

    test('the accountant’s files add up to the VAT report', async () => {
      expect(await api.get(`/reports/vat?${MARCH}`)).toEqual({
        sales: [
          {rate: 10, net: '40.00', vat: '4.00'},
          {rate: 20, net: '725.00', vat: '145.00'},
        ],
        salesReturns: [{rate: 20, net: '250.00', vat: '50.00'}],
        purchases: [{rate: 20, net: '650.00', vat: '130.00'}],
        purchaseReturns: [{rate: 20, net: '130.00', vat: '26.00'}],
      });
      const files = await accountantFiles(api, MARCH);
      expect(
        (await columns(files['invoices.xlsx'], 'Net', 'VAT')).join(', '),
      ).toBe(
        '40 4, 450 90, 75 15, 100 20, 100 20, 650 130, -150 -30, -100 -20, -130 -26',
      );
      expect(
        (await columns(files['payments.xlsx'], 'Money in', 'Money out')).sort(),
      ).toEqual(['- 106', '120 -', '300 -', '70 -']);
      expect(
        pagesOfPdf(Buffer.from(files['sales-invoices/INV-2027-000002.pdf']))[0],
      ).toMatch(
        /Total ₺584.00\s+Paid ₺300.00\s+Credited for returns ₺180.00\s+Still to pay ₺104.00/,
      );
    });
  },
);
