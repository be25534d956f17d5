import {toAmount, type ReportedListing} from '@erp/domain';
import {
  chunk,
  delay,
  groupBy,
  isPlainObject,
  lowerFirst,
  mapKeys,
  upperFirst,
} from 'es-toolkit';
import * as yup from 'yup';
import {tolerating} from './failures';
import type {Caller, Patience} from './http';
import {items, money, readable, text} from './reading';

const PAGE_SIZE = 100;
const MOST_PAGES = 5000;
const SKUS_PER_QUESTION = 50;
/** Of the usual five seconds. The catalogue host may allow no more than 180 calls a minute. */
const SHARE_OF_PAUSE = 0.07;

const listingsSchema = yup.object({
  listings: items(),
  totalCount: yup.number().required(),
});
const listingSchema = yup
  .object({
    hepsiburadaSku: text().required(),
    merchantSku: text(),
    price: money().notRequired(),
    availableStock: money().integer().notRequired(),
    isFulfilledByHB: yup.boolean().nullable(),
  })
  // Its fields have also been seen capitalised.
  .transform(body =>
    isPlainObject(body)
      ? mapKeys(body, (_, name) => lowerFirst(String(name)))
      : body,
  );
const productsSchema = yup.object({
  success: yup.boolean(),
  message: text(),
  data: items().notRequired(),
  totalPages: yup.number().nullable(),
});
const productSchema = yup.object({
  hbSku: text().required(),
  merchantSku: text(),
  barcode: text(),
  productName: text(),
  tax: text(),
  variantGroupId: text(),
  variantTypeAttributes: yup.mixed().nullable(),
});
const optionSchema = yup.object({
  name: text().required(),
  value: text().required(),
});
type Product = yup.InferType<typeof productSchema>;

function toListing(
  listing: yup.InferType<typeof listingSchema>,
  rows: Product[] = [],
): ReportedListing {
  const product =
    rows.find(row => row.merchantSku === listing.merchantSku) ?? rows[0];
  const vatRate = parseFloat(product?.tax ?? '');
  return {
    key: listing.hepsiburadaSku,
    sku: listing.merchantSku,
    barcode: product?.barcode ?? null,
    isStockedElsewhere: listing.isFulfilledByHB ?? false,
    offer: {
      name:
        product?.productName ?? listing.merchantSku ?? listing.hepsiburadaSku,
      family: product?.variantGroupId ?? null,
      options: Object.fromEntries(
        readable(optionSchema, product?.variantTypeAttributes).map(
          ({name, value}) => [
            upperFirst(name.replace(/_variant_property$/, '')),
            value,
          ],
        ),
      ),
      price: listing.price ? toAmount(listing.price) : null,
      vatRate: vatRate >= 0 && vatRate <= 100 ? vatRate : null,
      qty: listing.availableStock ?? null,
    },
  };
}

/** A listing has only codes, price and stock. Its name, barcode and VAT are on another host. */
export class HepsiburadaListings {
  constructor(
    private readonly caller: Caller,
    private readonly urls: {listings: string; products: string},
    private readonly patience: Patience,
  ) {}

  async all(): Promise<ReportedListing[]> {
    const bodies: unknown[] = [];
    for (let page = 0; page < MOST_PAGES; page++) {
      const {body} = await this.caller.call(
        this.urls.listings,
        listingsSchema,
        {
          query: {offset: bodies.length, limit: PAGE_SIZE},
        },
      );
      bodies.push(...body.listings);
      if (body.listings.length === 0 || bodies.length >= body.totalCount) {
        break;
      }
    }
    // A shop that is not let into the catalogue is still matched by its SKUs.
    const products = await this.products().catch(
      tolerating(
        ({kind}) => ['refused', 'credentials', 'blocked'].includes(kind),
        [],
      ),
    );
    const bySku = new Map(
      Object.entries(groupBy(products, ({hbSku}) => hbSku)),
    );
    return readable(listingSchema, bodies).map(listing =>
      toListing(listing, bySku.get(listing.hepsiburadaSku)),
    );
  }

  /** Those of the SKUs that Hepsiburada ships from its own warehouse. */
  async stockedElsewhere(skus: string[]): Promise<Set<string>> {
    const found = new Set<string>();
    for (const some of chunk(skus, SKUS_PER_QUESTION)) {
      const {body} = await this.caller.call(
        this.urls.listings,
        listingsSchema,
        {
          query: {offset: 0, limit: PAGE_SIZE, hbSkuList: some.join(',')},
        },
      );
      readable(listingSchema, body.listings)
        .filter(listing => listing.isFulfilledByHB)
        .forEach(listing => found.add(listing.hepsiburadaSku));
    }
    return found;
  }

  private async products(): Promise<Product[]> {
    const products: Product[] = [];
    for (let page = 0; page < MOST_PAGES; page++) {
      const {body} = await this.caller.call(
        this.urls.products,
        productsSchema,
        {query: {page, size: PAGE_SIZE}},
      );
      if (body.success === false) {
        throw this.caller.failure('refused', body.message ?? 'success');
      }
      products.push(...readable(productSchema, body.data));
      if (!body.data?.length || page + 1 >= (body.totalPages ?? Infinity)) {
        break;
      }
      await delay(this.patience.pauseMs * SHARE_OF_PAUSE, this.patience);
    }
    return products;
  }
}
