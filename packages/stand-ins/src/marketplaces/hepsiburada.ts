import {randomUUID} from 'node:crypto';
import {groupBy} from 'es-toolkit';
import type {FastifyReply} from 'fastify';
import {hepsiburadaClaim, type HepsiburadaClaim} from './claims';
import {
  hepsiburadaDate,
  hepsiburadaLines,
  hepsiburadaPackage,
  type HepsiburadaLine,
} from './hepsiburada-bodies';
import {routeHepsiburadaCatalogue} from './hepsiburada-catalogue';
import {routeHepsiburadaDesk} from './hepsiburada-desk';
import {basicAuth, Loopback, type Request} from './loopback';
import {
  DAY_MS,
  fullListing,
  HOUR_MS,
  linesOf,
  nextSerial,
  type FullListing,
  type Listed,
  type Sale,
} from './sale';

interface StockItem {
  hepsiburadaSku: string;
  merchantSku?: string;
  availableStock: number;
}

const TRACKING_LISTS = {
  shipped: ['InTransit', 'ShippedDate'],
  delivered: ['Delivered', 'DeliveredDate'],
} as const;
const MOST_PENDING_UPLOADS = 5;

/** NaN for any spelling but `yyyy-MM-dd HH:mm`, which then matches nothing. */
function filterTime(text: string | undefined): number {
  return /^\d{4}-\d\d-\d\d \d\d:\d\d$/.test(text ?? '')
    ? Date.parse(`${text?.replace(' ', 'T')}:00+03:00`)
    : NaN;
}

const changeTimeOf = (line: HepsiburadaLine): number =>
  Date.parse(`${line.lastStatusUpdateDate}+03:00`);

/** One Hepsiburada merchant: the order, listing and product hosts, at one address. */
export class HepsiburadaStandIn extends Loopback {
  readonly sellerId = 'ee3db07e-5060-5e17-97b5-c4bea137d792';
  readonly credentials = {
    serviceKey: 'hb-key-7Zx3',
    integratorName: 'ornek_dev',
  };
  readonly lines: HepsiburadaLine[] = [];
  /** Lines that the carrier could not deliver; their own status does not show it. */
  readonly undelivered: HepsiburadaLine[] = [];
  /** Each listing's stock by Hepsiburada's SKU; null until a figure is sent. */
  readonly stock = new Map<string, number | null>();
  /** The error with which a listing refuses stock, such as `ListingFrozen`. */
  readonly listingErrors = new Map<string, string>();
  /** How many times an upload's result is asked for before it is ready. */
  slowReads = 0;
  /** By Hepsiburada's SKU. */
  readonly listings = new Map<string, FullListing>();
  readonly claims: HepsiburadaClaim[] = [];
  /** By package number. */
  readonly invoiceLinks = new Map<string, string>();
  /** As one shop saw it: open lines come for one day at a time, the last unless dates say otherwise. */
  listsOneDay = false;
  private readonly uploads = new Map<
    string,
    {reads: number; total: number; errors: object[]}
  >();

  constructor() {
    super();
    this.app.addHook('preHandler', async (request, reply) => {
      const {headers, params, url} = request as Request;
      const {serviceKey, integratorName} = this.credentials;
      if (url.includes('/merchantId/') && !url.startsWith('/claims')) {
        return reply.code(400).send('Bad Request');
      }
      if (
        headers.authorization !== basicAuth(this.sellerId, serviceKey) ||
        headers['user-agent'] !== integratorName ||
        params.merchant !== this.sellerId
      ) {
        return reply
          .code(401)
          .send(
            url.startsWith('/listings')
              ? 'Merchant api authorization failed.'
              : undefined,
          );
      }
    });
    this.routeOrders('merchantid/:merchant');
    this.routeListings('/listings/merchantid/:merchant');
    this.app.get('/claims/merchantId/:merchant', ({query}: Request) =>
      this.claims
        .filter(
          ({claimDate}) =>
            Date.parse(`${claimDate}+03:00`) >= filterTime(query.beginDate),
        )
        .slice(Number(query.offset))
        .slice(0, Math.min(Number(query.limit), 100)),
    );
    routeHepsiburadaDesk(this.app, this);
    routeHepsiburadaCatalogue(this.app, this);
  }

