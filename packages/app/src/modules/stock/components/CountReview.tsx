import {uncountedStock, type CountProgress} from '@erp/client';
import {MOST_COUNT_ENTRIES, type StockCount} from '@erp/domain';
import {Card, ConfirmSheet, Notice} from '@erp/ui';
import {chunk} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {
  useIsOnline,
  useLocalQuery,
  useRun,
  useWorkspace,
  withRetryToast,
} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {CountTotalsView} from './CountTotalsView';

function UncountedNotice({count}: {count: StockCount}): ReactElement {
  const t = useT('stock');
  const {plural} = useFormat();
  const run = useRun();
  const mayZero = useWorkspace().may('adjustStock');
  const uncounted = useLocalQuery(uncountedStock, count).data ?? [];
  const [asked, setAsked] = useState<string[]>();

  // As finds of none, so that what an offline colleague did find still adds to them.
  async function zero(variantIds: string[]): Promise<void> {
    for (const ids of chunk(variantIds, MOST_COUNT_ENTRIES)) {
      const lines = ids.map(variantId => ({variantId, qty: '0'}));
      await run('enterCount', {id: count.id, lines});
    }
    setAsked(undefined);
  }

  return (
    <>
      {uncounted.length > 0 && (
        <Notice
          message={t('review.uncounted', plural(uncounted.length))}
          action={
            mayZero && {
              label: t('review.zero'),
              onPress: () => setAsked(uncounted),
            }
          }
        />
      )}
      {asked && (
        <ConfirmSheet
          tone="error"
          title={t('review.zeroTitle', plural(asked.length))}
          message={t('review.zeroMessage')}
          confirmLabel={t('review.zero')}
          onConfirm={() => withRetryToast(() => zero(asked))}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}

/** What posting would change, or did, and what to look at first. */
export function CountReview({
  count,
  progress,
}: {
  count: StockCount;
  progress: CountProgress;
}): ReactElement {
  const t = useT('stock');
  const {plural} = useFormat();
  const isOnline = useIsOnline();
  return (
    <>
      <Card>
        <CountTotalsView totals={count.posting?.totals ?? progress} />
      </Card>
      {count.status === 'open' && (
        <>
          {!isOnline && <Notice tone="caution" message={t('review.offline')} />}
          {progress.movedLines > 0 && (
            <Notice
              tone="progress"
              message={t('review.moved', plural(progress.movedLines))}
            />
          )}
          {!count.followUpOf && <UncountedNotice count={count} />}
        </>
      )}
    </>
  );
}
