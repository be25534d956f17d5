import {MARKETPLACE_NAMES, type CredentialsOf} from '@erp/domain';
import {
  chunk,
  groupBy,
  isPlainObject,
  mapAsync,
  range,
  uniq,
  uniqBy,
} from 'es-toolkit';
import * as yup from 'yup';
import {
  DAY_MS,
  HOUR_MS,
  TURKISH_OFFSET_MS,
  windowsOf,
  type MarketplaceClient,
  type PullRequest,
  type PushResult,
  type Reading,
  type StockLevel,
} from './client';
import {MarketplaceError} from './failures';
import {
  instantOf,
  linesOfPackage,
  readLines,
  type Tracking,
} from './hepsiburada-orders';
import {Caller, type Patience} from './http';
import {items, text} from './reading';

const PAGE_SIZES = {open: 100, packages: 10, events: 50};
const TOGETHER = {concurrency: 8};
const ORDERS_PER_STEP = 48;
/** Its lists of what has ended go back a month. */
const HISTORY_MS = 31 * DAY_MS;
const OVERLAP_MS = 3 * HOUR_MS;

const pageSchema = yup.object({
  items: items(),
  totalCount: yup.number().nullable(),
});
const uploadSchema = yup.object({id: text(), message: text()});
const resultSchema = yup.object({
  status: text(),
  errors: yup
    .array(
      yup.object({
        elementNo: yup.number(),
        hepsiburadaSku: text(),
        errors: yup.array(text()).nullable(),
      }),
    )
    .nullable(),
});

type Body = Record<string, unknown>;
const bodiesIn = (list: unknown[]): Body[] => list.filter(isPlainObject);

/** Any other spelling gets an empty list instead of an error. */
function filterDate(epochMs: number): string {
  return new Date(epochMs + TURKISH_OFFSET_MS)
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
}

export class HepsiburadaClient implements MarketplaceClient {
  readonly mostPerPush = 4000;
  private readonly caller: Caller;
  private readonly orders: string;
  private readonly packages: string;
  private readonly listings: string;

  constructor(
    urls: {orders: string; listings: string},
    merchantId: string,
    {serviceKey, integratorName}: CredentialsOf<'marketplaceB'>,
    patience: Patience,
  ) {
    const merchant = `merchantid/${encodeURIComponent(merchantId)}`;
    this.orders = `${urls.orders}/orders/${merchant}`;
    this.packages = `${urls.orders}/packages/${merchant}`;
    this.listings = `${urls.listings}/listings/${merchant}`;
    this.caller = new Caller({
      ...patience,
      name: MARKETPLACE_NAMES.marketplaceB,
      user: merchantId,
      password: serviceKey,
      userAgent: integratorName,
    });
  }

  async checkCredentials(): Promise<void> {
    const query = {offset: 0, limit: 1};
    await Promise.all([
      this.caller.call(this.orders, pageSchema, {query}),
      this.caller.call(this.listings, yup.mixed(), {query}),
    ]);
  }

  /**
   * Each list shows only some of an order's lines, and lines move between the
   * lists while we page. So they only say which orders to look up whole.
   */
  async *pull(request: PullRequest): AsyncIterable<Reading[]> {
    const until = Date.parse(request.until);
    const since = Math.max(
      Date.parse(request.since) - OVERLAP_MS,
      until - HISTORY_MS,
    );
    // In this order, since lines only move from the first list to the second.
    const open = await this.list(this.orders, PAGE_SIZES.open);
    const packed = await this.packedLines(
      Math.min(since, until - DAY_MS),
      until,
    );
    const listed = groupBy(
      uniqBy([...open, ...packed], line => line.id).filter(
        line => line.orderNumber,
      ),
      line => String(line.orderNumber),
    );
    const events = request.isFirst
      ? new Map<string, Tracking>()
      : await this.events(since);
    const unshipped = await request.unshipped();
    const isUnchanged = (number: string): boolean => {
      const held = unshipped.get(number);
      const lines = listed[number] ?? [];
      return (
        !events.has(number) &&
        held?.size === lines.length &&
        lines.every(line => held.get(String(line.id)) === String(line.quantity))
      );
    };
    const numbers = uniq([
      ...Object.keys(listed),
      ...unshipped.keys(),
      ...events.keys(),
    ]).filter(number => !isUnchanged(number));
    for (const some of chunk(numbers, ORDERS_PER_STEP)) {
      yield await mapAsync(
        some,
        number =>
          this.order(
            number,
            unshipped.has(number) ? undefined : listed[number],
            events.get(number),
          ),
        TOGETHER,
      );
    }
  }

