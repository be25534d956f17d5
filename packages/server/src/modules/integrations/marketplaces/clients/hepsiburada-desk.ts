import type {ImportedOrder, Parcel} from '@erp/domain';
import {partition} from 'es-toolkit';
import * as yup from 'yup';
import type {MissingLines, OrderDesk, OutgoingInvoice, Reading} from './client';
import {meansNone, tolerating} from './failures';
import {pageSchema} from './hepsiburada-lists';
import {
  isPacked,
  linesByOrder,
  lineSchema,
  parcelsOf,
  readLines,
  stateOf,
  type Line,
} from './hepsiburada-orders';
import type {Caller} from './http';
import {readable, text} from './reading';

const NO_STOCK = 12;

const parcelSchema = yup.object({
  packageNumber: text().required(),
  barcode: text(),
});
const companionsSchema = yup.object({
  lineItems: yup.array(yup.object({lineItemId: text()})).nullable(),
});

/** Every call reads the order first: Hepsiburada may have packed it by itself. */
export class HepsiburadaDesk implements OrderDesk {
  constructor(
    private readonly caller: Caller,
    private readonly urls: {orders: string; packages: string; lines: string},
  ) {}

  async allLines(orderNumber: string): Promise<unknown[]> {
    const url = `${this.urls.orders}/ordernumber/${encodeURIComponent(orderNumber)}`;
    return (await this.caller.call(url, pageSchema)).body.items;
  }

  async lookUp(order: ImportedOrder): Promise<Reading> {
    return readLines(
      order.marketplace.orderNumber,
      await this.ownLines(order),
      {},
      order.externalId as string,
    );
  }

  async pack(order: ImportedOrder): Promise<Parcel[]> {
    const lines = await this.liveLines(order);
    const parcels = parcelsOf(lines);
    let loose = lines.filter(line => !isPacked(line));
    while (loose[0]) {
      const ids = [
        loose[0].id,
        ...(loose.length > 1 ? await this.companionsOf(loose[0]) : []),
      ];
      const [together, rest] = partition(loose, ({id}) => ids.includes(id));
      const {body} = await this.caller.call(this.urls.packages, parcelSchema, {
        body: {
          lineItemRequests: together.map(({id, quantity}) => ({id, quantity})),
        },
      });
      parcels.push({id: body.packageNumber, barcode: body.barcode});
      loose = rest;
    }
    return parcels;
  }

  async sendInvoice(
    order: ImportedOrder,
    invoice: OutgoingInvoice,
  ): Promise<void> {
    const body = {
      invoiceLink: await invoice.link(),
      arrangementDate: invoice.issuedAt,
      serialNumber: invoice.number?.slice(0, 3),
      rowNumber: invoice.number?.slice(3),
    };
    const taken: boolean[] = [];
    for (const {id} of await this.pack(order)) {
      taken.push(
        await this.caller
          .tell(`${this.parcelUrl(id)}/invoice`, {method: 'PUT', body})
          .then(
            () => true,
            tolerating(({status}) => status === 409, false),
          ),
      );
    }
    if (!taken.includes(true)) {
      throw taken.length > 0
        ? this.caller.failure('refused', 'HTTP 409', 409)
        : this.caller.failure('unreadable', 'packageNumber');
    }
  }

  async reportUnsupplied(
    order: ImportedOrder,
    lines: MissingLines,
  ): Promise<void> {
    const missing = (await this.liveLines(order)).filter(({id}) =>
      lines.some(line => line.externalId === id),
    );
    for (const {id} of parcelsOf(missing)) {
      await this.caller.tell(`${this.parcelUrl(id)}/unpack`, {body: {}});
    }
    for (const {id} of missing) {
      await this.caller.tell(
        `${this.urls.lines}/id/${encodeURIComponent(id)}/cancelbymerchant`,
        {
          body: {reasonId: NO_STOCK},
        },
      );
    }
  }

  private async ownLines({
    externalId,
    marketplace: {orderNumber},
  }: ImportedOrder): Promise<unknown[]> {
    return (
      linesByOrder(orderNumber, await this.allLines(orderNumber))[
        externalId as string
      ] ?? []
    );
  }

  private async liveLines(order: ImportedOrder): Promise<Line[]> {
    const bodies = await this.ownLines(order);
    const lines = readable(lineSchema, bodies);
    if (lines.length < bodies.length) {
      throw this.caller.failure('unreadable', 'items');
    }
    const live = lines.filter(line => stateOf(line) !== 'cancelled');
    if (live.length === 0) {
      throw this.caller.failure('refused', lines[0]?.status ?? 'items');
    }
    return live;
  }

  /** The lines that may share its parcel. */
  private companionsOf({id}: Line): Promise<Array<string | null>> {
    return this.caller
      .call(
        `${this.urls.lines}/packageablewith/lineitemid/${encodeURIComponent(id)}`,
        companionsSchema,
      )
      .then(
        ({body}) => (body.lineItems ?? []).map(line => line.lineItemId),
        tolerating(meansNone, []),
      );
  }

  private parcelUrl(id: string): string {
    return `${this.urls.packages}/packagenumber/${encodeURIComponent(id)}`;
  }
}
