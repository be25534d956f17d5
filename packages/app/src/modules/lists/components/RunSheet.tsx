import {
  Button,
  CollapsibleSection,
  Column,
  Notice,
  ProgressBar,
  Sheet,
  Text,
} from '@erp/ui';
import {partition} from 'es-toolkit';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {describeFailure, useT} from '../../../shared';
import type {BulkAction} from '../data/definition';

export interface Run<Row> {
  action: Extract<BulkAction<Row>, {each: unknown}>;
  /** As the user saw them. */
  rows: Row[];
}

interface Outcome {
  name: string;
  /** Why it was not done. */
  reason?: string;
}

function Outcomes({outcomes}: {outcomes: Outcome[]}): ReactElement {
  const t = useT('lists');
  const [done, left] = partition(outcomes, ({reason}) => reason === undefined);
  return (
    <>
      {done.length > 0 && (
        <CollapsibleSection
          icon="check-circle-outline"
          title={t('run.done', {count: done.length})}
          initiallyOpen={left.length === 0}
        >
          <Text variant="caption">{done.map(({name}) => name).join('\n')}</Text>
        </CollapsibleSection>
      )}
      {left.length > 0 && (
        <Notice
          tone="caution"
          message={t('run.notDone', {count: left.length})}
        />
      )}
      {left.map(({name, reason}, at) => (
        <Column key={at} gap="none" testID="not-done">
          <Text variant="label" tone="plain">
            {name}
          </Text>
          <Text variant="caption">{reason}</Text>
        </Column>
      ))}
    </>
  );
}

/** Asks, takes the rows one by one and past any refusal, and ends with what became of each. */
export function RunSheet<Row>({
  action,
  rows,
  nameOf,
  onClose,
}: Run<Row> & {nameOf(row: Row): string; onClose(): void}): ReactElement {
  const t = useT('lists');
  const [outcomes, setOutcomes] = useState<Outcome[]>();
  const stopped = useRef(false);
  const stop = (): void => void (stopped.current = true);
  useEffect(() => stop, []);

  async function reasonAgainst(row: Row): Promise<string | undefined> {
    if (!action.appliesTo(row))
      return action.whyNot?.(row) ?? t('run.unfitting');
    if (stopped.current) return t('run.stopped');
    try {
      await action.each(row);
      return undefined;
    } catch (error) {
      return describeFailure(error).message;
    }
  }

  async function start(): Promise<void> {
    stopped.current = false;
    setOutcomes([]);
    for (const row of rows) {
      const outcome = {name: nameOf(row), reason: await reasonAgainst(row)};
      setOutcomes((earlier = []) => [...earlier, outcome]);
    }
  }

  const {label, icon} = action;
  const all = rows.length;
  if (!outcomes)
    return (
      <Sheet
        title={label}
        onClose={onClose}
        footer={<Button grow {...{label, icon}} onPress={() => void start()} />}
      >
        <Text>
          {t(rows.every(action.appliesTo) ? 'run.askAll' : 'run.ask', {
            all,
            fitting: rows.filter(action.appliesTo).length,
          })}
        </Text>
      </Sheet>
    );
  if (outcomes.length < all)
    return (
      <Sheet
        title={label}
        onClose={stop}
        footer={
          <Button
            grow
            variant="outlined"
            label={t('run.stop')}
            onPress={stop}
          />
        }
      >
        <Text>{t('run.progress', {at: outcomes.length, all})}</Text>
        <ProgressBar label={label} value={outcomes.length / all} />
      </Sheet>
    );
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button grow label={t('common:done')} onPress={onClose} />}
    >
      <Outcomes outcomes={outcomes} />
    </Sheet>
  );
}
