import {
  cancelsWholeLines,
  MARKETPLACE_NAMES,
  readPacked,
  type ImportedOrder,
} from '@erp/domain';
import {Button, Checkbox, Notice, Text} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRun, withRetryToast} from '../../../data';
import {DecimalStepper, GuardedSheet, useFormat, useT} from '../../../shared';

/** Asks which items are missing, and says what cancelling them costs. */
export function UnsuppliedSheet({
  order,
  onClose,
}: {
  order: ImportedOrder;
  onClose: () => void;
}): ReactElement {
  const t = useT('marketplaces');
  const format = useFormat();
  const run = useRun();
  const [texts, setTexts] = useState<Record<string, string>>({});
  const name = MARKETPLACE_NAMES[order.channel];
  const entries = order.lines.map(line => ({
    line,
    ...readPacked(line, texts[line.id] ?? '0', 'piece'),
  }));
  const lines = entries.flatMap(({line, qty}) =>
    qty === '0' ? [] : {id: line.id, qty},
  );

  async function report(): Promise<void> {
    await run('reportUnsupplied', {
      id: order.id,
      baseVersion: order.version,
      lines,
      acceptFine: true,
    });
    onClose();
  }

  return (
    <GuardedSheet
      dirty={lines.length > 0}
      title={t('unsupplied.title')}
      onClose={onClose}
      footer={
        <Button
          grow
          tone="error"
          label={t('unsupplied.confirm')}
          disabled={lines.length === 0 || entries.some(({fault}) => fault)}
          onPress={() => withRetryToast(report)}
        />
      }
    >
      {entries.map(({line, qty, fault}) => {
        const label = t('unsupplied.line', {
          item: line.description,
          qty: format.quantity(line.qty),
        });
        const type = (text: string): void =>
          setTexts({...texts, [line.id]: text});
        return cancelsWholeLines(order.channel) || line.qty === '1' ? (
          <Checkbox
            key={line.id}
            label={label}
            value={qty !== '0'}
            onChange={isMissing => type(isMissing ? line.qty : '0')}
          />
        ) : (
          <DecimalStepper
            key={line.id}
            label={label}
            value={texts[line.id] ?? '0'}
            max={line.qty}
            error={fault && format.wording(fault)}
            onChange={type}
          />
        );
      })}
      <Notice tone="error" message={t('unsupplied.fined', {name})} />
      <Text variant="caption">{t('unsupplied.count')}</Text>
    </GuardedSheet>
  );
}
