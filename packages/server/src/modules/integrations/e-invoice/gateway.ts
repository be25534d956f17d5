import type {
  EDocument,
  EInvoiceProblem,
  InvoiceWithEDocument,
} from '@erp/domain';

export interface DocumentKey extends Pick<EDocument, 'type' | 'scenario'> {
  uuid: string;
}

export type DocumentState =
  | {state: 'missing' | 'accepted' | 'cancelled'}
  | {state: 'pending'; awaits?: EDocument['awaits']}
  | {state: 'undelivered' | 'refused' | 'buyerRejected'; detail: string};

/** The last count used in a series such as ABC2027. */
export interface LastCount {
  series: string;
  count: number;
}

/** What the product needs of an e-invoice provider. Each call fails with a GatewayError. */
export interface EInvoiceGateway {
  /** The buyer's e-Fatura mailbox; null for one who is not registered. */
  aliasOf(taxNumber: string): Promise<string | null>;
  /** Succeeds also when the provider already has a document with this UUID. */
  send(key: DocumentKey, xml: string, alias: string | null): Promise<void>;
  stateOf(key: DocumentKey): Promise<DocumentState>;
  cancelArchive(uuid: string): Promise<void>;
  lastCounts(): Promise<LastCount[]>;
}

export class GatewayError extends Error {
  constructor(
    /** After `unreachable` the call may still have taken effect; after the others it has not. */
    readonly problem: Extract<
      EInvoiceProblem,
      'unreachable' | 'unauthorised' | 'account' | 'publicBody' | 'refused'
    >,
    /** The provider's own words, if it gave any. */
    readonly detail = '',
    options?: ErrorOptions,
  ) {
    super(detail || problem, options);
  }
}

export function keyOf({eDocument, eUuid}: InvoiceWithEDocument): DocumentKey {
  return {type: eDocument.type, scenario: eDocument.scenario, uuid: eUuid};
}

/** The gateway's failure as a value, or null for success. Any other error stays one. */
export async function failureIn(
  work: Promise<unknown>,
): Promise<GatewayError | null> {
  try {
    await work;
    return null;
  } catch (error) {
    if (error instanceof GatewayError) {
      return error;
    }
    throw error;
  }
}
