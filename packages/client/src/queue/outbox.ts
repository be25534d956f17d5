import {
  admit,
  commandNamed,
  editorsOf,
  loadSubject,
  Refusal,
  type CommandName,
  type Subject,
} from '@erp/domain';
import type {LocalDatabase} from '../database/local-database';
import {inLanguage} from '../failure';
import {conflictOf, inputKeepingMine, type Conflict} from './conflict';
import {
  keepingMine,
  laterChangesOf,
  recreating,
  takingTheirs,
} from './decisions';
import {basedOn, enqueue} from './enqueue';
import type {Payload, PendingChange} from './pending-change';
import {discard, resend} from './queue-edits';
import {readQueue, UNSENT} from './queue-table';
import {rebase} from './rebase';
import {asEdit, remediesFor, type Remedies} from './remedies';
import type {ReplayOptions} from './replay';
import {runRule} from './rules';
import {hasShadow} from './shadows';

type Decision = (
  queue: PendingChange[],
  refused: PendingChange,
) => PendingChange[];

/** The changes that the server lacks, and the user's decisions about refused ones. */
export class Outbox {
  constructor(
    private readonly local: LocalDatabase,
    private readonly options: () => ReplayOptions,
    private readonly onDecided: () => void,
  ) {}

  list(): Promise<PendingChange[]> {
    return readQueue(this.local, {states: UNSENT});
  }

  refused(): Promise<PendingChange[]> {
    return readQueue(this.local, {states: ['refused']});
  }

  isPending(id: string): Promise<boolean> {
    return hasShadow(this.local, id);
  }

  /** Null if the record is gone. */
  async conflictOf(change: PendingChange): Promise<Conflict | null> {
    const {entity, entityId} = change;
    const current = await loadSubject(this.local.records, entity, entityId);
    if (!current) {
      return null;
    }
    const waiting = await readQueue(this.local, {
      entityId,
      states: ['waiting'],
    });
    return this.tried(
      conflictOf(asEdit(change), current, laterChangesOf(waiting, change)),
    );
  }

  /** For an input that `run` has just refused as out of date. */
  async conflictOfInput(
    name: CommandName,
    input: unknown,
    seen?: Subject,
  ): Promise<Conflict | null> {
    const {workspace} = this.options().acting;
    const payload = this.admitted(name, input);
    const {current, ...based} = await basedOn(
      this.local.records,
      workspace.id,
      name,
      payload,
      seen,
    );
    return current && conflictOf(based, current);
  }

  remediesFor(change: PendingChange): Promise<Remedies> {
    return remediesFor(this.local.records, change);
  }

  /** Stores what the sheet marked as mine. A version newer than the one shown conflicts again. */
  keepMine(id: string, shown: Conflict): Promise<void> {
    return this.decide(id, (queue, change) =>
      keepingMine(queue, change, shown),
    );
  }

  /** Makes the new record that the conflict offers for what the old one can no longer take. */
  async keepRest({entity, rest}: Conflict): Promise<Subject | null> {
    const options = this.options();
    const command = editorsOf(entity)?.create;
    if (!command || !rest) {
      return null;
    }
    return inLanguage(options.language, () => {
      const input = this.admitted(command, rest.input);
      return this.local.exclusively(() =>
        enqueue(this.local, options, command, input),
      );
    }) as Promise<Subject>;
  }

  takeTheirs(id: string, shown: Conflict): Promise<void> {
    return this.decide(id, (queue, change) =>
      takingTheirs(queue, change, shown.current),
    );
  }

  /** Sends it again, with corrected fields or `{override: true}` if given. */
  retry(id: string, corrections?: Payload): Promise<void> {
    return this.decide(id, (queue, change) => {
      const payload = this.admitted(change.command, {
        ...change.payload,
        ...corrections,
      });
      return resend(queue, {...change, payload}, !!corrections);
    });
  }

  /** Makes the deleted record anew, as its user last saw it. */
  recreate(id: string): Promise<void> {
    return this.decide(id, recreating);
  }

  /** Drops it, and the changes that wait for it. */
  discard(id: string): Promise<void> {
    return this.decide(id, queue => discard(queue, id));
  }

  private admitted(name: CommandName, input: unknown): Payload {
    const {role} = this.options().acting.actor;
    return admit(commandNamed(name), role, input) as Payload;
  }

  /** Runs "Keep mine" dry, so that it is not offered where the record's state rules it out. */
  private async tried(conflict: Conflict): Promise<Conflict> {
    const {acting} = this.options();
    const now = new Date().toISOString();
    try {
      await runRule(
        this.local.records,
        acting,
        conflict.command,
        inputKeepingMine(conflict),
        now,
      );
      return conflict;
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      return error.code === 'WRONG_STATE'
        ? {...conflict, obstacle: error.wording}
        : conflict;
    }
  }

  private async decide(id: string, decision: Decision): Promise<void> {
    const options = this.options();
    const editQueue = (queue: PendingChange[]): PendingChange[] => {
      const change = queue.find(each => each.id === id);
      // Another tab may have decided already.
      return change?.state === 'refused' ? decision(queue, change) : queue;
    };
    await inLanguage(options.language, () =>
      this.local.exclusively(() => rebase(this.local, {...options, editQueue})),
    );
    this.onDecided();
  }
}
