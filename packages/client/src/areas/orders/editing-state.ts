import {
  editorRows,
  entryFigures,
  NO_TERMS,
  PLAIN_TERMS,
  reservationShortages,
  type CalendarDate,
  type CustomerTerms,
  type EditorRow,
  type EntryFigures,
  type EntryLine,
  type Item,
  type ItemOf,
  type LateChanges,
  type OfferedItem,
  type Order,
  type OrderEntry,
  type OrderKind,
  type Shortage,
} from '@erp/domain';
import {isEqual} from 'es-toolkit';

export interface EditingState extends EntryFigures {
  phase: 'loading' | 'open' | 'gone';
  kind: OrderKind;
  /** As stored; null until a new order has something to save. */
  order: Order | null;
  entry: OrderEntry;
  /** Keeps its identity until a line comes or goes. */
  lineIds: string[];
  linesById: ReadonlyMap<string, EntryLine>;
  /** Keeps its identity while figures are typed. */
  rows: EditorRow[];
  /** The groups that were opened or folded, by product. */
  opened: ReadonlyMap<string, boolean>;
  items: ReadonlyMap<string, OfferedItem>;
  terms: CustomerTerms;
  /** A customer was chosen whose prices differ from those on the order. */
  offersRepricing: boolean;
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
  /** How a new order starts. */
  pricesIncludeVat?: boolean;
}

export function firstState({
  id,
  kind,
  contactId,
  today,
  pricesIncludeVat = false,
}: EditingStart): EditingState {
  const entry = {
    ...PLAIN_TERMS,
    pricesIncludeVat,
    contactId: contactId ?? null,
    date: today,
    note: '',
    lines: [],
  };
  return {
    phase: id ? 'loading' : 'open',
    kind,
    order: null,
    entry,
    lineIds: [],
    linesById: new Map(),
    rows: [],
    opened: new Map(),
    ...entryFigures(entry, kind, () => undefined),
    items: new Map(),
    terms: NO_TERMS,
    offersRepricing: false,
    dirty: false,
    failure: null,
    changedBy: null,
    late: null,
    takenIn: 0,
  };
}

/** The state after some edits, with all that follows from them worked out again and nothing else. */
export function nextState(
  before: EditingState,
  edits: Partial<EditingState>,
): EditingState {
  const state = {...before, ...edits};
  const {entry, items, opened} = state;
  const itemOf: ItemOf = id => items.get(id);
  const changed = (...names: Array<keyof EditingState>): boolean =>
    names.some(name => state[name] !== before[name]);
  if (entry.lines !== before.entry.lines) {
    const ids = entry.lines.map(line => line.id);
    state.lineIds = isEqual(ids, before.lineIds) ? before.lineIds : ids;
    state.linesById = new Map(entry.lines.map(line => [line.id, line]));
  }
  if (changed('entry', 'items')) {
    Object.assign(state, entryFigures(entry, state.kind, itemOf));
  }
  if (changed('lineIds', 'items', 'opened')) {
    state.rows = editorRows(entry.lines, itemOf, opened);
  }
  return state;
}

export function shortagesIn(
  {kind, order, entry}: EditingState,
  items: readonly Item[],
): Shortage[] {
  const variants = new Map(items.map(({variant}) => [variant.id, variant]));
  const own = (line: {variantId: string | null}): boolean =>
    variants.has(line.variantId ?? '');
  const held =
    order?.status === 'confirmed'
      ? {...order, lines: order.lines.filter(own)}
      : undefined;
  return kind === 'sales'
    ? reservationShortages(variants.values(), entry.lines.filter(own), held)
    : [];
}
