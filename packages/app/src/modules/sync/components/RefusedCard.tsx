import {isDiscardedAlong, leftOnDiscard, type PendingChange} from '@erp/client';
import {Button, Card, Column, ConfirmSheet, Row, Text} from '@erp/ui';
import {uniq} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {useQueueQuery, useStore, withRetryToast} from '../../../data';
import {useLanguage, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useRecordDisplay} from '../data/records';
import {useSyncWords} from '../data/wording';
import {QueuedConflictSheet} from './ConflictSheet';
import {FixSheet} from './FixSheet';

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
  const {data: remedies} = useQueueQuery(
    ['remedies', change],
    () => outbox.remediesFor(change),
    [entity, 'products', 'variants'],
  );
  const situation = remedies?.situation ?? 'refused';
  const named = (changes: PendingChange[]): {count: number; list: string} => ({
    count: changes.length,
    list: uniq(changes.map(words.title)).join(', '),
  });
  const lost = dependents.filter(isDiscardedAlong);
  const close = (): void => setSheet(undefined);
  const act = (work: () => Promise<void>) => () => withRetryToast(work);

  function choices(): Choice[] {
    if (!remedies) return [];
    if (remedies.situation === 'conflict')
      return [
        {label: t('refused.compare'), onPress: () => setSheet('conflict')},
      ];
    if (remedies.situation === 'deleted')
      return [
        remedies.canRecreate && {
          label: t('refused.recreate'),
          onPress: act(() => outbox.recreate(id)),
        },
      ];
    const detail = remedies.isStored && displayOf(entity).screen;
    return [
      remedies.fixes.length > 0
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
      ...remedies.declared.map(({title, corrections}) => ({
        label: title[language],
        onPress: act(() => outbox.retry(id, corrections)),
      })),
      {label: t('common:retry'), onPress: act(() => outbox.retry(id))},
    ];
  }

  return (
    <Card tone="error" testID="refused-change">
      <Column gap="sm">
        <Column gap="none">
          <Text bold>{words.title(change)}</Text>
          <Text variant="caption">{words.detail(change)}</Text>
        </Column>
        <Text tone="error">
          {situation === 'refused'
            ? words.reason(change)
            : t(`refused.${situation}`)}
        </Text>
        {dependents.length > 0 && (
          <Text variant="caption">
            {t('refused.waiting', named(dependents))}
          </Text>
        )}
        <Row wrap>
          {choices()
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
      {sheet === 'fix' && remedies?.situation === 'refused' && (
        <FixSheet change={change} fixes={remedies.fixes} onClose={close} />
      )}
      <ConfirmSheet
        visible={sheet === 'discard'}
        tone="error"
        title={t('refused.discardTitle')}
        message={
          lost.length > 0
            ? t('refused.discardWith', named(lost))
            : t('refused.discardMessage')
        }
        confirmLabel={t('refused.discard')}
        onConfirm={act(() => outbox.discard(id))}
        onClose={close}
      >
        {leftOnDiscard(change) && <Text bold>{t('refused.moneyStays')}</Text>}
      </ConfirmSheet>
    </Card>
  );
}
