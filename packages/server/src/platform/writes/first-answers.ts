import {Refusal} from '@erp/domain';
import {
  insertText,
  keepJson,
  marks,
  namedStatement,
  type Cell,
} from '@erp/store';
import type {CompiledQuery} from 'kysely';
import type {Db, Tables} from '../database/tables';
import type {Secrets} from '../secrets';
import {answerId} from './answer-id';
import type {Idempotency} from './unit';

export type FirstAnswer = Omit<Tables['first_answers'], 'workspace_id' | 'seq'>;

const COLUMNS = ['id', 'fingerprint', 'created_at', 'answer'] as const;

/** Reads the stored answers to any of these requests. */
export function firstAnswersQuery(
  db: Db,
  workspaceId: string,
  requests: Idempotency[],
): CompiledQuery<FirstAnswer> {
  return namedStatement(
    db,
    `recall ${requests.length}`,
    () =>
      `select ${COLUMNS} from first_answers where id in (${marks(requests.length)})`,
    requests.map(({senderId, key}) => answerId(workspaceId, senderId, key)),
  );
}

/** The first successful answer under each idempotency key of one transaction. */
export class FirstAnswers {
  private readonly added: FirstAnswer[] = [];

  constructor(
    private readonly workspaceId: string,
    private readonly stored: FirstAnswer[],
    private readonly secrets: Secrets,
  ) {}

  /** The first answer under the request's key, or else what `answer` gives, which is remembered. */
  async once(
    {senderId, key, fingerprint, secret}: Idempotency,
    now: Date,
    answer: () => Promise<unknown>,
  ): Promise<unknown> {
    const id = answerId(this.workspaceId, senderId, key);
    const isAsked = (row: FirstAnswer): boolean => row.id === id;
    const first = this.stored.find(isAsked) ?? this.added.find(isAsked);
    if (first && first.fingerprint !== fingerprint) {
      throw new Refusal('IDEMPOTENCY_KEY_REUSED', {
        en: 'This Idempotency-Key was already used for another request',
        tr: 'Bu Idempotency-Key başka bir istek için kullanılmış',
      });
    }
    if (first) {
      return secret
        ? this.secrets.unseal(first.answer)
        : JSON.parse(first.answer);
    }
    const result = await answer();
    this.added.push({
      id,
      fingerprint,
      created_at: now.getTime(),
      answer: secret ? this.secrets.seal(result ?? null) : keepJson(result),
    });
    return result;
  }

  storeQueries(db: Db, seq: number): CompiledQuery[] {
    const {length} = this.added;
    const values: Cell[] = [];
    for (const row of this.added) {
      values.push(this.workspaceId, seq, ...COLUMNS.map(column => row[column]));
    }
    const textOf = (): string =>
      insertText('first_answers', ['workspace_id', 'seq', ...COLUMNS], length);
    return length > 0
      ? [namedStatement(db, `remember ${length}`, textOf, values)]
      : [];
  }
}

/** Those of the sender's keys whose writes are among the workspace's changes up to `seq`. */
export async function appliedKeys(
  reader: Db,
  workspaceId: string,
  senderId: string,
  keys: string[],
  seq: number,
): Promise<string[]> {
  const keyOf = new Map(
    keys.map(key => [answerId(workspaceId, senderId, key), key]),
  );
  const rows = await reader
    .selectFrom('first_answers')
    .select('id')
    .where('id', 'in', [...keyOf.keys()])
    .where('seq', '<=', seq)
    .execute();
  return rows.map(row => keyOf.get(row.id) as string);
}
