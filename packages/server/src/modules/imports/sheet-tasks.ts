import {
  CONTACT_COLUMNS,
  PRICE_LIST_COLUMNS,
  PRODUCT_COLUMNS,
  readCatalogue,
  readContacts,
  readPriceSheet,
  Refusal,
  type ReadSheet,
  type RefusalCode,
  type SheetOptions,
  type Wording,
} from '@erp/domain';

/** What a file can hold, and how its rows are read. */
export const SHEET_KINDS = {
  contacts: {vocabulary: CONTACT_COLUMNS, read: readContacts},
  products: {vocabulary: PRODUCT_COLUMNS, read: readCatalogue},
  listPrices: {vocabulary: PRICE_LIST_COLUMNS, read: readPriceSheet},
};
export type SheetKind = keyof typeof SHEET_KINDS;
export type SheetOf<Kind extends SheetKind> = ReturnType<
  (typeof SHEET_KINDS)[Kind]['read']
>;

export interface ReadTask<
  Kind extends SheetKind = SheetKind,
> extends SheetOptions {
  kind: Kind;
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
