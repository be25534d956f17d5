import {once} from 'es-toolkit';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import {serverForFile, type ApiUser} from './support';

const server = serverForFile();

async function upload(user: ApiUser, file: string | Uint8Array, query = '') {
  const reply = await user.upload(
    `/imports/products?${query}`,
    Buffer.from(file),
  );
  return {status: reply.status, ...(await reply.json())};
}

/** "product SKU | name | variant SKU | options | price | stock" for each variant. */
async function catalogue(user: ApiUser) {
  return (await user.list('products'))
    .flatMap(product =>
      product.variants.map(variant =>
        [
          product.sku,
          product.name,
          variant.sku,
          Object.values(variant.options),
          variant.salePrice ?? product.salePrice,
          variant.stockQty,
        ].join(' | '),
      ),
    )
    .sort();
}

/** A workbook of one product, with a part of its sheet's XML replaced. */
async function editedWorkbook(part: string | RegExp, replacement: string) {
  const parts = unzipSync(
    await writeXlsxFile([
      ['SKU', 'Name', 'Price', 'Stock'],
      ['A', 'Çay', 5, 3],
    ]).toBuffer(),
  );
  const sheet = 'xl/worksheets/sheet1.xml';
  parts[sheet] = strToU8(strFromU8(parts[sheet]!).replace(part, replacement));
  return zipSync(parts);
}

describe('field case 17: comma prices', () => {
  const text =
    'SKU;Ürün Adı;Satış Fiyatı;Stok\n00125;Şeker Kasesi;1.249,90;3\n00126;"Zeytinyağı; 0,5 L";89,5;12\n00127;Çay Kaşığı;abc;4\n';
  const turkishBytes = {Ş: 0xde, ş: 0xfe, ı: 0xfd, ğ: 0xf0};
  const windows = Uint8Array.from(
    text,
    letter => turkishBytes[letter] ?? letter.charCodeAt(0),
  );

  test.each([
    ['UTF-8 with a byte-order mark', `\ufeff${text}`, ''],
    ['Windows Turkish', windows, 'encoding=windows-1254'],
  ])('in %s', async (_name, file, query) => {
    const owner = await server.owner();
    const errors = [{row: 4, message: 'Satış Fiyatı "abc": Must be a number'}];
    expect(await upload(owner, file, query)).toMatchObject({
      status: 422,
      errors,
    });
    expect(
      await upload(owner, file, `${query}&skipInvalid=true&dryRun=true`),
    ).toMatchObject({created: 2, errors});
    expect(await catalogue(owner)).toEqual([]);
    expect(
      await upload(owner, file, `${query}&skipInvalid=true`),
    ).toMatchObject({created: 2, updated: 0});
    expect(await catalogue(owner)).toEqual([
      '00125 | Şeker Kasesi | 00125 |  | 1249.90 | 3',
      '00126 | Zeytinyağı; 0,5 L | 00126 |  | 89.50 | 12',
    ]);
  });

  test('the encoding is never guessed', async () => {
    expect(await upload(await server.owner(), windows)).toMatchObject({
      status: 422,
      message: expect.stringContaining('not UTF-8'),
    });
  });
});

test.each([
  ['csv', 'en'],
  ['csv', 'tr'],
  ['xlsx', 'en'],
  ['xlsx', 'tr'],
])(
  'field case 18: the %s export in %s imports back unchanged',
  async (format, language) => {
    const [owner, newcomer] = await Promise.all([
      server.owner(),
      server.owner(),
    ]);
    const names = [
      'Raf, 12" "Meşe"',
      '=1+1',
      "'=quoted",
      '@SUM(A1); -2',
      'Toplam',
      'İki\nsatır',
      '<b>&amp;</b>',
      "'90s",
    ];
    for (let n = 0; n < 20; n++) {
      await owner.addProduct({
        name: names[n] ?? `Ürün ${n}`,
        sku: `00${n}`,
        salePrice: '33.61',
        unit: ['kg', 'box'][n % 2],
        vatRate: [0.5, 8.5, 0, 20][n % 4],
        purchasePrice: n % 2 ? '1.125' : null,
        variants: ['S', 'M', '+1'].map((size, at) => ({
          options: {Beden: size, Renk: 'Gri'},
          sku: `-${n}${size}`,
          barcode: `0${n}0${at}`,
          salePrice: [null, '33.61', 0][at],
          stockQty: n === 0 ? '1.125' : 5,
        })),
      });
    }
    const content = async (user: ApiUser) =>
      JSON.stringify(
        (await user.list('products')).sort((a, b) =>
          a.sku.localeCompare(b.sku),
        ),
        (key, value) =>
          /^(id|workspaceId|productId|createdAt|updatedAt)$/.test(key)
            ? undefined
            : value,
        1,
      );
    const before = await content(owner);
    const reply = await owner.fetch(
      'GET',
      `/exports/products?format=${format}`,
      undefined,
      {'accept-language': language},
    );
    const file = Buffer.from(await reply.arrayBuffer());
    if (format === 'csv')
      expect(String(file)).not.toMatch(
        language === 'en' ? /(^|,)"?[=+@-]/m : /(^|;)"?[=+@-]/m,
      );

    expect(await upload(owner, file, 'setStock=true')).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 20,
    });
    expect(await upload(newcomer, file)).toMatchObject({created: 20});
    expect(await upload(newcomer, file)).toMatchObject({created: 0});
    expect(await content(owner)).toBe(before);
    expect(await content(newcomer)).toBe(before);
    expect(await owner.list('stock-movements')).toHaveLength(60);
  },
);

