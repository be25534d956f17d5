import {productCounts, type CountProgress} from '@erp/client';
import type {StockCount} from '@erp/domain';
import {
  ActionBar,
  Button,
  ConfirmSheet,
  KeyValue,
  Notice,
  ProgressBar,
  Text,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {
  showFailure,
  useLocalQuery,
  useRecord,
  useRun,
  useWorkspace,
} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation, useHeader} from '../../../shell';
import {COUNT_TONES, scopeText} from '../data/statuses';
import {CountTotalsView} from './CountTotalsView';

interface CountBarProps {
  count: StockCount;
  progress: CountProgress | undefined;
  isReviewing: boolean;
  /** The server is comparing the lines with the books. */
  isComparing: boolean;
  onReview: () => void;
}

function Meter({count, done}: {count: StockCount; done: number}): ReactElement {
  const t = useT('stock');
  const format = useFormat();
  const {category, brand, followUpOf} = count;
  const size = useLocalQuery(productCounts, {category, brand}).data?.variants;
  const total = followUpOf ? done : Math.max(done, size ?? 0);
  const label = t('count.progress', {
    done: format.number(done),
    total: format.number(total),
  });
  return (
    <>
      <Text variant="label" testID="count-progress">
        {label}
      </Text>
      <ProgressBar label={label} value={total && done / total} tone="success" />
    </>
  );
}

function Ending({count}: {count: StockCount}): ReactElement {
  const t = useT('stock');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const followUp = useRecord('stockCounts', count.followUpId).data;
  const {posting, status} = count;
  return (
    <>
      {followUp?.status === 'open' && (
        <Notice
          tone="caution"
          message={t('review.late')}
          action={{
            label: t('review.openLate'),
            onPress: () =>
              navigate('StockCount', {id: followUp.id, view: 'differing'}),
          }}
        />
      )}
      <Notice
        testID="count-status"
        tone={COUNT_TONES[status]}
        message={
          posting
            ? t('review.posted', {
                name: posting.userName,
                time: format.dateTime(posting.at),
              })
            : t(`status.${status}`)
        }
      />
    </>
  );
}

/** How far the count has come, and its next step. It also sets the screen's header. */
export function CountBar({
  count,
  progress,
  isReviewing,
  isComparing,
  onReview,
}: CountBarProps): ReactElement {
  const t = useT('stock');
  const format = useFormat();
  const run = useRun();
  const isOpen = count.status === 'open';
  const mayEnd = useWorkspace().may('adjustStock') && isOpen;
  const [reviewed, setReviewed] = useState<CountProgress>();
  const [cancelling, setCancelling] = useState(false);
  const {id} = count;
  const done = progress?.countedLines ?? 0;
  useHeader({
    title: count.name,
    subtitle: scopeText(t, count),
    actions: [
      mayEnd && {
        icon: 'trash-can-outline',
        label: t('count.cancel'),
        onPress: () => setCancelling(true),
      },
    ],
  });

  async function post({
    countedLines,
    countedUnits,
  }: CountProgress): Promise<void> {
    await run('postStockCount', {id, countedLines, countedUnits}).catch(
      showFailure,
    );
    setReviewed(undefined);
  }

  if (!isOpen) return <ActionBar summary={<Ending count={count} />} />;
  return (
    <>
      <ActionBar
        summary={
          <>
            <Meter count={count} done={done} />
            {!isReviewing && <Text variant="caption">{t('count.picked')}</Text>}
          </>
        }
      >
        {isReviewing ? (
          mayEnd && (
            <Button
              grow
              label={t('review.post')}
              busy={isComparing}
              disabled={isComparing || done === 0}
              onPress={() => setReviewed(progress)}
            />
          )
        ) : (
          <Button grow label={t('count.review')} onPress={onReview} />
        )}
      </ActionBar>
      {reviewed && (
        <ConfirmSheet
          title={t('review.postTitle')}
          message={t('review.postMessage')}
          confirmLabel={t('review.post')}
          onConfirm={() => post(reviewed)}
          onClose={() => setReviewed(undefined)}
        >
          {(['countedLines', 'differingLines'] as const).map(figure => (
            <KeyValue
              key={figure}
              label={t(`review.${figure}`)}
              value={format.number(reviewed[figure])}
            />
          ))}
          <CountTotalsView totals={reviewed} />
        </ConfirmSheet>
      )}
      <ConfirmSheet
        visible={cancelling}
        tone="error"
        title={t('count.cancelTitle')}
        message={t('count.cancelMessage')}
        confirmLabel={t('count.cancel')}
        cancelLabel={t('count.keep')}
        onConfirm={() =>
          run('cancelStockCount', {id}).then(
            () => setCancelling(false),
            showFailure,
          )
        }
        onClose={() => setCancelling(false)}
      />
    </>
  );
}
