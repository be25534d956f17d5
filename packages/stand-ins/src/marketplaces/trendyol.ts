import {randomUUID} from 'node:crypto';
import type {FastifyReply} from 'fastify';
import {trendyolClaim, type TrendyolClaim} from './claims';
import {basicAuth, Loopback, type Request} from './loopback';
import {
  DAY_MS,
  fullListing,
  linesOf,
  type FullListing,
  type Listed,
  type Sale,
} from './sale';
import {
  refuse,
  trendyolPackage,
  trendyolProducts,
  type TrendyolPackage,
} from './trendyol-bodies';
import {routeTrendyolDesk} from './trendyol-desk';

interface StockItem {
  barcode: string;
  quantity: number;
}

const MOST_PER_PAGE = 200;
const DUPLICATE_MS = 15 * 60_000;

/** One Trendyol seller, with the real API's paths, authentication, paging, limits and errors. */
export class TrendyolStandIn extends Loopback {
  readonly sellerId = '900123';
  readonly credentials = {apiKey: 'ty-key-4Fh7', apiSecret: 'ty-secret-9Qw2'};
  /** What the lists answer from. A package that is here twice is sent twice. */
  readonly packages: TrendyolPackage[] = [];
  /** Each listed barcode's stock; null until a figure is sent. */
  readonly stock = new Map<string, number | null>();
  /** How many times a batch's result is asked for before it is ready. */
  slowReads = 0;
  readonly claims: TrendyolClaim[] = [];
  /** By barcode. */
  readonly listings = new Map<string, FullListing>();
  /** The uploaded files, by package id. */
  readonly invoices = new Map<number, Buffer>();
  /** How many status changes it takes in a minute. */
  statusLimit = 300;
  private readonly cursors = new Map<
    string,
    {filters: string; rest: TrendyolPackage[]}
  >();
  private readonly batches = new Map<
    string,
    {reads: number; items: object[]}
  >();
  private readonly sentBodies = new Map<string, number>();
  private lastStreamed = -Infinity;

  /** The real gap between two calls of the stream is five seconds. */
  constructor(private readonly streamGapMs = 5000) {
    super();
    this.app.addHook('preHandler', async (request, reply) => {
      const {apiKey, apiSecret} = this.credentials;
      const {headers, params} = request as Request;
      if (!/^\d+ - [A-Za-z0-9]{1,30}$/.test(headers['user-agent'] ?? '')) {
        return reply
          .code(403)
          .send({error: 'Forbidden', message: 'User-Agent'});
      }
      if (
        headers.authorization !== basicAuth(apiKey, apiSecret) ||
        params.seller !== this.sellerId
      ) {
        return refuse(
          reply,
          401,
          'authentication.error',
          'Kimlik doğrulanamadı.',
        );
      }
    });
    const orders = '/order/sellers/:seller';
    this.app.get(`${orders}/orders`, (_, reply) =>
      refuse(reply, 426, 'upgrade.required', 'Use v2/orders'),
    );
    this.app.get(`${orders}/v2/orders`, (request: Request) =>
      this.page(request),
    );
    this.app.get(`${orders}/orders/stream`, (request: Request, reply) =>
      this.stream(request, reply),
    );
    this.app.get(`${orders}/claims`, (request: Request) =>
      this.claimPage(request),
    );
    routeTrendyolDesk(this.app, this);
    this.app.get(
      '/product/sellers/:seller/products/approved',
      (request: Request, reply) => this.products(request, reply),
    );
    this.app.post(
      '/inventory/sellers/:seller/products/price-and-inventory',
      (request, reply) =>
        this.takeStock((request.body as {items: StockItem[]}).items, reply),
    );
    this.app.get(
      '/product/sellers/:seller/products/batch-requests/:id',
      (request: Request, reply) =>
        this.batchResult(request.params.id ?? '', reply),
    );
  }

  /** The body of `POST /integrations` that connects this seller. */
  get connection(): object {
    const {sellerId, credentials} = this;
    return {marketplace: 'marketplaceA', sellerId, credentials};
  }

  list({stock, ...listed}: Listed): void {
    const listing = fullListing(listed);
    this.listings.set(listing.barcode, listing);
    this.stock.set(
      listing.barcode,
      stock ?? this.stock.get(listing.barcode) ?? null,
    );
  }

  sell(sale: Sale, fields: Partial<TrendyolPackage> = {}): TrendyolPackage {
    const parcel = {...trendyolPackage(sale), ...fields};
    this.packages.push(parcel);
    linesOf(sale).forEach(line =>
      this.list(this.listings.get(line.barcode) ?? line),
    );
    return parcel;
  }

  setStatus(parcel: TrendyolPackage, status: string, at = Date.now()): void {
    Object.assign(parcel, {
      status,
      shipmentPackageStatus: status,
      lastModifiedDate: at,
    });
    parcel.packageHistories.push({createdDate: at, status});
  }

  /** Ends a package and puts its goods in new ones, as a split or a partial cancellation does. */
  replace(
    parent: TrendyolPackage,
    createdBy: 'split' | 'cancel',
    parts: Array<Sale['lines']>,
  ): TrendyolPackage[] {
    this.setStatus(parent, createdBy === 'split' ? 'UnPacked' : 'Cancelled');
    const origin = {createdBy, originPackageIds: [parent.shipmentPackageId]};
    return parts.map(lines =>
      this.sell({orderNumber: parent.orderNumber, lines}, origin),
    );
  }

