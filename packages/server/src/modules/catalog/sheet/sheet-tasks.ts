import {
  Refusal,
  type ReadSheet,
  type RefusalCode,
  type SheetOptions,
  type Wording,
} from '@erp/domain';

export interface ReadTask extends SheetOptions {
  file: Uint8Array;
  encoding: string;
}

/** A refusal crosses between threads as plain data. */
export type SheetAnswer =
  {result: ReadSheet} | {code: RefusalCode; wording: Wording; row: number};

/** The row at which a file stops making sense. */
export class UnreadableRow extends Refusal {
  constructor(
    readonly row: number,
    wording: Wording,
  ) {
    super('INVALID', wording);
  }
}
