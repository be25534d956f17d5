import {randomBytes} from 'node:crypto';
import {statement} from '@erp/store';
import type {CompiledQuery} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {Db} from '../database/tables';

const STRETCH_MS = 60_000;

/** Eight characters. */
export function newMark(): string {
  return randomBytes(6).toString('base64url');
}

/**
 * Puts a random mark on each stretch of a workspace's change sequence. When a rewound
 * database uses the same sequence numbers again, they get another mark. A stretch ends
 * with its process, when the sequence falls back, and after a minute, which is all
 * that tells a process that it was woken from a snapshot of its machine.
 */
export class HistoryMarks {
  private readonly stretches = new LRUCache<
    string,
    {seq: number; since: number}
  >({max: 10_000});

  /** For a commit that takes the sequence from `head` to `seq`. */
  *queries(
    db: Db,
    workspaceId: string,
    head: number,
    seq: number,
    now: Date,
  ): Generator<CompiledQuery> {
    if (seq === head) {
      return;
    }
    const last = this.stretches.get(workspaceId);
    if (
      last &&
      last.seq <= head &&
      Math.abs(now.getTime() - last.since) < STRETCH_MS
    ) {
      last.seq = seq;
      return;
    }
    this.stretches.set(workspaceId, {seq, since: now.getTime()});
    yield statement(db, 'insert into history_marks values (?, ?, ?)', [
      workspaceId,
      head + 1,
      newMark(),
    ]);
  }
}
