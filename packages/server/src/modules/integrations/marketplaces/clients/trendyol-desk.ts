import type {ImportedOrder} from '@erp/domain';
import * as yup from 'yup';
import type {MissingLines, OrderDesk, OutgoingInvoice, Reading} from './client';
import type {Caller} from './http';
import {items} from './reading';
import {OUT_OF_STOCK, readPackage} from './trendyol-orders';

const pageSchema = yup.object({content: items()});

function linesBody(
  lines: Array<{externalId?: string; qty: string | number}>,
): object[] {
  return lines.map(line => ({
    lineId: Number(line.externalId),
    quantity: Number(line.qty),
  }));
}

export class TrendyolDesk implements OrderDesk {
  constructor(
    private readonly caller: Caller,
    private readonly urls: {orders: string; seller: string},
  ) {}

  async lookUp({externalId}: ImportedOrder): Promise<Reading | null> {
    const {body} = await this.caller.call(
      `${this.urls.orders}/v2/orders`,
      pageSchema,
      {
        query: {shipmentPackageIds: externalId as string},
      },
    );
    return (
      body.content
        .map(readPackage)
        .find(each => 'fault' in each || each.externalId === externalId) ?? null
    );
  }

  pack(order: ImportedOrder): Promise<void> {
    return this.update(order, '', {
      status: 'Picking',
      lines: linesBody(order.lines),
      params: {},
    });
  }

  sendInvoiceNumber(
    order: ImportedOrder,
    invoiceNumber: string,
  ): Promise<void> {
    return this.update(order, '', {
      status: 'Invoiced',
      lines: linesBody(order.lines),
      params: {invoiceNumber},
    });
  }

  async sendInvoice(
    {externalId}: ImportedOrder,
    invoice: OutgoingInvoice,
  ): Promise<void> {
    const body = new FormData();
    const pdf = new Blob([new Uint8Array(await invoice.pdf())], {
      type: 'application/pdf',
    });
    body.set('shipmentPackageId', externalId as string);
    body.set('file', pdf, `${invoice.number ?? 'fatura'}.pdf`);
    await this.caller.tell(`${this.urls.seller}/seller-invoice-file`, {body});
  }

  reportUnsupplied(order: ImportedOrder, lines: MissingLines): Promise<void> {
    return this.update(order, '/items/unsupplied', {
      reasonId: OUT_OF_STOCK,
      lines: linesBody(lines),
    });
  }

  private async update(
    {externalId}: ImportedOrder,
    path: string,
    body: object,
  ): Promise<void> {
    const url = `${this.urls.orders}/shipment-packages/${encodeURIComponent(externalId as string)}${path}`;
    await this.caller.tell(url, {method: 'PUT', body});
  }
}
