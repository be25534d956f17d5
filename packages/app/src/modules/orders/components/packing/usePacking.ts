import {itemByCode, type OrderView} from '@erp/client';
import {
  checkOff,
  goodsChanges,
  isGoods,
  itemName,
  itemWithCode,
  packingState,
  readQuantity,
  type GoodsChange,
  type OrderLine,
  type PackingState,
} from '@erp/domain';
import {mapValues, pick} from 'es-toolkit';
import {useCallback, useMemo, useRef, useState} from 'react';
import {useStore, type Unfinished} from '../../../../data';
import {useFormat, useLanguage, useT} from '../../../../shared';
import {useScanOutcome, type ScanOutcome} from '../ScanResult';
import {splitCount} from '../picker/scan-text';
import {DELIVERIES} from './deliveries';

type Texts = Readonly<Record<string, string>>;

/** What stays on the device while an order is being packed. */
export interface PackingWork {
  /** What each line's field holds, by `countKey`. */
  counts: Texts;
  /** The goods that the packer knows the order to have. */
  seen: Array<Pick<OrderLine, 'variantId' | 'qty'>>;
}

/** A count does not pass to another item that takes the line's place. */
const countKey = ({id, variantId}: OrderLine): string => `${id} ${variantId}`;

const textsOf = (lines: OrderLine[], {counts}: PackingWork): Texts =>
  Object.fromEntries(
    lines.map(line => [line.id, counts[countKey(line)] ?? '0']),
  );

const goodsOf = (lines: OrderLine[]): PackingWork['seen'] =>
  lines.map(line => pick(line, ['variantId', 'qty']));

interface Packing extends PackingState {
  /** The goods. Services need no packing, and go with the first part. */
  lines: OrderLine[];
  /** What each line's field holds, by the line's id. */
  texts: Texts;
  outcome: ScanOutcome | undefined;
  changes: GoodsChange[];
  acknowledge(): void;
  type(line: OrderLine, text: string): void;
  packAll(): void;
  scan(code: string): Promise<void>;
}

export function usePacking(
  {order, items}: OrderView,
  {left, keep}: Unfinished<PackingWork>,
): Packing {
  const lines = useMemo(() => order.lines.filter(isGoods), [order.lines]);
  const t = useT('orders');
  const format = useFormat();
  const language = useLanguage();
  const store = useStore();
  const [outcome, report] = useScanOutcome();
  const [work, setWork] = useState(
    () => left ?? {counts: {}, seen: goodsOf(lines)},
  );
  // A scanner is quicker than a render, and each scan must see the one before it.
  const latest = useRef(work);
  const update = useCallback(
    (changed: Partial<PackingWork>) => {
      latest.current = {...latest.current, ...changed};
      setWork(latest.current);
      keep(latest.current);
    },
    [keep],
  );
  const type = useCallback(
    (line: OrderLine, text: string) =>
      update({counts: {...latest.current.counts, [countKey(line)]: text}}),
    [update],
  );
  const texts = useMemo(() => textsOf(lines, work), [lines, work]);

  async function scan(typed: string): Promise<void> {
    const {qty: units, term: code} = splitCount(typed, language);
    // The order's own items come first, since they may be archived by now.
    const item =
      itemWithCode(Object.values(items), code) ??
      (await store.read(itemByCode, code));
    if (!item)
      return report({good: false, message: t('editor.unknownCode', {code})});
    const name = itemName(item);
    const packed = mapValues(
      textsOf(lines, latest.current),
      text => readQuantity(text).qty,
    );
    const result = checkOff(lines, packed, item.variant.id, units);
    if (result.outcome !== 'packed')
      return report({
        good: false,
        message: t(
          result.outcome === 'notOnOrder'
            ? 'pack.notOnOrder'
            : units === '1'
              ? `${DELIVERIES[order.kind].texts}.complete`
              : 'pack.tooMany',
          {name},
        ),
      });
    type(result.line, result.qty);
    const [qty, total] = [result.qty, result.line.qty].map(format.quantity);
    report({good: true, message: t('pack.packed', {name, qty, total})});
  }

  return {
    ...packingState(
      {...order, lines},
      texts,
      line => items[line.variantId ?? '']?.product.unit,
    ),
    lines,
    texts,
    outcome,
    scan,
    type,
    changes: useMemo(() => goodsChanges(work.seen, lines), [work.seen, lines]),
    acknowledge: () => update({seen: goodsOf(lines)}),
    packAll: () =>
      update({
        counts: Object.fromEntries(
          lines.map(line => [countKey(line), line.qty]),
        ),
      }),
  };
}
