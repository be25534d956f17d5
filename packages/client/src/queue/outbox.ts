import {
  admit,
  commandNamed,
  loadSubject,
  type CommandName,
  type Subject,
} from '@erp/domain';
import type {LocalDatabase} from '../database/local-database';
import {inLanguage} from '../failure';
import {conflictOf, type Conflict} from './conflict';
import {basedOn} from './enqueue';
import {type Payload, type PendingChange} from './pending-change';
import {discard, release, resend} from './queue-edits';
import {readQueue} from './queue-table';
import {rebase} from './rebase';
import {faultyFields, recreation} from './remedies';
import type {ReplayOptions} from './replay';
import {align} from './rules';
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
    return readQueue(this.local, {
      states: ['queued', 'sending', 'refused', 'waiting'],
    });
  }

  refused(): Promise<PendingChange[]> {
    return readQueue(this.local, {states: ['refused']});
  }

  isPending(id: string): Promise<boolean> {
    return hasShadow(this.local, id);
  }

  /** Null if the record is gone. */
  async conflictOf(change: PendingChange): Promise<Conflict | null> {
    const {records} = this.local;
    return conflictOf(
      change,
      await loadSubject(records, change.entity, change.entityId),
    );
  }

  /** For an input that `run` has just refused as out of date. */
  async conflictOfInput(
    name: CommandName,
    input: unknown,
    seen?: Subject,
  ): Promise<Conflict | null> {
    const {actor, workspace} = this.options().acting;
    const payload = admit(commandNamed(name), actor.role, input) as Payload;
    const {current, ...based} = await basedOn(
      this.local.records,
      workspace.id,
      name,
      payload,
      seen,
    );
    return conflictOf(based, current);
  }

  faultyFields(change: PendingChange): Promise<string[]> {
    return faultyFields(this.local.records, change);
  }

  /** `theirs` is the version that the user was shown; a still newer one conflicts again. */
  keepMine(id: string, theirs: Subject): Promise<void> {
    return this.decide(id, (queue, change) => {
      const mine = {...change, base: change.base ?? theirs, adopts: true};
      return resend(queue, align(mine, theirs) ?? mine, true);
    });
  }

  /** Drops only this change. Those that waited for it each take their own chance. */
  takeTheirs(id: string): Promise<void> {
    return this.decide(id, queue => release(queue, id, null));
  }

  /** Sends it again, with corrected fields or `{override: true}` if given. */
  retry(id: string, corrections?: Payload): Promise<void> {
    return this.decide(id, (queue, change) => {
      const payload = {...change.payload, ...corrections};
      return resend(queue, this.admitted({...change, payload}), !!corrections);
    });
  }

  /** Makes the deleted record anew, as this edit left it. */
  recreate(id: string): Promise<void> {
    return this.decide(id, (queue, change) =>
      resend(queue, this.admitted(recreation(change) ?? change), true),
    );
  }

  /** Drops it, and the changes that wait for it. */
  discard(id: string): Promise<void> {
    return this.decide(id, queue => discard(queue, id));
  }

  private admitted(change: PendingChange): PendingChange {
    const {role} = this.options().acting.actor;
    const command = commandNamed(change.command);
    return {
      ...change,
      payload: admit(command, role, change.payload) as Payload,
    };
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

/** The input that puts my changes onto their version. */
export function inputKeepingMine(conflict: Conflict): Payload {
  const adopted = align({...conflict, adopts: true}, conflict.current);
  return (adopted ?? conflict).payload;
}
