import Fastify, {type FastifyInstance, type FastifyRequest} from 'fastify';

/** Answers matching requests wrongly on purpose. */
export interface Fault {
  /** Part of the path; every request unless given. */
  path?: string;
  /** Matching requests that pass before it starts. */
  after?: number;
  /** Until `mend` unless given. */
  times?: number;
  /** `hang` never answers, and `drop` closes the connection. */
  status: number | 'hang' | 'drop';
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
  url = '';
  protected readonly app: FastifyInstance = Fastify({
    forceCloseConnections: true,
  });
  private faults: Fault[] = [];

  constructor() {
    this.app.addHook('preHandler', (request, reply, next) => {
      const path = request.url.split('?')[0] ?? '';
      const {method, body} = request;
      this.requests.push({
        method,
        path,
        body,
        query: {...(request as Request).query},
      });
      const fault = this.faultFor(path);
      if (!fault) {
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
