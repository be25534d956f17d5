import {Button, Notice, ProgressBar, Sheet, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';
import type {LastRepricing, RepricingRun} from '../data/useRepricingRun';
import {useRuleText} from '../data/useRuleText';

interface RepricingSheetProps {
  run: RepricingRun;
  last: LastRepricing;
  onClose(): void;
}

/** A repricing's progress, and then its outcome with Undo. */
export function RepricingSheet({
  run,
  last,
  onClose,
}: RepricingSheetProps): ReactElement {
  const t = useT('prices');
  const format = useFormat();
  const {isUndo, isFinished, count} = last;
  const {done = count, left = 0} = run.progress ?? {};
  const heading = {
    title: t(isUndo ? 'run.undoTitle' : 'titles.reprice'),
    subtitle: `${last.listName ?? t('reprice.ownPrices')} · ${useRuleText().rule(last.rule)}`,
  };

  if (run.isRunning)
    return (
      <Sheet
        {...heading}
        onClose={run.stop}
        footer={
          <Button
            grow
            variant="outlined"
            label={t('run.stop')}
            onPress={run.stop}
          />
        }
      >
        <Text>
          {t('run.progress', {
            at: format.number(done + left),
            all: format.number(count),
          })}
        </Text>
        <ProgressBar label={heading.title} value={(done + left) / count} />
      </Sheet>
    );
  return (
    <Sheet
      {...heading}
      onClose={onClose}
      footer={
        <>
          {!isUndo && (
            <Button
              grow
              variant="outlined"
              icon="undo"
              label={t('common:undo')}
              onPress={() => run.again(true)}
            />
          )}
          {isFinished ? (
            <Button grow label={t('common:done')} onPress={onClose} />
          ) : (
            <Button
              grow
              label={t('run.resume')}
              onPress={() => run.again(isUndo)}
            />
          )}
        </>
      }
    >
      {isFinished ? (
        <Notice
          tone="success"
          message={t(isUndo ? 'run.undone' : 'run.done', format.plural(done))}
        />
      ) : (
        <Notice tone="caution" message={t('run.unfinished')} />
      )}
      {left > 0 && (
        <Notice tone="caution" message={t('run.left', format.plural(left))} />
      )}
    </Sheet>
  );
}
