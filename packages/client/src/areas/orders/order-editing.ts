import {
  cutEntry,
  editEntry,
  fractionFault,
  isGoods,
  MOST_LINES,
  quoteEntry,
  serviceLine,
  toEntryInput,
  toLineInput,
  typing,
  undoShortening,
  versionConflict,
  withPicks,
  withListPrices,
  type Cut,
  type EntryLine,
  type InputOf,
  type Item,
  type ItemPick,
  type LineField,
  type OfferedItem,
  type Order,
  type OrderEntry,
  type Override,
  type Service,
  type Shortage,
} from '@erp/domain';
import {debounce, difference, isEqual, memoize} from 'es-toolkit';
import {v7 as newId} from 'uuid';
import {Signal} from '../../observable';
import {oneAtATime} from '../../turns';
import type {WorkspaceStore} from '../../workspace-store';
import {
  firstState,
  nextState,
  shortagesIn,
  type EditingStart,
  type EditingState,
} from './editing-state';
import {onNewCustomer, readOffers} from './offered-items';
import {takeIn} from './take-in';

const SAVE_AFTER_MS = 400;
const ITEM_TOPICS = ['variants', 'products', 'priceLists', 'listPrices'];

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
  private readonly quotedFrom = new WeakMap<OrderEntry, OrderEntry>();
  private customerRead = Promise.resolve();

  constructor(
    private readonly workspace: Pick<WorkspaceStore, 'run' | 'local'>,
    private readonly start: EditingStart,
  ) {
    super();
    this.id = start.id ?? newId();
    this.state = firstState(start);
  }

  /** Follows the stored order until the returned function is called, which saves a last time. */
  watch(): () => void {
    this.customerRead = this.start.id
      ? this.refresh(true)
      : this.meetCustomer();
    const stop = this.workspace.local.changed.subscribe(topics => {
      const items = topics.some(topic => ITEM_TOPICS.includes(topic));
      if (items || topics.includes('orders') || topics.includes('contacts')) {
        void this.refresh(items);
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

  /** What confirming or saving would be short of, counting all lines of these items. */
  shortagesOf(items: readonly Item[]): Shortage[] {
    return shortagesIn(this.state, items);
  }

  describe(
    edits: Partial<Pick<OrderEntry, 'contactId' | 'date' | 'note'>>,
  ): void {
    this.edit(edits);
    if (edits.contactId) {
      this.customerRead = this.meetCustomer();
    }
  }

  /** The items with this customer's prices, which is how `add` takes them. */
  async offer(items: Item[]): Promise<OfferedItem[]> {
    await this.customerRead;
    const {records} = this.workspace.local;
    return withListPrices(records, this.state.terms.list, items);
  }

  answerRepricing(chosen: OrderEntry): void {
    this.edit(chosen, {offersRepricing: false});
  }

  /** Any other change of the entry, such as the order's discount. */
  change(edit: (entry: OrderEntry) => OrderEntry): void {
    this.edit(edit(this.state.entry));
  }

  /** Converts the prices. Going straight back gives the very same ones, which converting might not. */
  quote(pricesIncludeVat: boolean): void {
    const {entry} = this.state;
    const former = this.quotedFrom.get(entry);
    this.edit(
      former?.pricesIncludeVat === pricesIncludeVat
        ? former
        : quoteEntry(entry, pricesIncludeVat),
    );
    this.quotedFrom.set(this.state.entry, entry);
  }

  type(id: string, name: LineField, text: string): void {
    const {order, items, linesById} = this.state;
    const stored = order?.lines.find(line => line.id === id)?.qty;
    const product = items.get(linesById.get(id)?.variantId ?? '')?.product;
    const typed = typing(name, text, figure =>
      name === 'qty' ? fractionFault(product?.unit, figure, stored) : undefined,
    );
    // Or a colleague's further lines would fold it away under the cursor.
    if (product) {
      this.open(product.id, true);
    }
    this.editLines(line => (line.id === id ? typed(line) : line));
  }

  /** Types into each line that `textOf` has a text for. */
  typeEach(
    name: Exclude<LineField, 'qty'>,
    textOf: (line: EntryLine) => string | undefined,
  ): void {
    const typed = memoize((text: string) => typing(name, text));
    this.editLines(line => {
      const text = textOf(line);
      return text === undefined ? line : typed(text)(line);
    });
  }

  discountAll(text: string): void {
    this.typeEach('discountPct', line => (isGoods(line) ? text : undefined));
  }

  /** Opens or folds a product's group. */
  open(productId: string, isOpen: boolean): void {
    const {opened} = this.state;
    if (opened.get(productId) !== isOpen) {
      this.set({opened: new Map(opened).set(productId, isOpen)});
    }
  }

  /** The last line that it touched; nothing if the order has no room. */
  add(picks: readonly ItemPick[]): EntryLine | undefined {
    const {kind, entry, items, terms} = this.state;
    const {pricesIncludeVat} = entry;
    const start = {
      kind,
      pricesIncludeVat,
      discountPct: terms.discountPct,
      newId,
    };
    const picked = picks.map(({item}) => [item.variant.id, item] as const);
    const known = new Map([...picked, ...items]);
    const lines = withPicks(entry.lines, picks, start, id => known.get(id));
    if (lines.length > MOST_LINES) {
      return undefined;
    }
    this.edit({lines}, {items: known});
    if (picks[0] && !picks[1]) {
      this.open(picks[0].item.product.id, true);
    }
    void this.flush();
    return difference(lines, entry.lines).pop();
  }

  /** Adds a service, or changes the one with this id. Nothing if the order has no room. */
  putService(service: Service, id: string = newId()): EntryLine | undefined {
    const lines = new Map(this.state.linesById);
    const line = serviceLine(service, lines.get(id) ?? {id});
    if (lines.set(id, line).size > MOST_LINES) {
      return undefined;
    }
    this.edit({lines: [...lines.values()]});
    void this.flush();
    return line;
  }

  /** Returns the undo. */
  remove(...ids: string[]): () => void {
    const gone = new Set(ids);
    const lines = this.state.entry.lines.filter(({id}) => !gone.has(id));
    return this.shorten({lines});
  }

  cut(shortages: readonly Shortage[]): {cuts: Cut[]; undo: () => void} {
    const {order, entry} = this.state;
    const held = order?.status === 'confirmed' ? order.lines : [];
    const {cuts, ...shorter} = cutEntry(entry, shortages, held);
    return {cuts, undo: this.shorten(shorter)};
  }

  /** Puts the goods that were added too late on a draft of their own. */
  async orderLateGoods(): Promise<Order> {
    const {kind, entry, late} = this.state;
    const draft = await this.workspace.run('createOrder', {
      kind,
      contactId: entry.contactId ?? '',
      pricesIncludeVat: late?.pricesIncludeVat,
      lines: late?.more.map(toLineInput),
    });
    this.set({late: late?.fewer.length ? {...late, more: []} : null});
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

  /** Stores what is on screen and confirms a draft, or sells it with `payment`, unless a colleague's change came in since `seen`. */
  finish(
    seen: EditingState,
    override?: Override,
    payment?: Omit<InputOf<'sellOrder'>, 'id'>,
  ): Promise<void> {
    return this.inTurn(async () => {
      if (this.state.takenIn !== seen.takenIn) {
        throw versionConflict(this.state.order);
      }
      const order = await this.store(override);
      const step = {id: order.id, baseVersion: order.version, ...override};
      if (order.status === 'draft') {
        const next = payment
          ? this.workspace.run('sellOrder', {...step, ...payment})
          : this.workspace.run('confirmOrder', step);
        this.set({order: await next});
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

  private refresh(withItems: boolean): Promise<void> {
    return this.inTurn(() => this.follow(withItems)).catch((failure: Error) =>
      this.set({failure}),
    );
  }

  private async meetCustomer(): Promise<void> {
    const {terms} = this.state;
    await this.refresh(true);
    this.set(onNewCustomer(this.state, terms, this.start.pricesIncludeVat));
  }

  private async follow(withItems: boolean): Promise<void> {
    const {records} = this.workspace.local;
    const [order] = await records.get('orders', [this.id]);
    const {terms, items} = await readOffers(
      records,
      this.state,
      order,
      withItems,
    );
    this.set({
      terms,
      ...(items.size > 0 && {items: new Map([...this.state.items, ...items])}),
      ...takeIn(this.state, order),
    });
  }

  /** Lowers or removes lines, and returns the undo. */
  private shorten(edits: Partial<OrderEntry>): () => void {
    const before = this.state.entry;
    this.edit(edits);
    const after = this.state.entry;
    return () => this.edit(undoShortening(before, after, this.state.entry));
  }

  private editLines(change: (line: EntryLine) => EntryLine): void {
    this.edit({lines: this.state.entry.lines.map(change)});
  }

  private edit(
    edits: Partial<OrderEntry>,
    more: Partial<EditingState> = {},
  ): void {
    const entry = editEntry(this.state.entry, edits);
    // Choosing a customer alone stores nothing, and so uses up no number.
    const blank = !this.state.order && !entry.lines.length && !entry.note;
    this.set({...more, entry, dirty: !blank});
    this.saveSoon();
  }

  private set(edits: Partial<EditingState>): void {
    this.state = nextState(this.state, edits);
    this.emit();
  }
}
