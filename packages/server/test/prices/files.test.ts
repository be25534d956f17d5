import {describe, expect, test} from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import {serverForFile} from '../support';
import {dealerOn, upload} from './shop';

const server = serverForFile();
const importProducts = (owner, file, query = '') =>
  upload(owner, `/imports/products?${query}`, file);

async function exported(owner, route: string, language = 'en') {
  const reply = await owner.fetch('GET', route, undefined, {
    'accept-language': language,
  });
  return Buffer.from(await reply.arrayBuffer());
}

describe("the products' import", () => {
  test.each([
    ['Fiyat (KDV dahil)', '399,90', '399.90', true],
    ['KDV DAHİL SATIŞ FİYATI', '399,90', '399.90', true],
    ["KDV'li Fiyat", '399,90', '399.90', true],
    ['Price incl. VAT', '399,90', '399.90', true],
    ['Price (VAT included)', '399,90', '399.90', true],
    ['KDV Dahil', '399,90', '399.90', true],
    ['Fiyat;KDV Dahil', '399,90;Evet', '399.90', true],
    ['Fiyat;KDV Dahil mi?', '399,90;Hayır', '399.90', false],
    ['Fiyat (KDV dahil değil)', '399,90', '399.90', false],
    ['KDV Hariç Fiyat', '399,90', '399.90', false],
    ['Fiyat', '399,90', '399.90', false],
    ['Satış Fiyatı (KDV Dahil);Fiyat', '120;100', '100.00', false],
    ['Fiyat;KDV Dahil', '100;120', '100.00', false],
  ])(
    'reads "%s" of %s as %s, with VAT: %s',
    async (header, cells, salePrice, pricesIncludeVat) => {
      const owner = await server.owner();
      expect(
        await importProducts(owner, `SKU;Ad;${header}\nA;Çay;${cells}`),
      ).toMatchObject({created: 1, errors: []});
      expect(await owner.list('products')).toMatchObject([
        {salePrice, pricesIncludeVat},
      ]);
    },
  );

  test.each([
    '8.690.000.000.012',
    '8,690,000,000,012.00',
    '8 690 000 000 012',
    '8690000000012.0',
  ])('reads the barcode %s without its number format', async barcode => {
    const owner = await server.owner();
    await importProducts(owner, `SKU;Ad;Fiyat;Barkod\nA;Çay;5;${barcode}`);
    expect(await owner.list('products')).toMatchObject([
      {variants: [{barcode: '8690000000012'}]},
    ]);
  });

  test('takes the VAT out of a purchase price, by the rate of the row or else the default', async () => {
    const owner = await server.owner();
    await importProducts(
      owner,
      'SKU,Ad,Fiyat,Alış Fiyatı (KDV Dahil),KDV\nA,Çay,200,110,10\nB,Kupa,200,100,',
    );
    expect(await owner.list('products')).toMatchObject([
      {purchasePrice: '100.00', pricesIncludeVat: false},
      {purchasePrice: '83.3333'},
    ]);
  });

  test("a file that does not say gives new products the asked kind, and leaves the others' alone", async () => {
    const owner = await server.owner();
    await importProducts(owner, 'SKU,Name,Price\nA,Tea,5');
    await importProducts(
      owner,
      'SKU,Name,Price\nA,Tea,6\nB,Mug,7',
      'pricesIncludeVat=true',
    );
    await importProducts(owner, 'SKU,Name,Price\nB,Mug,8');
    expect(await owner.list('products')).toMatchObject([
      {salePrice: '6.00', pricesIncludeVat: false},
      {salePrice: '8.00', pricesIncludeVat: true},
    ]);
  });

  test('a product changes its kind only if every price is replaced; a single price is converted', async () => {
    const owner = await server.owner();
    await owner.addProduct();
    const one = 'SKU,Fiyat (KDV Dahil)\nTS-S,180';
    expect((await importProducts(owner, one)).notes).toEqual([
      {row: 2, message: expect.stringContaining('VAT was taken out')},
    ]);
    expect(await owner.list('products')).toMatchObject([
      {
        salePrice: '100.00',
        pricesIncludeVat: false,
        variants: [{salePrice: '150.00'}, {salePrice: null}],
      },
    ]);
    expect(await importProducts(owner, one)).toMatchObject({unchanged: 1});

    const {changes} = await importProducts(owner, `${one}\nTS-M,100`);
    expect(changes).toContainEqual(
      expect.objectContaining({field: 'VAT included', from: 'No', to: 'Yes'}),
    );
    expect(await owner.list('products')).toMatchObject([
      {
        salePrice: '180.00',
        pricesIncludeVat: true,
        variants: [{salePrice: null}, {salePrice: '100.00'}],
      },
    ]);
  });

  test.each(['en', 'tr'])(
    'an export in %s carries both kinds to another workspace',
    async language => {
      const [owner, other] = [await server.owner(), await server.owner()];
      await owner.addProduct({name: 'A', sku: 'A', pricesIncludeVat: true});
      await owner.addProduct({name: 'B', sku: 'B'});
      const file = await exported(owner, '/exports/products', language);
      expect(await importProducts(owner, file)).toMatchObject({unchanged: 2});
      await importProducts(other, file, 'pricesIncludeVat=true');
      expect(await other.list('products')).toMatchObject([
        {pricesIncludeVat: true},
        {pricesIncludeVat: false},
      ]);
    },
  );

  test.each([
    ['upload template', 'Stok Kodu', 'Renk', 'Kategori'],
    ['product list', 'Tedarikçi Stok Kodu', 'Ürün Rengi', 'Kategori İsmi'],
  ])(
    "Trendyol's %s needs no answers, and a second time changes nothing",
    async (_, sku, colour, category) => {
      const owner = await server.owner();
      const row = (barcode, model, name, price, stock, code, ...options) => [
        barcode,
        model,
        'Mavi Ada',
        'Gömlek',
        'TRY',
        name,
        '<p>Pamuklu</p>',
        599.9,
        price,
        stock,
        code,
        10,
        1,
        ...options,
      ];
      const file = await writeXlsxFile([
        [
          'Barkod',
          'Model Kodu',
          'Marka',
          category,
          'Para Birimi',
          'Ürün Adı',
          'Ürün Açıklaması',
          'Piyasa Satış Fiyatı (KDV Dahil)',
          "Trendyol'da Satılacak Fiyat (KDV Dahil)",
          'Ürün Stok Adedi',
          sku,
          'KDV Oranı',
          'Desi',
          colour,
          'Beden',
          'Boyut/Ebat',
        ],
        row('8680001', 'GM', 'Keten Gömlek', 399.9, 4, 'GM-S', 'Mavi', 'S'),
        row('8680002', 'GM', 'Keten Gömlek', 429.9, 0, null, 'Mavi', 'XL'),
        row('8680003', 'HV', 'Havlu', 99.9, 7, 'HV', 'Beyaz', null, '50 x 90'),
        row('8680004', 'HV', 'Havlu', 99.9, 2, 'HV', 'Gri', null, '50 x 90'),
      ]).toBuffer();
      expect(await importProducts(owner, file)).toMatchObject({
        status: 200,
        created: 2,
        errors: [],
        notes: [],
        needsDecimalMark: false,
      });
      const [shirt, towel] = await owner.list('products');
      expect(shirt).toMatchObject({
        sku: 'GM',
        salePrice: '399.90',
        pricesIncludeVat: true,
        vatRate: 10,
        variants: [
          {
            sku: 'GM-S',
            barcode: '8680001',
            salePrice: null,
            stockQty: '4',
            options: {[colour]: 'Mavi', Beden: 'S'},
          },
          {barcode: '8680002', salePrice: '429.90', stockQty: '0'},
        ],
      });
      expect(towel.variants).toMatchObject([
        {sku: '8680003', stockQty: '7'},
        {sku: '8680004', stockQty: '2'},
      ]);
      expect(await importProducts(owner, file)).toMatchObject({
        created: 0,
        updated: 0,
        unchanged: 2,
      });
      const sale = await owner.addOrder({
        contactId: (await owner.addContact()).id,
        pricesIncludeVat: true,
        lines: [{variantId: shirt.variants[0].id, qty: 1}],
      });
      expect(sale).toMatchObject({
        subtotal: '363.55',
        vatTotal: '36.35',
        grandTotal: '399.90',
      });
    },
  );
});

