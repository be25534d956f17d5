import {Refusal} from '@erp/domain';
import {insertText, keepJson, namedStatement, type Cell} from '@erp/store';
import type {CompiledQuery} from 'kysely';
import type {Db, Tables} from '../database/tables';
import type {Secrets} from '../secrets';
import type {Idempotency} from './unit';

export type FirstAnswer = Omit<
  Tables['idempotency_keys'],
  'workspace_id' | 'seq'
>;

const COLUMNS = [
  'sender_id',
  'key',
  'fingerprint',
  'created_at',
  'answer',
] as const;

/** Reads the stored answers to any of these requests. */
export function firstAnswersQuery(
  db: Db,
  workspaceId: string,
  requests: Idempotency[],
): CompiledQuery<FirstAnswer> {
  const one = `select ${COLUMNS} from idempotency_keys
    where workspace_id = ? and sender_id = ? and key = ?`;
  const values: Cell[] = [];
  requests.forEach(({senderId, key}) =>
    values.push(workspaceId, senderId, key),
  );
  return namedStatement(
    db,
    `recall ${requests.length}`,
    () => requests.map(() => one).join(' union all '),
    values,
  );
}

/** The first successful answer under each idempotency key of one transaction. */
export class FirstAnswers {
  private readonly added: FirstAnswer[] = [];

  constructor(
    private readonly stored: FirstAnswer[],
    private readonly secrets: Secrets,
  ) {}

  recall({senderId, key, fingerprint, secret}: Idempotency): unknown {
    const isAsked = (row: FirstAnswer): boolean =>
      row.key === key && row.sender_id === senderId;
    const first = this.stored.find(isAsked) ?? this.added.find(isAsked);
    if (first && first.fingerprint !== fingerprint) {
      throw new Refusal('IDEMPOTENCY_KEY_REUSED', {
        en: 'This Idempotency-Key was already used for another request',
        tr: 'Bu Idempotency-Key başka bir istek için kullanılmış',
      });
    }
    return (
      first &&
      (secret ? this.secrets.unseal(first.answer) : JSON.parse(first.answer))
    );
  }

  remember(request: Idempotency, result: unknown, now: Date): void {
    const {senderId, key, fingerprint, secret} = request;
    this.added.push({
      sender_id: senderId,
      key,
      fingerprint,
      created_at: now.getTime(),
      answer: secret ? this.secrets.seal(result ?? null) : keepJson(result),
    });
  }

  storeQueries(db: Db, workspaceId: string, seq: number): CompiledQuery[] {
    const {length} = this.added;
    const values: Cell[] = [];
    for (const row of this.added) {
      values.push(workspaceId, seq, ...COLUMNS.map(column => row[column]));
    }
    const textOf = (): string =>
      insertText(
        'idempotency_keys',
        ['workspace_id', 'seq', ...COLUMNS],
        length,
      );
    return length > 0
      ? [namedStatement(db, `remember ${length}`, textOf, values)]
      : [];
  }
}
