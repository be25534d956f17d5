import {MARKETPLACE_NAMES, type CredentialsOf} from '@erp/domain';
import {chunk, groupBy, mapAsync, uniq, uniqBy} from 'es-toolkit';
import * as yup from 'yup';
import {
  DAY_MS,
  HOUR_MS,
  type MarketplaceClient,
  type PullRequest,
  type PushResult,
  type Reading,
  type StockLevel,
} from './client';
import {MarketplaceError} from './failures';
import {HepsiburadaLists, pageSchema, TOGETHER} from './hepsiburada-lists';
import {readLines, type Body, type Tracking} from './hepsiburada-orders';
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

export class HepsiburadaClient implements MarketplaceClient {
  readonly mostPerPush = 4000;
  private readonly caller: Caller;
  private readonly orders: string;
  private readonly lists: HepsiburadaLists;
  private readonly listings: string;

  constructor(
    urls: {orders: string; listings: string},
    merchantId: string,
    {serviceKey, integratorName}: CredentialsOf<'marketplaceB'>,
    patience: Patience,
  ) {
    const merchant = `merchantid/${encodeURIComponent(merchantId)}`;
    this.orders = `${urls.orders}/orders/${merchant}`;
    this.listings = `${urls.listings}/listings/${merchant}`;
    this.caller = new Caller({
      ...patience,
      name: MARKETPLACE_NAMES.marketplaceB,
      user: merchantId,
      password: serviceKey,
      userAgent: integratorName,
    });
    this.lists = new HepsiburadaLists(
      this.caller,
      this.orders,
      `${urls.orders}/packages/${merchant}`,
    );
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
    const open = await this.lists.openLines();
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
      ? new Map<string, Tracking>()
      : await this.lists.events(since);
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
}
