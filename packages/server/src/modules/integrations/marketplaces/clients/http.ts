import {setMaxListeners} from 'node:events';
import {attempt, delay} from 'es-toolkit';
import {ValidationError, type Schema} from 'yup';
import {MarketplaceError, type FailureKind} from './failures';

export interface Patience {
  timeoutMs: number;
  /** The wait after a 429 that names none, and Trendyol's gap between pages. */
  pauseMs: number;
  /** Ends every call and wait when the server stops. */
  signal?: AbortSignal;
}

export interface Account extends Patience {
  name: string;
  user: string;
  password: string;
  userAgent: string;
}

export interface Call {
  query?: Record<string, string | number | undefined>;
  /** JSON or a form. It makes the call a POST unless `method` says otherwise. */
  body?: unknown;
  method?: 'POST' | 'PUT';
}

const LONGEST_WAIT_MS = 6000;
const DETAIL_LENGTH = 200;
/** Trendyol's can have more digits than a JavaScript number keeps. */
const TRACKING_NUMBER = /("cargoTrackingNumber"\s*:\s*)(\d+)(?=\s*[,}])/g;

/** The message in any of the marketplaces' error shapes: objects, a bare string, or text. */
function messageIn(text: string): string {
  const [, body] = attempt(() => JSON.parse(text));
  const message: unknown =
    body === null ? text : (body.errors?.[0]?.message ?? body.message ?? body);
  return typeof message === 'string' && !message.startsWith('<') ? message : '';
}

function kindOf({status, headers}: Response): FailureKind {
  if (status === 403 && headers.get('content-type')?.includes('html')) {
    return 'blocked';
  }
  if (status === 401 || status === 403) {
    return 'credentials';
  }
  if (status === 429) {
    return 'rateLimited';
  }
  return status >= 500 ? 'outage' : 'refused';
}

/** JSON over HTTP with Basic authentication, as both marketplaces take it. */
export class Caller {
  private readonly token: string;

  constructor(private readonly account: Account) {
    this.token = btoa(`${account.user}:${account.password}`);
    if (account.signal) {
      setMaxListeners(0, account.signal);
    }
  }

  async call<Body>(
    url: string,
    schema: Schema<Body>,
    call: Call = {},
  ): Promise<{body: Body; headers: Headers}> {
    const {response, text} = await this.tell(url, call);
    try {
      const body = schema.validateSync(
        JSON.parse(text.replace(TRACKING_NUMBER, '$1"$2"')),
      );
      return {body, headers: response.headers};
    } catch (error) {
      const path = ValidationError.isError(error) && error.path;
      throw this.failure('unreadable', path || 'JSON');
    }
  }

  /** A call whose success may have no body. */
  async tell(
    url: string,
    call: Call,
  ): Promise<{response: Response; text: string}> {
    let reply = await this.send(url, call);
    const wait = this.waitAskedBy(reply.response);
    if (wait !== null && wait <= LONGEST_WAIT_MS) {
      await delay(wait, this.account);
      reply = await this.send(url, call);
    }
    const {response, text} = reply;
    if (!response.ok) {
      const detail = [`HTTP ${response.status}`, messageIn(text)];
      throw this.failure(
        kindOf(response),
        detail.filter(Boolean).join(': '),
        response.status,
      );
    }
    // A proxy's page proves nothing.
    if (text.trimStart().startsWith('<')) {
      throw this.failure('unreadable', 'JSON');
    }
    return reply;
  }

  /** A service may quote the request back, so the credentials are taken out. */
  failure(kind: FailureKind, detail = '', status?: number): MarketplaceError {
    const {name, user, password} = this.account;
    const safe = [this.token, password, user].reduce(
      (text, secret) => text.replaceAll(secret, '…'),
      detail,
    );
    return new MarketplaceError(
      kind,
      name,
      safe.slice(0, DETAIL_LENGTH),
      status,
    );
  }

  private waitAskedBy({status, headers}: Response): number | null {
    if (status !== 429) {
      return null;
    }
    const seconds =
      headers.get('retry-after') ?? headers.get('x-ratelimit-reset');
    return seconds === null ? this.account.pauseMs : Number(seconds) * 1000;
  }

  private async send(
    address: string,
    {query = {}, body, method}: Call,
  ): Promise<{response: Response; text: string}> {
    const search = Object.entries(query)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
      .join('&');
    const form = body instanceof FormData ? body : undefined;
    const json = body && !form ? JSON.stringify(body) : undefined;
    // Not AbortSignal.any: on Node 20 it lets a time-out be garbage collected.
    const {signal: stopping, timeoutMs} = this.account;
    const abort = new AbortController();
    const giveUp = (): void => abort.abort();
    stopping?.throwIfAborted();
    const timer = setTimeout(giveUp, timeoutMs);
    stopping?.addEventListener('abort', giveUp);
    try {
      const response = await fetch(search ? `${address}?${search}` : address, {
        method: method ?? (body ? 'POST' : 'GET'),
        headers: {
          accept: 'application/json',
          authorization: `Basic ${this.token}`,
          'user-agent': this.account.userAgent,
          ...(json ? {'content-type': 'application/json'} : {}),
        },
        body: json ?? form,
        // Only the operator names the hosts that this server calls.
        redirect: 'manual',
        signal: abort.signal,
      });
      return {response, text: await response.text()};
    } catch {
      throw this.failure(abort.signal.aborted ? 'timeOut' : 'unreachable');
    } finally {
      clearTimeout(timer);
      stopping?.removeEventListener('abort', giveUp);
    }
  }
}
