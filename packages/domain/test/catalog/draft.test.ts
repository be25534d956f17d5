import {expect, test} from 'vitest';
import {
  addValues,
  adjustmentOutcome,
  checkDraftCodes,
  codeKey,
  draftCopyOf,
  draftInput,
  draftOf,
  editRow,
  editRows,
  effectsOfSaving,
  moveOption,
  moveValue,
  newValuesFault,
  removeOption,
  removeValue,
  renameOption,
  restoreChoices,
  rowChecker,
  skuOf,
  splitValues,
  suggestProductSku,
  TOO_MANY_COMBINATIONS,
  variantEdit,
  withSuggestedSkus,
} from '../../src';
import {keysOf, labelsOf, openShop, variantOf, withOptions} from './shop';

const numbers = count => Array.from({length: count}, (_, at) => String(at));
const stocked = options =>
  editRows(withOptions(options), undefined, {stockQty: '5'});

test.each([
  ['S, M, L', ['S', 'M', 'L']],
  ['S,M,L,', ['S', 'M', 'L']],
  ['36,38,40', ['36', '38', '40']],
  ['36,38', ['36', '38']],
  ['38,5', ['38,5']],
  ['38,5, 39; 0,75 L', ['38,5', '39', '0,75 L']],
  ['Açık Mavi\r\nSiyah\tBej', ['Açık Mavi', 'Siyah', 'Bej']],
])('%j holds the values %j', (text, values) => {
  expect(splitValues(text)).toEqual(values);
});

test('suggested SKUs are ASCII, and differ where the folded values do not', () => {
  const draft = withOptions({Renk: ['Açık Yeşil', 'Acik Yesil', '红', 'IŞIK']});
  expect(withSuggestedSkus(draft, 'göm 01').rows.map(skuOf)).toEqual([
    'GOM-01-ACIKYESIL',
    'GOM-01-ACIKYESIL-2',
    'GOM-01-3',
    'GOM-01-ISIK',
  ]);
  expect(suggestProductSku('Keten Gömlek')).toBe('KET-GOM');
  expect(suggestProductSku('Çay', new Set(['cay']))).toBe('CAY-2');
});

test('2,000 rows whose values all shorten alike still get a SKU each', () => {
  const alike = count => numbers(count).map(at => `Kartela numarası ${at}`);
  const draft = withOptions({Renk: alike(50), Desen: alike(40)});
  const base = 'K-KARTELANUMAR-KARTELANUMAR';
  const taken = new Set([codeKey(`${base}-3`)]);
  const skus = withSuggestedSkus(draft, 'K', taken).rows.map(skuOf);
  expect(skus.slice(0, 3)).toEqual([base, `${base}-2`, `${base}-4`]);
  expect(new Set(skus).size).toBe(2000);
});

test('a suggested SKU gives way to another product, and a typed one is reported', async () => {
  const shop = openShop();
  const other = await shop.save(draftOf(), {sku: 'gm-s'});
  const sizes = withOptions({Beden: ['S', 'M']});
  const suggested = await checkDraftCodes(shop.records, sizes, 'GM');
  expect(suggested.draft.rows.map(skuOf)).toEqual(['GM-S-2', 'GM-M']);
  expect(suggested.clashes).toEqual([]);

  const typed = editRow(sizes, 1, {sku: 'GM-S'});
  expect(
    (await checkDraftCodes(shop.records, typed, 'GM')).clashes,
  ).toMatchObject([{kind: 'sku', productId: other.id, row: {sku: 'GM-S'}}]);
});

test("a product without options keeps its one variant on the product's SKU", async () => {
  const shop = openShop();
  const mug = await shop.save(draftOf(), {sku: 'Kupa-1'});
  const renamed = await shop.save(draftOf(mug), {sku: 'KUPA-2'});
  expect(renamed.variants).toMatchObject([
    {id: mug.variants[0].id, sku: 'KUPA-2'},
  ]);
});

test('a price or stock is set for one value, and a stored variant takes no stock', async () => {
  const stored = await openShop().save(withOptions({B: ['S'], R: ['a', 'b']}));
  let draft = draftOf(stored);
  draft = addValues(draft, draft.options[0].key, ['M']);
  draft = editRows(draft, keysOf(draft, 'b')[1], {
    salePrice: '9',
    stockQty: '3',
  });
  expect(draft.rows.map(row => `${row.salePrice}|${row.stockQty}`)).toEqual([
    '|',
    '9|',
    '|',
    '9|3',
  ]);
});

test('reordering changes the order and nothing else', async () => {
  const shop = openShop();
  let draft = draftOf(await shop.save(stocked({B: ['M', 'S'], R: ['a', 'b']})));
  draft = moveValue(draft, ...keysOf(draft, 'S'), -1);
  draft = moveOption(draft, draft.options[1].key, -1);
  expect(labelsOf(draft)).toEqual(['a / S', 'a / M', 'b / S', 'b / M']);
  expect(
    Object.values(await effectsOfSaving(shop.records, draft)).flat(),
  ).toEqual([]);
  expect((await shop.save(draft)).options).toEqual([
    {name: 'R', values: ['a', 'b']},
    {name: 'B', values: ['S', 'M']},
  ]);
});

