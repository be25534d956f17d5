import {once} from 'es-toolkit';
import {strToU8, zipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import {serverForFile, type ApiUser} from './support';
import {catalogue, editedWorkbook, upload} from './support/product-files';

const server = serverForFile();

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
