import {DAY_MS, HOUR_MS} from '@erp/domain';
import {isPlainObject, mapAsync, range} from 'es-toolkit';
import * as yup from 'yup';
import {TURKISH_OFFSET_MS, windowsOf} from './client';
import {meansNone, tolerating} from './failures';
import {
  instantOf,
  linesOfPackage,
  type Body,
  type Tracking,
} from './hepsiburada-orders';
import type {Caller} from './http';
import {items} from './reading';

const PAGE_SIZES = {open: 100, packages: 10, events: 50};
export const TOGETHER = {concurrency: 8};

export const pageSchema = yup.object({
  items: items(),
  totalCount: yup.number().nullable(),
});

const bodiesIn = (list: unknown[]): Body[] => list.filter(isPlainObject);

/** Any other spelling gets an empty list instead of an error. */
export function filterDate(epochMs: number): string {
  return new Date(epochMs + TURKISH_OFFSET_MS)
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
}

/** Pages through Hepsiburada's lists, each of which has rules of its own. */
export class HepsiburadaLists {
  constructor(
    private readonly caller: Caller,
    private readonly orders: string,
    private readonly packages: string,
  ) {}

  /** Without dates it may list the last day alone, and with them it may refuse, so both are asked. */
  async openLines(since: number, until: number): Promise<Body[]> {
    const earlier = await mapAsync(
      since < until - DAY_MS ? windowsOf(since, until, DAY_MS) : [],
      ([from, to]) =>
        this.list(this.orders, PAGE_SIZES.open, {
          begindate: filterDate(from),
          enddate: filterDate(to),
        }).catch(tolerating(({kind}) => kind === 'refused', [])),
      TOGETHER,
    );
    return [
      ...(await this.list(this.orders, PAGE_SIZES.open)),
      ...earlier.flat(),
    ];
  }

  unpaidLines(): Promise<Body[]> {
    return this.list(`${this.orders}/paymentawaiting`, PAGE_SIZES.events).catch(
      tolerating(meansNone, []),
    );
  }

  /** Most of these lists refuse date filters, and are read whole. */
  private async list(url: string, limit: number, dates = {}): Promise<Body[]> {
    const page = async (
      offset: number,
    ): Promise<yup.InferType<typeof pageSchema>> =>
      (
        await this.caller.call(url, pageSchema, {
          query: {offset, limit, ...dates},
        })
      ).body;
    const first = await page(0);
    const offsets = range(limit, Math.max(limit, first.totalCount ?? 0), limit);
    const rest = await mapAsync(offsets, page, TOGETHER);
    return bodiesIn([first, ...rest].flatMap(each => each.items));
  }

  async packedLines(since: number, until: number): Promise<Body[]> {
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
  async events(since: number): Promise<Map<string, Tracking[]>> {
    const lists = [
      [`${this.orders}/cancelled`, 'cancelDate'],
      [`${this.packages}/shipped`, 'ShippedDate'],
      [`${this.packages}/delivered`, 'DeliveredDate'],
      [`${this.packages}/undelivered`, 'UndeliveredDate'],
    ] as const;
    const pages = await Promise.all(
      lists.map(([url]) => this.list(url, PAGE_SIZES.events)),
    );
    const events = new Map<string, Tracking[]>();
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
          events.set(number, [
            ...(events.get(number) ?? []),
            {
              packageNumber: String(entry.PackageNumber),
              ...(dateField === 'ShippedDate' && {shippedAt: at}),
              ...(dateField === 'UndeliveredDate' && {undelivered: true}),
            },
          ]);
        }
      }
    });
    return events;
  }
}
