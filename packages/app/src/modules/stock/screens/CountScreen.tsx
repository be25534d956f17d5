import {countProgress, countRows, type CountView} from '@erp/client';
import type {StockCount} from '@erp/domain';
import {
  ChipRow,
  HeaderPanel,
  Screen,
  useRecordHeight,
  VirtualList,
  type EmptyStateProps,
} from '@erp/ui';
import {useEffect, useState, type ReactElement} from 'react';
import {
  showFailure,
  useIsOnline,
  useLocalQuery,
  usePagedQuery,
  useRecord,
  useRun,
  useWorkspace,
} from '../../../data';
import {NoRecord, useFormat, useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {CountBar} from '../components/CountBar';
import {CountReview} from '../components/CountReview';
import {CountRowCard} from '../components/CountRowCard';
import {CountScanner} from '../components/CountScanner';
import {EntrySheet} from '../components/EntrySheet';

/** Only the server knows what moved before each line's moment, so a review begins by asking it. True meanwhile. */
function useComparison(id: string, isWanted: boolean): boolean {
  const run = useRun();
  const isOnline = useIsOnline();
  const [isComparing, setIsComparing] = useState(false);
  useEffect(() => {
    if (!isWanted || !isOnline) return;
    setIsComparing(true);
    void run('reviewStockCount', {id})
      .catch(showFailure)
      .finally(() => setIsComparing(false));
  }, [id, isWanted, isOnline, run]);
  return isComparing;
}

function Counting({
  count,
  asked,
}: {
  count: StockCount;
  asked?: CountView;
}): ReactElement {
  const t = useT('stock');
  const format = useFormat();
  const {setParams} = useAppNavigation();
  const height = useRecordHeight(2);
  const isOpen = count.status === 'open';
  const mayCount = useWorkspace().may('countGoods') && isOpen;
  const [search, setSearch] = useState('');
  const [typing, setTyping] = useState<string>();

  const {id, category, brand} = count;
  const views: CountView[] = count.followUpOf
    ? ['counted', 'differing']
    : ['counted', 'uncounted', 'differing'];
  const view =
    views.find(each => each === asked) ?? (isOpen ? 'counted' : 'differing');
  const show = (next: CountView): void => setParams<'StockCount'>({view: next});
  const isReviewing = view === 'differing';
  const isComparing = useComparison(id, isReviewing && mayCount);
  const progress = useLocalQuery(countProgress, id).data;
  const rows = usePagedQuery(countRows, {
    scope: {id, category, brand},
    view,
    search,
  });
  const sizes = {
    counted: progress?.countedLines,
    differing: progress?.differingLines,
    uncounted: 0,
  };
  const empty: EmptyStateProps =
    view === 'counted'
      ? {
          icon: 'barcode-scan',
          message: t('empty.counted'),
          detail: mayCount ? t('empty.how') : undefined,
        }
      : {icon: 'check', tone: 'success', message: t(`empty.${view}`)};

  return (
    <Screen>
      <HeaderPanel>
        <CountScanner
          key={view}
          count={count}
          mayCount={mayCount}
          onSearch={setSearch}
          onAskFigure={setTyping}
        />
        <ChipRow
          label={t('count.view')}
          value={view}
          options={views.map(value => ({
            value,
            label: t(`count.${value}`),
            count: sizes[value] ? format.number(sizes[value]) : undefined,
          }))}
          onChange={show}
        />
      </HeaderPanel>
      <VirtualList
        {...rows}
        keyOf={row => row.variantId}
        itemHeight={height}
        extraData={mayCount}
        clearFab={false}
        header={
          isReviewing && progress && !search ? (
            <CountReview count={count} progress={progress} />
          ) : undefined
        }
        empty={
          search ? {icon: 'magnify', message: t('common:noMatches')} : empty
        }
        renderItem={row => (
          <CountRowCard
            row={row}
            height={height}
            onOpen={mayCount ? setTyping : undefined}
          />
        )}
      />
      <CountBar
        {...{count, progress, isReviewing, isComparing}}
        onReview={() => show('differing')}
      />
      {typing && (
        <EntrySheet
          countId={id}
          variantId={typing}
          onClose={() => setTyping(undefined)}
        />
      )}
    </Screen>
  );
}

export function CountScreen({params}: ScreenProps<'StockCount'>): ReactElement {
  const t = useT('stock');
  const record = useRecord('stockCounts', params.id);
  return record.data ? (
    <Counting key={params.id} count={record.data} asked={params.view} />
  ) : (
    <NoRecord record={record} missing={t('count.gone')} />
  );
}
