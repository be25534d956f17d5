import fc from 'fast-check';
import {expect, test} from 'vitest';
import {exact, goodsAmountOf, sumOf, toAmount, uncreditedOf} from '../src';
import {openShop} from './catalog/shop';

const sale = fc.record({
  pricesIncludeVat: fc.boolean(),
  discountShare: fc.constantFrom(0, 0, 0.013, 0.5, 1),
  lines: fc.array(
    fc.record({
      isService: fc.nat(4).map(each => each === 0),
      qty: fc.constantFrom('1', '2', '3', '7', '0.333', '12.5'),
      unitPrice: fc
        .oneof(fc.nat(300), fc.nat(9_999_999))
        .map(each => exact(each).div(10_000).toFixed()),
      discountPct: fc.constantFrom(0, 0, 10, 33.33, 100),
      vatRate: fc.constantFrom(0, 1, 10, 20, 100),
    }),
    {minLength: 1, maxLength: 5},
  ),
});

async function invoiced({pricesIncludeVat, discountShare, lines}) {
  const {run, records} = openShop();
  const {variants} = await run('createProduct', {
    name: 'Gömlek',
    sku: 'GM',
    unit: 'm',
    salePrice: 999,
    variants: ['S', 'M'].map(Size => ({
      options: {Size},
      sku: Size,
      stockQty: 100,
    })),
  });
  const contact = await run('createContact', {type: 'customer', name: 'Mavi'});
  const goods = lines
    .filter(line => !line.isService)
    .map(line => ({...line, type: 'goods'}));
  const {id} = await run('createOrder', {
    kind: 'sales',
    contactId: contact.id,
    pricesIncludeVat,
    discountAmount: toAmount(exact(goodsAmountOf(goods)).times(discountShare)),
    lines: lines.map(({isService, ...line}) => ({
      ...line,
      ...(isService ? {description: 'Kargo'} : {variantId: variants[0].id}),
    })),
  });
  await run('confirmOrder', {id});
  const invoice = await run('shipAndInvoice', {id, issue: true});
  return {run, records, invoice, variants};
}

test('returning an invoice in any steps credits exactly its net and VAT for each rate', async () => {
  const steps = fc.array(
    fc.record({
      line: fc.nat(),
      isMoney: fc.boolean(),
      share: fc.integer({min: 1, max: 100}),
    }),
    {maxLength: 12},
  );
  await fc.assert(
    fc.asyncProperty(sale, steps, async (sold, taken) => {
      const {run, records, invoice, variants} = await invoiced(sold);
      const returns = [];
      const credited = (rate, key) =>
        sumOf(
          returns
            .flatMap(each => each.vatByRate)
            .filter(share => share.rate === rate)
            .map(share => share[key]),
        );
      const give = (...lines) =>
        run('createReturn', {invoiceId: invoice.id, lines});
      async function giveShare({id}, measure, share) {
        const left = uncreditedOf(invoice, returns).get(id)[measure];
        await expect(
          give({id, [measure]: exact(left).plus('0.01').toFixed()}),
        ).rejects.toMatchObject({code: 'OVER_RETURN'});
        const part = exact(left)
          .times(share)
          .div(100)
          .round(measure === 'qty' ? 3 : 2);
        if (part.eq(0)) return;
        const made = await give({id, [measure]: part.toFixed()});
        returns.push(made);
        expect(
          Math.min(made.lines[0].lineNet, made.lines[0].lineVat),
        ).toBeGreaterThanOrEqual(0);
        for (const {rate, net, vat} of invoice.vatByRate)
          expect(
            credited(rate, 'net').lte(net) && credited(rate, 'vat').lte(vat),
          ).toBe(true);
      }

      for (const {line, isMoney, share} of taken)
        await giveShare(
          invoice.lines[line % invoice.lines.length],
          isMoney ? 'amount' : 'qty',
          share,
        );
      for (const line of invoice.lines) await giveShare(line, 'qty', 100);

      expect(
        invoice.vatByRate.map(({rate}) => ({
          rate,
          net: toAmount(credited(rate, 'net')),
          vat: toAmount(credited(rate, 'vat')),
        })),
      ).toEqual(invoice.vatByRate);
      expect(await records.get('invoices', [invoice.id])).toMatchObject([
        {status: 'paid', paidAmount: invoice.grandTotal},
      ]);
      expect(await records.get('variants', [variants[0].id])).toMatchObject([
        {stockQty: '100'},
      ]);
    }),
    {seed: 19, numRuns: 200},
  );
});

test('another size costs just what was credited, whatever the discounts', async () => {
  await fc.assert(
    fc.asyncProperty(sale, async sold => {
      const {run, invoice, variants} = await invoiced(sold);
      for (const {id, qty: all} of invoice.lines.filter(
        line => line.variantId,
      )) {
        const qty = Math.min(all, 1);
        const outcome = await run('returnGoods', {
          id: invoice.orderId,
          lines: [{id, qty}],
          exchange: {lines: [{variantId: variants[1].id, qty}]},
        });
        expect(outcome).toMatchObject({
          exchangeOrder: {grandTotal: outcome.credit},
          payable: '0.00',
          refundable: '0.00',
        });
      }
    }),
    {seed: 19, numRuns: 100},
  );
});
