import {describe, expect, test} from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import {serverForFile} from './support';
import {catalogue, editedWorkbook, upload} from './support/product-files';

const server = serverForFile();

describe('a file as people save it', () => {
  const expected = [
    'A | Çay | A |  | 1250.50 | 3',
    'B | Kupa | B |  | 7.00 | 0',
  ];
  test.each([
    'sku,name,price,stock\nA,Çay,"1,250.50",3\nB,Kupa,7,',
    'Fiyat listesi, Ocak\r\n\r\n STOK\tÜRÜN ADI \tSatis_Fiyati (TL)\tSTOK KODU\r\n3\t Çay \t₺1.250,50\tA\r\n\t\t\t\r\n\tKupa\t7 TL\tB\r\n',
    'sep=;\n;SKU;Name;Price;Stock;\n;A;Çay;1 250,50;3;\n;SKU;Name;Price;Stock;\n;B;Kupa;7;0;\n;Toplam;;1257,50;3;',
    'SKU;Name;Price;KDV (TL);Stock\nA;Çay;1250,50;250,10;3\n;Ara Toplam;1250,50;;3\nB;Kupa;7;1,40;0\n;TOPLAM;1257,50;;3\n;;;;',
    'SKU, Name, Price, Stock\rA, "Çay" , 1250.5, 3.0\rB, Kupa, 7, 0',
  ])('%j', async file => {
    const owner = await server.owner();
    expect(await upload(owner, file)).toMatchObject({errors: []});
    expect(await catalogue(owner)).toEqual(expected);
  });

  test("a workbook's own numbers, percentages and later sheets", async () => {
    const owner = await server.owner();
    const data = [
      ['Liste'],
      [],
      ['Stok Kodu', 'Ürün Adı', 'Fiyat', 'KDV', 'Barkod'],
      [125, 'Çay', 0.1 + 0.2, 0.1, 8690000000012],
      ['B', 'Kupa', 1.125, 20],
    ];
    await upload(
      owner,
      await writeXlsxFile([
        {sheet: 'Not', data: [['Okuyun']]},
        {sheet: 'Ürünler', data},
      ]).toBuffer(),
    );
    expect(await owner.list('products')).toMatchObject([
      {
        sku: '125',
        salePrice: '0.30',
        vatRate: 10,
        variants: [{barcode: '8690000000012'}],
      },
      {salePrice: '1.125', vatRate: 20},
    ]);
  });

  test('a workbook with products on several sheets is refused, not read in part', async () => {
    const sheet = (name: string) => ({
      sheet: name,
      data: [
        ['SKU', 'Name', 'Price'],
        [name, name, 5],
      ],
    });
    const file = await writeXlsxFile([sheet('Çay'), sheet('Kahve')]).toBuffer();
    expect(await upload(await server.owner(), file)).toMatchObject({
      status: 422,
      message: expect.stringContaining('(Çay, Kahve)'),
    });
  });

  test("Shopify's product type is not WooCommerce's row type, and a product may be called Total", async () => {
    const owner = await server.owner();
    await upload(
      owner,
      'Handle,Title,Type,Size,Variant SKU,Variant Price\nd,Disk,External drives,1TB,D1,5\nd,,,2TB,D2,6\nt,Total,,,T1,7',
    );
    expect(await catalogue(owner)).toEqual([
      'd | Disk | D1 | 1TB | 5.00 | 0',
      'd | Disk | D2 | 2TB | 6.00 | 0',
      't | Total | T1 |  | 7.00 | 0',
    ]);
  });

  test('a WooCommerce variation whose parent keeps the stock has none of its own', async () => {
    const owner = await server.owner();
    const file =
      'Type,SKU,Name,Stock,Regular price,Parent,Attribute 1 name,Attribute 1 value(s)\nvariable,K,Kupa,30,,,Boy,"S, M"\nvariation,K-S,Kupa - S,parent,5,K,Boy,S\nvariation,K-M,Kupa - M,4,6,K,Boy,M';
    expect(await upload(owner, file)).toMatchObject({created: 1, errors: []});
    expect(await catalogue(owner)).toEqual([
      'K | Kupa | K-M | M | 6.00 | 4',
      'K | Kupa | K-S | S | 5.00 | 0',
    ]);
  });

  test('formatting in the last cell of a sheet is not content', async () => {
    const file = await editedWorkbook(
      '</sheetData>',
      '<row r="1048576"><c r="XFD1048576" s="0"/></row>$&',
    );
    expect(await upload(await server.owner(), file)).toMatchObject({
      created: 1,
    });
  });

  test('a failed formula is an error, not an empty cell', async () => {
    const file = await editedWorkbook(
      /<c r="D2".*?<\/c>/,
      '<c r="D2" t="e"><f>NA()</f><v>#N/A</v></c>',
    );
    expect(await upload(await server.owner(), file)).toMatchObject({
      status: 422,
      errors: [{row: 2, message: expect.stringContaining('Stock "#N/A"')}],
    });
  });

  test('size and colour columns make variants, with the same SKUs every time', async () => {
    const rows = ['Keten Gömlek;S;Mavi;100;1', ';M;Mavi;110;2'];
    const [owner, other] = await Promise.all([server.owner(), server.owner()]);
    await upload(owner, ['Ürün Adı;Beden;Renk;Fiyat;Stok', ...rows].join('\n'));
    await upload(
      other,
      'Ürün Adı;Beden;Renk;Fiyat;Stok\nKupa;;;5;0\nKeten\u00a0 Gömlek;M;Mavi;110;2',
    );
    const lines = await catalogue(owner);
    expect(lines.map(line => line.split(' | ').slice(3))).toEqual([
      ['M,Mavi', '110.00', '2'],
      ['S,Mavi', '100.00', '1'],
    ]);
    expect(await owner.list('products')).toHaveLength(1);
    expect(String(await catalogue(other))).toContain(lines[0].split(' | ')[2]);
  });
});