  async pushStock(levels: StockLevel[]): Promise<string> {
    const stock = levels.map(({key, sku, qty}) => ({
      hepsiburadaSku: key,
      merchantSku: sku ?? undefined,
      availableStock: qty,
    }));
    const {body} = await this.caller.call(
      `${this.listings}/stock-uploads`,
      uploadSchema,
      {body: stock},
    );
    // A sixth upload that waits is refused inside a 200.
    if (!body.id) {
      throw this.caller.failure('refused', body.message ?? 'id');
    }
    return body.id;
  }

  async readPushResult(
    batchId: string,
    levels: StockLevel[],
  ): Promise<PushResult | null> {
    const {body} = await this.caller.call(
      `${this.listings}/stock-uploads/id/${encodeURIComponent(batchId)}`,
      resultSchema,
    );
    if (body.status !== 'Done' && body.status !== 'Failed') {
      return null;
    }
    const refused = (body.errors ?? []).map(
      ({elementNo = 0, hepsiburadaSku, errors}): [string, string] => [
        hepsiburadaSku ?? levels[elementNo - 1]?.key ?? '',
        errors?.join(', ') || 'Failed',
      ],
    );
    const whole = body.status === 'Failed' ? levels : [];
    return new Map([
      ...whole.map(({key}): [string, string] => [key, 'Failed']),
      ...refused,
    ]);
  }

  /** A new order whose own page is refused is taken from what the lists show of it. */
  private async order(
    number: string,
    listed?: Body[],
    tracking?: Tracking,
  ): Promise<Reading> {
    try {
      const url = `${this.orders}/ordernumber/${encodeURIComponent(number)}`;
      const {body} = await this.caller.call(url, pageSchema);
      return readLines(number, body.items, tracking);
    } catch (error) {
      if (
        !(error instanceof MarketplaceError) ||
        !['refused', 'unreadable', 'outage'].includes(error.kind)
      ) {
        throw error;
      }
      return listed && error.kind === 'refused'
        ? readLines(number, listed)
        : {label: number, fault: error.wording};
    }
  }

  /** These lists refuse date filters, so each is read whole. */
  private async list(url: string, limit: number): Promise<Body[]> {
    const page = async (
      offset: number,
    ): Promise<yup.InferType<typeof pageSchema>> =>
      (await this.caller.call(url, pageSchema, {query: {offset, limit}})).body;
    const first = await page(0);
    const offsets = range(limit, Math.max(limit, first.totalCount ?? 0), limit);
    const rest = await mapAsync(offsets, page, TOGETHER);
    return bodiesIn([first, ...rest].flatMap(each => each.items));
  }

  private async packedLines(since: number, until: number): Promise<Body[]> {
    // A longer window is cut to a day without a word. The last reaches past now, for a clock that is off.
    const days = windowsOf(since, until + HOUR_MS, DAY_MS);
    const parcels = await mapAsync(
      days,
      ([from, to]) => this.parcels(from, to),
      TOGETHER,
    );
    return parcels.flat().flatMap(linesOfPackage);
  }

  private async parcels(from: number, to: number): Promise<Body[]> {
    const limit = PAGE_SIZES.packages;
    const found: Body[] = [];
    for (let offset = 0; ; offset += limit) {
      const {body, headers} = await this.caller.call(this.packages, items(), {
        // Only here is it `Offset`; in lower case every page is the first.
        query: {
          begindate: filterDate(from),
          enddate: filterDate(to),
          Offset: offset,
          limit,
        },
      });
      const page = bodiesIn(body);
      if (offset > 0 && page.length > 0 && page[0]?.id === found[0]?.id) {
        throw this.caller.failure('unreadable', 'Offset');
      }
      found.push(...page);
      if (
        body.length < limit ||
        offset + limit >= Number(headers.get('totalcount') ?? Infinity)
      ) {
        return found;
      }
    }
  }

  /** The orders that were cancelled, shipped, delivered or brought back since then. */
  private async events(since: number): Promise<Map<string, Tracking>> {
    const lists = [
      [`${this.orders}/cancelled`, 'cancelDate'],
      [`${this.packages}/shipped`, 'ShippedDate'],
      [`${this.packages}/delivered`, 'DeliveredDate'],
      [`${this.packages}/undelivered`, 'UndeliveredDate'],
    ] as const;
    const pages = await Promise.all(
      lists.map(([url]) => this.list(url, PAGE_SIZES.events)),
    );
    const events = new Map<string, Tracking>();
    lists.forEach(([, dateField], index) => {
      for (const entry of pages[index] ?? []) {
        const at = instantOf(String(entry[dateField]));
        const numbers = [
          entry.orderNumber,
          entry.OrderNumber,
          entry.OrderNumbers,
        ]
          .flat()
          .filter(Boolean);
        for (const number of at && Date.parse(at) < since
          ? []
          : numbers.map(String)) {
          events.set(number, {
            ...events.get(number),
            ...(dateField === 'ShippedDate' && {shippedAt: at}),
            ...(dateField === 'UndeliveredDate' && {undelivered: true}),
          });
        }
      }
    });
    return events;
  }
}