  claim(parcel: TrendyolPackage, units = 1): TrendyolClaim {
    const claim = trendyolClaim(parcel, units);
    this.claims.push(claim);
    return claim;
  }

  /** As if the 15 minutes had passed in which a repeated stock body is refused. */
  forgetRepeats(): void {
    this.sentBodies.clear();
  }

  private page({query}: Request): object {
    const size = Math.min(Number(query.size ?? 50), MOST_PER_PAGE);
    const page = Number(query.page ?? 0);
    const ids = query.shipmentPackageIds?.split(',').map(Number);
    const found = this.packages.filter(
      each => ids?.includes(each.shipmentPackageId) ?? true,
    );
    const totalElements = found.length;
    const content = found.slice(page * size, (page + 1) * size);
    return {
      totalElements,
      totalPages: Math.ceil(totalElements / size),
      page,
      size,
      content,
    };
  }

  private claimPage({query}: Request): object {
    const [page, size] = [Number(query.page), Number(query.size)];
    const found = this.claims.filter(
      ({lastModifiedDate: at}) =>
        at >= Number(query.startDate) && at <= Number(query.endDate),
    );
    return {
      totalElements: found.length,
      totalPages: Math.ceil(found.length / size),
      ...(found.length > 0 && {
        content: found.slice(page * size, (page + 1) * size),
      }),
    };
  }

  private products({query}: Request, reply: FastifyReply): object {
    const size = Number(query.size ?? 20);
    const page = Number(query.page ?? 0);
    if (size > 100 || (page + 1) * size > 10_000) {
      return refuse(
        reply,
        400,
        'invalid.page',
        'Sayfa ya da sayfa boyutu geçersiz.',
      );
    }
    const all = trendyolProducts([...this.listings.values()], this.stock);
    const from = query.nextPageToken
      ? Number(atob(query.nextPageToken))
      : page * size;
    return {
      totalElements: all.length,
      totalPages: Math.ceil(all.length / size),
      page,
      size,
      nextPageToken:
        from + size < all.length ? btoa(String(from + size)) : null,
      content: all.slice(from, from + size),
    };
  }

  private stream({query}: Request, reply: FastifyReply): object {
    if (performance.now() - this.lastStreamed < this.streamGapMs) {
      return refuse(reply, 429, 'too.many.requests', 'too.many.requests');
    }
    this.lastStreamed = performance.now();
    const to = Number(query.lastModifiedEndDate ?? Date.now());
    const from = Number(query.lastModifiedStartDate ?? to - 14 * DAY_MS);
    const size = Number(query.size ?? 50);
    if (
      !(to - from <= 14 * DAY_MS) ||
      from < Date.now() - 92 * DAY_MS ||
      size > MOST_PER_PAGE
    ) {
      return refuse(
        reply,
        400,
        'invalid.filter',
        'Tarih aralığı ya da sayfa boyutu geçersiz.',
      );
    }
    const {nextCursor: given, ...rest} = query;
    const filters = JSON.stringify(rest);
    const cursor = given ? this.cursors.get(given) : undefined;
    if (given && cursor?.filters !== filters) {
      return refuse(reply, 400, 'invalid.cursor', 'Filtreler değiştirilemez.');
    }
    const found =
      cursor?.rest ??
      this.packages
        .filter(({lastModifiedDate: at}) => at >= from && at <= to)
        .sort((a, b) => b.lastModifiedDate - a.lastModifiedDate);
    const nextCursor = found.length > size ? randomUUID() : null;
    if (nextCursor) {
      this.cursors.set(nextCursor, {filters, rest: found.slice(size)});
    }
    const content = found.slice(0, size);
    return {
      hasMore: nextCursor !== null,
      nextCursor,
      size: content.length,
      content,
    };
  }

  private takeStock(items: StockItem[], reply: FastifyReply): object {
    if (
      items.length > 1000 ||
      items.some(
        ({quantity}) =>
          !Number.isInteger(quantity) || quantity < 0 || quantity > 20_000,
      )
    ) {
      return refuse(
        reply,
        400,
        'invalid.items',
        'Ürün sayısı ya da stok adedi geçersiz.',
      );
    }
    const body = JSON.stringify(items);
    if (Date.now() - (this.sentBodies.get(body) ?? 0) < DUPLICATE_MS) {
      return refuse(
        reply,
        400,
        'duplicate.request',
        '15 dakika boyunca aynı isteği tekrarlı olarak atamazsınız!',
      );
    }
    this.sentBodies.set(body, Date.now());
    const results = items.map(requestItem => {
      if (!this.stock.has(requestItem.barcode)) {
        return {
          requestItem,
          status: 'FAILED',
          failureReasons: ['Bu barkodla eşleşen ürün yok.'],
        };
      }
      this.stock.set(requestItem.barcode, requestItem.quantity);
      return {requestItem, status: 'SUCCESS', failureReasons: []};
    });
    const batchRequestId = randomUUID();
    this.batches.set(batchRequestId, {reads: 0, items: results});
    return {batchRequestId};
  }

  private batchResult(batchRequestId: string, reply: FastifyReply): object {
    const batch = this.batches.get(batchRequestId);
    if (!batch) {
      return refuse(reply, 404, 'batch.not.found', 'İstek bulunamadı.');
    }
    batch.reads += 1;
    const items = batch.reads > this.slowReads ? batch.items : [];
    return {
      batchRequestId,
      items,
      itemCount: batch.items.length,
      batchRequestType: 'ProductInventoryUpdate',
    };
  }
}
