import {describe, expect, test} from 'vitest';
import {
  draftOf,
  editRow,
  effectsOfSaving,
  giveExisting,
  renameValue,
  VALUE_EXISTS,
  valueNameFault,
} from '../../src';
import {figures, keysOf, openShop, rowAt, variantOf, withOptions} from './shop';

const edited = (draft, edits) =>
  Object.entries<object>(edits).reduce(
    (next, [label, edit]) => editRow(next, rowAt(next, label), edit),
    draft,
  );

describe('field case 7: renaming a value', () => {
  async function shirtWithTypo() {
    const shop = openShop();
    const {id, variants} = await shop.save(
      edited(withOptions({Renk: ['Lacivrt', 'Beyaz'], Beden: ['S', 'M']}), {
        'Lacivrt / S': {stockQty: '5', barcode: '0869001'},
        'Lacivrt / M': {stockQty: '7'},
        'Beyaz / M': {on: false},
      }),
      {name: 'Keten Gömlek'},
    );
    const order = await shop.order([{variantId: variants[0].id, qty: 2}]);
    await shop.run('confirmOrder', {id: order.id});
    return {shop, order, variants, before: await shop.product(id)};
  }

  test('keeps ids, codes, stock and history, and the open order ships', async () => {
    const {shop, order, before} = await shirtWithTypo();
    const ids = before.variants.map(variant => variant.id);
    const history = await shop.records.find('movements', 'variantId', ids);
    const draft = draftOf(before);
    const after = await shop.save(
      renameValue(draft, ...keysOf(draft, 'Lacivrt'), 'Lacivert'),
    );

    const identity = ({options, ...rest}) => rest;
    expect(after.variants.map(identity)).toEqual(before.variants.map(identity));
    expect(figures(variantOf(after, 'Lacivert / S'))).toBe('5 / 2 / 3');
    expect(await shop.records.find('movements', 'variantId', ids)).toEqual(
      history,
    );
    await shop.run('shipOrder', {id: order.id});
    expect(
      figures(variantOf(await shop.product(after.id), 'Lacivert / S')),
    ).toBe('3 / 0 / 3');
  });

  test('leaves an issued invoice its wording', async () => {
    const {shop, order, before} = await shirtWithTypo();
    await shop.run('shipOrder', {id: order.id});
    const invoice = await shop.run('createInvoice', {
      orderId: order.id,
      issue: true,
    });
    const draft = draftOf(await shop.product(before.id));
    await shop.save(
      renameValue(draft, ...keysOf(draft, 'Lacivrt'), 'Lacivert'),
    );
    const [stored] = await shop.records.get('invoices', [invoice.id]);
    expect(JSON.stringify(stored.lines)).toContain('Lacivrt / S');
  });

  test('refuses a name that another value has', async () => {
    const {shop, before} = await shirtWithTypo();
    const draft = draftOf(before);
    expect(valueNameFault(draft, ...keysOf(draft, 'Lacivrt'), ' BEYAZ')).toBe(
      VALUE_EXISTS,
    );
    await expect(
      shop.run('updateProduct', {
        id: before.id,
        baseVersion: before.version,
        variants: before.variants.map(({id, sku, options}) => ({
          id,
          sku,
          options: {...options, Renk: 'Beyaz'},
        })),
      }),
    ).rejects.toThrow('same options');
  });
});

test('field case 8: adding an option keeps the variants that were there', async () => {
  const shop = openShop();
  const {id, variants} = await shop.save(
    edited(withOptions({Beden: ['S', 'M', 'L']}), {
      S: {stockQty: '4', barcode: '111'},
      M: {stockQty: '6'},
      L: {stockQty: '5'},
    }),
    {name: 'Basic Tişört', sku: 'BT'},
  );
  const order = await shop.order([{variantId: variants[1].id, qty: 2}]);
  await shop.run('confirmOrder', {id: order.id});

  const coloured = withOptions(
    {Renk: ['Beyaz', 'Siyah']},
    draftOf(await shop.product(id)),
  );
  const draft = giveExisting(coloured, ...keysOf(coloured, 'Siyah'));
  expect(await effectsOfSaving(shop.records, draft)).toEqual({
    added: ['S / Beyaz', 'M / Beyaz', 'L / Beyaz'],
    renamed: ['S', 'M', 'L'].map(from => ({from, to: `${from} / Siyah`})),
    restored: [],
    archived: [],
    deleted: [],
  });

  const after = await shop.save(draft);
  expect(after.variants).toHaveLength(6);
  for (const {id: variantId, sku, barcode, options} of variants) {
    expect(variantOf(after, `${options.Beden} / Siyah`)).toMatchObject({
      id: variantId,
      sku,
      barcode,
    });
    expect(variantOf(after, `${options.Beden} / Beyaz`).stockQty).toBe('0');
  }
  expect(figures(after.variants)).toBe('15 / 2 / 13');
});

describe('field case 9: the codes of an archived product', () => {
  const belt = {name: 'Deri Kemer', sku: 'KMR-01'};
  const withBarcode = editRow(draftOf(), 0, {barcode: '8690000000012'});

  test('stay taken', async () => {
    const shop = openShop();
    const {id, variants} = await shop.save(withBarcode, belt);
    await shop.order([{variantId: variants[0].id, qty: 1}]);
    expect(await shop.run('deleteProduct', {id})).toEqual({
      outcome: 'archived',
    });

    await expect(shop.save(draftOf(), {sku: 'KMR-01'})).rejects.toThrow(
      'SKU already used',
    );
    await expect(
      shop.save(edited(withOptions({Boy: ['90']}), {90: {sku: ' kmr-01 '}})),
    ).rejects.toThrow('SKU already used');
    await expect(shop.save(withBarcode)).rejects.toThrow(
      'Barcode already used by Deri Kemer',
    );
  });

  test('are free once an unreferenced product is really deleted', async () => {
    const shop = openShop();
    const {id} = await shop.save(withBarcode, belt);
    expect(await shop.run('deleteProduct', {id})).toEqual({outcome: 'deleted'});
    expect((await shop.save(withBarcode, belt)).sku).toBe('KMR-01');
  });
});

test('field case 10: a price of zero is a price, and an empty one stays empty', async () => {
  const shop = openShop();
  const soap = await shop.save(
    edited(withOptions({Boy: ['Normal', 'Büyük', 'Numune']}), {
      Büyük: {salePrice: '120'},
      Numune: {salePrice: '0'},
    }),
    {name: 'Lavanta Sabunu', salePrice: 80},
  );
  const oneOfEach = soap.variants.map(({id}) => ({variantId: id, qty: 1}));
  const first = await shop.order(oneOfEach);
  expect(first.lines.map(line => line.unitPrice)).toEqual([
    '80.00',
    '120.00',
    '0.00',
  ]);

  const raised = await shop.save(draftOf(soap), {salePrice: 90});
  expect(raised.variants.map(variant => variant.salePrice)).toEqual([
    null,
    '120.00',
    '0.00',
  ]);
  const [stored] = await shop.records.get('orders', [first.id]);
  expect(stored.grandTotal).toBe('240.00');
  expect((await shop.order(oneOfEach)).grandTotal).toBe('252.00');
});
