// What an import of products says of a row that it cannot take as it is.
import {inEveryLanguage, type Wording} from '../../core';
import {MOST_VARIANTS, type Product} from '../product';
import {PRODUCT_COLUMNS, type ProductField} from './columns';

const MOST_NAMED = 3;

const named = (products: Product[]): string =>
  products
    .slice(0, MOST_NAMED)
    .map(({name, sku}) => `${name} (${sku})`)
    .join(', ');

export const aboutField = (name: ProductField, fault: Wording): Wording =>
  inEveryLanguage(
    language => `${PRODUCT_COLUMNS.nameOf(name)[language]}: ${fault[language]}`,
  );

export const rowMessages = {
  ofOtherProduct: (sku: string, owner: Product) => ({
    en: `The SKU ${sku} belongs to another product: ${named([owner])}. Give this row a SKU of its own. To rename that product, edit an export of it`,
    tr: `${sku} stok kodu başka bir ürüne ait: ${named([owner])}. Bu satıra ayrı bir stok kodu verin. O ürünün adını değiştirmek için dışa aktarıp düzenleyin`,
  }),
  ofSeveral: (owners: Product[]) => ({
    en: `Could belong to more than one product: ${named(owners)}. Give its Product SKU`,
    tr: `Birden çok ürüne ait olabilir: ${named(owners)}. Ana Ürün Kodunu yazın`,
  }),
  doublesName: (namesakes: Product[]) => ({
    en: `A product of this name exists: ${named(namesakes)}. Give its code as the Product SKU to change it, or a new code to add another`,
    tr: `Bu adda bir ürün var: ${named(namesakes)}. Onu değiştirmek için Ana Ürün Kodu olarak kodunu, yenisini eklemek için yeni bir kod yazın`,
  }),
  doublesRow: (row: number) => ({
    en: `Row ${row} has a product of the same name. Give this row a Product SKU`,
    tr: `${row}. satırda aynı adda bir ürün var. Bu satıra Ana Ürün Kodu yazın`,
  }),
  leftOutWith: (row: number) => ({
    en: `Left out with row ${row}, which is the same product`,
    tr: `Aynı ürüne ait ${row}. satırla birlikte atlanır`,
  }),
  sameAs: (row: number) => ({
    en: `The same variant is already in row ${row}`,
    tr: `Aynı varyant ${row}. satırda da var`,
  }),
  sameProductAs: (row: number) => ({
    en: `The same product is already in row ${row}`,
    tr: `Aynı ürün ${row}. satırda da var`,
  }),
  differsFrom: (row: number) => ({
    en: `Differs from row ${row}, which is the same product`,
    tr: `Aynı ürüne ait ${row}. satırdakinden farklı`,
  }),
  tooManyVariants: {
    en: `A product has at most ${MOST_VARIANTS} variants`,
    tr: `Bir ürünün en fazla ${MOST_VARIANTS} varyantı olabilir`,
  },
  noVariantRows: {
    en: 'This product has no variant rows that can be imported',
    tr: 'Bu ürünün içe aktarılabilecek varyant satırı yok',
  },
  archivedVariant: (sku: string) => ({
    en: `The variant ${sku} is archived. Restore it first, or remove the row`,
    tr: `${sku} varyantı arşivde. Önce arşivden çıkarın ya da satırı silin`,
  }),
  lacksOption: (name: string) => ({
    en: `The product's variants each have a ${name}, and this row gives none`,
    tr: `Ürünün her varyantında ${name} var, bu satırda ise yok`,
  }),
  optionOfSome: (name: string, sku: string) => ({
    en: `The product has no option ${name}. To add it, give it to every existing variant, such as ${sku}`,
    tr: `Üründe ${name} seçeneği yok. Eklemek için ${sku} dahil mevcut her varyanta bir değer verin`,
  }),
  idlePrice: {
    en: "Has no effect beside the row's Variant price. Change the Variant price, or the Sale price in every row of the product",
    tr: 'Satırdaki Varyant Fiyatı geçerli olduğu için etkisi yok. Varyant Fiyatını ya da ürünün bütün satırlarındaki Satış Fiyatını değiştirin',
  },
  archivedProduct: {
    en: 'The product is archived, and stays hidden until you restore it',
    tr: 'Ürün arşivde; arşivden çıkarana kadar gizli kalır',
  },
  productKeeps: (value: string) => ({
    en: `Not taken from this row. The product has "${value}"`,
    tr: `Bu satırdan alınmaz. Üründeki değer: "${value}"`,
  }),
  takenFrom: (row: number) => ({
    en: `A product has only one, which is taken from row ${row}`,
    tr: `Bir üründe tek değer olur; ${row}. satırdaki alınır`,
  }),
  onlyOfVariants: {
    en: "Not taken from a product's own row. Give it in the rows of its variants",
    tr: 'Ürünün kendi satırından alınmaz. Varyantlarının satırlarına yazın',
  },
} satisfies Record<string, Wording | ((...facts: never[]) => Wording)>;
