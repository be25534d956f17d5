import {describe, expect, test} from 'vitest';
import {pagesOfPdf} from '../support/pdf';
import {scanned} from '../support/scanned';
import {eventually, openFullShop} from './shop';

const shirts = {lines: [{sku: 'TS-S', qty: 2}, {sku: 'TS-M'}]};
const DONE = {state: 'done'};
const deeds = standIn => standIn.effects.map(effect => effect.split(' ')[0]);
const pages = async (reply: Response) =>
  pagesOfPdf(Buffer.from(await reply.arrayBuffer()));

async function twoOrders() {
  const shop = await openFullShop();
  const parcel = shop.trendyol.sell(shirts);
  const lines = shop.hepsiburada.sell(shirts);
  const orders = await shop.sync();
  const ids = orders.map(({id}) => id);
  const pack = () => shop.owner.post('/orders/start-packing', {ids});
  return {...shop, parcel, lines, both: orders, ids, pack};
}

test('both channels’ orders are picked, labelled, shipped and invoiced, and each marketplace hears of it', async () => {
  const {
    owner,
    trendyol,
    hepsiburada,
    parcel,
    lines,
    both,
    ids,
    pack,
    dispatch,
    writeBacks,
    stock,
  } = await twoOrders();
  const [list] = await pages(
    await owner.fetch('POST', '/orders/pick-list', {ids}),
  );
  expect(list).toMatch(/T-shirt \(S\) 4 /);
  expect(await pack()).toEqual({ready: ids, left: []});
  const labels = await pages(
    await owner.fetch('POST', '/orders/cargo-labels', {ids}),
  );
  expect(labels).toEqual([
    expect.stringContaining(String(parcel.cargoTrackingNumber)),
    expect.stringContaining(lines[0].barcode),
  ]);
  expect(labels[1]).toContain('Bornova / İzmir');
  const again = await owner.fetch('POST', '/orders/cargo-labels', {ids});
  expect(
    JSON.stringify(await scanned(Buffer.from(await again.arrayBuffer()))),
  ).toContain(parcel.cargoTrackingNumber);

  for (const order of [...both, ...both]) {
    await dispatch(order);
  }
  await eventually(writeBacks(both[0])).toMatchObject({
    packed: DONE,
    invoiceNumber: DONE,
    invoiceFile: DONE,
  });
  await eventually(writeBacks(both[1])).toMatchObject({
    packed: DONE,
    invoiceFile: DONE,
  });
  expect([deeds(trendyol), deeds(hepsiburada), await stock()]).toEqual([
    ['Picking', 'Invoiced', 'InvoiceFile'],
    ['Packaged', 'InvoiceLink'],
    '6 / 0',
  ]);

  const invoices = await owner.list('invoices');
  const [first, second] = both.map(order =>
    invoices.find(({orderId}) => orderId === order.id),
  );
  expect(parcel.invoiceNumber).toBe(first.eDocument.number);
  expect(
    pagesOfPdf(trendyol.invoices.get(parcel.shipmentPackageId)!)[0],
  ).toContain(first.eDocument.number);
  const link = hepsiburada.invoiceLinks.get(lines[0].packageNumber)!;
  expect((await pages(await fetch(link)))[0]).toContain(
    second.eDocument.number,
  );
  const token = link.split('/').at(-2)!;
  for (const other of [
    link.replace(second.id, first.id),
    link.replace(token, second.eUuid),
  ]) {
    expect((await fetch(other)).status).toBe(404);
  }
});

test('the longest texts leave a label on one page', async () => {
  const {owner, trendyol, sync} = await openFullShop();
  const long = 'ÇOK UZUN MAHALLE '.repeat(11);
  const skus = ['A', 'B', 'C', 'D'];
  for (const sku of skus) {
    await owner.addProduct({sku, name: long});
  }
  trendyol.sell({
    lines: skus.flatMap(sku => [{sku: `${sku}-S`}, {sku: `${sku}-M`}]),
    buyer: {name: long, address: long + long, district: long},
  });
  const ids = (await sync()).map(({id}) => id);
  expect(
    await pages(await owner.fetch('POST', '/orders/cargo-labels', {ids})),
  ).toEqual([expect.stringContaining('+ 3 kalem daha')]);
});

test('an order that cannot take every step takes none, and says why', async () => {
  const {owner, trendyol, sync, dispatch, statuses} = await openFullShop();
  const sales = [
    {lines: [{sku: 'TS-S', qty: 11}]},
    {lines: [{sku: 'unknown'}]},
    {lines: [{sku: 'TS-M'}], buyer: {id: 2, city: ''}},
  ];
  sales.forEach((sale, at) =>
    trendyol.sell({...sale, placedAt: Date.now() - 9000 + at}),
  );
  const [short, unmapped, homeless] = await sync();
  await expect(dispatch(short)).rejects.toThrow(/Not enough stock/);
  await expect(dispatch(unmapped)).rejects.toThrow(/Map every line/);
  await expect(dispatch(homeless)).rejects.toThrow(/city is missing/);
  expect([
    await statuses(),
    await owner.list('invoices'),
    trendyol.effects,
  ]).toEqual([Array(3).fill('confirmed'), [], []]);
});

