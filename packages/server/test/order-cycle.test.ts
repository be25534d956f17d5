import {describe, expect, test} from 'vitest';
import {shopOn} from './orders/shop';
import {serverForFile} from './support';

const server = serverForFile();

const shop = (product = {}) => shopOn(server, product);

test('an order goes from draft to an issued invoice, and survives a restart', async () => {
  const {owner, order, line, stock, variant} = await shop();
  const draft = await order([line(3, {discountPct: 10})]);
  expect(draft).toMatchObject({
    status: 'draft',
    number: expect.stringMatching(/^SO-\d{4}-000001$/),
    subtotal: '270.00',
    vatTotal: '54.00',
    grandTotal: '324.00',
  });
  await owner.post(`/orders/${draft.id}/confirm`);
  expect(await stock()).toBe('10 / 3');
  await owner.post(`/orders/${draft.id}/ship`);
  const invoice = await owner.post('/invoices', {
    orderId: draft.id,
    issue: true,
  });
  expect(invoice).toMatchObject({
    status: 'issued',
    number: expect.stringMatching(/^INV-\d{4}-000001$/),
    grandTotal: '324.00',
  });

  await server.restart();
  expect(await stock()).toBe('7 / 0');
  expect(await owner.get(`/invoices/${invoice.id}`)).toEqual(invoice);
  const history = await owner.get(
    `/stock-movements?variantId=${variant.id}&newestFirst=true`,
  );
  expect(history.items).toMatchObject([
    {qty: '-3', balance: '7', reason: 'sale', refId: draft.id},
    {qty: '10', balance: '10', reason: 'adjustment', opening: true},
  ]);
  const {timeline} = await owner.get(`/orders/${draft.id}`);
  expect(timeline.map(event => event.type)).toEqual([
    'created',
    'confirmed',
    'shipped',
    'invoiced',
  ]);
});

describe('reserving', () => {
  test('field case 4: two lines of one variant are checked together', async () => {
    const {order, line, step, stock, variant} = await shop({stockQty: 5});
    const draft = await order([line(3), line(3, {discountPct: 10})]);
    expect(await step(draft, 'confirm')).toMatchObject({
      status: 422,
      body: {
        code: 'INSUFFICIENT_STOCK',
        shortages: [{variantId: variant.id, wanted: '6', available: '5'}],
        canOverride: true,
      },
    });
    expect(await stock()).toBe('5 / 0');
    const {body} = await step(draft, 'confirm', {override: true});
    expect(body.timeline.at(-1)).toMatchObject({
      type: 'confirmed',
      override: true,
    });
    expect(await stock()).toBe('5 / 6');
    await step(draft, 'cancel');
    expect(await stock()).toBe('5 / 0');
  });

  test('only owners and sales staff override a shortage', async () => {
    const {owner, order, line, step, stock} = await shop({stockQty: 2});
    const draft = await order([line(5)]);
    const [viewer, purchasing, sales] = await Promise.all(
      ['viewer', 'purchasing', 'sales'].map(role => owner.addMember(role)),
    );
    expect((await step(draft, 'confirm', {}, viewer)).status).toBe(403);
    expect(
      (await step(draft, 'confirm', {}, purchasing)).body.canOverride,
    ).toBe(false);
    expect(
      (await step(draft, 'confirm', {override: true}, purchasing)).status,
    ).toBe(403);
    expect(await stock()).toBe('2 / 0');
    expect((await step(draft, 'confirm', {override: true}, sales)).status).toBe(
      200,
    );
    expect((await step(draft, 'ship', {}, purchasing)).status).toBe(200);
    expect(await stock()).toBe('-3 / 0');
  });

  test('field case 5: an edit moves the reservation by the difference', async () => {
    const {order, line, step, edit, stock} = await shop();
    let current = await order([line(4)], ['confirm']);
    const change = async fields => {
      const reply = await edit(current, {
        lines: [{id: current.lines[0].id, ...fields}],
      });
      if (reply.status === 200) current = reply.body;
      return reply.body;
    };
    expect((await change({unitPrice: '90.00'})).grandTotal).toBe('432.00');
    expect(await stock()).toBe('10 / 4');
    await change({qty: 2});
    expect(await stock()).toBe('10 / 2');
    expect((await change({qty: 11})).shortages).toMatchObject([
      {wanted: '11', available: '10'},
    ]);
    expect(await stock()).toBe('10 / 2');
    current = (await step(current, 'ship')).body;
    expect((await change({unitPrice: 80})).grandTotal).toBe('192.00');
    expect((await change({qty: 1})).code).toBe('WRONG_STATE');
    expect(await stock()).toBe('8 / 0');
  });

  test('forty simultaneous confirmations of ten units reserve exactly ten', async () => {
    const {order, line, step, stock} = await shop();
    const drafts = await Promise.all(
      Array.from({length: 40}, () => order([line(1)])),
    );
    const replies = await Promise.all(
      drafts.map(draft => step(draft, 'confirm')),
    );
    expect(replies.filter(({status}) => status === 200)).toHaveLength(10);
    expect(
      replies.filter(({body}) => body.code === 'INSUFFICIENT_STOCK'),
    ).toHaveLength(30);
    expect(await stock()).toBe('10 / 10');
    expect(new Set(drafts.map(draft => draft.number)).size).toBe(40);
  });

  test('a double tap does one thing', async () => {
    const {owner, order, line, step, stock} = await shop();
    const draft = await order([line(3)]);
    const twice = async act =>
      (await Promise.all([act(), act()]))
        .map(({status}) => status < 300)
        .sort();
    expect(await twice(() => step(draft, 'confirm'))).toEqual([false, true]);
    expect(await twice(() => step(draft, 'ship'))).toEqual([false, true]);
    expect(
      await twice(() =>
        owner.attempt('POST', '/invoices', {orderId: draft.id, issue: true}),
      ),
    ).toEqual([false, true]);
    expect(await stock()).toBe('7 / 0');
  });

  test('an empty draft cannot be confirmed, and only a draft deleted', async () => {
    const {owner, order, line, step} = await shop();
    const empty = await order([]);
    expect((await step(empty, 'confirm')).body.fields).toHaveProperty('lines');
    expect(await owner.delete(`/orders/${empty.id}`)).toEqual({
      outcome: 'deleted',
    });
    const confirmed = await order([line(1)], ['confirm']);
    expect(
      (await owner.attempt('DELETE', `/orders/${confirmed.id}`)).body.code,
    ).toBe('WRONG_STATE');
  });
});

