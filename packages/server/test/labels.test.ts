import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {serverForFile, type ApiUser} from './support';
import {scanned} from './support/scanned';

const server = serverForFile();

async function print(api: ApiUser, variants, fields = {}, language = 'en') {
  const lines = variants.map(({id, copies}) => ({variantId: id, copies}));
  const reply = await api.fetch(
    'POST',
    '/labels',
    {lines, ...fields},
    {'accept-language': language},
  );
  if (!reply.ok) throw new Error((await reply.json()).message);
  const pdf = Buffer.from(await reply.arrayBuffer());
  const pages = execFileSync('pdftotext', ['-raw', '-', '-'], {input: pdf})
    .toString()
    .split('\f')
    .slice(0, -1)
    .map(page => page.replace(/\s+/g, ' ').trim());
  return {pdf, pages};
}

// The sheets' own measures: first label's corner, size, distance between columns, columns and rows.
test.each([
  ['a4-65', 4.7, 10.7, 38.1, 21.2, 40.6, 5, 13],
  ['a4-40', 0, 0, 52.5, 29.7, 52.5, 4, 10],
  ['a4-24', 0, 0.5, 70, 37, 70, 3, 8],
  ['a4-21', 7.2, 15.1, 63.5, 38.1, 66, 3, 7],
  ['roll-40x20', 0, 0, 40, 20, 0, 1, 1],
  ['roll-50x30', 0, 0, 50, 30, 0, 1, 1],
  ['roll-60x40', 0, 0, 60, 40, 0, 1, 1],
])(
  'on %s, the labels in the corners and on the next page scan as their variants',
  async (paper, left, top, width, height, pitch, columns, rows) => {
    const api = await server.owner();
    const perPage = columns * rows;
    const product = await api.addProduct({
      name: 'Çok uzun adlı, yakası düğmeli, yazlık keten gömlek '.repeat(3),
      variants: range(perPage + 1).map(at => ({
        options: {Size: `${at}`},
        sku: `G-${at}`,
      })),
    });
    await api.post('/barcodes', {
      variantIds: product.variants.map(({id}) => id),
    });
    const {variants} = await api.get(`/products/${product.id}`);
    const {pdf, pages} = await print(api, variants, {paper});

    expect(pages).toHaveLength(2);
    for (const at of new Set([
      0,
      columns - 1,
      perPage - columns,
      perPage - 1,
      perPage,
    ])) {
      const place = at % perPage;
      const label = [
        left + (place % columns) * pitch,
        top + Math.floor(place / columns) * height,
        width,
        height,
      ];
      expect(await scanned(pdf, at < perPage ? 1 : 2, label)).toEqual([
        `EAN13 ${variants[at].barcode}`,
      ]);
    }
  },
);

test.each(['roll-40x20', 'a4-65'])(
  'any code that a variant has scans back from %s',
  async paper => {
    const api = await server.owner();
    const cases = [
      [{barcode: '8690504000014'}, 'Code128 8690504000014'],
      [{barcode: '4006381333931'}, 'EAN13 4006381333931'],
      [{barcode: '96385074'}, 'EAN8 96385074'],
      [{barcode: '036000291452'}, 'EAN13 0036000291452'],
      [{barcode: '036000291453'}, 'Code128 036000291453'],
      [{sku: 'TS-M'}, 'Code128 TS-M'],
      [{sku: 'KET-GOM-XXL-ACIKMAVI'}, 'QRCode KET-GOM-XXL-ACIKMAVI'],
      [{sku: 'IŞIK-1'}, 'QRCode IŞIK-1'],
    ] as const;
    const {variants} = await api.addProduct({
      variants: cases.map(([codes], at) => ({
        options: {Size: `${at}`},
        sku: `V${at}`,
        ...codes,
      })),
    });
    for (const [at, [, read]] of cases.entries()) {
      const {pdf} = await print(api, [variants[at]], {paper});
      expect(await scanned(pdf, 1, [0, 0, 50, 40])).toEqual([read]);
    }
  },
);

test('a label has the name, the options and the price that a shopper pays', async () => {
  const api = await server.owner();
  const add = async (sku, options, fields) =>
    (await api.addProduct({sku, variants: [{sku, options}], ...fields}))
      .variants[0];
  const variants = [
    await add(
      'A',
      {Renk: 'Açık Mavi', Beden: 'M'},
      {name: 'Gömlek', salePrice: '1083.25'},
    ),
    await add(
      'B',
      {},
      {
        name: 'Şal <b>',
        salePrice: '399.90',
        vatRate: 10,
        pricesIncludeVat: true,
      },
    ),
    await add(
      'C',
      {},
      {name: '绿茶', salePrice: '200', vatRate: 1, unit: 'kg'},
    ),
  ];
  const {pages} = await print(api, variants, {paper: 'roll-50x30'}, 'tr');
  expect(pages).toEqual([
    'Gömlek Açık Mavi / M A ₺1.299,90',
    'Şal <b> B ₺399,90',
    '绿茶 C ₺202,00/kg',
  ]);
});

test.each(['قميص', 'เสื้อ', 'சட்டை', '셔츠'])(
  'the smallest label has room for %s',
  async name => {
    const api = await server.owner();
    const {variants} = await api.addProduct({name});
    const {pages} = await print(api, [variants[0]], {paper: 'roll-40x20'});
    expect(pages).toEqual([expect.stringContaining(name[0])]);
  },
);

test('a partly used sheet starts where it is told to, and a run that cannot be is refused', async () => {
  const api = await server.owner();
  const [small, medium] = (await api.addProduct()).variants;
  const {pdf, pages} = await print(
    api,
    [
      {...small, copies: 3},
      {...medium, copies: 0},
    ],
    {paper: 'a4-24', startAt: 24},
  );
  expect(pages.map(page => page.match(/TS-./g))).toEqual([
    ['TS-S'],
    ['TS-S', 'TS-S'],
  ]);
  expect(await scanned(pdf, 1, [140, 259.5, 70, 37])).toEqual(['Code128 TS-S']);

  await expect(print(api, [small], {startAt: 66})).rejects.toThrow(
    /Start at label.*65/,
  );
  await expect(print(api, [])).rejects.toThrow('1 to 5000 labels');
  await expect(print(api, [{...small, copies: 5000}, medium])).rejects.toThrow(
    '1 to 5000 labels',
  );
  await expect(print(api, [small, {id: randomUUID()}])).rejects.toThrow(
    /Line 2.*does not exist/,
  );
});
