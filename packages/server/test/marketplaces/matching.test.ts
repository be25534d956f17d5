import {describe, expect, test} from 'vitest';
import {openShop} from './shop';

describe('lines', () => {
  test('match by SKU first, then by barcode', async () => {
    const {owner, trendyol, connect, orders, small} = await openShop();
    const mug = await owner.addProduct({
      sku: 'KUPA',
      variants: [{options: {}, sku: 'KUPA', barcode: '0869'}],
    });
    trendyol.sell({
      lines: [
        {sku: 'TS-S', barcode: '0869'},
        {sku: 'other', barcode: '0869'},
      ],
    });
    await (await connect(trendyol)).sync();
    expect((await orders())[0].lines.map(line => line.variantId)).toEqual([
      small.id,
      mug.variants[0].id,
    ]);
  });

  test('an unmatched one holds up shipping until it is mapped, and the choice is remembered', async () => {
    const {owner, trendyol, connect, orders, stock, medium} = await openShop();
    const {sync} = await connect(trendyol);
    const unknown = {sku: 'TY-77', name: 'Basic Tişört M', qty: 2};
    trendyol.sell({
      lines: [{sku: 'TS-S'}, unknown],
      placedAt: Date.now() - 1000,
    });
    const dispatched = trendyol.sell({lines: [unknown]});
    await sync();
    trendyol.setStatus(dispatched, 'Shipped');
    await sync();
    const [order] = await orders();
    expect(order).toMatchObject({needsMapping: true, grandTotal: '360.00'});
    expect(order.lines[1]).toMatchObject({
      variantId: null,
      description: 'Basic Tişört M',
    });
    expect(await stock()).toBe('10 / 1');
    expect(
      (await owner.attempt('POST', `/orders/${order.id}/ship`, {})).body.code,
    ).toBe('WRONG_STATE');

    const choice = {lineId: order.lines[1].id, variantId: medium.id};
    const viewer = await owner.addMember('viewer');
    expect(
      (await viewer.attempt('POST', `/orders/${order.id}/map`, choice)).status,
    ).toBe(403);
    await (
      await owner.addMember('purchasing')
    ).post(`/orders/${order.id}/map`, choice);
    trendyol.sell({lines: [unknown]});
    await sync();
    expect(
      (await orders()).map(each => [each.status, each.needsMapping]),
    ).toEqual([
      ['confirmed', false],
      ['shipped', false],
      ['confirmed', false],
    ]);
    expect(await stock(medium)).toBe('8 / 4');
  });

  test('a wrong choice can be corrected, and a product added later is found by the next sync', async () => {
    const {owner, hepsiburada, connect, orders, stock, small, medium} =
      await openShop();
    const {sync} = await connect(hepsiburada);
    hepsiburada.sell({lines: [{sku: 'X', qty: 2}, {sku: 'NEW-S'}]});
    await sync();
    const [{id, lines}] = await orders();
    for (const variant of [small, medium]) {
      await owner.post(`/orders/${id}/map`, {
        lineId: lines[0].id,
        variantId: variant.id,
      });
    }
    expect([await stock(), await stock(medium)]).toEqual(['10 / 0', '10 / 2']);
    await owner.addProduct({sku: 'NEW'});
    await sync();
    expect((await orders())[0].needsMapping).toBe(false);
  });
});

describe('buyers', () => {
  const lines = [{sku: 'TS-S'}];

  test('placeholder numbers, masked names and a shared e-mail address join nobody', async () => {
    const {owner, trendyol, hepsiburada, connect} = await openShop();
    await owner.addContact({
      name: 'Nihai Tüketici',
      taxNumber: '11111111111',
      email: 'musteri@example.com',
    });
    trendyol.sell({lines, buyer: {id: 1, name: 'Ali Bir'}});
    trendyol.sell({lines, buyer: {id: 1, name: 'Ali Bir'}});
    trendyol.sell({
      lines,
      orderNumber: '77',
      buyer: {id: 2, name: '***', identityNumber: '***'},
    });
    hepsiburada.sell({
      lines,
      buyer: {id: 1, name: 'Can Üç', identityNumber: '99999999999'},
    });
    hepsiburada.sell({
      lines,
      buyer: {id: 2, name: 'Ece Dört', identityNumber: '99999999999'},
    });
    await (await connect(trendyol)).sync();
    await (await connect(hepsiburada)).sync();
    const contacts = (await owner.list('contacts')).map(
      ({name, taxNumber}) => `${name} ${taxNumber}`,
    );
    expect(contacts.sort()).toEqual([
      'Ali Bir null',
      'Can Üç null',
      'Ece Dört null',
      'Nihai Tüketici 11111111111',
      'Trendyol 77 null',
    ]);
  });

  test('a real tax number finds the company, which is not the person who ordered for it', async () => {
    const {owner, trendyol, hepsiburada, connect, orders} = await openShop();
    const firm = await owner.addContact({
      type: 'supplier',
      name: 'Ege AŞ',
      taxNumber: '1234567890',
      city: 'Manisa',
    });
    const company = {
      name: 'EGE ANONİM ŞİRKETİ',
      taxNumber: '1234567890',
      taxOffice: 'Bornova',
    };
    trendyol.sell({lines, placedAt: Date.now() - 1000});
    trendyol.sell({lines, buyer: {company}});
    hepsiburada.sell({lines, buyer: {company}});
    await (await connect(trendyol)).sync();
    await (await connect(hepsiburada)).sync();
    expect((await orders()).map(order => order.contactId === firm.id)).toEqual([
      false,
      true,
      true,
    ]);
    expect(await owner.get(`/contacts/${firm.id}`)).toMatchObject({
      name: 'Ege AŞ',
      type: 'both',
      city: 'Manisa',
      taxOffice: 'Bornova',
    });
  });
});

test('an imported customer’s debt does not fall on a shopper of the same name', async () => {
  const {owner, trendyol, connect, orders} = await openShop();
  trendyol.sell({lines: [{sku: 'TS-S'}], buyer: {name: 'Ali Kaya'}});
  await (await connect(trendyol)).sync();
  const imported = async file =>
    (await owner.upload('/imports/contacts', Buffer.from(file))).json();
  const exported = await owner.fetch('GET', '/exports/contacts');
  expect(await imported(await exported.arrayBuffer())).toMatchObject({
    unchanged: 1,
  });
  for (const created of [1, 0]) {
    expect(await imported('Unvan,Bakiye\nAli Kaya,500')).toMatchObject({
      created,
      updated: 0,
    });
  }
  const [{contactId}] = await orders();
  expect((await owner.get(`/contacts/${contactId}/statement`)).closing).toBe(
    '0.00',
  );
});