test.each([
  [
    'SKU,Name,Price\nA,Çay,1.250',
    2,
    'Price "1.250": Could be thousands or decimals',
  ],
  ['SKU,Name,Price\nA,Çay,12,5', 2, 'more cells than the header'],
  ['SKU,Name,Price\n\nA,Çay,', 3, 'Sale price: Required'],
  ['SKU,Name,Price\nA,,5', 2, 'Name: Required'],
  ['SKU,Name,Price\nA,Çay,$5', 2, 'Must be a number'],
  ['SKU,Name,Price\nA,"Çay\nBardağı",5\n a ,Kupa,6', 3, 'already in row 2'],
  [
    'SKU,Name,Price,Barcode\nA,Çay,5,1\nB,Kupa,6,1',
    3,
    'Barcode already used by Çay',
  ],
  ['SKU,Name,Price,Barcode\nA,Çay,5,8.69E+12', 2, 'shortened this code'],
  ['SKU,Name,Price,VAT\nA,Çay,5,0.2', 2, 'Write 20 or 20%'],
  ['SKU,Name,Price,Unit\nA,Çay,5,litre', 2, 'piece, kg, m or box'],
  [
    'SKU,Name,Fiyat,KDV Dahil\nA,Çay,5,Hayır\nB,Kupa,6,Belki',
    3,
    'Write Yes or No',
  ],
  [
    'SKU,Name,Fiyat (KDV hariç),KDV Dahil\nA,Çay,5,Evet',
    2,
    'says the opposite',
  ],
  [
    'SKU,Name,Price excl. VAT,Variant price incl. VAT\nA,Çay,5,6',
    1,
    'another does not',
  ],
  ['SKU,Name,Satış Fiyatı (USD)\nA,Çay,5', 1, 'must be in TRY'],
  [
    'SKU,Name,Fiyat,Para Birimi\nA,Çay,5,Türk Lirası\nB,Kupa,6,EUR',
    3,
    'must be in TRY',
  ],
  ['SKU,Name,Price\n\nA,Çay,5\n\nB,"Kupa,6', 5, 'never closed'],
  ['SKU,Name,Price\nA\0,Çay,5', 2, 'control character'],
  ['SKU,Name,Price (USD),Price (EUR)\nA,Çay,5,6', 1, 'More than one column'],
  ['SKU,Name,Price,Barcode\nA,Çay,5,#YOK', 2, 'formula has failed'],
  ['Foo,Bar\nA,Çay', 1, 'No column is named'],
  ['', 1, 'No column is named'],
])('%j is refused at row %i: %s', async (file, row, message) => {
  const owner = await server.owner();
  expect(await upload(owner, file)).toMatchObject({
    status: 422,
    errors: [{row, message: expect.stringContaining(message)}],
  });
  expect(await catalogue(owner)).toEqual([]);
});
