import {itemByCode, productList, type OrderEditing} from '@erp/client';
import {
  codeKey,
  findProduct,
  isLive,
  itemName,
  liveItemsOf,
  MOST_LINES,
  type Decimal,
  type Item,
  type ItemPick,
  type OrderPricing,
  type ProductWithVariants,
} from '@erp/domain';
import {useRef, useState} from 'react';
import {useStore, useWorkspace} from '../../../../data';
import {
  describeFailure,
  useFormat,
  useLanguage,
  useT,
} from '../../../../shared';
import {useScanOutcome, type ScanOutcome} from '../ScanResult';
import {splitCount} from './scan-text';

/** One word with a digit in it. A near miss of a code must never add a neighbour's product. */
const CODE = /^\S*\d\S*$/;

export interface Added {
  lineId: string;
  /** New for each addition. */
  turn: number;
  /** The cursor goes to the line's quantity. */
  wantsCount: boolean;
}

export interface ItemPicker {
  text: string;
  /** The text without a leading count. */
  term: string;
  /** The result that the arrow keys have reached, if they were used. */
  cursor: number | undefined;
  /** The product whose variants are being chosen, with the count that led its search. */
  opened:
    | {
        product: ProductWithVariants;
        qty: Decimal;
        offers: OrderPricing['offers'];
      }
    | undefined;
  /** The archived item that is to be restored, and then added. */
  restoring: ItemPick | undefined;
  outcome: ScanOutcome | undefined;
  added: Added | undefined;
  type(text: string): void;
  moveCursor(to: number): void;
  /** Enter: an exact code first, then the result under the cursor. */
  submit(text: string): void;
  scan(code: string): void;
  choose(productId: string): void;
  add(picks: ItemPick[]): void;
  closeProduct(): void;
  closeRestoring(): void;
}

/** The ways of getting an item onto the order. With `keyboard`, Enter takes the first of several results. */
export function useItemPicker(
  editing: OrderEditing,
  keyboard: boolean,
): ItemPicker {
  const t = useT('orders');
  const format = useFormat();
  const language = useLanguage();
  const store = useStore();
  const [{text, cursor}, setSearch] = useState<{text: string; cursor?: number}>(
    {text: ''},
  );
  const [opened, setOpened] = useState<ItemPicker['opened']>();
  const {may} = useWorkspace();
  const [restoring, setRestoring] = useState<ItemPick>();
  const [outcome, report] = useScanOutcome();
  const [added, setAdded] = useState<Added>();
  const queue = useRef<Promise<void>>(Promise.resolve());

  /** Scans come faster than lookups, and lines must gather in the order scanned. */
  function inOrder(work: () => Promise<void>): void {
    queue.current = queue.current
      .then(work)
      .catch(error =>
        report({good: false, message: describeFailure(error).message}),
      );
  }

  async function add(picks: ItemPick[], wantsCount = false): Promise<void> {
    const offered = await editing.offer(picks.map(pick => pick.item));
    const line = editing.add(
      picks.map((pick, at) => ({...pick, item: offered[at] ?? pick.item})),
    );
    const item = editing.state.items.get(line?.variantId ?? '');
    if (!line || !item) {
      const message = t('editor.tooManyLines', {count: MOST_LINES});
      return report({good: false, message});
    }
    const [name, qty] = [itemName(item), format.quantity(line.qty)];
    report({good: true, message: t('editor.added', {name, qty})});
    setAdded(last => ({
      lineId: line.id,
      turn: (last?.turn ?? 0) + 1,
      wantsCount,
    }));
  }

  async function open(
    id: string,
    qty: Decimal,
    wantsCount: boolean,
  ): Promise<void> {
    const chosen = await findProduct(store.local.records, id);
    const items = await editing.offer(chosen ? liveItemsOf(chosen) : []);
    const offers = new Map(items.map(each => [each.variant.id, each]));
    const [item, another] = items;
    if (chosen && another) setOpened({product: chosen, qty, offers});
    else if (item) await add([{item, qty}], wantsCount);
  }

  async function addByCode(item: Item, qty: Decimal): Promise<void> {
    if (isLive(item)) return add([{item, qty}]);
    report({
      good: false,
      message: t('archived.scanned', {name: itemName(item)}),
      action: may('editProducts') && {
        label: t('common:restore'),
        onPress: () => setRestoring({item, qty}),
      },
    });
  }

  const unknown = (code: string): void =>
    report({good: false, message: t('editor.unknownCode', {code})});

  async function take(typed: string, at: number | undefined): Promise<void> {
    const {qty, term} = splitCount(typed, language);
    const item =
      at === undefined && term ? await store.read(itemByCode, term) : null;
    if (item) return addByCode(item, qty);
    if (!term && at === undefined) return;
    const page = {search: term, limit: 2, offset: at ?? 0};
    const [first, second] = await store.read(productList, page);
    const named =
      at !== undefined || codeKey(first?.product.sku ?? '') === codeKey(term);
    if (!first || (CODE.test(term) && !named)) return unknown(term);
    if (second && !named && !keyboard) return setSearch({text: typed});
    await open(first.product.id, qty, keyboard && term === typed.trim());
  }

  return {
    text,
    term: splitCount(text, language).term,
    cursor,
    opened,
    restoring,
    outcome,
    added,
    add(picks) {
      setOpened(undefined);
      inOrder(() => add(picks));
    },
    type(next) {
      setSearch({text: next});
      report(undefined);
    },
    moveCursor: to => setSearch({text, cursor: to}),
    submit(typed) {
      // At once, since a scanner is already typing the next code.
      setSearch({text: ''});
      inOrder(() => take(typed, cursor));
    },
    scan: code =>
      inOrder(async () => {
        const item = await store.read(itemByCode, code);
        return item ? addByCode(item, '1') : unknown(code);
      }),
    choose(id) {
      setSearch({text: ''});
      inOrder(() => open(id, splitCount(text, language).qty, false));
    },
    closeRestoring: () => setRestoring(undefined),
    closeProduct: () => setOpened(undefined),
  };
}
