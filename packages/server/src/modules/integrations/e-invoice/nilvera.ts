// The REST dialect that Nilvera documents. Its address is the operator's setting.
import {attempt, compact, uniq} from 'es-toolkit';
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
const DOCUMENT_MISSING = 3003;
/** Another company's key, no credits, an undefined series: the document itself is sound. */
const ACCOUNT_ERRORS = [1000, 2000, 3009];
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
  .array(yup.object({Name: yup.string().required()}))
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
    .array(yup.object({Name: yup.string().required(), Details: yup.array(seriesYear).required()}))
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

function failureOf(reply: Reply): GatewayError {
  const {status} = reply;
  const {codes, detail} = errorsOf(reply);
  if (status === 401 || status === 403) {
    return new GatewayError('unauthorised', detail);
  }
  if (codes.some(code => ACCOUNT_ERRORS.includes(code))) {
    return new GatewayError('account', detail);
  }
  // A 404 without the provider's error body is a wrong address, not a verdict.
  const isVerdict = [400, 404, 409, 422].includes(status) && detail !== '';
  return isVerdict && (status !== 404 || codes.length > 0)
    ? new GatewayError('refused', detail)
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
  const isAccepted = InvoiceStatus.Code === 'succeed' && !awaitsBuyer;
  return {state: isAccepted ? 'accepted' : 'pending'};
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

  return {
    async aliasOf(taxNumber) {
      const reply = await call(
        'GET',
        `/general/GlobalCompany/Check/TaxNumber/${taxNumber}?globalUserType=Invoice`,
      );
      // Only the provider's own 404 says "not registered"; a wrong address would misfile every buyer.
      if (reply.status === 404 && errorsOf(reply).codes.length > 0) {
        return null;
      }
      return bodyOf(reply, lookupBody)[0]?.Name ?? null;
    },

    async send({type, uuid}, xml, alias) {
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
      if (!errorsOf(reply).codes.includes(UUID_EXISTS)) {
        bodyOf(reply, sendBody);
      }
    },

    async stateOf(key) {
      const isInvoice = key.type === 'eInvoice';
      const folder = isInvoice ? '/einvoice/Sale' : '/earchive/Invoices';
      const reply = await call('GET', `${folder}/${key.uuid}/Status`);
      if (errorsOf(reply).codes.includes(DOCUMENT_MISSING)) {
        return {state: 'missing'};
      }
      return isInvoice ? invoiceState(reply, key) : archiveState(reply);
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
