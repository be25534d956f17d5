import {itemByCode} from '@erp/client';
import {
  isCountedWhole,
  isInGroups,
  itemName,
  readCounted,
  type Decimal,
  type Item,
  type StockCount,
} from '@erp/domain';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {useRun, useStore} from '../../../data';
import {describeFailure, useFormat, useLanguage, useT} from '../../../shared';
import {
  ScanField,
  splitCount,
  useScanOutcome,
  type ScanFieldHandle,
} from '../../orders';

/** A scanner's keys come faster than this, so a code is never searched for. */
const SEARCH_WAIT_MS = 200;

interface CountScannerProps {
  count: StockCount;
  /** Without it the field only searches. */
  mayCount: boolean;
  onSearch: (text: string) => void;
  /** For goods that are weighed or measured, of which a scan cannot mean one. */
  onAskFigure: (variantId: string) => void;
}

export function CountScanner({
  count,
  mayCount,
  onSearch,
  onAskFigure,
}: CountScannerProps): ReactElement {
  const t = useT('stock');
  const format = useFormat();
  const language = useLanguage();
  const store = useStore();
  const run = useRun();
  const [text, setText] = useState('');
  const [outcome, report] = useScanOutcome();
  const field = useRef<ScanFieldHandle>(null);
  useEffect(() => {
    const timer = setTimeout(() => onSearch(text), text ? SEARCH_WAIT_MS : 0);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  const fail = (error: unknown): void =>
    report({good: false, message: describeFailure(error).message});

  // Or a slow scan's success would cover up the next one's error.
  const earlier = useRef(Promise.resolve());
  function inTurn(work: () => Promise<void>): void {
    earlier.current = earlier.current.then(work).catch(fail);
  }

  async function add(
    item: Item,
    qty: Decimal,
    isStated: boolean,
  ): Promise<void> {
    const variantId = item.variant.id;
    const name = itemName(item);
    const {fault} = readCounted(item, qty);
    if (fault)
      return report({
        good: false,
        message: `${name}: ${format.wording(fault)}`,
      });
    if (!isStated && !isCountedWhole(item.product.unit)) {
      report(undefined);
      field.current?.closeCamera();
      return onAskFigure(variantId);
    }
    const {lines} = await run('enterCount', {
      id: count.id,
      lines: [{variantId, qty}],
    });
    const total = format.quantity(lines[0]?.countedQty ?? qty);
    report({good: true, message: t('count.scanned', {name, qty: total})});
  }

  async function scan(typed: string): Promise<void> {
    const {qty, term: code} = splitCount(typed, language);
    const item = await store.read(itemByCode, code);
    if (!item) {
      report({good: false, message: t('count.unknownCode', {code})});
    } else if (isInGroups(item.product, count)) {
      await add(item, qty, code !== typed);
    } else {
      report({
        good: false,
        message: t('count.outside', {name: itemName(item)}),
        action: {
          label: t('count.countAnyway'),
          onPress: () => add(item, qty, code !== typed).catch(fail),
        },
      });
    }
  }

  function submit(typed: string): void {
    if (!mayCount || !typed) return;
    // At once, since the next code may be on its way.
    setText('');
    const isWord =
      !/\d/.test(typed) || /\s/.test(splitCount(typed, language).term);
    inTurn(async () => {
      if (isWord && !(await store.read(itemByCode, typed)))
        setText(now => now || typed);
      else await scan(typed);
    });
  }

  return (
    <ScanField
      ref={field}
      label={t(mayCount ? 'count.search' : 'count.searchOnly')}
      cameraTitle={t('count.scanTitle')}
      outcome={outcome}
      onScan={mayCount ? code => inTurn(() => scan(code)) : undefined}
      search={{
        value: text,
        onChangeText: setText,
        onSubmit: typed => submit(typed.trim()),
      }}
    />
  );
}
