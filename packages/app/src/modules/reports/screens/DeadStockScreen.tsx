import {type RankedRow, type Ranking} from '@erp/domain';
import {
  Card,
  ChipRow,
  EmptyState,
  HeaderPanel,
  KeyValue,
  ScrollScreen,
  SwitchRow,
} from '@erp/ui';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useServerQuery} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {RankingChart, useMarginText} from '../components/rankings/RankingChart';
import {useRankingChoices} from '../components/rankings/useRankingChoices';
import {WithoutCostNotice} from '../components/rankings/WithoutCostNotice';
import {Headline} from '../components/ReportSections';
import {ServerFigures} from '../components/ServerFigures';

const PERIODS = ['30', '90', '180', '365'];

export function DeadStockScreen({
  params,
}: ScreenProps<'DeadStock'>): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  const marginOf = useMarginText();
  const {setParams} = useAppNavigation();
  const choices = useRankingChoices(params);
  const days = PERIODS.find(each => each === params.days) ?? '90';
  const withNew = params.withNew === 'true';
  const answer = useServerQuery<Ranking>(
    '/reports/dead-stock',
    {...choices.query, days, withNew},
    {
      keepPrevious: choices.isExtending,
      reads: ['orders', 'products', 'variants'],
    },
  );

  const noteOf = (row: RankedRow): string =>
    compact([
      t('dead.held', {qty: format.quantity(row.qty)}),
      row.lastSoldOn === null && t('dead.neverSold'),
      row.lastSoldOn && t('dead.lastSold', {date: format.date(row.lastSoldOn)}),
    ]).join(' · ') + `\n${t('dead.margin')}: ${marginOf(row)}`;

  function figures(ranking: Ranking): ReactElement {
    const {total} = ranking;
    if (ranking.rowCount === 0) {
      return (
        <EmptyState
          icon="check"
          tone="success"
          message={t('dead.none', {days})}
        />
      );
    }
    return (
      <>
        <Card testID="ranking-total">
          <Headline amount={total.cost} note={t('dead.note', {days})} />
          <KeyValue label={t('dead.net')} value={format.money(total.net)} />
          <KeyValue label={t('dead.margin')} value={marginOf(total)} />
          <WithoutCostNotice total={total} />
        </Card>
        <RankingChart
          {...{ranking, choices, noteOf}}
          measure="cost"
          tone="caution"
        />
      </>
    );
  }

  return (
    <ScrollScreen
      onRefresh={async () => answer.retry()}
      header={
        <HeaderPanel>
          <ChipRow
            label={t('dead.period')}
            options={PERIODS.map(value => ({
              value,
              label: t('dead.days', {days: value}),
            }))}
            value={days}
            onChange={next => setParams<'DeadStock'>({days: next})}
          />
        </HeaderPanel>
      }
    >
      {choices.fields}
      <SwitchRow
        label={t('dead.withNew')}
        hint={t('dead.withNewHint', {days})}
        value={withNew}
        onChange={isOn =>
          setParams<'DeadStock'>({withNew: isOn ? 'true' : undefined})
        }
      />
      <ServerFigures answer={answer}>{figures}</ServerFigures>
    </ScrollScreen>
  );
}
