import type {ExportCell, Language} from '@erp/domain';

/** Given a piece at a time, so that the whole is never in memory. */
export type Pieces<Piece> = Iterable<Piece> | AsyncIterable<Piece>;

export type FileContent = Pieces<string | Uint8Array>;

export interface Table {
  header: string[];
  /** The rows, some hundreds at a time. The next batch is asked for once this one is on its way. */
  batches: Pieces<ExportCell[][]>;
  language: Language;
}
