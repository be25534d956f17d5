import {
  Refusal,
  type Language,
  type RefusalBody,
  type RefusalCode,
  type Shortage,
  type Wording,
} from '@erp/domain';

const DEVICE_WORDING = {
  OFFLINE: {en: 'Needs a connection', tr: 'Bağlantı gerekiyor'},
  TIMEOUT: {
    en: 'The server took too long to answer',
    tr: 'Sunucu zamanında yanıt vermedi',
  },
  BAD_REPLY: {
    en: 'The server is not answering properly',
    tr: 'Sunucu düzgün yanıt vermiyor',
  },
  TOO_LARGE: {
    en: 'This is too large for the server to take',
    tr: 'Bu, sunucunun kabul edebileceğinden büyük',
  },
  NEWER_DATA: {
    en: 'A newer version of the app has stored the records on this device. Update the app to open them; nothing is lost',
    tr: 'Bu cihazdaki kayıtları uygulamanın daha yeni bir sürümü kaydetmiş. Açmak için uygulamayı güncelleyin; hiçbir şey kaybolmadı',
  },
  UNSENT_CHANGE: {
    en: 'An earlier change to this record needs your attention first',
    tr: 'Önce bu kayıttaki gönderilemeyen değişikliği çözün',
  },
} satisfies Record<string, Wording>;
type DeviceCode = keyof typeof DEVICE_WORDING;

export type FailureCode = RefusalCode | DeviceCode;
export type FailureBody = Omit<RefusalBody, 'code'> & {code: FailureCode};

const UNREACHABLE: FailureCode[] = ['OFFLINE', 'TIMEOUT', 'BAD_REPLY'];
const PASSING: FailureCode[] = [
  ...UNREACHABLE,
  'SERVER_ERROR',
  'UNAVAILABLE',
  'TOO_MANY_REQUESTS',
  'APP_OUTDATED',
  'SERVER_OUTDATED',
];

/** A "no" from the device's rules, the server or the network, ready to show. */
export class Failure extends Error {
  readonly code: FailureCode;
  readonly fields?: Record<string, string>;
  readonly current?: unknown;
  readonly shortages?: Shortage[];
  readonly canOverride?: boolean;
  readonly productId?: string;
  readonly openAmount?: string;

  /** `body` also holds what a route adds, such as an import's `errors`. */
  constructor(readonly body: FailureBody) {
    super(body.message);
    this.code = body.code;
    Object.assign(this, body);
  }

  get isUnreachable(): boolean {
    return UNREACHABLE.includes(this.code);
  }

  /** The same request may succeed later. */
  get isPassing(): boolean {
    return PASSING.includes(this.code);
  }
}

export function deviceFailure(code: DeviceCode, language: Language): Failure {
  const wording = DEVICE_WORDING[code];
  return new Failure({code, message: wording[language], wording});
}

export function isFailure(
  error: unknown,
  ...codes: FailureCode[]
): error is Failure {
  return (
    error instanceof Failure &&
    (codes.length === 0 || codes.includes(error.code))
  );
}

/** Runs rules, and gives their refusals the form that the server's have. */
export async function inLanguage<Result>(
  language: Language,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    throw error instanceof Refusal
      ? new Failure(error.toBody(language))
      : error;
  }
}
