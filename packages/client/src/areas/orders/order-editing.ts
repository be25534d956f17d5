import {
  addPicks,
  cutToAvailable,
  entryTotals,
  followEntry,
  followShipment,
  fractionFault,
  loadItems,
  MOST_LINES,
  orderObstacle,
  reservationShortages,
  sharedDiscount,
  toEntry,
  toEntryInput,
  toLineInput,
  typeInto,
  versionConflict,
  type Cut,
  type EntryLine,
  type Item,
  type ItemPick,
  type LineField,
  type Order,
  type OrderEntry,
  type Override,
  type Shortage,
} from '@erp/domain';
import {debounce, isEqual} from 'es-toolkit';
import {v7 as newId} from 'uuid';
import {Signal} from '../../observable';
import {oneAtATime} from '../../turns';
import type {WorkspaceStore} from '../../workspace-store';
import {
  firstState,
  type EditingStart,
  type EditingState,
} from './editing-state';

const SAVE_AFTER_MS = 400;

/**
 * One order in the editor. A draft saves itself through the queue; any other
 * order is saved on request. Colleagues' changes are taken in around what is typed.
 */
export class OrderEditing extends Signal<void> {
  state: EditingState;
  readonly id: string;
  /** Reads and saves take turns, so that neither sees the other half done. */
  private readonly inTurn = oneAtATime();
  private readonly saveSoon = debounce(() => void this.flush(), SAVE_AFTER_MS);

  constructor(
    private readonly workspace: Pick<WorkspaceStore, 'run' | 'local'>,
    start: EditingStart,
  ) {
    super();
    this.id = start.id ?? newId();
    this.state = firstState(start);
  }

  /** Follows the stored order until the returned function is called, which saves a last time. */
  watch(): () => void {
    const refresh = (withItems: boolean): void => {
      this.inTurn(() => this.follow(withItems)).catch((failure: Error) =>
        this.set({failure}),
      );
    };
    refresh(true);
    const stop = this.workspace.local.changed.subscribe(topics => {
      const items = topics.includes('variants') || topics.includes('products');
      if (items || topics.includes('orders')) {
        refresh(items);
      }
    });
    return () => {
      stop();
      void this.flush();
    };
  }

  get savesItself(): boolean {
    return (this.state.order?.status ?? 'draft') === 'draft';
  }

  /** What confirming or saving would be short of, counting all lines of the item. */
  shortageOf({variant}: Item): Shortage | undefined {
    const {kind, order, entry} = this.state;
    const own = (line: {variantId: string | null}): boolean =>
      line.variantId === variant.id;
    const held =
      order?.status === 'confirmed'
        ? {...order, lines: order.lines.filter(own)}
        : undefined;
    return kind === 'sales'
      ? reservationShortages([variant], entry.lines.filter(own), held)[0]
      : undefined;
  }

  describe(edits: Partial<Omit<OrderEntry, 'lines'>>): void {
    this.edit(edits);
  }

  type(id: string, name: LineField, text: string): void {
    const {order, items} = this.state;
    const stored = order?.lines.find(line => line.id === id)?.qty;
    const typed = (line: EntryLine): EntryLine => {
      const unit = items.get(line.variantId ?? '')?.product.unit;
      return typeInto(line, name, text, figure =>
        name === 'qty' ? fractionFault(unit, figure, stored) : undefined,
      );
    };
    this.editLines(line => (line.id === id ? typed(line) : line));
  }

  discountAll(percent: number): void {
    const text = percent ? String(percent) : '';
    this.editLines(line => typeInto(line, 'discountPct', text));
  }

  /** The last line that it touched; nothing if the order has no room. */
  add(picks: readonly ItemPick[]): EntryLine | undefined {
    const {kind, entry, items} = this.state;
    const discountPct =
      entry.lines.length > 1 ? (sharedDiscount(entry.lines) ?? 0) : 0;
    const start = {kind, discountPct, newId};
    const lines = addPicks(entry.lines, picks, start);
    if (lines.length > MOST_LINES) {
      return undefined;
    }
    const picked = picks.map(({item}) => [item.variant.id, item] as const);
    this.edit({lines}, {items: new Map([...picked, ...items])});
    void this.flush();
    return lines.filter((line, place) => line !== entry.lines[place]).pop();
  }

  /** Returns the undo. */
  remove(id: string): () => void {
    return this.shorten(this.state.entry.lines.filter(line => line.id !== id));
  }

  cut(shortages: readonly Shortage[]): {cuts: Cut[]; undo: () => void} {
    const {order, entry} = this.state;
    const held = order?.status === 'confirmed' ? order.lines : [];
    const {lines, cuts} = cutToAvailable(entry.lines, shortages, held);
    const undo = this.shorten(
      lines.map(line =>
        line.qty === line.typed.qty ? line : typeInto(line, 'qty', line.qty),
      ),
    );
    return {cuts, undo};
  }

