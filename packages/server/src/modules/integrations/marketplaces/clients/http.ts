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
  /** Makes it a POST. */
  body?: unknown;
}

const LONGEST_WAIT_MS = 6000;
const DETAIL_LENGTH = 200;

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
    let reply = await this.send(url, call);
    const wait = this.waitAskedBy(reply.response);
    if (wait !== null && wait <= LONGEST_WAIT_MS) {
      await delay(wait, this.account);
      reply = await this.send(url, call);
    }
    const {response, text} = reply;
    if (!response.ok) {
      const detail = [`HTTP ${response.status}`, messageIn(text)];
      throw this.failure(kindOf(response), detail.filter(Boolean).join(': '));
    }
    try {
      const body = schema.validateSync(JSON.parse(text));
      return {body, headers: response.headers};
    } catch (error) {
      const path = ValidationError.isError(error) && error.path;
      throw this.failure('unreadable', path || 'JSON');
    }
  }

  /** A service may quote the request back, so the credentials are taken out. */
  failure(kind: FailureKind, detail = ''): MarketplaceError {
    const {name, user, password} = this.account;
    const safe = [this.token, password, user].reduce(
      (text, secret) => text.replaceAll(secret, '…'),
      detail,
    );
    return new MarketplaceError(kind, name, safe.slice(0, DETAIL_LENGTH));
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
    {query = {}, body}: Call,
  ): Promise<{response: Response; text: string}> {
    const search = Object.entries(query)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
      .join('&');
    // Not AbortSignal.any: on Node 20 it lets a time-out be garbage collected.
    const {signal: stopping, timeoutMs} = this.account;
    const abort = new AbortController();
    const giveUp = (): void => abort.abort();
    stopping?.throwIfAborted();
    const timer = setTimeout(giveUp, timeoutMs);
    stopping?.addEventListener('abort', giveUp);
    try {
      const response = await fetch(search ? `${address}?${search}` : address, {
        method: body ? 'POST' : 'GET',
        headers: {
          accept: 'application/json',
          authorization: `Basic ${this.token}`,
          'user-agent': this.account.userAgent,
          ...(body ? {'content-type': 'application/json'} : {}),
        },
        body: body ? JSON.stringify(body) : undefined,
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
