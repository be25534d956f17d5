import {
  Refusal,
  type ExportCell,
  type Language,
  type ReadSheet,
  type RefusalCode,
  type SheetOptions,
  type Wording,
} from '@erp/domain';

export const FILE_FORMATS = ['csv', 'xlsx'] as const;

export interface ReadTask extends SheetOptions {
  file: Uint8Array;
  encoding: string;
}

export interface WriteTask {
  rows: ExportCell[][];
  format: (typeof FILE_FORMATS)[number];
  language: Language;
}

export type SheetTask = ReadTask | WriteTask;

/** A refusal crosses between threads as plain data. */
export type SheetAnswer =
  | {result: ReadSheet | Uint8Array}
  | {code: RefusalCode; wording: Wording; row: number};

/** The row at which a file stops making sense. */
export class UnreadableRow extends Refusal {
  constructor(
    readonly row: number,
    wording: Wording,
  ) {
    super('INVALID', wording);
  }
}
