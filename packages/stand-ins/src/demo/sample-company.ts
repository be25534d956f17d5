// Every name, number and address here is invented.
import type {Loose} from '@erp/client';
import {
  hasValidChecksum,
  searchKey,
  type ContactType,
  type InputOf,
  type NewProduct,
  type OptionValues,
} from '@erp/domain';
import {range} from 'es-toolkit';
import type {Sale} from '../marketplaces';

export const SIGN_IN = {email: 'demo@example.com', password: 'demo-parola'};

export const OWNER = {...SIGN_IN, displayName: 'Selin Aydın'};

export const WORKSPACE = {
  name: 'Ege Ev Tekstili (Demo)',
  taxNumber: withCheckDigit('325048761'),
  email: 'satis@example.com',
  iban: 'TR330006100519786457841326',
  currency: 'TRY',
  defaultVat: 20,
  timeZone: 'Europe/Istanbul',
};

export const E_INVOICE_PROFILE = {
  legalName: 'Ege Ev Tekstili San. ve Tic. Ltd. Şti.',
  taxOffice: 'Pamukkale',
  address: 'Akçeşme Mah. 2019 Sok. No: 14',
  district: 'Merkezefendi',
  city: 'Denizli',
  alias: 'urn:mail:defaultgb@example.com',
  eInvoiceSeries: 'EGE',
  eArchiveSeries: 'EGA',
  internetSeries: 'EGI',
};

function withCheckDigit(start: string): string {
  return range(10)
    .map(digit => `${start}${digit}`)
    .find(hasValidChecksum) as string;
}

type Firm = [name: string, city: string, district: string, termsDays: number];

function firms(
  type: ContactType,
  rows: Firm[],
  firstNumber: number,
): Array<InputOf<'createContact'>> {
  return rows.map(([name, city, district, paymentTermsDays], index) => ({
    type,
    name,
    city,
    district,
    paymentTermsDays,
    taxNumber: withCheckDigit(String(firstNumber + index * 7_301_923)),
    taxOffice: district,
    address: `Cumhuriyet Cad. No: ${12 + index * 9}`,
    email: `${searchKey(name).split(' ')[0]}@example.com`,
    phone: `0500 000 ${type === 'customer' ? 10 : 20} ${10 + index}`,
  }));
}

export const CUSTOMERS = firms(
  'customer',
  [
    ['Lavanta Çeyiz Ltd. Şti.', 'İzmir', 'Konak', 30],
    ['Mavi Koy Butik Otel', 'Muğla', 'Bodrum', 15],
    ['Şahin Züccaciye', 'Ankara', 'Çankaya', 7],
    ['Işıl Home Dekorasyon', 'İstanbul', 'Kadıköy', 30],
    ['Çınaraltı Hamamı', 'Bursa', 'Osmangazi', 0],
    ['Gökova Turizm A.Ş.', 'Antalya', 'Muratpaşa', 45],
    ['Öztürk Mefruşat', 'Konya', 'Selçuklu', 15],
    ['Papatya Yaşam Mağazası', 'Eskişehir', 'Tepebaşı', 7],
  ],
  412_305_118,
);

export const SUPPLIERS = firms(
  'supplier',
  [
    ['Menderes Dokuma San. A.Ş.', 'Denizli', 'Buldan', 30],
    ['Kütahya Toprak Atölyesi', 'Kütahya', 'Merkez', 15],
  ],
  618_220_407,
);

const GROUPS: Array<[skus: string[], category: string, brand: string]> = [
  [['HVL', 'BRN', 'PST'], 'Banyo', 'Ege'],
  [['SBN', 'SPT'], 'Banyo', 'Yöre'],
  [['NVR', 'BTN'], 'Yatak Odası', 'Ege'],
  [['MSA', 'KUPA'], 'Sofra', 'Yöre'],
];

function product(
  [name, sku, vatRate, purchasePrice, salePrice]: [
    string,
    string,
    number,
    number,
    number,
  ],
  [stockQty, reorderLevel]: [number, number],
  options: Record<string, string[]> = {},
): Loose<NewProduct> {
  const combinations = Object.entries(options).reduce<OptionValues[]>(
    (sets, [option, values]) =>
      sets.flatMap(set => values.map(value => ({...set, [option]: value}))),
    [{}],
  );
  const variants = combinations.map(values => ({
    options: values,
    sku: [
      sku,
      ...Object.values(values).map(value => searchKey(value).slice(0, 3)),
    ]
      .join('-')
      .toUpperCase(),
    stockQty,
  }));
  const [, category, brand] = GROUPS.find(([skus]) => skus.includes(sku)) ?? [];
  return {
    name,
    sku,
    category,
    brand,
    unit: 'piece',
    vatRate,
    purchasePrice,
    salePrice,
    reorderLevel,
    variants,
  };
}

const COLOURS = ['Beyaz', 'Antrasit', 'Pudra'];

/** The last three start at or below their reorder level, so that some stock is low. */
export const PRODUCTS = [
  product(['Pamuk Havlu', 'HVL', 10, 95, 189], [140, 15], {
    Renk: COLOURS,
    Ebat: ['El', 'Banyo'],
  }),
  product(['Şal Yaka Bornoz', 'BRN', 10, 520, 990], [70, 6], {
    Renk: ['Beyaz', 'Lacivert'],
    Beden: ['S', 'M', 'L'],
  }),
  product(['Buldan Peştemali', 'PST', 10, 110, 229], [160, 20], {
    Renk: ['Turkuaz', 'Hardal', 'Kiremit'],
  }),
  product(['Ranforce Nevresim Takımı', 'NVR', 10, 610, 1150], [80, 8], {
    Ebat: ['Tek Kişilik', 'Çift Kişilik'],
  }),
  product(['Keten Masa Örtüsü', 'MSA', 10, 260, 495], [90, 10]),
  product(['Seramik Kupa 330 ml', 'KUPA', 20, 70, 165], [180, 24], {
    Renk: ['Krem', 'Zeytin'],
  }),
  product(['Müslin Bebek Battaniyesi', 'BTN', 10, 180, 365], [9, 10], {
    Renk: ['Ekru', 'Mint'],
  }),
  product(['Zeytinyağlı Sabun', 'SBN', 20, 22, 55], [28, 30]),
  product(['Hasır Çamaşır Sepeti', 'SPT', 20, 240, 480], [5, 5]),
];

export const BUYERS: Array<Sale['buyer']> = [
  ['Elif Karaca', 'İzmir', 'Bornova'],
  ['Murat Yıldırım', 'İstanbul', 'Üsküdar'],
  ['Zeynep Çelik', 'Ankara', 'Etimesgut'],
  ['Burak Şimşek', 'Bursa', 'Nilüfer'],
  ['Gamze Uçar', 'Adana', 'Seyhan'],
  ['İbrahim Doğan', 'Kayseri', 'Melikgazi'],
  ['Ceren Aksoy', 'Samsun', 'Atakum'],
  ['Oğuz Erdem', 'Kocaeli', 'İzmit'],
  ['Şule Güneş', 'Trabzon', 'Ortahisar'],
].map(([name, city, district], index) => ({
  id: 60_000_100 + index,
  name,
  city,
  district,
  address: `Atatürk Mah. Gül Sok. No: ${3 + index * 4}`,
}));