describe('write-back', () => {
  test('that is off tells nobody, then or later, and leaves only Trendyol’s label', async () => {
    const {
      owner,
      ty,
      hb,
      trendyol,
      hepsiburada,
      both,
      ids,
      pack,
      dispatch,
      sync,
    } = await twoOrders();
    const set = (writeBack: boolean) =>
      Promise.all([ty, hb].map(({route}) => owner.patch(route, {writeBack})));
    await set(false);
    expect(await pack()).toMatchObject({
      ready: [ids[0]],
      left: [{reason: {en: expect.stringContaining('seller panel')}}],
    });
    await Promise.all(both.map(dispatch));
    await eventually(async () =>
      (await owner.list('invoices')).map(each => each.eStatus),
    ).toEqual(['accepted', 'accepted']);
    await set(true);
    await sync();
    expect([...trendyol.effects, ...hepsiburada.effects]).toEqual([]);
  });

  test('repeats nothing that was done in the seller panel, and packs lines apart that cannot share a parcel', async () => {
    const {
      trendyol,
      hepsiburada,
      parcel,
      lines,
      both,
      pack,
      dispatch,
      read,
      writeBacks,
    } = await twoOrders();
    trendyol.setStatus(parcel, 'Invoiced');
    parcel.invoiceStatus = 'Invoiced';
    lines[1].cargoCompany = 'Horoz Lojistik';
    await pack();
    expect((await read(both[1])).marketplace.parcels).toHaveLength(2);
    lines.forEach(line =>
      hepsiburada.invoiceLinks.set(line.packageNumber, 'theirs'),
    );
    for (const order of both) {
      await dispatch(order);
      await eventually(writeBacks(order)).toMatchObject({
        invoiceFile: {
          state: 'byHand',
          problem: {en: expect.stringContaining('already has an invoice')},
        },
      });
    }
    expect([deeds(trendyol), deeds(hepsiburada)]).toEqual([
      [],
      ['Packaged', 'Packaged'],
    ]);
  });

  test('that is refused stays on the order with its reason, and can be tried again', async () => {
    const {owner, hepsiburada, both, pack, writeBacks} = await twoOrders();
    hepsiburada.fail({
      path: '/packages',
      status: 400,
      body: {message: 'Adres değişiyor'},
    });
    expect((await pack()).left[0].reason.en).toContain('Adres değişiyor');
    hepsiburada.mend();
    await owner.post(`/orders/${both[1].id}/write-back`, {what: 'packed'});
    await eventually(writeBacks(both[1])).toEqual({packed: DONE});
  });

  test('holds an invoice until its e-invoice stands, and never passes a replaced one off as sent', async () => {
    const {
      owner,
      gateway,
      trendyol,
      parcel,
      both: [order],
      dispatch,
      writeBacks,
    } = await twoOrders();
    gateway.credits = 0;
    const {invoiceId} = await dispatch(order);
    await eventually(() => owner.get(`/invoices/${invoiceId}`)).toMatchObject({
      eStatus: 'failed',
    });
    await eventually(writeBacks(order)).toEqual({packed: DONE});
    gateway.credits = 2;
    await dispatch(order);
    await eventually(writeBacks(order)).toMatchObject({invoiceFile: DONE});

    await owner.post(`/invoices/${invoiceId}/cancel`);
    await dispatch(order);
    await eventually(writeBacks(order)).toMatchObject({
      invoiceFile: {state: 'failed'},
    });
    parcel.invoiceStatus = 'NotInvoiced';
    await owner.post(`/orders/${order.id}/write-back`, {what: 'invoiceFile'});
    await eventually(() => deeds(trendyol)).toEqual([
      'Picking',
      'Invoiced',
      'InvoiceFile',
      'InvoiceFile',
    ]);
  });

  test('without a public address leaves Hepsiburada’s invoice to the seller', async () => {
    const {server, both, dispatch, writeBacks} = await twoOrders();
    await server.restart({PUBLIC_URL: ''});
    await dispatch(both[1]);
    await eventually(writeBacks(both[1])).toMatchObject({
      invoiceFile: {
        state: 'byHand',
        problem: {en: expect.stringContaining('PUBLIC_URL')},
      },
    });
  });
});

test('items that cannot be supplied are cancelled once, after the question, and the rest goes on', async () => {
  const {
    owner,
    trendyol,
    hepsiburada,
    ty,
    both,
    pack,
    sync,
    writeBacks,
    stock,
    medium,
  } = await twoOrders();
  await pack();
  const report = ({id, lines}, qty: number, acceptFine?: boolean) =>
    owner.post(`/orders/${id}/unsupplied`, {
      lines: [{id: lines[0].id, qty}],
      acceptFine,
    });
  await expect(report(both[0], 1)).rejects.toThrow(/fines this/);
  await expect(report(both[1], 1, true)).rejects.toThrow(/only whole lines/);
  trendyol.fail({path: 'unsupplied', status: 'loseReply'});
  hepsiburada.fail({path: 'cancelbymerchant', status: 'loseReply'});
  await report(both[0], 1, true);
  await expect(owner.post(`/orders/${both[0].id}/ship`)).rejects.toThrow(
    /cannot be supplied|is cancelled/,
  );
  await report(both[1], 2, true);
  for (const order of both) {
    await eventually(writeBacks(order)).toMatchObject({unsupplied: DONE});
  }
  const open = (await sync()).filter(order => order.status === 'confirmed');
  expect([await stock(), await stock(medium)]).toEqual(['10 / 1', '10 / 2']);
  expect(
    (await owner.get(`${ty.route}/listings?search=TS-S`)).items,
  ).toMatchObject([{missingQty: 3, sellableQty: 6}]);
  expect(
    (await owner.post('/orders/start-packing', {ids: open.map(({id}) => id)}))
      .ready,
  ).toHaveLength(2);
  expect(deeds(hepsiburada)).toEqual([
    'Packaged',
    'Unpacked',
    'Cancelled',
    'Packaged',
  ]);
  expect(
    trendyol.requests.filter(({path}) => path.endsWith('unsupplied')),
  ).toHaveLength(1);
});