describe('shipping', () => {
  async function shippedInPart() {
    const scene = await shop({stockQty: 20, salePrice: 50});
    const whole = await scene.order([scene.line(10)], ['confirm']);
    const {body} = await scene.step(whole, 'ship', {lines: [scene.line(4)]});
    const backorder = await scene.owner.get(`/orders/${body.backorderId}`);
    return {...scene, shipped: body, backorder};
  }

  test('field case 6: the rest stays reserved on a backorder', async () => {
    const {step, line, stock, shipped, backorder} = await shippedInPart();
    expect(await stock()).toBe('16 / 6');
    expect(backorder).toMatchObject({
      status: 'confirmed',
      backorderOf: shipped.id,
      lines: [{qty: '6'}],
    });
    expect((await step(backorder, 'ship', {lines: [line(7)]})).status).toBe(
      422,
    );
    expect(
      (await step(backorder, 'ship', {lines: [line(6)]})).body.backorderId,
    ).toBeNull();
    expect(await stock()).toBe('10 / 0');
  });

  test('field case 6: cancelling the backorder leaves what was shipped', async () => {
    const {owner, step, stock, shipped, backorder} = await shippedInPart();
    await step(backorder, 'cancel');
    expect(await stock()).toBe('16 / 0');
    expect(
      (await owner.post('/invoices', {orderId: shipped.id})).grandTotal,
    ).toBe('240.00');
  });

  test('shipping more than is on hand needs the override', async () => {
    const {owner, order, line, step, stock, variant} = await shop();
    const confirmed = await order([line(8)], ['confirm']);
    await owner.post('/stock-movements', {
      variantId: variant.id,
      qty: -5,
      note: 'Hasar',
    });
    expect((await step(confirmed, 'ship')).body.shortages).toMatchObject([
      {wanted: '8', available: '5'},
    ]);
    await step(confirmed, 'ship', {override: true});
    expect(await stock()).toBe('-3 / 0');
    await step(confirmed, 'cancel');
    expect(await stock()).toBe('5 / 0');
  });

  test('cancelling a received purchase may not take stock below 0 unasked', async () => {
    const {order, line, step, stock} = await shop({
      stockQty: 0,
      purchasePrice: 60,
    });
    const purchase = await order([line(5)], ['confirm', 'receive'], 'purchase');
    expect(purchase).toMatchObject({
      number: expect.stringMatching(/^PO-/),
      subtotal: '300.00',
    });
    await order([line(2)], ['confirm', 'ship']);
    expect((await step(purchase, 'cancel')).body.code).toBe(
      'INSUFFICIENT_STOCK',
    );
    await step(purchase, 'cancel', {override: true});
    expect(await stock()).toBe('-2 / 0');
  });
});

test("a product's movements come in order across its variants, both ways", async () => {
  const owner = await server.owner();
  const {id, variants} = await owner.addProduct({stockQty: 0});
  const [stranger] = (await owner.addProduct({sku: 'Other'})).variants;
  for (const qty of [1, 2, 3, 4, 5]) {
    for (const variant of [variants[qty % 2], stranger]) {
      await owner.post('/stock-movements', {
        variantId: variant.id,
        qty,
        note: 'Sayım',
      });
    }
  }
  const pages = async (query: string, next: string) => {
    const found: string[][] = [];
    for (
      let page = {hasMore: true, cursor: '', items: [] as any[]};
      page.hasMore;
    ) {
      page = await owner.get(
        `/stock-movements?productId=${id}&limit=2&${query}&${next}=${page.cursor}`,
      );
      found.push(page.items.map(movement => movement.qty));
    }
    return found;
  };
  expect(await pages('', 'updatedSince')).toEqual([
    ['1', '2'],
    ['3', '4'],
    ['5'],
  ]);
  expect(await pages('newestFirst=true', 'before')).toEqual([
    ['5', '4'],
    ['3', '2'],
    ['1'],
  ]);
  expect(await pages(`variantId=${variants[0].id}`, 'updatedSince')).toEqual([
    ['2', '4'],
  ]);
});
