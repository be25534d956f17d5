import type {LabelPaper, Language} from '@erp/domain';

export interface Label {
  name: string;
  options: string;
  price: string;
  code: string;
}

/** Labels in words, for the thread that lays them out. */
export interface LabelJob {
  title: string;
  language: Language;
  paper: LabelPaper;
  /** Places to leave empty on the first sheet. */
  skipped: number;
  labels: Label[];
}
