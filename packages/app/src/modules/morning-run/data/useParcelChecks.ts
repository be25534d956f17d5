import {
  itemByCode,
  ordersToPack,
  type OrderToPack,
  type ToPackFilter,
} from '@erp/client';
import {
  checkedOf,
  checkItem,
  checkStateOf,
  itemName,
  NO_CHECKS,
  orderWithLabel,
  splitShipment,
  type ImportedOrder,
  type ParcelChecks,
} from '@erp/domain';
import {createContext, useRef, useState} from 'react';
import {
  showFailure,
  useLocalQuery,
  useStore,
  type Unfinished,
} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useScanOutcome, type ScanOutcome} from '../../orders';
import {goodsOf, nameOf} from './wording';

export const ChecksContext = createContext(NO_CHECKS);

export interface Checking {
  checks: ParcelChecks;
  /** Null unless a check is under way. */
  progress: {done: number; all: number} | null;
  outcome: ScanOutcome | undefined;
  scan(code: string): void;
  end(): void;
}

const EVERY_ROW = {limit: -1, offset: 0};

const unshipped = (rows: OrderToPack[] = []): ImportedOrder[] =>
  rows.map(({order}) => order).filter(({status}) => status === 'confirmed');

export function useParcelChecks(
  filter: ToPackFilter,
  {left, keep}: Unfinished<ParcelChecks>,
): Checking {
  const t = useT('morningRun');
  const word = useT('orders');
  const format = useFormat();
  const store = useStore();
  const [outcome, report] = useScanOutcome();
  const [checks, setChecks] = useState(left ?? NO_CHECKS);
  // A scanner is quicker than a render, and each scan must see the one before it.
  const latest = useRef(checks);
  const turn = useRef(Promise.resolve());
  const hasCounts = Object.keys(checks.counts).length > 0;
  const {data} = useLocalQuery(
    ordersToPack,
    {...filter, ...EVERY_ROW},
    {enabled: hasCounts},
  );
  const states = unshipped(data).map(order => checkStateOf(order, checks));

  function update(next: ParcelChecks): void {
    latest.current = next;
    setChecks(next);
    keep(next);
  }

  async function check(code: string): Promise<void> {
    const rows = await store.read(ordersToPack, {...filter, ...EVERY_ROW});
    const orders = unshipped(rows);
    function tell(order: ImportedOrder, step: 'opened' | 'counted'): void {
      const name = nameOf(rows.find(row => row.order === order) as OrderToPack);
      const picks = Object.entries(checkedOf(order, latest.current)).map(
        ([id, qty]) => ({id, qty}),
      );
      const goods = goodsOf(splitShipment(order, picks).rest, format);
      report({
        good: true,
        message: t(`check.${goods ? step : 'complete'}`, {name, goods}),
      });
    }
    const refuse = (message: string): void => report({good: false, message});

    const labelled = orderWithLabel(orders, code);
    if (labelled) {
      const isFull = checkStateOf(labelled, latest.current) === 'checked';
      update({...latest.current, openId: isFull ? null : labelled.id});
      return tell(labelled, 'opened');
    }
    const item = await store.read(itemByCode, code);
    if (!item) return refuse(word('editor.unknownCode', {code}));
    const name = itemName(item);
    const result = checkItem(orders, latest.current, item.variant.id);
    if (result.outcome === 'unwanted')
      return refuse(t('check.unwanted', {item: name}));
    if (result.outcome !== 'packed')
      return refuse(word(`pack.${result.outcome}`, {name}));
    update(result.checks);
    tell(result.order, 'counted');
  }

  return {
    checks,
    outcome,
    progress: states.some(state => state !== 'unchecked')
      ? {
          done: states.filter(state => state === 'checked').length,
          all: states.length,
        }
      : null,
    scan(code) {
      turn.current = turn.current.then(() => check(code)).catch(showFailure);
    },
    end() {
      update(NO_CHECKS);
      report(undefined);
    },
  };
}
