// Hepsiburada's calls that change an order.
import type {FastifyInstance} from 'fastify';
import type {HepsiburadaLine} from './hepsiburada-bodies';
import type {Request} from './loopback';

interface Merchant {
  lines: HepsiburadaLine[];
  invoiceLinks: Map<string, string>;
  effects: string[];
  setStatus(lines: HepsiburadaLine[], status: string): void;
}

const CANCELLATIONS_A_DAY = 100;
const LINES = '/lineitems/merchantid/:merchant';
const PACKAGES = '/packages/merchantid/:merchant';

const isLoose = (line?: HepsiburadaLine): line is HepsiburadaLine =>
  line?.status === 'Open' || line?.status === 'Unpacked';

const canShare = (one: HepsiburadaLine, other: HepsiburadaLine): boolean =>
  one.customerId === other.customerId &&
  one.cargoCompany === other.cargoCompany;

/** The real one opens the link too. This one opens only those on its own machine. */
async function servesPdf(link: string): Promise<boolean> {
  if (!/^http:\/\/(127\.0\.0\.1|localhost):\d+\//.test(link)) {
    return /^https?:\/\/.+\.pdf$/.test(link);
  }
  const reply = await fetch(link, {redirect: 'manual'});
  await reply.arrayBuffer();
  return reply.headers.get('content-type') === 'application/pdf';
}

export function routeHepsiburadaDesk(
  app: FastifyInstance,
  merchant: Merchant,
): void {
  const lineWith = (id?: string): HepsiburadaLine | undefined =>
    merchant.lines.find(line => line.id === id);
  const inPackage = (number?: string): HepsiburadaLine[] =>
    merchant.lines.filter(line => line.packageNumber === number);
  let cancellations = 0;

  app.get(
    `${LINES}/packageablewith/lineitemid/:id`,
    ({params}: Request, reply) => {
      const line = lineWith(params.id);
      if (!isLoose(line)) {
        return reply.code(409).send({message: 'Line item is not open'});
      }
      const lineItems = merchant.lines
        .filter(
          other => other !== line && isLoose(other) && canShare(line, other),
        )
        .map(({id, orderNumber, quantity}) => ({
          lineItemId: id,
          orderNumber,
          quantity,
        }));
      return lineItems.length > 0 ? {lineItems} : reply.code(404).send();
    },
  );

  app.post(PACKAGES, ({body}, reply) => {
    const {lineItemRequests = []} = body as {
      lineItemRequests?: Array<{id: string}>;
    };
    const lines = lineItemRequests.map(({id}) => lineWith(id));
    const [first] = lines;
    if (
      !first ||
      !lines.every(isLoose) ||
      !lines.every(line => canShare(first, line))
    ) {
      return reply.code(409).send({message: 'Line items cannot be packaged'});
    }
    merchant.setStatus(lines, 'Packaged');
    merchant.effects.push(`Packaged ${first.orderNumber}`);
    return reply
      .code(201)
      .send({packageNumber: first.packageNumber, barcode: first.barcode});
  });

  app.post(
    `${PACKAGES}/packagenumber/:number/unpack`,
    ({params}: Request, reply) => {
      const lines = inPackage(params.number);
      if (lines[0]?.status !== 'Packaged') {
        return reply.code(404).send({message: 'Package not found'});
      }
      merchant.setStatus(lines, 'Unpacked');
      merchant.effects.push(`Unpacked ${lines[0].orderNumber}`);
      return reply.send();
    },
  );

  app.put(
    `${PACKAGES}/packagenumber/:number/invoice`,
    async ({params: {number = ''}, body}: Request, reply) => {
      const {invoiceLink = ''} = body as {invoiceLink?: string};
      const [line] = inPackage(number);
      if (!line) {
        return reply
          .code(403)
          .send({message: 'Package belongs to another merchant'});
      }
      if (!(await servesPdf(invoiceLink))) {
        return reply.code(400).send({message: 'Invoice link must serve a PDF'});
      }
      if (merchant.invoiceLinks.has(number)) {
        return reply
          .code(409)
          .send({message: 'Package already has an invoice'});
      }
      merchant.invoiceLinks.set(number, invoiceLink);
      merchant.effects.push(`InvoiceLink ${line.orderNumber}`);
      return reply.code(204).send();
    },
  );

  app.post(
    `${LINES}/id/:id/cancelbymerchant`,
    ({params, body}: Request, reply) => {
      const line = lineWith(params.id);
      if (!isLoose(line) || !(body as {reasonId?: number}).reasonId) {
        return reply.code(409).send({message: 'Line item cannot be cancelled'});
      }
      if (++cancellations > CANCELLATIONS_A_DAY) {
        return reply
          .code(406)
          .send({message: 'Daily cancellation limit reached'});
      }
      merchant.setStatus([line], 'CancelledByMerchant');
      merchant.effects.push(`Cancelled ${line.orderNumber}`);
      return reply.send();
    },
  );
}
