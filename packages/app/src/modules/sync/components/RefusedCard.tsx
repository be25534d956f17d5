import {queueingOf, recreation, type PendingChange} from '@erp/client';
import {Button, Card, Column, ConfirmSheet, Row, Text} from '@erp/ui';
import {uniq} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {
  useQueueQuery,
  useRecord,
  useStore,
  withRetryToast,
} from '../../../data';
import {useLanguage, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {isConflict} from '../data/queue';
import {useRecordDisplay} from '../data/records';
import {useSyncWords} from '../data/wording';
import {QueuedConflictSheet} from './ConflictSheet';
import {canFix, FixSheet} from './FixSheet';

type Choice = {label: string; onPress(): unknown} | false | null | undefined;

/** A change that the server refused: why, and the ways on. */
export function RefusedCard({
  change,
  dependents,
}: {
  change: PendingChange;
  dependents: PendingChange[];
}): ReactElement {
  const t = useT('sync');
  const words = useSyncWords();
  const language = useLanguage();
  const displayOf = useRecordDisplay();
  const {outbox} = useStore();
  const {navigate} = useAppNavigation();
  const [sheet, setSheet] = useState<'conflict' | 'fix' | 'discard'>();
  const {id, entity, entityId, refusal} = change;
  const ownerId = refusal?.productId;
  const exists = !!useRecord(entity, entityId).data;
  const faulty = useQueueQuery(
    ['faulty', id],
    () => outbox.faultyFields(change),
    ['products', 'variants'],
  );
  const paths = faulty.data?.filter(path => canFix(change, path)) ?? [];
  const detail = exists && displayOf(entity).screen;
  const waiting = {
    count: dependents.length,
    list: uniq(dependents.map(words.title)).join(', '),
  };
  const declared =
    refusal && queueingOf(change.command).remedies?.(refusal, change.payload);
  const close = (): void => setSheet(undefined);
  const act = (work: () => Promise<void>) => () => withRetryToast(work);

  const choices: Choice[] =
    isConflict(change) && exists
      ? [{label: t('refused.compare'), onPress: () => setSheet('conflict')}]
      : [
          paths.length > 0
            ? {label: t('refused.fix'), onPress: () => setSheet('fix')}
            : detail && {
                label: t(refusal?.shortages ? 'refused.fix' : 'refused.open'),
                onPress: () => navigate(detail, {id: entityId}),
              },
          !!ownerId &&
            ownerId !== entityId && {
              label: t('refused.openOwner'),
              onPress: () => navigate('ProductDetail', {id: ownerId}),
            },
          ...(declared ?? []).map(({title, corrections}) => ({
            label: title[language],
            onPress: act(() => outbox.retry(id, corrections)),
          })),
          recreation(change)
            ? {
                label: t('refused.recreate'),
                onPress: act(() => outbox.recreate(id)),
              }
            : {label: t('common:retry'), onPress: act(() => outbox.retry(id))},
        ];

  return (
    <Card tone="error" testID="refused-change">
      <Column gap="sm">
        <Column gap="none">
          <Text bold>{words.title(change)}</Text>
          <Text variant="caption">{words.detail(change)}</Text>
        </Column>
        <Text tone="error">{words.reason(change)}</Text>
        {dependents.length > 0 && (
          <Text variant="caption">{t('refused.waiting', waiting)}</Text>
        )}
        <Row wrap>
          {choices
            .flatMap(choice => choice || [])
            .map((choice, index) => (
              <Button
                key={choice.label}
                compact
                variant={index === 0 ? 'filled' : 'outlined'}
                {...choice}
              />
            ))}
          <Button
            compact
            variant="text"
            tone="error"
            label={t('refused.discard')}
            onPress={() => setSheet('discard')}
          />
        </Row>
      </Column>
      {sheet === 'conflict' && (
        <QueuedConflictSheet change={change} onClose={close} />
      )}
      {sheet === 'fix' && (
        <FixSheet change={change} paths={paths} onClose={close} />
      )}
      <ConfirmSheet
        visible={sheet === 'discard'}
        tone="error"
        title={t('refused.discardTitle')}
        message={
          dependents.length > 0
            ? t('refused.discardWith', waiting)
            : t('refused.discardMessage')
        }
        confirmLabel={t('refused.discard')}
        onConfirm={act(() => outbox.discard(id))}
        onClose={close}
      />
    </Card>
  );
}
