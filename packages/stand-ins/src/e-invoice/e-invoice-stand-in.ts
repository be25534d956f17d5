import multipart from '@fastify/multipart';
import fastify, {type FastifyReply, type FastifyRequest} from 'fastify';
import {
  readHeader,
  statusBody,
  type HeldDocument,
  type Verdict,
} from './held-document';

type Call = 'lookup' | 'send' | 'status' | 'cancel' | 'series';
type Channel = HeldDocument['channel'];

export type EInvoiceFault =
  /** Refuses in the provider's error shape, or without a `code` as a proxy would. */
  | {status: number; code?: number; description?: string}
  /** Answers with this JSON in place of doing the work. */
  | {body: object}
  /** Does the work, then drops the connection. */
  | 'loseReply'
  /** Does the work, and never answers. */
  | 'stall'
  /** Drops the connection before doing anything. */
  | 'drop';

export interface EInvoiceStandInOptions {
  apiKey?: string;
  /** The tax numbers of registered e-Fatura users. */
  registered?: string[];
  /** What becomes of each new document. */
  verdict?: Verdict;
}

class ProviderError extends Error {
  constructor(
    readonly status: number,
    readonly code: number,
    description: string,
  ) {
    super(description);
  }
}

const mailboxOf = (taxNumber: string): string =>
  `urn:mail:pk+${taxNumber}@example.com`;

/** An e-invoice gateway on loopback that speaks Nilvera's dialect. Change its fields at any time. */
export class EInvoiceStandIn {
  url = '';
  apiKey: string;
  verdict: Verdict;
  /** Each new document takes one. */
  credits = Infinity;
  readonly registered: Set<string>;
  readonly documents = new Map<string, HeldDocument>();
  readonly calls: Call[] = [];
  /** Each fault stands until it is deleted, or `times` have passed. */
  readonly faults = new Map<Call, {fault: EInvoiceFault; times: number}>();
  private readonly app = fastify({forceCloseConnections: true});

  private constructor(options: EInvoiceStandInOptions) {
    this.apiKey = options.apiKey ?? 'stand-in-api-key';
    this.verdict = options.verdict ?? 'accepted';
    this.registered = new Set(options.registered);
  }

  static async start(
    options: EInvoiceStandInOptions = {},
  ): Promise<EInvoiceStandIn> {
    const standIn = new EInvoiceStandIn(options);
    await standIn.app.register(multipart, {limits: {fileSize: 20_000_000}});
    standIn.addRoutes();
    standIn.url = await standIn.app.listen({host: '127.0.0.1', port: 0});
    return standIn;
  }

  fail(call: Call, fault: EInvoiceFault, times = Infinity): void {
    this.faults.set(call, {fault, times});
  }

  close(): Promise<void> {
    return this.app.close();
  }

  private addRoutes(): void {
    this.route(
      'lookup',
      'GET /general/GlobalCompany/Check/TaxNumber/:key',
      key => this.lookUp(key),
    );
    for (const channel of ['einvoice', 'earchive'] as const) {
      const folder = channel === 'einvoice' ? 'Sale' : 'Invoices';
      this.route('send', `POST /${channel}/Send/Xml`, (_, request) =>
        this.receive(channel, request),
      );
      this.route('series', `GET /${channel}/Series`, () =>
        this.listSeries(channel),
      );
      this.route('status', `GET /${channel}/${folder}/:key/Status`, uuid =>
        statusBody(this.find(channel, uuid)),
      );
    }
    this.route('cancel', 'PUT /earchive/Invoices/:key/Cancel', uuid => {
      const document = this.find('earchive', uuid);
      if (document.cancelled) {
        throw new ProviderError(422, 2026, 'Fatura zaten iptal edilmiş.');
      }
      document.cancelled = true;
      return [`${document.number} iptal edildi.`];
    });
    this.app.setErrorHandler((error, _, reply) => {
      if (!(error instanceof ProviderError)) {
        throw error;
      }
      return reply.status(error.status).send({
        Message: 'İstek işlenemedi.',
        Errors: [{Code: error.code, Description: error.message, Detail: null}],
      });
    });
  }

  private route(
    call: Call,
    route: string,
    work: (key: string, request: FastifyRequest) => unknown,
  ): void {
    const [method = '', url = ''] = route.split(' ');
    this.app.route<{Params: {key?: string}}>({
      method,
      url,
      handler: async (request, reply) => {
        this.calls.push(call);
        if (request.headers.authorization !== `Bearer ${this.apiKey}`) {
          return reply.status(401).send();
        }
        return this.answer(call, reply, () =>
          work(request.params.key ?? '', request),
        );
      },
    });
  }

