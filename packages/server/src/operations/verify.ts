import {WorkThread} from '../platform/work-thread';

const LONGEST_CHECK_MS = 3_600_000;

class DamagedDatabase extends Error {
  readonly code = 'SQLITE_CORRUPT';
}

export function isDamage(error: unknown): boolean {
  // The last two are PostgreSQL's codes for damaged rows and indexes.
  return /^(SQLITE_CORRUPT|SQLITE_NOTADB|XX001|XX002)/.test(
    (error as {code?: string}).code ?? '',
  );
}

/** Reads every page, index and record of a database file, and throws at the first fault. */
export async function verifyFile(file: string): Promise<void> {
  const thread = new WorkThread<string, string | null>({
    beside: import.meta.url,
    name: 'verify-worker',
    mostWaiting: 1,
    longestMs: LONGEST_CHECK_MS,
  });
  const fault = await thread.run(file).finally(() => thread.close());
  if (fault) {
    throw new DamagedDatabase(fault);
  }
}
