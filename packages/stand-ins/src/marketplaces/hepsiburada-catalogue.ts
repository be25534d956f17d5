import type {FastifyInstance} from 'fastify';
import type {Request} from './loopback';
import type {FullListing} from './sale';

/** Prices and stock are on the listing host; names, barcodes and VAT on the product host. */
export function routeHepsiburadaCatalogue(
  app: FastifyInstance,
  merchant: {
    listings: Map<string, FullListing>;
    stock: Map<string, number | null>;
  },
): void {
  app.get('/listings/merchantid/:merchant', ({query}: Request) => {
    const [offset, limit] = [Number(query.offset), Number(query.limit)];
    const skus = query.hbSkuList?.split(',');
    const found = [...merchant.listings].filter(
      ([sku]) => skus?.includes(sku) ?? true,
    );
    return {
      totalCount: found.length,
      offset,
      limit,
      listings: found
        .slice(offset, offset + limit)
        .map(([hepsiburadaSku, listing]) => ({
          hepsiburadaSku,
          merchantSku: listing.sku,
          price: listing.price,
          availableStock: merchant.stock.get(hepsiburadaSku) ?? 0,
          isSalable: true,
          isFulfilledByHB: listing.isFulfilledByHB ?? false,
        })),
    };
  });

  app.get(
    '/product/api/products/all-products-of-merchant/:merchant',
    ({query}: Request) => {
      const [page, size] = [
        Number(query.page ?? 0),
        Number(query.size ?? 1000),
      ];
      const all = [...merchant.listings];
      return {
        success: true,
        code: 0,
        message: null,
        totalElements: all.length,
        totalPages: Math.ceil(all.length / size),
        number: page,
        data: all
          .slice(page * size, (page + 1) * size)
          .map(([hbSku, listing]) => ({
            hbSku,
            merchantSku: listing.sku,
            barcode: listing.barcode,
            productName: listing.name,
            tax: String(listing.vatRate),
            variantGroupId: listing.family ?? null,
            variantTypeAttributes: [
              {name: 'renk_variant_property', value: listing.colour},
              {name: 'beden_variant_property', value: listing.size},
            ].filter(({value}) => value),
          })),
      };
    },
  );
}
