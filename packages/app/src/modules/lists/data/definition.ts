import type {PagedQuery} from '@erp/client';
import type {BadgeProps, IconName, ListedCardProps} from '@erp/ui';
import type {ReactElement} from 'react';

export interface ListFilter {
  search?: string;
  sort?: string;
}

export interface TableColumn<Row, Sort = string> {
  title: string;
  /** Text, badges or an element. Empty badges are skipped, so they can be conditional. */
  cell(
    row: Row,
  ):
    string | null | ReactElement | Array<BadgeProps | false | null | undefined>;
  /** The least that it needs. */
  width: number;
  /** A `name` is bold and takes most of the spare room. A `figure` stands right, and is never cut. */
  kind?: 'name' | 'figure';
  /** Gets its room first in a narrow table. Columns show from left to right as far as they fit. */
  essential?: boolean;
  /** The query's `sort` for a first click on its title. A second one reverses it. */
  sort?: Sort;
}

/** Something to do with the selected rows. */
export type BulkAction<Row> = {
  label: string;
  icon: IconName;
  appliesTo(row: Row): boolean;
  /** Why it does not apply, where there is more to say than status or role. */
  whyNot?(row: Row): string | undefined;
  /** The order in which a run takes the rows, if not the list's. */
  inOrder?(rows: Row[]): Row[];
} & (
  | {
      /** One row after another. What it throws is listed as the reason. */ each(
        row: Row,
      ): Promise<unknown>;
    }
  | {
      /** All at once, as for one PDF. */ together(
        rows: Row[],
      ): Promise<unknown>;
    }
);

/** A list of records: cards on a phone, a table on a wide window. */
export interface ListDefinition<Filter extends ListFilter, Row> {
  query: PagedQuery<Filter, Row>;
  /** The order that the query has by itself. */
  defaultSort?: Filter['sort'];
  idOf(row: Row): string;
  /** For its checkbox, and in a run's result. */
  nameOf(row: Row): string;
  open(row: Row): void;
  /** How many lines its card has under the title. */
  cardLines: number;
  card(row: Row, props: ListedCardProps): ReactElement;
  columns: ReadonlyArray<TableColumn<Row, Filter['sort']>>;
  actions?: ReadonlyArray<BulkAction<Row>>;
}

/** What the filter matches, in words. */
export interface ListSum {
  count: string;
  total: string;
}