  /** The body of `POST /integrations` that connects this merchant. */
  get connection(): object {
    const {sellerId, credentials} = this;
    return {marketplace: 'marketplaceB', sellerId, credentials};
  }

  list({stock, ...listed}: Listed): void {
    const sku = `HBCV-${listed.sku}`;
    this.listings.set(sku, fullListing(listed));
    this.stock.set(sku, stock ?? this.stock.get(sku) ?? null);
  }

  /** With the status `Unpaid`, which is ours, it is listed only as awaiting payment. */
  sell(sale: Sale): HepsiburadaLine[] {
    const lines = hepsiburadaLines(sale);
    this.lines.push(...lines);
    linesOf(sale).forEach(line =>
      this.list(this.listings.get(`HBCV-${line.sku}`) ?? line),
    );
    this.setStatus(lines, sale.status ?? 'Open', sale.placedAt);
    return lines;
  }

  claim(line: HepsiburadaLine, type = 'Return'): HepsiburadaClaim {
    const claim = hepsiburadaClaim(line, type);
    this.claims.push(claim);
    return claim;
  }

  /** Lines that are packed together share a package. */
  setStatus(lines: HepsiburadaLine[], status: string, at = Date.now()): void {
    const packageNumber = String(5_900_000_000 + nextSerial());
    for (const line of lines) {
      line.status = status;
      line.lastStatusUpdateDate = hepsiburadaDate(at);
      if (['Packaged', 'InTransit', 'Delivered'].includes(status)) {
        line.packageNumber ||= packageNumber;
        line.barcode = `629${line.packageNumber}1`;
      } else if (status === 'Unpacked') {
        line.packageNumber = line.barcode = '';
      }
    }
  }

  private routeOrders(merchant: string): void {
    this.routeList(`/orders/${merchant}`, 100, ({begindate}) => {
      const from = begindate ? filterTime(begindate) : Date.now() - DAY_MS;
      return this.linesIn('Open', 'Unpacked').filter(
        line =>
          !this.listsOneDay ||
          (changeTimeOf(line) >= from && changeTimeOf(line) <= from + DAY_MS),
      );
    });
    this.routeList(`/orders/${merchant}/paymentawaiting`, 50, () =>
      this.linesIn('Unpaid').map(line => ({
        Id: line.id,
        OrderNumber: line.orderNumber,
        OrderDate: line.orderDate,
        Sku: line.sku,
        MerchantSku: line.merchantSKU,
        Name: line.name,
        Quantity: line.quantity,
      })),
    );
    this.routeList(`/orders/${merchant}/cancelled`, 50, () =>
      this.lastMonth(
        this.linesIn(
          'CancelledByCustomer',
          'CancelledByMerchant',
          'CancelledBySap',
        ),
      ).map(line => ({
        orderNumber: line.orderNumber,
        lineItemId: line.id,
        cancelDate: line.lastStatusUpdateDate,
        cancelledBy: line.status.replace('CancelledBy', ''),
        quantity: line.quantity,
        sku: line.sku,
        merchantSku: line.merchantSKU,
      })),
    );
    for (const [path, [status, dateField]] of Object.entries(TRACKING_LISTS)) {
      this.routeList(`/packages/${merchant}/${path}`, 50, () =>
        this.tracked(this.linesIn(status), dateField),
      );
    }
    this.routeList(`/packages/${merchant}/undelivered`, 50, () =>
      this.tracked(this.undelivered, 'UndeliveredDate'),
    );
    this.app.get(`/packages/${merchant}`, (request: Request, reply) =>
      this.packages(request, reply),
    );
    this.app.get(
      `/orders/${merchant}/ordernumber/:number`,
      ({params}: Request, reply) => {
        const items = this.lines.filter(
          line => line.orderNumber === params.number,
        );
        return items.length > 0
          ? {orderNumber: params.number, paymentStatus: 'Received', items}
          : reply.code(400).send({message: 'Order not found'});
      },
    );
  }

