// Trendyol's calls that change a package.
import multipart from '@fastify/multipart';
import {pick} from 'es-toolkit';
import type {FastifyInstance, FastifyReply} from 'fastify';
import type {Request} from './loopback';
import type {Sale} from './sale';
import {refuse, type TrendyolPackage} from './trendyol-bodies';

interface Seller {
  packages: TrendyolPackage[];
  invoices: Map<number, Buffer>;
  effects: string[];
  statusLimit: number;
  sell(sale: Sale, fields: Partial<TrendyolPackage>): TrendyolPackage;
  setStatus(parcel: TrendyolPackage, status: string): void;
}

interface Update {
  status?: string;
  reasonId?: number;
  lines?: Array<{lineId: number; quantity: number}>;
  params?: {invoiceNumber?: string};
}

/** The one status from which each can be set. */
const COMES_AFTER: Record<string, string> = {
  Picking: 'Created',
  Invoiced: 'Picking',
};
const UNSUPPLIED_REASONS = [500, 501, 502, 504, 505, 506];
const LARGEST_FILE = 10_000_000;

function namesItsLines(parcel: TrendyolPackage, {lines = []}: Update): boolean {
  return (
    lines.length > 0 &&
    lines.every(({lineId, quantity}) =>
      parcel.lines.some(
        line =>
          line.lineId === lineId &&
          quantity > 0 &&
          quantity <= Number(line.quantity),
      ),
    )
  );
}

/** The package is cancelled, and whatever remains gets a new one. */
function cancel(
  seller: Seller,
  parcel: TrendyolPackage,
  {lines = [], reasonId}: Update,
): void {
  const rest = parcel.lines.flatMap(line => {
    const gone =
      lines.find(({lineId}) => lineId === line.lineId)?.quantity ?? 0;
    Object.assign(
      line,
      gone > 0 && {cancelledBy: 'seller', cancelReasonCode: reasonId},
    );
    const qty = Number(line.quantity) - gone;
    return qty > 0
      ? {
          qty,
          sku: String(line.stockCode),
          barcode: line.barcode,
          name: String(line.productName),
          price: Number(line.lineUnitPrice),
          vatRate: Number(line.vatRate),
        }
      : [];
  });
  seller.setStatus(parcel, 'UnSupplied');
  if (rest.length > 0) {
    seller.sell(
      {orderNumber: parcel.orderNumber, lines: rest},
      {
        ...pick(parcel, [
          'customerId',
          'invoiceAddress',
          'shipmentAddress',
          'agreedDeliveryDate',
        ]),
        createdBy: 'cancel',
        originPackageIds: [parcel.shipmentPackageId],
      },
    );
  }
}

export function routeTrendyolDesk(app: FastifyInstance, seller: Seller): void {
  const find = (id: unknown): TrendyolPackage | undefined =>
    seller.packages.find(each => each.shipmentPackageId === Number(id));
  const wrong = (reply: FastifyReply): FastifyReply =>
    refuse(reply, 400, 'invalid.status', 'Paket bu işlem için uygun değil.');
  let statusCalls: number[] = [];

  function routeUpdate(
    path: string,
    work: (
      parcel: TrendyolPackage,
      update: Update,
      reply: FastifyReply,
    ) => FastifyReply,
  ): void {
    app.put(
      `/order/sellers/:seller/shipment-packages/:id${path}`,
      ({params, body}: Request, reply) => {
        const parcel = find(params.id);
        if (!parcel) {
          return refuse(reply, 401, 'authorization.error', 'Yetkiniz yok.');
        }
        return namesItsLines(parcel, body as Update)
          ? work(parcel, body as Update, reply)
          : wrong(reply);
      },
    );
  }

  routeUpdate('', (parcel, {status = '', params}, reply) => {
    statusCalls = statusCalls.filter(at => at > Date.now() - 60_000);
    if (statusCalls.length >= seller.statusLimit) {
      return refuse(reply, 429, 'too.many.requests', 'too.many.requests');
    }
    statusCalls.push(Date.now());
    if (
      COMES_AFTER[status] !== parcel.status ||
      (status === 'Invoiced' && !params?.invoiceNumber)
    ) {
      return wrong(reply);
    }
    Object.assign(parcel, params);
    seller.setStatus(parcel, status);
    seller.effects.push(`${status} ${parcel.shipmentPackageId}`);
    return reply.send();
  });

  routeUpdate('/items/unsupplied', (parcel, update, reply) => {
    if (
      !['Created', 'Picking', 'Invoiced'].includes(parcel.status) ||
      !UNSUPPLIED_REASONS.includes(update.reasonId ?? 0)
    ) {
      return wrong(reply);
    }
    cancel(seller, parcel, update);
    seller.effects.push(`UnSupplied ${parcel.shipmentPackageId}`);
    return reply.send();
  });

  app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: {fileSize: LARGEST_FILE},
  });
  app.post('/sellers/:seller/seller-invoice-file', ({body}, reply) => {
    const {shipmentPackageId, file} = body as {
      shipmentPackageId?: string;
      file?: unknown;
    };
    const parcel = find(shipmentPackageId);
    if (
      !parcel ||
      !Buffer.isBuffer(file) ||
      file.toString('latin1', 0, 4) !== '%PDF'
    ) {
      return refuse(reply, 400, 'invalid.file', 'Paket ya da dosya geçersiz.');
    }
    if (parcel.invoiceStatus !== 'NotInvoiced') {
      return refuse(
        reply,
        400,
        'invoice.exists',
        'Pakete ait fatura önceden gönderilmiş.',
      );
    }
    parcel.invoiceStatus = 'Received';
    seller.invoices.set(parcel.shipmentPackageId, file);
    seller.effects.push(`InvoiceFile ${parcel.shipmentPackageId}`);
    return reply.send();
  });
}
