import {
  entryTotals,
  type CalendarDate,
  type Item,
  type LateChanges,
  type Order,
  type OrderEntry,
  type OrderKind,
  type Totals,
} from '@erp/domain';

export interface EditingState {
  phase: 'loading' | 'open' | 'gone';
  kind: OrderKind;
  /** As stored; null until a new order has something to save. */
  order: Order | null;
  entry: OrderEntry;
  /** Keeps its identity until a line comes or goes. */
  lineIds: string[];
  totals: Totals;
  items: ReadonlyMap<string, Item>;
  /** The entry has changes that are not stored. */
  dirty: boolean;
  /** Why the draft could not save itself, or the order could not be read. */
  failure: Error | null;
  /** The colleague whose change was taken in last. */
  changedBy: string | null;
  /** What was typed for goods that a colleague has moved meanwhile. */
  late: LateChanges | null;
  /** How many changes of colleagues were taken in. A step names the count that the user saw. */
  takenIn: number;
}

export interface EditingStart {
  id?: string;
  kind: OrderKind;
  contactId?: string;
  today: CalendarDate;
}

export function firstState({
  id,
  kind,
  contactId,
  today,
}: EditingStart): EditingState {
  return {
    phase: id ? 'loading' : 'open',
    kind,
    order: null,
    entry: {contactId: contactId ?? null, date: today, note: '', lines: []},
    lineIds: [],
    totals: entryTotals([]),
    items: new Map(),
    dirty: false,
    failure: null,
    changedBy: null,
    late: null,
    takenIn: 0,
  };
}
