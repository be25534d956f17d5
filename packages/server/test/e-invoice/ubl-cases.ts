import {openShop} from '../marketplaces/shop';
import {PROFILE, SELLER_TAX_NUMBER, xmlOf} from './scene';

export const AWKWARD = `A&B; <Ş> "ığ" &amp; ]]> 😀`;
export const MIXED = [
  {qty: 3, unitPrice: '33.3333', discountPct: 12.5, vatRate: 20},
  {qty: '2.5', unitPrice: '19.99', vatRate: 10},
  {qty: 7, unitPrice: '0.35', vatRate: 1},
  {qty: 1, unitPrice: '250', vatRate: 0},
];

/** A Trendyol order of 99.99 and 3 × 33.33, VAT included, as both kinds of document. */
export async function marketplaceDocuments() {
  const shop = await openShop({taxNumber: SELLER_TAX_NUMBER});
  const {owner, trendyol} = shop;
  await owner.put('/einvoice-profile', {...PROFILE, internetSeries: 'INT'});
  const {sync} = await shop.connect(trendyol);
  const lines = [
    {sku: 'TS-S', price: 99.99},
    {sku: 'TS-M', qty: 3, price: 33.33},
  ];
  trendyol.sell({lines});
  trendyol.sell({lines});
  await sync();
  const made = [];
  for (const [index, order] of (await shop.orders()).entries()) {
    await owner.post(`/orders/${order.id}/ship`);
    const invoice = await owner.post('/invoices', {
      orderId: order.id,
      issue: true,
    });
    const xml = await xmlOf(owner, invoice, index ? '?type=eInvoice' : '');
    made.push({owner, invoice, xml});
  }
  return made;
}
