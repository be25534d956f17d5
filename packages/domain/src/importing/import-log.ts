import {sortBy} from 'es-toolkit';
import {v5 as derivedId} from 'uuid';
import {Refusal, type Language, type Wording} from '../core';
import type {ReadSheet} from './read-sheet';
import type {SheetColumn} from './sheet-table';

const MOST_LISTED_ROWS = 1000;
const MOST_LISTED_CHANGES = 10_000;
const FINGERPRINTS = '0b5c1f0a-7d0e-4a57-8c59-6f3e2a9d41b7';

export type RecordOutcome = 'created' | 'updated' | 'unchanged';

export interface RowMessage {
  row: number;
  message: string;
}

/** One value of an existing record, written for showing. Null is no value. */
export interface ImportChange {
  row: number;
  subject: string;
  field: string;
  from: string | null;
  to: string | null;
}

export interface ImportReport {
  /** These three count records, such as products. */
  created: number;
  updated: number;
  unchanged: number;
  /** The first 1,000 rows that are not imported. */
  errors: RowMessage[];
  errorCount: number;
  /** The first 1,000 rows of which something is left out, or stays hidden. They stop nothing. */
  notes: RowMessage[];
  noteCount: number;
  /** The first 10,000. */
  changes: ImportChange[];
  changeCount: number;
  columns: SheetColumn[];
  needsDecimalMark: boolean;
  /** Send a dry run's with the import, which is then refused if it would do anything else. */
  fingerprint: string;
}

/** Gathers what an import does, and what it has to say of each row. */
export class ImportLog {
  private readonly counts = {created: 0, updated: 0, unchanged: 0};
  private readonly errors = new Map<number, string>();
  private readonly notes = new Map<number, string>();
  private readonly changes: ImportChange[] = [];
  private changeCount = 0;

  constructor(
    private readonly sheet: ReadSheet,
    private readonly language: Language,
  ) {
    sheet.errors.forEach(({row, wording}) => this.refuse(row, wording));
    sheet.notes.forEach(({row, wording}) => this.note(row, wording));
  }

  /** A row keeps its first reason. */
  refuse(row: number, reason: Wording): void {
    this.notes.delete(row);
    this.errors.set(row, this.errors.get(row) ?? reason[this.language]);
  }

  note(row: number, remark: Wording): void {
    const all = [this.notes.get(row), remark[this.language]];
    this.notes.set(row, all.filter(Boolean).join('; '));
  }

  count(outcome: RecordOutcome, changes: ImportChange[] = []): void {
    this.counts[outcome] += 1;
    this.changeCount += changes.length;
    this.changes.push(
      ...changes.slice(0, MOST_LISTED_CHANGES - this.changes.length),
    );
  }

  report(): ImportReport {
    const {counts, errors, notes, changeCount} = this;
    const listed = (messages: Map<number, string>): RowMessage[] =>
      sortBy(
        [...messages].map(([row, message]) => ({row, message})),
        ['row'],
      ).slice(0, MOST_LISTED_ROWS);
    const changes = sortBy(this.changes, ['row']);
    const outcome = [counts, errors.size, changeCount, changes];
    return {
      ...counts,
      errors: listed(errors),
      errorCount: errors.size,
      notes: listed(notes),
      noteCount: notes.size,
      changes,
      changeCount,
      columns: this.sheet.columns,
      needsDecimalMark: this.sheet.needsDecimalMark,
      fingerprint: derivedId(JSON.stringify(outcome), FINGERPRINTS),
    };
  }
}

/** Stops an import that would do other than its user agreed to. */
export function refuseUnagreedImport(
  {errors, errorCount, fingerprint}: ImportReport,
  agreed: {skipInvalid?: boolean; fingerprint?: string},
): void {
  if (agreed.fingerprint && agreed.fingerprint !== fingerprint) {
    throw new Refusal('PREVIEW_OUTDATED', {
      en: 'Nothing was imported, since records have changed after the preview. Check the new preview',
      tr: 'Önizlemeden sonra kayıtlar değiştiği için hiçbir şey içe aktarılmadı. Yeni önizlemeyi kontrol edin',
    });
  }
  const [first] = errors;
  if (first && !agreed.skipInvalid) {
    throw new Refusal(
      'INVALID',
      {
        en: `Nothing was imported. Rows with errors: ${errorCount}. Row ${first.row}: ${first.message}`,
        tr: `Hiçbir şey içe aktarılmadı. Hatalı satır sayısı: ${errorCount}. Satır ${first.row}: ${first.message}`,
      },
      {errors},
    );
  }
}
