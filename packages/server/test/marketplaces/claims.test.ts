import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {DAY, openFullShop} from './shop';

/** Three of TS-S at 120.00, which cost 60.00, are invoiced on each marketplace. That leaves four. */
async function delivered() {
  const shop = await openFullShop();
  const {owner, trendyol, hepsiburada, small} = shop;
  await owner.patch(`/products/${small.productId}`, {
    baseVersion: 1,
    purchasePrice: 60,
  });
  const sale = {lines: [{sku: 'TS-S', qty: 3}]};
  const parcel = trendyol.sell(sale);
  const [line] = hepsiburada.sell(sale);
  await shop.sync();
  trendyol.setStatus(parcel, 'Delivered');
  hepsiburada.setStatus([line], 'Delivered');
  const sales = await shop.sync();
  for (const {id} of sales) {
    await owner.post(`/orders/${id}/dispatch`);
  }
  return {
    ...shop,
    parcel,
    line,
    claims: () => shop.sync().then(() => owner.list('claims')),
    receive: ({id}, body = {}) => owner.post(`/claims/${id}/receive`, body),
    margin: async (days = `from=${sales[0].date}&to=2099-01-01`) => [
      (await owner.get(`/reports?${days}`)).grossMargin,
      (await owner.get(`/reports/best-sellers?${days}`)).total,
    ],
  };
}

test('a claim moves nothing until it is received, and then makes one return', async () => {
  const {owner, trendyol, hepsiburada, parcel, line, claims, receive, stock} =
    await delivered();
  trendyol.claim(parcel, 3).items[0].claimItems[0].claimItemStatus.name =
    'Cancelled';
  hepsiburada.claim(line);
  await claims();
  const [first, second, another] = await claims();
  expect([
    first.lines[0].qty,
    second.lines[0].qty,
    another,
    await stock(),
  ]).toEqual([2, 3, undefined, '4 / 0']);

  const twice = await Promise.allSettled([receive(first), receive(first)]);
  expect(twice.map(({status}) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
  const damaged = (qty: number) => ({damaged: [{externalId: line.id, qty}]});
  await expect(receive(second, damaged(4))).rejects.toThrow(
    /More than the claim has/,
  );
  await receive(second, damaged(1));
  const returns = await owner.list('returns');
  expect([returns.map(each => each.grandTotal), await stock()]).toEqual([
    ['240.00', '360.00'],
    '8 / 0',
  ]);
  expect(await claims()).toMatchObject(
    returns.map(({id}) => ({status: 'received', returnId: id})),
  );
});

test('a claim without goods, without a sale here, or withdrawn cannot be received', async () => {
  const {owner, hepsiburada, line, claims, receive, stock} = await delivered();
  hepsiburada.claim(line, 'MissingInvoice');
  hepsiburada.claim(line, 'SomethingNew');
  hepsiburada.claim({...line, orderNumber: 'unknown'});
  const withdrawn = hepsiburada.claim(line);
  await claims();
  withdrawn.status = 'Cancelled';
  for (const claim of await claims()) {
    await expect(receive(claim)).rejects.toThrow(/WRONG_STATE/);
    await owner.post(`/claims/${claim.id}/close`);
  }
  expect((await claims()).map(({status}) => status).sort()).toEqual([
    'closed',
    'closed',
    'closed',
    'withdrawn',
  ]);
  expect(await stock()).toBe('4 / 0');
});

test.each(['never', 'before the claim', 'after it'])(
  'an exchange moves goods, and neither sales nor margin, when Trendyol lists its package %s',
  async listed => {
    const {
      owner,
      trendyol,
      parcel,
      claims,
      receive,
      sync,
      dispatch,
      stock,
      margin,
    } = await delivered();
    const before = await margin();
    const list = (when: string) =>
      when === listed &&
      trendyol.sell(
        {orderNumber: parcel.orderNumber, lines: [{sku: 'TS-S'}]},
        {shipmentPackageId: 77},
      );
    list('before the claim');
    const made = trendyol.claim(parcel);
    made.replacementOutboundpackageinfo = {
      packageid: 77,
      cargoTrackingNumber: 123,
      items: [made.items[0].claimItems[0].id],
    };
    const [claim] = await claims();
    list('after it');
    const [, , replacement, another] = await sync();
    expect([replacement.grandTotal, another, await stock()]).toEqual([
      '0.00',
      undefined,
      '4 / 1',
    ]);
    await receive(claim);
    expect(await dispatch(replacement)).toMatchObject({
      status: 'shipped',
      invoiceId: null,
    });
    expect([
      await stock(),
      await owner.list('returns'),
      await margin(),
    ]).toEqual(['4 / 0', [], before]);
  },
);

test('a claim that ends otherwise after it was received comes back, and books nothing again', async () => {
  const {hepsiburada, line, claims, receive} = await delivered();
  const made = hepsiburada.claim(line, 'RenewProduct');
  const claim = await receive((await claims())[0]);
  Object.assign(made, {status: 'Refunded', finalizedWith: 'Refund'});
  expect(await claims()).toMatchObject([{status: 'outdated'}]);
  await expect(receive(claim)).rejects.toThrow(/no longer expected/);
});

test('every page is read, old settled claims stay out, and a failure stops no order', async () => {
  const {trendyol, hepsiburada, ty, parcel, line, claims} = await delivered();
  range(120).forEach(() => [trendyol.claim(parcel), hepsiburada.claim(line)]);
  Object.assign(hepsiburada.claim(line), {
    status: 'Refunded',
    claimDate: new Date(Date.now() - 9 * DAY).toISOString().slice(0, -1),
  });
  expect(await claims()).toHaveLength(240);
  trendyol.fail({path: 'claims', status: 500});
  expect(await ty.sync()).toMatchObject({
    syncError: null,
    claimsError: {en: expect.stringContaining('fault')},
  });
});

test('goods that were taken back are no change by the marketplace', async () => {
  const {owner, trendyol, small, sync} = await openFullShop();
  const parcel = trendyol.sell({lines: [{sku: 'TS-S', qty: 3}]});
  const [{id}] = await sync();
  await owner.post(`/orders/${id}/ship`);
  await owner.post(`/orders/${id}/take-back`, {
    lines: [{variantId: small.id, qty: 1}],
  });
  trendyol.setStatus(parcel, 'Delivered');
  expect((await sync())[0].marketplace).toMatchObject({
    state: 'shipped',
    flag: null,
  });
});
