import {isEdit, type Conflict, type PendingChange} from '@erp/client';
import {Button, Checkbox, Notice, Row, Sheet, Text} from '@erp/ui';
import {partition, sortBy, uniq} from 'es-toolkit';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useQueueQuery, useStore, withRetryToast} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useRecordDisplay, useRecordName} from '../data/records';
import {useSyncWords} from '../data/wording';
import {DifferenceRow, Side} from './DifferenceRow';

const MOST_ROWS = 40;

interface ConflictSheetProps {
  conflict: Conflict;
  /** The offer for what the record can no longer take. */
  children?: ReactNode;
  /** Left out where nothing of mine can be kept. */
  onKeepMine?(): unknown;
  onTakeTheirs(): unknown;
  onClose(): void;
}

export function ConflictSheet({
  conflict: {command, entity, current, differences, later, obstacle},
  children,
  onKeepMine,
  onTakeTheirs,
  onClose,
}: ConflictSheetProps): ReactElement {
  const t = useT('sync');
  const words = useSyncWords();
  const label = useRecordName(entity, current.id);
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const mineFirst = sortBy(differences, [
    each => Number(!each.isMine),
    each => Number(!each.isTooLate),
  ]);
  const rows = showsAll ? mineFirst : mineFirst.slice(0, MOST_ROWS);
  const [edits, steps] = partition(later, each => isEdit(each.command));
  const editCount = edits.length + Number(isEdit(command));
  return (
    <Sheet
      testID="conflict-sheet"
      title={t('conflict.title')}
      subtitle={[words.title({command}), label].filter(Boolean).join(' · ')}
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            variant={onKeepMine ? 'outlined' : 'filled'}
            label={t('conflict.takeTheirs')}
            onPress={onTakeTheirs}
          />
          {onKeepMine && (
            <Button grow label={t('conflict.keepMine')} onPress={onKeepMine} />
          )}
        </>
      }
    >
      {obstacle ? (
        <Notice tone="caution" message={format.wording(obstacle)} />
      ) : (
        <Text variant="caption">
          {t(isEdit(command) ? 'conflict.edit' : 'conflict.step')}
        </Text>
      )}
      {edits.length > 0 && (
        <Text variant="caption">
          {t('conflict.allEdits', {count: editCount})}
        </Text>
      )}
      {differences.length > 0 && (
        <Row>
          <Side heading>{t('conflict.mine')}</Side>
          <Side heading>{t('conflict.theirs')}</Side>
        </Row>
      )}
      {rows.map((difference, index) => (
        <DifferenceRow key={index} entity={entity} difference={difference} />
      ))}
      {rows.length < differences.length && (
        <Button
          variant="text"
          label={t('conflict.more', {count: differences.length - rows.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
      {children}
      {steps.length > 0 && (
        <Text variant="caption">
          {t('refused.waiting', {
            count: steps.length,
            list: uniq(steps.map(words.title)).join(', '),
          })}
        </Text>
      )}
    </Sheet>
  );
}

/** The sheet for a change in the queue. It follows the record while it is open. */
export function QueuedConflictSheet({
  change,
  onClose,
}: {
  change: PendingChange;
  onClose(): void;
}): ReactElement | null {
  const {outbox} = useStore();
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const {screen} = useRecordDisplay()(change.entity);
  const [wantsRest, setWantsRest] = useState(true);
  const {data: conflict} = useQueueQuery(
    ['conflict', change.id],
    () => outbox.conflictOf(change),
    [change.entity],
  );
  if (!conflict) return null;
  const {rest, obstacle, differences} = conflict;
  const decide = (decision: () => Promise<void>) => () =>
    withRetryToast(() => decision().then(onClose));
  const keepMine = async (): Promise<void> => {
    const made = wantsRest ? await outbox.keepRest(conflict) : null;
    await outbox.keepMine(change.id, conflict);
    if (made && screen) navigate(screen, {id: made.id});
  };
  const keepsAny =
    !obstacle || (rest && wantsRest) || differences.some(each => each.isMine);
  return (
    <ConflictSheet
      conflict={conflict}
      onKeepMine={keepsAny ? decide(keepMine) : undefined}
      onTakeTheirs={decide(() => outbox.takeTheirs(change.id, conflict))}
      onClose={onClose}
    >
      {rest && (
        <Checkbox
          label={format.wording(rest.title)}
          value={wantsRest}
          onChange={setWantsRest}
        />
      )}
    </ConflictSheet>
  );
}
