import {marks} from '@erp/store';
import {chunk} from 'es-toolkit';
import type {Statement} from '../platform';

const ROWS_PER_STATEMENT = 200;

/** A statement of fixed text. */
export function plain(sql: string): Statement {
  return {sql, parameters: []};
}

/** The statement once for each group of ids, which `write` gets as `(?, ?, …)`. */
export function forIds(
  ids: string[],
  write: (list: string) => string,
): Statement[] {
  return chunk(ids, ROWS_PER_STATEMENT).map(parameters => ({
    sql: write(`(${marks(parameters.length)})`),
    parameters,
  }));
}

/** The statement once for each group of rows, which `write` gets as `(?, ?), (?, ?), …`. */
export function forRows(
  rows: unknown[][],
  write: (values: string) => string,
): Statement[] {
  return chunk(rows, ROWS_PER_STATEMENT).map(some => ({
    sql: write(marks(some.length, `(${marks(some[0]?.length ?? 1)})`)),
    parameters: ([] as unknown[]).concat(...some),
  }));
}
