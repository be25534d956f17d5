import {isEdit, type Conflict, type PendingChange} from '@erp/client';
import {Button, Row, Sheet, Text} from '@erp/ui';
import {sortBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useQueueQuery, useStore, withRetryToast} from '../../../data';
import {useT} from '../../../shared';
import {useRecordName} from '../data/records';
import {useSyncWords} from '../data/wording';
import {DifferenceRow, Side} from './DifferenceRow';

const MOST_ROWS = 40;

interface ConflictSheetProps {
  conflict: Conflict;
  onKeepMine(): unknown;
  onTakeTheirs(): unknown;
  onClose(): void;
}

export function ConflictSheet({
  conflict: {command, entity, current, differences},
  onKeepMine,
  onTakeTheirs,
  onClose,
}: ConflictSheetProps): ReactElement {
  const t = useT('sync');
  const words = useSyncWords();
  const label = useRecordName(entity, current.id);
  const mineFirst = sortBy(differences, [each => Number(!each.isMine)]);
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
            variant="outlined"
            label={t('conflict.takeTheirs')}
            onPress={onTakeTheirs}
          />
          <Button grow label={t('conflict.keepMine')} onPress={onKeepMine} />
        </>
      }
    >
      <Text variant="caption">
        {t(isEdit(command) ? 'conflict.edit' : 'conflict.step')}
      </Text>
      {differences.length > 0 && (
        <Row>
          <Side heading>{t('conflict.mine')}</Side>
          <Side heading>{t('conflict.theirs')}</Side>
        </Row>
      )}
      {mineFirst.slice(0, MOST_ROWS).map((difference, index) => (
        <DifferenceRow key={index} entity={entity} difference={difference} />
      ))}
      {differences.length > MOST_ROWS && (
        <Text variant="caption" align="center">
          {t('conflict.more', {count: differences.length - MOST_ROWS})}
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
  const {data: conflict} = useQueueQuery(
    ['conflict', change.id],
    () => outbox.conflictOf(change),
    [change.entity],
  );
  const decide = (decision: () => Promise<void>): Promise<void> =>
    withRetryToast(() => decision().then(onClose));
  return conflict ? (
    <ConflictSheet
      conflict={conflict}
      onKeepMine={() =>
        decide(() => outbox.keepMine(change.id, conflict.current))
      }
      onTakeTheirs={() => decide(() => outbox.takeTheirs(change.id))}
      onClose={onClose}
    />
  ) : null;
}
