// The REST dialect that Nilvera documents. Its address is the operator's setting.
import {attempt, compact, sortBy, uniq} from 'es-toolkit';
import * as yup from 'yup';
import {
  GatewayError,
  type DocumentKey,
  type DocumentState,
  type EInvoiceGateway,
  type LastCount,
} from './gateway';

/** A lookup and an upload that both stall still end within 30 seconds. */
const TIMEOUT_MS = 12_000;
const LONGEST_DETAIL = 500;
const MOST_SERIES_PAGES = 20;

const UUID_EXISTS = 1001;
const NO_SUCH_DOCUMENT = [3003, 3004, 3006];
const NO_SUCH_MAILBOX = [3000, 3002, 3004];
/**
 * Faults of the document itself: a taken number, the schema, the wrong kind for its buyer,
 * the wrong year. Any other code, such as one for credits, leaves it fit to be sent again.
 */
const DOCUMENT_ERRORS = [
  1004, 1012, 2015, 2018, 2025, 2053, 2054, 2058, 2059, 2060, 2061, 2063, 2100,
];
/** Failures inside the provider, and a cancellation that it cannot take yet. */
const PASSING_ERRORS = [2004, 2005, 2011, 2028, 2029, 2057, 2097];
/** The tax authority's envelope codes. */
const GIB_STILL_DELIVERING = [1200, 1210, 1220];
const GIB_MAY_RESEND = [1215, 1230];

const words = yup.string().nullable();
const errorBody = yup.object({
  Message: words,
  Errors: yup
    .array(yup.object({Code: yup.number(), Description: words, Detail: words}))
    .nullable(),
});
const lookupBody = yup
  .array(yup.object({Name: yup.string().required(), Type: words}))
  .required();
const sendBody = yup.object({UUID: yup.string().required()});
const invoiceStatusBody = yup.object({
  InvoiceStatus: yup.object({
    Code: yup.string().required(),
    Description: words,
    DetailDescription: words,
  }),
  Answer: yup.object({AnswerCode: words, AnswerNote: words}).nullable(),
  EnvelopeInfo: yup
    .object({GIBCode: yup.number().nullable(), GIBDescription: words})
    .nullable(),
});
const archiveStatusBody = yup.object({
  StatusCode: yup.string().required(),
  StatusDetail: words,
  CancelStatus: yup.boolean().nullable(),
});
const cancelBody = yup.array().required();
const seriesYear = yup.object({
  Year: yup.number().integer().required(),
  OrdinalNumber: yup.number().integer().required(),
});
const seriesBody = yup.object({
  TotalPages: yup.number(),
  Content: yup
    .array(
      yup.object({
        Name: yup.string().required(),
        Details: yup.array(seriesYear).required(),
      }),
    )
    .required(),
});

interface Reply {
  status: number;
  /** Undefined unless it is JSON. */
  body: unknown;
}

function inWords(...parts: Array<string | null | undefined>): string {
  return uniq(compact(parts)).join(' – ').slice(0, LONGEST_DETAIL);
}

function errorsOf({body}: Reply): {codes: number[]; detail: string} {
  const known = errorBody.isValidSync(body) ? errorBody.cast(body) : {};
  const errors = known.Errors ?? [];
  return {
    codes: errors.flatMap(error => error.Code ?? []),
    detail:
      inWords(...errors.flatMap(error => [error.Description, error.Detail])) ||
      inWords(known.Message),
  };
}

function hasCode(reply: Reply, among: number[]): boolean {
  return errorsOf(reply).codes.some(code => among.includes(code));
}

function failureOf(reply: Reply): GatewayError {
  const {status} = reply;
  const {codes, detail} = errorsOf(reply);
  if (status === 401 || status === 403) {
    return new GatewayError('unauthorised', detail);
  }
  if (hasCode(reply, DOCUMENT_ERRORS)) {
    return new GatewayError('refused', detail);
  }
  // A 404 without the provider's error body is a wrong address.
  const isItsNo =
    [400, 404, 409, 422].includes(status) &&
    detail !== '' &&
    (status !== 404 || codes.length > 0);
  return isItsNo && !hasCode(reply, PASSING_ERRORS)
    ? new GatewayError('account', detail)
    : new GatewayError('unreachable', inWords(`HTTP ${status}`, detail));
}

/** The body of a success. Anything else, such as a proxy's page, proves nothing. */
function bodyOf<Body>(reply: Reply, schema: yup.Schema<Body>): Body {
  if (reply.status < 200 || reply.status > 299) {
    throw failureOf(reply);
  }
  if (!schema.isValidSync(reply.body)) {
    throw new GatewayError('unreachable');
  }
  return schema.cast(reply.body);
}

/** `Type` has been seen to tell private from public bodies, and mailboxes (PK) from senders (GB). */
function mailboxIn(reply: Reply): string | null {
  const rows = bodyOf(reply, lookupBody);
  if (rows.some(({Type}) => Type?.toUpperCase() === 'KAMU')) {
    throw new GatewayError('publicBody');
  }
  const [best] = sortBy(rows, [
    ({Name, Type}) => Number(Type === 'GB' || /gb@/i.test(Name)),
    ({Name}) => Number(!/defaultpk/i.test(Name)),
  ]);
  return best?.Name ?? null;
}

