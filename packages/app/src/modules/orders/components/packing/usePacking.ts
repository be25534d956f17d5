import {itemByCode, type OrderView} from '@erp/client';
import {
  checkOff,
  itemName,
  packingState,
  readQuantity,
  type PackingState,
} from '@erp/domain';
import {mapValues} from 'es-toolkit';
import {useCallback, useRef, useState} from 'react';
import {useStore} from '../../../../data';
import {useFormat, useT} from '../../../../shared';
import {useScanOutcome, type ScanOutcome} from '../ScanResult';

type Texts = Readonly<Record<string, string>>;

interface Packing extends PackingState {
  /** What each line's field holds, by the line's id. */
  texts: Texts;
  outcome: ScanOutcome | undefined;
  type(lineId: string, text: string): void;
  packAll(): void;
  scan(code: string): Promise<void>;
}

export function usePacking({order, items}: OrderView): Packing {
  const {lines} = order;
  const t = useT('orders');
  const format = useFormat();
  const store = useStore();
  const [outcome, report] = useScanOutcome();
  const [texts, setTexts] = useState<Texts>({});
  // A scanner is quicker than a render, and each scan must see the one before it.
  const latest = useRef(texts);
  const merge = useCallback((changed: Texts) => {
    latest.current = {...latest.current, ...changed};
    setTexts(latest.current);
  }, []);

  async function scan(code: string): Promise<void> {
    // The order's own items come first, since they may be archived by now.
    const item =
      Object.values(items).find(({variant}) =>
        [variant.barcode, variant.sku].includes(code),
      ) ?? (await store.read(itemByCode, code));
    if (!item)
      return report({good: false, message: t('editor.unknownCode', {code})});
    const name = itemName(item);
    const packed = mapValues(latest.current, text => readQuantity(text).qty);
    const result = checkOff(lines, packed, item.variant.id);
    if (result.outcome !== 'packed')
      return report({
        good: false,
        message: t(`pack.${result.outcome}`, {name}),
      });
    merge({[result.line.id]: result.qty});
    const [qty, total] = [result.qty, result.line.qty].map(format.quantity);
    report({good: true, message: t('pack.packed', {name, qty, total})});
  }

  return {
    ...packingState(order, texts),
    texts,
    outcome,
    scan,
    type: useCallback((lineId, text) => merge({[lineId]: text}), [merge]),
    packAll: () =>
      merge(Object.fromEntries(lines.map(({id, qty}) => [id, qty]))),
  };
}
