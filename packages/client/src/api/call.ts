import {DATA_VERSION, DATA_VERSION_HEADER, REFUSAL_STATUS} from '@erp/domain';
import {attempt, isNil} from 'es-toolkit';
import {deviceFailure, Failure, type FailureBody} from '../failure';
import type {Platform} from '../platform';
import type {ApiReply, ApiRequest, Method} from './api';

const TIMEOUT_MS = 20_000;

export interface CallOptions extends Pick<
  ApiRequest,
  'wantsBytes' | 'onProgress'
> {
  query?: Record<string, string | number | boolean | null | undefined>;
  /** Bytes go as they are; anything else goes as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

function queryString(query: CallOptions['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    isNil(value) ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function encoded(body: unknown): Pick<ApiRequest, 'body' | 'headers'> {
  if (body === undefined) {
    return {headers: {}};
  }
  return body instanceof Uint8Array
    ? {body, headers: {'content-type': 'application/octet-stream'}}
    : {
        body: JSON.stringify(body),
        headers: {'content-type': 'application/json'},
      };
}

/** A proxy or a Wi-Fi sign-in page may answer in our server's place. */
export function readJson<Answer>(platform: Platform, reply: ApiReply): Answer {
  const [error, answer] = attempt(() =>
    reply.body === '' && reply.status !== 200
      ? undefined
      : JSON.parse(reply.body as string),
  );
  if (error) {
    throw deviceFailure('BAD_REPLY', platform.language());
  }
  return answer as Answer;
}

/** Makes one request, and throws a `Failure` unless it succeeded. */
export async function callServer(
  platform: Platform,
  server: string,
  method: Method,
  path: string,
  options: CallOptions = {},
): Promise<ApiReply> {
  const language = platform.language();
  const {body, headers} = encoded(options.body);
  const limit = new AbortController();
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => limit.abort(), options.timeoutMs ?? TIMEOUT_MS);
  let timer = startTimer();
  // A file that keeps moving may take as long as it needs.
  function onProgress(fraction: number): void {
    clearTimeout(timer);
    timer = startTimer();
    options.onProgress?.(fraction);
  }
  options.signal?.addEventListener('abort', () => limit.abort());
  const reply = await platform.api
    .request({
      method,
      url: `${server}/api${path}${queryString(options.query)}`,
      headers: {
        'accept-language': language,
        [DATA_VERSION_HEADER]: `${DATA_VERSION}`,
        ...headers,
        ...options.headers,
      },
      body,
      wantsBytes: options.wantsBytes,
      onProgress: options.onProgress && onProgress,
      signal: limit.signal,
    })
    .catch(() => {
      const code = limit.signal.aborted ? 'TIMEOUT' : 'OFFLINE';
      throw deviceFailure(code, language);
    })
    .finally(() => clearTimeout(timer));
  if (reply.status < 300) {
    return reply;
  }
  const [, refusal] = attempt(
    () => JSON.parse(reply.body as string) as Partial<FailureBody> | null,
  );
  if (refusal?.code && refusal.message) {
    throw new Failure(refusal as FailureBody);
  }
  // A proxy's size limit is final: taken for an outage, it would block the queue for good.
  const isTooLarge = reply.status === REFUSAL_STATUS.TOO_LARGE;
  throw deviceFailure(isTooLarge ? 'TOO_LARGE' : 'BAD_REPLY', language);
}
