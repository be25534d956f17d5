import {
  DAY_MS,
  HOUR_MS,
  MARKETPLACE_NAMES,
  type CredentialsOf,
  type ImportedOrder,
  type Instant,
  type ReportedClaim,
  type ReportedListing,
} from '@erp/domain';
import {chunk, groupBy, mapAsync, uniq, uniqBy, xor} from 'es-toolkit';
import * as yup from 'yup';
import {
  type BadOrder,
  type MarketplaceClient,
  type PullRequest,
  type PushResult,
  type Reading,
  type StockLevel,
} from './client';
import {MarketplaceError, tolerating} from './failures';
import {readHepsiburadaClaims} from './hepsiburada-claims';
import {HepsiburadaDesk} from './hepsiburada-desk';
import {HepsiburadaListings} from './hepsiburada-listings';
import {HepsiburadaLists, pageSchema, TOGETHER} from './hepsiburada-lists';
import {
  readOrders,
  readUnpaid,
  type Body,
  type Tracking,
} from './hepsiburada-orders';
import {Caller, type Patience} from './http';
import {text} from './reading';

const ORDERS_PER_STEP = 48;
/** Its lists of what has ended go back a month. */
const HISTORY_MS = 31 * DAY_MS;
const OVERLAP_MS = 3 * HOUR_MS;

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

/** The lists show just the lines and packages that wait here. */
function isUnchanged(held: ImportedOrder[], listed: Body[]): boolean {
  const lines = held.flatMap(order =>
    order.lines.map(line => `${line.externalId} ${line.qty}`),
  );
  const parcels = held.flatMap(
    ({marketplace}) => marketplace.parcels?.map(({id}) => id) ?? 'never read',
  );
  const packed = listed.filter(line => line.status === 'Packaged');
  return (
    held.length > 0 &&
    xor(
      lines,
      listed.map(line => `${String(line.id)} ${String(line.quantity)}`),
    ).length === 0 &&
    xor(
      parcels,
      packed.map(line => String(line.packageNumber)),
    ).length === 0
  );
}

export class HepsiburadaClient implements MarketplaceClient {
  readonly mostPerPush = 4000;
  readonly listsAllUnpaid = true;
  readonly orders: HepsiburadaDesk;
  private readonly caller: Caller;
  private readonly claims: string;
  private readonly openLines: string;
  private readonly catalogue: HepsiburadaListings;
  private readonly lists: HepsiburadaLists;
  private readonly listings: string;

  constructor(
    urls: {orders: string; listings: string; products: string},
    merchantId: string,
    {serviceKey, integratorName}: CredentialsOf<'marketplaceB'>,
    patience: Patience,
  ) {
    const merchant = `merchantid/${encodeURIComponent(merchantId)}`;
    const packages = `${urls.orders}/packages/${merchant}`;
    // Only here has it a capital I.
    this.claims = `${urls.orders}/claims/merchantId/${encodeURIComponent(merchantId)}`;
    this.openLines = `${urls.orders}/orders/${merchant}`;
    this.listings = `${urls.listings}/listings/${merchant}`;
    this.caller = new Caller({
      ...patience,
      name: MARKETPLACE_NAMES.marketplaceB,
      user: merchantId,
      password: serviceKey,
      userAgent: integratorName,
    });
    this.lists = new HepsiburadaLists(this.caller, this.openLines, packages);
    this.orders = new HepsiburadaDesk(this.caller, {
      orders: this.openLines,
      packages,
      lines: `${urls.orders}/lineitems/${merchant}`,
    });
    const products = `${urls.products}/product/api/products/all-products-of-merchant/${encodeURIComponent(merchantId)}`;
    this.catalogue = new HepsiburadaListings(
      this.caller,
      {listings: this.listings, products},
      patience,
    );
  }

  async checkCredentials(): Promise<void> {
    const query = {offset: 0, limit: 1};
    await Promise.all([
      this.caller.call(this.openLines, pageSchema, {query}),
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
    // In this order, since lines only move from each list to the next.
    const unpaid = readUnpaid(await this.lists.unpaidLines());
    const open = await this.lists.openLines(since, until);
    const packed = await this.lists.packedLines(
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
      ? new Map<string, Tracking[]>()
      : await this.lists.events(since);
    const unshipped = groupBy(
      await request.unshipped(),
      order => order.marketplace.orderNumber,
    );
    const numbers = uniq([
      ...Object.keys(listed),
      ...Object.keys(unshipped),
      ...events.keys(),
    ]).filter(
      number =>
        events.has(number) ||
        !isUnchanged(unshipped[number] ?? [], listed[number] ?? []),
    );
    yield unpaid;
    for (const some of chunk(numbers, ORDERS_PER_STEP)) {
      const readings = await mapAsync(
        some,
        number =>
          this.order(
            number,
            unshipped[number] ? undefined : listed[number],
            events.get(number),
          ),
        TOGETHER,
      );
      yield await this.markItsOwn(readings.flat());
    }
  }

  readClaims(
    since: Instant,
    until: Instant,
  ): Promise<Array<ReportedClaim | BadOrder>> {
    return readHepsiburadaClaims(
      this.caller,
      this.claims,
      Date.parse(since),
      Date.parse(until),
    );
  }

  readListings(): Promise<ReportedListing[]> {
    return this.catalogue.all();
  }

  async pushStock(levels: StockLevel[]): Promise<string> {
    // With our SKU beside its own, one that was renamed there would be refused.
    const stock = levels.map(({key, qty}) => ({
      hepsiburadaSku: key,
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

  /** Marks the orders that it ships from its own warehouse. In doubt an order is ours, and reserves. */
  private async markItsOwn(readings: Reading[]): Promise<Reading[]> {
    const keysOf = (reading: Reading): string[] =>
      'lines' in reading ? reading.lines.map(line => line.listing.key) : [];
    const elsewhere = await this.catalogue
      .stockedElsewhere(uniq(readings.flatMap(keysOf)))
      .catch(tolerating(() => true, new Set<string>()));
    return readings.map(reading =>
      'lines' in reading && keysOf(reading).every(key => elsewhere.has(key))
        ? {...reading, shipsFromElsewhere: true}
        : reading,
    );
  }

  /** A new order whose own page is refused is taken from what the lists show of it. */
  private async order(
    number: string,
    listed?: Body[],
    tracked?: Tracking[],
  ): Promise<Reading[]> {
    try {
      return readOrders(number, await this.orders.allLines(number), tracked);
    } catch (error) {
      if (
        !(error instanceof MarketplaceError) ||
        !['refused', 'unreadable', 'outage'].includes(error.kind)
      ) {
        throw error;
      }
      return listed && error.kind === 'refused'
        ? readOrders(number, listed)
        : [{label: number, fault: error.wording}];
    }
  }
}
