import {describe, expect, test} from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import {serverForFile, type ApiUser} from './support';

const server = serverForFile();

async function upload(user: ApiUser, file: string | Uint8Array, query = '') {
  const reply = await user.upload(
    `/imports/contacts?${query}`,
    Buffer.from(file),
  );
  return {status: reply.status, ...(await reply.json())};
}

/** "name | code | type | balance" for each contact. */
async function accounts(user: ApiUser) {
  const rows = [];
  for (const {id, name, code, type} of await user.list('contacts')) {
    const {closing} = await user.get(`/contacts/${id}/statement`);
    rows.push([name, code, type, closing].join(' | '));
  }
  return rows.sort();
}

const BOOKS = `Cari Hesap Listesi
;;;
Cari Kodu;Ünvanı;Vergi No;Vergi Dairesi;Telefon;İl;Vade;Cari Tipi;Borç;Alacak
120.01;Işık Butik;123 456 7890;Kadıköy;0532 111 22 33;İstanbul;30 gün;;2.450,50;1.200,00
120.02;Çınar Ev;;;;Bursa;Peşin;Müşteri;0,00;150,00
320.01;Ege İplik;;;;İzmir;60;Satıcı;-;8.000,00
;Toplam;;;;;;;2.450,50;9.350,00
;GENEL TOPLAM (3 kayıt) :;;;;;;;2.450,50;9.350,00
;-----
;Sayfa 1 / 1
`;
const BOOKED = [
  'Ege İplik | 320.01 | supplier | -8000.00',
  'Işık Butik | 120.01 | customer | 1250.50',
  'Çınar Ev | 120.02 | customer | -150.00',
];

test('a bookkeeper’s list comes in with its balances, once however often it is sent', async () => {
  const owner = await server.owner();
  expect(await upload(owner, BOOKS, 'dryRun=true')).toMatchObject({
    created: 3,
    errors: [],
    balances: {receivable: '1250.50', payable: '8150.00'},
  });
  expect(await accounts(owner)).toEqual([]);
  await upload(owner, BOOKS);
  const stored = await owner.list('contacts');
  expect(stored.find(({code}) => code === '120.01')).toMatchObject({
    taxNumber: '1234567890',
    taxOffice: 'Kadıköy',
    phone: '0532 111 22 33',
    city: 'İstanbul',
    paymentTermsDays: 30,
  });
  expect(await upload(owner, BOOKS)).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 3,
  });
  expect(await owner.list('contacts')).toEqual(stored);
  expect(await accounts(owner)).toEqual(BOOKED);

  const {changes} = await upload(owner, 'Cari Kodu,Bakiye\n120.01,900');
  expect(changes).toEqual([
    {
      row: 2,
      subject: 'Işık Butik',
      field: 'Opening balance',
      from: '₺1,250.50',
      to: '₺900.00',
    },
  ]);
  expect(await accounts(owner)).toContain(
    'Işık Butik | 120.01 | customer | 900.00',
  );
});

test.each([
  ['Bakiye', '1.250,50 (A)', '-1250.50'],
  ['Bakiye', '1.250,50 B', '1250.50'],
  ['Bakiye', '1.250,50 TL (Alacak)', '-1250.50'],
  ['Balance', '(1,250.50)', '-1250.50'],
  ['Balance', '1250.5-', '-1250.50'],
  ['Bakiye (TL)', '-₺1.250,50', '-1250.50'],
  ['Bakiye;B/A', '1250,5;A', '-1250.50'],
  ['Borç;Alacak;Bakiye', '100;350;250', '-250.00'],
  ['Borç;Alacak;Borç Bakiye;Alacak Bakiye', '900;100;800;', '800.00'],
])('%s as %s is %s', async (header, cells, balance) => {
  const owner = await server.owner();
  await upload(owner, `Unvan;${header}\nA;${cells}`);
  expect(await accounts(owner)).toEqual([`A |  | customer | ${balance}`]);
});

test.each([
  ['Bakiye', '1.250', 'Bakiye "1.250": Could be thousands or decimals'],
  ['Bakiye', 'çok', 'Bakiye "çok": Must be a number'],
  ['Bakiye', '-5 (B)', 'Must be a number'],
  ['Bakiye', '100 USD', 'Must be a number'],
  ['Borç', '1,2345', 'Borç "1,2345"'],
  ['Bakiye;Döviz', '100;USD', 'Amounts must be in TRY'],
  ['Borç;Alacak;Bakiye', '100;30;50', 'Is not the debit less the credit'],
  ['Vergi No', '12345', 'Vergi No "12345"'],
  ['TCKN', '1,23457E+10', 'shortened'],
  ['Vade', 'yarın', 'Vade "yarın"'],
  ['E-posta', 'yok', 'E-posta "yok"'],
])(
  '%s as %s is refused by its row, and nothing is written',
  async (header, cells, message) => {
    const owner = await server.owner();
    expect(
      await upload(owner, `Unvan;${header}\nİyi\nKötü;${cells}`),
    ).toMatchObject({
      status: 422,
      errors: [{row: 3, message: expect.stringContaining(message)}],
    });
    expect(await accounts(owner)).toEqual([]);
  },
);

test('the user can say that a file holds suppliers, with what we owe above 0', async () => {
  const owner = await server.owner();
  await upload(
    owner,
    'Name,Balance\nMill,500',
    'type=supplier&reverseBalances=true',
  );
  expect(await accounts(owner)).toEqual(['Mill |  | supplier | -500.00']);
});

test('a tax number gets back the zero that a spreadsheet dropped', async () => {
  const owner = await server.owner();
  await upload(
    owner,
    await writeXlsxFile([
      ['Unvan', 'VKN'],
      ['A', 10000009],
    ]).toBuffer(),
  );
  expect(await owner.list('contacts')).toMatchObject([
    {taxNumber: '0010000009'},
  ]);
});

