import {
  commandNamed,
  type Collection,
  type CommandName,
  type Instant,
  type Queueing,
  type Subject,
} from '@erp/domain';
import type {FailureBody} from '../failure';

export type Payload = Record<string, unknown> & {baseVersion?: number};

/**
 * - `queued`: never sent, so it may still be rewritten.
 * - `sending`: the server may have it, so it is only ever sent again as it is.
 * - `applied`: the server has it; it stays on screen until a pull brings its effects.
 * - `refused`: needs the user's attention.
 * - `waiting`: depends on a refused one.
 */
export type ChangeState =
  'queued' | 'sending' | 'applied' | 'refused' | 'waiting';

export interface PendingChange {
  /** Also its idempotency key. */
  id: string;
  state: ChangeState;
  command: CommandName;
  op: 'create' | 'update' | 'delete';
  /** The command's input, with the `baseVersion` that the user saw. */
  payload: Payload;
  createdAt: Instant;
  /** The record that it is about, and that record's name at the time. */
  entity: Collection;
  entityId: string;
  label: string;
  /** That record as the user saw it, if the payload has a `baseVersion`. */
  base: Subject | null;
  /** The ids of the records that it makes, and of those whose version it moves. */
  creates: string[];
  revises: string[];
  refusal?: FailureBody;
  /** The refused changes that hold it back. */
  waitsFor?: string[];
  /** The user has seen what its record has become, so it goes onto that version unasked. */
  keepsMine?: boolean;
  /** Made before a restore, so it is not sent until the restored records are all here. */
  predatesRestore?: boolean;
}

const UNDECLARED = {title: {en: 'Change', tr: 'Değişiklik'}};

/** What the command declares for the queue, which knows no command by name. */
export function queueingOf(command: CommandName): Queueing<Payload> {
  return (commandNamed(command).queue ?? UNDECLARED) as Queueing<Payload>;
}

export function isEdit(command: CommandName): boolean {
  return queueingOf(command).effect === 'edit';
}

export const ANY_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export function idsIn(payload: Payload): string[] {
  return JSON.stringify(payload).match(ANY_ID) ?? [];
}

/** Changes that did not go through, and whether a later one depends on them. */
export class BlockedChanges {
  private readonly touched = new Set<string>();
  private readonly created = new Set<string>();
  private readonly mentioned = new Set<string>();

  add(change: PendingChange): void {
    change.creates.forEach(id => this.created.add(id));
    [...change.creates, ...change.revises].forEach(id => this.touched.add(id));
    idsIn(change.payload).forEach(id => this.mentioned.add(id));
  }

  holds(change: PendingChange): boolean {
    if (this.mentioned.size === 0) {
      return false;
    }
    const removes = change.op === 'delete' || change.payload.archived === true;
    return (
      change.revises.some(id => this.touched.has(id)) ||
      idsIn(change.payload).some(id => this.created.has(id)) ||
      (removes && this.mentioned.has(change.entityId))
    );
  }
}
