import {searchKey, type Wording} from '../core';
import {cellText, type SheetRow} from './cells';
import {vatStatedBy, withoutVatWords} from './vat-words';

/** Each column's field; null for one that is not imported. */
export type ColumnMatch<Field extends string = string> = Array<Field | null>;

export interface ColumnWords {
  name: Wording;
  /**
   * The headers that it goes by, best first, with "|" between. A field that several
   * columns may have gives a pattern, for a header in small letters and digits alone.
   */
  headers: string | RegExp;
  /** Its header may add that it is with or without VAT. */
  isPrice?: boolean;
}

interface KnownHeader<Field> {
  field: Field;
  rank: number;
}

export const HEADER_WITHIN_ROWS = 50;
const LONGEST_HEADER = 100;
/** Of two columns for one price, the one without VAT is taken. */
const RANK_WITH_VAT = 1000;

function headerKey(header: string): string {
  return searchKey(header)
    .replace(/\(.*?\)|\[.*?\]|\b(tl|try)\b/g, '')
    .replace(/[^a-z0-9]/g, '');
}

/** The columns that one kind of import knows. */
export class ColumnVocabulary<Field extends string = string> {
  readonly fields: Field[];
  private readonly known = new Map<string, KnownHeader<Field>>();
  private readonly patterns: Array<{field: Field; pattern: RegExp}> = [];

  constructor(
    private readonly words: Record<Field, ColumnWords>,
    /** A header that is for the user to decide on, however well it fits. */
    private readonly isDoubtful: (header: string) => boolean = () => false,
  ) {
    this.fields = Object.keys(words) as Field[];
    for (const field of this.fields) {
      const {headers} = words[field];
      if (typeof headers === 'string') {
        headers
          .split('|')
          .forEach((header, rank) =>
            this.known.set(headerKey(header), {field, rank}),
          );
      } else {
        this.patterns.push({field, pattern: headers});
      }
    }
  }

  nameOf(field: Field): Wording {
    return this.words[field].name;
  }

  isRepeatable(field: Field): boolean {
    return typeof this.words[field].headers !== 'string';
  }

  match(row: SheetRow): ColumnMatch<Field> {
    const headers = row
      .map(cellText)
      .map(header =>
        header.length > LONGEST_HEADER || this.isDoubtful(header) ? '' : header,
      );
    const found = headers.map(header => this.lookUp(header));
    const best = new Map<Field, number>();
    for (const {field, rank} of found.flatMap(known => known ?? [])) {
      best.set(field, Math.min(rank, best.get(field) ?? rank));
    }
    return headers.map(headerKey).map((key, at) => {
      const known = found[at];
      // Equally good columns all keep the field, so that the import refuses to choose.
      return known && known.rank === best.get(known.field)
        ? known.field
        : (this.patterns.find(({pattern}) => pattern.test(key))?.field ?? null);
    });
  }

  private lookUp(header: string): KnownHeader<Field> | undefined {
    const known = this.known.get(headerKey(withoutVatWords(header)));
    if (known && this.words[known.field].isPrice) {
      return {
        ...known,
        rank: known.rank + (vatStatedBy(header) ? RANK_WITH_VAT : 0),
      };
    }
    return this.known.get(headerKey(header));
  }

  /** The row that looks most like a header, below any titles, and how much so. */
  findHeader(rows: SheetRow[]): {index: number; score: number} {
    let header = {index: 0, score: 0};
    rows.slice(0, HEADER_WITHIN_ROWS).forEach((row, index) => {
      const matched = new Set(this.match(row).filter(Boolean)).size;
      // With no known header, the fullest row is shown for the user to match.
      const score = matched + 1 - 1 / (1 + row.filter(cellText).length);
      if (score > header.score) {
        header = {index, score};
      }
    });
    return header;
  }
}
