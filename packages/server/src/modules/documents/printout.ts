export interface Fact {
  label: string;
  value: string;
}

export interface Address {
  name: string;
  lines: string[];
}

interface ItemRow {
  /** In place of the row's number. */
  lead?: string;
  description: string;
  sku: string | null;
  /** One for each of the printout's `figureHeadings`. */
  figures: string[];
}

/** A document's finished texts. It is plain data, so that it can cross to the worker. */
export interface Printout {
  language: string;
  fileName: string;
  title: string;
  number: string | null;
  /** Stamped across every page of a document that does not count. */
  stamp: string | null;
  company: Address;
  partyHeading: string;
  party: Address;
  facts: Fact[];
  eInvoice: {qrText: string; uuid: Fact} | null;
  leadHeading?: string;
  itemHeading: string;
  figureHeadings: string[];
  rows: ItemRow[];
  /** Items that a later delivery brings, in a table of their own. */
  toFollow: {heading: string; rows: ItemRow[]} | null;
  /** A heading row, then a row for each VAT rate. */
  vatTable: string[][];
  totals: Array<Fact & {strong?: boolean}>;
  notes: Array<{heading?: string; text: string}>;
  /** Boxes to fill in by hand. */
  blanks: {lead: string; labels: string[]} | null;
  pageWord: string;
}

/** The documents of one PDF. */
export interface PrintTask {
  printouts: Printout[];
  /** A `data:` URI. */
  logo: string | null;
}
