import {toAmount, type OptionValues, type ReportedListing} from '@erp/domain';
import * as yup from 'yup';
import type {Caller} from './http';
import {items, money, percent, readable, text} from './reading';

const PAGE_SIZE = 100;
/** Beyond these, only the token leads on. */
const NUMBERED_PAGES = 100;
const MOST_PAGES = 5000;

const pageSchema = yup.object({
  content: items().notRequired(),
  totalPages: yup.number().nullable(),
  nextPageToken: yup.string().nullable(),
});
const attributes = yup
  .array(yup.object({attributeName: text(), attributeValue: text()}))
  .nullable();
const entrySchema = yup.object({
  productMainId: text(),
  title: text(),
  attributes,
  variants: items(),
});
const variantSchema = yup.object({
  barcode: text().required(),
  stockCode: text(),
  vatRate: percent().notRequired(),
  archived: yup.boolean().nullable(),
  attributes,
  stock: yup.object({quantity: money().integer().notRequired()}).nullable(),
  price: yup.object({salePrice: money().notRequired()}).nullable(),
});

function optionsOf(given: yup.InferType<typeof attributes>): OptionValues {
  return Object.fromEntries(
    (given ?? []).flatMap(({attributeName: name, attributeValue: value}) =>
      name && value ? [[name, value]] : [],
    ),
  );
}

/** An entry is one colour of a product, and its variants are the sizes. */
function listingsOf(
  entry: yup.InferType<typeof entrySchema>,
): ReportedListing[] {
  const colour = optionsOf(
    entry.attributes?.filter(({attributeName}) => attributeName === 'Renk'),
  );
  return readable(variantSchema, entry.variants)
    .filter(variant => !variant.archived)
    .map(variant => ({
      key: variant.barcode,
      barcode: variant.barcode,
      sku: variant.stockCode,
      offer: {
        name: entry.title ?? variant.barcode,
        family: entry.productMainId,
        options: {...colour, ...optionsOf(variant.attributes)},
        price: variant.price?.salePrice
          ? toAmount(variant.price.salePrice)
          : null,
        vatRate: variant.vatRate ?? null,
        qty: variant.stock?.quantity ?? null,
      },
    }));
}

export async function readTrendyolListings(
  caller: Caller,
  url: string,
): Promise<ReportedListing[]> {
  const listings: ReportedListing[] = [];
  let nextPageToken: string | undefined;
  for (let page = 0; page < MOST_PAGES; page++) {
    const place = page < NUMBERED_PAGES ? {page} : {nextPageToken};
    const {body} = await caller.call(url, pageSchema, {
      query: {size: PAGE_SIZE, ...place},
    });
    listings.push(...readable(entrySchema, body.content).flatMap(listingsOf));
    nextPageToken = body.nextPageToken ?? undefined;
    const hasMore =
      page + 1 < NUMBERED_PAGES
        ? page + 1 < (body.totalPages ?? Infinity)
        : nextPageToken;
    if (!hasMore || !body.content?.length) {
      return listings;
    }
  }
  throw caller.failure('unreadable', 'nextPageToken');
}
