import {sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {openShop} from './catalog/shop';

const OPENING_STOCK = 20;

/** Few minutes, so that movements and counts often share one. */
const reports = fc.uniqueArray(
  fc.record({
    kind: fc.constantFrom('count', 'add', 'ship', 'receive'),
    qty: fc.integer({min: 1, max: 30}),
    minute: fc.integer({min: 10, max: 18}),
  }),
  {
    maxLength: 12,
    size: 'max',
    selector: report => (report.kind === 'count' ? report.minute : report),
  },
);

/** The slow, plain way: the latest count, and what moved after it. */
function trueStock(all) {
  const [latest] = all
    .filter(({kind}) => kind === 'count')
    .sort((a, b) => b.minute - a.minute);
  const later = all.filter(({minute}) => minute > (latest?.minute ?? 0));
  return (
    (latest?.qty ?? OPENING_STOCK) +
    sumBy(later, ({kind, qty}) => (kind === 'ship' ? -qty : qty))
  );
}

async function send(shop, variantId, {kind, qty, minute}) {
  const at = `2027-01-06T08:${minute}:00Z`;
  if (kind === 'count' || kind === 'add') {
    const figure = kind === 'count' ? {countedQty: qty} : {qty};
    return shop.run('adjustStock', {variantId, note: 'Found', at, ...figure});
  }
  const contact = await shop.run('createContact', {type: 'both', name: 'Mavi'});
  const {id} = await shop.run('createOrder', {
    kind: kind === 'ship' ? 'sales' : 'purchase',
    contactId: contact.id,
    lines: [{variantId, qty}],
  });
  await shop.run('confirmOrder', {id, override: true});
  return shop.run(`${kind}Order`, {id, at, override: true});
}

test('stock is the latest count plus what moved after it, in any order of reports', async () => {
  await fc.assert(
    fc.asyncProperty(reports, async all => {
      const shop = openShop();
      const product = await shop.run('createProduct', {
        name: 'Kupa',
        sku: 'K',
        unit: 'piece',
        salePrice: 10,
        variants: [{sku: 'K', stockQty: OPENING_STOCK}],
      });
      const [{id}] = product.variants;
      for (const [index, report] of all.entries()) {
        await send(shop, id, report);
        const [{stockQty}] = await shop.records.get('variants', [id]);
        const history = await shop.records.find('movements', 'variantId', [id]);
        expect(Number(stockQty)).toBe(trueStock(all.slice(0, index + 1)));
        expect(sumBy(history, ({qty}) => Number(qty))).toBe(Number(stockQty));
      }
    }),
    {seed: 14, numRuns: 200},
  );
});
