import type {Wording} from '@erp/domain';

const WORDINGS = {
  credentials: name => ({
    en: `${name} did not accept the seller ID and credentials. Check them in its seller panel; new ones can take two hours to work.`,
    tr: `${name} satıcı numarasını ve erişim bilgilerini kabul etmedi. Satıcı panelinden kontrol edin; yeni bilgilerin çalışması iki saati bulabilir.`,
  }),
  blocked: name => ({
    en: `${name} does not let this server in. Ask its support to allow the server's IP address.`,
    tr: `${name} bu sunucunun erişimine izin vermiyor. Destek ekibinden sunucunun IP adresine izin vermesini isteyin.`,
  }),
  rateLimited: name => ({
    en: `${name} is getting too many requests and asked us to wait.`,
    tr: `${name} çok fazla istek aldığı için beklememizi istedi.`,
  }),
  timeOut: name => ({
    en: `${name} did not answer in time.`,
    tr: `${name} zamanında yanıt vermedi.`,
  }),
  unreachable: name => ({
    en: `${name} could not be reached.`,
    tr: `${name} sunucusuna ulaşılamadı.`,
  }),
  outage: (name, detail) => ({
    en: `${name} has a fault on its side (${detail}).`,
    tr: `${name} tarafında bir arıza var (${detail}).`,
  }),
  refused: (name, detail) => ({
    en: `${name} refused the request (${detail}).`,
    tr: `${name} isteği reddetti (${detail}).`,
  }),
  unreadable: (name, detail) => ({
    en: `${name} sent an answer that could not be read (${detail}).`,
    tr: `${name} okunamayan bir yanıt gönderdi (${detail}).`,
  }),
} satisfies Record<string, (name: string, detail: string) => Wording>;

export type FailureKind = keyof typeof WORDINGS;

/** A call that failed, in words that the owner can act on. */
export class MarketplaceError extends Error {
  readonly wording: Wording;

  constructor(
    readonly kind: FailureKind,
    marketplaceName: string,
    detail = '',
    readonly status?: number,
  ) {
    const wording = WORDINGS[kind](marketplaceName, detail);
    super(wording.en);
    this.wording = wording;
  }
}

/** For `catch`: gives `instead` for the failures that pass the test, and throws any other on. */
export function tolerating<Instead>(
  test: (error: MarketplaceError) => boolean,
  instead: Instead,
): (error: unknown) => Instead {
  return error => {
    if (error instanceof MarketplaceError && test(error)) {
      return instead;
    }
    throw error;
  };
}

/** Some lists answer this when they are empty. */
export const meansNone = ({status}: MarketplaceError): boolean =>
  status === 404;
