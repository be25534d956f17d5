import {openItemSums, type AgeingFilter} from '@erp/client';
import {AGEING_BUCKETS} from '@erp/domain';
import {ChipRow, HeaderPanel, KeyValue} from '@erp/ui';
import type {ReactElement, ReactNode} from 'react';
import {useLocalQuery} from '../../../data';
import {OnceDownloaded, useFormat, useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';

export function useAgeingFilter({
  kind,
  days,
}: ScreenProps<'WhoOwes'>['params']): AgeingFilter {
  return {
    kind: kind === 'purchase' ? kind : 'sales',
    bucket: AGEING_BUCKETS.find(bucket => bucket === days),
    today: useFormat().today(),
  };
}

/** The choice of a bucket, and the sum of the list below. */
export function AgeingPanel({
  filter,
  children,
}: {
  filter: AgeingFilter;
  children?: ReactNode;
}): ReactElement {
  const t = useT('balances');
  const reportWord = useT('reports');
  const format = useFormat();
  const {setParams} = useAppNavigation();
  const sums = useLocalQuery(openItemSums, filter, {keepPrevious: true}).data;
  return (
    <HeaderPanel>
      {children}
      <ChipRow<string>
        label={t('owing.days')}
        options={[
          {value: '', label: t('common:all')},
          ...AGEING_BUCKETS.map(value => ({
            value,
            label: reportWord('ageing.bucket', {days: value.replace('-', '–')}),
          })),
        ]}
        value={filter.bucket ?? ''}
        onChange={days => setParams<'WhoOwes'>({days: days || undefined})}
      />
      <OnceDownloaded stage="isReady">
        <KeyValue
          strong
          testID="open-total"
          label={sums ? t('owing.items', {count: sums.count}) : ' '}
          value={sums ? format.money(sums.total) : ' '}
        />
      </OnceDownloaded>
    </HeaderPanel>
  );
}
