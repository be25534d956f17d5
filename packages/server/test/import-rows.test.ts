import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {serverForFile} from './support';

const server = serverForFile();

async function shop(...files: string[]) {
  const owner = await server.owner();
  async function upload(file, query = '') {
    const reply = await owner.upload(
      `/imports/products?${query}`,
      Buffer.from(file),
    );
    return {status: reply.status, ...(await reply.json())};
  }
  for (const file of files)
    expect(await upload(file)).toMatchObject({errors: []});
  const exported = async format =>
    Buffer.from(
      await (
        await owner.fetch('GET', `/exports/products?format=${format}`)
      ).arrayBuffer(),
    );
  return {owner, upload, exported, products: () => owner.list('products')};
}

const said = (row, text) => ({row, message: expect.stringContaining(text)});
const listed = ({changes}) =>
  changes.map(
    each =>
      `${each.row} ${each.subject}, ${each.field}: ${each.from} > ${each.to}`,
  );

const MUG = 'Name,SKU,Price,Barcode\nMug,1001,10,036000291452';
const SHIRT =
  'Name,Product SKU,SKU,Size,Colour,Price,Stock\nShirt,SH,SH-M,M,Red,100,5\nShirt,SH,SH-L,L,Red,130,5';
const TWO_SHIRTS =
  'Name,Product SKU,SKU,Size,Price\nShirt,A,A-S,S,5\nShirt,B,B-S,S,5';

describe('a row that cannot be meant is named, and skipping it changes nothing', () => {
  const mug = 'another product: Mug (1001)';
  test.each([
    [
      MUG,
      'Name,SKU,Size,Price\nTrousers,1001,30,500\nTrousers,1002,32,500',
      [said(2, mug), said(3, 'with row 2')],
    ],
    [
      MUG,
      'Name,SKU,Size,Price\nTrousers,1000,30,500\n,1001,32,500',
      [said(2, 'with row 3'), said(3, mug)],
    ],
    [MUG, 'Name,Product SKU,SKU,Price\nTrousers,TR,1001,500', [said(2, mug)]],
    [
      MUG,
      'Name,Product SKU,SKU,Size,Price\nTrousers,1001,T30,30,500',
      [said(2, mug)],
    ],
    [MUG, 'Name,SKU,Price,Barcode\nTrousers,1001,500,869', [said(2, mug)]],
    [
      SHIRT,
      'Name,SKU,Price\nTrousers,SH-M,500',
      [said(2, 'another product: Shirt (SH)')],
    ],
    [
      TWO_SHIRTS,
      'Product SKU,SKU,Price\nA,B-S,7',
      [said(2, 'another product: Shirt (B)')],
    ],
    [MUG, 'Name,Price\n MUG ,12', [said(2, 'this name exists: Mug (1001)')]],
    [
      SHIRT,
      'Name,SKU,Size,Colour,Price\nShirt,SH-S,S,Red,100',
      [said(2, 'this name exists')],
    ],
    [
      TWO_SHIRTS,
      'Name,SKU,Size,Price\nShirt,A-S,S,5\nShirt,A-M,M,5\nShirt,B-S,S,5',
      [said(3, 'more than one product: Shirt (A), Shirt (B)')],
    ],
    [SHIRT, 'Product SKU,SKU,Size\nSH,SH-S,S', [said(2, 'each have a Colour')]],
    [
      SHIRT,
      'Name,Product SKU,Size,Price\nShirt,SH,M,90',
      [said(2, 'each have a Colour')],
    ],
    [SHIRT, 'SKU,Material\nSH-M,Linen', [said(2, 'such as SH-L')]],
    [MUG, 'SKU;Caption;Amount\n;Cap;45', [said(2, 'Check the columns')]],
    [MUG, 'SKU;Caption\n;Cap', [said(2, 'Check the columns')]],
    [
      MUG,
      'Product Title;Product Handle;Variant Sku;Variant Price EUR\nCap;cap;;45',
      [said(2, 'Sale price: Required')],
    ],
    [MUG, 'Name,SKU,Size,Price\nCap,C,#N/A,5', [said(2, 'formula has failed')]],
    [
      MUG,
      'Name,SKU,Option 1 name,Option 1 value,Price\nCap,C,__proto__,x,5',
      [said(2, 'cannot be named')],
    ],
  ])('%#', async (stored, file, errors) => {
    const {upload, products} = await shop(stored);
    const before = await products();
    expect(await upload(file)).toMatchObject({status: 422, errors});
    expect(await upload(file, 'skipInvalid=true')).toMatchObject({
      created: 0,
      updated: 0,
      errors,
    });
    expect(await products()).toEqual(before);
  });
});

test('a row among new products of its kind is no rename, and a row by itself is', async () => {
  const {upload} = await shop(MUG);
  expect(
    await upload('Name,SKU,Price\nTrousers 30,1001,500\nTrousers 32,1002,500'),
  ).toMatchObject({errors: [said(2, 'Mug (1001)')]});
  expect(await upload('Name,SKU,Price\nCap,C,5\nCap,,6')).toMatchObject({
    errors: [said(3, 'Row 2')],
  });
  expect(
    listed(await upload('Name,SKU,Price,Barcode\nKupa,1001,12,0036000291452')),
  ).toEqual(['2 Mug, Name: Mug > Kupa', '2 Mug, Sale price: ₺10.00 > ₺12.00']);
});

test("a price column may name the workspace's own currency", async () => {
  const {owner, upload, products} = await shop();
  const [{id, version}] = await owner.list('workspaces');
  await owner.patch(`/workspaces/${id}`, {
    currency: 'EUR',
    baseVersion: version,
  });
  await upload(
    'Product Title;Product Handle;Variant Sku;Variant Price EUR;Variant Price USD\nCap;cap;;45;50',
  );
  expect(await products()).toMatchObject([
    {name: 'Cap', sku: 'cap', salePrice: '45.00'},
  ]);
});

