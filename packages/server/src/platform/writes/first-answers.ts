import {Refusal} from '@erp/domain';
import {
  insertText,
  keepJson,
  marks,
  namedStatement,
  type Pack,
  type Parameter,
} from '@erp/store';
import type {CompiledQuery} from 'kysely';
import type {Db, Tables} from '../database/tables';
import type {Secrets} from '../secrets';
import {answerId} from './answer-id';
import type {Idempotency} from './unit';

export type FirstAnswer = Omit<Tables['first_answers'], 'seq'>;

/** 72 bits tell apart the requests under one key. */
const KEPT_OF_FINGERPRINT = 12;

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
    if (first && !fingerprint.startsWith(first.fingerprint)) {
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
      fingerprint: fingerprint.slice(0, KEPT_OF_FINGERPRINT),
      created_at: now.getTime(),
      answer: secret ? this.secrets.seal(result ?? null) : keepJson(result),
    });
    return result;
  }

  /** Most answers are a record that is stored with them, and the two share the work. */
  packingOnce(pack: Pack): Pack {
    const packed = new Map(
      this.added.map(({answer}) => [answer, pack(answer)]),
    );
    return json => packed.get(json) ?? pack(json);
  }

  storeQueries(db: Db, seq: number, pack: Pack): CompiledQuery[] {
    const {length} = this.added;
    const values: Parameter[] = [];
    for (const row of this.added) {
      values.push(
        seq,
        row.id,
        row.fingerprint,
        row.created_at,
        pack(row.answer),
      );
    }
    const textOf = (): string =>
      insertText('first_answers', ['seq', ...COLUMNS], length);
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
