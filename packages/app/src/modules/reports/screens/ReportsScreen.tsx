import {
  dateRangeSchema,
  fieldErrorsOf,
  isCalendarDate,
  presetRange,
  type Report,
} from '@erp/domain';
import {
  Column,
  ErrorState,
  LoadingState,
  Notice,
  Row,
  ScrollScreen,
  Text,
  useIsWide,
} from '@erp/ui';
import type {ReactElement, ReactNode} from 'react';
import {useServerQuery} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {RangePanel} from '../components/RangePanel';
import {
  AgeingSection,
  MarginSection,
  PurchasesSection,
  SalesSection,
  StockSection,
} from '../components/ReportSections';
import {useToday} from '../data/useToday';

/** Side by side on a wide window, and one under the other on a phone. */
function Pair({
  left,
  right,
}: Record<'left' | 'right', ReactNode>): ReactElement {
  return useIsWide() ? (
    <Row gap="md" align="flex-start">
      <Column grow>{left}</Column>
      <Column grow>{right}</Column>
    </Row>
  ) : (
    <Column>
      {left}
      {right}
    </Column>
  );
}

function Figures({report}: {report: Report}): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  return (
    <>
      <Pair
        left={<SalesSection report={report} />}
        right={
          <>
            <PurchasesSection report={report} />
            <MarginSection report={report} />
          </>
        }
      />
      <Text variant="label" align="center">
        {t('asOf', {date: format.date(report.asOf)})}
      </Text>
      <Pair
        left={<AgeingSection report={report} side="receivables" />}
        right={<AgeingSection report={report} side="payables" />}
      />
      <StockSection report={report} />
    </>
  );
}

export function ReportsScreen({params}: ScreenProps<'Reports'>): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  const {setParams} = useAppNavigation();
  const today = useToday();
  const {from = '', to = ''} = params;
  const range =
    isCalendarDate(from) && isCalendarDate(to)
      ? {from, to}
      : presetRange('last30Days', today);
  const fault = fieldErrorsOf(dateRangeSchema, range).to;
  const {data, error, retry, staleSince} = useServerQuery<Report>(
    '/reports',
    {...range},
    {enabled: !fault, reads: ['orders', 'invoices', 'products', 'variants']},
  );
  return (
    <ScrollScreen
      onRefresh={async () => retry()}
      header={
        <RangePanel
          {...{range, today}}
          error={fault && format.wording(fault)}
          onChange={chosen => setParams<'Reports'>(chosen)}
        />
      }
    >
      {staleSince ? (
        <Notice
          tone="caution"
          icon="cloud-off-outline"
          message={t('stale', {moment: format.dateTime(staleSince)})}
        />
      ) : null}
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : data ? (
        <Figures report={data} />
      ) : (
        !fault && <LoadingState />
      )}
    </ScrollScreen>
  );
}