test.each(['Size', 'SIZE', 'Beden'])(
  'a file with %s and no colour leaves the options alone',
  async header => {
    const {upload, products} = await shop(SHIRT);
    expect(listed(await upload(`SKU,${header},Price\nSH-M,m,110`))).toEqual([
      '2 Shirt (M / Red), Variant price: ₺100.00 > ₺110.00',
    ]);
    expect((await products())[0].variants[0].options).toEqual({
      Size: 'M',
      Colour: 'Red',
    });
  },
);

test('an edit of an export is applied and listed, or its row is named', async () => {
  const {upload, exported} = await shop(SHIRT);
  const table = String(await exported('csv'))
    .trim()
    .split('\r\n')
    .map(row => row.split(','));
  const edited = (row, column, text) =>
    upload(
      table.with(row, table[row].with(column, text)).join('\n'),
      'dryRun=true&skipInvalid=true&setStock=true',
    );
  expect(await edited(2, table[0].indexOf('Sale price'), '150')).toMatchObject({
    errors: [said(3, 'Variant price')],
  });
  for (const row of [1, 2]) {
    // An option's name says nothing without a value.
    for (const header of table[0].filter(each => each !== 'Option 3 name')) {
      const {changes, errors, notes} = await edited(
        row,
        table[0].indexOf(header),
        '7',
      );
      expect(
        [...changes, ...errors, ...notes].map(each => each.row),
        header,
      ).toContain(row + 1);
    }
  }
});

test('rows of archived records say so', async () => {
  const {owner, upload, products} = await shop(SHIRT);
  const [{id, variants}] = await products();
  await owner.patch(`/products/${id}`, {
    baseVersion: 1,
    variants: [{id: variants[0].id, sku: 'SH-M'}],
    archived: true,
  });
  expect(
    await upload('SKU,Price\nSH-M,110\nSH-L,140', 'skipInvalid=true'),
  ).toMatchObject({
    updated: 1,
    notes: [said(2, 'archived, and stays hidden')],
    errors: [said(3, 'SH-L is archived')],
  });
});

test('the preview lists each change, and the import does those or nothing', async () => {
  const {upload, products} = await shop(SHIRT);
  const file =
    'Name,SKU,Size,Colour,Barcode,VAT,Stock\nShirt,SH-M,M,Ruby,1,10,3\nShirt,SH-S,S,Red,,10,2';
  const preview = await upload(file, 'dryRun=true&setStock=true');
  expect(listed(preview)).toEqual([
    '2 Shirt, VAT rate: 20% > 10%',
    '2 Shirt (M / Red), Options: Size: M, Colour: Red > Size: M, Colour: Ruby',
    '2 Shirt (M / Red), Barcode: null > 1',
    '2 Shirt (M / Red), Stock: 5 > 3',
    '3 Shirt, New variant: null > S / Red · SH-S · ₺100.00',
  ]);
  const agreed = `setStock=true&fingerprint=${preview.fingerprint}`;
  await upload('SKU,Stock\nSH-M,4', 'setStock=true');
  expect(await upload(file, agreed)).toMatchObject({
    status: 409,
    code: 'PREVIEW_OUTDATED',
  });
  expect(await products()).toMatchObject([{vatRate: 20}]);
  await upload('SKU,Stock\nSH-M,5', 'setStock=true');
  expect(await upload(file, agreed)).toEqual(preview);
});

test('every row is named, or the catalogue then says what it says', async () => {
  const cell = (...texts) => fc.constantFrom(...texts);
  const row = fc.tuple(
    cell('Shirt', 'Mug', 'Cap', ''),
    cell('', '', 'SH', 'CP'),
    cell('SH-M', 'SH-L', '1001', 'X', 'Y'),
    cell('', 'M', 'L', 'S'),
    cell('', 'Red', 'Blue'),
    cell('', '100', '130', '7'),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(row, {minLength: 1, maxLength: 4}), {minLength: 8}),
      async files => {
        const {upload, products} = await shop(SHIRT, MUG);
        for (const rows of files) {
          const {errors} = await upload(
            ['Name,Product SKU,SKU,Size,Colour,Price', ...rows].join('\n'),
            'skipInvalid=true',
          );
          const items = (await products()).flatMap(({salePrice, variants}) =>
            variants.map(each => ({
              ...each.options,
              sku: each.sku,
              price: String(Number(each.salePrice ?? salePrice)),
            })),
          );
          rows.forEach(([, , sku, Size, Colour, price], at) => {
            const filled = Object.entries({sku, Size, Colour, price}).filter(
              ([, text]) => text,
            );
            if (!errors.some(error => error.row === at + 2))
              expect(items).toContainEqual(
                expect.objectContaining(Object.fromEntries(filled)),
              );
          });
        }
      },
    ),
    {seed: 2027, numRuns: 12},
  );
});

test('names that every object has are plain text', async () => {
  const names = ['constructor', 'toString', 'hasOwnProperty'];
  const rows = names.map(name => `${name},${name},${name},${name},__proto__,5`);
  const {upload, exported, products} = await shop(
    ['Name,SKU,Barcode,Option 1 name,Option 1 value,Price', ...rows].join('\n'),
  );
  expect((await products()).map(each => each.options)).toEqual(
    names.map(name => [{name, values: ['__proto__']}]),
  );
  for (const format of ['csv', 'xlsx'])
    expect(await upload(await exported(format))).toMatchObject({
      unchanged: 3,
      errors: [],
      notes: [],
    });
});
