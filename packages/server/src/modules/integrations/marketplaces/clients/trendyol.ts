import {
  DAY_MS,
  MARKETPLACE_NAMES,
  type CredentialsOf,
  type Instant,
  type ReportedClaim,
  type ReportedListing,
} from '@erp/domain';
import {delay} from 'es-toolkit';
import * as yup from 'yup';
import {
  TURKISH_OFFSET_MS,
  windowsOf,
  type BadOrder,
  type MarketplaceClient,
  type PullRequest,
  type PushResult,
  type Reading,
  type StockLevel,
} from './client';
import {Caller, type Patience} from './http';
import {items, text} from './reading';
import {readTrendyolClaims} from './trendyol-claims';
import {TrendyolDesk} from './trendyol-desk';
import {readTrendyolListings} from './trendyol-listings';
import {readPackage} from './trendyol-orders';

const PAGE_SIZE = 200;
const WINDOW_MS = 14 * DAY_MS;
/** It keeps three months, and the shortest three have 89 days. */
const HISTORY_MS = 88 * DAY_MS;
const MOST_STOCK = 20_000;

const pageSchema = yup.object({
  content: items(),
  hasMore: yup.boolean().nullable(),
  nextCursor: yup.string().nullable(),
});
const batchSchema = yup.object({batchRequestId: text().required()});
const resultSchema = yup.object({
  itemCount: yup.number().nullable(),
  items: yup
    .array(
      yup.object({
        requestItem: yup.object({barcode: text()}),
        status: text(),
        failureReasons: yup.array(text()).nullable(),
      }),
    )
    .nullable(),
});

/** When each seller's stream last answered: the gap holds from one sync to the next. */
const lastStreamed = new Map<string, number>();

export class TrendyolClient implements MarketplaceClient {
  readonly mostPerPush = 1000;
  readonly listsAllUnpaid = false;
  readonly orders: TrendyolDesk;
  private readonly caller: Caller;

  constructor(
    private readonly baseUrl: string,
    private readonly sellerId: string,
    {apiKey, apiSecret}: CredentialsOf<'marketplaceA'>,
    private readonly patience: Patience,
  ) {
    this.caller = new Caller({
      ...patience,
      name: MARKETPLACE_NAMES.marketplaceA,
      user: apiKey,
      password: apiSecret,
      userAgent: `${sellerId} - SelfIntegration`,
    });
    const seller = `sellers/${encodeURIComponent(sellerId)}`;
    this.orders = new TrendyolDesk(this.caller, {
      orders: `${baseUrl}/order/${seller}`,
      seller: `${baseUrl}/${seller}`,
    });
  }

  async checkCredentials(): Promise<void> {
    await this.caller.call(this.url('order', 'v2/orders'), pageSchema, {
      query: {size: 1},
    });
  }

  async *pull({since, until}: PullRequest): AsyncIterable<Reading[]> {
    // Its guide calls the filters "GMT+3"; three hours at each end cover both readings.
    const end = Date.parse(until);
    const start = Math.max(
      Date.parse(since) - TURKISH_OFFSET_MS,
      end - HISTORY_MS,
    );
    for (const [from, to] of windowsOf(
      start,
      end + TURKISH_OFFSET_MS,
      WINDOW_MS,
    )) {
      let nextCursor: string | undefined;
      do {
        const page = await this.stream({
          lastModifiedStartDate: from,
          lastModifiedEndDate: to,
          size: PAGE_SIZE,
          nextCursor,
        });
        yield page.content.map(readPackage);
        if (
          page.hasMore &&
          (!page.nextCursor || page.nextCursor === nextCursor)
        ) {
          throw this.caller.failure('unreadable', 'nextCursor');
        }
        nextCursor = page.hasMore ? (page.nextCursor ?? undefined) : undefined;
      } while (nextCursor);
    }
  }

  async pushStock(levels: StockLevel[]): Promise<string> {
    const stock = levels.map(({key, qty}) => ({
      barcode: key,
      quantity: Math.min(qty, MOST_STOCK),
    }));
    const {body} = await this.caller.call(
      this.url('inventory', 'products/price-and-inventory'),
      batchSchema,
      {body: {items: stock}},
    );
    return body.batchRequestId;
  }

  async readPushResult(batchId: string): Promise<PushResult | null> {
    const {body} = await this.caller.call(
      this.url(
        'product',
        `products/batch-requests/${encodeURIComponent(batchId)}`,
      ),
      resultSchema,
    );
    // A stock batch has no status of its own: it is done when each item has one.
    const settled = (body.items ?? []).filter(
      ({status}) => status === 'SUCCESS' || status === 'FAILED',
    );
    if (settled.length < (body.itemCount || body.items?.length || 1)) {
      return null;
    }
    return new Map(
      settled
        .filter(({status}) => status === 'FAILED')
        .map(item => [
          item.requestItem.barcode ?? '',
          item.failureReasons?.join(' ') || 'FAILED',
        ]),
    );
  }

  readClaims(
    since: Instant,
    until: Instant,
  ): Promise<Array<ReportedClaim | BadOrder>> {
    return readTrendyolClaims(
      this.caller,
      this.url('order', 'claims'),
      Date.parse(since),
      Date.parse(until),
    );
  }

  readListings(): Promise<ReportedListing[]> {
    return readTrendyolListings(
      this.caller,
      this.url('product', 'products/approved'),
    );
  }

  private async stream(
    query: Record<string, string | number | undefined>,
  ): Promise<yup.InferType<typeof pageSchema>> {
    const url = this.url('order', 'orders/stream');
    const due = (lastStreamed.get(url) ?? -Infinity) + this.patience.pauseMs;
    await delay(Math.max(0, due - performance.now()), this.patience);
    try {
      return (await this.caller.call(url, pageSchema, {query})).body;
    } finally {
      lastStreamed.set(url, performance.now());
    }
  }

  private url(service: string, path: string): string {
    return `${this.baseUrl}/${service}/sellers/${encodeURIComponent(this.sellerId)}/${path}`;
  }
}