describe('matching', () => {
  test('goes by code, then tax number, then name', async () => {
    const owner = await server.owner();
    await owner.addContact({name: 'Coded', code: 'Cİ-1'});
    await owner.addContact({name: 'Taxed', taxNumber: '1234567890'});
    await owner.addContact({name: 'Named  One'});
    await owner.addContact({name: 'Nobody', taxNumber: '11111111111'});
    const file = `Code,Tax number,Name
ci-1,,Taxed
,1234567890,Renamed
N1,,named one
N2,,Named One
,11111111111,Somebody
B2,1234567891,Renamed`;
    expect(await upload(owner, file)).toMatchObject({created: 3, updated: 3});
    expect(await upload(owner, file)).toMatchObject({unchanged: 6});
  });

  test('refuses a row that repeats another, fits two contacts or would make one someone else', async () => {
    const owner = await server.owner();
    await owner.addContact({name: 'Ali', phone: '1'});
    await owner.addContact({name: 'Ali', phone: '2'});
    await owner.addContact({name: 'Veli', code: 'V', taxNumber: '1234567890'});
    const {errors} = await upload(
      owner,
      'Kod,VKN,Unvan\n,,Ali\n,,Can\n,,CAN\nV,9876543210,Başka\nX,,',
    );
    expect(errors.map(({row, message}) => `${row} ${message}`)).toEqual([
      expect.stringMatching(/^2 Could be about more than one/),
      expect.stringMatching(/^4 Row 3 is about the same/),
      expect.stringMatching(/^5 The code V belongs to Veli/),
      expect.stringMatching(/^6 .*needs a name/),
    ]);
  });

  test('no two contacts have one code', async () => {
    const owner = await server.owner();
    await owner.addContact({code: 'a1'});
    const {body} = await owner.attempt('POST', '/contacts', {
      type: 'customer',
      name: 'B',
      code: 'A1',
    });
    expect(body.fields).toEqual({code: 'Deniz Market already has this code'});
  });
});

test('staff import contacts, and only an owner their balances', async () => {
  const owner = await server.owner();
  const seller = await owner.addMember('sales');
  const {errors} = await upload(
    seller,
    'Name,Balance\nA,0\nB,10',
    'skipInvalid=true',
  );
  expect(errors).toEqual([
    {row: 3, message: expect.stringContaining('Only an owner')},
  ]);
  expect(await accounts(owner)).toEqual(['A |  | customer | 0.00']);
});

test.each([
  ['csv', 'tr'],
  ['xlsx', 'en'],
])(
  'an export as %s in %s imports back unchanged, and whole elsewhere',
  async (format, language) => {
    const [owner, other] = [await server.owner(), await server.owner()];
    await upload(owner, BOOKS);
    await owner.addContact({
      type: 'both',
      name: '=1+1; "A"',
      phone: '+90 532',
      address: 'Bir\nİki',
      discountPct: 0.5,
      creditLimit: '1250',
    });
    const exported = async (query = '') => {
      const route = `/exports/contacts?format=${format}${query}`;
      const reply = await owner.fetch('GET', route, undefined, {
        'accept-language': language,
      });
      return new Uint8Array(await reply.arrayBuffer());
    };
    expect(await upload(other, await exported())).toMatchObject({created: 4});
    expect(await accounts(other)).toEqual(await accounts(owner));

    // What has happened since is no opening balance, and people of one name stay apart.
    const {id: contactId} = await owner.addContact({name: 'Ali', phone: '1'});
    await owner.addContact({name: 'Ali', phone: '2'});
    await owner.post('/account-payments', {
      contactId,
      kind: 'sales',
      amount: 50,
      method: 'cash',
    });
    expect(await upload(owner, await exported())).toMatchObject({unchanged: 6});
    expect(
      await upload(await server.owner(), await exported('&template=true')),
    ).toMatchObject({created: 2});
  },
);

describe('a supplier in a list of customers', () => {
  const MIXED = 'Cari Kodu;Unvan;Bakiye\n3201;Butik;500\n320.01;İplik;-8000';

  async function expectDebtOf8000(owner: ApiUser, contactId: string) {
    const payment = {contactId, kind: 'purchase', method: 'bank'};
    expect(
      await owner.post('/account-payments', {...payment, amount: 8100}),
    ).toMatchObject({unappliedAmount: '100.00'});
    expect(await accounts(owner)).toEqual([
      'Butik | 3201 | customer | 500.00',
      'İplik | 320.01 | supplier | 100.00',
    ]);
  }
  const supplierOf = async (owner: ApiUser) =>
    (await owner.list('contacts')).find(({name}) => name === 'İplik');

  test('is known by its account code', async () => {
    const owner = await server.owner();
    const {notes} = await upload(owner, MIXED, 'suppliersByCode=true');
    expect(notes).toMatchObject([{row: 3}]);
    await expectDebtOf8000(owner, (await supplierOf(owner)).id);
  });

  test('is owed its opening balance once its type is corrected', async () => {
    const owner = await server.owner();
    await upload(owner, MIXED);
    const {id, version: baseVersion} = await supplierOf(owner);
    await owner.patch(`/contacts/${id}`, {type: 'supplier', baseVersion});
    await expectDebtOf8000(owner, id);
  });

  test('is owed it too when a second file corrects the type', async () => {
    const owner = await server.owner();
    await upload(owner, MIXED);
    await upload(owner, 'Cari Kodu;Tür;Bakiye\n320.01;Satıcı;-8000');
    await expectDebtOf8000(owner, (await supplierOf(owner)).id);
  });
});
