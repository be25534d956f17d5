import {
  addValues,
  checkDraftCodes,
  codeKey,
  editRow,
  optionsInUse,
  rowChecker,
  rowKey,
  skuOf,
  splitValues,
  suggestProductSku,
  unclearCommaFault,
  withSuggestedSkus,
  type DraftClash,
  type DraftRow,
  type RecordReader,
  type RowEdit,
  type Unit,
  type VariantDraft,
} from '@erp/domain';
import {debounce} from 'es-toolkit';
import {createContext, useContext, useSyncExternalStore} from 'react';
import type {TextInput} from 'react-native';

const PAUSE_MS = 200;

/** What the variants need to know of the product's own fields. */
interface ProductFacts {
  name: string;
  sku: string;
  salePrice: string;
  unit: Unit;
}

interface EditorState {
  draft: VariantDraft;
  facts: ProductFacts;
  /** The typed SKU or, for a new product without one, the suggested one. */
  productSku: string;
  clashes: ReadonlyMap<string, DraftClash>;
  /** Text in an option's field that is not a chip yet, by the option's key. */
  typedValues: Record<string, string>;
  /** The key of the value whose rows are shown; all rows without one. */
  scope?: string;
  /** The row whose sheet is open. */
  open?: {index: number; scanning?: boolean};
  edited: boolean;
}

export const isPlain = ({draft}: EditorState): boolean =>
  optionsInUse(draft.options).length === 0;

const clashKey = (kind: DraftClash['kind'], row?: DraftRow): string =>
  row ? `${kind}:${rowKey(row.picks)}` : 'product';

/** A row's clash, for as long as the row still has that code. */
export function clashOf(
  {clashes, productSku}: EditorState,
  kind: DraftClash['kind'],
  row?: DraftRow,
): DraftClash | undefined {
  const clash = clashes.get(clashKey(kind, row));
  const code = row && (kind === 'sku' ? skuOf(row) : row.barcode.trim());
  return clash?.code === (code ?? productSku) && row?.on !== false
    ? clash
    : undefined;
}

/**
 * Holds the draft outside React, so that a keystroke renders the one row that
 * it is in. Codes are checked against the local database when typing pauses.
 */
export class EditorStore {
  state: EditorState;
  readonly faultsOf = rowChecker();
  /** The rows' mounted fields, for Enter to move down a column. */
  readonly inputs = new Map<string, TextInput | null>();
  private readonly listeners = new Set<() => void>();
  private takenSkus = new Set<string>();
  private readonly takenProductSkus = new Set<string>();
  // A check that fails while typing is repeated, and then reported, by saving.
  readonly checkSoon = debounce(
    () => void this.checkCodes().catch(() => {}),
    PAUSE_MS,
  );

  constructor(
    readonly records: RecordReader,
    draft: VariantDraft,
    facts: ProductFacts,
  ) {
    this.state = {
      draft,
      facts,
      productSku: facts.sku,
      clashes: new Map(),
      typedValues: {},
      edited: false,
    };
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  set(change: Partial<EditorState>): void {
    this.state = {...this.state, ...change};
    this.listeners.forEach(listener => listener());
  }

  setFacts(facts: ProductFacts): void {
    const productSku = this.productSkuOf(facts);
    if (productSku !== this.state.productSku) this.checkSoon();
    this.set({facts, productSku});
  }

  /** Changes the options or their values, and with them the rows. */
  rearrange(change: (draft: VariantDraft) => VariantDraft): void {
    const {draft, productSku, scope} = this.state;
    const next = withSuggestedSkus(change(draft), productSku, this.takenSkus);
    const stays = next.options.some(({values}) =>
      values.some(value => value.key === scope),
    );
    this.set({draft: next, scope: stays ? scope : undefined, edited: true});
    this.checkSoon();
  }

  /** A change that leaves the rows where they are. */
  change(change: (draft: VariantDraft) => VariantDraft): void {
    this.set({draft: change(this.state.draft), edited: true});
  }

  editRow(index: number, edit: RowEdit): void {
    this.change(draft => editRow(draft, index, edit));
    if (!('salePrice' in edit || 'stockQty' in edit)) this.checkSoon();
  }

  typeValues(optionKey: string, text: string): void {
    this.set({typedValues: {...this.state.typedValues, [optionKey]: text}});
  }

  /** Makes chips of what is typed in an option's field. Text that is refused stays there. */
  takeValues(optionKey: string): void {
    const {draft, typedValues} = this.state;
    const typed = typedValues[optionKey] ?? '';
    if (unclearCommaFault(typed)) return;
    const names = splitValues(typed);
    const next = addValues(draft, optionKey, names);
    if (next !== draft) this.rearrange(() => next);
    if (next !== draft || names.length === 0) this.typeValues(optionKey, '');
  }

  /** Resolves once the suggestions and clashes are those of the latest draft. */
  async checkCodes(): Promise<void> {
    this.checkSoon.cancel();
    const {draft, productSku, facts} = this.state;
    const checked = await checkDraftCodes(this.records, draft, productSku);
    if (this.state.draft !== draft || this.state.productSku !== productSku) {
      return this.checkCodes();
    }
    if (!facts.sku.trim() && checked.clashes.some(clash => !clash.row)) {
      this.takenProductSkus.add(codeKey(productSku));
      this.setFacts(this.state.facts);
      return this.checkCodes();
    }
    this.takenSkus = checked.taken;
    this.set({
      draft: checked.draft,
      clashes: new Map(
        checked.clashes.map(clash => [clashKey(clash.kind, clash.row), clash]),
      ),
    });
  }

  productSkuOf({name, sku}: ProductFacts): string {
    return sku.trim() || this.state.draft.product
      ? sku.trim()
      : suggestProductSku(name, this.takenProductSkus);
  }
}

export const EditorContext = createContext<EditorStore | undefined>(undefined);

export function useEditorStore(): EditorStore {
  const store = useContext(EditorContext);
  if (!store) throw new Error('Used outside the product editor');
  return store;
}

/** Renders again only when the selected part changes, so it must keep its identity. */
export function useEditor<Part>(select: (state: EditorState) => Part): Part {
  const store = useEditorStore();
  return useSyncExternalStore(store.subscribe, () => select(store.state));
}
