// The editor's list, in which the many variants of one product are a group.
import {groupBy} from 'es-toolkit';
import type {EntryLine} from './editor-lines';
import type {ItemOf} from './order-margin';

export const LEAST_GROUPED = 3;
const LEAST_FOLDED = 5;

export interface GroupRow {
  type: 'group';
  /** The product's. */
  id: string;
  lineIds: string[];
  isOpen: boolean;
}

export interface LineRow {
  type: 'line';
  id: string;
  isGrouped: boolean;
}

export type EditorRow = GroupRow | LineRow;

/** A group stands where its first line does. `opened` holds what the user chose, by product; otherwise a large group is folded. */
export function editorRows(
  lines: readonly EntryLine[],
  itemOf: ItemOf,
  opened: ReadonlyMap<string, boolean>,
): EditorRow[] {
  const productOf = (line: EntryLine): string =>
    itemOf(line.variantId ?? '')?.product.id ?? line.id;
  const groups = groupBy(lines, productOf);
  return lines.flatMap((line): EditorRow[] => {
    const id = productOf(line);
    const group = groups[id] as EntryLine[];
    if (group.length < LEAST_GROUPED) {
      return [{type: 'line', id: line.id, isGrouped: false}];
    }
    if (line !== group[0]) {
      return [];
    }
    const lineIds = group.map(each => each.id);
    const isOpen = opened.get(id) ?? group.length < LEAST_FOLDED;
    return [
      {type: 'group', id, lineIds, isOpen},
      ...(isOpen ? lineIds : []).map((lineId): LineRow => ({
        type: 'line',
        id: lineId,
        isGrouped: true,
      })),
    ];
  });
}

/** The place of the line's own row, or of the folded group that holds it. */
export function placeOfLine(rows: readonly EditorRow[], id: string): number {
  return rows.findIndex(row =>
    row.type === 'line'
      ? row.id === id
      : !row.isOpen && row.lineIds.includes(id),
  );
}
