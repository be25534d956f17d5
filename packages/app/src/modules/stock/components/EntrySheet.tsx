import {itemsById} from '@erp/client';
import {
  countLineId,
  itemName,
  readCounted,
  type CountEntryInput,
  type CountLine,
  type Item,
} from '@erp/domain';
import {Button, Column, KeyValue, SegmentedControl, Text} from '@erp/ui';
import {useRef, useState, type ReactElement} from 'react';
import {showFailure, useLocalQuery, useRecord, useRun} from '../../../data';
import {DecimalStepper, GuardedSheet, useFormat, useT} from '../../../shared';

interface EntrySheetProps {
  countId: string;
  variantId: string;
  onClose: () => void;
}

function Entries({line}: {line: CountLine}): ReactElement {
  const t = useT('stock');
  const format = useFormat();
  return (
    <Column gap="xs">
      <Text variant="label">{t('entry.soFar')}</Text>
      {line.entries
        .filter(entry => entry.type !== 'cleared')
        .map(({at, userName, qty}, index) => (
          <KeyValue
            key={index}
            label={`${userName} · ${format.dateTime(at)}`}
            value={format.quantity(qty)}
          />
        ))}
    </Column>
  );
}

function Entry({
  countId,
  variantId,
  item,
  line,
  onClose,
}: EntrySheetProps & {item: Item; line: CountLine | null}): ReactElement {
  const t = useT('stock');
  const format = useFormat();
  const run = useRun();
  const [choice, setChoice] = useState<boolean>();
  const isRecount = choice ?? line !== null;
  const [figure, setFigure] = useState('');
  const {qty, fault} = readCounted(item, figure);
  // A second Enter would add the goods again.
  const isSaving = useRef(false);

  async function enter(
    entry: Omit<CountEntryInput, 'variantId'>,
  ): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    await run('enterCount', {id: countId, lines: [{variantId, ...entry}]}).then(
      onClose,
      error => {
        isSaving.current = false;
        showFailure(error);
      },
    );
  }
  const save = (): unknown =>
    fault ?? enter(isRecount ? {countedQty: qty} : {qty});

  return (
    <GuardedSheet
      dirty={figure !== ''}
      title={itemName(item)}
      subtitle={item.variant.sku}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('common:save')}
          disabled={!!fault}
          onPress={save}
        />
      }
    >
      {line && (
        <SegmentedControl
          label={t('entry.kind')}
          options={[
            {value: true, label: t('entry.recount')},
            {value: false, label: t('entry.more')},
          ]}
          value={isRecount}
          onChange={setChoice}
        />
      )}
      <DecimalStepper
        autoFocus
        label={t(
          isRecount ? 'entry.all' : line ? 'entry.added' : 'entry.first',
        )}
        hint={t(isRecount ? 'entry.recountHint' : 'count.picked')}
        error={figure && fault ? format.wording(fault) : undefined}
        value={figure}
        onChange={text => {
          // A colleague's entry that arrives now must not change what this figure means.
          setChoice(isRecount);
          setFigure(text);
        }}
        onSubmitEditing={save}
      />
      {line && (
        <>
          <Entries line={line} />
          <Button
            variant="text"
            tone="error"
            label={t('entry.clear')}
            onPress={() => enter({countedQty: null})}
          />
        </>
      )}
    </GuardedSheet>
  );
}

/** Takes a typed figure for one variant of a count. */
export function EntrySheet(props: EntrySheetProps): ReactElement | null {
  const {countId, variantId} = props;
  const item = useLocalQuery(itemsById, [variantId]).data?.[variantId];
  const line = useRecord('countLines', countLineId(countId, variantId)).data;
  return item && line !== undefined ? (
    <Entry {...props} item={item} line={line?.countedQty ? line : null} />
  ) : null;
}