test.each(['csv', 'xlsx'])('the %s template imports as it is', async format => {
  const owner = await server.owner();
  const reply = await owner.fetch(
    'GET',
    `/exports/products?template=true&format=${format}`,
  );
  expect(
    await upload(owner, Buffer.from(await reply.arrayBuffer())),
  ).toMatchObject({created: 2, errors: []});
});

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

test('the user settles the decimal mark and the columns', async () => {
  const owner = await server.owner();
  await upload(
    owner,
    'Foo;Bar;Baz\nA;Çay;1.250',
    'columns=sku,name,salePrice&decimalMark=,',
  );
  expect(await catalogue(owner)).toEqual(['A | Çay | A |  | 1250.00 | 0']);
});

test('a list of some variants changes only those, and sets stock only when asked', async () => {
  const owner = await server.owner();
  await owner.addProduct();
  const file = 'SKU,Name,Price,Stock\nts-m,T-shirt M,120,4';
  expect(await upload(owner, file)).toMatchObject({created: 0, updated: 1});
  expect(await catalogue(owner)).toEqual([
    'TS | T-shirt | TS-M | M | 120.00 | 10',
    'TS | T-shirt | TS-S | S | 100.00 | 10',
  ]);
  expect(
    (await upload(await owner.addMember('sales'), file, 'setStock=true'))
      .status,
  ).toBe(403);
  await upload(owner, file, 'setStock=true');
  expect((await owner.list('stock-movements')).at(-1)).toMatchObject({
    qty: '-6',
    balance: '4',
    reason: 'adjustment',
  });
});

describe('past the limits', () => {
  const workbook = once(() =>
    zipSync(
      {'xl/worksheets/sheet1.xml': new Uint8Array(201 * 1024 * 1024)},
      {level: 1},
    ),
  );
  const withRow = (row: string) => editedWorkbook('</sheetData>', `${row}$&`);
  const understated = () => {
    const file = Buffer.from(workbook());
    file.writeUInt32LE(1000, file.lastIndexOf('PK\x01\x02') + 24);
    return file;
  };

  test.each([
    [
      'too many rows',
      () => `SKU,Name,Price\n${'A,B,1\n'.repeat(100_001)}`,
      413,
      '100,000 rows',
    ],
    ['one endless row', () => ','.repeat(2_000_000), 413, '500 columns'],
    [
      'a workbook with a stray cell far from its table',
      () => withRow('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
      413,
      'column XFD and row 1,048,576',
    ],
    [
      'a workbook with a row that no spreadsheet has',
      () => withRow('<row r="99999999999"></row>'),
      413,
      '100,000 rows',
    ],
    ['a workbook that unpacks too far', workbook, 413, 'more than 200 MB'],
    [
      'a workbook that understates its size',
      understated,
      422,
      'not a readable XLSX',
    ],
    [
      'another kind of archive',
      () => zipSync({'a.txt': strToU8('a')}),
      422,
      'not a readable XLSX',
    ],
    [
      'an unclosed quote',
      () => 'SKU,Name,Price\nA,"Çay,5\nB,Kupa,6',
      422,
      'Row 2',
    ],
  ])('%s is refused with the cause', async (_name, make, status, cause) => {
    expect(await upload(await server.owner(), await make())).toMatchObject({
      status,
      message: expect.stringContaining(cause),
    });
  });
});
