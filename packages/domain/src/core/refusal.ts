import {mapValues} from 'es-toolkit';
import {fieldLabel} from './field-label';
import {fieldMessages} from './field-messages';
import {inEveryLanguage, type Language, type Wording} from './wording';

export const REFUSAL_STATUS = {
  UNREADABLE: 400,
  UNAUTHENTICATED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  VERSION_CONFLICT: 409,
  RESTORED: 409,
  PREVIEW_OUTDATED: 409,
  APP_OUTDATED: 409,
  SERVER_OUTDATED: 409,
  TOO_LARGE: 413,
  INVALID: 422,
  WRONG_STATE: 422,
  ID_TAKEN: 422,
  EMAIL_TAKEN: 422,
  SKU_TAKEN: 422,
  BARCODE_TAKEN: 422,
  SUPPLIER_NUMBER_TAKEN: 422,
  INSUFFICIENT_STOCK: 422,
  COUNT_CHANGED: 422,
  OVERPAYMENT: 422,
  CREDIT_LIMIT: 422,
  PRICE_CHANGED: 422,
  LAST_OWNER: 422,
  XML_DOWNLOADED: 422,
  OVER_RETURN: 422,
  WRONG_ENCODING: 422,
  MARKETPLACE_UNAVAILABLE: 422,
  IDEMPOTENCY_KEY_REUSED: 422,
  TOO_MANY_REQUESTS: 429,
  SERVER_ERROR: 500,
  UNAVAILABLE: 503,
} as const;
export type RefusalCode = keyof typeof REFUSAL_STATUS;

export interface Shortage {
  variantId: string;
  wanted: string;
  available: string;
}

export interface CreditFigures {
  limit: string;
  balance: string;
  /** The customer's other sales orders that are confirmed or shipped, and not yet billed. */
  openOrders: string;
  order: string;
  /** By how much those three pass the limit. Below 0, that much is left. */
  excess: string;
}

export interface RefusalFacts {
  /** VERSION_CONFLICT: the record as it now stands. */
  current?: unknown;
  shortages?: Shortage[];
  /** CREDIT_LIMIT: the figures behind it. */
  credit?: CreditFigures;
  canOverride?: boolean;
  /** SKU_TAKEN, BARCODE_TAKEN: the product that has the code. */
  productId?: string;
  /** A refused import: its bad rows. */
  errors?: Array<{row: number; message: string}>;
  /** OVERPAYMENT: what may still be paid. */
  openAmount?: string;
}

/** A refusal as the API sends it and the app shows it. */
export interface RefusalBody extends RefusalFacts {
  code: RefusalCode;
  message: string;
  fields?: Record<string, string>;
  /** The message in every language, for a refusal that is kept. */
  wording?: Wording;
}

/** A request with this header gets a refusal's `wording` too. */
export const ALL_LANGUAGES_HEADER = 'x-all-languages';

export type FieldErrors = Record<string, Wording>;

/** An expected "no", with its reason in every language. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly wording: Wording,
    readonly facts: RefusalFacts = {},
    readonly fields?: FieldErrors,
  ) {
    super(wording.en);
  }

  toBody(language: Language, withWording = false): RefusalBody {
    return {
      code: this.code,
      message: this.wording[language],
      ...(withWording && {wording: this.wording}),
      ...this.facts,
      ...(this.fields && {
        fields: mapValues(this.fields, wording => wording[language]),
      }),
    };
  }
}

const FIELDS_IN_MESSAGE = 3;

/** The message names the fields in words, and with `input` a variant by its SKU too. */
export function invalid(fields: FieldErrors, input?: unknown): Refusal {
  const named = Object.entries(fields).slice(0, FIELDS_IN_MESSAGE);
  const wording = inEveryLanguage(language =>
    named
      .map(([path, error]) => {
        const label =
          error === fieldMessages.unknown
            ? path
            : fieldLabel(path, language, input);
        return `${label}: ${error[language]}`;
      })
      .join('; '),
  );
  return new Refusal('INVALID', wording, {}, fields);
}

export function wrongState(wording: Wording): Refusal {
  return new Refusal('WRONG_STATE', wording);
}

export const NO_SUCH_RECORD: Wording = {
  en: 'This record does not exist',
  tr: 'Böyle bir kayıt yok',
};

export function notFound(): Refusal {
  return new Refusal('NOT_FOUND', NO_SUCH_RECORD);
}
