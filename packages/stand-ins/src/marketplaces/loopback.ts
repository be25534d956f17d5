import Fastify, {type FastifyInstance, type FastifyRequest} from 'fastify';

/** Answers matching requests wrongly on purpose. */
export interface Fault {
  /** Part of the path; every request unless given. */
  path?: string;
  /** Matching requests that pass before it starts. */
  after?: number;
  /** Until `mend` unless given. */
  times?: number;
  /** `hang` never answers, `drop` closes the connection, and `loseReply` does so after the work. */
  status: number | 'hang' | 'drop' | 'loseReply';
  body?: unknown;
  headers?: Record<string, string>;
}

export interface SeenRequest {
  method: string;
  path: string;
  query: Record<string, string | undefined>;
  body: unknown;
}

export type Request = FastifyRequest<{
  Params: Record<string, string>;
  Querystring: Record<string, string | undefined>;
}>;

export function basicAuth(user: string, password: string): string {
  return `Basic ${btoa(`${user}:${password}`)}`;
}

/** What both marketplace stand-ins share: a port on loopback, a request log and faults. */
export abstract class Loopback {
  readonly requests: SeenRequest[] = [];
  /** Each change that a call made to an order, such as `Picking 4100000001`. */
  readonly effects: string[] = [];
  /** Asked at each request that no other fault matches. */
  weather?: (request: SeenRequest) => Fault | undefined;
  url = '';
  protected readonly app: FastifyInstance = Fastify({
    forceCloseConnections: true,
  });
  private faults: Fault[] = [];

  constructor() {
    const unanswered = new WeakSet<FastifyRequest>();
    this.app.addHook('onSend', async request => {
      if (unanswered.has(request)) {
        request.socket.destroy();
      }
    });
    this.app.addHook('preHandler', (request, reply, next) => {
      const path = request.url.split('?')[0] ?? '';
      const {method, body} = request;
      const seen = {method, path, body, query: {...(request as Request).query}};
      this.requests.push(seen);
      const fault = this.faultFor(path) ?? this.weather?.(seen);
      if (fault?.status === 'loseReply') {
        unanswered.add(request);
        next();
      } else if (!fault) {
        next();
      } else if (fault.status === 'drop') {
        request.socket.destroy();
      } else if (fault.status !== 'hang') {
        reply
          .code(fault.status)
          .headers(fault.headers ?? {})
          .send(fault.body);
      }
    });
  }

  async start(): Promise<this> {
    this.url = await this.app.listen({host: '127.0.0.1', port: 0});
    return this;
  }

  async close(): Promise<void> {
    await this.app.close();
  }

  fail(fault: Fault): void {
    this.faults.push({...fault});
  }

  mend(): void {
    this.faults = [];
    this.weather = undefined;
  }

  private faultFor(path: string): Fault | undefined {
    const fault = this.faults.find(
      each => each.times !== 0 && path.includes(each.path ?? ''),
    );
    if (fault?.after) {
      fault.after -= 1;
      return undefined;
    }
    if (fault?.times) {
      fault.times -= 1;
    }
    return fault;
  }
}
