import {BEST_SELLER_SORTS, type Ranking} from '@erp/domain';
import {
  Card,
  EmptyState,
  KeyValue,
  ScrollScreen,
  SegmentedControl,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {useServerQuery} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {RankingChart, useMarginText} from '../components/rankings/RankingChart';
import {useRankingChoices} from '../components/rankings/useRankingChoices';
import {WithoutCostNotice} from '../components/rankings/WithoutCostNotice';
import {Headline} from '../components/ReportSections';
import {ServerFigures} from '../components/ServerFigures';
import {useReportRange} from '../components/useReportRange';

export function BestSellersScreen({
  params,
}: ScreenProps<'BestSellers'>): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  const marginOf = useMarginText();
  const {setParams} = useAppNavigation();
  const {range, isValid, panel} = useReportRange(params, 'last30Days');
  const choices = useRankingChoices(params);
  const sort = BEST_SELLER_SORTS.find(each => each === params.sort) ?? 'net';
  const answer = useServerQuery<Ranking>(
    '/reports/best-sellers',
    {...range, ...choices.query, sort},
    {
      enabled: isValid,
      keepPrevious: choices.isExtending,
      reads: ['orders', 'returns', 'products'],
    },
  );

  function figures(ranking: Ranking): ReactElement {
    const {total} = ranking;
    if (ranking.rowCount === 0) {
      return (
        <EmptyState
          icon="trophy-outline"
          message={t('best.none')}
          detail={t('best.noneDetail')}
        />
      );
    }
    return (
      <>
        <SegmentedControl
          label={t('best.sort')}
          options={BEST_SELLER_SORTS.map(value => ({
            value,
            label: t(`best.${value}`),
          }))}
          value={sort}
          onChange={next => setParams<'BestSellers'>({sort: next})}
        />
        <RankingChart
          {...{ranking, choices}}
          measure={sort}
          tone="primary"
          noteOf={row =>
            t('best.row', {
              other:
                sort === 'qty'
                  ? format.money(row.net)
                  : t('best.sold', {qty: format.quantity(row.qty)}),
              margin: marginOf(row),
            })
          }
        />
        <Card testID="ranking-total">
          <Headline amount={total.net} note={t('best.note')} />
          <KeyValue label={t('best.qty')} value={format.quantity(total.qty)} />
          <KeyValue label={t('best.margin')} value={marginOf(total)} />
          <WithoutCostNotice total={total} />
        </Card>
      </>
    );
  }

  return (
    <ScrollScreen onRefresh={async () => answer.retry()} header={panel}>
      {choices.fields}
      {isValid && <ServerFigures answer={answer}>{figures}</ServerFigures>}
    </ScrollScreen>
  );
}
