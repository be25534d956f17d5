import {Refusal} from '@erp/domain';
import {insertRows, marks, selectRows} from '@erp/store';
import {groupBy} from 'es-toolkit';
import type {CompiledQuery} from 'kysely';
import type {Db, Tables} from '../database/tables';
import type {Secrets} from '../secrets';
import type {Idempotency} from './unit';

type Row = Tables['idempotency_keys'];
type Known = Pick<Row, 'fingerprint' | 'answer'>;

/** The first successful answer under each idempotency key of one transaction. */
export class FirstAnswers {
  private readonly known = new Map<string, Known>();
  private readonly added: Array<Omit<Row, 'seq'>> = [];

  constructor(
    private readonly transaction: Db,
    private readonly workspaceId: string,
    private readonly secrets: Secrets,
  ) {}

  async load(requests: Idempotency[]): Promise<void> {
    const bySender = groupBy(requests, request => request.senderId);
    for (const [senderId, own] of Object.entries(bySender)) {
      const rows = await selectRows<Known & Pick<Row, 'key'>>(
        this.transaction,
        `select key, fingerprint, answer from idempotency_keys
          where workspace_id = ? and sender_id = ? and key in (${marks(own.length)})`,
        [this.workspaceId, senderId, ...own.map(request => request.key)],
      );
      rows.forEach(row => this.known.set(`${senderId}:${row.key}`, row));
    }
  }

  recall({senderId, key, fingerprint, secret}: Idempotency): unknown {
    const first = this.known.get(`${senderId}:${key}`);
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
    const row = {
      workspace_id: this.workspaceId,
      sender_id: senderId,
      key,
      fingerprint,
      created_at: now.getTime(),
      answer: secret
        ? this.secrets.seal(result ?? null)
        : JSON.stringify(result ?? null),
    };
    this.known.set(`${senderId}:${key}`, row);
    this.added.push(row);
  }

  storeQueries(seq: number): CompiledQuery[] {
    const rows = this.added.map(row => ({...row, seq}));
    const [first] = rows;
    return first
      ? [
          insertRows(
            this.transaction,
            'idempotency_keys',
            Object.keys(first),
            rows.map(Object.values),
          ),
        ]
      : [];
  }
}