  private routeListings(listings: string): void {
    this.app.post(`${listings}/stock-uploads`, (request, reply) =>
      this.takeStock(request.body as StockItem[], reply),
    );
    this.app.get(
      `${listings}/stock-uploads/id/:id`,
      ({params}: Request, reply) => {
        const upload = this.uploads.get(params.id ?? '');
        if (!upload) {
          return reply.code(404).send('Not Found');
        }
        upload.reads += 1;
        const done = upload.reads > this.slowReads;
        const errors = done && upload.errors.length > 0 ? upload.errors : null;
        return {
          id: params.id,
          status: done ? 'Done' : 'Ready',
          total: upload.total,
          errors,
        };
      },
    );
  }

  private routeList(
    path: string,
    most: number,
    all: (query: Request['query']) => object[],
  ): void {
    this.app.get(path, ({query}: Request, reply) => {
      if (query.offset === undefined || query.limit === undefined) {
        return reply.code(400).send({
          message: 'Bad Request limit and offset parameters are required',
        });
      }
      if ((query.begindate ?? query.enddate) && !this.listsOneDay) {
        return reply.code(400).send({message: 'WrongDateFormat'});
      }
      const offset = Number(query.offset);
      const limit = Math.min(Number(query.limit), most);
      const found = all(query);
      const pageCount = Math.ceil(found.length / limit);
      return {
        totalCount: found.length,
        limit,
        offset,
        pageCount,
        items: found.slice(offset, offset + limit),
      };
    });
  }

  private packages({query}: Request, reply: FastifyReply): FastifyReply {
    const from = query.begindate
      ? filterTime(query.begindate)
      : Date.now() - Number(query.timespan ?? 24) * HOUR_MS;
    const to = query.begindate
      ? Math.min(filterTime(query.enddate), from + DAY_MS)
      : Infinity;
    const packed = this.linesIn('Packaged').filter(
      line => changeTimeOf(line) >= from && changeTimeOf(line) < to,
    );
    const found = Object.values(groupBy(packed, line => line.packageNumber));
    const offset = Number(query.Offset ?? 0);
    const limit = Math.min(Number(query.limit ?? 10), 10);
    return reply
      .headers({
        limit,
        offset,
        totalcount: found.length,
        pagecount: Math.ceil(found.length / limit),
      })
      .send(
        found
          .slice(offset, offset + limit)
          .map(lines => hepsiburadaPackage(lines[0] as HepsiburadaLine, lines)),
      );
  }

  private takeStock(items: StockItem[], reply: FastifyReply): object {
    if (items.length > 4000) {
      return reply.code(400).send('Too many items');
    }
    const pending = [...this.uploads.values()].filter(
      ({reads}) => reads < this.slowReads,
    );
    if (pending.length >= MOST_PENDING_UPLOADS) {
      return {message: 'There are too many ongoing inventory uploads'};
    }
    const errors = items.flatMap(({availableStock, ...codes}, index) => {
      const sku = codes.hepsiburadaSku;
      const mismatches =
        codes.merchantSku && codes.merchantSku !== this.listings.get(sku)?.sku;
      const error = this.stock.has(sku)
        ? (this.listingErrors.get(sku) ??
          (mismatches && 'MismatchingSkusSpecified'))
        : 'ProductNotFound';
      if (!error) {
        this.stock.set(sku, availableStock);
      }
      return error ? {elementNo: index + 1, ...codes, errors: [error]} : [];
    });
    const id = randomUUID();
    this.uploads.set(id, {reads: 0, total: items.length, errors});
    return {id};
  }

  private linesIn(...statuses: string[]): HepsiburadaLine[] {
    return this.lines.filter(line => statuses.includes(line.status));
  }

  private lastMonth(lines: HepsiburadaLine[]): HepsiburadaLine[] {
    return lines.filter(line => changeTimeOf(line) > Date.now() - 31 * DAY_MS);
  }

  private tracked(lines: HepsiburadaLine[], dateField: string): object[] {
    return Object.entries(
      groupBy(this.lastMonth(lines), line => line.packageNumber),
    ).map(([PackageNumber, packed]) => ({
      PackageNumber,
      OrderNumber: packed[0]?.orderNumber,
      OrderNumbers: [...new Set(packed.map(line => line.orderNumber))],
      [dateField]: packed[0]?.lastStatusUpdateDate,
    }));
  }
}
