import {
  createHttpApi,
  type Api,
  type ApiReply,
  type ApiRequest,
  type LiveListener,
} from '@erp/client';
import {REFUSAL_STATUS, type RefusalBody} from '@erp/domain';
import {delay} from 'es-toolkit';
import WebSocket from 'ws';

const CLOSED_ABNORMALLY = 1006;

/** What becomes of one request. A `repeated` one reaches the server twice. */
export type Fate = 'delivered' | 'lost' | 'replyLost' | 'repeated';

const isWrite = ({method, url}: ApiRequest): boolean =>
  method !== 'GET' && !url.includes('/api/auth/');

function replyOf(body: RefusalBody): ApiReply {
  const status = REFUSAL_STATUS[body.code];
  return {status, header: () => null, body: JSON.stringify(body)};
}

/** The way to a real server, behind switches for all that can go wrong on it. */
export class FakeApi implements Api {
  delayMs = 0;
  /** Decides about each request that the switches let through. */
  fateOf: (request: ApiRequest) => Fate = () => 'delivered';
  /** Hears each of the server's replies, also one that is then lost. */
  onReply?: (request: ApiRequest, reply: ApiReply) => Promise<void>;
  /** Off shows what idempotency keys prevent. */
  sendsIdempotencyKeys = true;
  /** Makes a small workspace's feed take several pages. */
  pageLimit: number | null = null;
  /** Every request that reached the server. */
  readonly delivered: ApiRequest[] = [];

  private readonly real = createHttpApi(WebSocket as never);
  private readonly streams = new Set<() => void>();
  private readonly nextWrites: Array<Fate | RefusalBody> = [];
  private readonly seenTokens = new Set<string>();
  private readonly expiredTokens = new Set<string>();
  private refusesRefresh = false;
  private offline = false;

  setOffline(offline: boolean): void {
    this.offline = offline;
    if (offline) {
      [...this.streams].forEach(cut => cut());
    }
  }

  /** The access tokens used so far get a 401; with `all`, so does refreshing, until the next sign-in. */
  expireTokens(which: 'access' | 'all' = 'access'): void {
    this.seenTokens.forEach(token => this.expiredTokens.add(token));
    this.refusesRefresh = which === 'all';
  }

  /** The next write gets this 409, 422 or other refusal without reaching the server. */
  refuseNextWrite(refusal: RefusalBody): void {
    this.nextWrites.push(refusal);
  }

  /** The fates of the next writes, in order. */
  planWrites(...fates: Fate[]): void {
    this.nextWrites.push(...fates);
  }

  async request(request: ApiRequest): Promise<ApiReply> {
    if (this.delayMs > 0) {
      await delay(this.delayMs, {signal: request.signal});
    }
    if (this.offline) {
      throw new Error('The network is off.');
    }
    if (this.isExpired(request)) {
      const message = 'Please sign in again';
      return replyOf({code: 'UNAUTHENTICATED', message});
    }
    const planned = isWrite(request) ? this.nextWrites.shift() : undefined;
    if (typeof planned === 'object') {
      return replyOf(planned);
    }
    const fate = planned ?? this.fateOf(request);
    if (fate === 'lost') {
      throw new Error('The request was lost.');
    }
    if (fate === 'repeated') {
      await this.deliver(request);
    }
    const reply = await this.deliver(request);
    await this.onReply?.(request, reply);
    if (fate === 'replyLost') {
      throw new Error('The reply was lost.');
    }
    return reply;
  }

  listen(url: string, greeting: string, listener: LiveListener): () => void {
    const close = this.offline
      ? undefined
      : this.real.listen(url, greeting, {
          onMessage: listener.onMessage,
          onClose: code => {
            this.streams.delete(cut);
            listener.onClose(code);
          },
        });
    const hangUp = (): boolean => {
      close?.();
      return this.streams.delete(cut);
    };
    const cut = (): void => {
      if (hangUp()) {
        listener.onClose(CLOSED_ABNORMALLY);
      }
    };
    this.streams.add(cut);
    if (this.offline) {
      setTimeout(cut);
    }
    return hangUp;
  }

  private isExpired({url, headers}: ApiRequest): boolean {
    if (url.endsWith('/auth/login')) {
      this.refusesRefresh = false;
    }
    const {authorization} = headers;
    if (!authorization) {
      return this.refusesRefresh && url.endsWith('/auth/refresh');
    }
    this.seenTokens.add(authorization);
    return this.expiredTokens.has(authorization);
  }

  private deliver(request: ApiRequest): Promise<ApiReply> {
    const {'idempotency-key': key, ...withoutKey} = request.headers;
    this.delivered.push(request);
    return this.real.request({
      ...request,
      url: request.url.replace(
        /(?<=limit=)\d+/,
        asked => `${this.pageLimit ?? asked}`,
      ),
      headers: this.sendsIdempotencyKeys ? request.headers : withoutKey,
    });
  }
}