function invoiceState(reply: Reply, key: DocumentKey): DocumentState {
  const {InvoiceStatus, Answer, EnvelopeInfo} = bodyOf(
    reply,
    invoiceStatusBody,
  );
  const answer = Answer?.AnswerCode ?? 'unknown';
  const gibCode = EnvelopeInfo?.GIBCode ?? 0;
  if (answer === 'rejected') {
    return {state: 'buyerRejected', detail: inWords(Answer?.AnswerNote)};
  }
  if (
    InvoiceStatus.Code === 'error' &&
    !GIB_STILL_DELIVERING.includes(gibCode)
  ) {
    return {
      state: GIB_MAY_RESEND.includes(gibCode) ? 'undelivered' : 'refused',
      detail: inWords(
        InvoiceStatus.Description,
        InvoiceStatus.DetailDescription,
        EnvelopeInfo?.GIBDescription,
      ),
    };
  }
  // Delivery is not acceptance while the buyer may still reject.
  const awaitsBuyer =
    answer === 'waitingForApproval' ||
    (answer === 'unknown' && key.scenario === 'TICARIFATURA');
  if (InvoiceStatus.Code !== 'succeed') {
    return {state: 'pending'};
  }
  return awaitsBuyer
    ? {state: 'pending', awaits: 'buyer'}
    : {state: 'accepted'};
}

function archiveState(reply: Reply): DocumentState {
  const {StatusCode, StatusDetail, CancelStatus} = bodyOf(
    reply,
    archiveStatusBody,
  );
  if (CancelStatus) {
    return {state: 'cancelled'};
  }
  if (StatusCode === 'error') {
    return {state: 'refused', detail: inWords(StatusDetail)};
  }
  if (StatusCode === 'unknown') {
    return {state: 'pending', awaits: 'report'};
  }
  return {state: StatusCode === 'succeed' ? 'accepted' : 'pending'};
}

export function nilveraGateway(
  baseUrl: string,
  apiKey: string,
  {
    stopping,
    timeoutMs = TIMEOUT_MS,
  }: {stopping?: AbortSignal; timeoutMs?: number} = {},
): EInvoiceGateway {
  async function call(
    method: string,
    path: string,
    body?: FormData,
  ): Promise<Reply> {
    stopping?.throwIfAborted();
    const limit = new AbortController();
    const abort = (): void => limit.abort();
    const timer = setTimeout(abort, timeoutMs);
    stopping?.addEventListener('abort', abort);
    try {
      const response = await fetch(baseUrl.replace(/\/+$/, '') + path, {
        method,
        body,
        headers: {
          accept: 'application/json',
          authorization: `Bearer ${apiKey}`,
        },
        redirect: 'manual',
        signal: limit.signal,
      });
      // Members read the provider's messages, so one that echoes the key must not show it.
      const text = await response.text();
      const shown = response.ok ? text : text.replaceAll(apiKey, '…');
      const [, json] = attempt((): unknown => JSON.parse(shown));
      return {status: response.status, body: json ?? undefined};
    } catch (cause) {
      // A server that is stopping has not failed to send: its job goes on after the restart.
      stopping?.throwIfAborted();
      throw new GatewayError('unreachable', '', {cause});
    } finally {
      clearTimeout(timer);
      stopping?.removeEventListener('abort', abort);
    }
  }

  async function stateOf(key: DocumentKey): Promise<DocumentState> {
    const isInvoice = key.type === 'eInvoice';
    const folder = isInvoice ? '/einvoice/Sale' : '/earchive/Invoices';
    const reply = await call('GET', `${folder}/${key.uuid}/Status`);
    if (hasCode(reply, NO_SUCH_DOCUMENT)) {
      return {state: 'missing'};
    }
    return isInvoice ? invoiceState(reply, key) : archiveState(reply);
  }

  return {
    stateOf,

    async aliasOf(taxNumber) {
      const reply = await call(
        'GET',
        `/general/GlobalCompany/Check/TaxNumber/${taxNumber}?globalUserType=Invoice`,
      );
      // Only the provider's own 404 says "not registered"; a wrong address would misfile every buyer.
      return hasCode(reply, NO_SUCH_MAILBOX) ? null : mailboxIn(reply);
    },

    async send(key, xml, alias) {
      const {type, uuid} = key;
      const form = new FormData();
      form.set(
        'file',
        new Blob([xml], {type: 'application/xml'}),
        `${uuid}.xml`,
      );
      const path =
        type === 'eInvoice'
          ? `/einvoice/Send/Xml?Alias=${encodeURIComponent(alias ?? '')}`
          : '/earchive/Send/Xml';
      const reply = await call('POST', path, form);
      // Several codes of a conflict can mean this very document.
      const isThere =
        hasCode(reply, [UUID_EXISTS]) ||
        (reply.status === 409 && (await stateOf(key)).state !== 'missing');
      if (!isThere) {
        bodyOf(reply, sendBody);
      }
    },

    async lastCounts() {
      const counts: LastCount[] = [];
      for (const channel of ['einvoice', 'earchive']) {
        for (let page = 1, pages = 1; page <= pages; page++) {
          const {Content, TotalPages = 1} = bodyOf(
            await call('GET', `/${channel}/Series?Page=${page}&PageSize=20`),
            seriesBody,
          );
          pages = Math.min(TotalPages, MOST_SERIES_PAGES);
          for (const {Name, Details} of Content) {
            for (const {Year, OrdinalNumber} of Details) {
              counts.push({series: Name + Year, count: OrdinalNumber});
            }
          }
        }
      }
      return counts;
    },

    async cancelArchive(uuid) {
      bodyOf(
        await call('PUT', `/earchive/Invoices/${uuid}/Cancel`),
        cancelBody,
      );
    },
  };
}
