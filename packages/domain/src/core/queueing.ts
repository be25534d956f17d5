import type {RuleContext} from './context';
import type {AnyRecord, Collection, RecordReader} from './records';
import type {RefusalFacts} from './refusal';
import type {Wording} from './wording';

/** A refusal as a device has kept it. */
export type KeptRefusal = RefusalFacts & {
  code: string;
  fields?: Record<string, string>;
};

/** A button under Needs attention, which sends the change again with these fields. */
export interface Remedy<Input> {
  title: Wording;
  corrections: Partial<Input>;
}

export interface Salvage<Input> {
  /** Null if the record takes no edit at all. */
  savable: Input | null;
  /** A new record for what it cannot take: the offer, and the input of `createdBy`. */
  rest: {title: Wording; input: object} | null;
}

/**
 * All that a device's queue knows of a command. In each method `current` is the
 * record that it is about as it now stands, and `seen` as its user saw it.
 */
export interface Queueing<Input> {
  /** What users call it among their pending changes. */
  title: Wording;
  /**
   * - `edit` sets fields under the record's own names, and so merges with a colleague's edit.
   * - `step` is taken once on a record, so taking it anew replaces a refused one.
   * - `addition` adds up with colleagues' in any order, and so carries no version.
   */
  effect?: 'edit' | 'step' | 'addition';
  /** Money has changed hands, so it is never discarded along with a change that it waits for. */
  booksMoney?: boolean;
  /** The record that it is about, unless that is `id` in the command's collection. */
  about?(input: Input, workspaceId: string): [Collection, string];
  /** The fields of the input to show beside the record's name. */
  shows?: Array<keyof Input & string>;
  /** For an edit: the command that makes the record, anew if a colleague has deleted it. */
  createdBy?: object;
  /** For an edit: the record saves itself as it is typed, so unsent edits become one. */
  savesAsTyped?(seen: AnyRecord): boolean;
  /** A colleague has done just this, so there is nothing to send or decide. */
  isDone?(input: Input, current: AnyRecord, seen: AnyRecord): boolean;
  /** The input with a colleague's ids for what both have made, such as the same size. */
  withTheirIds?(input: Input, current: AnyRecord, seen: AnyRecord): Input;
  /** For an edit: what `current` can still take of it, and a way on for the rest. */
  salvage?(input: Input, current: AnyRecord, seen: AnyRecord): Salvage<Input>;
  /** The paths in the input that are at fault, beyond the refusal's own `fields`. */
  blames?(
    refusal: KeptRefusal,
    input: Input,
    records: RecordReader,
  ): string[] | Promise<string[]>;
  /** What is still sent when a refused change is discarded: the money that changed hands in it. */
  leftOnDiscard?(input: Input): Input | null;
  /** What a device runs in place of the rule, where only the server can take the step. */
  foresee?(context: RuleContext, input: Input): Promise<unknown>;
  remedies?(refusal: KeptRefusal, input: Input): Array<Remedy<Input>>;
}

/** `isDone` for a deletion that archives what is still referred to. */
export function wasArchivedMeanwhile(
  _input: unknown,
  current: AnyRecord,
  seen: AnyRecord,
): boolean {
  const isArchived = (record: AnyRecord): boolean =>
    'archived' in record && record.archived;
  return isArchived(current) && !isArchived(seen);
}
