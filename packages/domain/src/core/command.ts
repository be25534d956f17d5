import type {Schema} from 'yup';
import type {RuleContext} from './context';
import * as field from './fields';
import type {Queueing} from './queueing';
import type {Collection} from './records';
import {demand, type Permission} from './roles';
import {validate} from './validate';

/**
 * A named intent. The server makes a route of it and the device queues it;
 * both run the same rule.
 */
export interface Command<Input, Result> {
  summary: string;
  method: 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  /** Each `:name` in it is a field of the input. */
  path: string;
  /** The collection of the record that it creates, or that its `id` names. */
  collection: Collection;
  /** Any one of these gets past the door; the rule may ask for a certain one. */
  permissions: Permission[];
  schema: Schema<Input>;
  run(context: RuleContext, input: Input): Promise<Result>;
  /** True where only the server may decide, so that it cannot be queued. */
  needsConnection?(input: Input): boolean;
  /** For one whose body is an image, and whose input goes in the query: that image's id. */
  imageOf?(input: Input): string | undefined;
  /**
   * The input to queue: with the ids, prices and dates that the device's own
   * run chose, so that it means the same when it arrives tomorrow.
   */
  pin?(input: Input, result: Result): Input;
  /** Every command that works offline, or that a form saves, has this. */
  queue?: Queueing<NoInfer<Input>>;
}

export function defineCommand<Input, Result>(
  command: Command<Input, Result>,
): Command<Input, Result> {
  return command;
}

export const always = (): boolean => true;

export function withResultId<Input>(input: Input, {id}: {id: string}): Input {
  return {...input, id};
}

/** The fields that name the record of an action, and of an edit. */
export const actionFields = {
  id: field.id().required(),
  baseVersion: field.version(),
};
export const editFields = {
  id: field.id().required(),
  baseVersion: field.version().required(),
};

/** The first steps of every write: check the role, then clean the input. */
export function admit<Input>(
  command: Pick<Command<Input, unknown>, 'permissions' | 'schema'>,
  role: RuleContext['actor']['role'],
  input: unknown,
): Input {
  demand(role, ...command.permissions);
  return validate(command.schema, input);
}