  /** Puts the goods that were added too late on a draft of their own. */
  async orderLateGoods(): Promise<Order> {
    const {kind, entry, late} = this.state;
    const {more = [], fewer = []} = late ?? {};
    const draft = await this.workspace.run('createOrder', {
      kind,
      contactId: entry.contactId ?? '',
      lines: more.map(toLineInput),
    });
    this.set({late: fewer.length > 0 ? {more: [], fewer} : null});
    return draft;
  }

  /** Saves a draft now. A failure goes into the state. */
  async flush(): Promise<void> {
    this.saveSoon.cancel();
    try {
      await this.inTurn(async () => {
        if (!this.state.dirty) {
          return;
        }
        await this.follow(false);
        if (this.savesItself && this.state.phase === 'open') {
          await this.store();
        }
      });
    } catch (error) {
      this.set({failure: error as Error});
    }
  }

  /** Stores what is on screen and confirms a draft, unless a colleague's change came in since `seen`. */
  finish(seen: EditingState, override?: Override): Promise<void> {
    return this.inTurn(async () => {
      if (this.state.takenIn !== seen.takenIn) {
        throw versionConflict(this.state.order);
      }
      const order = await this.store(override);
      const step = {id: order.id, baseVersion: order.version, ...override};
      if (order.status === 'draft') {
        this.set({order: await this.workspace.run('confirmOrder', step)});
      }
    });
  }

  private async store(override?: Override): Promise<Order> {
    const {kind, order, entry} = this.state;
    const input = {id: this.id, ...toEntryInput(entry)};
    let stored = order;
    if (!order) {
      const contactId = input.contactId ?? '';
      stored = await this.workspace.run('createOrder', {
        ...input,
        kind,
        contactId,
      });
    } else if (!isEqual(toEntryInput(entry), toEntryInput(order))) {
      const baseVersion = order.version;
      stored = await this.workspace.run('updateOrder', {
        ...input,
        baseVersion,
        ...override,
      });
    }
    this.set({order: stored, failure: null, dirty: this.state.entry !== entry});
    return stored as Order;
  }

  private async follow(withItems: boolean): Promise<void> {
    const {records} = this.workspace.local;
    const [order] = await records.get('orders', [this.id]);
    const known = this.state.items;
    const wanted = [...(order?.lines ?? []), ...this.state.entry.lines]
      .flatMap(line => line.variantId ?? [])
      .filter(id => withItems || !known.has(id));
    const fresh = [...(await loadItems(records, wanted))].filter(
      ([id, item]) => !isEqual(item, known.get(id)),
    );
    const {order: was, entry, phase, items} = this.state;
    const edits: Partial<EditingState> =
      fresh.length > 0 ? {items: new Map([...items, ...fresh])} : {};
    if (!order) {
      this.set({...edits, phase: was || phase !== 'open' ? 'gone' : 'open'});
    } else if (!was) {
      const opened = {order, kind: order.kind, entry: toEntry(order)};
      this.set({...edits, ...opened, phase: 'open'});
    } else if (isEqual(contentOf(was), contentOf(order))) {
      this.set({...edits, order, phase: 'open'});
    } else {
      const versions = [toEntry(was), entry, toEntry(order)] as const;
      const hasJustClosed = !goodsAreFixed(was) && goodsAreFixed(order);
      this.set({
        ...edits,
        ...(hasJustClosed
          ? followShipment(...versions)
          : {entry: followEntry(...versions)}),
        order,
        phase: 'open',
        takenIn: this.state.takenIn + 1,
        changedBy: order.timeline[order.timeline.length - 1]?.userName ?? null,
      });
    }
  }

  /** Lowers or removes lines. The undo puts back just those, whatever was typed since. */
  private shorten(lines: EntryLine[]): () => void {
    const before = this.state.entry.lines;
    const untouched = new Set(lines);
    this.edit({lines});
    return () => {
      const restored = [...this.state.entry.lines];
      before.forEach((line, place) => {
        if (!untouched.has(line)) {
          const now = restored.findIndex(({id}) => id === line.id);
          restored.splice(now < 0 ? place : now, now < 0 ? 0 : 1, line);
        }
      });
      this.edit({lines: restored});
    };
  }

  private editLines(change: (line: EntryLine) => EntryLine): void {
    this.edit({lines: this.state.entry.lines.map(change)});
  }

  private edit(
    edits: Partial<OrderEntry>,
    more: Partial<EditingState> = {},
  ): void {
    const entry = {...this.state.entry, ...edits};
    // Choosing a customer alone stores nothing, and so uses up no number.
    const blank = !this.state.order && !entry.lines.length && !entry.note;
    this.set({...more, entry, dirty: !blank});
    this.saveSoon();
  }

  private set(edits: Partial<EditingState>): void {
    const before = this.state;
    this.state = {...before, ...edits};
    const {lines} = this.state.entry;
    if (lines !== before.entry.lines) {
      const ids = lines.map(line => line.id);
      this.state.lineIds = isEqual(ids, before.lineIds) ? before.lineIds : ids;
      this.state.totals = entryTotals(lines);
    }
    this.emit();
  }
}

function goodsAreFixed(order: Order): boolean {
  return orderObstacle(order, 'edit') !== null;
}

function contentOf(order: Order): unknown {
  return [order.status, toEntryInput(order)];
}
