import type {Wording} from '@erp/domain';

const REASONS = {
  disk: {
    en: 'The server cannot write to its disk, which may be full. Try again once it has space',
    tr: 'Sunucu diskine yazamıyor; disk dolmuş olabilir. Yer açıldıktan sonra yeniden deneyin',
  },
  connection: {
    en: 'The server cannot reach its database. Try again in a moment',
    tr: 'Sunucu veritabanına ulaşamıyor. Biraz sonra yeniden deneyin',
  },
  busy: {
    en: 'The database is busy with other work. Try again in a moment',
    tr: 'Veritabanı başka bir işle meşgul. Biraz sonra yeniden deneyin',
  },
} satisfies Record<string, Wording>;

/** Not a Refusal: nothing is wrong with the request, and it will pass later. */
export class DatabaseUnavailable extends Error {
  readonly wording: Wording;

  constructor(
    readonly reason: keyof typeof REASONS,
    cause?: unknown,
  ) {
    super(REASONS[reason].en, {cause});
    this.wording = REASONS[reason];
  }
}

/** The outage that an error stands for, if it does. */
export function outageOf(
  error: Error & {code?: unknown},
): DatabaseUnavailable | undefined {
  if (error instanceof DatabaseUnavailable) {
    return error;
  }
  if (error.code === 'SQLITE_BUSY') {
    return new DatabaseUnavailable('busy', error);
  }
  return /^(SQLITE_FULL|SQLITE_IOERR|ENOSPC)/.test(String(error.code))
    ? new DatabaseUnavailable('disk', error)
    : undefined;
}