describe("a price list's file", () => {
  async function scene(list = {}) {
    const shop = await dealerOn(server, {list});
    const mug = await shop.owner.addProduct({
      name: '=Mug',
      sku: 'MG',
      variants: [{options: {}, sku: 'MG', barcode: '0012345678905'}],
    });
    const send = (file, query = '') =>
      upload(shop.owner, `/imports/price-lists/${shop.list.id}?${query}`, file);
    return {...shop, mug, send};
  }

  test('prices products and variants by SKU or barcode, after a preview of old beside new', async () => {
    const {owner, list, productId, variant, mug, send, setPrices, prices} =
      await scene();
    await setPrices({price: 90});
    const file =
      'Bayi listesi\n\nStok Kodu;Barkod;Bayi Fiyatı\nts;;1.080,50\nTS-S;;0\nTS-M;;\n;012345678905;12,5';
    const preview = await send(file, 'dryRun=true');
    expect(preview).toMatchObject({
      created: 2,
      updated: 1,
      unchanged: 1,
      changes: [{row: 4, subject: 'T-shirt', from: '₺90.00', to: '₺1,080.50'}],
    });
    expect(await prices()).toEqual(['90.00']);
    await send(file, `fingerprint=${preview.fingerprint}`);
    expect(
      (await owner.get(`/price-lists/${list.id}/prices`)).items,
    ).toMatchObject([
      {productId, variantId: null, price: '1080.50'},
      {variantId: variant.id, price: '0.00'},
      {productId: mug.id, variantId: null, price: '12.50'},
    ]);
  });

  test("converts prices of the other kind to the list's", async () => {
    const {send, prices} = await scene({pricesIncludeVat: true});
    await send('SKU,Price\nTS,50');
    expect((await send('SKU,Fiyat (KDV Hariç)\nMG,50')).noteCount).toBe(1);
    expect(await prices()).toEqual(['50.00', '60.00']);
  });

  test.each([
    ['SKU,Price\nTS,5\nXX,6', 3, 'No product has the code XX'],
    ['SKU,Price\nTS,5\nts,6', 3, 'Row 2 gives the same item another price'],
    ['SKU,Price\nTS,5\nMG,-6', 3, 'Must be 0 or more'],
    ['SKU,Price (USD)\nTS,5', 1, 'must be in TRY'],
    ['SKU,Name\nTS,T-shirt', 1, 'No column is named "Price"'],
    ['Name,Price\nT-shirt,5', 1, 'No column is named "SKU"'],
  ])('%j is refused whole, at row %i', async (file, row, message) => {
    const {send, prices} = await scene();
    expect(await send(file)).toMatchObject({
      status: 422,
      errors: [{row, message: expect.stringContaining(message)}],
    });
    expect(await prices()).toEqual([]);
  });

  test.each([
    ['format=csv', 'tr', 4],
    ['format=xlsx', 'en', 4],
    ['format=xlsx&all=true', 'tr', 5],
  ])(
    'exported with %s in %s, it imports back unchanged and fills another list alike',
    async (query, language, rows) => {
      const {owner, list, variant, mug, send, setPrices} = await scene({
        pricesIncludeVat: true,
      });
      await setPrices(
        {price: '1.125'},
        {variantId: variant.id, price: 0},
        {productId: mug.id, price: '1234.5'},
        {productId: mug.id, variantId: mug.variants[0].id, price: 7},
      );
      const file = await exported(
        owner,
        `/exports/price-lists/${list.id}?${query}`,
        language,
      );
      expect(await send(file)).toMatchObject({
        created: 0,
        updated: 0,
        unchanged: rows,
        errors: [],
      });

      const copy = await owner.post('/price-lists', {
        name: 'Copy',
        pricesIncludeVat: true,
      });
      await upload(owner, `/imports/price-lists/${copy.id}`, file);
      const asText = async ({id}) =>
        String(await exported(owner, `/exports/price-lists/${id}`));
      expect(await asText(copy)).toBe(await asText(list));
    },
  );
});