  private async answer(
    call: Call,
    reply: FastifyReply,
    work: () => unknown,
  ): Promise<unknown> {
    const switched = this.faults.get(call);
    if (!switched || switched.times-- <= 0) {
      return work();
    }
    const {fault} = switched;
    if (typeof fault === 'object') {
      if ('body' in fault) {
        return fault.body;
      }
      if (fault.code === undefined) {
        return reply
          .status(fault.status)
          .type('text/html')
          .send('<h1>Error</h1>');
      }
      throw new ProviderError(
        fault.status,
        fault.code,
        fault.description ?? 'Hata',
      );
    }
    reply.hijack();
    if (fault !== 'drop') {
      await Promise.allSettled([(async () => work())()]);
    }
    return fault === 'stall' ? undefined : reply.raw.destroy();
  }

  private lookUp(taxNumber: string): object[] {
    const since = '2020-01-01T00:00:00';
    return this.registered.has(taxNumber)
      ? [
          {
            TaxNumber: taxNumber,
            Title: 'Kayıtlı Alıcı',
            Name: mailboxOf(taxNumber),
            Type: 'OZEL',
            DocumentType: 'Invoice',
            CreationTime: since,
            FirstCreatedTime: since,
          },
        ]
      : [];
  }

  private listSeries(channel: Channel): object {
    const numbers = [...this.documents.values()]
      .filter(document => document.channel === channel)
      .map(document => document.number);
    const latest = new Map(
      numbers.sort().map(each => [each.slice(0, 7), each]),
    );
    return {
      Page: 1,
      TotalPages: 1,
      Content: [...latest.values()].map(number => ({
        Name: number.slice(0, 3),
        IsActive: true,
        Details: [
          {Year: number.slice(3, 7), OrdinalNumber: Number(number.slice(7))},
        ],
      })),
    };
  }

  private async receive(
    channel: Channel,
    request: FastifyRequest,
  ): Promise<object> {
    const file = await request.file();
    const header =
      file?.fieldname === 'file' && readHeader(String(await file.toBuffer()));
    if (
      !header ||
      (header.profile === 'EARSIVFATURA') !== (channel === 'earchive')
    ) {
      throw new ProviderError(422, 2015, 'Şema ya da şematron hatası.');
    }
    const {uuid, number, buyerTaxNumber} = header;
    const isRegistered = this.registered.has(buyerTaxNumber);
    const {Alias} = request.query as {Alias?: string};
    const known = this.documents.get(uuid);
    const refusals: Array<[boolean, ProviderError]> = [
      [
        known !== undefined && known.verdict !== 'undelivered',
        new ProviderError(409, 1001, 'Bu ETTN ile bir fatura var.'),
      ],
      [
        !known &&
          [...this.documents.values()].some(each => each.number === number),
        new ProviderError(409, 1004, 'Bu numarayla bir fatura var.'),
      ],
      [
        number.slice(3, 7) !== header.issueDate.slice(0, 4),
        new ProviderError(422, 2100, 'Seri ile fatura yılı uyuşmuyor.'),
      ],
      [
        channel === 'earchive' && isRegistered,
        new ProviderError(422, 2025, 'Alıcı e-Fatura mükellefi.'),
      ],
      [
        channel === 'einvoice' && !isRegistered,
        new ProviderError(422, 2054, 'Alıcı e-Fatura mükellefi değil.'),
      ],
      [
        channel === 'einvoice' && Alias !== mailboxOf(buyerTaxNumber),
        new ProviderError(404, 3000, 'Alıcı etiketi bulunamadı.'),
      ],
      [this.credits < 1, new ProviderError(422, 2078, 'Yeterli kontör yok.')],
    ];
    const refusal = refusals.find(([applies]) => applies);
    if (refusal) {
      throw refusal[1];
    }
    this.credits -= 1;
    const {verdict} = this;
    this.documents.set(uuid, {...header, channel, verdict, cancelled: false});
    return {UUID: uuid, InvoiceNumber: number};
  }

  private find(channel: Channel, uuid: string): HeldDocument {
    const document = this.documents.get(uuid);
    if (document?.channel !== channel) {
      throw new ProviderError(404, 3003, 'Belge bulunamadı.');
    }
    return document;
  }
}