test('a dropped variant with stock is archived, and returns with its combination', async () => {
  const shop = openShop();
  const first = await shop.save(
    editRow(withOptions({B: ['S', 'M', 'L']}), 2, {stockQty: '4'}),
  );
  let draft = editRow(draftOf(first), 1, {on: false});
  draft = removeValue(draft, ...keysOf(draft, 'L'));
  expect(await effectsOfSaving(shop.records, draft)).toMatchObject({
    archived: [{label: 'L'}],
    deleted: ['M'],
  });

  draft = draftOf(await shop.save(draft));
  draft = addValues(draft, draft.options[0].key, ['l']);
  expect((await effectsOfSaving(shop.records, draft)).restored).toEqual(['l']);
  expect(variantOf(await shop.save(draft), 'l')).toMatchObject({
    id: first.variants[2].id,
    sku: 'GM-L',
    stockQty: '4',
    archived: false,
  });
});

test('an archived variant is restored among options that changed since', async () => {
  const shop = openShop();
  const first = await shop.save(stocked({Size: ['S', 'M']}));
  let draft = draftOf(await shop.save(editRow(draftOf(first), 1, {on: false})));
  draft = renameOption(draft, draft.options[0].key, 'Beden');
  const product = await shop.save(withOptions({Renk: ['Siyah']}, draft));

  const archived = product.variants.at(-1);
  expect(restoreChoices(product, archived).options[0].values).toEqual([
    'S',
    'M',
  ]);
  const options = {Beden: 'M', Renk: 'Siyah'};
  const restored = await shop.run(
    'updateProduct',
    variantEdit(product, archived.id, {options}),
  );
  expect(variantOf(restored, 'M / Siyah').stockQty).toBe('5');
});

test("taking back a new option's value or the option itself loses no variant", async () => {
  const stored = await openShop().save(stocked({B: ['S', 'M']}));
  const untouched = draftInput(draftOf(stored));
  let draft = withOptions({R: ['Siyh', 'Siyah']}, draftOf(stored));
  expect(draftInput(removeOption(draft, draft.options[1].key))).toEqual(
    untouched,
  );
  draft = removeValue(draft, ...keysOf(draft, 'Siyh'));
  expect(draft.rows.map(row => row.saved.id)).toEqual(
    stored.variants.map(variant => variant.id),
  );
  expect(draftInput(removeValue(draft, ...keysOf(draft, 'Siyah')))).toEqual(
    untouched,
  );
});

test('a new option leaves the missing combinations missing', async () => {
  const sparse = editRow(withOptions({B: ['S', 'M'], R: ['a', 'b']}), 3, {
    on: false,
  });
  const stored = await openShop().save(sparse);
  const draft = withOptions({Kol: ['Uzun', 'Kısa']}, draftOf(stored));
  expect(labelsOf({...draft, rows: draft.rows.filter(row => !row.on)})).toEqual(
    ['M / b / Uzun', 'M / b / Kısa'],
  );
});

test('variants that an API client left uneven or sparse survive a save', async () => {
  const shop = openShop();
  const sets = [
    [{}, {A: '1'}, {A: '1', B: '2'}],
    numbers(30).map(n => ({A: n, B: n, C: n})),
  ];
  for (const [at, set] of sets.entries()) {
    const product = await shop.run('createProduct', {
      name: 'Düzensiz',
      sku: `P${at}`,
      unit: 'piece',
      salePrice: 1,
      variants: set.map((options, n) => ({options, sku: `P${at}-${n}`})),
    });
    const shape = ({variants}) =>
      variants.map(v => JSON.stringify([v.id, v.sku, v.options])).sort();
    expect(shape(await shop.save(draftOf(product)))).toEqual(shape(product));
  }
});

test('a copy has the options and prices, and none of the codes or stock', async () => {
  const draft = editRow(stocked({B: ['S']}), 0, {barcode: '1', salePrice: '7'});
  const copy = draftCopyOf(await openShop().save(draft));
  expect(draftInput(withSuggestedSkus(copy, 'YENI')).variants).toEqual([
    {
      options: {B: 'S'},
      sku: 'YENI-S',
      barcode: null,
      salePrice: '7.00',
      stockQty: null,
    },
  ]);
});

test('too many combinations are refused before any is made', () => {
  const draft = withOptions({A: numbers(100), B: ['x']});
  expect(newValuesFault(draft, draft.options[1].key, numbers(100))).toBe(
    TOO_MANY_COMBINATIONS,
  );
});

test('a bad figure is named, unless its row is off', () => {
  const [row] = editRow(draftOf(), 0, {salePrice: 'x', stockQty: '-1'}).rows;
  expect(rowChecker()(row)).toMatchObject({
    salePrice: {en: 'Must be a number'},
    stockQty: {en: 'Must be 0 or more'},
  });
  expect(rowChecker()({...row, on: false})).toEqual({});
});

test.each([
  ['add', '2.5', '2.5', '7.5', false, false],
  ['remove', '4', '-4', '1', false, true],
  ['remove', '6', '-6', '-1', true, true],
  ['count', '2', '-3', '2', false, false],
  ['count', '5', '0', '5', false, false],
])(
  '%s %s of 5 with 2 reserved',
  (kind: any, figure, qty, onHand, over, short) => {
    const variant: any = {stockQty: '5', reservedQty: '2'};
    expect(adjustmentOutcome(variant, kind, figure)).toMatchObject({
      qty,
      after: {onHand},
      exceedsStock: over,
      leavesOrdersShort: short,
    });
  },
);
