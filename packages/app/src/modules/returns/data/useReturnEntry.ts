import {itemByCode, returnPreview, type OrderView} from '@erp/client';
import {
  exact,
  isLive,
  itemName,
  itemWithCode,
  nextExchange,
  moreBack,
  readChosenReturn,
  readQuantity,
  takesExchanges,
  toQuantity,
  type ChosenReturn,
  type Decimal,
  type Item,
  type ReturnableLine,
  type ReturnGoodsInput,
  type ReturnOutcome,
  type TypedReturn,
  type Wording,
} from '@erp/domain';
import {isEqual, omit} from 'es-toolkit';
import {useCallback, useMemo, useRef, useState} from 'react';
import {useLocalQuery, useStore, useWorkspace} from '../../../data';
import {useFormat, useLanguage, useT} from '../../../shared';
import {splitCount, useScanOutcome, type ScanOutcome} from '../../orders';

export interface ReturnEntry extends ChosenReturn {
  input: ReturnGoodsInput;
  /** The latest figures, which lag a moment behind a tap. */
  outcome?: ReturnOutcome;
  fault?: Wording;
  /** The figures are those of what is on screen, and nothing is at fault. */
  isReady: boolean;
  isTouched: boolean;
  scanned?: ScanOutcome;
  type(lineId: string, edits: TypedReturn): void;
  takeAll(): void;
  exchange(line: ReturnableLine, item: Item): void;
  give(item: Item, more: Decimal): void;
  /** Null takes it off. */
  typeGiven(item: Item, text: string | null): void;
  scan(code: string): Promise<void>;
}

export function useReturnEntry(
  {order, items}: OrderView,
  lines: ReturnableLine[],
  firstVariantId = '',
): ReturnEntry {
  const t = useT('returns');
  const orders = useT('orders');
  const format = useFormat();
  const language = useLanguage();
  const store = useStore();
  const {workspace} = useWorkspace();
  const [scanned, report] = useScanOutcome();
  const [start] = useState((): ChosenReturn => {
    const first = moreBack(lines, {typed: {}, given: {}}, firstVariantId);
    return {
      typed:
        first.outcome === 'packed' ? {[first.line.id]: {qty: first.qty}} : {},
      given: {},
    };
  });
  const [chosen, setChosen] = useState(start);
  // A scanner is quicker than a render, and each scan must see the one before it.
  const latest = useRef(chosen);
  const update = useCallback((changed: Partial<ChosenReturn>) => {
    setChosen((latest.current = {...latest.current, ...changed}));
  }, []);
  const type = useCallback(
    (id: string, edits: TypedReturn) => {
      const {typed} = latest.current;
      update({typed: {...typed, [id]: {...typed[id], ...edits}}});
    },
    [update],
  );

  function typeGiven(item: Item, text: string | null, lineId?: string): void {
    const {given} = latest.current;
    const {id} = item.variant;
    update({
      given:
        text === null
          ? omit(given, [id])
          : {...given, [id]: {item, text, lineId: lineId ?? given[id]?.lineId}},
    });
  }

  function give(item: Item, more: Decimal, lineId?: string): void {
    if (!isLive(item))
      return report({
        good: false,
        message: orders('archived.scanned', {name: itemName(item)}),
      });
    const {qty} = readQuantity(
      latest.current.given[item.variant.id]?.text ?? '',
    );
    typeGiven(item, toQuantity(exact(qty).plus(more)), lineId);
    report(undefined);
  }

  function exchange(line: ReturnableLine, item: Item): void {
    const {givenQty, backQty} = nextExchange(line, latest.current);
    if (backQty) type(line.id, {qty: backQty});
    give(item, givenQty, line.id);
  }

  async function scan(typed: string): Promise<void> {
    const {qty: units, term: code} = splitCount(typed, language);
    const item =
      itemWithCode(Object.values(items), code) ??
      (await store.read(itemByCode, code));
    if (!item)
      return report({
        good: false,
        message: orders('editor.unknownCode', {code}),
      });
    const name = itemName(item);
    const result = moreBack(lines, latest.current, item.variant.id, units);
    if (result.outcome === 'packed') {
      type(result.line.id, {qty: result.qty});
      return report({
        good: true,
        message: t('editor.scanned', {name, qty: format.quantity(result.qty)}),
      });
    }
    report({
      good: false,
      message: t(
        result.outcome === 'complete' && units !== '1'
          ? 'editor.tooMany'
          : `editor.${result.outcome}`,
        {name},
      ),
      action: takesExchanges(order) && {
        label: t('exchange.give'),
        onPress: () => give(item, units),
      },
    });
  }

  const {input, hasFault} = useMemo(
    () => readChosenReturn(order.id, lines, chosen),
    [order.id, lines, chosen],
  );
  const enabled = input.lines.length > 0;
  const {data} = useLocalQuery(
    returnPreview,
    {workspace, input},
    {enabled, keepPrevious: true},
  );
  const preview = enabled ? data : undefined;

  return {
    ...chosen,
    ...preview,
    input,
    isReady:
      !hasFault && Boolean(preview?.outcome) && isEqual(preview?.input, input),
    isTouched: chosen !== start && (enabled || 'exchange' in input),
    scanned,
    type,
    typeGiven,
    give,
    exchange,
    scan,
    takeAll: () =>
      update({
        typed: Object.fromEntries(
          lines.map(({id, left}) => [
            id,
            {damaged: chosen.typed[id]?.damaged, qty: left.qty},
          ]),
        ),
      }),
  };
}
